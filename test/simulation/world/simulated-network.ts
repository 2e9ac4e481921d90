import { createEmitter } from '../../support/simulated/emitter';
import type { DesktopRequest } from '../../desktop/wire-types';
import type { ScheduleContext } from '../schedule-context';
import type { SimulatedDesktop } from './simulated-desktop';

export const STRANGER_PIN = Buffer.alloc(32, 255).toString('base64');

/** What answers at an address. `silent` discards packets, and `refused` resets connections. */
export type RouteTarget = SimulatedDesktop | 'stranger' | 'silent' | 'refused';

export type SimulatedNetwork = ReturnType<typeof createSimulatedNetwork>;

/** The routes and fault rate that every app process shares. */
export function createSimulatedNetwork(
  context: ScheduleContext,
  desktops: readonly SimulatedDesktop[],
) {
  const network = {
    targetByHostName: new Map<string, RouteTarget>(),
    /** The probability that a request, a reply or a frame meets a fault. */
    faultRate: 0,
    /** Each function delivers one delayed or repeated request now. */
    pendingDeliveries: new Set<() => void>(),
    /** The app has handed a request to its transport. */
    dispatches: createEmitter<DesktopRequest>(),
    /** A handshake has succeeded, so the peer can read the request. */
    disclosures: createEmitter<{
      peer: SimulatedDesktop | 'stranger';
      request: DesktopRequest;
    }>(),

    /** Where two desktops share a LAN address, the first one answers there. */
    resetRoutes() {
      for (const desktop of [...desktops].reverse()) {
        network.targetByHostName.set(desktop.lanHostName, desktop);
        network.targetByHostName.set(desktop.meshHostName, desktop);
      }
    },
    pickLatencyMs: () => context.pickInteger(1, 40),
    /** Reorders traffic, outlasts the 3 s route timeout, or outlasts a command's 60 s. */
    pickDelayMs: () =>
      context.pickInteger(50, context.pickItem([2500, 2500, 10_000, 130_000])),
    pickFault<Fault extends string>(
      subject: 'request' | 'reply' | 'frame',
      label: string,
      faults: readonly Fault[],
    ): Fault | null {
      // Commands are a small share of the traffic, and their faults matter most.
      const rate = network.faultRate * (label.startsWith('POST') ? 3 : 1);
      if (!context.pickBoolean(Math.min(rate, 0.6))) {
        return null;
      }
      const fault = context.pickItem(faults);
      context.incrementCount(`network: ${subject} ${fault}`);
      context.writeTrace(`    ${subject} ${fault}: ${label}`);
      return fault;
    },
    scheduleDelivery(delayMs: number, deliver: () => void) {
      const timer = setTimeout(deliverNow, delayMs);
      function deliverNow() {
        clearTimeout(timer);
        network.pendingDeliveries.delete(deliverNow);
        deliver();
      }
      network.pendingDeliveries.add(deliverNow);
    },
  };
  network.resetRoutes();
  return network;
}
