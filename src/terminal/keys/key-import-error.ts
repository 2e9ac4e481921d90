import type { KeyImportFailure } from '../../types';

export class KeyImportError extends Error {
  constructor(readonly failure: KeyImportFailure) {
    super(`Private key import failed: ${failure}`);
  }
}
