import { useMemo, useState } from 'react';
import type { FleetNode } from '../../types';
import { createNameSorter, sortWorstFirst } from '../../utils';

/** Worst first, then by name. */
export function useSortedNodes(
  nodes: readonly FleetNode[],
): readonly FleetNode[] {
  const [sortByName] = useState(createNameSorter);
  return useMemo(() => sortWorstFirst(sortByName(nodes)), [nodes, sortByName]);
}
