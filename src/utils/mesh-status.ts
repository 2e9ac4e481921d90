import ipaddr from 'ipaddr.js';
import type { InterfaceAddress, MeshStatus } from '../types';
import { isAddressInSubnet } from './network/ip-subnet';

const TAILSCALE_SUBNET = 'fd7a:115c:a1e0::/48';
// Mobile carriers use this range too (RFC 6598), so it counts only on a tunnel.
const SHARED_ADDRESS_SUBNET = '100.64.0.0/10';
// Self-assigned and IPv4-over-IPv6 translation addresses, which no VPN hands out.
const SYSTEM_IPV4_SUBNETS = ['169.254.0.0/16', '192.0.0.0/24'];

function isTunnelAddress({ name, address, transport }: InterfaceAddress) {
  // Wi-Fi calling keeps `ipsec*` interfaces up.
  if (name.startsWith('ipsec')) {
    return false;
  }
  if (transport === 'vpn') {
    return true;
  }
  // iOS always has `utun` interfaces for its own services, with IPv6 addresses only.
  const isAssignedIpv4 =
    ipaddr.IPv4.isValid(address) &&
    !SYSTEM_IPV4_SUBNETS.some(subnet => isAddressInSubnet(address, subnet));
  return (
    name.startsWith('utun') &&
    (isAssignedIpv4 || isAddressInSubnet(address, TAILSCALE_SUBNET))
  );
}

export function listTunnelAddresses(
  interfaces: readonly InterfaceAddress[],
): string[] {
  return interfaces.filter(isTunnelAddress).map(({ address }) => address);
}

export function getMeshStatus(
  interfaces: readonly InterfaceAddress[],
): MeshStatus {
  const addresses = listTunnelAddresses(interfaces);
  const hasAddressIn = (subnet: string) =>
    addresses.some(address => isAddressInSubnet(address, subnet));
  if (hasAddressIn(TAILSCALE_SUBNET)) {
    return 'tailscale';
  }
  if (hasAddressIn(SHARED_ADDRESS_SUBNET)) {
    return 'mesh';
  }
  return addresses.length > 0 ? 'vpn' : 'off';
}

/** Whether any tunnel is up that could carry the mesh. */
export function isMeshUp(interfaces: readonly InterfaceAddress[]): boolean {
  return getMeshStatus(interfaces) !== 'off';
}
