import { MINUTE_MS, SECOND_MS } from './durations';

export const HELPER_TIMEOUTS_MS = {
  /** A dead network mount or a hung daemon delays the remaining cards by no more than this. */
  read: 15 * SECOND_MS,
  /** By default, systemd allows 90 seconds each to stop and to start. */
  action: 200 * SECOND_MS,
} as const;

/** Enough for a stack trace and what led to it. */
export const HELPER_LOG_LINE_COUNT = 100;

/** Native text views stall on much more, and one log line can be megabytes long. */
export const MAX_HELPER_LOG_LENGTH = 20_000;

/** Figures are read on request only, so older ones are dimmed. */
export const MAX_HELPER_REPORT_AGE_MS = 2 * MINUTE_MS;

/** The used fraction of a disk or of memory, at common monitoring thresholds. */
export const USAGE_THRESHOLDS = { high: 0.85, critical: 0.95 } as const;
