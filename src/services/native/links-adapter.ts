import { Linking } from 'react-native';
import type { LinksAdapter } from '../../types';

export const linksAdapter: LinksAdapter = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(onUrl) {
    const subscription = Linking.addEventListener('url', ({ url }) =>
      onUrl(url),
    );
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openVpnSettings: () => Linking.sendIntent('android.settings.VPN_SETTINGS'),
};
