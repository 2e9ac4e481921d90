import type { ScheduleContext } from '../schedule-context';
import { createSimulatedDesktop } from './simulated-desktop';
import { createSimulatedDevice } from './simulated-device';
import { createSimulatedNetwork } from './simulated-network';

// These addresses are only map keys: the simulation opens no socket.
const LAN_LAYOUTS = [
  ['192.168.10.5'],
  ['192.168.10.5'],
  ['192.168.10.5', '192.168.10.6'],
  ['192.168.10.5', '192.168.10.5'],
  ['192.168.10.5', '192.168.10.5'],
];

export type World = ReturnType<typeof createWorld>;

export function createWorld(context: ScheduleContext) {
  const desktops = context
    .pickItem(LAN_LAYOUTS)
    .map((lanHostName, index) =>
      createSimulatedDesktop(context, index + 1, lanHostName),
    );
  for (const { id, lanHostName, meshHostName, hasSocket, logic } of desktops) {
    context.writeTrace(
      `${id}: lan=${lanHostName} mesh=${meshHostName} socket=${hasSocket} minimal=${logic.getFaults().minimal}`,
    );
  }
  const network = createSimulatedNetwork(context, desktops);
  const device = createSimulatedDevice(context, network);
  return { context, desktops, network, device };
}
