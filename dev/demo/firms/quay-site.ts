import type { SiteDefinition } from './firm';

export const QUAY_SITE: SiteDefinition = {
  id: 'quay',
  name: 'Quay Workshop',
  kind: 'site',
  wifiName: 'Quay Workshop',
  subnetPrefix: '192.168.10',
  latencyMs: 2,
  nodes: [
    {
      name: 'quay-gw',
      role: 'gateway',
      hostOctet: 1,
      meshAddress: '100.84.20.1',
    },
    {
      name: 'quay-mac',
      role: 'mac',
      hostOctet: 5,
      parent: 'quay-gw',
      meshAddress: '100.84.20.5',
      isDesktop: true,
    },
    {
      name: 'quay-ap',
      role: 'networkDevice',
      hostOctet: 103,
      parent: 'quay-gw',
    },
    {
      name: 'quay-nas',
      role: 'nas',
      hostOctet: 110,
      parent: 'quay-gw',
      meshAddress: '100.84.20.110',
    },
    {
      name: 'quay-laser-cutter',
      role: 'appliance',
      hostOctet: 130,
      parent: 'quay-ap',
    },
    {
      name: 'quay-printer',
      role: 'printer',
      hostOctet: 150,
      parent: 'quay-gw',
    },
  ],
  power: [
    {
      id: 'quay-nas-plug',
      kind: 'plug',
      name: 'Shelf plug',
      protectsNodeIds: ['quay-nas'],
      controllerNodeId: 'quay-ap',
    },
  ],
};
