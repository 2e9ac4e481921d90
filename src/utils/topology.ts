import type { FleetNode } from '../types';
import { groupByKey } from './arrays';
import { findRow } from './row-index';

const childrenByNodes = new WeakMap<
  object,
  ReadonlyMap<string | null, FleetNode[]>
>();

function getChildrenByParentId(nodes: readonly FleetNode[]) {
  const children =
    childrenByNodes.get(nodes) ?? groupByKey(nodes, node => node.parentId);
  childrenByNodes.set(nodes, children);
  return children;
}

/** The nodes reached through any of `rootIds`, without the roots. Safe against cycles. */
export function listDescendants(
  nodes: readonly FleetNode[],
  rootIds: readonly string[],
): FleetNode[] {
  const childrenByParentId = getChildrenByParentId(nodes);
  const visitedIds = new Set(rootIds);
  const descendants: FleetNode[] = [];
  // A Set's iterator also visits the ids added during the loop.
  for (const id of visitedIds) {
    for (const child of childrenByParentId.get(id) ?? []) {
      if (!visitedIds.has(child.id)) {
        visitedIds.add(child.id);
        descendants.push(child);
      }
    }
  }
  return descendants;
}

/** The nodes that `node` is reached through, nearest first. Stops at a cycle or a missing parent. */
export function listAncestors(
  nodes: readonly FleetNode[],
  node: FleetNode,
): FleetNode[] {
  const path = new Set([node]);
  for (const current of path) {
    path.add(findRow(nodes, current.parentId) ?? node);
  }
  return Array.from(path).slice(1);
}
