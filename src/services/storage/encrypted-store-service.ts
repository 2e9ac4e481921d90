import { base64 } from '@scure/base';
import type { KeyValueStore, Phone } from '../../types';

const ENCRYPTION_KEY_NAME = 'storage-key';
// MMKV takes exactly 32 characters, which is base64 of 24 bytes.
const ENCRYPTION_KEY_BYTES = 24;
// MMKV opens a file that it cannot decrypt as an empty store, which must not pass for a new install.
const MARKER_KEY = 'created';

export class StorageKeyMissingError extends Error {
  constructor() {
    super(
      `The store exists, but keychain item "${ENCRYPTION_KEY_NAME}" does not`,
    );
    this.name = 'StorageKeyMissingError';
  }
}

/** Opens the app's store, or creates it on first launch. Rejects rather than replace a store. */
export async function openEncryptedStore({
  storage,
  secrets,
  device,
}: Phone): Promise<KeyValueStore> {
  if (storage.exists()) {
    const encryptionKey = await secrets.read(ENCRYPTION_KEY_NAME);
    if (encryptionKey === null) {
      throw new StorageKeyMissingError();
    }
    const store = storage.open(encryptionKey);
    if (store.read(MARKER_KEY) === null) {
      throw new Error(
        `The store exists, but its "${MARKER_KEY}" entry does not`,
      );
    }
    return store;
  }
  // Keychain items outlive an erase, and on iOS a reinstall.
  await Promise.all(
    (await secrets.listNames()).map(name => secrets.remove(name)),
  );
  const encryptionKey = base64.encode(
    device.getRandomBytes(ENCRYPTION_KEY_BYTES),
  );
  await secrets.write(ENCRYPTION_KEY_NAME, encryptionKey, 'afterFirstUnlock');
  const store = storage.open(encryptionKey);
  try {
    store.write(MARKER_KEY, 'true');
  } catch (error) {
    // The store is still empty, and without its marker every retry would reject it.
    storage.erase();
    throw error;
  }
  return store;
}
