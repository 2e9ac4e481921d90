export const MAX_PORTS_PER_SCAN = 50;
export const PROBE_TIMEOUT_MS = 2000;
export const PROBE_CONCURRENCY = 10;
export const MAX_SCAN_RESULTS = 20;
// Well above a large office, and a bound on what a flooding responder can make the app store.
export const MAX_DISCOVERED_SERVICES = 500;
