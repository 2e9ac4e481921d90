import type { NotificationChannel } from './phone-system';

/** A message that needs no further announcement. */
export interface AlertLedgerRow {
  messageKey: string;
  sentAtMs: number;
  /** The notification that announced it; null for history, which is silent. */
  group: {
    key: string;
    channel: NotificationChannel;
    /** The root of the message's outage when it was announced. */
    outageRootId: string | null;
  } | null;
}

/** Which of one desktop's messages are not news. It is stored apart from the disposable cache. */
export interface AlertLedger {
  /** Messages sent before this time are not news, and need no row. */
  cutoffMs: number;
  /** Messages of the first read that were sent up to this time are history. Null after that read. */
  historyEndMs: number | null;
  rows: readonly AlertLedgerRow[];
}
