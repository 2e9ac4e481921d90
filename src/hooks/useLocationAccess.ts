import { useEffect, useState } from 'react';
import { readNetwork } from '../redux';
import type { PermissionStatus } from '../types';
import { usePhone } from './useServices';
import { useStoreDispatch, useStoreSelector } from './useStoreSelector';

/** The location permission, which both platforms require for the Wi-Fi name. */
export function useLocationAccess() {
  const { permissions } = usePhone();
  const dispatch = useStoreDispatch();
  const lifecycle = useStoreSelector(state => state.session.lifecycle);
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    if (lifecycle === 'active') {
      permissions
        .check('location')
        .then(setStatus, () => setStatus('unavailable'));
    }
  }, [lifecycle, permissions]);

  async function requestAccess() {
    const answer = await permissions
      .request('location')
      .catch(() => 'unavailable' as const);
    await dispatch(readNetwork());
    setStatus(answer);
  }

  return { status, requestAccess };
}
