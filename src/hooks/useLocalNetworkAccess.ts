import { useCallback, useState } from 'react';
import { promptAnswered } from '../redux';
import { useActiveEffect } from './useActiveEffect';
import { useServices } from './useServices';
import { useStoreDispatch } from './useStoreSelector';

type LocalNetworkAccess = 'checking' | 'granted' | 'denied';

/**
 * Raises the system's prompt on first use. A prompt left open reads as denied, so the answer is
 * never stored, and is read again each time that the app becomes active.
 */
export function useLocalNetworkAccess(): LocalNetworkAccess {
  const { phone, eventLog } = useServices();
  const dispatch = useStoreDispatch();
  const [access, setAccess] = useState<LocalNetworkAccess>('checking');

  const checkAccess = useCallback(() => {
    let isCurrent = true;
    dispatch(promptAnswered('localNetwork'));
    void phone.permissions
      .requestLocalNetwork()
      .catch(error => {
        // A failed check is no evidence of a denial.
        eventLog.recordError('networkReadFailed', error);
        return 'granted' as const;
      })
      .then(answer => isCurrent && setAccess(answer));
    return () => {
      isCurrent = false;
    };
  }, [dispatch, eventLog, phone]);
  useActiveEffect(checkAccess);

  return access;
}
