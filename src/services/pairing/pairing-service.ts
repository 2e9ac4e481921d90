import * as v from 'valibot';
import type { PairedHost, PairingOffer, Phone } from '../../types';
import {
  DesktopError,
  idSchema,
  nameSchema,
  parseDesktopUrl,
  parseReply,
} from '../../utils';
import type { ClientPool } from '../desktop/client-pool-service';
import {
  deriveDeviceKey,
  DEVICE_KEY_SEED_BYTES,
  saveDeviceKey,
} from '../desktop/device-key-service';

const desktopUrlSchema = v.pipe(
  v.string(),
  v.startsWith('https://'),
  v.transform(parseDesktopUrl),
  v.string(),
);

const hostSchema = v.object({
  // The id is used as an object key, so it must not name an inherited property.
  id: v.pipe(
    idSchema,
    v.check(id => !(id in Object.prototype)),
  ),
  name: nameSchema,
  lanUrl: desktopUrlSchema,
  meshUrl: v.nullish(desktopUrlSchema, null),
  certPinSha256: v.string(),
});

export interface PairingService {
  /** Registers a new device key with the desktop and saves it in the keychain. */
  requestPairing(offer: PairingOffer): Promise<PairedHost>;
}

export function createPairingService(
  phone: Phone,
  clients: ClientPool,
): PairingService {
  // A used code is accepted again only with the same key, so a retry must reuse it.
  const unsavedSeedByPin = new Map<string, Uint8Array>();

  async function requestPairing(offer: PairingOffer): Promise<PairedHost> {
    const seed =
      unsavedSeedByPin.get(offer.certPinSha256) ??
      phone.device.getRandomBytes(DEVICE_KEY_SEED_BYTES);
    unsavedSeedByPin.set(offer.certPinSha256, seed);
    const key = deriveDeviceKey(seed);
    const body = JSON.stringify({
      code: offer.code,
      publicKey: key.publicKey,
      deviceName: phone.device.getName(),
    });
    const envelope = parseReply(
      await clients
        .createPairingClient(offer, key)
        .request({ method: 'POST', path: '/pair', body }),
    );
    const host = v.safeParse(hostSchema, envelope.host);
    if (!envelope.licenceActive) {
      throw new DesktopError('licenceInactive');
    }
    if (!host.success) {
      throw new DesktopError('invalidReply');
    }
    if (host.output.certPinSha256 !== offer.certPinSha256) {
      throw new DesktopError('pinMismatch');
    }
    await saveDeviceKey(phone.secrets, key);
    unsavedSeedByPin.delete(offer.certPinSha256);
    const pairedAt = new Date(phone.clock.getWallTimeMs()).toISOString();
    return {
      ...host.output,
      deviceKeyId: key.id,
      licenceActive: true,
      permissions: envelope.permissions,
      pairedAt,
      lastSeenAt: pairedAt,
      pairingLoss: null,
    };
  }

  return { requestPairing };
}
