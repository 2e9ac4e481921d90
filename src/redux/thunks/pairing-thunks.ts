import { removeDeviceKey } from '../../services';
import type { Failure, PairedHost, PairingOffer } from '../../types';
import { getFailure } from '../../utils';
import { hostPaired, hostUnpaired } from '../reducers/pairings-slice';
import { promptAnswered } from '../reducers/settings-slice';
import { selectHost } from '../selectors/desktop-selectors';
import type { Thunk } from '../store/store-types';

/** Removes the key of a pairing that has left the store, and tells the desktop if it answers. */
function discardPairing(host: PairedHost): Thunk<Promise<void>> {
  return async (_dispatch, _getState, { phone, clients, eventLog }) => {
    const client = clients.getClient(host);
    clients.removeClient(host);
    client.abortRequests();
    // Not awaited: unpairing must not depend on the network.
    client.request({ method: 'DELETE', path: '/pair' }).catch(getFailure);
    // The next launch removes a key that is left behind.
    await removeDeviceKey(phone.secrets, host.deviceKeyId).catch(error =>
      eventLog.recordError('keychainFailed', error),
    );
  };
}

/** For manual pairing. Sends nothing, and rejects with `DesktopError`. */
export function readPresentedPin(desktopUrl: string): Thunk<Promise<string>> {
  return (_dispatch, _getState, { clients }) =>
    clients.readPresentedPin(desktopUrl);
}

/** Resolves null once paired. Pairing a known desktop again replaces its key and pin. */
export function pairDesktop(
  offer: PairingOffer,
): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState, { pairing, persistence, eventLog }) => {
    let host: PairedHost;
    try {
      host = await pairing.requestPairing(offer);
    } catch (error) {
      eventLog.recordFailure('pairingFailed', getFailure(error));
      return getFailure(error);
    }
    const replacedHost = selectHost(getState(), host.id);
    dispatch(hostPaired({ hostId: host.id, host }));
    dispatch(promptAnswered('welcome'));
    // Until the new pairing is stored, a restart still needs the old key.
    const isStored = await persistence.flush();
    if (
      isStored &&
      replacedHost &&
      replacedHost.deviceKeyId !== host.deviceKeyId
    ) {
      await dispatch(discardPairing(replacedHost));
    }
    return null;
  };
}

/** Removes the desktop's key and data, whether or not it is reachable. */
export function unpairDesktop(hostId: string): Thunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const host = selectHost(getState(), hostId);
    if (host) {
      dispatch(hostUnpaired({ hostId }));
      await persistence.flush();
      await dispatch(discardPairing(host));
    }
  };
}
