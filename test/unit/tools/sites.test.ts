import {
  getSiteConfidence,
  getSiteTarget,
  isSiteSilent,
  listSiteRows,
  matchSites,
} from '../../../src/utils';
import { buildNode, buildPlace } from '../../desktop/data/row-builders';
import { buildInterface, buildWifiNetwork } from '../../support/scans';

describe('matchSites', () => {
  const sites = [
    buildPlace({
      id: 'A',
      wifiNames: ['Staff', '<unknown ssid>'],
      subnets: ['10.1.0.0/24', 'not a subnet', 'fe80::/64'],
    }),
    buildPlace({
      id: 'B',
      wifiNames: ['Staff'],
      subnets: [' 10.2.0.0/24 ', '2001:db8::/64'],
    }),
    buildPlace({ id: 'C', wifiNames: ['Depot '], subnets: ['192.168.1.0/24'] }),
  ].map(place => ({ hostId: 'host', place }));
  const describeMatches = network =>
    matchSites(sites, network).map(
      ({ place, evidence }) => `${place.id} ${evidence}`,
    );

  test.each([
    ['Staff', '10.2.0.9/24', ['B nameAndSubnet']],
    ['Staff', '10.9.0.9/24', ['A name', 'B name']],
    ['Depot ', '10.1.0.9/24', ['C name']],
    ['Depot', '10.9.0.9/24', []],
    ['staff', '10.9.0.9/24', []],
    ['<unknown ssid>', '10.9.0.9/24', []],
    ['Café', '192.168.1.20/24', ['C subnet']],
    [null, '10.1.0.9/24', ['A subnet']],
    [null, '2001:db8::9/64', ['B subnet']],
    [null, 'fe80::9/64', []],
  ])('%j at %s matches %j', (wifiName, cidr, expectedMatches) => {
    expect(describeMatches(buildWifiNetwork(wifiName, cidr))).toEqual(
      expectedMatches,
    );
  });

  test.each(['cellular', 'vpn', 'other'])(
    'ignores an address on a %s interface',
    transport => {
      const interfaces = [buildInterface('if0', '10.1.0.9/24', transport)];

      expect(
        describeMatches({ transport, wifiName: null, interfaces }),
      ).toEqual([]);
    },
  );
});

test.each([
  ['name', 'Staff', 'confirmed'],
  ['subnet', null, 'likely'],
  ['subnet', 'Café', 'doubtful'],
])(
  '%s evidence on the Wi-Fi %j is %s',
  (evidence, wifiName, expectedConfidence) => {
    expect(getSiteConfidence({ evidence }, wifiName)).toBe(expectedConfidence);
  },
);

describe('getSiteTarget', () => {
  test.each([
    [{ kind: 'server', probePorts: [5432, 5432, 22] }, [5432, 22]],
    [{ kind: 'server', probePorts: [] }, [22, 443]],
    [{ kind: 'server', sshPort: 2222 }, [2222, 443]],
    [{ kind: 'mac' }, [22, 5900]],
    [{ kind: 'device' }, [80, 443]],
    [{ kind: 'service' }, [443, 80]],
    [{ kind: 'service', lanAddress: '10.0.0.5:8123' }, [8123]],
  ])('probes %j on %j', (fields, expectedPorts) => {
    expect(getSiteTarget(buildNode(fields)).ports).toEqual(expectedPorts);
  });

  test.each([
    null,
    '',
    '10.0.0.256',
    '127.0.0.1',
    'localhost',
    '::1',
    '0.0.0.0',
  ])('skips the address %j', lanAddress => {
    expect(getSiteTarget(buildNode({ lanAddress }))).toBeNull();
  });
});

describe('listSiteRows', () => {
  const GATEWAY = { id: 'gateway', outcome: 'open' };

  function evaluateSite(
    devices,
    {
      status = 'complete',
      confidence = 'confirmed',
      areChecksExpired = false,
    } = {},
  ) {
    const nodes = devices.map(buildNode);
    const probesByNodeId = new Map(
      nodes
        .filter(node => node.outcome)
        .map(node => [
          node.id,
          { outcome: node.outcome, target: getSiteTarget(node) },
        ]),
    );
    const scan = {
      status,
      result: { probesByNodeId, unaddressedNodeIds: new Set() },
    };
    return {
      scan,
      rows: listSiteRows(nodes, scan, confidence, areChecksExpired),
    };
  }

  test.each([
    [{ outcome: 'open' }, {}, 'up', null],
    [{ outcome: 'refused' }, {}, 'up', null],
    [
      { outcome: 'refused', kind: 'service', probePorts: [443] },
      {},
      'down',
      'onlyDesktopReaches',
    ],
    [{ outcome: 'refused', kind: 'service' }, {}, 'hostOnly', null],
    [{ outcome: 'timeout' }, {}, 'down', 'onlyDesktopReaches'],
    [{ outcome: 'noRoute', health: 'down' }, {}, 'down', null],
    [{ outcome: 'timeout', reachability: 'viaMesh' }, {}, 'down', null],
    [{ outcome: 'timeout', reachability: 'monitorStopped' }, {}, 'down', null],
    [{ outcome: 'unknownHost' }, {}, 'notChecked', null],
    [{ outcome: 'other' }, {}, 'notChecked', null],
    [{ outcome: 'open', health: 'down' }, {}, 'up', 'desktopCannotReach'],
    [
      { outcome: 'open', health: 'down', reachability: 'up' },
      {},
      'up',
      'desktopReportsDown',
    ],
    [{ outcome: 'open', reachability: 'viaMesh' }, {}, 'up', 'desktopUsesMesh'],
    [
      { outcome: 'open', health: 'down' },
      { areChecksExpired: true },
      'up',
      null,
    ],
    [{ outcome: 'open', health: 'down' }, { confidence: 'likely' }, 'up', null],
    [
      { outcome: 'open', health: 'down' },
      { confidence: 'doubtful' },
      'answers',
      null,
    ],
    [{ outcome: 'timeout' }, { confidence: 'doubtful' }, 'noAnswer', null],
    [{ outcome: 'timeout' }, { status: 'running' }, 'noAnswer', null],
    [{ outcome: 'noRoute' }, { status: 'networkChanged' }, 'noAnswer', null],
    [{ outcome: 'timeout' }, { status: 'background' }, 'noAnswer', null],
    [{}, { status: 'running' }, 'checking', null],
    [{}, { status: 'stopped' }, 'notChecked', null],
  ])(
    '%j with %j is %s, disagreement %s',
    (device, options, verdict, disagreement) => {
      const { rows } = evaluateSite(
        [GATEWAY, { id: 'subject', ...device }],
        options,
      );

      expect(rows.find(row => row.node.id === 'subject')).toMatchObject({
        verdict,
        disagreement,
      });
    },
  );

  test('marks nothing down when nothing answers', () => {
    const { scan, rows } = evaluateSite([
      { id: 'a', outcome: 'timeout' },
      { id: 'b', outcome: 'noRoute' },
    ]);

    expect(isSiteSilent(scan)).toBe(true);
    expect(rows.map(row => row.verdict)).toEqual(['noAnswer', 'noAnswer']);
  });

  test('lists disagreements first, then devices that are down', () => {
    const { rows } = evaluateSite([
      GATEWAY,
      { id: 'agreed-down', outcome: 'timeout', health: 'down' },
      { id: 'disputed', outcome: 'open', health: 'down' },
    ]);

    expect(rows.map(row => row.node.id)).toEqual([
      'disputed',
      'agreed-down',
      'gateway',
    ]);
  });
});
