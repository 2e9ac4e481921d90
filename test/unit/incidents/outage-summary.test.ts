import {
  groupIncidents,
  isEveryNodeDown,
  summarizeOutage,
} from '../../../src/utils';
import { buildIncident, buildNode, buildPowerTarget } from '../../desktop';

const formatTime = clockTime => `2027-01-08T${clockTime}:00Z`;

/** A router that failed at 09:29, and a server behind it that failed at 09:30. */
function summarizeRouterOutage({
  router,
  server,
  serverIncident,
  routerIncident,
  ups,
  extraNodes = [],
  extraIncidents = [],
}) {
  const nodes = [
    buildNode({ id: 'router', health: 'down', ...router }),
    buildNode({ id: 'server', health: 'down', parentId: 'router', ...server }),
    ...extraNodes.map(buildNode),
  ];
  const incidents = [
    buildIncident({
      id: 'router-down',
      nodeId: 'router',
      openedAt: formatTime('09:29'),
      ...routerIncident,
    }),
    buildIncident({
      id: 'server-down',
      nodeId: 'server',
      openedAt: formatTime('09:30'),
      ...serverIncident,
    }),
    ...extraIncidents.map(buildIncident),
  ];
  const powerTargets = ups
    ? [
        buildPowerTarget({
          kind: 'ups',
          name: 'Rack UPS',
          protectsNodeIds: ['router'],
          onBatterySince: formatTime('09:08'),
          ...ups,
        }),
      ]
    : [];
  return summarizeOutage(
    groupIncidents(incidents, nodes)[0],
    nodes,
    powerTargets,
  );
}

describe('the likely cause', () => {
  test('is power when the UPS of the root went on battery first', () => {
    expect(summarizeRouterOutage({ ups: {} }).cause).toEqual({
      kind: 'power',
      upsName: 'Rack UPS',
      onBatterySince: formatTime('09:08'),
      failedAt: formatTime('09:29'),
    });
  });

  test.each([
    ['the UPS is on mains', { ups: { onBatterySince: null } }],
    [
      'the UPS went on battery later',
      { ups: { onBatterySince: formatTime('09:30') } },
    ],
    ['the UPS protects another node', { ups: { protectsNodeIds: ['server'] } }],
    ['the power target is not a UPS', { ups: { kind: 'outlet' } }],
    [
      'the time of the failure is unknown',
      { ups: {}, routerIncident: { openedAt: null } },
    ],
  ])('is not power when %s', (_, overrides) => {
    expect(summarizeRouterOutage(overrides).cause.kind).toBe('root');
  });

  test.each([
    ['failed with it', {}],
    [
      'was found down just before it',
      { serverIncident: { openedAt: formatTime('09:28') } },
    ],
    [
      'answers only over the mesh',
      { server: { health: 'warning', reachability: 'viaMesh' } },
    ],
  ])('is the root when the node behind it %s', (_, overrides) => {
    expect(summarizeRouterOutage(overrides).cause).toEqual({
      kind: 'root',
      dependentCount: 1,
    });
  });

  test.each([
    [
      'an incident is hours older than the failure',
      { serverIncident: { openedAt: formatTime('06:00') } },
    ],
    [
      'an incident is on a node that answers',
      { server: { health: 'warning' } },
    ],
    [
      'an incident is on an unmonitored node',
      { server: { reachability: 'monitorStopped' } },
    ],
    [
      'another node behind the root answers',
      { extraNodes: [{ id: 'printer', parentId: 'router' }] },
    ],
    ['the root is part of a cycle', { router: { parentId: 'server' } }],
    ['all incidents are on the root', { serverIncident: { nodeId: 'router' } }],
  ])('is absent when %s', (_, overrides) => {
    expect(summarizeRouterOutage(overrides).cause).toBeNull();
  });
});

describe('the lead incident', () => {
  test.each(['06:00', '10:00'])(
    'is not a warning that the root raised at %s',
    clockTime => {
      const extraIncidents = [
        {
          id: 'fan',
          nodeId: 'router',
          severity: 'warning',
          openedAt: formatTime(clockTime),
        },
      ];
      expect(summarizeRouterOutage({ extraIncidents }).leadIncident.id).toBe(
        'router-down',
      );
    },
  );

  test('is the earliest when the root has none', () => {
    const routerIncident = { nodeId: 'server', openedAt: formatTime('09:45') };
    expect(summarizeRouterOutage({ routerIncident }).leadIncident.id).toBe(
      'server-down',
    );
  });
});

test.each([
  [{ down: 7 }, true],
  [{ down: 7, ok: 1 }, false],
  [{ down: 7, warning: 1 }, false],
  [{ down: 7, unknown: 1 }, false],
  [{}, false],
])('isEveryNodeDown(%j) is %s', (counts, expected) => {
  expect(
    isEveryNodeDown({ down: 0, warning: 0, unknown: 0, ok: 0, ...counts }),
  ).toBe(expected);
});
