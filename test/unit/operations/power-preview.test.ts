import fc from 'fast-check';
import {
  EMPTY_DESKTOP_CACHE,
  getCommandRule,
  getCommandTerms,
  getPowerPreview,
  TABLE_ROW_PARSERS,
} from '../../../src/utils';
import { buildNode, buildPowerTarget } from '../../desktop';

function buildCache(nodes, targets) {
  return {
    ...EMPTY_DESKTOP_CACHE,
    nodes: {
      rows: nodes.map(node => TABLE_ROW_PARSERS.nodes(buildNode(node))),
    },
    power: {
      rows: targets.map(target =>
        TABLE_ROW_PARSERS.power(buildPowerTarget(target)),
      ),
    },
  };
}

const switchOutlet = action => ({
  kind: 'switchPower',
  targetId: 'outlet-1',
  action,
});
const powerCycle = nodeId => ({ kind: 'powerCycle', nodeId });
const listOfflineIds = ({ nodeIds, nodesBehind }) =>
  [...nodeIds, ...nodesBehind.map(node => node.id)].sort();

const NODES = [
  { id: 'gateway' },
  { id: 'switch', parentId: 'gateway' },
  { id: 'pdu', parentId: 'switch' },
  { id: 'router' },
  { id: 'mac', parentId: 'router', isDesktop: true },
  { id: 'nas' },
];

test.each([
  [['nas'], 'pdu', null],
  [['mac'], 'pdu', 'desktop'],
  [['router'], 'pdu', 'desktop'],
  [['pdu'], 'pdu', 'controller'],
  [['gateway'], 'pdu', 'controller'],
  [['gateway'], 'nas', null],
  [['gateway'], undefined, 'possiblyController'],
  [['gateway'], 'removed', 'possiblyController'],
  [['nas'], undefined, null],
])(
  'turning off %j, controlled by %s, has the control loss %s',
  (protectsNodeIds, controllerNodeId, expectedLoss) => {
    const cache = buildCache(NODES, [{ protectsNodeIds, controllerNodeId }]);
    expect(getPowerPreview(switchOutlet('off'), cache).controlLoss).toBe(
      expectedLoss,
    );
  },
);

test.each([
  ['a shared outlet', [{ protectsNodeIds: ['nas', 'pdu'] }], ['nas', 'pdu']],
  ['no known outlet', [], ['nas']],
  [
    'a UPS without actions',
    [{ kind: 'ups', protectsNodeIds: ['nas', 'pdu'] }],
    ['nas'],
  ],
  [
    'only a UPS that can cycle',
    [{ kind: 'ups', actions: ['cycle'], protectsNodeIds: ['nas', 'pdu'] }],
    ['nas', 'pdu'],
  ],
  [
    'two outlets',
    [
      { id: 'a', protectsNodeIds: ['nas', 'mac'] },
      { id: 'b', protectsNodeIds: ['nas', 'pdu'] },
    ],
    ['mac', 'nas', 'pdu'],
  ],
])('a power cycle of a node with %s', (_, targets, expectedIds) => {
  const preview = getPowerPreview(
    powerCycle('nas'),
    buildCache(NODES, targets),
  );
  expect(listOfflineIds(preview)).toEqual(expectedIds);
});

test('a reboot leaves the other nodes of the outlet on', () => {
  const cache = buildCache(NODES, [{ protectsNodeIds: ['switch', 'nas'] }]);
  const preview = getPowerPreview({ kind: 'reboot', nodeId: 'switch' }, cache);
  expect(listOfflineIds(preview)).toEqual(['pdu', 'switch']);
});

test('turning on has no preview', () => {
  const cache = buildCache(NODES, [{ protectsNodeIds: ['mac'] }]);
  expect(getPowerPreview(switchOutlet('on'), cache)).toBeNull();
});

describe('in any topology, including cycles and missing parents', () => {
  const NODE_IDS = Array.from('abcdefgh');
  const nodeIdArbitrary = fc.constantFrom(...NODE_IDS);
  const siteArbitrary = fc
    .record({
      parentIds: fc.tuple(
        ...NODE_IDS.map(() =>
          fc.constantFrom(null, null, 'missing', ...NODE_IDS),
        ),
      ),
      desktopId: fc.option(nodeIdArbitrary),
      outlet: fc.record({
        protectsNodeIds: fc.array(nodeIdArbitrary, {
          minLength: 1,
          maxLength: 3,
        }),
        controllerNodeId: nodeIdArbitrary,
      }),
    })
    .map(({ parentIds, desktopId, outlet }) => {
      const nodes = NODE_IDS.map((id, index) => ({
        id,
        parentId: parentIds[index],
        isDesktop: id === desktopId,
      }));
      return { nodes, outlet, desktopId, cache: buildCache(nodes, [outlet]) };
    });
  const assertForAllSites = check =>
    fc.assert(fc.property(siteArbitrary, check), { seed: 1, numRuns: 300 });

  /** The reference: walks up from the node, where the app walks down from the outlet. */
  function dependsOnOutlet({ nodes, outlet }, nodeId) {
    const path = [nodeId];
    while (path.length <= nodes.length) {
      path.push(nodes.find(node => node.id === path.at(-1))?.parentId);
    }
    return path.some(id => outlet.protectsNodeIds.includes(id));
  }

  test('each node that depends on the outlet is listed exactly once', () => {
    assertForAllSites(site => {
      expect(
        listOfflineIds(getPowerPreview(switchOutlet('off'), site.cache)),
      ).toEqual(NODE_IDS.filter(id => dependsOnOutlet(site, id)));
    });
  });

  test('the warning appears exactly when the desktop or the controller depends on the outlet', () => {
    assertForAllSites(site => {
      const { controlLoss } = getPowerPreview(switchOutlet('off'), site.cache);
      expect(controlLoss !== null).toBe(
        dependsOnOutlet(site, site.desktopId) ||
          dependsOnOutlet(site, site.outlet.controllerNodeId),
      );
    });
  });

  test("a node's power cycle has the same terms as a cycle of its outlet", () => {
    assertForAllSites(({ outlet, cache }) => {
      expect(
        getCommandTerms(powerCycle(outlet.protectsNodeIds.at(-1)), cache),
      ).toBe(getCommandTerms(switchOutlet('cycle'), cache));
    });
  });

  test("a node's power cycle excludes a cycle of the outlet exactly when the outlet feeds it", () => {
    assertForAllSites(({ outlet, cache }) => {
      const outletKeys = getCommandRule(
        switchOutlet('cycle'),
        cache,
        0,
      ).exclusionKeys;
      const nodeKeys = getCommandRule(powerCycle('a'), cache, 0).exclusionKeys;
      expect(nodeKeys.some(key => outletKeys.includes(key))).toBe(
        outlet.protectsNodeIds.includes('a'),
      );
    });
  });

  test('the terms do not depend on health or on the order of rows', () => {
    assertForAllSites(({ nodes, outlet, cache }) => {
      const downNodes = nodes
        .map(node => ({ ...node, health: 'down' }))
        .reverse();
      expect(
        getCommandTerms(switchOutlet('off'), buildCache(downNodes, [outlet])),
      ).toBe(getCommandTerms(switchOutlet('off'), cache));
    });
  });
});
