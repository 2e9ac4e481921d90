import { createSelector } from '@reduxjs/toolkit';
import { createNetworkReport, getNetworkIdentity } from '../../utils';
import type { StoreState } from '../store/store-types';
import { selectNetworkSnapshot } from './session-selectors';

export const selectScanResults = (state: StoreState) =>
  state.scanHistory.results;

export const selectNetworkReport = createSelector(
  [selectNetworkSnapshot],
  network => network && createNetworkReport(network),
);

export const selectNetworkIdentity = createSelector(
  [selectNetworkSnapshot],
  network => network && getNetworkIdentity(network),
);
