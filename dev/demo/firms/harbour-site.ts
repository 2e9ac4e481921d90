import type { SiteDefinition } from './firm';

/** The PDU is behind its own LTE router, so it stays reachable while the gateway is down. */
export const HARBOUR_SITE: SiteDefinition = {
  id: 'harbour',
  name: 'Harbour Dental',
  kind: 'client',
  wifiName: 'Harbour Staff',
  subnetPrefix: '192.168.40',
  latencyMs: 11,
  nodes: [
    {
      name: 'harbour-gw',
      role: 'gateway',
      hostOctet: 1,
      meshAddress: '100.84.12.7',
    },
    {
      name: 'harbour-ap',
      role: 'networkDevice',
      hostOctet: 3,
      parent: 'harbour-gw',
    },
    {
      name: 'harbour-server',
      role: 'windowsServer',
      hostOctet: 10,
      parent: 'harbour-gw',
      meshAddress: '100.84.12.10',
    },
    {
      name: 'harbour-nas',
      role: 'nas',
      hostOctet: 11,
      parent: 'harbour-gw',
      meshAddress: '100.84.12.11',
    },
    {
      name: 'harbour-reception',
      role: 'mac',
      hostOctet: 20,
      parent: 'harbour-gw',
    },
    {
      name: 'harbour-xray',
      role: 'appliance',
      hostOctet: 30,
      parent: 'harbour-gw',
    },
    {
      name: 'harbour-printer',
      role: 'printer',
      hostOctet: 50,
      parent: 'harbour-gw',
    },
    {
      name: 'harbour-lte',
      role: 'networkDevice',
      hostOctet: 250,
      meshAddress: '100.84.12.250',
    },
    {
      name: 'harbour-pdu',
      role: 'appliance',
      hostOctet: 251,
      parent: 'harbour-lte',
    },
  ],
  power: [
    {
      id: 'harbour-ups',
      kind: 'ups',
      name: 'Rack UPS',
      protectsNodeIds: ['harbour-gw', 'harbour-server', 'harbour-nas'],
      batteryPct: 100,
      runtimeMin: 34,
    },
    {
      id: 'harbour-outlet-1',
      kind: 'outlet',
      name: 'Rack PDU outlet 1',
      protectsNodeIds: ['harbour-server'],
      controllerNodeId: 'harbour-pdu',
    },
    {
      id: 'harbour-outlet-2',
      kind: 'outlet',
      name: 'Rack PDU outlet 2',
      protectsNodeIds: ['harbour-gw'],
      controllerNodeId: 'harbour-pdu',
    },
    {
      id: 'harbour-outlet-3',
      kind: 'outlet',
      name: 'Rack PDU outlet 3',
      protectsNodeIds: ['harbour-nas'],
      controllerNodeId: 'harbour-pdu',
    },
  ],
};
