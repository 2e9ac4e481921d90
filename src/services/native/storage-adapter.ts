import LanwardNative from 'lanward-native';
import { createMMKV, deleteMMKV, existsMMKV } from 'react-native-mmkv';
import type { StorageAdapter } from '../../types';

const STORE_ID = 'lanward';

/**
 * The store stays in MMKV's default directory, because `existsMMKV` and `deleteMMKV` look nowhere
 * else. `prepareStorageDirectory` must exclude that directory from backups: `mmkv` under
 * Documents (iOS) or under `filesDir` (Android).
 */
export const storageAdapter: StorageAdapter = {
  exists: () => existsMMKV(STORE_ID),

  open(encryptionKey) {
    LanwardNative.prepareStorageDirectory();
    const mmkv = createMMKV({
      id: STORE_ID,
      encryptionKey,
      encryptionType: 'AES-256',
      // By default, one checksum or length error discards the whole store.
      recoveryStrategy: 'recover-on-error',
    });
    return {
      read: key => mmkv.getString(key) ?? null,
      write: (key, value) => mmkv.set(key, value),
      remove(key) {
        mmkv.remove(key);
      },
      listKeys: () => mmkv.getAllKeys(),
    };
  },

  erase() {
    if (existsMMKV(STORE_ID) && !deleteMMKV(STORE_ID)) {
      throw new Error(`MMKV did not delete store "${STORE_ID}"`);
    }
  },
};
