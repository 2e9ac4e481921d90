import { createSelector } from '@reduxjs/toolkit';
import { MAX_FRESH_AGE_MS } from '../../constants';
import type {
  DesktopCache,
  DesktopPermission,
  Failure,
  PairedHost,
  TableName,
  TableRows,
  Tables,
} from '../../types';
import {
  countAttentionByCategory,
  countFleetHealth,
  EMPTY_DESKTOP_CACHE,
  findRow,
  isCheckExpired,
  summarizePlaces,
} from '../../utils';
import { INITIAL_CONNECTION } from '../reducers/connections-slice';
import type { StoreState } from '../store/store-types';
import { selectNowMs } from './session-selectors';

/** A state in which none of a desktop's data may be shown. */
type DesktopBlock = Extract<
  Failure,
  'revoked' | 'keyMissing' | 'pinMismatch' | 'licenceInactive'
>;

export const selectHosts = (state: StoreState) => state.pairings.hosts;

export const selectHost = (state: StoreState, hostId: string | null) =>
  selectHosts(state).find(host => host.id === hostId);

/** The desktop that the tabs show. */
export const selectCurrentHost = (state: StoreState) =>
  selectHost(state, state.settings.selectedHostId) ?? selectHosts(state)[0];

/** False once `host` has been unpaired, revoked or paired again, so its late replies are dropped. */
export function selectIsPairingActive(
  state: StoreState,
  host: PairedHost,
): boolean {
  const storedHost = selectHost(state, host.id);
  return (
    storedHost?.deviceKeyId === host.deviceKeyId && !storedHost.pairingLoss
  );
}

/** As last seen, so it holds while the desktop is unreachable. */
export function selectHasPermission(
  state: StoreState,
  hostId: string,
  permission: DesktopPermission,
): boolean {
  const host = selectHost(state, hostId);
  return (
    host !== undefined &&
    host.licenceActive &&
    host.permissions.includes(permission)
  );
}

export const selectConnection = (state: StoreState, hostId: string) =>
  state.connections.byHostId[hostId] ?? INITIAL_CONNECTION;

export function selectDesktopBlock(
  state: StoreState,
  hostId: string,
): DesktopBlock | null {
  const host = selectHost(state, hostId);
  if (host?.pairingLoss) {
    return host.pairingLoss;
  }
  if (selectConnection(state, hostId).failure === 'pinMismatch') {
    return 'pinMismatch';
  }
  return host?.licenceActive === false ? 'licenceInactive' : null;
}

/** Whether the last refresh succeeded, in this process and recently. Anything else is stale. */
export function selectIsFresh(state: StoreState, hostId: string): boolean {
  const { failure, syncedAtElapsedMs } = selectConnection(state, hostId);
  return (
    failure === null &&
    syncedAtElapsedMs !== null &&
    state.session.clock.elapsedMs - syncedAtElapsedMs < MAX_FRESH_AGE_MS
  );
}

export const selectCache = (state: StoreState, hostId: string): DesktopCache =>
  state.cache.byHostId[hostId] ?? EMPTY_DESKTOP_CACHE;

/** The same array until one of its rows changes. */
export function selectRows<Name extends TableName>(
  state: StoreState,
  hostId: string,
  name: Name,
): readonly TableRows[Name][] {
  const tables: Tables = selectCache(state, hostId);
  return tables[name].rows;
}

export function selectRow<Name extends TableName>(
  state: StoreState,
  hostId: string,
  name: Name,
  id: string | null,
): TableRows[Name] | undefined {
  return findRow(selectRows(state, hostId, name), id);
}

export const selectNodes = (state: StoreState, hostId: string) =>
  selectRows(state, hostId, 'nodes');

export const selectPlaces = (state: StoreState, hostId: string) =>
  selectRows(state, hostId, 'places');

export const selectAreChecksExpired = (state: StoreState, hostId: string) =>
  isCheckExpired(selectCache(state, hostId).checkedAt, selectNowMs(state));

const selectFleetHealth = createSelector(
  [selectNodes, selectAreChecksExpired],
  countFleetHealth,
);

export const selectHealthCounts = (state: StoreState, hostId: string) =>
  selectFleetHealth(state, hostId).total;

export const selectPlaceSummaries = createSelector(
  [selectPlaces, selectFleetHealth],
  summarizePlaces,
);

export const selectIncidents = (state: StoreState, hostId: string) =>
  selectRows(state, hostId, 'incidents');

/** Incidents that nobody has acknowledged yet. */
export const selectOpenIncidentCount = createSelector(
  [selectIncidents],
  incidents => incidents.filter(incident => incident.state === 'open').length,
);

/** A new object for each call. */
export const selectAttentionCounts = (state: StoreState, hostId: string) =>
  countAttentionByCategory(
    selectRows(state, hostId, 'attention'),
    selectNowMs(state),
  );

export const selectNeedsAttention = (state: StoreState, hostId: string) =>
  selectDesktopBlock(state, hostId) !== null ||
  selectConnection(state, hostId).failure !== null ||
  selectAreChecksExpired(state, hostId) ||
  selectOpenIncidentCount(state, hostId) > 0 ||
  selectAttentionCounts(state, hostId).approval !== undefined ||
  selectHealthCounts(state, hostId).down > 0;
