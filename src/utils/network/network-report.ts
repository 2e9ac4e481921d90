import type {
  InterfaceAddress,
  NetworkReport,
  NetworkSnapshot,
} from '../../types';
import { getMeshStatus, listTunnelAddresses } from '../mesh-status';
import { formatSubnet, isIpv6Address, isLinkLocalAddress } from './ip-subnet';
import { getKnownWifiName, listLanInterfaces } from './local-network';

// A LAN without an uplink is not the default route, yet it is the network to report.
const CONNECTIONS_BY_PRIORITY = ['wifi', 'ethernet', 'cellular'] as const;
// DHCPv6 assigns single addresses, which name no subnet.
const IPV6_HOST_PREFIX_LENGTH = 128;

function getConnection({
  interfaces,
  transport,
}: NetworkSnapshot): NetworkReport['connection'] {
  return (
    CONNECTIONS_BY_PRIORITY.find(connection =>
      interfaces.some(entry => entry.transport === connection),
    ) ?? (transport === 'vpn' ? 'other' : transport)
  );
}

function listSubnets(interfaces: readonly InterfaceAddress[]): string[] {
  const subnets = interfaces
    .filter(
      ({ address, prefixLength }) =>
        !isLinkLocalAddress(address) && prefixLength < IPV6_HOST_PREFIX_LENGTH,
    )
    .map(({ address, prefixLength }) => formatSubnet(address, prefixLength));
  return moveToEnd([...new Set(subnets)], isIpv6Address);
}

function moveToEnd(
  values: readonly string[],
  isLast: (value: string) => boolean,
): string[] {
  return [...values.filter(value => !isLast(value)), ...values.filter(isLast)];
}

/** Routable before link-local addresses, and IPv4 before IPv6 within each. */
export function sortAddresses(addresses: readonly string[]): string[] {
  return moveToEnd(
    moveToEnd([...new Set(addresses)], isIpv6Address),
    isLinkLocalAddress,
  );
}

export function createNetworkReport(network: NetworkSnapshot): NetworkReport {
  const connection = getConnection(network);
  const lanInterfaces = listLanInterfaces(network);
  const interfaces =
    connection === 'cellular'
      ? network.interfaces.filter(({ transport }) => transport === 'cellular')
      : lanInterfaces;
  const addresses = sortAddresses(interfaces.map(({ address }) => address));
  return {
    connection,
    wifiName: getKnownWifiName(network),
    subnets: listSubnets(lanInterfaces),
    ipv4Addresses: addresses.filter(address => !isIpv6Address(address)),
    ipv6Addresses: addresses.filter(isIpv6Address),
    meshStatus: getMeshStatus(network.interfaces),
    tunnelAddresses: sortAddresses(listTunnelAddresses(network.interfaces)),
  };
}

export function isLanConnection({ connection }: NetworkReport): boolean {
  return connection === 'wifi' || connection === 'ethernet';
}

export function isWifiNameMissing({
  connection,
  wifiName,
}: NetworkReport): boolean {
  return connection === 'wifi' && wifiName === null;
}

/** True when DHCP failed, and the phone gave itself an address in 169.254.0.0/16. */
export function hasSelfAssignedAddress({
  ipv4Addresses,
}: NetworkReport): boolean {
  return ipv4Addresses.length > 0 && ipv4Addresses.every(isLinkLocalAddress);
}

/** Equal for two snapshots of one network. Omits IPv6 addresses, which rotate for privacy. */
export function getNetworkIdentity(network: NetworkSnapshot): string {
  const { connection, wifiName, subnets, ipv4Addresses } =
    createNetworkReport(network);
  return JSON.stringify([connection, wifiName, subnets[0], ipv4Addresses]);
}
