import { MAX_CHECK_AGE_MS } from '../constants';
import type { FleetNode, Health, IsoTime, NodeStatus, Place } from '../types';

export type HealthCounts = Record<Health, number>;

interface FleetHealth {
  total: HealthCounts;
  byPlaceId: ReadonlyMap<string | null, HealthCounts>;
  areChecksExpired: boolean;
}

export interface PlaceSummary {
  place: Place;
  health: Health;
  counts: HealthCounts;
}

/** Sort keys, worst first. */
export const HEALTH_RANK: Record<Health, number> = {
  down: 0,
  warning: 1,
  unknown: 2,
  ok: 3,
};

export const HEALTH_WORST_FIRST: readonly Health[] = [
  'down',
  'warning',
  'unknown',
  'ok',
];

export function isCheckExpired(
  checkedAt: IsoTime | null,
  nowMs: number,
): boolean {
  return (
    checkedAt !== null && nowMs - Date.parse(checkedAt) >= MAX_CHECK_AGE_MS
  );
}

/** The only source of a node's displayed status. */
export function getNodeStatus(
  node: FleetNode,
  areChecksExpired: boolean,
): NodeStatus {
  if (node.reachability === 'monitorStopped') {
    return 'monitorStopped';
  }
  if (areChecksExpired) {
    return 'unknown';
  }
  return node.reachability === 'down' ? 'down' : node.health;
}

export function getStatusHealth(status: NodeStatus): Health {
  return status === 'monitorStopped' ? 'unknown' : status;
}

export function isNodeMuted(node: FleetNode, nowMs: number): boolean {
  return node.mutedUntil !== null && Date.parse(node.mutedUntil) > nowMs;
}

function createEmptyCounts(): HealthCounts {
  return { down: 0, warning: 0, unknown: 0, ok: 0 };
}

/** Counts the whole fleet and each place in one pass. */
export function countFleetHealth(
  nodes: readonly FleetNode[],
  areChecksExpired: boolean,
): FleetHealth {
  const total = createEmptyCounts();
  const byPlaceId = new Map<string | null, HealthCounts>();
  nodes.forEach(node => {
    let placeCounts = byPlaceId.get(node.placeId);
    if (!placeCounts) {
      placeCounts = createEmptyCounts();
      byPlaceId.set(node.placeId, placeCounts);
    }
    const health = getStatusHealth(getNodeStatus(node, areChecksExpired));
    placeCounts[health] += 1;
    total[health] += 1;
  });
  return { total, byPlaceId, areChecksExpired };
}

/** Null when `counts` covers no node. */
export function getWorstHealth(counts: HealthCounts): Health | null {
  return HEALTH_WORST_FIRST.find(health => counts[health] > 0) ?? null;
}

export function comparePlaceSummaries(
  left: PlaceSummary,
  right: PlaceSummary,
): number {
  return (
    HEALTH_RANK[left.health] - HEALTH_RANK[right.health] ||
    right.place.attentionCount - left.place.attentionCount
  );
}

/** Places worst first. A place is never better than its worst node, whatever the desktop reports. */
export function summarizePlaces(
  places: readonly Place[],
  { byPlaceId, areChecksExpired }: FleetHealth,
): PlaceSummary[] {
  return places
    .map(place => {
      const counts = byPlaceId.get(place.id) ?? createEmptyCounts();
      const reportedHealth = areChecksExpired ? 'unknown' : place.worstHealth;
      const nodeHealth = getWorstHealth(counts) ?? reportedHealth;
      const health =
        HEALTH_RANK[nodeHealth] < HEALTH_RANK[reportedHealth]
          ? nodeHealth
          : reportedHealth;
      return { place, health, counts };
    })
    .sort(comparePlaceSummaries);
}
