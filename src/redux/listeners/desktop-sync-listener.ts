import { POLL_INTERVAL_MS } from '../../constants';
import { startLiveFeed } from '../../services';
import type { PairedHost, Unsubscribe } from '../../types';
import {
  liveStateChanged,
  refreshSucceeded,
} from '../reducers/connections-slice';
import {
  selectConnection,
  selectHost,
  selectHosts,
} from '../selectors/desktop-selectors';
import {
  selectIsForeground,
  selectIsReady,
} from '../selectors/session-selectors';
import type {
  ListenerContext,
  StartListener,
  StoreState,
} from '../store/store-types';
import { applyChange } from '../thunks/change-thunks';
import { refreshDesktop } from '../thunks/refresh-thunks';

interface DesktopSync {
  /** Refreshes, then reopens the socket on whichever route answered. */
  restart(): void;
  /** Opens the socket now if it is waiting out a retry delay. */
  reconnectFeed(): void;
  stop(): void;
}

function startDesktopSync(
  { dispatch, getState, services }: ListenerContext,
  host: PairedHost,
): DesktopSync {
  const hostId = host.id;
  const client = services.clients.getClient(host);
  const refresh = () => dispatch(refreshDesktop(hostId));
  const pollTimer = setInterval(refresh, POLL_INTERVAL_MS);
  let stopFeed: Unsubscribe | undefined;
  let isStopped = false;

  function closeFeed() {
    stopFeed?.();
    stopFeed = undefined;
    dispatch(liveStateChanged({ hostId, isLive: false }));
  }

  function openFeed() {
    if (isStopped || stopFeed) {
      return;
    }
    stopFeed = startLiveFeed(client, services.phone.device, {
      onConnect() {
        dispatch(liveStateChanged({ hostId, isLive: true }));
        // Catches up on changes made while the socket was closed.
        void refresh();
      },
      onEnvelope: envelope => dispatch(applyChange(host, envelope)),
      onDisconnect() {
        services.eventLog.recordFailure('liveFeedClosed', null);
        dispatch(liveStateChanged({ hostId, isLive: false }));
        // Finds out now, not at the next poll, whether the desktop is gone.
        void refresh();
      },
    });
  }

  return {
    restart() {
      closeFeed();
      client.noteNetworkChange();
      void refresh().then(openFeed);
    },
    reconnectFeed() {
      if (stopFeed && !selectConnection(getState(), hostId).isLive) {
        closeFeed();
        openFeed();
      }
    },
    stop() {
      isStopped = true;
      clearInterval(pollTimer);
      closeFeed();
    },
  };
}

function selectShouldSync(state: StoreState): boolean {
  return selectIsReady(state) && selectIsForeground(state);
}

/** Owns each paired desktop's poll and socket while the app is in the foreground. */
export const startDesktopSyncListener: StartListener = context => {
  const { startListening, getState, services } = context;
  const syncByKeyId = new Map<string, DesktopSync>();

  function syncOnly(hosts: readonly PairedHost[]) {
    for (const [keyId, sync] of syncByKeyId) {
      if (!hosts.some(host => host.deviceKeyId === keyId)) {
        syncByKeyId.delete(keyId);
        sync.stop();
      }
    }
    for (const host of hosts) {
      if (!syncByKeyId.has(host.deviceKeyId)) {
        const sync = startDesktopSync(context, host);
        syncByKeyId.set(host.deviceKeyId, sync);
        sync.restart();
      }
    }
  }

  return [
    startListening({
      predicate: (_action, state, previousState) =>
        selectShouldSync(state) !== selectShouldSync(previousState) ||
        selectHosts(state) !== selectHosts(previousState),
      effect: () =>
        syncOnly(
          selectShouldSync(getState())
            ? selectHosts(getState()).filter(host => !host.pairingLoss)
            : [],
        ),
    }),
    startListening({
      actionCreator: refreshSucceeded,
      effect: ({ payload: { hostId } }, { getOriginalState }) => {
        const host = selectHost(getState(), hostId);
        if (host && selectConnection(getOriginalState(), hostId).failure) {
          syncByKeyId.get(host.deviceKeyId)?.reconnectFeed();
        }
      },
    }),
    services.phone.network.subscribe(() =>
      syncByKeyId.forEach(sync => sync.restart()),
    ),
    () => syncOnly([]),
  ];
};
