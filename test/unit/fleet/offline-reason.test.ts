import { getOfflineReason } from '../../../src/utils';

const WIFI = {
  name: 'en0',
  address: '192.168.1.20',
  prefixLength: 24,
  transport: 'wifi',
};
const CELLULAR = {
  name: 'pdp_ip0',
  address: '10.64.1.2',
  prefixLength: 32,
  transport: 'cellular',
};
const MESH = {
  name: 'tun0',
  address: '100.87.1.2',
  prefixLength: 32,
  transport: 'vpn',
};

test.each([
  ['no interface', [], { isLocalNetworkDenied: true }, 'noNetwork'],
  ['the mesh off', [WIFI], {}, 'meshOff'],
  ['the mesh on', [WIFI, MESH], {}, 'desktopOff'],
  ['no mesh route', [WIFI], { hasMeshRoute: false }, 'desktopOff'],
  [
    'a denial on Wi-Fi',
    [WIFI],
    { isLocalNetworkDenied: true },
    'localNetworkDenied',
  ],
  [
    'a denial on cellular',
    [CELLULAR],
    { isLocalNetworkDenied: true },
    'meshOff',
  ],
  [
    'a denial and the mesh on',
    [WIFI, MESH],
    { isLocalNetworkDenied: true },
    'desktopOff',
  ],
])('gives the reason for %s', (_name, interfaces, evidence, expectedReason) => {
  const transport = interfaces[0]?.transport ?? 'none';

  const reason = getOfflineReason({
    hasMeshRoute: true,
    isLocalNetworkDenied: false,
    network: { transport, wifiName: null, interfaces },
    ...evidence,
  });

  expect(reason).toBe(expectedReason);
});
