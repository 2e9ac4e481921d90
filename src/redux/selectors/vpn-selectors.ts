import { createSelector } from '@reduxjs/toolkit';
import { getMeshStatus } from '../../utils';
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
