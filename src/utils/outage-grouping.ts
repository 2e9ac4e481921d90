import type { FleetNode, Incident } from '../types';
import { groupByKey, hasSameItems } from './arrays';
import { sortByUrgency } from './incidents/incident-order';
import { getNodeStatus } from './node-status';
import { findRow } from './row-index';

/** Two or more unresolved incidents on or behind one down node. */
export interface Outage {
  kind: 'outage';
  root: FleetNode;
  /** Most urgent first. */
  incidents: readonly Incident[];
}

/** The content of one card. */
export type IncidentGroup = Outage | { kind: 'single'; incident: Incident };

type RootsByNodeId = Map<string, FleetNode | null>;

const rootCacheByNodes = new WeakMap<object, RootsByNodeId>();

function getRootCache(nodes: readonly FleetNode[]): RootsByNodeId {
  const rootCache: RootsByNodeId = rootCacheByNodes.get(nodes) ?? new Map();
  rootCacheByNodes.set(nodes, rootCache);
  return rootCache;
}

/** As last reported, so that an outage stays one card after its checks expire. */
export function isNodeReportedDown(node: FleetNode): boolean {
  return getNodeStatus(node, false) === 'down';
}

/** A cycle has no top, so its root is the down member with the lowest id. */
function findCycleRoot(cycle: readonly FleetNode[]): FleetNode | null {
  return cycle
    .filter(isNodeReportedDown)
    .reduce<FleetNode | null>(
      (root, member) => (root && root.id < member.id ? root : member),
      null,
    );
}

/**
 * The topmost down node among `node` and its ancestors, or null when none is down.
 * Results are cached per `nodes` array, so all lookups together take linear time.
 */
export function findOutageRoot(
  nodes: readonly FleetNode[],
  node: FleetNode,
): FleetNode | null {
  const rootCache = getRootCache(nodes);
  const visitedNodes = new Set<FleetNode>();
  let ancestor: FleetNode | undefined = node;
  while (
    ancestor &&
    !rootCache.has(ancestor.id) &&
    !visitedNodes.has(ancestor)
  ) {
    visitedNodes.add(ancestor);
    ancestor = findRow(nodes, ancestor.parentId);
  }

  const path = Array.from(visitedNodes);
  let root: FleetNode | null = null;
  if (ancestor) {
    root = visitedNodes.has(ancestor)
      ? findCycleRoot(path.slice(path.indexOf(ancestor)))
      : (rootCache.get(ancestor.id) ?? null);
  }
  for (const pathNode of path.reverse()) {
    if (root === null && isNodeReportedDown(pathNode)) {
      root = pathNode;
    }
    rootCache.set(pathNode.id, root);
  }
  return root;
}

/** Groups the unresolved incidents by outage, ordered by each group's most urgent incident. */
export function groupIncidents(
  incidents: readonly Incident[],
  nodes: readonly FleetNode[],
): IncidentGroup[] {
  function findIncidentRoot(incident: Incident) {
    const node = findRow(nodes, incident.nodeId);
    return node ? findOutageRoot(nodes, node) : null;
  }

  const unresolvedIncidents = incidents.filter(
    ({ state }) => state !== 'resolved',
  );
  const groups = groupByKey(
    sortByUrgency(unresolvedIncidents),
    incident => findIncidentRoot(incident) ?? incident,
  );
  return Array.from(groups.values(), members => {
    const incident = members[0]!;
    const root = members.length > 1 ? findIncidentRoot(incident) : null;
    return root
      ? { kind: 'outage', root, incidents: members }
      : { kind: 'single', incident };
  });
}

function isSameGroup(left: IncidentGroup, right: IncidentGroup): boolean {
  if (left.kind === 'single') {
    return right.kind === 'single' && left.incident === right.incident;
  }
  return (
    right.kind === 'outage' &&
    left.root === right.root &&
    hasSameItems(left.incidents, right.incidents)
  );
}

/** Compares the incidents and roots of the groups by identity. */
export function hasSameIncidentGroups(
  left: readonly IncidentGroup[],
  right: readonly IncidentGroup[],
): boolean {
  return (
    left.length === right.length &&
    left.every((group, index) => isSameGroup(group, right[index]!))
  );
}
