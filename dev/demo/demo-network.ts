import type { ResolvedService } from '../../src/types/phone-network';
import type { Route } from '../../test/desktop';
import { getSubnet, type FirmNode, type SiteDefinition } from './firms/firm';
import { getOpenPorts, getRole, SSH_PORT } from './node-roles';
import { DESKTOP_PORT, type RunningFirm } from './start-firm';

// Inside each site's DHCP range, and used by no node.
const PHONE_HOST_OCTET = 174;

/** A loopback port; `refused` for a closed port on a running host; `silent` for no host. */
type AddressResolution = number | 'refused' | 'silent';

interface PhoneLocation {
  /** The site whose Wi-Fi the phone is on, or null when it is at none of them. */
  siteId: string | null;
  isMeshOn: boolean;
}

export interface DemoSite {
  id: string;
  name: string;
  wifiName: string;
  /** CIDR notation. */
  subnet: string;
  phoneAddress: string;
  prefixLength: number;
}

export function describeSite(site: SiteDefinition): DemoSite {
  return {
    id: site.id,
    name: site.name,
    wifiName: site.wifiName,
    subnet: getSubnet(site),
    phoneAddress: `${site.subnetPrefix}.${PHONE_HOST_OCTET}`,
    prefixLength: 24,
  };
}

function findRoute(
  node: FirmNode,
  host: string,
  location?: PhoneLocation,
): Route | null {
  if (host === node.lanAddress || host === `${node.name}.local`) {
    return !location || location.siteId === node.site.id ? 'lan' : null;
  }
  return host === node.meshAddress && (!location || location.isMeshOn)
    ? 'mesh'
    : null;
}

function getListenerPort(
  runningFirm: RunningFirm,
  node: FirmNode,
  route: Route,
): number | null {
  return route === 'lan' && node.condition === 'lanUnreachable'
    ? null
    : runningFirm.getNodePort(node.name);
}

/** `runningFirms` may grow after this call. SSH ports resolve to `sshPort` when it is given. */
export function createDemoNetwork(
  runningFirms: readonly RunningFirm[],
  sshPort?: number,
) {
  function resolvePort(
    runningFirm: RunningFirm,
    node: FirmNode,
    route: Route,
    port: number,
  ): AddressResolution {
    // The API outlives its node's listener, so that no power action can lock a user out of the demo.
    if (node.isDesktop && port === DESKTOP_PORT) {
      return route === 'lan'
        ? runningFirm.server.lanPort
        : runningFirm.server.meshPort;
    }
    const listenerPort = getListenerPort(runningFirm, node, route);
    if (
      listenerPort === null ||
      getRole(node.role).filteredPorts?.includes(port)
    ) {
      return 'silent';
    }
    if (!getOpenPorts(node.role).includes(port)) {
      return 'refused';
    }
    return port === SSH_PORT ? (sshPort ?? listenerPort) : listenerPort;
  }

  return {
    /**
     * Maps a LAN address, mesh address or `.local` name to loopback. Without `location`, every
     * site is in reach, and an address that two sites share means the first desktop's.
     */
    resolveAddress(
      host: string,
      port: number,
      location?: PhoneLocation,
    ): AddressResolution {
      const canonicalHost = host.toLowerCase().replace(/\.$/, '');
      for (const runningFirm of runningFirms) {
        for (const node of runningFirm.nodes) {
          const route = findRoute(node, canonicalHost, location);
          if (route) {
            return resolvePort(runningFirm, node, route, port);
          }
        }
      }
      return 'silent';
    },

    /** The services of one DNS-SD type that the running nodes of a site advertise. */
    getServices(siteId: string, serviceType: string): ResolvedService[] {
      return runningFirms
        .flatMap(runningFirm =>
          runningFirm.nodes.filter(
            node =>
              node.site.id === siteId &&
              getListenerPort(runningFirm, node, 'lan') !== null,
          ),
        )
        .flatMap(node => {
          const { services = {}, txt = {} } = getRole(node.role);
          return Object.entries(services)
            .filter(([type]) => type === serviceType)
            .map(([, port]) => ({
              name: node.name,
              host: `${node.name}.local`,
              port,
              addresses: [node.lanAddress],
              txt,
            }));
        });
    },
  };
}
