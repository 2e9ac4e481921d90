import { createDesktop } from '../../desktop/create-desktop';
import {
  buildMessage,
  buildNode,
  buildPlace,
  buildPowerTarget,
} from '../../desktop/data/row-builders';
import { DAY_MS, toIsoTime } from '../../desktop/time';
import type { DesktopData, DesktopRequest } from '../../desktop/wire-types';
import type { ScheduleContext } from '../schedule-context';

// Every desktop uses the same row ids, so data that reaches the wrong one is detected.
export const NODE_IDS = ['router', 'nas', 'camera', 'printer'];
export const OUTLET_ID = 'outlet';
const PLACE_ID = 'site';

interface StatusLists {
  nodes: readonly { id: string; health: string; updatedAt: string | null }[];
  incidents: readonly { id: string; state: string }[];
  power: readonly { id: string; state: string }[];
}

/** What was true on a desktop until `endedAtMs`. */
interface Snapshot {
  statusByRowKey: Map<string, string>;
  endedAtMs: number;
}

export type SimulatedDesktop = ReturnType<typeof createSimulatedDesktop>;

export function indexStatuses({ nodes, incidents, power }: StatusLists) {
  return new Map<string, string>([
    ...nodes.map(
      ({ id, health, updatedAt }) =>
        [`nodes/${id}`, `${health} since ${updatedAt}`] as const,
    ),
    ...incidents.map(({ id, state }) => [`incidents/${id}`, state] as const),
    ...power.map(({ id, state }) => [`power/${id}`, state] as const),
  ]);
}

export function getMessageKey(message: { id: string; sentAt: string }) {
  return `${Date.parse(message.sentAt)}:${message.id}`;
}

export function buildSiteNode(hostId: string, id: string) {
  const parentId = id === 'nas' || id === 'camera' ? 'router' : null;
  const lanAddress = `${id}.${hostId}.local`;
  return buildNode({ id, hostId, parentId, lanAddress, placeId: PLACE_ID });
}

/** The stand-in's logic, with the history that the oracles compare the app against. */
export function createSimulatedDesktop(
  context: ScheduleContext,
  number: number,
  lanHostName: string,
) {
  const id = `desktop-${number}`;
  const meshHostName = `100.84.10.${number}`;
  const pin = Buffer.alloc(32, number).toString('base64');
  const oldMessages = context.pickBoolean(0.7)
    ? [buildMessage({ id: 'm0', sentAt: toIsoTime(Date.now() - DAY_MS) })]
    : [];
  const buildBackup = (): DesktopData => ({
    nodes: NODE_IDS.map(nodeId => buildSiteNode(id, nodeId)),
    places: [buildPlace({ id: PLACE_ID })],
    power: [buildPowerTarget({ id: OUTLET_ID, protectsNodeIds: ['nas'] })],
    incidents: [],
    messages: oldMessages,
  });
  const logic = createDesktop({
    host: {
      id,
      name: id,
      lanUrl: `https://${lanHostName}:7443`,
      meshUrl: `https://${meshHostName}:7443`,
      certPinSha256: pin,
    },
    data: buildBackup(),
    random: context.random,
    firstAllClearAt: Infinity,
  });
  logic.setFaults({ minimal: context.pickBoolean(0.15) });
  let snapshotVersion = '';

  const desktop = {
    id,
    pin,
    lanHostName,
    meshHostName,
    logic,
    hasSocket: context.pickBoolean(0.8),
    /** Rises with each restart, which ends every connection. */
    bootCount: 0,
    downUntilMs: 0,
    /** Runs once, between the next command and its reply. */
    afterNextCommand: null as (() => void) | null,
    /** Starts over with a restore, so message ids are reused. */
    messageCount: 0,
    /** When it last answered `/fleet` with its nodes. */
    fleetServedAtMs: 0,
    /** Oldest first. The last one has not ended. */
    snapshots: [] as Snapshot[],
    /** Every message since pairing, pruned and rolled-back ones included. */
    sentMessageKeys: new Set<string>(),

    isUp: () => Date.now() >= desktop.downUntilMs,
    ownsKey: (keyId: unknown) =>
      logic.getDevices().some(device => device.keyId === keyId),
    listNewMessages: () =>
      logic.getRows('messages').filter(row => !oldMessages.includes(row)),
    restoreBackup() {
      desktop.messageCount = 0;
      logic.startNewEpoch(buildBackup());
    },
    async handleRequest(request: DesktopRequest) {
      const reply = await logic.handleRequest(request);
      if (request.method === 'GET' && reply.body.includes('"nodes":')) {
        desktop.fleetServedAtMs = Date.now();
      }
      if (request.method === 'POST') {
        desktop.recordSnapshot();
        desktop.afterNextCommand?.();
        desktop.afterNextCommand = null;
      }
      return reply;
    },
    recordSnapshot() {
      const version = `${logic.getEpoch()}/${logic.getRevision()}`;
      if (version === snapshotVersion) {
        return;
      }
      snapshotVersion = version;
      const previousSnapshot = desktop.snapshots.at(-1);
      if (previousSnapshot) {
        previousSnapshot.endedAtMs = Date.now();
      }
      const statusByRowKey = indexStatuses({
        nodes: logic.getRows('nodes'),
        incidents: logic.getRows('incidents'),
        power: logic.getRows('power'),
      });
      desktop.snapshots.push({ statusByRowKey, endedAtMs: Infinity });
      for (const key of desktop.listNewMessages().map(getMessageKey)) {
        if (!desktop.sentMessageKeys.has(key)) {
          desktop.sentMessageKeys.add(key);
          context.incrementCount('alerts: sent');
        }
      }
    },
  };
  desktop.recordSnapshot();
  return desktop;
}
