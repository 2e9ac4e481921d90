import { MAX_PORTS_PER_SCAN } from '../../constants';
import type { FleetNode, SiteProbe, SiteTarget } from '../../types';
import { parseHostInput } from '../host-input';
import { isSelfHost } from '../network/ip-subnet';
import { isProbeAnswered } from './port-report';

function getDefaultPorts({ kind, sshPort }: FleetNode): number[] {
  switch (kind) {
    case 'mac':
      return [sshPort ?? 22, 5900];
    case 'server':
      return [sshPort ?? 22, 443];
    case 'service':
      return [443, 80];
    case 'device':
      return [sshPort ?? 80, 443];
  }
}

/** Null for a node without a LAN address that the phone can use. */
export function getSiteTarget(node: FleetNode): SiteTarget | null {
  const address = parseHostInput(node.lanAddress ?? '');
  if (typeof address === 'string' || isSelfHost(address.host)) {
    return null;
  }
  const addressPorts = address.port === null ? [] : [address.port];
  const knownPorts = node.probePorts?.length ? node.probePorts : addressPorts;
  const hasDefaultPorts = knownPorts.length === 0;
  const ports = new Set(hasDefaultPorts ? getDefaultPorts(node) : knownPorts);
  return {
    nodeId: node.id,
    host: address.host,
    ports: [...ports].slice(0, MAX_PORTS_PER_SCAN),
    requiresOpenPort: node.kind === 'service',
    hasDefaultPorts,
  };
}

export function isTargetUp(probe: SiteProbe): boolean {
  return probe.target.requiresOpenPort
    ? probe.outcome === 'open'
    : isProbeAnswered(probe);
}
