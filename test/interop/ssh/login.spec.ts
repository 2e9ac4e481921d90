import { expect } from '@playwright/test';
import { generateShellKey } from '../../../src/services/shell/shell-secret-service';
import {
  generateSshKey,
  getSshKeygenFingerprint,
} from '../../support/ssh-keygen';
import { DAEMONS, test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

async function getRemoteUsername(client, host) {
  const connection = await client.connect(host);
  return (await connection.exec({ command: 'printf %s "$USER"' })).stdout;
}

for (const { name, startMethod } of DAEMONS) {
  test.describe(name, () => {
    test('logs in with a password', async ({ client, servers }) => {
      const server = await servers[startMethod]();
      const host = await client.saveHost(server);
      expect(await getRemoteUsername(client, host)).toBe(server.username);
    });

    test('reports a wrong password', async ({ client, servers }) => {
      const host = await client.saveHost({
        ...(await servers[startMethod]()),
        password: 'wrong',
      });
      expect(await captureFailure(client.connect(host))).toEqual({
        kind: 'authenticationFailed',
        hostId: host.id,
      });
    });

    test('logs in with a generated key', async ({ client, servers }) => {
      const server = await servers[startMethod]();
      const key = generateShellKey(client.phone);
      server.authorizeKey(key.authorizedKeysLine);
      const host = await client.saveHost(server, {
        secret: { authType: 'key', key },
      });
      expect(await getRemoteUsername(client, host)).toBe(server.username);
    });

    for (const keyType of ['ed25519', 'rsa', 'ecdsa', 'ecdsa -b 521']) {
      for (const passphrase of ['', 'pass phrase ñ']) {
        test(`logs in with a pasted ${keyType} key ${passphrase ? 'with' : 'without'} a passphrase`, async ({
          client,
          servers,
        }) => {
          const server = await servers[startMethod]();
          const { privateKey, publicKeyLine } = generateSshKey(
            `-t ${keyType}`,
            passphrase,
          );
          server.authorizeKey(publicKeyLine);

          const { key } = await client.engine.importKey(privateKey, passphrase);
          const host = await client.saveHost(server, {
            secret: { authType: 'key', key },
          });

          expect(key.authorizedKeysLine).toBe(publicKeyLine);
          expect(key.fingerprint).toBe(getSshKeygenFingerprint(publicKeyLine));
          expect(await getRemoteUsername(client, host)).toBe(server.username);
        });
      }
    }
  });
}

const SUPPORTED_CONFIGURATIONS = [
  ['KexAlgorithms curve25519-sha256@libssh.org'],
  ['KexAlgorithms ecdh-sha2-nistp256'],
  ['KexAlgorithms ecdh-sha2-nistp384'],
  ['KexAlgorithms ecdh-sha2-nistp521'],
  ['KexAlgorithms diffie-hellman-group14-sha256'],
  ['KexAlgorithms diffie-hellman-group16-sha512'],
  ['Ciphers aes256-ctr', 'MACs hmac-sha2-256'],
  ['Ciphers aes256-ctr', 'MACs hmac-sha2-512'],
  ['Ciphers aes256-ctr', 'MACs hmac-sha2-256-etm@openssh.com'],
  ['Ciphers aes256-ctr', 'MACs hmac-sha2-512-etm@openssh.com'],
  ['Banner /etc/os-release'],
];

for (const configLines of SUPPORTED_CONFIGURATIONS) {
  test(`logs in with ${configLines.join(', ')}`, async ({
    client,
    servers,
  }) => {
    const server = await servers.startOpenSsh({ configLines });
    expect(await getRemoteUsername(client, await client.saveHost(server))).toBe(
      server.username,
    );
  });
}

for (const configLine of [
  'Ciphers aes128-ctr',
  'KexAlgorithms diffie-hellman-group14-sha1',
]) {
  test(`reports no shared algorithm with ${configLine}`, async ({
    client,
    servers,
  }) => {
    const host = await client.saveHost(
      await servers.startOpenSsh({ configLines: [configLine] }),
    );
    expect(await captureFailure(client.connect(host))).toMatchObject({
      kind: 'noSharedAlgorithm',
    });
  });
}

for (const options of ['-t rsa -m PEM', '-t ecdsa -m PEM', '-t rsa -m PKCS8']) {
  test(`imports an encrypted key made with ${options}`, async ({ client }) => {
    const { privateKey, publicKeyLine } = generateSshKey(options, 'secret');
    expect(await client.engine.importKey(privateKey, 'secret')).toMatchObject({
      key: { authorizedKeysLine: publicKeyLine },
    });
  });
}

test('names the command that converts an unsupported key', async ({
  client,
}) => {
  const { privateKey } = generateSshKey(
    '-t ed25519 -Z chacha20-poly1305@openssh.com',
    'secret',
  );
  expect(await client.engine.importKey(privateKey, 'secret')).toEqual({
    isValid: false,
    failure: 'unsupportedCipher',
    conversionCommand: 'ssh-keygen -p -Z aes256-ctr -f KEY',
  });
});
