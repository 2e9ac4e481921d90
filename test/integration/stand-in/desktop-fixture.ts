import { createDesktop } from '../../desktop';
import { createSigningClient } from './signing-client';

export const START_TIME = 1_800_000_000_000;

export function installFakeClock() {
  beforeEach(() => {
    jest.useFakeTimers({ now: START_TIME });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Moves the clock without running the timers in between. */
export function moveClock(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
}

export async function createPairedDesktop(options = {}) {
  const desktop = createDesktop(options);
  const client = createSigningClient(desktop.handleRequest);
  await client.pair(desktop.issuePairingCode().code);
  const frames = [];
  desktop.subscribeToFrames(client.signRequest('GET', '/live'), {
    onFrame: text => frames.push(JSON.parse(text)),
  });
  return { desktop, client, frames };
}
