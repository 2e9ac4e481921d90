import { createRuntime, type Runtime } from '../../../src/redux';
import type {
  KeyValueStore,
  LifecycleState,
  LocalNotification,
  Phone,
} from '../../../src/types';
import { waitForDelay } from '../../../src/utils';
import { createEmitter } from '../../support/simulated/emitter';
import { createPhoneState } from '../../support/simulated/phone-state';
import {
  createSimulatedPhone,
  type SimulatedControls,
} from '../../support/simulated/simulated-phone';
import type { ScheduleContext } from '../schedule-context';
import { createMemoryTransport } from './memory-transport';
import type { SimulatedNetwork } from './simulated-network';

export const DEVICE_OPERATIONS = [
  'storage read',
  'storage write',
  'keychain call',
  'notification call',
  'widget write',
] as const;

type DeviceOperation = (typeof DEVICE_OPERATIONS)[number];

export interface AppProcess extends Pick<
  Runtime['store'],
  'dispatch' | 'getState'
> {
  controls: SimulatedControls;
  stop(): void;
}

export interface StorageAccess {
  operation: 'storage read' | 'storage write';
  key: string;
  hasFailed: boolean;
}

/** A phone whose system calls take time and can fail, and whose app can be killed between any two. */
export function createSimulatedDevice(
  context: ScheduleContext,
  network: SimulatedNetwork,
) {
  let storageEntries = new Map<string, string>();

  const device = {
    state: createPhoneState({
      platform: context.pickItem(['ios', 'android'] as const),
      permissions: { notifications: 'granted' },
    }),
    process: null as AppProcess | null,
    failureRateByOperation: new Map<DeviceOperation, number>(),
    /** The process is killed when it has completed this many more system calls. */
    callCountUntilKill: Infinity,
    kills: createEmitter(),
    storageAccesses: createEmitter<StorageAccess>(),
    widgetWrites: createEmitter<string>(),
    /** Emits before the phone displays the notification. */
    notifications: createEmitter<LocalNotification>(),
    launchApp,
    killApp,
  };

  /** The killed process keeps the old objects, so nothing that it still does has an effect. */
  function killApp() {
    const killedProcess = device.process;
    device.state = structuredClone(device.state);
    storageEntries = new Map(storageEntries);
    device.process = null;
    device.callCountUntilKill = Infinity;
    device.kills.emit();
    // Deferred, because a storage write can happen inside a reducer.
    queueMicrotask(() => killedProcess?.stop());
  }

  function injectFaults(phone: Phone, isAlive: () => boolean): Phone {
    function runCall<Result>(
      operation: DeviceOperation,
      call: () => Result,
      onAttempt?: (hasFailed: boolean) => void,
    ): Result {
      if (!isAlive()) {
        throw new Error(`A killed process attempted a ${operation}`);
      }
      const rate = device.failureRateByOperation.get(operation) ?? 0;
      const hasFailed = context.pickBoolean(rate);
      onAttempt?.(hasFailed);
      if (hasFailed) {
        context.incrementCount(`device: failed ${operation}`);
        throw new Error(`Injected ${operation} failure`);
      }
      const result = call();
      device.callCountUntilKill -= 1;
      if (device.callCountUntilKill === 0) {
        context.writeTrace(`the app is killed after a ${operation}`);
        killApp();
      }
      return result;
    }

    function wrapAsyncCall<Inputs extends unknown[], Result>(
      operation: DeviceOperation,
      call: (...inputs: Inputs) => Promise<Result>,
    ) {
      return async (...inputs: Inputs) => {
        await waitForDelay(context.pickInteger(1, 8));
        return runCall(operation, () => call(...inputs));
      };
    }

    function accessStorage<Result>(
      operation: StorageAccess['operation'],
      key: string,
      call: () => Result,
    ) {
      return runCall(operation, call, hasFailed =>
        device.storageAccesses.emit({ operation, key, hasFailed }),
      );
    }

    const wrapStore = (store: KeyValueStore): KeyValueStore => ({
      listKeys: store.listKeys,
      read: key => accessStorage('storage read', key, () => store.read(key)),
      write: (key, value) =>
        accessStorage('storage write', key, () => store.write(key, value)),
      remove: key => runCall('storage write', () => store.remove(key)),
    });

    const { storage, secrets, notifications, widgets } = phone;
    return {
      ...phone,
      storage: { ...storage, open: key => wrapStore(storage.open(key)) },
      secrets: {
        read: wrapAsyncCall('keychain call', secrets.read),
        write: wrapAsyncCall('keychain call', secrets.write),
        remove: wrapAsyncCall('keychain call', secrets.remove),
        listNames: wrapAsyncCall('keychain call', secrets.listNames),
      },
      notifications: {
        ...notifications,
        listIds: wrapAsyncCall('notification call', notifications.listIds),
        show: wrapAsyncCall('notification call', notification => {
          device.notifications.emit(notification);
          return notifications.show(notification);
        }),
      },
      widgets: {
        ...widgets,
        writeFile: wrapAsyncCall('widget write', json => {
          device.widgetWrites.emit(json);
          return widgets.writeFile(json);
        }),
      },
    };
  }

  function launchApp(launchState: LifecycleState): AppProcess {
    const { state } = device;
    const isAlive = () => device.state === state;
    state.launchState = launchState;
    const { adapters, controls } = createSimulatedPhone({
      state,
      storageEntries,
      transport: createMemoryTransport(context, network, isAlive),
      tcp: {
        connect({ host }) {
          throw new Error(`Unexpected TCP connection to ${host}`);
        },
      },
    });
    const getRandomBytes = (length: number) =>
      Uint8Array.from({ length }, () => context.pickInteger(0, 255));
    const phone: Phone = {
      ...adapters,
      device: { ...adapters.device, getRandomBytes },
      views: { QrScanner: () => null, OfflinePage: () => null },
    };
    const { store, stop } = createRuntime({
      phone: injectFaults(phone, isAlive),
    });
    const { dispatch, getState } = store;
    context.incrementCount('device: app launch');
    device.process = { dispatch, getState, controls, stop };
    return device.process;
  }

  return device;
}
