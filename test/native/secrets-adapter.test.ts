import { Platform } from 'react-native';
import { secretsAdapter } from '../../src/services/native/secrets-adapter';
import { nativeModules } from './support/fake-native-modules';

const { getGenericPasswordForOptions, setGenericPasswordForOptions } =
  nativeModules.RNKeychainManager;

afterEach(async () => {
  const names = await secretsAdapter.listNames();
  await Promise.all(names.map(secretsAdapter.remove));
});

test('keeps each secret in its own item', async () => {
  await secretsAdapter.write('first', 'one', 'afterFirstUnlock');
  await secretsAdapter.write('second', 'two', 'whenUnlocked');

  await secretsAdapter.remove('first');

  expect(await secretsAdapter.listNames()).toEqual(['second']);
  expect(await secretsAdapter.read('second')).toBe('two');
});

test('reads a missing item as null', async () => {
  expect(await secretsAdapter.read('missing')).toBeNull();
});

test('rejects when an item cannot be read', async () => {
  const error = new Error(
    Platform.select({
      ios: 'User interaction is not allowed.',
      android: 'Could not decrypt data',
    }),
  );
  getGenericPasswordForOptions.mockRejectedValueOnce(error);

  await expect(secretsAdapter.read('key')).rejects.toBe(error);
});

test('rejects when an item was not stored', async () => {
  setGenericPasswordForOptions.mockResolvedValueOnce(false);

  await expect(
    secretsAdapter.write('key', 'value', 'whenUnlocked'),
  ).rejects.toThrow('"key"');
});

test.each([
  ['afterFirstUnlock', 'AccessibleAfterFirstUnlockThisDeviceOnly'],
  ['whenUnlocked', 'AccessibleWhenUnlockedThisDeviceOnly'],
])(
  'stores %s items as %s, without a prompt',
  async (accessibility, accessible) => {
    await secretsAdapter.write('key', 'value', accessibility);

    expect(setGenericPasswordForOptions.mock.lastCall[0]).toMatchObject({
      accessible,
      storage: 'KeystoreAESGCM_NoAuth',
    });
  },
);
