import type { InterfaceAddress, NetworkSnapshot, Phone } from '../../src/types';
import type { DemoSite } from '../demo';

type Address = Pick<InterfaceAddress, 'address' | 'prefixLength'>;

interface NetworkLocation {
  id: string;
  name: string;
  transport: 'wifi' | 'cellular' | 'none';
  wifiName: string | null;
  addresses: Address[];
}

const LINK_LOCAL_ADDRESS = {
  address: 'fe80::1c4e:9aff:fe27:b3d1',
  prefixLength: 64,
};

const MESH_ADDRESSES = [
  { address: '100.84.7.23', prefixLength: 32 },
  { address: 'fd7a:115c:a1e0::4d01:717', prefixLength: 48 },
];

const INTERFACE_NAMES = {
  ios: { wifi: 'en0', cellular: 'pdp_ip0', tunnel: 'utun4' },
  android: { wifi: 'wlan0', cellular: 'rmnet_data2', tunnel: 'tun0' },
};

const OFF_SITE_LOCATIONS: NetworkLocation[] = [
  {
    id: 'cafe',
    name: 'A café',
    transport: 'wifi',
    wifiName: 'Corner Café Guest',
    addresses: [
      { address: '172.20.4.61', prefixLength: 22 },
      LINK_LOCAL_ADDRESS,
    ],
  },
  {
    id: 'cellular',
    name: 'Cellular',
    transport: 'cellular',
    wifiName: null,
    // Carrier-grade NAT shares 100.64.0.0/10 with the mesh, and must not be mistaken for it.
    addresses: [{ address: '100.95.1.2', prefixLength: 29 }],
  },
  {
    id: 'offline',
    name: 'No network',
    transport: 'none',
    wifiName: null,
    addresses: [],
  },
];

export function listLocations(sites: readonly DemoSite[]): NetworkLocation[] {
  const siteLocations = sites.map(
    ({ id, name, wifiName, phoneAddress, prefixLength }): NetworkLocation => ({
      id,
      name,
      transport: 'wifi',
      wifiName,
      addresses: [{ address: phoneAddress, prefixLength }, LINK_LOCAL_ADDRESS],
    }),
  );
  return [...siteLocations, ...OFF_SITE_LOCATIONS];
}

export function buildSnapshot(
  { transport, wifiName, addresses }: NetworkLocation,
  isMeshEnabled: boolean,
  platform: Phone['platform'],
): NetworkSnapshot {
  if (transport === 'none') {
    return { transport, wifiName, interfaces: [] };
  }
  const names = INTERFACE_NAMES[platform];
  const tunnel = {
    name: names.tunnel,
    transport: platform === 'android' ? 'vpn' : 'other',
  } as const;
  return {
    transport,
    wifiName,
    interfaces: [
      ...addresses.map(address => ({
        ...address,
        name: names[transport],
        transport,
      })),
      ...(isMeshEnabled ? MESH_ADDRESSES : []).map(address => ({
        ...address,
        ...tunnel,
      })),
    ],
  };
}
