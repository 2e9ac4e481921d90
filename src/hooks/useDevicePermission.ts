import { useCallback, useState } from 'react';
import type { DevicePermission, PermissionStatus } from '../types';
import { useActiveEffect } from './useActiveEffect';
import { usePhone } from './useServices';

/** `status` is null until it is known, and is read again after a visit to the system settings. */
export function useDevicePermission(permission: DevicePermission) {
  const { permissions } = usePhone();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const checkStatus = useCallback(() => {
    permissions.check(permission).then(
      // Only a request reveals a block on Android, where a check still answers `requestable`.
      answer =>
        setStatus(knownStatus =>
          knownStatus === 'blocked' && answer === 'requestable'
            ? knownStatus
            : answer,
        ),
      () => setStatus('unavailable'),
    );
  }, [permission, permissions]);
  useActiveEffect(checkStatus);

  return {
    status,
    requestPermission: () =>
      permissions
        .request(permission)
        .then(setStatus, () => setStatus('unavailable')),
  };
}
