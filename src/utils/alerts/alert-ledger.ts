import { MAX_CLOCK_SKEW_MS } from '../../constants';
import type {
  AlertLedger,
  AlertLedgerRow,
  AlertMessage,
  MessageLog,
} from '../../types';

// Bounds storage, and far exceeds the number of messages that can arrive out of order.
export const MAX_ALERT_LEDGER_ROWS = 1000;

/** Includes the time, because a restored desktop can reuse an id. */
export function getMessageKey({ id, sentAt }: AlertMessage): string {
  return `${Date.parse(sentAt)}:${id}`;
}

export function createLedgerRow(
  message: AlertMessage,
  group: AlertLedgerRow['group'],
): AlertLedgerRow {
  return {
    messageKey: getMessageKey(message),
    sentAtMs: Date.parse(message.sentAt),
    group,
  };
}

/** `contactTimeMs` is the time of a signed request, so the desktop's clock was within the skew limit of it. */
export function createAlertLedger(contactTimeMs: number): AlertLedger {
  return {
    cutoffMs: contactTimeMs - MAX_CLOCK_SKEW_MS,
    historyEndMs: contactTimeMs + MAX_CLOCK_SKEW_MS,
    rows: [],
  };
}

/** The part of the newest-first `messages` from the cutoff on, oldest first. */
export function listMessagesSinceCutoff(
  ledger: AlertLedger,
  messages: readonly AlertMessage[],
): AlertMessage[] {
  const endIndex = messages.findIndex(
    ({ sentAt }) => Date.parse(sentAt) < ledger.cutoffMs,
  );
  return messages.slice(0, endIndex === -1 ? undefined : endIndex).reverse();
}

/** The messages that still need an announcement, oldest first. */
export function listUnannouncedMessages(
  ledger: AlertLedger,
  messages: readonly AlertMessage[],
): AlertMessage[] {
  const recordedKeys = new Set(ledger.rows.map(row => row.messageKey));
  return listMessagesSinceCutoff(ledger, messages).filter(
    message => !recordedKeys.has(getMessageKey(message)),
  );
}

/** Adds `rows`, replacing earlier rows of the same messages. */
export function putLedgerRows(
  ledger: AlertLedger,
  rows: readonly AlertLedgerRow[],
): AlertLedger {
  const keys = new Set(rows.map(row => row.messageKey));
  return {
    ...ledger,
    rows: [...ledger.rows.filter(row => !keys.has(row.messageKey)), ...rows],
  };
}

/** After the first read. A message dated in the future was sent earlier, under a wrong clock. */
function recordHistory(
  ledger: AlertLedger,
  log: MessageLog,
  nowMs: number,
): AlertLedger {
  const { historyEndMs } = ledger;
  if (historyEndMs === null) {
    return ledger;
  }
  const rows = listMessagesSinceCutoff(ledger, log.rows)
    .map(message => createLedgerRow(message, null))
    .filter(
      ({ sentAtMs }) =>
        sentAtMs <= historyEndMs || sentAtMs > nowMs + MAX_CLOCK_SKEW_MS,
    );
  return { ...ledger, historyEndMs: null, rows };
}

/** A cutoff in the future would silence real alerts, so it is refused. */
function raiseCutoff(
  ledger: AlertLedger,
  cutoffMs: number,
  nowMs: number,
): AlertLedger {
  if (cutoffMs <= ledger.cutoffMs || cutoffMs > nowMs + MAX_CLOCK_SKEW_MS) {
    return ledger;
  }
  return {
    ...ledger,
    cutoffMs,
    rows: ledger.rows.filter(row => row.sentAtMs >= cutoffMs),
  };
}

function excludeOlderPages(
  ledger: AlertLedger,
  log: MessageLog,
  nowMs: number,
): AlertLedger {
  const oldestMessage = log.rows.at(-1);
  return oldestMessage && log.beforeId !== null
    ? raiseCutoff(ledger, Date.parse(oldestMessage.sentAt) + 1, nowMs)
    : ledger;
}

/** The cutoff passes neither an unannounced message nor `syncedThroughMs`, after which the log may have gaps. */
function pruneRows(
  ledger: AlertLedger,
  log: MessageLog,
  nowMs: number,
): AlertLedger {
  if (
    ledger.rows.length <= MAX_ALERT_LEDGER_ROWS ||
    listUnannouncedMessages(ledger, log.rows).length > 0
  ) {
    return ledger;
  }
  const keptTimes = ledger.rows
    .map(row => row.sentAtMs)
    .sort((left, right) => right - left)
    .slice(0, MAX_ALERT_LEDGER_ROWS);
  return raiseCutoff(
    ledger,
    Math.min(log.syncedThroughMs ?? 0, ...keptTimes),
    nowMs,
  );
}

/** Records what in `log` is history, and drops old rows. Returns `ledger` itself if nothing changes. */
export function updateLedgerHistory(
  ledger: AlertLedger,
  log: MessageLog,
  nowMs: number,
): AlertLedger {
  if (log.syncedThroughMs === null) {
    return ledger;
  }
  const withHistory = excludeOlderPages(
    recordHistory(ledger, log, nowMs),
    log,
    nowMs,
  );
  return pruneRows(withHistory, log, nowMs);
}
