import {
  buildIncident,
  buildNode,
  buildPlace,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';

/** A down router with `dependentCount` down nodes behind it, each with a calling incident. */
export function buildOutageFleet(dependentCount: number) {
  const openedAt = toIsoTime(Date.now() - 12 * MINUTE_MS);
  const nodes = [
    buildNode({ id: 'harbour-gw', placeId: 'harbour', health: 'down' }),
    ...Array.from({ length: dependentCount }, (_, index) =>
      buildNode({
        id: `surgery-${index + 1}`,
        placeId: 'harbour',
        parentId: 'harbour-gw',
        health: 'down',
      }),
    ),
  ];
  return {
    places: [buildPlace({ id: 'harbour', name: 'Harbour Dental' })],
    nodes,
    incidents: nodes.map(({ id }) =>
      buildIncident({
        id: `incident-${id}`,
        nodeId: id,
        title: `${id} unreachable`,
        openedAt,
      }),
    ),
  };
}
