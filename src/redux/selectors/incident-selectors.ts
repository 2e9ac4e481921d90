import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import moment from 'moment';
import { MAX_STORED_MESSAGES } from '../../constants';
import type { CommandRecord } from '../../types';
import {
  groupIncidents,
  hasSameIncidentGroups,
  isEveryNodeDown,
  sortIncidentsByRecency,
  summarizeOutage,
  type IncidentGroup,
  type Outage,
} from '../../utils';
import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectIncidents,
  selectNodes,
  selectPlaceSummaries,
  selectRow,
  selectRows,
} from './desktop-selectors';
import { selectNowMs } from './session-selectors';

const selectIncidentIdArgument = (
  _state: StoreState,
  _hostId: string,
  incidentId: string,
) => incidentId;

/** Local midnight. The default memoizer would keep an entry for every clock tick. */
export const selectTodayStartMs = createSelector(
  [selectNowMs],
  nowMs => moment(nowMs).startOf('day').valueOf(),
  { memoize: lruMemoize },
);

/** The same array while only nodes outside its groups change. */
export const selectUnresolvedGroups = createSelector(
  [selectIncidents, selectNodes],
  groupIncidents,
  { memoizeOptions: { resultEqualityCheck: hasSameIncidentGroups } },
);

/** Last resolved first. */
export const selectResolvedGroups = createSelector(
  [selectIncidents],
  (incidents): IncidentGroup[] =>
    sortIncidentsByRecency(
      incidents.filter(({ state }) => state === 'resolved'),
      incident => incident.resolvedAt ?? incident.openedAt,
    ).map(incident => ({ kind: 'single', incident })),
);

export const selectIncidentOutage = createSelector(
  [selectUnresolvedGroups, selectIncidentIdArgument],
  (groups, incidentId) =>
    groups.find(
      (group): group is Outage =>
        group.kind === 'outage' &&
        group.incidents.some(({ id }) => id === incidentId),
    ),
);

export const selectOutageSummary = createSelector(
  [
    (_state: StoreState, _hostId: string, outage: Outage) => outage,
    selectNodes,
    (state: StoreState, hostId: string) => selectRows(state, hostId, 'power'),
  ],
  summarizeOutage,
);

export function selectIsPlaceDown(
  state: StoreState,
  hostId: string,
  placeId: string | null,
): boolean {
  return selectPlaceSummaries(state, hostId).some(
    ({ place, counts }) => place.id === placeId && isEveryNodeDown(counts),
  );
}

/** A failed acknowledgement of incidents that are no longer open, for which "Calls continue" is false. */
export function selectIsAcknowledgementObsolete(
  state: StoreState,
  { command, outcome }: CommandRecord,
): boolean {
  return (
    command.kind === 'acknowledge' &&
    Boolean(outcome?.failure) &&
    command.incidentIds.every(
      id => selectRow(state, command.hostId, 'incidents', id)?.state !== 'open',
    )
  );
}

export const selectLoggedMessages = (state: StoreState, hostId: string) =>
  selectCache(state, hostId).messages.rows;

/** The earliest cached message about the incident. */
export const selectFirstAlert = createSelector(
  [selectLoggedMessages, selectIncidentIdArgument],
  (messages, incidentId) =>
    messages.filter(message => message.incidentId === incidentId).at(-1),
);

/** Whether the desktop has messages older than the cached ones, and the phone has room for them. */
export function selectOlderMessagesState(
  state: StoreState,
  hostId: string,
): 'none' | 'loadable' | 'overLimit' {
  const { beforeId, rows } = selectCache(state, hostId).messages;
  if (rows.length >= MAX_STORED_MESSAGES) {
    return 'overLimit';
  }
  return beforeId === null ? 'none' : 'loadable';
}
