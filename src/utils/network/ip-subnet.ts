import ipaddr from 'ipaddr.js';

export function isIpv6Address(address: string): boolean {
  return address.includes(':');
}

/** False for a malformed `address` or `cidr`, and for different address families. */
export function isAddressInSubnet(address: string, cidr: string): boolean {
  if (isIpv6Address(address) !== isIpv6Address(cidr)) {
    return false;
  }
  // `ipaddr.parseCIDR` throws and catches an IPv6 error for every IPv4 subnet, which is slow.
  const family = isIpv6Address(cidr) ? ipaddr.IPv6 : ipaddr.IPv4;
  try {
    return family.parse(address).match(family.parseCIDR(cidr.trim()));
  } catch {
    return false;
  }
}

export function isIpAddress(host: string): boolean {
  return ipaddr.isValid(host);
}

function getAddressRange(host: string) {
  return isIpAddress(host) ? ipaddr.process(host).range() : null;
}

export function isLinkLocalAddress(address: string): boolean {
  return getAddressRange(address) === 'linkLocal';
}

/** Whether a connection to `host` would reach the phone itself. */
export function isSelfHost(host: string): boolean {
  const range = getAddressRange(host);
  return (
    host === 'localhost' || range === 'loopback' || range === 'unspecified'
  );
}

/** The network that holds `address`, such as `10.0.4.0/22` for 10.0.5.9 and 22. */
export function formatSubnet(address: string, prefixLength: number): string {
  const family = isIpv6Address(address) ? ipaddr.IPv6 : ipaddr.IPv4;
  const network = family.networkAddressFromCIDR(`${address}/${prefixLength}`);
  return `${network}/${prefixLength}`;
}

export function formatSubnetMask(ipv4Cidr: string): string {
  const [, prefixLength] = ipaddr.IPv4.parseCIDR(ipv4Cidr);
  return ipaddr.IPv4.subnetMaskFromPrefixLength(prefixLength).toString();
}
