import { storageAdapter } from '../../src/services/native/storage-adapter';
import { hybridObjects, mmkvFiles } from './support/fake-hybrid-objects';
import { nativeModules } from './support/fake-native-modules';

const { createMMKV, deleteMMKV } = hybridObjects.MMKVFactory;
const ENCRYPTION_KEY = 'k'.repeat(32);

beforeEach(() => mmkvFiles.clear());

test('encrypts the store with AES-256', () => {
  storageAdapter.open(ENCRYPTION_KEY);

  expect(createMMKV.mock.lastCall[0]).toMatchObject({
    encryptionKey: ENCRYPTION_KEY,
    encryptionType: 'AES-256',
  });
});

test('creates no store unless its directory is excluded from backups', () => {
  nativeModules.LanwardNative.prepareStorageDirectory.mockImplementationOnce(
    () => {
      throw new Error('Cannot prepare directory');
    },
  );

  expect(() => storageAdapter.open(ENCRYPTION_KEY)).toThrow('Cannot prepare');
  expect(storageAdapter.exists()).toBe(false);
});

test('asks MMKV to recover a damaged store instead of discarding it', () => {
  storageAdapter.open(ENCRYPTION_KEY);

  expect(createMMKV.mock.lastCall[0].recoveryStrategy).toBe('recover-on-error');
});

test('keeps writes and removals across a reopen', () => {
  const store = storageAdapter.open(ENCRYPTION_KEY);
  store.write('kept', '');
  store.write('removed', '{}');
  store.remove('removed');

  const reopenedStore = storageAdapter.open(ENCRYPTION_KEY);

  expect(reopenedStore.listKeys()).toEqual(['kept']);
  expect(reopenedStore.read('kept')).toBe('');
  expect(reopenedStore.read('removed')).toBeNull();
});

test('exists only between open and erase', () => {
  expect(storageAdapter.exists()).toBe(false);

  storageAdapter.open(ENCRYPTION_KEY);
  expect(storageAdapter.exists()).toBe(true);

  storageAdapter.erase();
  expect(storageAdapter.exists()).toBe(false);
});

test('erase accepts a missing store', () => {
  expect(() => storageAdapter.erase()).not.toThrow();
});

test('erase throws when the store was not deleted', () => {
  storageAdapter.open(ENCRYPTION_KEY);
  deleteMMKV.mockReturnValueOnce(false);

  expect(() => storageAdapter.erase()).toThrow('did not delete');
});
