import * as ed25519 from '@noble/ed25519';
import { sha256, sha512 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { SecretsAdapter } from '../../types';
import { DesktopError } from '../../utils';

export const DEVICE_KEY_SEED_BYTES = 32;
const KEY_ID_BYTES = 16;
const SECRET_NAME_PREFIX = 'device-key.';

export interface DeviceKey {
  id: string;
  seed: Uint8Array;
}

export interface UnsignedRequest {
  method: 'GET' | 'POST' | 'DELETE';
  /** With its query, already percent-encoded. */
  path: string;
  body?: string;
}

/** Hermes has no `crypto.subtle`, so noble's synchronous API needs a SHA-512. */
function getSigner(): typeof ed25519 {
  ed25519.hashes.sha512 = sha512;
  return ed25519;
}

export function deriveDeviceKey(
  seed: Uint8Array,
): DeviceKey & { publicKey: string } {
  const publicKey = getSigner().getPublicKey(seed);
  return {
    id: bytesToHex(sha256(publicKey).slice(0, KEY_ID_BYTES)),
    seed,
    publicKey: base64.encode(publicKey),
  };
}

export function createSignatureHeaders(
  key: DeviceKey,
  { method, path, body = '' }: UnsignedRequest,
  wallTimeMs: number,
): Record<string, string> {
  const timestamp = String(Math.floor(wallTimeMs));
  const signature = getSigner().sign(
    utf8ToBytes(method + path + timestamp + body),
    key.seed,
  );
  return {
    'X-Device-Key-Id': key.id,
    'X-Timestamp': timestamp,
    'X-Signature': base64.encode(signature),
  };
}

function throwKeychainUnavailable(): never {
  throw new DesktopError('keychainUnavailable');
}

export function saveDeviceKey(
  secrets: SecretsAdapter,
  key: DeviceKey,
): Promise<void> {
  return secrets
    .write(
      SECRET_NAME_PREFIX + key.id,
      base64.encode(key.seed),
      'afterFirstUnlock',
    )
    .catch(throwKeychainUnavailable);
}

/** Rejects with `keyMissing` only when the keychain answered that the item does not exist. */
export async function loadDeviceKey(
  secrets: SecretsAdapter,
  id: string,
): Promise<DeviceKey> {
  const seed = await secrets
    .read(SECRET_NAME_PREFIX + id)
    .catch(throwKeychainUnavailable);
  if (seed === null) {
    throw new DesktopError('keyMissing');
  }
  return { id, seed: base64.decode(seed) };
}

export function removeDeviceKey(
  secrets: SecretsAdapter,
  id: string,
): Promise<void> {
  return secrets.remove(SECRET_NAME_PREFIX + id);
}

export async function listDeviceKeyIds(
  secrets: SecretsAdapter,
): Promise<string[]> {
  return (await secrets.listNames())
    .filter(name => name.startsWith(SECRET_NAME_PREFIX))
    .map(name => name.slice(SECRET_NAME_PREFIX.length));
}
