import type { FleetNode, Health } from '../../types';
import { getNodeStatus, getStatusHealth } from '../node-status';
import { foldText } from '../text-folding';

interface SortEntry {
  node: FleetNode;
  sortKey: string;
}

// Numbers of up to this many digits sort by value, so "cam-2" precedes "cam-10".
const NUMBER_WIDTH = 10;

/** The id makes each key unique, so the order never depends on the order of arrival. */
function createSortEntry(node: FleetNode): SortEntry {
  const nameKey = foldText(node.name).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );
  return { node, sortKey: `${nameKey}\0${node.id}` };
}

function mergeSortedEntries(
  left: readonly SortEntry[],
  right: readonly SortEntry[],
): SortEntry[] {
  const merged: SortEntry[] = [];
  let leftIndex = 0;
  for (const entry of right) {
    while (
      leftIndex < left.length &&
      left[leftIndex]!.sortKey < entry.sortKey
    ) {
      merged.push(left[leftIndex++]!);
    }
    merged.push(entry);
  }
  return merged.concat(left.slice(leftIndex));
}

/** Compares by identity. Most nodes keep their index, which spares them a set lookup. */
function diffNodes(
  previousNodes: readonly FleetNode[],
  nodes: readonly FleetNode[],
) {
  const removedNodes = new Set(
    previousNodes.filter((node, index) => node !== nodes[index]),
  );
  const movedOrAddedNodes = nodes.filter(
    (node, index) => node !== previousNodes[index],
  );
  const addedNodes = movedOrAddedNodes.filter(node => !removedNodes.has(node));
  movedOrAddedNodes.forEach(node => removedNodes.delete(node));
  return { addedNodes, removedNodes };
}

/**
 * Returns a function that sorts nodes by name. It keeps its last result, and folds and sorts only
 * the node objects that were not in the previous call.
 */
export function createNameSorter() {
  let previousNodes: readonly FleetNode[] = [];
  let entries: SortEntry[] = [];

  return function sortByName(nodes: readonly FleetNode[]): FleetNode[] {
    const { addedNodes, removedNodes } = diffNodes(previousNodes, nodes);
    const addedEntries = addedNodes
      .map(createSortEntry)
      .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1));
    entries = mergeSortedEntries(
      entries.filter(entry => !removedNodes.has(entry.node)),
      addedEntries,
    );
    previousNodes = nodes;
    return entries.map(entry => entry.node);
  };
}

/** A stable bucket sort by the last reported status, so that the order outlives expired checks. */
export function sortWorstFirst(nodes: readonly FleetNode[]): FleetNode[] {
  const buckets: Record<Health, FleetNode[]> = {
    down: [],
    warning: [],
    unknown: [],
    ok: [],
  };
  nodes.forEach(node =>
    buckets[getStatusHealth(getNodeStatus(node, false))].push(node),
  );
  return buckets.down.concat(buckets.warning, buckets.unknown, buckets.ok);
}
