import type { Unsubscribe } from '../types';

export function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Calls `onAbort` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(
  signal: AbortSignal | undefined,
  onAbort: () => void,
): Unsubscribe {
  if (signal?.aborted) {
    onAbort();
  }
  signal?.addEventListener('abort', onAbort);
  return () => signal?.removeEventListener('abort', onAbort);
}
