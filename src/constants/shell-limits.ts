import { SECOND_MS } from './durations';

export const SHELL_TIMEOUTS_MS = {
  /** A host on the same network answers well within this, so the mesh address is tried soon. */
  connectWithFallback: 3 * SECOND_MS,
  /** Leaves time for a mesh tunnel to wake up. */
  connect: 10 * SECOND_MS,
  /** Covers Diffie-Hellman on a switch's slow processor. */
  keyExchange: 15 * SECOND_MS,
  /** Covers a push approval on another device. It does not run while the user types. */
  loginStep: 60 * SECOND_MS,
  /** Covers slow login scripts on an overloaded host. */
  openShell: 30 * SECOND_MS,
  /** Covers `MAX_BCRYPT_ROUNDS` on an old phone. */
  importKey: 90 * SECOND_MS,
  /** Covers a cold start of the web view's process. */
  pageResponse: 15 * SECOND_MS,
} as const;

/** Shorter than the idle timeout of common NAT gateways. */
export const SHELL_KEEP_ALIVE_SECONDS = 15;

/** One missed reply is normal while a phone changes networks. */
export const SHELL_MAX_MISSED_KEEP_ALIVES = 2;

/** Sized for a status report or a log excerpt. */
export const SHELL_EXEC_DEFAULTS = {
  maxOutputBytes: 1024 * 1024,
  timeoutMs: 30 * SECOND_MS,
} as const;

/** Over twice the length of the largest key that ssh-keygen makes (RSA, 16,384 bits). */
export const MAX_PASTED_KEY_LENGTH = 32 * 1024;

/** ssh-keygen uses 16 or 24, and hardening guides 100 to 256. The time grows linearly. */
export const MAX_BCRYPT_ROUNDS = 512;
