import { formatAllClear } from '../logic/messages';
import { summarizePlace } from '../logic/places';
import { createSeededRandom, pickItem, type Random } from '../random';
import { DAY_MS, MINUTE_MS, toIsoTime } from '../time';
import type {
  WireIncident,
  WireMessage,
  WireNode,
  WirePlace,
} from '../wire-types';
import { buildIncident, buildNode, buildPlace } from './row-builders';

// Fixed, so that a seed alone determines the output.
const DEFAULT_NOW = Date.UTC(2027, 0, 4, 9, 41);
const MESSAGE_INTERVAL_MS = 10 * MINUTE_MS;
const MESSAGES_PER_DAY = DAY_MS / MESSAGE_INTERVAL_MS;

const TOWNS = [
  'Harbour',
  'Millbrook',
  'Ashford',
  'Kingsway',
  'Northgate',
  'Oakfield',
  'Riverside',
  'Westmoor',
];
const TRADES = [
  'Dental',
  'Solicitors',
  'Primary School',
  'Café',
  'Logistics',
  'Veterinary Clinic',
  'Clínica Médica',
];
const ROLES: readonly {
  name: string;
  kind: WireNode['kind'];
  ports: number[];
}[] = [
  { name: 'nas', kind: 'server', ports: [22, 445] },
  { name: 'db', kind: 'server', ports: [22, 5432] },
  { name: 'web', kind: 'service', ports: [443] },
  { name: 'reception-imac', kind: 'mac', ports: [22, 5900] },
  { name: 'printer', kind: 'device', ports: [631] },
  { name: 'access-point', kind: 'device', ports: [443] },
  { name: 'camera', kind: 'device', ports: [554] },
];
const GATEWAY_ROLE = { name: 'gw', kind: 'device' as const, ports: [22, 443] };
const ALERT_ENDINGS = [
  'is down. It failed 2 checks in a row, and its mesh address did not answer either. The on-call phone will be called until someone acknowledges.',
  'is answering again after 14 minutes.',
  'answers only over the mesh. Its usual address timed out, so check the switch port and the DHCP lease.',
  'has a volume that is 91% full, with 312 GB left. At the current rate it will be full in about nine days.',
  'missed its nightly backup: the destination refused the connection. The last good backup is from yesterday at 02:00.',
  'has a certificate that expires in 14 days. Automatic renewal failed twice.',
];

interface FleetOptions {
  nodeCount: number;
  /** Default: one place per 100 nodes. */
  placeCount?: number;
  messageCount?: number;
  /** Each is on its own node, which is down. */
  openIncidentCount?: number;
  seed?: number;
  /** Unix time in milliseconds at which the generated history ends. */
  now?: number;
}

interface GeneratedFleet {
  nodes: WireNode[];
  places: WirePlace[];
  incidents: WireIncident[];
  /** Oldest first. */
  messages: WireMessage[];
}

function formatAddress(firstOctet: number, offset: number): string {
  return [
    firstOctet,
    (offset >> 16) & 255,
    (offset >> 8) & 255,
    offset & 255,
  ].join('.');
}

function generateStatus(random: Random): Partial<WireNode> {
  const sample = random();
  if (sample < 0.01) {
    return { health: 'unknown', reachability: 'monitorStopped' };
  }
  return sample < 0.04 ? { health: 'warning', reachability: 'viaMesh' } : {};
}

