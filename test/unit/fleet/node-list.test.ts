import fc from 'fast-check';
import {
  compileSearchQuery,
  countAttentionByCategory,
  createNameSorter,
  filterNodesByHealth,
  searchNodes,
  sortWorstFirst,
} from '../../../src/utils';
import { buildAttentionItem, buildNode, buildPlace } from '../../desktop';

const listNames = nodes => nodes.map(node => node.name);

describe('createNameSorter', () => {
  test.each([
    ['numbers by value', ['cam-2', 'cam-10', 'cam-100']],
    ['without regard to case', ['alpha', 'Beta', 'gamma']],
    ['without regard to accents', ['ebano', 'écran', 'edge']],
    ['a prefix first', ['nas', 'nas backup', 'nas-2']],
  ])('sorts %s', (_rule, expectedNames) => {
    const nodes = expectedNames.map(name => buildNode({ name })).reverse();

    expect(listNames(createNameSorter()(nodes))).toEqual(expectedNames);
  });

  test('equals a fresh sort after any additions, removals, renames and moves', () => {
    const nodePool = ['a', 'b', 'c', 'd', 'e'].flatMap(id =>
      ['gw', 'GW', 'db-9', 'db-10'].map(name => buildNode({ id, name })),
    );
    const fleet = fc.uniqueArray(fc.constantFrom(...nodePool), {
      selector: node => node.id,
      maxLength: 5,
    });

    fc.assert(
      fc.property(fc.array(fleet), fleets => {
        const sortByName = createNameSorter();
        fleets.forEach(nodes =>
          expect(sortByName(nodes)).toEqual(createNameSorter()(nodes)),
        );
      }),
      { seed: 1 },
    );
  });

  test('does not read the name of an unchanged node again', () => {
    const getName = jest.fn(() => 'nas');
    const unchangedNode = Object.defineProperty(buildNode(), 'name', {
      get: getName,
    });
    const sortByName = createNameSorter();
    sortByName([unchangedNode]);

    sortByName([buildNode({ name: 'gw' }), unchangedNode]);

    expect(getName).toHaveBeenCalledTimes(1);
  });
});

describe('status order and filter', () => {
  const nodes = [
    buildNode({ name: 'ok' }),
    buildNode({
      name: 'stopped',
      health: 'down',
      reachability: 'monitorStopped',
    }),
    buildNode({ name: 'warning', health: 'warning' }),
    buildNode({ name: 'down', health: 'down' }),
  ];

  test('a stopped monitor sorts as unknown', () => {
    expect(listNames(sortWorstFirst(nodes))).toEqual([
      'down',
      'warning',
      'stopped',
      'ok',
    ]);
  });

  test.each([
    ['down', false, ['down']],
    ['unknown', false, ['stopped']],
    ['ok', true, []],
  ])(
    'the %s filter, with expired checks %s, keeps %j',
    (health, areChecksExpired, expectedNames) => {
      expect(
        listNames(filterNodesByHealth(nodes, health, areChecksExpired)),
      ).toEqual(expectedNames);
    },
  );
});

test.each([
  ['', ['Recepción', 'nas']],
  [' RECEPCION ', ['Recepción']],
  ['10.0.0', ['nas']],
  ['FD7A', ['nas']],
  ['cafe', ['Recepción']],
  ['recep café', ['Recepción']],
  ['cafe nas', []],
  ['.*', []],
])('a search for %j finds %j', (text, expectedNames) => {
  const places = [buildPlace({ id: 'p1', name: 'Café' })];
  const nodes = [
    buildNode({ name: 'Recepción', placeId: 'p1' }),
    buildNode({
      name: 'nas',
      lanAddress: '10.0.0.5',
      meshAddress: 'fd7a:115c::1',
    }),
  ];

  expect(
    listNames(searchNodes(nodes, places, compileSearchQuery(text))),
  ).toEqual(expectedNames);
});

test.each([
  [{}, { approval: 1 }],
  [{ expiresAt: '2027-01-01T00:00:00Z' }, {}],
  [{ kind: 'container', reason: 'highCpu' }, { containerOverLimit: 1 }],
  [{ kind: 'package', reason: 'failing' }, { packageFailing: 1 }],
  [{ kind: 'unknown', reason: 'failing' }, { other: 1 }],
])('the attention item %j counts as %j', (fields, expectedCounts) => {
  const item = buildAttentionItem({ expiresAt: null, ...fields });

  expect(countAttentionByCategory([item], Date.UTC(2027, 0, 2))).toEqual(
    expectedCounts,
  );
});
