import type { ShellFailure } from '../../types';

export class ShellError extends Error {
  constructor(readonly failure: ShellFailure) {
    super(`Shell operation failed: ${failure.kind}`);
  }
}

/** Returns the typed reason for a rejection of the shell engine or of a connection. */
export function getShellFailure(error: unknown): ShellFailure {
  return error instanceof ShellError
    ? error.failure
    : { kind: 'protocolError' };
}
