import type { Phone, PinnedTransport, TcpAdapter } from '../../../src/types';
import { simulateBiometrics } from './biometrics';
import { simulateClock } from './clock';
import { simulateLifecycle } from './lifecycle';
import { simulateLinks } from './links';
import { simulateDiscovery, simulateNetwork } from './network';
import { simulateNotifications } from './notifications';
import { simulatePermissions } from './permissions';
import type { PhoneState, SimulationContext } from './phone-state';
import { simulateSecrets } from './secrets';
import { simulateStorage } from './storage';
import { recordTraffic } from './traffic';
import {
  simulateClipboard,
  simulateHaptics,
  simulateScreen,
  simulateSharing,
} from './user-output';
import { simulateBackground, simulateWidgets } from './widgets';

interface SimulatedPhoneOptions {
  /** Mutated in place, as is `storageEntries`. */
  state: PhoneState;
  storageEntries: Map<string, string>;
  transport: PinnedTransport;
  tcp: TcpAdapter;
  onChange?(): void;
}

function pickFromEach<
  Parts extends Record<string, Record<Key, unknown>>,
  Key extends string,
>(parts: Parts, key: Key) {
  const entries = Object.entries(parts).map(([name, part]) => [
    name,
    part[key],
  ]);
  return Object.fromEntries(entries) as {
    [Name in keyof Parts]: Parts[Name][Key];
  };
}

/** The operating system as one app process sees it. Runs in Node and in a browser. */
export function createSimulatedPhone(options: SimulatedPhoneOptions) {
  const { state, onChange = () => {} } = options;
  const context: SimulationContext = {
    state,
    notifyChange: onChange,
    updateState(changes) {
      Object.assign(state, changes);
      onChange();
    },
  };
  const traffic = recordTraffic(options.transport, options.tcp);
  const clock = simulateClock(context);
  const lifecycle = simulateLifecycle(context, clock.controls.advanceElapsed);
  const parts = {
    clock,
    lifecycle,
    network: simulateNetwork(context),
    discovery: simulateDiscovery(context),
    secrets: simulateSecrets(context),
    storage: simulateStorage(context, options.storageEntries),
    permissions: simulatePermissions(context),
    biometrics: simulateBiometrics(context, lifecycle.controls),
    links: simulateLinks(context),
    haptics: simulateHaptics(),
    clipboard: simulateClipboard(context),
    sharing: simulateSharing(context),
    notifications: simulateNotifications(context, clock.adapter),
    widgets: simulateWidgets(context),
    background: simulateBackground(),
    screen: simulateScreen(context),
  };

  const adapters: Omit<Phone, 'views'> = {
    ...pickFromEach(parts, 'adapter'),
    platform: state.platform,
    transport: traffic.transport,
    tcp: traffic.tcp,
    device: {
      getName: () => state.deviceName,
      getLanguageTags: () => state.languageTags,
      uses24HourClock: () => state.uses24HourClock,
      getRandomBytes: length => crypto.getRandomValues(new Uint8Array(length)),
    },
  };

  const controls = {
    ...pickFromEach(parts, 'controls'),
    traffic: traffic.controls,
    device: {
      /** Applies to the next app process. */
      setPlatform: (platform: Phone['platform']) =>
        context.updateState({ platform }),
      setLanguageTags: (languageTags: string[]) =>
        context.updateState({ languageTags }),
    },
  };

  return { adapters, controls };
}

export type SimulatedControls = ReturnType<
  typeof createSimulatedPhone
>['controls'];
