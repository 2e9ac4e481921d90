import { isDeepStrictEqual } from 'node:util';
import { readNodeNetworkSnapshot } from '../../test/support/node-interfaces';
import type { BridgeNetwork } from '../bridge/bridge-session';

// Node has no event for interface changes.
const POLL_INTERVAL_MS = 500;

export const REAL_NETWORK: BridgeNetwork = {
  allowNonLoopback: true,
  resolveRoute: endpoint => endpoint,
  getView() {
    const snapshot = readNodeNetworkSnapshot();
    return { snapshots: { ios: snapshot, android: snapshot }, services: {} };
  },
  subscribe(onChange) {
    let previousSnapshot = readNodeNetworkSnapshot();
    const pollTimer = setInterval(() => {
      const snapshot = readNodeNetworkSnapshot();
      if (!isDeepStrictEqual(snapshot, previousSnapshot)) {
        previousSnapshot = snapshot;
        onChange();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(pollTimer);
  },
};
