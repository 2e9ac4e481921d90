import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  generateShellKey,
  getShellSecretRef,
  readShellSecret,
  removeOrphanedShellSecrets,
  writeShellSecret,
} from '../../../src/services/shell/shell-secret-service';
import {
  getSshKeygenFingerprint,
  runSshKeygen,
} from '../../support/ssh-keygen';
import { createTestPhone } from '../../support/test-phone';

const SECRET = { authType: 'password', password: ' pässword\n' };
const SECRET_REF = getShellSecretRef('nas');

test('reads back a secret unchanged', async () => {
  const { phone } = createTestPhone();
  await writeShellSecret(phone, SECRET_REF, SECRET);
  expect(await readShellSecret(phone, SECRET_REF)).toEqual(SECRET);
});

test('cannot read a secret while the phone is locked', async () => {
  const { phone, controls } = createTestPhone();
  await writeShellSecret(phone, SECRET_REF, SECRET);
  controls.secrets.setDeviceLocked(true);
  await expect(readShellSecret(phone, SECRET_REF)).rejects.toThrow('locked');
});

test('reads a malformed secret as missing', async () => {
  const { phone } = createTestPhone();
  await phone.secrets.write(SECRET_REF, '{"authType":', 'whenUnlocked');
  expect(await readShellSecret(phone, SECRET_REF)).toBeNull();
});

test('removes only the shell secrets that no host uses', async () => {
  const { phone } = createTestPhone();
  await writeShellSecret(phone, SECRET_REF, SECRET);
  await writeShellSecret(phone, getShellSecretRef('deleted'), SECRET);
  await phone.secrets.write('signing-key', 'value', 'afterFirstUnlock');

  await removeOrphanedShellSecrets(phone, [{ secretRef: SECRET_REF }]);

  expect(await phone.secrets.listNames()).toEqual([SECRET_REF, 'signing-key']);
});

test('generates a key that ssh-keygen reads', () => {
  const key = generateShellKey(createTestPhone().phone);
  const directory = mkdtempSync(path.join(tmpdir(), 'lanward-key-'));
  const file = path.join(directory, 'key');
  writeFileSync(file, key.privateKey, { mode: 0o600 });
  const publicKeyLine = runSshKeygen(['-y', '-f', file]);
  rmSync(directory, { recursive: true });

  expect(key.authorizedKeysLine).toBe(`${publicKeyLine} lanward`);
  expect(key.fingerprint).toBe(getSshKeygenFingerprint(publicKeyLine));
});
