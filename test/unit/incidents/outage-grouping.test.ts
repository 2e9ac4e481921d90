import fc from 'fast-check';
import {
  findOutageRoot,
  groupIncidents,
  listAncestors,
} from '../../../src/utils';
import { buildIncident, buildNode } from '../../desktop';

/** "A>b" is node a behind node b; a capital letter marks a down node. */
function buildTopology(description) {
  return description.split(' ').map(link => {
    const [name, parentId = null] = link.split('>');
    const id = name.toLowerCase();
    return buildNode({ id, parentId, health: name === id ? 'ok' : 'down' });
  });
}

function listMembers(group) {
  return group.kind === 'outage' ? group.incidents : [group.incident];
}

function listMemberIds(groups) {
  return groups.map(group => listMembers(group).map(({ id }) => id));
}

function findRootIds(nodes) {
  return Object.fromEntries(
    nodes.map(node => [node.id, findOutageRoot(nodes, node)?.id ?? null]),
  );
}

const arbitraryNodes = fc
  .array(fc.tuple(fc.option(fc.nat(12)), fc.constantFrom('ok', 'down')), {
    minLength: 1,
    maxLength: 12,
    size: 'max',
  })
  .map(rows =>
    rows.map(([parentIndex, health], index) =>
      buildNode({
        id: `n${index}`,
        parentId: parentIndex === null ? null : `n${parentIndex}`,
        health,
      }),
    ),
  );

function assertForAllTopologies(check) {
  fc.assert(fc.property(arbitraryNodes, check), { seed: 1, numRuns: 300 });
}

describe('findOutageRoot', () => {
  test.each([
    ['nothing down', 'a b>a', { a: null, b: null }],
    ['a down leaf', 'a B>a', { a: null, b: 'b' }],
    ['down siblings', 'a B>a C>a', { a: null, b: 'b', c: 'c' }],
    ['a down chain', 'A B>a C>b', { a: 'a', b: 'a', c: 'a' }],
    ['an answering node in between', 'A b>a C>b', { a: 'a', b: 'a', c: 'a' }],
    ['a missing parent', 'A>missing B>a', { a: 'a', b: 'a' }],
    ['a node that is its own parent', 'A>a', { a: 'a' }],
    ['a cycle with a tail', 'A>c C>b B>c', { a: 'b', b: 'b', c: 'b' }],
    ['a tail of a healthy cycle', 'a>b b>a C>a', { a: null, b: null, c: 'c' }],
  ])('handles %s', (_, description, expectedRootIds) => {
    expect(findRootIds(buildTopology(description))).toEqual(expectedRootIds);
  });

  test('never makes a node with a stopped monitor a root', () => {
    const nodes = [
      buildNode({ id: 'a', health: 'down', reachability: 'monitorStopped' }),
      ...buildTopology('B>a'),
    ];
    expect(findRootIds(nodes)).toEqual({ a: null, b: 'b' });
  });

  test('reads each parent link once in a chain of 50,000', () => {
    let readCount = 0;
    const nodes = Array.from({ length: 50_000 }, (_, index) => ({
      id: `n${index}`,
      health: 'down',
      get parentId() {
        readCount += 1;
        return `n${index + 1}`;
      },
    }));
    const roots = new Set(nodes.map(node => findOutageRoot(nodes, node).id));
    expect([...roots]).toEqual(['n49999']);
    expect(readCount).toBe(nodes.length);
  });

  test('does not depend on the order of rows or lookups', () => {
    assertForAllTopologies(nodes => {
      expect(findRootIds([...nodes].reverse())).toEqual(findRootIds(nodes));
    });
  });

  test('gives a node the root of each of its down ancestors', () => {
    assertForAllTopologies(nodes => {
      const rootIds = findRootIds(nodes);
      for (const node of nodes) {
        const downIds = [node, ...listAncestors(nodes, node)]
          .filter(({ health }) => health === 'down')
          .map(({ id }) => id);
        expect(downIds.length > 0 ? downIds : [null]).toContain(
          rootIds[node.id],
        );
        expect(downIds.filter(id => rootIds[id] !== rootIds[node.id])).toEqual(
          [],
        );
      }
    });
  });
});

describe('groupIncidents', () => {
  test.each([
    ['behind one down node', 'A B>a C>a', ['a', 'b', 'c'], [3]],
    ['behind a down node that has no incident', 'A B>a C>a', ['b', 'c'], [2]],
    ['behind a healthy node', 'a B>a C>a', ['b', 'c'], [1, 1]],
    ['behind two down nodes', 'A B>a C D>c', ['a', 'b', 'c', 'd'], [2, 2]],
    ['on one healthy node', 'a', ['a', 'a'], [1, 1]],
    ['without a known node', 'A', [null, null, 'missing'], [1, 1, 1]],
  ])('groups incidents %s', (_, description, nodeIds, expectedSizes) => {
    const incidents = nodeIds.map((nodeId, index) =>
      buildIncident({ id: `i${index}`, nodeId }),
    );
    const groups = groupIncidents(incidents, buildTopology(description));
    expect(groups.map(group => listMembers(group).length)).toEqual(
      expectedSizes,
    );
  });

  test('orders by status, then severity, then newest first', () => {
    const incidents = [
      ['acknowledged', { state: 'acknowledged' }],
      ['warning', { escalating: false, severity: 'warning' }],
      ['older', { escalating: false, openedAt: '2020-01-01T00:00:00Z' }],
      ['undated', { escalating: false, openedAt: null }],
      ['newer', { escalating: false }],
      ['calling', { severity: 'info' }],
    ].map(([id, fields]) => buildIncident({ id, ...fields }));
    expect(listMemberIds(groupIncidents(incidents, [])).flat()).toEqual([
      'calling',
      'newer',
      'older',
      'undated',
      'warning',
      'acknowledged',
    ]);
  });

  test('ranks an outage by its most urgent incident', () => {
    const incidents = [
      buildIncident({ id: 'single', nodeId: 'c', escalating: false }),
      buildIncident({ id: 'root', nodeId: 'a', state: 'acknowledged' }),
      buildIncident({ id: 'calling', nodeId: 'b' }),
    ];
    expect(
      listMemberIds(groupIncidents(incidents, buildTopology('A B>a C'))),
    ).toEqual([['calling', 'root'], ['single']]);
  });

  test('lists each unresolved incident exactly once', () => {
    assertForAllTopologies(nodes => {
      const incidents = nodes.map(({ id }, index) =>
        buildIncident({
          id,
          nodeId: id,
          state: ['open', 'acknowledged', 'resolved'][index % 3],
        }),
      );
      const expectedIds = incidents
        .filter(({ state }) => state !== 'resolved')
        .map(({ id }) => id);
      expect(
        listMemberIds(groupIncidents(incidents, nodes)).flat().sort(),
      ).toEqual(expectedIds.sort());
    });
  });
});
