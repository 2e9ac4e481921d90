import { useEffect, type EffectCallback } from 'react';
import { usePhone } from './useServices';

/** Runs the memoised `effect` on mount, and again each time that the app becomes active. */
export function useActiveEffect(effect: EffectCallback): void {
  const { lifecycle } = usePhone();
  useEffect(() => {
    let cleanUp = lifecycle.getState() === 'background' ? undefined : effect();
    const unsubscribe = lifecycle.subscribe(state => {
      if (state === 'active') {
        cleanUp?.();
        cleanUp = effect();
      }
    });
    return () => {
      unsubscribe();
      cleanUp?.();
    };
  }, [effect, lifecycle]);
}
