import { nanoid } from '@reduxjs/toolkit';
import {
  getShellSecretRef,
  removeOrphanedShellSecrets,
  removeShellSecret,
  writeShellSecret,
} from '../../services';
import type { Phone, SavedShellHost, ShellSecret } from '../../types';
import {
  shellHostRemoved,
  shellHostSaved,
} from '../reducers/shell-hosts-slice';
import {
  selectShellHost,
  selectShellHosts,
} from '../selectors/shell-selectors';
import type { Thunk } from '../store/store-types';

export type ShellHostWriteFailure =
  'keychainFailed' | 'storageFailed' | 'hostMissing' | 'usedAsJumpHost';

/** Resolves whether `update` succeeded. */
function updateKeychain(
  update: (phone: Phone) => Promise<void>,
): Thunk<Promise<boolean>> {
  return async (_dispatch, _getState, { phone, eventLog }) => {
    try {
      await update(phone);
      return true;
    } catch (error) {
      eventLog.recordError('keychainFailed', error);
      return false;
    }
  };
}

/** Writes `host`, or removes the entry when it is undefined. Resolves whether that is stored. */
function storeHost(
  shellHostId: string,
  host: SavedShellHost | undefined,
): Thunk<Promise<boolean>> {
  return (dispatch, _getState, { persistence }) => {
    dispatch(host ? shellHostSaved(host) : shellHostRemoved({ shellHostId }));
    return persistence.flush();
  };
}

/**
 * Adds or replaces a host, and changes nothing on a failure. A null `secret` keeps the saved one.
 * A new secret gets a new keychain item, so the old login stays whole until the host is stored.
 */
export function saveShellHost(
  fields: Omit<SavedShellHost, 'authType' | 'secretRef'>,
  secret: ShellSecret | null,
): Thunk<Promise<ShellHostWriteFailure | null>> {
  return async (dispatch, getState) => {
    const secretRef = getShellSecretRef(nanoid());
    if (secret) {
      const isWritten = await dispatch(
        updateKeychain(phone => writeShellSecret(phone, secretRef, secret)),
      );
      if (!isWritten) {
        return 'keychainFailed';
      }
    }

    const previousHost = selectShellHost(getState(), fields.id);
    const login = secret
      ? { authType: secret.authType, secretRef }
      : previousHost;
    if (!login) {
      return 'hostMissing';
    }
    const host = {
      ...fields,
      authType: login.authType,
      secretRef: login.secretRef,
    };
    const isStored = await dispatch(storeHost(host.id, host));
    if (!isStored && !(await dispatch(storeHost(host.id, previousHost)))) {
      // Storage may now hold either login, so both secrets stay until the next startup.
      return 'storageFailed';
    }

    const unusedRef = isStored ? previousHost?.secretRef : secretRef;
    if (secret && unusedRef) {
      // If this fails, the next startup removes the item.
      await dispatch(
        updateKeychain(phone => removeShellSecret(phone, unusedRef)),
      );
    }
    return isStored ? null : 'storageFailed';
  };
}

/** Removes a host together with its secret, or neither. */
export function deleteShellHost(
  shellHostId: string,
): Thunk<Promise<ShellHostWriteFailure | null>> {
  return async (dispatch, getState) => {
    const host = selectShellHost(getState(), shellHostId);
    if (!host) {
      return 'hostMissing';
    }
    // Without their jump host, their addresses would be dialled on the phone's own network.
    if (
      selectShellHosts(getState()).some(
        ({ jumpHostId }) => jumpHostId === shellHostId,
      )
    ) {
      return 'usedAsJumpHost';
    }

    if (!(await dispatch(storeHost(shellHostId, undefined)))) {
      await dispatch(storeHost(shellHostId, host));
      return 'storageFailed';
    }
    const isSecretRemoved = await dispatch(
      updateKeychain(phone => removeShellSecret(phone, host.secretRef)),
    );
    if (!isSecretRemoved) {
      await dispatch(storeHost(shellHostId, host));
      return 'keychainFailed';
    }
    return null;
  };
}

/** For startup only: during a save, the new secret would look unused. */
export function removeUnusedShellSecrets(): Thunk<Promise<boolean>> {
  return (dispatch, getState) =>
    dispatch(
      updateKeychain(phone =>
        removeOrphanedShellSecrets(phone, selectShellHosts(getState())),
      ),
    );
}
