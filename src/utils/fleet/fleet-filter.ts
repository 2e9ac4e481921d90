import type { FleetNode, Health, Place } from '../../types';
import {
  getNodeStatus,
  getStatusHealth,
  type PlaceSummary,
} from '../node-status';
import { matchesSearchQuery, type SearchQuery } from '../search-query';

export function filterNodesByHealth(
  nodes: readonly FleetNode[],
  health: Health | null,
  areChecksExpired: boolean,
): readonly FleetNode[] {
  return health === null
    ? nodes
    : nodes.filter(
        node =>
          getStatusHealth(getNodeStatus(node, areChecksExpired)) === health,
      );
}

/** Keeps the nodes that have every word of `query` in their name, an address or their place's name. */
export function searchNodes(
  nodes: readonly FleetNode[],
  places: readonly Place[],
  query: SearchQuery,
): readonly FleetNode[] {
  return query.patterns.reduce((candidates, pattern) => {
    const matchingPlaceIds = new Set<string | null>(
      places.filter(place => pattern.test(place.name)).map(place => place.id),
    );
    return candidates.filter(
      node =>
        matchingPlaceIds.has(node.placeId) ||
        pattern.test(node.name) ||
        pattern.test(node.lanAddress ?? '') ||
        pattern.test(node.meshAddress ?? ''),
    );
  }, nodes);
}

/** Keeps the places whose name matches `query` and that have a node with `health`. */
export function filterPlaceSummaries(
  summaries: readonly PlaceSummary[],
  health: Health | null,
  query: SearchQuery,
): PlaceSummary[] {
  return summaries.filter(
    ({ place, counts }) =>
      (health === null || counts[health] > 0) &&
      matchesSearchQuery(place.name, query),
  );
}
