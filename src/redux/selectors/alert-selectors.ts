import type { StoreState } from '../store/store-types';
import {
  selectCache,
  selectConnection,
  selectHosts,
} from './desktop-selectors';
import { selectIsPromptAnswered } from './session-selectors';

export const selectAlertLedger = (state: StoreState, hostId: string) =>
  state.alerts.ledgerByHostId[hostId];

/** Whether a refresh is still reading messages, or the incidents that give them their severity. */
export function selectIsReadingAlerts(
  state: StoreState,
  hostId: string,
): boolean {
  const { nodes, incidents, messages } = selectCache(state, hostId);
  return (
    selectConnection(state, hostId).isRefreshing &&
    [incidents, messages].some(
      ({ revision }) => revision === null || revision < (nodes.revision ?? 0),
    )
  );
}

/** The App Lock offer goes first, so that two offers never stack. */
export const selectMayOfferNotifications = (state: StoreState) =>
  selectHosts(state).length > 0 &&
  (selectIsPromptAnswered(state, 'appLock') || state.settings.appLock) &&
  !selectIsPromptAnswered(state, 'notifications');
