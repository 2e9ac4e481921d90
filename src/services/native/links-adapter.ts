import { Linking } from 'react-native';
import type { LinksAdapter } from '../../types';
import { createUrlRelay } from './url-relay';

export function createLinksAdapter(): LinksAdapter {
  // After a background launch on iOS, the link that opens the app is an event, not the initial URL.
  const relay = createUrlRelay();
  Linking.addEventListener('url', ({ url }) => relay.publish(url));

  return {
    getInitialUrl: () => Linking.getInitialURL(),
    subscribe: relay.subscribe,

    async openUrl(url) {
      await Linking.openURL(url);
    },

    openVpnSettings: () => Linking.sendIntent('android.settings.VPN_SETTINGS'),
  };
}
