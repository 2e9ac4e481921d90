import {
  compileSearchQuery,
  groupIncidents,
  searchIncidentGroups,
} from '../../../src/utils';
import { buildIncident, buildNode, buildPlace } from '../../desktop';

const places = [buildPlace({ id: 'clinic', name: 'Clínica Norte' })];
const nodes = [
  buildNode({ id: 'router', health: 'down' }),
  buildNode({ id: 'printer', health: 'down', parentId: 'router' }),
  buildNode({ id: 'camera', health: 'down', parentId: 'router' }),
  buildNode({ id: 'nas', placeId: 'clinic', lanAddress: '10.0.0.5' }),
];
const incidents = [
  buildIncident({ id: 'printer', nodeId: 'printer' }),
  buildIncident({ id: 'camera', nodeId: 'camera' }),
  buildIncident({
    id: 'nas',
    nodeId: 'nas',
    title: 'Volume full',
    state: 'acknowledged',
    ackBy: 'Tom',
  }),
];

test.each([
  ['', ['outage router', 'single nas']],
  ['volume', ['single nas']],
  ['clinica nas', ['single nas']],
  ['10.0.0.5', ['single nas']],
  ['tom', ['single nas']],
  ['printer', ['outage router', 'outageMember printer']],
  ['router', ['outage router']],
  ['null', []],
])('the query %j lists %j', (typedText, expectedItems) => {
  const items = searchIncidentGroups(
    groupIncidents(incidents, nodes),
    compileSearchQuery(typedText),
    nodes,
    places,
  );
  expect(
    items.map(({ kind, root, incident }) => `${kind} ${(root ?? incident).id}`),
  ).toEqual(expectedItems);
});
