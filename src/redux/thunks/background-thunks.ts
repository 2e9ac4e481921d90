import { SECOND_MS } from '../../constants';
import { selectConnection, selectHosts } from '../selectors/desktop-selectors';
import {
  selectIsForeground,
  selectIsReady,
} from '../selectors/session-selectors';
import type { Thunk } from '../store/store-types';
import { syncNotifications } from './notification-thunks';
import { refreshAllDesktops } from './refresh-thunks';
import { loadStoredState } from './startup-thunks';
import { updateWidgets } from './widget-thunks';

// The system allows 30 s, which includes launching the process.
const TASK_TIMEOUT_MS = 24 * SECOND_MS;
// Leaves time to publish and store whatever was read.
const NETWORK_TIMEOUT_MS = 20 * SECOND_MS;
// An abort may only start the refresh that was queued behind the aborted one.
const MAX_ABORT_COUNT = 3;
const ABORT_TIMEOUT_MS = 200;

/** Resolves whether `task` ended within `timeoutMs`. A late task keeps running. */
function waitForTask(task: Promise<void>, timeoutMs: number): Promise<boolean> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<boolean>(resolve => {
    timer = setTimeout(() => resolve(false), timeoutMs);
  });
  return Promise.race([task.then(() => true), timeout]).finally(() =>
    clearTimeout(timer),
  );
}

function refreshWithinTimeout(): Thunk<Promise<void>> {
  return async (dispatch, getState, { clients }) => {
    const refresh = dispatch(refreshAllDesktops());
    let hasEnded = await waitForTask(refresh, NETWORK_TIMEOUT_MS);
    // If the user has opened the app meanwhile, its requests keep their full timeout.
    if (selectIsForeground(getState())) {
      return;
    }
    for (let count = 0; count < MAX_ABORT_COUNT && !hasEnded; count++) {
      selectHosts(getState())
        .filter(host => selectConnection(getState(), host.id).isRefreshing)
        .forEach(host => clients.getClient(host).abortRequests());
      hasEnded = await waitForTask(refresh, ABORT_TIMEOUT_MS);
    }
  };
}

function refreshAndPublish(): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(loadStoredState());
    // Unreadable storage looks like an unpaired phone, which must not reach widgets or notifications.
    if (!selectIsReady(getState())) {
      return;
    }
    await dispatch(refreshWithinTimeout());
    await Promise.all([
      dispatch(updateWidgets()),
      dispatch(syncNotifications()),
    ]);
  };
}

/** The periodic background task. It ends within 25 s, and opens no socket or prompt. */
export function runBackgroundRefresh(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { persistence, eventLog }) => {
    if (!(await waitForTask(dispatch(refreshAndPublish()), TASK_TIMEOUT_MS))) {
      eventLog.recordFailure('backgroundRefreshFailed', null);
    }
    await persistence.flush();
  };
}
