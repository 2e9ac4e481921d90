import { networkInterfaces } from 'node:os';
import type {
  InterfaceAddress,
  NetworkSnapshot,
  NetworkTransport,
} from '../../src/types';

/** Node reports no link type, so it is inferred from the conventional interface names. */
function inferTransport(interfaceName: string): NetworkTransport {
  if (/^(u?tun|wg|tailscale)/.test(interfaceName)) {
    return 'vpn';
  }
  return interfaceName.startsWith('wl') ? 'wifi' : 'ethernet';
}

export function readNodeNetworkSnapshot(): NetworkSnapshot {
  const interfaces = Object.entries(networkInterfaces()).flatMap(
    ([name, addresses = []]) =>
      addresses
        .filter(({ internal }) => !internal)
        .map(({ address, cidr }): InterfaceAddress => ({
          name,
          address,
          prefixLength: Number(cidr?.split('/')[1]),
          transport: inferTransport(name),
        })),
  );
  const primaryInterface = interfaces.find(
    ({ transport }) => transport !== 'vpn',
  );
  return {
    transport: primaryInterface?.transport ?? 'none',
    wifiName: null,
    interfaces,
  };
}
