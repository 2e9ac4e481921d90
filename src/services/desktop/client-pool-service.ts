import { base64 } from '@scure/base';
import type { DesktopEndpoint, PairedHost, Phone } from '../../types';
import { DesktopError, PinMismatchError } from '../../utils';
import { createDesktopClient, type DesktopClient } from './desktop-client';
import { loadDeviceKey, type DeviceKey } from './device-key-service';
import { createHttpSender } from './http-exchange';
import { createPinLeases } from './pin-leases';

export type { DesktopClient };

// No key has an all-zero SHA-256 digest.
const UNMATCHABLE_PIN = base64.encode(new Uint8Array(32));

export interface ClientPool {
  /** The one client of this pairing. */
  getClient(host: PairedHost): DesktopClient;
  /** Forgets the client, and with it the private key that it holds in memory. */
  removeClient(host: PairedHost): void;
  createPairingClient(endpoint: DesktopEndpoint, key: DeviceKey): DesktopClient;
  /** Learns the pin at `desktopUrl` from a handshake that the phone refuses. */
  readPresentedPin(desktopUrl: string): Promise<string>;
}

export function createClientPool(
  phone: Phone,
  isPairedPin: (pin: string) => boolean,
): ClientPool {
  const pinLeases = createPinLeases(phone.transport);
  const sendHttp = createHttpSender(phone.transport, pinLeases);
  const sharedOptions = { phone, pinLeases, sendHttp, isPairedPin };
  const clientByKeyId = new Map<string, DesktopClient>();

  return {
    getClient(host) {
      const client =
        clientByKeyId.get(host.deviceKeyId) ??
        createDesktopClient({
          ...sharedOptions,
          endpoint: host,
          loadKey: () => loadDeviceKey(phone.secrets, host.deviceKeyId),
        });
      clientByKeyId.set(host.deviceKeyId, client);
      return client;
    },
    removeClient(host) {
      clientByKeyId.delete(host.deviceKeyId);
    },
    createPairingClient: (endpoint, key) =>
      createDesktopClient({
        ...sharedOptions,
        endpoint,
        loadKey: () => Promise.resolve(key),
      }),
    async readPresentedPin(desktopUrl) {
      try {
        await sendHttp({
          baseUrl: desktopUrl,
          pin: UNMATCHABLE_PIN,
          method: 'GET',
          path: '/',
          createHeaders: () => ({}),
        });
      } catch (error) {
        if (error instanceof PinMismatchError) {
          return error.presentedPin;
        }
        throw error;
      }
      // A reply means that the transport is not enforcing pins.
      throw new DesktopError('unexpected');
    },
  };
}
