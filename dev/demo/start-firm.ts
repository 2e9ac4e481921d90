import {
  createSeededRandom,
  MINUTE_MS,
  startDesktopServer,
  toIsoTime,
  type Desktop,
  type DesktopServerOptions,
  type Route,
  type WireNode,
} from '../../test/desktop';
import { buildDemoData, CHECK_INTERVAL_MS, simulateLatency } from './demo-data';
import { getNextAllClearTime } from './demo-history';
import { getFirmNodes, type Firm } from './firms/firm';
import { REPORTS_CONTAINER_ID, RESTART_APPROVAL_ID } from './firms/studio-firm';
import { startNodeListeners, type NodeState } from './node-listeners';

export const DESKTOP_PORT = 7443;
// Two extra rounds after each change give a verdict without waiting for the regular interval.
const RECHECK_DELAYS_MS = [500, 1_500];
// Longer than both extra rounds, so that a reboot is seen as down before the node is back.
const BOOT_MS = 4_000;
const CYCLE_OFF_MS = 2_000;

export interface FirmOptions extends DesktopServerOptions {
  /** Multiplies the durations of boots, power cycles, outages and their detection. */
  delayFactor?: number;
}

export type RunningFirm = Awaited<ReturnType<typeof startFirm>>;

/** A UPS on battery drains linearly over its rated runtime; on mains it reads as defined. */
export function updateUpsReadings(
  firm: Firm,
  desktop: Desktop,
  now: number,
): void {
  for (const { id, batteryPct, runtimeMin } of firm.sites.flatMap(
    site => site.power,
  )) {
    const row = desktop.getRow('power', id);
    if (row && batteryPct && runtimeMin) {
      const elapsedMs = row.onBatterySince
        ? now - Date.parse(row.onBatterySince)
        : 0;
      const chargeFraction = Math.max(
        0,
        1 - elapsedMs / (runtimeMin * MINUTE_MS),
      );
      desktop.updateRow('power', id, {
        batteryPct: Math.round(batteryPct * chargeFraction),
        runtimeMin: Math.round(runtimeMin * chargeFraction),
        readAt: toIsoTime(now),
      });
    }
  }
}

/** Starts the firm's node listeners, and a desktop that checks and powers them. */
export async function startFirm(
  firm: Firm,
  { delayFactor = 1, now = () => Date.now(), ...serverOptions }: FirmOptions,
) {
  const nodes = getFirmNodes(firm);
  const random = createSeededRandom(1);
  const listeners = await startNodeListeners(nodes);
  let lastConnect: Promise<number | null> = Promise.resolve(null);

  async function probeNode(
    { id }: WireNode,
    route: Route,
  ): Promise<number | null> {
    const node = nodes.find(({ name }) => name === id);
    if (!node || (route === 'lan' && node.condition === 'lanUnreachable')) {
      return null;
    }
    // Connects run one at a time, so that none is timed while queued behind the others.
    lastConnect = lastConnect.then(() => listeners.measureConnectTime(id));
    const connectMs = await lastConnect;
    return connectMs === null
      ? null
      : Math.ceil(connectMs + simulateLatency(node, route, random));
  }

  function scheduleTask(delayMs: number, task: () => unknown): void {
    desktop.scheduleTask(delayMs * delayFactor, task);
  }

  function setNodeState(nodeId: string, state: NodeState): void {
    listeners.setState(nodeId, state);
    RECHECK_DELAYS_MS.forEach(delayMs =>
      scheduleTask(delayMs, desktop.runChecks),
    );
  }

  function bootNode(nodeId: string): void {
    setNodeState(nodeId, 'booting');
    scheduleTask(BOOT_MS, () => {
      if (listeners.getState(nodeId) === 'booting') {
        setNodeState(nodeId, 'running');
      }
    });
  }

  const server = await startDesktopServer({
    id: firm.desktopId,
    name: firm.desktopName,
    advertisedLanAddress: `${firm.desktopLanHost}:${DESKTOP_PORT}`,
    advertisedMeshAddress: `${firm.desktopMeshHost}:${DESKTOP_PORT}`,
    data: buildDemoData(firm, now(), random),
    now,
    probe: probeNode,
    checkIntervalMs: CHECK_INTERVAL_MS,
    cycleOffMs: CYCLE_OFF_MS * delayFactor,
    firstAllClearAt: getNextAllClearTime(now()),
    equipment: {
      setNodePower(nodeId, isOn) {
        if (!isOn) {
          setNodeState(nodeId, 'off');
        } else if (listeners.getState(nodeId) === 'off') {
          bootNode(nodeId);
        }
      },
      rebootNode(nodeId) {
        if (listeners.getState(nodeId) !== 'off') {
          bootNode(nodeId);
        }
      },
      runApprovedAction(approval) {
        if (approval.id === RESTART_APPROVAL_ID) {
          desktop.removeRows('attention', [REPORTS_CONTAINER_ID]);
        }
      },
    },
    ...serverOptions,
  });
  const desktop: Desktop = server.desktop;
  desktop.repeatTask(MINUTE_MS, () =>
    desktop.batchChanges(() => updateUpsReadings(firm, desktop, now())),
  );

  return {
    firm,
    nodes,
    server,
    now,
    getNodePort: listeners.getPort,
    getNodeState: listeners.getState,
    setNodeState,
    scheduleTask,
    async close(): Promise<void> {
      await server.close();
      listeners.close();
    },
  };
}
