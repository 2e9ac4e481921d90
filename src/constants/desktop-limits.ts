// A whole fleet of 50,000 nodes is about 20 MB.
export const MAX_REPLY_BYTES = 64 * 1024 * 1024;
export const MAX_LIST_ROWS = 150_000;

// Longer text is truncated: refusing the reply would hide every other row in it.
export const MAX_NAME_LENGTH = 1000;
export const MAX_TEXT_LENGTH = 100_000;

export const MAX_ID_LENGTH = 256;

// Bounds storage to a few megabytes per desktop.
export const MAX_STORED_MESSAGES = 20_000;

export const MAX_PORT = 65_535;
