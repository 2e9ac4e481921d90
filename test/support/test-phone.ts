import type { Phone } from '../../src/types';
import { createNodeDiscovery } from './node-discovery';
import { readNodeNetworkSnapshot } from './node-interfaces';
import { createNodeTcp } from './node-tcp';
import { createNodeTransport } from './node-transport';
import type { RoutingOptions } from './routing';
import {
  createPhoneState,
  type PhoneSettings,
  type PhoneState,
} from './simulated/phone-state';
import {
  createSimulatedPhone,
  type SimulatedControls,
} from './simulated/simulated-phone';

/** With `allowNonLoopback`, the interfaces and discovery are also this computer's own. */
export type TestPhoneOptions = PhoneSettings & RoutingOptions;

export interface TestPhoneControls extends SimulatedControls {
  /**
   * Disposes of this phone and returns the same device with a new app process. Later writes
   * through the old `phone` do not reach it, so use the returned `phone` and `controls`.
   */
  restartApp(): TestPhone;
  /** Closes every connection and refuses new ones. */
  dispose(): void;
  /** Fails every open connection, as losing the network does. */
  dropConnections(): void;
}

export interface TestPhone {
  phone: Phone;
  controls: TestPhoneControls;
}

function launchTestPhone(
  state: PhoneState,
  storageEntries: Map<string, string>,
  { allowNonLoopback, resolveRoute = endpoint => endpoint }: RoutingOptions,
): TestPhone {
  let isDisposed = false;
  const routing: RoutingOptions = {
    allowNonLoopback,
    resolveRoute: endpoint => (isDisposed ? 'noRoute' : resolveRoute(endpoint)),
  };
  const transport = createNodeTransport(routing);
  const tcp = createNodeTcp(routing);
  const { adapters, controls } = createSimulatedPhone({
    state,
    storageEntries,
    transport,
    tcp,
  });
  const phone: Phone = {
    ...adapters,
    views: { QrScanner: () => null, OfflinePage: () => null },
  };
  if (allowNonLoopback) {
    phone.discovery = createNodeDiscovery(routing);
    phone.network.readSnapshot = async () => readNodeNetworkSnapshot();
  }

  function dropConnections() {
    transport.dropConnections();
    tcp.dropConnections();
  }

  function dispose() {
    isDisposed = true;
    dropConnections();
  }

  function restartApp() {
    dispose();
    return launchTestPhone(
      JSON.parse(JSON.stringify(state)),
      new Map(storageEntries),
      {
        allowNonLoopback,
        resolveRoute,
      },
    );
  }

  return {
    phone,
    controls: { ...controls, restartApp, dispose, dropConnections },
  };
}

/** A `Phone` for plain Node: real TLS and TCP, and a simulated operating system. */
export function createTestPhone(options: TestPhoneOptions = {}): TestPhone {
  return launchTestPhone(createPhoneState(options), new Map(), options);
}
