import type { SiteDefinition } from './firm';

export const ORCHARD_SITE: SiteDefinition = {
  id: 'orchard',
  name: 'Orchard Vets',
  kind: 'client',
  wifiName: 'Orchard Practice',
  subnetPrefix: '10.20.0',
  latencyMs: 17,
  nodes: [
    {
      name: 'orchard-gw',
      role: 'gateway',
      hostOctet: 1,
      meshAddress: '100.84.13.1',
    },
    {
      name: 'orchard-switch',
      role: 'networkDevice',
      hostOctet: 2,
      parent: 'orchard-gw',
    },
    {
      name: 'orchard-ap',
      role: 'networkDevice',
      hostOctet: 3,
      parent: 'orchard-switch',
    },
    {
      name: 'orchard-server',
      role: 'linuxServer',
      hostOctet: 10,
      parent: 'orchard-switch',
      meshAddress: '100.84.13.10',
    },
    {
      name: 'orchard-db',
      role: 'database',
      hostOctet: 11,
      parent: 'orchard-server',
    },
    {
      name: 'orchard-booking',
      role: 'webService',
      hostOctet: 12,
      parent: 'orchard-server',
    },
    {
      name: 'orchard-front-desk',
      role: 'mac',
      hostOctet: 20,
      parent: 'orchard-switch',
    },
    {
      name: 'orchard-surgery',
      role: 'mac',
      hostOctet: 21,
      parent: 'orchard-ap',
    },
    {
      name: 'orchard-printer',
      role: 'printer',
      hostOctet: 50,
      parent: 'orchard-switch',
    },
    {
      name: 'orchard-kennel-cam',
      role: 'camera',
      hostOctet: 51,
      parent: 'orchard-ap',
    },
  ],
  power: [
    {
      id: 'orchard-server-plug',
      kind: 'plug',
      name: 'Server plug',
      protectsNodeIds: ['orchard-server'],
      controllerNodeId: 'orchard-ap',
    },
    {
      id: 'orchard-cam-plug',
      kind: 'plug',
      name: 'Kennel camera plug',
      protectsNodeIds: ['orchard-kennel-cam'],
      controllerNodeId: 'orchard-ap',
    },
  ],
};
