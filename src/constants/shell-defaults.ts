export const DEFAULT_SSH_PORT = 22;

/** The smallest size fits 80 columns on an upright phone; the largest still fits 22. */
export const TERMINAL_FONT_SIZES = { min: 7, max: 24 } as const;
