import type { KeyValueStore, StorageAdapter } from '../../../src/types';
import type { SimulationContext, StorageOperation } from './phone-state';

interface StorageWrite {
  key: string;
  /** UTF-8 length of the value. */
  byteCount: number;
}

export function simulateStorage(
  { state, updateState }: SimulationContext,
  entries: Map<string, string>,
) {
  const encoder = new TextEncoder();
  let writes: StorageWrite[] = [];

  function throwIfFailing(operation: StorageOperation) {
    if (state.failingStorageOperations.includes(operation)) {
      throw new Error(`Injected storage ${operation} failure`);
    }
  }

  const store: KeyValueStore = {
    read(key) {
      throwIfFailing('read');
      return entries.get(key) ?? null;
    },
    write(key, value) {
      throwIfFailing('write');
      entries.set(key, value);
      writes.push({ key, byteCount: encoder.encode(value).length });
    },
    remove(key) {
      throwIfFailing('write');
      entries.delete(key);
    },
    listKeys() {
      throwIfFailing('read');
      return [...entries.keys()];
    },
  };

  const adapter: StorageAdapter = {
    exists: () => state.storageEncryptionKey !== null,
    open(encryptionKey) {
      throwIfFailing('open');
      if (encryptionKey.length !== 32) {
        throw new Error(
          `encryptionKey has ${encryptionKey.length} characters, expected 32`,
        );
      }
      if (adapter.exists() && encryptionKey !== state.storageEncryptionKey) {
        throw new Error('encryptionKey does not match the existing store');
      }
      updateState({ storageEncryptionKey: encryptionKey });
      return store;
    },
    erase() {
      entries.clear();
      updateState({ storageEncryptionKey: null });
    },
  };

  const controls = {
    /** The listed operations throw until the list is replaced. */
    setFailures: (failingStorageOperations: StorageOperation[]) =>
      updateState({ failingStorageOperations }),
    getEntries: () => Object.fromEntries(entries),
    /** Bypasses injected failures and the write log, for seeding or corrupting a value. */
    setEntry(key: string, value: string) {
      entries.set(key, value);
    },
    clearEntries: () => entries.clear(),
    listWrites: () => [...writes],
    getWrittenByteCount: () =>
      writes.reduce((total, write) => total + write.byteCount, 0),
    clearWrites() {
      writes = [];
    },
  };

  return { adapter, controls };
}
