export { createDesktop, type Desktop } from './create-desktop';
export { generateFleet } from './data/generate-fleet';
export * from './data/row-builders';
export { formatAllClear } from './logic/messages';
export {
  formatDownAlert,
  formatRecoveryAlert,
  MAX_CHECK_COUNT,
} from './logic/monitor';
export { ALL_PERMISSIONS } from './logic/options';
export type { PairingOffer } from './logic/pairing';
export { summarizePlace } from './logic/places';
export type { LogEntry } from './logic/state';
export { createSeededRandom, type Random } from './random';
export {
  startDesktopServer,
  type DesktopServer,
  type DesktopServerOptions,
  type Faults,
} from './start-desktop-server';
export * from './time';
export type * from './wire-types';
