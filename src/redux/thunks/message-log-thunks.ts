import type { Failure } from '../../types';
import { selectOlderMessagesState } from '../selectors/incident-selectors';
import type { Thunk } from '../store/store-types';
import { loadOlderMessages } from './message-sync-thunks';

/** Reads up to `pageLimit` older pages, and stops at the first failure. Resolves null on success. */
export function loadOlderMessagePages(
  hostId: string,
  pageLimit: number,
  signal: AbortSignal,
): Thunk<Promise<Failure | null>> {
  return async (dispatch, getState) => {
    for (let pageCount = 0; pageCount < pageLimit; pageCount++) {
      if (
        signal.aborted ||
        selectOlderMessagesState(getState(), hostId) !== 'loadable'
      ) {
        break;
      }
      const failure = await dispatch(loadOlderMessages(hostId));
      if (failure) {
        return failure;
      }
    }
    return null;
  };
}
