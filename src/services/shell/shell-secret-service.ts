import * as v from 'valibot';
import type {
  Phone,
  SavedShellHost,
  ShellSecret,
  ShellUserKey,
} from '../../types';
import { encodeEd25519Key } from './ed25519-key-encoding';
import { createUserKey } from './public-key';

const SECRET_REF_PREFIX = 'shell.';
const ED25519_SEED_LENGTH = 32;

type PhoneSecrets = Pick<Phone, 'secrets'>;

const storedSecretSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('authType', [
    v.object({ authType: v.literal('password'), password: v.string() }),
    v.object({
      authType: v.literal('key'),
      key: v.object({
        privateKey: v.string(),
        authorizedKeysLine: v.string(),
        fingerprint: v.string(),
      }),
    }),
  ]),
);

/** Generates an Ed25519 key. It needs no terminal page. */
export function generateShellKey(phone: Pick<Phone, 'device'>): ShellUserKey {
  const seed = phone.device.getRandomBytes(ED25519_SEED_LENGTH);
  return createUserKey(encodeEd25519Key(seed));
}

export function getShellSecretRef(hostId: string): string {
  return SECRET_REF_PREFIX + hostId;
}

export function writeShellSecret(
  phone: PhoneSecrets,
  secretRef: string,
  secret: ShellSecret,
): Promise<void> {
  return phone.secrets.write(secretRef, JSON.stringify(secret), 'whenUnlocked');
}

/** Resolves null for a missing or malformed item. Rejects when the keychain cannot be read. */
export async function readShellSecret(
  phone: PhoneSecrets,
  secretRef: string,
): Promise<ShellSecret | null> {
  const result = v.safeParse(
    storedSecretSchema,
    await phone.secrets.read(secretRef),
  );
  return result.success ? result.output : null;
}

export function removeShellSecret(
  phone: PhoneSecrets,
  secretRef: string,
): Promise<void> {
  return phone.secrets.remove(secretRef);
}

/** Removes the secrets of hosts that no longer exist. On iOS they outlive a reinstall. */
export async function removeOrphanedShellSecrets(
  phone: PhoneSecrets,
  savedHosts: readonly SavedShellHost[],
): Promise<void> {
  const usedRefs = new Set(savedHosts.map(host => host.secretRef));
  const orphanedRefs = (await phone.secrets.listNames()).filter(
    name => name.startsWith(SECRET_REF_PREFIX) && !usedRefs.has(name),
  );
  await Promise.all(orphanedRefs.map(name => removeShellSecret(phone, name)));
}
