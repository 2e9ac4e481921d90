import { DAY_MS, MINUTE_MS, SECOND_MS } from './durations';

// Fixed by the desktop API; see docs/desktop-api.md.
export const DEFAULT_DESKTOP_PORT = 7443;
export const PAIRING_CODE_LENGTH = 8;
export const ROUTE_TIMEOUT_MS = 3 * SECOND_MS;
export const REPLY_TIMEOUT_MS = 30 * SECOND_MS;
export const MAX_CLOCK_SKEW_MS = MINUTE_MS;
export const COMMAND_LIFETIME_MS = MINUTE_MS;
export const COMMAND_RETENTION_MS = DAY_MS;
export const MESSAGE_PAGE_SIZE = 200;
export const MAX_CHECK_AGE_MS = 15 * MINUTE_MS;
export const POLL_INTERVAL_MS = 30 * SECOND_MS;

// A desktop on the LAN answers within this time, so the LAN still wins where it works.
export const MESH_HEDGE_DELAY_MS = 100;

// Two missed 10 s heartbeats, plus slack.
export const SOCKET_SILENCE_TIMEOUT_MS = 25 * SECOND_MS;

// Two missed polls, plus slack.
export const MAX_FRESH_AGE_MS = 75 * SECOND_MS;
