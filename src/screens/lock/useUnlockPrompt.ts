import { useEffect } from 'react';
import { usePhone } from '../../hooks';
import type { LifecycleState } from '../../types';
import { useAuthentication } from './useAuthentication';

/** Prompts by itself once for each time that the user opens the locked app. */
export function useUnlockPrompt() {
  const { lifecycle } = usePhone();
  const { authenticate, isPromptOpenRef, problem } = useAuthentication();

  useEffect(() => {
    let isPromptDue = true;

    function handleLifecycleChange(state: LifecycleState) {
      // The prompt itself deactivates the app, and Android's passcode screen backgrounds it.
      if (isPromptOpenRef.current) {
        return;
      }
      if (state === 'background') {
        isPromptDue = true;
      } else if (state === 'active' && isPromptDue) {
        isPromptDue = false;
        void authenticate('unlock');
      }
    }

    handleLifecycleChange(lifecycle.getState());
    return lifecycle.subscribe(handleLifecycleChange);
  }, [authenticate, isPromptOpenRef, lifecycle]);

  return { problem, showPrompt: () => authenticate('unlock') };
}
