import {
  createNetworkReport,
  getMeshStatus,
  getNetworkIdentity,
  hasSelfAssignedAddress,
  isMeshUp,
  isWifiNameMissing,
} from '../../../src/utils';
import { buildInterface, buildWifiNetwork } from '../../support/scans';

test.each([
  ['rmnet_data2', 'cellular', ['100.95.1.2/29'], 'off'],
  ['en0', 'wifi', ['100.70.1.2/24'], 'off'],
  ['tun0', 'vpn', ['100.87.1.2/32', 'fd7a:115c:a1e0::1/128'], 'tailscale'],
  ['tun0', 'vpn', ['100.87.1.2/32'], 'mesh'],
  ['tun0', 'vpn', ['10.8.0.2/24'], 'vpn'],
  ['utun4', 'other', ['fd7a:115c:a1e0::1/48'], 'tailscale'],
  ['utun4', 'other', ['100.87.1.2/32'], 'mesh'],
  ['utun4', 'other', ['10.8.0.2/32'], 'vpn'],
  ['utun0', 'other', ['fe80::1/64', 'fd12::1/64'], 'off'],
  ['utun0', 'other', ['169.254.3.4/16', '192.0.0.2/32'], 'off'],
  ['ipsec0', 'vpn', ['100.87.1.2/32'], 'off'],
])(
  '%s (%s) with %j has mesh status %s',
  (name, transport, cidrs, expectedStatus) => {
    const interfaces = cidrs.map(cidr => buildInterface(name, cidr, transport));

    expect(getMeshStatus(interfaces)).toBe(expectedStatus);
    expect(isMeshUp(interfaces)).toBe(expectedStatus !== 'off');
  },
);

test('reports subnets and addresses, routable ones first', () => {
  const network = buildWifiNetwork(
    'Staff',
    'fe80::1/64',
    '2001:db8:0:1::9/64',
    '2001:db8:0:1::a/128',
    '10.0.5.9/22',
  );

  expect(createNetworkReport(network)).toMatchObject({
    subnets: ['10.0.4.0/22', '2001:db8:0:1::/64'],
    ipv4Addresses: ['10.0.5.9'],
    ipv6Addresses: ['2001:db8:0:1::9', '2001:db8:0:1::a', 'fe80::1'],
  });
});

test('treats <unknown ssid> as a missing name', () => {
  const report = createNetworkReport(
    buildWifiNetwork('<unknown ssid>', '10.0.5.9/22'),
  );

  expect(report.wifiName).toBeNull();
  expect(isWifiNameMissing(report)).toBe(true);
});

test('reports a Wi-Fi without an uplink instead of the cellular default route', () => {
  const report = createNetworkReport({
    transport: 'cellular',
    wifiName: 'Staff',
    interfaces: [
      buildInterface('rmnet0', '100.95.1.2/29', 'cellular'),
      buildInterface('wlan0', '10.0.5.9/22', 'wifi'),
    ],
  });

  expect(report).toMatchObject({
    connection: 'wifi',
    ipv4Addresses: ['10.0.5.9'],
  });
});

test.each([
  [['169.254.7.9/16'], true],
  [['169.254.7.9/16', '10.0.5.9/22'], false],
  [['2001:db8::9/64'], false],
])('%j is self-assigned: %s', (cidrs, expected) => {
  expect(
    hasSelfAssignedAddress(
      createNetworkReport(buildWifiNetwork('Staff', ...cidrs)),
    ),
  ).toBe(expected);
});

test('a rotated IPv6 address keeps the network identity', () => {
  const [identityBefore, identityAfter] = [
    '2001:db8::1/64',
    '2001:db8::2/64',
  ].map(cidr =>
    getNetworkIdentity(buildWifiNetwork('Staff', '10.0.5.9/22', cidr)),
  );

  expect(identityAfter).toBe(identityBefore);
});
