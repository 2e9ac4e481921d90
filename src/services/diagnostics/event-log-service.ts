import type { Clock, Failure } from '../../types';

// About a day of failures at the poll rate, once repeats are collapsed.
const MAX_ENTRIES = 300;

export type LogEvent =
  | 'startupFailed'
  | 'cacheDropped'
  | 'storageWriteFailed'
  | 'keychainFailed'
  | 'networkReadFailed'
  | 'pairingFailed'
  | 'refreshFailed'
  | 'liveFeedClosed'
  | 'commandFailed'
  | 'notificationFailed'
  | 'widgetUpdateFailed'
  | 'backgroundRefreshFailed'
  | 'listenerFailed'
  | 'renderFailed';

export interface LogEntry {
  event: LogEvent;
  /** A failure code or an error's class name. */
  cause: string | null;
  lastAtMs: number;
  repeatCount: number;
}

export interface EventLog {
  /** Keeps only an error's class name, since its message may quote a secret or an address. */
  recordError(event: LogEvent, error: unknown): void;
  recordFailure(event: LogEvent, failure: Failure | null): void;
  /** Newest first. */
  listEntries(): readonly LogEntry[];
}

/** The app's one logger. Entries stay in memory and hold no free text. */
export function createEventLog(clock: Clock): EventLog {
  let entries: readonly LogEntry[] = [];

  function addEntry(event: LogEvent, cause: string | null) {
    const [latest] = entries;
    const isRepeat = latest?.event === event && latest.cause === cause;
    const entry = {
      event,
      cause,
      lastAtMs: clock.getWallTimeMs(),
      repeatCount: isRepeat ? latest.repeatCount + 1 : 1,
    };
    entries = [entry, ...entries.slice(isRepeat ? 1 : 0)].slice(0, MAX_ENTRIES);
  }

  return {
    recordError: (event, error) =>
      addEntry(event, error instanceof Error ? error.name : null),
    recordFailure: addEntry,
    listEntries: () => entries,
  };
}
