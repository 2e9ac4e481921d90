import type { FleetNode, SavedShellHost, ShellHostPrefill } from '../../types';
import { parseHostInput } from '../host-input';

function normalizeAddress(address: string | null): string | undefined {
  const target = parseHostInput(address ?? '');
  return typeof target === 'string' ? undefined : target.host;
}

/** Null for a node without a shell. A desktop need not report `sshPort`, so computers count too. */
export function getShellHostPrefill(node: FleetNode): ShellHostPrefill | null {
  const lanAddress = normalizeAddress(node.lanAddress);
  const meshAddress = normalizeAddress(node.meshAddress);
  const address = lanAddress ?? meshAddress;
  const isComputer = node.kind === 'mac' || node.kind === 'server';
  if (!address || (node.sshPort === null && !isComputer)) {
    return null;
  }
  return {
    label: node.name,
    address,
    meshAddress: lanAddress && meshAddress,
    port: node.sshPort ?? undefined,
  };
}

function isLanAddressUsedElsewhere(
  node: FleetNode,
  fleets: readonly (readonly FleetNode[])[],
): boolean {
  return fleets.some(nodes => {
    const isOwnFleet = nodes.includes(node);
    return nodes.some(
      other =>
        other.lanAddress === node.lanAddress &&
        !(isOwnFleet && other.placeId === node.placeId),
    );
  });
}

/**
 * A mesh address identifies one machine. Sites reuse LAN addresses, so a reused one matches only
 * a host that is saved under the node's name. `fleets` holds the nodes of each desktop.
 */
export function findShellHostForNode(
  savedHosts: readonly SavedShellHost[],
  node: FleetNode,
  fleets: readonly (readonly FleetNode[])[],
): SavedShellHost | undefined {
  const lanAddress = normalizeAddress(node.lanAddress);
  const meshAddress = normalizeAddress(node.meshAddress);
  const candidates = savedHosts.filter(
    host => node.sshPort === null || host.port === node.sshPort,
  );
  const meshMatch = candidates.find(
    host => host.meshAddress === meshAddress || host.address === meshAddress,
  );
  const lanMatches = candidates.filter(
    host => host.address === lanAddress && !(meshAddress && host.meshAddress),
  );
  return (
    meshMatch ??
    lanMatches.find(host => host.label === node.name) ??
    (isLanAddressUsedElsewhere(node, fleets) ? undefined : lanMatches[0])
  );
}
