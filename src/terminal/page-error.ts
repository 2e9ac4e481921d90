import type { PageFailureKind } from '../types';

export class PageError extends Error {
  constructor(readonly kind: PageFailureKind) {
    super(`Terminal page request failed: ${kind}`);
  }
}
