import { isAnyOf } from '@reduxjs/toolkit';
import type { PushChannel, Unsubscribe } from '../../types';
import { findRow } from '../../utils';
import { messageCursorMoved } from '../reducers/cache-slice';
import { hostPaired } from '../reducers/pairings-slice';
import { startupChanged } from '../reducers/session-slice';
import {
  selectCache,
  selectConnection,
  selectHosts,
} from '../selectors/desktop-selectors';
import { selectIsReadingAlerts } from '../selectors/alert-selectors';
import { selectIsReady } from '../selectors/session-selectors';
import type {
  ListenerContext,
  StartListener,
  StoreState,
} from '../store/store-types';
import { initializeAlertLedgers } from '../thunks/alert-thunks';
import { syncNotifications } from '../thunks/notification-thunks';
import { refreshDesktop } from '../thunks/refresh-thunks';
import { startBatchedEffect } from './batched-effect';

// Collects the frames of one round of checks, and is too short for a person to notice.
const ALERT_BATCH_DELAY_MS = 300;

function selectNotificationInputs(state: StoreState): unknown[] {
  const hosts = selectHosts(state);
  return [
    hosts,
    state.settings.appLock,
    ...hosts.flatMap(({ id }) => [
      selectCache(state, id).messages.rows,
      selectIsReadingAlerts(state, id),
      // Every poll retries a failed notification, even while the desktop is unreachable.
      selectConnection(state, id).isRefreshing,
    ]),
  ];
}

/** A push only prompts a refresh. The ledger decides what is new, so a push never announces twice. */
function connectPushChannel(
  { startListening, dispatch, getState }: ListenerContext,
  pushChannel: PushChannel,
): Unsubscribe[] {
  return [
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsReady(state) && !selectIsReady(previousState),
      effect: () => pushChannel.register(),
    }),
    pushChannel.onMessage(({ hostId, messageId }) => {
      if (!findRow(selectCache(getState(), hostId).messages.rows, messageId)) {
        void dispatch(refreshDesktop(hostId));
      }
    }),
  ];
}

export const startAlertListener: StartListener = context => {
  const { startListening, dispatch, services } = context;
  return [
    // Not batched: a message that arrives just after the first read is news.
    startListening({
      matcher: isAnyOf(startupChanged, hostPaired, messageCursorMoved),
      effect: () => dispatch(initializeAlertLedgers()),
    }),
    ...startBatchedEffect(context, {
      delayMs: ALERT_BATCH_DELAY_MS,
      selectInputs: selectNotificationInputs,
      runEffect: () => dispatch(syncNotifications()),
    }),
    ...(services.pushChannel
      ? connectPushChannel(context, services.pushChannel)
      : []),
  ];
};
