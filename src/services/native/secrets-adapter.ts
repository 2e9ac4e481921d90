import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecretAccessibility, SecretsAdapter } from '../../types';

const KEYCHAIN_ACCESSIBILITY: Record<SecretAccessibility, ACCESSIBLE> = {
  afterFirstUnlock: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  whenUnlocked: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

// Android refuses an empty account name. The service alone identifies an item.
const ACCOUNT_NAME = 'lanward';

export const secretsAdapter: SecretsAdapter = {
  async read(name) {
    const item = await getGenericPassword({ service: name });
    return item ? item.password : null;
  },

  async write(name, value, accessibility) {
    const result = await setGenericPassword(ACCOUNT_NAME, value, {
      service: name,
      accessible: KEYCHAIN_ACCESSIBILITY[accessibility],
      // A background refresh cannot show Android's authentication prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain did not store item "${name}"`);
    }
  },

  async remove(name) {
    await resetGenericPassword({ service: name });
  },

  listNames: () => getAllGenericPasswordServices(),
};
