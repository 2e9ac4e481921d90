import {
  buildNode,
  buildPlace,
  buildPowerTarget,
  MAX_CHECK_COUNT,
  summarizePlace,
  toIsoTime,
  type DesktopData,
  type Random,
  type Route,
  type WireCheck,
  type WireNode,
} from '../../test/desktop';
import { buildHistory, CONDITION_AGE_MS } from './demo-history';
import {
  getFirmNodes,
  getSubnet,
  type Firm,
  type FirmNode,
} from './firms/firm';
import { getOpenPorts, getRole, SSH_PORT } from './node-roles';

// With 60 checks kept, a chart covers half an hour.
export const CHECK_INTERVAL_MS = 30_000;
const MESH_OVERHEAD_MS = 14;

const STATUS_BY_CONDITION = {
  lanUnreachable: { health: 'warning', reachability: 'viaMesh' },
  probeStopped: { health: 'unknown', reachability: 'monitorStopped' },
  warning: { health: 'warning', reachability: 'up' },
} as const;

/** The latency that the path to `node` would add, with 25% jitter. */
export function simulateLatency(
  node: FirmNode,
  route: Route,
  random: Random,
): number {
  const typicalMs =
    node.site.latencyMs + (route === 'mesh' ? MESH_OVERHEAD_MS : 0);
  return typicalMs * (0.75 + random() * 0.5);
}

function buildChecks(node: FirmNode, now: number, random: Random): WireCheck[] {
  const route = node.condition === 'lanUnreachable' ? 'mesh' : 'lan';
  const lastCheckAt =
    node.condition === 'probeStopped' ? now - CONDITION_AGE_MS : now;
  return Array.from({ length: MAX_CHECK_COUNT }, (_, index) => ({
    at: toIsoTime(
      lastCheckAt - (MAX_CHECK_COUNT - 1 - index) * CHECK_INTERVAL_MS,
    ),
    ok: true,
    latencyMs: Math.ceil(simulateLatency(node, route, random)),
    route,
  }));
}

function buildNodeRow(firm: Firm, node: FirmNode, now: number): WireNode {
  const probePorts = getOpenPorts(node.role);
  const hasSsh = probePorts.includes(SSH_PORT);
  return buildNode({
    id: node.name,
    hostId: firm.desktopId,
    placeId: node.site.id,
    kind: getRole(node.role).kind,
    lanAddress: node.lanAddress,
    meshAddress: node.meshAddress ?? null,
    supportsReboot: hasSsh && !node.isDesktop,
    supportsPowerCycle: node.site.power.some(
      target =>
        target.kind !== 'ups' && target.protectsNodeIds?.includes(node.name),
    ),
    updatedAt: toIsoTime(now - CONDITION_AGE_MS),
    parentId: node.parent ?? null,
    probePorts,
    sshPort: hasSsh ? SSH_PORT : null,
    isDesktop: node.isDesktop ?? false,
    ...(node.condition && STATUS_BY_CONDITION[node.condition]),
  });
}

export function buildDemoData(
  firm: Firm,
  now: number,
  random: Random,
): DesktopData {
  const firmNodes = getFirmNodes(firm);
  const nodes = firmNodes.map(node => buildNodeRow(firm, node, now));
  const history = buildHistory(firm, now);
  const {
    incidents = [],
    messages = [],
    attention = [],
  } = firm.buildCurrentIssues?.(now) ?? {};
  return {
    nodes,
    attention,
    places: firm.sites.map(site =>
      buildPlace({
        id: site.id,
        name: site.name,
        kind: site.kind,
        wifiNames: [site.wifiName],
        subnets: [getSubnet(site)],
        ...summarizePlace(
          nodes.filter(node => node.placeId === site.id),
          attention,
        ),
      }),
    ),
    power: firm.sites.flatMap(site =>
      site.power.map(target =>
        buildPowerTarget({
          ...target,
          placeId: site.id,
          readAt: toIsoTime(now),
        }),
      ),
    ),
    incidents: [...history.incidents, ...incidents],
    messages: [...history.messages, ...messages].sort((first, second) =>
      first.sentAt.localeCompare(second.sentAt),
    ),
    timelinesByIncidentId: history.timelinesByIncidentId,
    checksByNodeId: Object.fromEntries(
      firmNodes.map(node => [node.name, buildChecks(node, now, random)]),
    ),
  };
}
