import type {
  Health,
  WireAttentionItem,
  WireNode,
  WirePlace,
} from '../wire-types';
import type { RecordStore } from './record-store';

const HEALTH_WORST_FIRST: readonly Health[] = ['down', 'warning', 'unknown'];

export function getEffectiveHealth(node: WireNode): Health {
  return node.reachability === 'monitorStopped' ? 'unknown' : node.health;
}

/** `attentionCount` is the nodes that are not ok, plus the attention items on `placeNodes`. */
export function summarizePlace(
  placeNodes: readonly WireNode[],
  attention: readonly WireAttentionItem[],
): Pick<WirePlace, 'worstHealth' | 'attentionCount'> {
  const problems = placeNodes
    .map(getEffectiveHealth)
    .filter(health => health !== 'ok');
  const nodeIds = new Set(placeNodes.map(node => node.id));
  const items = attention.filter(
    item => item.nodeId && nodeIds.has(item.nodeId),
  );
  return {
    worstHealth:
      HEALTH_WORST_FIRST.find(health =>
        problems.some(problem => problem === health),
      ) ?? 'ok',
    attentionCount: problems.length + items.length,
  };
}

export function updateDirtyPlaces(store: RecordStore): void {
  for (const placeId of store.dirtyPlaceIds) {
    const place = store.getRow('places', placeId);
    const summary = summarizePlace(
      store.getNodesAtPlace(placeId),
      store.getRows('attention'),
    );
    if (
      place &&
      (place.worstHealth !== summary.worstHealth ||
        place.attentionCount !== summary.attentionCount)
    ) {
      store.updateRow('places', placeId, summary);
    }
  }
}

/** For example "harbour-gw at Harbour Dental". */
export function describeNode(store: RecordStore, nodeId: string): string {
  const node = store.getRow('nodes', nodeId);
  if (!node) {
    return nodeId;
  }
  const place = node.placeId && store.getRow('places', node.placeId);
  return place ? `${node.name} at ${place.name}` : node.name;
}
