import { useDeferredValue, useMemo } from 'react';
import { useStoreSelector } from '../../hooks';
import {
  selectAreChecksExpired,
  selectNodes,
  selectPlaces,
  selectPlaceSummaries,
} from '../../redux';
import type { FleetNode, Health } from '../../types';
import {
  filterNodesByHealth,
  filterPlaceSummaries,
  searchNodes,
  type PlaceSummary,
  type SearchQuery,
} from '../../utils';
import { useSortedNodes } from './useSortedNodes';

export interface FleetView {
  segment: 'nodes' | 'places';
  health: Health | null;
}

export type FleetRow = FleetNode | PlaceSummary;

// Five rows fill a typical phone under the summary and the segments; the next render adds the rest.
const FIRST_PAINT_ROW_COUNT = 5;

/** The sorted and filtered rows of the selected segment. */
export function useFleetRows(
  hostId: string,
  { segment, health }: FleetView,
  query: SearchQuery,
): readonly FleetRow[] {
  const nodes = useSortedNodes(
    useStoreSelector(state => selectNodes(state, hostId)),
  );
  const places = useStoreSelector(state => selectPlaces(state, hostId));
  const areChecksExpired = useStoreSelector(state =>
    selectAreChecksExpired(state, hostId),
  );
  // Summarising visits every node, so it runs only for the segment that shows the result.
  const placeSummaries = useStoreSelector(state =>
    segment === 'places' ? selectPlaceSummaries(state, hostId) : null,
  );

  const rows = useMemo(() => {
    return placeSummaries
      ? filterPlaceSummaries(placeSummaries, health, query)
      : searchNodes(
          filterNodesByHealth(nodes, health, areChecksExpired),
          places,
          query,
        );
  }, [areChecksExpired, health, nodes, placeSummaries, places, query]);

  // The list keeps its window of about three screens, and would mount all of it before painting.
  const isSwitchingSegment = useDeferredValue(segment) !== segment;
  return isSwitchingSegment ? rows.slice(0, FIRST_PAINT_ROW_COUNT) : rows;
}
