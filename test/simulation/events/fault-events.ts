import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../desktop/time';
import type { World } from '../world/create-world';
import { DEVICE_OPERATIONS } from '../world/simulated-device';
import type { RouteTarget } from '../world/simulated-network';
import type { ScheduleEvent } from './schedule-event';

// Both sides of the desktop's 60 s skew limit, and of a command's one-day retention.
const CLOCK_OFFSETS_MS = [
  20_000,
  59_000,
  62_000,
  5 * MINUTE_MS,
  HOUR_MS,
  DAY_MS,
];
export const NETWORK_FAULT_RATES = [0, 0.03, 0.1, 0.2];

/** Ends every fault. Traffic that is already delayed stays delayed. */
export function stopFaults({ desktops, network, device }: World) {
  network.faultRate = 0;
  network.resetRoutes();
  device.failureRateByOperation.clear();
  device.callCountUntilKill = Infinity;
  device.state.wallClockOffsetMs = 0;
  for (const desktop of desktops) {
    desktop.downUntilMs = 0;
    desktop.afterNextCommand = null;
    desktop.logic.setFaults({ licenceLapsed: false });
  }
}

export function listFaultEvents({
  context,
  desktops,
  network,
  device,
}: World): ScheduleEvent[] {
  /** A route can also fail far from the phone, which then reports no change. */
  function reportNetworkChange() {
    const isReported = context.pickBoolean(0.5);
    if (isReported) {
      device.process?.controls.network.setSnapshot(device.state.network);
    }
    return `reported=${isReported}`;
  }

  function changeRoute() {
    const desktop = context.pickItem(desktops);
    const isLan = context.pickBoolean(0.7);
    const hostName = isLan ? desktop.lanHostName : desktop.meshHostName;
    const lanPeers = desktops.filter(peer => peer.lanHostName === hostName);
    const target = context.pickItem<RouteTarget>([
      'silent',
      'refused',
      ...(isLan ? [...lanPeers, 'stranger' as const] : [desktop]),
    ]);
    network.targetByHostName.set(hostName, target);
    const targetName = typeof target === 'string' ? target : target.id;
    return `${hostName} is ${targetName}, ${reportNetworkChange()}`;
  }

  return [
    { name: 'network: route changes', weight: 5, run: changeRoute },
    {
      name: 'network: routes recover',
      weight: 3,
      isEssential: true,
      run() {
        network.resetRoutes();
        return reportNetworkChange();
      },
    },
    {
      name: 'network: fault rate changes',
      weight: 2,
      run() {
        network.faultRate = context.pickItem(NETWORK_FAULT_RATES);
        return String(network.faultRate);
      },
    },
    {
      name: 'device: clock moved',
      weight: 2,
      run() {
        device.state.wallClockOffsetMs =
          context.pickItem(CLOCK_OFFSETS_MS) * context.pickItem([1, -1]);
        return `${device.state.wallClockOffsetMs} ms from true time`;
      },
    },
    {
      name: 'device: clock corrected',
      weight: 8,
      isEssential: true,
      isPossible: () => device.state.wallClockOffsetMs !== 0,
      run() {
        device.state.wallClockOffsetMs = 0;
      },
    },
    {
      name: 'device: system calls start to fail',
      weight: 5,
      run() {
        const operation = context.pickItem(DEVICE_OPERATIONS);
        const rate = context.pickItem([0.1, 0.5, 1]);
        device.failureRateByOperation.set(operation, rate);
        return `${operation}, at rate ${rate}`;
      },
    },
    {
      name: 'device: system calls recover',
      weight: 4,
      isEssential: true,
      isPossible: () => device.failureRateByOperation.size > 0,
      run: () => device.failureRateByOperation.clear(),
    },
    {
      name: 'device: app killed',
      weight: 3,
      isPossible: () => device.process !== null,
      run: device.killApp,
    },
    {
      name: 'device: kill set between system calls',
      weight: 3,
      run() {
        device.callCountUntilKill = context.pickInteger(1, 12);
        return `after ${device.callCountUntilKill} more`;
      },
    },
  ];
}
