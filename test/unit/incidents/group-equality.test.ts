import {
  groupIncidents,
  hasSameIncidentGroups,
  upsertRows,
} from '../../../src/utils';
import { buildIncident, buildNode } from '../../desktop';

const router = buildNode({ id: 'router', health: 'down' });
const printer = buildNode({ id: 'printer', parentId: 'router' });
const nas = buildNode({ id: 'nas' });
const nodes = [router, printer, nas];
const incidents = nodes.map(({ id }) => buildIncident({ id, nodeId: id }));
const [, outageMember, singleIncident] = incidents;
const groups = groupIncidents(incidents, nodes);

describe('hasSameIncidentGroups', () => {
  it.each([
    ['a node that is no root changes', { ...nas, health: 'warning' }, true],
    ['a root is renamed', { ...router, name: 'gateway' }, false],
    ['a root recovers', { ...router, health: 'ok', reachability: 'up' }, false],
  ])('when %s', (_description, changedNode, expected) => {
    const nextNodes = upsertRows(nodes, [changedNode]);

    expect(
      hasSameIncidentGroups(groups, groupIncidents(incidents, nextNodes)),
    ).toBe(expected);
  });

  it.each([
    ['an incident of an outage changes', { ...outageMember, title: 'Jam' }],
    ['a single incident changes', { ...singleIncident, title: 'Disk full' }],
    ['an incident is resolved', { ...singleIncident, state: 'resolved' }],
  ])('is false when %s', (_description, changedIncident) => {
    const nextIncidents = upsertRows(incidents, [changedIncident]);

    expect(
      hasSameIncidentGroups(groups, groupIncidents(nextIncidents, nodes)),
    ).toBe(false);
  });
});
