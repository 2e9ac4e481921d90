import type { Thunk } from '../store/store-types';

/**
 * Raises the system's local-network prompt if it is due, and resolves once it has closed, whatever
 * the answer. iOS fails connections while the prompt is open; the mesh works without the permission.
 */
export function waitForLocalNetworkPrompt(): Thunk<Promise<void>> {
  return async (
    _dispatch,
    _getState,
    { phone: { lifecycle, permissions }, eventLog },
  ) => {
    await permissions
      .requestLocalNetwork()
      .catch(error => eventLog.recordError('networkReadFailed', error));
    if (lifecycle.getState() === 'active') {
      return;
    }
    await new Promise<void>(resolve => {
      const unsubscribe = lifecycle.subscribe(state => {
        if (state === 'active') {
          unsubscribe();
          resolve();
        }
      });
    });
  };
}
