import { useCallback, useState } from 'react';
import { useActiveEffect, useServices, useStoreDispatch } from '../../hooks';
import { promptAnswered } from '../../redux';
import type { PermissionStatus } from '../../types';

/** `status` is null until it is known, and is read again after a visit to the system settings. */
export function useNotificationPermission() {
  const { phone, eventLog } = useServices();
  const dispatch = useStoreDispatch();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const handleError = useCallback(
    (error: unknown) => {
      eventLog.recordError('notificationFailed', error);
      setStatus(knownStatus =>
        knownStatus === 'granted' ? knownStatus : 'unavailable',
      );
    },
    [eventLog],
  );

  useActiveEffect(
    useCallback(() => {
      phone.permissions.check('notifications').then(setStatus, handleError);
    }, [handleError, phone]),
  );

  return {
    status,
    async requestPermission() {
      await phone.permissions
        .request('notifications')
        .then(setStatus, handleError);
      dispatch(promptAnswered('notifications'));
    },
    openSystemSettings: () =>
      phone.permissions.openSystemSettings().catch(handleError),
  };
}
