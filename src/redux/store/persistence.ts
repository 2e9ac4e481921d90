import type { Reducer, Store } from '@reduxjs/toolkit';
import {
  persistReducer,
  persistStore,
  type PersistedState,
  type Persistor,
} from 'redux-persist';
import * as v from 'valibot';
import {
  openDocument,
  openEncryptedStore,
  type EventLog,
  type StoredDocument,
} from '../../services';
import type { Phone } from '../../types';
import { unsavedChangesReported } from '../reducers/session-slice';
import type { SliceStorage } from './slice-storage';

const versionSchema = v.object({
  _persist: v.object({ version: v.number(), rehydrated: v.boolean() }),
});

export interface Persistence {
  persistSlice<State extends object>(
    storage: SliceStorage<State>,
    reducer: Reducer<State>,
  ): Reducer<State>;
  /** Reads every slice into the store. If it rejects, nothing was or will be written. */
  load(): Promise<void>;
  /** Writes every pending change, and resolves whether all are stored. */
  flush(): Promise<boolean>;
  /** Stops all further writes. */
  close(): void;
}

function readSlice(
  storage: SliceStorage<object>,
  document: StoredDocument,
): PersistedState {
  const value = document.read();
  if (value === undefined) {
    return undefined;
  }
  const { _persist } = v.parse(versionSchema, value);
  if (_persist.version !== storage.version) {
    throw new Error(
      `Slice "${storage.key}" has version ${_persist.version}, expected ${storage.version}`,
    );
  }
  return { ...v.parse(storage.schema, value), _persist };
}

/**
 * By default, redux-persist answers a failed read by writing initial state, which would unpair
 * the phone and turn App Lock off. So it starts only after every slice has been read.
 */
export function createPersistence(
  phone: Phone,
  eventLog: EventLog,
  getStore: () => Store,
): Persistence {
  const slices: SliceStorage<object>[] = [];
  const documentByKey = new Map<string, StoredDocument>();
  const loadedStateByKey = new Map<string, PersistedState>();
  const unsavedStateByKey = new Map<string, unknown>();
  let persistor: Persistor | undefined;
  let hasReportedUnsavedChanges = false;

  async function writeUnsavedSlices() {
    for (const [key, state] of unsavedStateByKey) {
      try {
        documentByKey.get(key)?.write(state);
        unsavedStateByKey.delete(key);
      } catch (error) {
        eventLog.recordError('storageWriteFailed', error);
      }
    }
    // redux-persist flushes from inside a reducer, where a dispatch would throw.
    await Promise.resolve();
    const hasUnsavedChanges = unsavedStateByKey.size > 0;
    if (hasUnsavedChanges !== hasReportedUnsavedChanges) {
      hasReportedUnsavedChanges = hasUnsavedChanges;
      getStore().dispatch(unsavedChangesReported(hasUnsavedChanges));
    }
  }

  async function takeLoadedState(key: string): Promise<PersistedState> {
    const state = loadedStateByKey.get(key);
    loadedStateByKey.delete(key);
    return state;
  }

  const engine = {
    getItem: takeLoadedState,
    setItem(key: string, state: object) {
      // redux-persist goes on mutating `state`, and a failed write is retried later.
      unsavedStateByKey.set(key, { ...state });
      return writeUnsavedSlices();
    },
    removeItem: (key: string) =>
      Promise.reject(
        new Error(`Slice "${key}" cannot be purged; erase the whole store`),
      ),
  };

  return {
    persistSlice<State extends object>(
      storage: SliceStorage<State>,
      reducer: Reducer<State>,
    ) {
      slices.push(storage);
      const config = {
        key: storage.key,
        keyPrefix: '',
        version: storage.version,
        storage: engine,
        getStoredState: () => takeLoadedState(storage.key),
        serialize: false,
        timeout: 0,
      };
      // The cast hides `_persist`, which only redux-persist reads.
      return persistReducer(config, reducer) as unknown as Reducer<State>;
    },
    async load() {
      const keyValueStore = await openEncryptedStore(phone);
      loadedStateByKey.clear();
      for (const storage of slices) {
        const document = openDocument(keyValueStore, storage.key);
        documentByKey.set(storage.key, document);
        try {
          loadedStateByKey.set(storage.key, readSlice(storage, document));
        } catch (error) {
          if (!storage.isDisposable) {
            throw error;
          }
          eventLog.recordError('cacheDropped', error);
        }
      }
      await new Promise<void>(resolve => {
        persistor = persistStore(getStore(), null, resolve);
      });
    },
    async flush() {
      await persistor?.flush();
      await writeUnsavedSlices();
      return persistor !== undefined && unsavedStateByKey.size === 0;
    },
    close() {
      persistor?.pause();
      persistor = undefined;
      documentByKey.clear();
    },
  };
}
