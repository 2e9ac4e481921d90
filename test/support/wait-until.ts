import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;

export async function waitUntil(
  isSatisfied: () => unknown,
  timeoutMs = 15_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!isSatisfied()) {
    if (performance.now() > deadlineMs) {
      throw new Error(
        `Condition was still false after ${timeoutMs} ms: ${isSatisfied}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
