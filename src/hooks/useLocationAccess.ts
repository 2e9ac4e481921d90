import { useCallback, useState } from 'react';
import { readNetwork } from '../redux';
import type { PermissionStatus } from '../types';
import { useActiveEffect } from './useActiveEffect';
import { usePhone } from './useServices';
import { useStoreDispatch } from './useStoreSelector';

/** The location permission, which both platforms require for the Wi-Fi name. */
export function useLocationAccess() {
  const { permissions } = usePhone();
  const dispatch = useStoreDispatch();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  const checkStatus = useCallback(() => {
    permissions
      .check('location')
      .then(setStatus, () => setStatus('unavailable'));
  }, [permissions]);
  useActiveEffect(checkStatus);

  async function requestAccess() {
    const answer = await permissions
      .request('location')
      .catch(() => 'unavailable' as const);
    await dispatch(readNetwork());
    setStatus(answer);
  }

  return { status, requestAccess };
}
