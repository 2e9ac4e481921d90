import type { FleetNode, Health, Place } from '../../types';
import {
  getNodeStatus,
  getStatusHealth,
  type PlaceSummary,
} from '../node-status';
import { foldText } from '../text-folding';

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
  query: readonly string[],
): readonly FleetNode[] {
  return query.reduce((candidates, word) => {
    const matchingPlaceIds = new Set<string | null>(
      places
        .filter(place => foldText(place.name).includes(word))
        .map(place => place.id),
    );
    return candidates.filter(
      node =>
        matchingPlaceIds.has(node.placeId) ||
        foldText(node.name).includes(word) ||
        foldText(node.lanAddress ?? '').includes(word) ||
        foldText(node.meshAddress ?? '').includes(word),
    );
  }, nodes);
}

/** Keeps the places whose name matches `query` and that have a node with `health`. */
export function filterPlaceSummaries(
  summaries: readonly PlaceSummary[],
  health: Health | null,
  query: readonly string[],
): PlaceSummary[] {
  return summaries.filter(
    ({ place, counts }) =>
      (health === null || counts[health] > 0) &&
      query.every(word => foldText(place.name).includes(word)),
  );
}
