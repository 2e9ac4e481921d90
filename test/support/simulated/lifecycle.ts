import type { LifecycleAdapter, LifecycleState } from '../../../src/types';
import { createEmitter } from './emitter';
import type { SimulationContext } from './phone-state';

export function simulateLifecycle(
  { state, updateState, notifyChange }: SimulationContext,
  advanceElapsed: (durationMs: number) => void,
) {
  const changes = createEmitter<LifecycleState>();
  let currentState = state.launchState;
  state.launchState = 'active';

  function setState(nextState: LifecycleState) {
    if (nextState !== currentState) {
      currentState = nextState;
      changes.emit(nextState);
      notifyChange();
    }
  }

  /** iOS passes through `inactive`; Android does not. */
  function enterBackground() {
    if (state.platform === 'ios' && currentState === 'active') {
      setState('inactive');
    }
    setState('background');
  }

  const adapter: LifecycleAdapter = {
    getState: () => currentState,
    subscribe: changes.subscribe,
  };

  const controls = {
    getState: adapter.getState,
    setState,
    enterBackground,
    /** Leaves the app and returns at once, `durationMs` later on the monotonic clock. */
    suspendFor(durationMs: number) {
      enterBackground();
      advanceElapsed(durationMs);
      setState('active');
    },
    setNextLaunchState: (launchState: LifecycleState) =>
      updateState({ launchState }),
  };

  return { adapter, controls };
}

export type LifecycleControls = ReturnType<
  typeof simulateLifecycle
>['controls'];
