import type { Phone } from '../../src/types';
import { createEmitter } from '../../test/support/simulated/emitter';
import { createPhoneState } from '../../test/support/simulated/phone-state';
import { createSimulatedPhone } from '../../test/support/simulated/simulated-phone';
import {
  createBridgeDiscovery,
  createBridgeTcp,
  createBridgeTransport,
} from '../bridge/bridge-adapters';
import { connectBridge } from '../bridge/bridge-client';
import type { NetworkView } from '../bridge/protocol';
import type { PreviewClient } from '../preview-client';
import { createOfflinePage } from './OfflinePage';
import { openPhoneDatabase } from './phone-database';
import { createQrScanner } from './QrScanner';
import { simulateShortcutsApp } from './shortcuts-app';

export async function createBrowserPhone(client: PreviewClient) {
  const [database, bridge] = await Promise.all([
    openPhoneDatabase(),
    connectBridge(client.session.token),
  ]);
  const state = {
    ...createPhoneState(client.session.phoneSettings),
    ...database.savedState,
  };
  const changes = createEmitter();
  const pageTerminations = createEmitter();
  const { adapters, controls } = createSimulatedPhone({
    state,
    storageEntries: database.storageEntries,
    transport: createBridgeTransport(bridge),
    tcp: createBridgeTcp(bridge),
    onChange: changes.emit,
  });
  const shortcutsApp = simulateShortcutsApp(controls, client);

  function applyNetwork({ snapshots, services }: NetworkView) {
    controls.discovery.setServices(services);
    controls.network.setSnapshot(snapshots[adapters.platform]);
  }

  changes.subscribe(() => {
    database.saveState(state);
    bridge.sendMessage({
      type: 'setLocalNetworkAllowed',
      isAllowed: state.isLocalNetworkAllowed,
    });
  });
  bridge.subscribeToNetwork(applyNetwork);
  applyNetwork(bridge.getNetworkView());

  const phone: Phone = {
    ...adapters,
    discovery: client.session.isRealNetwork
      ? createBridgeDiscovery(bridge)
      : adapters.discovery,
    links: {
      ...adapters.links,
      async openUrl(url) {
        await adapters.links.openUrl(url);
        shortcutsApp.handleOpenedUrl(url);
      },
    },
    views: {
      QrScanner: createQrScanner(client),
      OfflinePage: createOfflinePage(pageTerminations.subscribe),
    },
  };

  return {
    phone,
    state,
    controls: {
      ...controls,
      shortcuts: shortcutsApp.controls,
      offlinePage: { terminateProcess: () => pageTerminations.emit() },
    },
    subscribe: changes.subscribe,
    /** Call one of these before reloading the page: to restart the app, or to reset the phone. */
    closeDatabase: database.close,
    eraseDatabase: database.erase,
  };
}

export type BrowserPhone = Awaited<ReturnType<typeof createBrowserPhone>>;
