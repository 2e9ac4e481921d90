import {
  deleteShellHost,
  loadStoredState,
  requestAuthentication,
  rootUnmounted,
  saveShellHost,
} from '../../../src/redux';
import { HOUR_MS, MINUTE_MS } from '../../desktop/time';
import { SHELL_HOST_IDS } from '../oracles/durability-oracle';
import type { Oracles } from '../oracles/start-oracles';
import type { World } from '../world/create-world';
import type { AppProcess } from '../world/simulated-device';
import type { ScheduleEvent } from './schedule-event';
import type { SimulatedUser } from './simulated-user';

// Past the freshness limit, a command's lifetime, the lock timeout and a widget's hour.
const SLEEP_DURATIONS_MS = [90_000, 3 * MINUTE_MS, 6 * MINUTE_MS, 2 * HOUR_MS];

const SHELL_HOST_FIELDS = {
  label: 'NAS',
  address: '192.168.10.20',
  port: 22,
  username: 'admin',
  meshAddress: null,
  jumpHostId: null,
  trustedHostKey: null,
};

export function listSessionEvents(
  { context, device }: World,
  { durability }: Oracles,
  user: SimulatedUser,
  jumpClock: (durationMs: number) => void,
): ScheduleEvent[] {
  /** A form is disabled while it saves. */
  let savingApp: AppProcess | null = null;

  const getStartup = () => device.process?.getState().session.startup;
  const canOpenSettings = () =>
    user.isAppUsable() && user.intent === null && savingApp !== device.process;

  function runSave(save: (app: AppProcess) => Promise<void>) {
    const app = user.getApp();
    savingApp = app;
    void save(app).then(() => {
      savingApp = savingApp === app ? null : savingApp;
    });
  }

  async function toggleAppLock({ dispatch, getState }: AppProcess) {
    const isEnabled = !getState().settings.appLock;
    const markStored = durability.recordChange('appLock', isEnabled);
    await dispatch(
      requestAuthentication(isEnabled ? 'enableLock' : 'disableLock'),
    );
    const { hasUnsavedChanges } = getState().session;
    context.writeTrace(`  appLock=${isEnabled} stored=${!hasUnsavedChanges}`);
    if (!hasUnsavedChanges) {
      markStored();
    }
  }

  async function changeShellHost({ dispatch }: AppProcess) {
    const id = context.pickItem(SHELL_HOST_IDS);
    const password = context.pickBoolean(0.75)
      ? `password-${context.pickInteger(0, 9999)}`
      : null;
    const markStored = durability.recordChange(id, password);
    const failure = await dispatch(
      password === null
        ? deleteShellHost(id)
        : saveShellHost(
            { id, ...SHELL_HOST_FIELDS },
            { authType: 'password', password },
          ),
    );
    context.writeTrace(`  ${id}=${password} failure=${failure}`);
    if (failure === null) {
      markStored();
    }
  }

  return [
    {
      name: 'user: opens the app',
      weight: 25,
      isEssential: true,
      isPossible: () => !user.isAppVisible(),
      run: user.openApp,
    },
    {
      name: 'user: leaves the app',
      weight: 5,
      isPossible: user.isAppVisible,
      run: user.leaveApp,
    },
    {
      name: 'user: closes the app, whose process lives on',
      weight: 2,
      isPossible: user.isAppVisible,
      run() {
        user.expectLock();
        user.getApp().dispatch(rootUnmounted());
        user.leaveApp();
      },
    },
    {
      name: 'user: unlocks',
      weight: 40,
      isEssential: true,
      isPossible: () =>
        user.isAppVisible() && getStartup() === 'ready' && !user.isAppUsable(),
      run() {
        void user.getApp().dispatch(requestAuthentication('unlock'));
      },
    },
    {
      name: 'user: retries a failed startup',
      weight: 15,
      isEssential: true,
      isPossible: () => user.isAppVisible() && getStartup() === 'failed',
      run() {
        void user.getApp().dispatch(loadStoredState());
      },
    },
    {
      name: 'user: toggles App Lock',
      weight: 3,
      isPossible: canOpenSettings,
      run: () => runSave(toggleAppLock),
    },
    {
      name: 'user: saves or deletes a shell host',
      weight: 5,
      isPossible: canOpenSettings,
      run: () => runSave(changeShellHost),
    },
    {
      name: 'user: clears notifications',
      weight: 3,
      isPossible: () => device.state.displayedNotifications.length > 0,
      run() {
        device.state.displayedNotifications = [];
      },
    },
    {
      name: 'device: sleeps',
      weight: 15,
      isPossible: () => !user.isAppVisible(),
      run() {
        const durationMs = context.pickItem(SLEEP_DURATIONS_MS);
        jumpClock(durationMs);
        return `${durationMs} ms`;
      },
    },
    {
      name: 'device: background refresh',
      weight: 15,
      isPossible: () => !user.isAppVisible(),
      run() {
        const app = device.process ?? device.launchApp('background');
        void app.controls.background.runTask();
      },
    },
  ];
}
