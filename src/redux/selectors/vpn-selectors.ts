import { createSelector } from '@reduxjs/toolkit';
import type { Phone } from '../../types';
import { getMeshStatus, type VpnTarget } from '../../utils';
import type { StoreState } from '../store/store-types';
import { selectNetworkSnapshot } from './session-selectors';

/** Null until the network has been read. */
export const selectMeshStatus = createSelector(
  [selectNetworkSnapshot],
  network => network && getMeshStatus(network.interfaces),
);

/** False for a tunnel without a mesh address, which may be any other VPN. */
export function selectIsMeshConfirmed(state: StoreState): boolean {
  const status = selectMeshStatus(state);
  return status === 'tailscale' || status === 'mesh';
}

/** Null until the user has completed the guide. */
export const selectVpnTarget = createSelector(
  [
    (state: StoreState) => state.settings,
    (_state: StoreState, platform: Phone['platform']) => platform,
  ],
  (settings, platform): VpnTarget | null => {
    const { vpnShortcutName: name, vpnLink: url, answeredPrompts } = settings;
    if (platform === 'ios') {
      return name ? { kind: 'shortcut', name } : null;
    }
    if (url) {
      return { kind: 'link', url };
    }
    return answeredPrompts.includes('vpnGuide')
      ? { kind: 'systemSettings' }
      : null;
  },
);
