import type { FleetNode, Incident, Place } from '../../types';
import type { IncidentGroup } from '../outage-grouping';
import { findRow } from '../row-index';
import { matchesSearchQuery, type SearchQuery } from '../search-query';

/** A card, or a matching incident of the outage whose card precedes it. */
export type IncidentListItem =
  IncidentGroup | { kind: 'outageMember'; incident: Incident };

/** Searches title, node, address, place and acknowledger. An outage's card always stays whole. */
export function searchIncidentGroups(
  groups: readonly IncidentGroup[],
  query: SearchQuery,
  nodes: readonly FleetNode[],
  places: readonly Place[],
): readonly IncidentListItem[] {
  if (query.foldedText === '') {
    return groups;
  }

  function matchesNode(
    node: FleetNode | undefined,
    incident?: Incident,
  ): boolean {
    const place = findRow(places, node?.placeId ?? null);
    const fields = [
      incident?.title,
      incident?.ackBy,
      node?.name,
      node?.lanAddress,
      place?.name,
    ];
    return matchesSearchQuery(fields.join('\n'), query);
  }

  function matchesIncident(incident: Incident): boolean {
    return matchesNode(findRow(nodes, incident.nodeId), incident);
  }

  return groups.flatMap((group): IncidentListItem[] => {
    if (group.kind === 'single') {
      return matchesIncident(group.incident) ? [group] : [];
    }
    const members = group.incidents
      .filter(matchesIncident)
      .map(incident => ({ kind: 'outageMember' as const, incident }));
    return members.length > 0 || matchesNode(group.root)
      ? [group, ...members]
      : [];
  });
}
