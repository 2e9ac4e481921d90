import { AppState, type AppStateStatus } from 'react-native';
import type { LifecycleAdapter, LifecycleState } from '../../types';

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const lifecycleAdapter: LifecycleAdapter = {
  getState: () => toLifecycleState(AppState.currentState),

  subscribe(onChange) {
    const subscription = AppState.addEventListener('change', status =>
      onChange(toLifecycleState(status)),
    );
    return () => subscription.remove();
  },
};
