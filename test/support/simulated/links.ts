import type { LinksAdapter } from '../../../src/types';
import { createEmitter } from './emitter';
import type { SimulationContext } from './phone-state';

export function simulateLinks({
  state,
  updateState,
  notifyChange,
}: SimulationContext) {
  const incomingUrls = createEmitter<string>();
  const openedUrls: string[] = [];
  const { initialUrl } = state;
  state.initialUrl = null;
  let unhandledSchemes = state.platform === 'android' ? ['shortcuts'] : [];
  let vpnSettingsOpenCount = 0;

  const adapter: LinksAdapter = {
    getInitialUrl: async () => initialUrl,
    subscribe: incomingUrls.subscribe,
    async openUrl(url) {
      if (unhandledSchemes.some(scheme => url.startsWith(`${scheme}:`))) {
        throw new Error(`No app handles ${url}`);
      }
      openedUrls.push(url);
      notifyChange();
    },
    async openVpnSettings() {
      if (state.platform !== 'android') {
        throw new Error('openVpnSettings is available only on Android');
      }
      vpnSettingsOpenCount += 1;
      notifyChange();
    },
  };

  const controls = {
    /** Delivers `url` to the running app. */
    deliverUrl: incomingUrls.emit,
    setNextLaunchUrl: (url: string) => updateState({ initialUrl: url }),
    /** `openUrl` rejects for these schemes, given without the colon. */
    setUnhandledSchemes(schemes: string[]) {
      unhandledSchemes = schemes;
    },
    listOpenedUrls: () => [...openedUrls],
    getVpnSettingsOpenCount: () => vpnSettingsOpenCount,
  };

  return { adapter, controls };
}
