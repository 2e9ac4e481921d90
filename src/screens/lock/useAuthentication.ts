import { useCallback, useRef, useState } from 'react';
import { useStoreDispatch } from '../../hooks';
import { requestAuthentication, type AuthenticationPurpose } from '../../redux';
import type { AuthenticationResult } from '../../types';

/** Opens one system prompt at a time. `problem` is null after a success or a cancellation. */
export function useAuthentication() {
  const dispatch = useStoreDispatch();
  const isPromptOpenRef = useRef(false);
  const [result, setResult] = useState<AuthenticationResult | null>(null);

  const authenticate = useCallback(
    async (purpose: AuthenticationPurpose) => {
      if (!isPromptOpenRef.current) {
        isPromptOpenRef.current = true;
        setResult(await dispatch(requestAuthentication(purpose)));
        isPromptOpenRef.current = false;
      }
    },
    [dispatch],
  );

  return {
    authenticate,
    isPromptOpenRef,
    problem: result === 'failed' || result === 'unavailable' ? result : null,
  };
}
