import { useEffect, useState } from 'react';
import { selectCache, type Thunk } from '../redux';
import type { Failure } from '../types';
import { getFailure } from '../utils';
import { useStoreDispatch, useStoreSelector } from './useStoreSelector';

interface ReadState<Value> {
  /** The last value read; it is kept while a later read runs or fails. */
  value: Value | null;
  failure: Failure | null;
}

/** Reads a row's uncached detail, and again after each refresh and each change of `row`. */
export function useDesktopRead<Value>(
  createRead: (hostId: string, rowId: string) => Thunk<Promise<Value>>,
  hostId: string,
  row: { id: string },
) {
  const dispatch = useStoreDispatch();
  const syncedAtMs = useStoreSelector(
    state => selectCache(state, hostId).syncedAtMs,
  );
  const [readState, setReadState] = useState<ReadState<Value>>({
    value: null,
    failure: null,
  });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createRead(hostId, row.id)).then(
      value => isCurrent && setReadState({ value, failure: null }),
      error =>
        isCurrent &&
        setReadState(({ value }) => ({ value, failure: getFailure(error) })),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, createRead, hostId, row, syncedAtMs, reloadCount]);

  return { ...readState, reload: () => setReloadCount(count => count + 1) };
}
