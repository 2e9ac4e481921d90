import {
  listDeviceKeyIds,
  loadDeviceKey,
  removeDeviceKey,
  StorageKeyMissingError,
} from '../../services';
import { getFailure } from '../../utils';
import { hostUnpaired, pairingLost } from '../reducers/pairings-slice';
import { startupChanged, startupFailed } from '../reducers/session-slice';
import { selectHost, selectHosts } from '../selectors/desktop-selectors';
import { selectIsReady } from '../selectors/session-selectors';
import type { Thunk } from '../store/store-types';
import { tickClock } from './phone-thunks';
import { removeUnusedShellSecrets } from './shell-host-thunks';

/** Marks pairings whose key is gone, and removes keys whose pairing is gone. */
function reconcileDeviceKeys(): Thunk<Promise<void>> {
  return async (dispatch, getState, { phone, eventLog }) => {
    const hosts = selectHosts(getState());
    for (const host of hosts) {
      await loadDeviceKey(phone.secrets, host.deviceKeyId).catch(error => {
        if (getFailure(error) === 'keyMissing' && !host.pairingLoss) {
          dispatch(pairingLost({ hostId: host.id, loss: 'keyMissing' }));
        }
      });
    }
    try {
      for (const keyId of await listDeviceKeyIds(phone.secrets)) {
        if (!hosts.some(host => host.deviceKeyId === keyId)) {
          await removeDeviceKey(phone.secrets, keyId);
        }
      }
    } catch (error) {
      eventLog.recordError('keychainFailed', error);
    }
  };
}

/** Slices are stored one by one, so a kill can leave data behind after its pairing has ended. */
function removeOrphanedHostData(): Thunk {
  return (dispatch, getState) => {
    const { cache, alerts, commands, recoveries } = getState();
    const hostIds = new Set([
      ...Object.keys(cache.byHostId),
      ...Object.keys(alerts.ledgerByHostId),
      ...commands.records.map(record => record.command.hostId),
      ...recoveries.entries.map(entry => entry.hostId),
    ]);
    for (const hostId of hostIds) {
      const host = selectHost(getState(), hostId);
      if (!host) {
        dispatch(hostUnpaired({ hostId }));
      } else if (host.pairingLoss) {
        dispatch(pairingLost({ hostId, loss: host.pairingLoss }));
      }
    }
  };
}

/** Resolves once startup is `ready` or `failed`. After a failure, a new call retries. */
export function loadStoredState(): Thunk<Promise<void>> {
  return (dispatch, getState, { persistence, eventLog, runSerially }) =>
    runSerially('startup', async () => {
      if (selectIsReady(getState())) {
        return;
      }
      try {
        await persistence.load();
      } catch (error) {
        eventLog.recordError('startupFailed', error);
        const isStorageKeyMissing = error instanceof StorageKeyMissingError;
        dispatch(startupFailed({ isStorageKeyMissing }));
        return;
      }
      dispatch(removeOrphanedHostData());
      await dispatch(reconcileDeviceKeys());
      await dispatch(removeUnusedShellSecrets());
      dispatch(tickClock());
      dispatch(startupChanged('ready'));
    });
}

/** After a failed startup: deletes the store and every secret, and starts as a new install. */
export function eraseStoredState(): Thunk<Promise<void>> {
  return async (dispatch, getState, { phone, eventLog }) => {
    if (getState().session.startup !== 'failed') {
      return;
    }
    try {
      phone.storage.erase();
    } catch (error) {
      eventLog.recordError('storageWriteFailed', error);
    }
    await dispatch(loadStoredState());
  };
}

/** Resolves whether every change is stored. */
export function flushStorage(): Thunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
