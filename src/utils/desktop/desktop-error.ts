import type { Failure } from '../../types';

export class DesktopError extends Error {
  readonly failure: Failure;

  constructor(failure: Failure) {
    super(`Desktop call failed: ${failure}`);
    this.name = 'DesktopError';
    this.failure = failure;
  }
}

export function getFailure(error: unknown): Failure {
  return error instanceof DesktopError ? error.failure : 'unexpected';
}
