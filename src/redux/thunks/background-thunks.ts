import type { Thunk } from '../store/store-types';
import { refreshAllDesktops } from './refresh-thunks';
import { loadStoredState } from './startup-thunks';

export function runBackgroundRefresh(): Thunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    await dispatch(loadStoredState());
    await dispatch(refreshAllDesktops());
    await persistence.flush();
  };
}
