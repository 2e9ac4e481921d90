import type { NetworkTransport, TcpFailure } from './phone-network';
import type { IsoTime } from './records';

/** `mesh` is a tunnel in the shared address space; `vpn` is any other tunnel. */
export type MeshStatus = 'tailscale' | 'mesh' | 'vpn' | 'off';

export interface NetworkReport {
  connection: Exclude<NetworkTransport, 'vpn'> | 'none';
  wifiName: string | null;
  /** CIDR notation, IPv4 first. */
  subnets: string[];
  ipv4Addresses: string[];
  ipv6Addresses: string[];
  meshStatus: MeshStatus;
  tunnelAddresses: string[];
}

export interface PortProbe {
  port: number;
  outcome: 'open' | TcpFailure;
  /** Null unless the host accepted or refused the connection. */
  latencyMs: number | null;
}

export interface PortReport {
  host: string;
  /** The number of ports requested; `probes` holds those that have finished. */
  portCount: number;
  probes: PortProbe[];
}

/** A DNS-SD service whose text is bounded and whose hosts are valid. */
export interface DiscoveredService {
  type: string;
  name: string;
  hostName: string | null;
  /** Most useful first. */
  addresses: string[];
  port: number;
  txt: [key: string, value: string][];
}

export interface DiscoveryReport {
  services: DiscoveredService[];
  searchedTypes: string[];
  failedTypes: string[];
  /** Whether more services answered than a report holds. */
  isTruncated: boolean;
}

export type ScanReport =
  | { kind: 'network'; payload: NetworkReport }
  | { kind: 'discovery'; payload: DiscoveryReport }
  | { kind: 'ports'; payload: PortReport };

export type ScanResult = ScanReport & {
  id: string;
  /** The host, Wi-Fi name or subnet; empty for a network that has neither. */
  target: string;
  at: IsoTime;
};

type ScanInterruption = 'stopped' | 'background' | 'networkChanged';

export type ScanStatus = 'running' | 'complete' | ScanInterruption;

export interface ScanState<Result> {
  status: ScanStatus;
  result: Result;
  /** Wall time. */
  startedAtMs: number;
}

export interface SiteTarget {
  nodeId: string;
  host: string;
  ports: number[];
  /** A refusal proves that a device is up, but not that a service is. */
  requiresOpenPort: boolean;
  /** Whether `ports` are the defaults of the node's kind. */
  hasDefaultPorts: boolean;
}

/** The most informative probe of a device whose check has finished. */
export interface SiteProbe extends PortProbe {
  target: SiteTarget;
}

export interface SiteReport {
  targetCount: number;
  /** Nodes without a usable LAN address, which are not probed. */
  unaddressedNodeIds: ReadonlySet<string>;
  probesByNodeId: ReadonlyMap<string, SiteProbe>;
}
