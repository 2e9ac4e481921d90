import { SECOND_MS } from '../../constants';
import type { PairedHost } from '../../types';
import {
  selectCache,
  selectConnection,
  selectHosts,
} from '../selectors/desktop-selectors';
import { selectIsForeground } from '../selectors/session-selectors';
import { selectWidgetSource } from '../selectors/widget-selectors';
import type { StartListener, StoreState } from '../store/store-types';
import { updateWidgets } from '../thunks/widget-thunks';
import { startBatchedEffect } from './batched-effect';

// Building the file visits every node, so a stream of live frames must not do it once each.
const WIDGET_UPDATE_DELAY_MS = SECOND_MS;

/** Failures are not stored, so a new process would show a silent desktop's cache as OK again. */
function selectIsCacheUnconfirmed(
  state: StoreState,
  host: PairedHost,
): boolean {
  const { failure, syncedAtElapsedMs } = selectConnection(state, host.id);
  return (
    selectCache(state, host.id).syncedAtMs !== null &&
    syncedAtElapsedMs === null &&
    failure === null
  );
}

/** iOS rations reloads from the background, so a refresh there gets one, at its end. */
function selectIsRefreshingInBackground(
  state: StoreState,
  host: PairedHost,
): boolean {
  return (
    !selectIsForeground(state) && selectConnection(state, host.id).isRefreshing
  );
}

export const startWidgetListener: StartListener = context =>
  startBatchedEffect(context, {
    delayMs: WIDGET_UPDATE_DELAY_MS,
    // A return to the foreground retries a failed write, and applies a new time zone.
    selectInputs: state => [
      selectWidgetSource(state),
      selectIsForeground(state),
    ],
    selectIsPaused: state =>
      selectHosts(state).some(
        host =>
          selectIsCacheUnconfirmed(state, host) ||
          selectIsRefreshingInBackground(state, host),
      ),
    runEffect: () => context.dispatch(updateWidgets()),
  });
