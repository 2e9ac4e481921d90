import type { DISCOVERY_TYPES } from '../../src/constants/discovery-types';
import type { WireNode } from '../../test/desktop';

export const SSH_PORT = 22;

interface NodeRole {
  kind: WireNode['kind'];
  /** Open TCP ports that are not advertised. */
  ports?: number[];
  /** Ports whose packets the node's firewall drops. */
  filteredPorts?: number[];
  /** Advertised DNS-SD types, each with its open TCP port. */
  services?: Partial<Record<(typeof DISCOVERY_TYPES)[number], number>>;
  txt?: Record<string, string>;
}

const NODE_ROLES = {
  gateway: {
    kind: 'device',
    ports: [SSH_PORT, 53],
    services: { '_https._tcp': 443 },
  },
  networkDevice: { kind: 'device', ports: [SSH_PORT, 443] },
  appliance: { kind: 'device', services: { '_http._tcp': 80 } },
  printer: {
    kind: 'device',
    services: {
      '_ipp._tcp': 631,
      '_pdl-datastream._tcp': 9100,
      '_uscan._tcp': 80,
    },
    txt: { ty: 'Colour laser MFP', Color: 'T', Duplex: 'T' },
  },
  camera: { kind: 'device', ports: [80], services: { '_rtsp._tcp': 554 } },
  display: { kind: 'device', services: { '_airplay._tcp': 7000 } },
  mac: { kind: 'mac', services: { '_ssh._tcp': SSH_PORT, '_rfb._tcp': 5900 } },
  linuxServer: {
    kind: 'server',
    ports: [443],
    services: { '_ssh._tcp': SSH_PORT },
  },
  windowsServer: {
    kind: 'server',
    ports: [1433],
    services: { '_smb._tcp': 445, '_rdp._tcp': 3389 },
  },
  database: {
    kind: 'server',
    ports: [443],
    filteredPorts: [3389],
    services: { '_ssh._tcp': SSH_PORT, '_postgresql._tcp': 5432 },
  },
  nas: {
    kind: 'server',
    ports: [SSH_PORT],
    services: { '_smb._tcp': 445, '_nfs._tcp': 2049, '_https._tcp': 5001 },
  },
  webHost: {
    kind: 'service',
    ports: [SSH_PORT, 80],
    services: { '_https._tcp': 443 },
    txt: { path: '/' },
  },
  webService: { kind: 'service', ports: [80, 443] },
  dns: { kind: 'service', ports: [53, 80] },
  automationHub: {
    kind: 'service',
    services: { '_mqtt._tcp': 1883, '_home-assistant._tcp': 8123 },
  },
} satisfies Record<string, NodeRole>;

export type RoleName = keyof typeof NODE_ROLES;

export function getRole(roleName: RoleName): NodeRole {
  return NODE_ROLES[roleName];
}

export function getOpenPorts(roleName: RoleName): number[] {
  const { ports = [], services = {} } = getRole(roleName);
  return [...ports, ...Object.values(services)].sort(
    (first, second) => first - second,
  );
}
