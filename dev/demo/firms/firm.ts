import type {
  DesktopData,
  WirePlace,
  WirePowerTarget,
} from '../../../test/desktop';
import type { RoleName } from '../node-roles';

export interface NodeDefinition {
  /** Also the node's id and, with `.local`, its mDNS host name. */
  name: string;
  role: RoleName;
  /** Last octet of the LAN address. */
  hostOctet: number;
  parent?: string;
  meshAddress?: string;
  isDesktop?: boolean;
  /** A problem that the node has from the start. */
  condition?: 'lanUnreachable' | 'probeStopped' | 'warning';
}

export interface SiteDefinition extends Pick<
  WirePlace,
  'id' | 'name' | 'kind'
> {
  wifiName: string;
  /** First three octets of the site's /24. */
  subnetPrefix: string;
  /** Round-trip time from the desktop, which is added to the measured loopback time. */
  latencyMs: number;
  nodes: NodeDefinition[];
  power: (Partial<WirePowerTarget> & Pick<WirePowerTarget, 'id' | 'name'>)[];
}

export interface PastOutage {
  nodeId: string;
  daysAgo: number;
  /** Local hour and minute. */
  startTime: [number, number];
  durationMinutes: number;
  response?: { by: string; note: string };
}

/** One desktop and everything that it monitors. */
export interface Firm {
  desktopId: string;
  desktopName: string;
  desktopLanHost: string;
  desktopMeshHost: string;
  sites: SiteDefinition[];
  pastOutages: PastOutage[];
  buildCurrentIssues?(
    now: number,
  ): Pick<DesktopData, 'incidents' | 'messages' | 'attention'>;
}

export interface FirmNode extends NodeDefinition {
  site: SiteDefinition;
  lanAddress: string;
}

export function getFirmNodes(firm: Firm): FirmNode[] {
  return firm.sites.flatMap(site =>
    site.nodes.map(node => ({
      ...node,
      site,
      lanAddress: `${site.subnetPrefix}.${node.hostOctet}`,
    })),
  );
}

export function getSubnet(site: SiteDefinition): string {
  return `${site.subnetPrefix}.0/24`;
}
