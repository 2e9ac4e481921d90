import { createSelector } from '@reduxjs/toolkit';
import type { Incident } from '../../types';
import { groupByKey, isNodeMuted } from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectIncidents,
  selectIsFresh,
  selectNodes,
} from './desktop-selectors';
import { selectNowMs } from './session-selectors';

const NO_INCIDENTS: readonly Incident[] = [];

const selectIncidentsByNodeId = createSelector([selectIncidents], incidents =>
  groupByKey(incidents, incident => incident.nodeId),
);

export const selectIncidentsOfNode = (
  state: StoreState,
  hostId: string,
  nodeId: string,
) => selectIncidentsByNodeId(state, hostId).get(nodeId) ?? NO_INCIDENTS;

/** The latest time that the cached data describes: now, or the last refresh once it is stale. */
export const selectObservedAtMs = (state: StoreState, hostId: string) =>
  selectIsFresh(state, hostId)
    ? selectNowMs(state)
    : selectCache(state, hostId).syncedAtMs;

const selectNodesWithMuteByPlaceId = createSelector([selectNodes], nodes =>
  groupByKey(
    nodes.filter(node => node.mutedUntil !== null),
    node => node.placeId,
  ),
);

export function selectMutedNodeCount(
  state: StoreState,
  hostId: string,
  placeId: string,
): number {
  const nodes = selectNodesWithMuteByPlaceId(state, hostId).get(placeId) ?? [];
  return nodes.filter(node => isNodeMuted(node, selectNowMs(state))).length;
}
