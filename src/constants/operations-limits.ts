import { HOUR_MS, MINUTE_MS } from './durations';

// Longer than a NAS or a rack server takes to boot.
export const RECOVERY_TIMEOUT_MS = 5 * MINUTE_MS;
// The result of a restart at night is still shown in the morning.
export const RECOVERY_RETENTION_MS = 12 * HOUR_MS;

// Leaves time for an assistant that runs diagnostics before it answers.
export const ANSWER_TIMEOUT_MS = 5 * MINUTE_MS;
// Fits a question with about 50 pasted log lines.
export const MAX_QUESTION_LENGTH = 4000;

// About ten pages of text.
export const MAX_MARKDOWN_LENGTH = 20_000;
// Fits five levels of lists with formatted text; more leaves no width on a phone.
export const MAX_MARKDOWN_DEPTH = 14;
// Fits a table of 100 rows by 6 columns. Each element becomes a native view.
export const MAX_MARKDOWN_ELEMENTS = 2000;
