import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { NodeStatus } from '../../types';
import {
  getApprovalState,
  getNodeStatus,
  groupPowerTargets,
  isApprovalExpired,
  summarizePower,
  type TrackedApproval,
} from '../../utils';
import type { StoreState } from '../store/store-types';
import { selectCommandRecords } from './command-selectors';
import {
  selectAreChecksExpired,
  selectIsFresh,
  selectNodes,
  selectPlaces,
  selectRow,
  selectRows,
} from './desktop-selectors';
import { selectNowMs } from './session-selectors';

export const selectPowerTargets = (state: StoreState, hostId: string) =>
  selectRows(state, hostId, 'power');

export const selectPowerSummary = createSelector(
  [selectPowerTargets, selectNowMs],
  summarizePower,
  // The default cache would keep one result for every tick of the clock.
  { memoize: lruMemoize },
);

export const selectPowerGroups = createSelector(
  [selectPowerTargets, selectPlaces, selectNodes],
  groupPowerTargets,
);

/** Every attention item except the approvals that have expired. */
export const selectWaitingItemCount = (state: StoreState, hostId: string) =>
  selectRows(state, hostId, 'attention').filter(
    item =>
      item.kind !== 'approval' || !isApprovalExpired(item, selectNowMs(state)),
  ).length;

export const selectApprovalState = (
  state: StoreState,
  hostId: string,
  approval: TrackedApproval,
) =>
  getApprovalState(
    approval,
    selectCommandRecords(state).filter(
      record => record.command.hostId === hostId,
    ),
    selectNowMs(state),
  );

/** Null while the desktop's data is stale, or when the node is not in the fleet. */
export function selectFreshNodeStatus(
  state: StoreState,
  hostId: string,
  nodeId: string,
): NodeStatus | null {
  const node = selectRow(state, hostId, 'nodes', nodeId);
  return node && selectIsFresh(state, hostId)
    ? getNodeStatus(node, selectAreChecksExpired(state, hostId))
    : null;
}

/** The follow-through of the node's latest restart whose delivery has ended. */
export function selectRecovery(
  state: StoreState,
  hostId: string,
  nodeId: string,
) {
  const isBeingDelivered = (commandId: string) =>
    selectCommandRecords(state).some(
      ({ id, outcome }) => id === commandId && outcome === null,
    );
  return state.recoveries.entries.find(
    entry =>
      entry.hostId === hostId &&
      entry.nodeId === nodeId &&
      !isBeingDelivered(entry.commandId),
  );
}
