import { selectIsLocked, type StoreState } from '../../../src/redux';
import type { World } from '../world/create-world';
import type { AppProcess } from '../world/simulated-device';

export const SHELL_HOST_IDS = ['shell-1', 'shell-2'] as const;

type ItemName = 'appLock' | (typeof SHELL_HOST_IDS)[number];
/** App Lock's setting, a saved host's password, or null for a host that is not saved. */
type ItemValue = boolean | string | null;

export function startDurabilityOracle({ context, desktops, device }: World) {
  const allowedValuesByName = new Map<ItemName, ItemValue[]>([
    ['appLock', [false]],
    ...SHELL_HOST_IDS.map((id): [ItemName, ItemValue[]] => [id, [null]]),
  ]);
  let checkedProcess: AppProcess | null = null;

  function readValue(state: StoreState, name: ItemName): ItemValue {
    if (name === 'appLock') {
      return state.settings.appLock;
    }
    const host = state.shellHosts.hosts.find(({ id }) => id === name);
    if (!host) {
      return null;
    }
    const secret = device.state.secrets[host.secretRef];
    return secret ? JSON.parse(secret.value).password : 'no keychain item';
  }

  function checkLaunch(state: StoreState) {
    context.incrementCount('durability: launch checked');
    for (const [name, allowedValues] of allowedValuesByName) {
      const value = readValue(state, name);
      if (!allowedValues.includes(value)) {
        context.reportViolation(
          'durability',
          `After a launch, ${name} is ${value}; expected ${allowedValues.map(String).join(' or ')}`,
        );
      }
      allowedValuesByName.set(name, [value]);
    }
    if (state.settings.appLock && !selectIsLocked(state)) {
      context.reportViolation('durability', 'The app launched unlocked');
    }
  }

  function checkPairings(state: StoreState) {
    for (const desktop of desktops) {
      const host = state.pairings.hosts.find(({ id }) => id === desktop.id);
      if (
        host?.pairingLoss !== null ||
        !device.state.secrets[`device-key.${host.deviceKeyId}`]
      ) {
        context.reportViolation(
          'durability',
          `The pairing with ${desktop.id} or its key is gone`,
        );
      }
    }
  }

  return {
    /**
     * Exemption: until the app reports a change as stored, a launch may find either value.
     * Returns the function to call on that report.
     */
    recordChange(name: ItemName, value: ItemValue) {
      const app = device.process;
      const allowedValues = [...(allowedValuesByName.get(name) ?? []), value];
      allowedValuesByName.set(name, allowedValues);
      return () => {
        const isLatestChange = allowedValuesByName.get(name) === allowedValues;
        if (device.process === app && isLatestChange) {
          allowedValuesByName.set(name, [value]);
        }
      };
    },
    checkStoredItems() {
      const state = device.process?.getState();
      if (state?.session.startup === 'ready') {
        checkPairings(state);
        if (checkedProcess !== device.process) {
          checkedProcess = device.process;
          checkLaunch(state);
        }
      } else if (state && !selectIsLocked(state)) {
        context.reportViolation(
          'durability',
          'The app is unlocked before its settings are known',
        );
      }
    },
  };
}
