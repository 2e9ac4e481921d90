import type { SecretsAdapter } from '../../../src/types';
import type { SecretsOperation, SimulationContext } from './phone-state';

export function simulateSecrets({
  state,
  updateState,
  notifyChange,
}: SimulationContext) {
  function throwIfFailing(operation: SecretsOperation) {
    if (state.failingSecretsOperations.includes(operation)) {
      throw new Error(`Injected keychain ${operation} failure`);
    }
  }

  function removeItem(name: string) {
    delete state.secrets[name];
    notifyChange();
  }

  const adapter: SecretsAdapter = {
    async read(name) {
      throwIfFailing('read');
      const item = state.secrets[name];
      if (state.isDeviceLocked && item?.accessibility === 'whenUnlocked') {
        throw new Error(
          `Keychain item ${name} is unreadable while the device is locked`,
        );
      }
      return item?.value ?? null;
    },
    async write(name, value, accessibility) {
      throwIfFailing('write');
      state.secrets[name] = { value, accessibility };
      notifyChange();
    },
    async remove(name) {
      throwIfFailing('write');
      removeItem(name);
    },
    async listNames() {
      throwIfFailing('read');
      return Object.keys(state.secrets);
    },
  };

  const controls = {
    /** The listed operations reject until the list is replaced. */
    setFailures: (failingSecretsOperations: SecretsOperation[]) =>
      updateState({ failingSecretsOperations }),
    setDeviceLocked: (isDeviceLocked: boolean) =>
      updateState({ isDeviceLocked }),
    getItems: () => ({ ...state.secrets }),
    removeItem,
    /** Empties the keychain, as restoring a backup onto another phone does. */
    clearItems: () => updateState({ secrets: {} }),
  };

  return { adapter, controls };
}
