import { useEffect, useState } from 'react';
import { MAX_STORED_MESSAGES, MESSAGE_PAGE_SIZE } from '../../constants';
import { useStoreDispatch, useStoreSelector } from '../../hooks';
import { loadOlderMessagePages, selectOlderMessagesState } from '../../redux';
import type { Failure } from '../../types';

export type OlderMessages = ReturnType<typeof useOlderMessages>;

/** Reads older pages of the Message Log: one for scrolling, or all of them for a search. */
export function useOlderMessages(hostId: string) {
  const dispatch = useStoreDispatch();
  const availability = useStoreSelector(state =>
    selectOlderMessagesState(state, hostId),
  );
  // Null while no read is under way.
  const [pageLimit, setPageLimit] = useState<number | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  useEffect(() => {
    if (pageLimit === null) {
      return;
    }
    const controller = new AbortController();
    void dispatch(
      loadOlderMessagePages(hostId, pageLimit, controller.signal),
    ).then(readFailure => {
      if (!controller.signal.aborted) {
        setFailure(readFailure);
        setPageLimit(null);
      }
    });
    return () => controller.abort();
  }, [dispatch, hostId, pageLimit]);

  const isLoading = pageLimit !== null;
  return {
    availability,
    isLoading,
    failure: isLoading ? null : failure,
    loadNextPage: () => setPageLimit(currentLimit => currentLimit ?? 1),
    loadAllPages: () => setPageLimit(MAX_STORED_MESSAGES / MESSAGE_PAGE_SIZE),
  };
}