/** One place with a /20 subnet. Its first node is the gateway, and the parent of the others. */
function generatePlace(
  random: Random,
  now: number,
  placeIndex: number,
  firstNodeIndex: number,
  nodeCount: number,
) {
  const town = pickItem(random, TOWNS);
  const subnetOffset = placeIndex << 12;
  const place = buildPlace({
    id: `place-${placeIndex}`,
    name: `${town} ${pickItem(random, TRADES)} ${placeIndex + 1}`,
    kind: placeIndex === 0 ? 'site' : 'client',
    wifiNames: [`${town} Staff ${placeIndex + 1}`],
    subnets: [`${formatAddress(10, subnetOffset)}/20`],
  });
  const nodes = Array.from({ length: nodeCount }, (_, indexInPlace) => {
    const nodeIndex = firstNodeIndex + indexInPlace;
    const role = indexInPlace === 0 ? GATEWAY_ROLE : pickItem(random, ROLES);
    return buildNode({
      id: `node-${nodeIndex}`,
      placeId: place.id,
      kind: role.kind,
      name: `${town.toLowerCase()}-${role.name}-${nodeIndex}`,
      lanAddress: formatAddress(10, subnetOffset + indexInPlace + 1),
      meshAddress: formatAddress(100, (64 << 16) + nodeIndex + 1),
      supportsReboot: role.ports.includes(22),
      supportsPowerCycle: role.kind !== 'service',
      updatedAt: toIsoTime(now - Math.floor(random() * DAY_MS)),
      parentId: indexInPlace === 0 ? null : `node-${firstNodeIndex}`,
      probePorts: role.ports,
      sshPort: role.ports.includes(22) ? 22 : null,
      ...generateStatus(random),
    });
  });
  return { place, nodes };
}

/** Marks `incidentCount` evenly spaced nodes as down, in place, and returns their incidents. */
function markNodesDown(
  nodes: WireNode[],
  incidentCount: number,
): WireIncident[] {
  const stride = Math.floor(nodes.length / incidentCount);
  return nodes
    .filter((_, index) => index % stride === 0)
    .slice(0, incidentCount)
    .map((node, index) => {
      node.health = 'down';
      node.reachability = 'down';
      return buildIncident({
        id: `incident-${index}`,
        nodeId: node.id,
        title: `${node.name} unreachable`,
        openedAt: node.updatedAt,
      });
    });
}

export function generateFleet({
  nodeCount,
  placeCount = Math.ceil(nodeCount / 100),
  messageCount = 0,
  openIncidentCount = 0,
  seed = 1,
  now = DEFAULT_NOW,
}: FleetOptions): GeneratedFleet {
  if (
    placeCount < 1 ||
    placeCount > nodeCount ||
    openIncidentCount > nodeCount
  ) {
    throw new RangeError(
      `placeCount (${placeCount}) must be 1 to nodeCount (${nodeCount}), and openIncidentCount (${openIncidentCount}) at most nodeCount`,
    );
  }
  const random = createSeededRandom(seed);
  const sites = Array.from({ length: placeCount }, (_, placeIndex) => {
    const startIndex = Math.floor((placeIndex * nodeCount) / placeCount);
    const endIndex = Math.floor(((placeIndex + 1) * nodeCount) / placeCount);
    return generatePlace(
      random,
      now,
      placeIndex,
      startIndex,
      endIndex - startIndex,
    );
  });
  const nodes = sites.flatMap(site => site.nodes);
  const incidents = markNodesDown(nodes, openIncidentCount);
  const incidentIdsByNodeId = new Map(
    incidents.map(incident => [incident.nodeId, incident.id]),
  );

  const messages = Array.from(
    { length: messageCount },
    (_, index): WireMessage => {
      const id = `message-${index}`;
      const sentAt = toIsoTime(
        now - (messageCount - index) * MESSAGE_INTERVAL_MS,
      );
      if ((index + 1) % MESSAGES_PER_DAY === 0) {
        return {
          id,
          incidentId: null,
          kind: 'allClear',
          text: formatAllClear(nodeCount),
          sentAt,
        };
      }
      const site = pickItem(random, sites);
      const node = pickItem(random, site.nodes);
      const text = `${node.name} (${node.lanAddress}) at ${site.place.name} ${pickItem(random, ALERT_ENDINGS)}`;
      return {
        id,
        incidentId: incidentIdsByNodeId.get(node.id) ?? null,
        kind: 'alert',
        text,
        sentAt,
      };
    },
  );

  const places = sites.map(site => ({
    ...site.place,
    ...summarizePlace(site.nodes, []),
  }));
  return { nodes, places, incidents, messages };
}
