import { selectIsLocked } from '../../../src/redux';
import type { Command } from '../../../src/types';
import { MINUTE_MS } from '../../desktop/time';
import type { Oracles } from '../oracles/start-oracles';
import type { World } from '../world/create-world';
import type { SimulatedDesktop } from '../world/simulated-desktop';
import type { AppProcess } from '../world/simulated-device';

const LOCK_TIMEOUT_MS = 5 * MINUTE_MS;

/** A command as the user means it, written without the app's rule table. */
export interface Intent {
  desktop: SimulatedDesktop;
  command: Command;
  path: string;
  /** Empty when the dialog asks for no name. */
  requiredName: string;
}

export type SimulatedUser = ReturnType<typeof createSimulatedUser>;

/** Knows by itself which dialog should be open, and when App Lock should have discarded it. */
export function createSimulatedUser(
  { context, device }: World,
  oracles: Oracles,
) {
  let leftAtMs = Infinity;

  const user = {
    /** The command whose dialog is open. */
    intent: null as Intent | null,
    getApp(): AppProcess {
      if (!device.process) {
        throw new Error('The app is not running');
      }
      return device.process;
    },
    isAppVisible: () =>
      device.process !== null &&
      device.process.controls.lifecycle.getState() !== 'background',
    isAppUsable: () =>
      user.isAppVisible() && !selectIsLocked(user.getApp().getState()),
    expectLock() {
      if (user.getApp().getState().settings.appLock) {
        context.incrementCount('device: App Lock engaged');
        user.intent = null;
        oracles.commands.recordLock();
      }
    },
    leaveApp() {
      leftAtMs = Date.now();
      user.getApp().controls.lifecycle.enterBackground();
    },
    openApp() {
      if (!device.process) {
        device.launchApp('active');
      } else if (!user.isAppVisible()) {
        if (Date.now() - leftAtMs >= LOCK_TIMEOUT_MS) {
          user.expectLock();
        }
        device.process.controls.lifecycle.setState('active');
      }
    },
  };
  device.kills.subscribe(() => {
    user.intent = null;
  });
  return user;
}
