import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { hasSameItems, matchSites } from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectDesktopBlock,
  selectHosts,
  selectNodes,
  selectPlaces,
} from './desktop-selectors';
import { selectNetworkSnapshot } from './session-selectors';

const selectHostSites = createSelector(
  [selectPlaces, (_state: StoreState, hostId: string) => hostId],
  (places, hostId) => places.map(place => ({ hostId, place })),
);

/** One list per desktop that is not blocked. Keeps its identity until a place changes. */
const selectSiteLists = lruMemoize(
  (state: StoreState) =>
    selectHosts(state)
      .filter(host => selectDesktopBlock(state, host.id) === null)
      .map(host => selectHostSites(state, host.id)),
  { resultEqualityCheck: hasSameItems },
);

/** The places, of any desktop, that best match the phone's network. */
export const selectSiteMatches = createSelector(
  [selectSiteLists, selectNetworkSnapshot],
  (siteLists, network) =>
    network ? matchSites(siteLists.flat(), network) : [],
);

export const selectSiteNodes = createSelector(
  [
    selectNodes,
    (_state: StoreState, _hostId: string, placeId: string) => placeId,
  ],
  (nodes, placeId) => nodes.filter(node => node.placeId === placeId),
);

/** Whether any desktop has places that On Site may use, fresh or cached. */
export const selectHasSiteData = (state: StoreState) =>
  selectHosts(state).some(
    ({ id }) =>
      selectDesktopBlock(state, id) === null &&
      selectCache(state, id).syncedAtMs !== null,
  );
