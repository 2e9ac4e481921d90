import {
  countFleetHealth,
  getNodeStatus,
  listAncestors,
  listDescendants,
  summarizePlaces,
} from '../../../src/utils';
import { buildNode, buildPlace } from '../../desktop';

test.each([
  ['ok', 'up', false, 'ok'],
  ['warning', 'viaMesh', false, 'warning'],
  ['ok', 'down', false, 'down'],
  ['down', 'monitorStopped', false, 'monitorStopped'],
  ['ok', 'monitorStopped', false, 'monitorStopped'],
  ['ok', 'up', true, 'unknown'],
])(
  'health %s, reachability %s and areChecksExpired %s give %s',
  (health, reachability, areChecksExpired, expectedStatus) => {
    expect(
      getNodeStatus(buildNode({ health, reachability }), areChecksExpired),
    ).toBe(expectedStatus);
  },
);

describe('summarizePlaces', () => {
  test('sorts by worst health, then by attention count', () => {
    const places = [
      ['ok', 9],
      ['unknown', 0],
      ['warning', 1],
      ['down', 0],
      ['warning', 4],
    ].map(([worstHealth, attentionCount]) =>
      buildPlace({
        id: `${worstHealth}${attentionCount}`,
        worstHealth,
        attentionCount,
      }),
    );

    const ids = summarizePlaces(places, countFleetHealth([], false)).map(
      ({ place }) => place.id,
    );

    expect(ids).toEqual(['down0', 'warning4', 'warning1', 'unknown0', 'ok9']);
  });

  test('never rates a place ok while one of its monitors is stopped', () => {
    const node = buildNode({ placeId: 'p', reachability: 'monitorStopped' });

    const [summary] = summarizePlaces(
      [buildPlace({ id: 'p', worstHealth: 'ok' })],
      countFleetHealth([node], false),
    );

    expect(summary.health).toBe('unknown');
  });
});

describe('a topology with a cycle and a missing parent', () => {
  const nodes = Object.entries({
    a: 'c',
    b: 'a',
    c: 'b',
    d: 'c',
    e: 'gone',
  }).map(([id, parentId]) => buildNode({ id, parentId }));
  const listIds = rows => rows.map(row => row.id);

  test('lists each descendant once', () => {
    expect(listIds(listDescendants(nodes, ['a']))).toEqual(['b', 'c', 'd']);
  });

  test.each([
    [3, ['c', 'b', 'a']],
    [4, []],
  ])('lists each ancestor of node %i once', (index, expectedIds) => {
    expect(listIds(listAncestors(nodes, nodes[index]))).toEqual(expectedIds);
  });
});
