import { createSelector } from '@reduxjs/toolkit';
import type { Incident } from '../../types';
import { findRow, groupByKey, isNodeMuted, sortByUrgency } from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectIncidents,
  selectIsFresh,
  selectNodes,
  selectRows,
} from './desktop-selectors';
import { selectNowMs } from './session-selectors';
import { selectSiteNodes } from './site-selectors';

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

/** The unresolved incidents of a place's nodes, most urgent first, then their attention items. */
export const selectPlaceIssues = createSelector(
  [
    selectSiteNodes,
    selectIncidents,
    (state: StoreState, hostId: string) =>
      selectRows(state, hostId, 'attention'),
  ],
  (nodes, incidents, attentionItems) => {
    const isAtPlace = ({ nodeId }: { nodeId: string | null }) =>
      findRow(nodes, nodeId) !== undefined;
    return [
      ...sortByUrgency(
        incidents.filter(
          incident => incident.state !== 'resolved' && isAtPlace(incident),
        ),
      ),
      ...attentionItems.filter(isAtPlace),
    ];
  },
);
