import { expect } from '@playwright/test';
import { DAEMONS, test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

const DISCONNECT_LOG_PATTERN = /Connection (closed|reset)|Exit before auth/;

for (const { name, startMethod } of DAEMONS) {
  test.describe(name, () => {
    test('shows the fingerprint that ssh-keygen prints', async ({
      client,
      servers,
    }) => {
      const server = await servers[startMethod]();
      const host = await client.saveHost(server);
      await client.connect(host);
      expect(host.trustedHostKey).toEqual({
        type: 'ssh-ed25519',
        fingerprint: server.fingerprint,
      });
    });

    test('logs the user name after an accepted host key', async ({
      client,
      servers,
    }) => {
      const server = await servers[startMethod]();
      await client.connect(await client.saveHost(server));
      await expect.poll(server.readLog).toContain(server.username);
    });

    test('logs no user name after a refused host key', async ({
      client,
      servers,
    }) => {
      const server = await servers[startMethod]();
      const attempt = client.connect(await client.saveHost(server), {
        confirmHostKey: async () => false,
      });

      expect(await captureFailure(attempt)).toMatchObject({
        kind: 'cancelled',
      });
      await expect.poll(server.readLog).toMatch(DISCONNECT_LOG_PATTERN);
      expect(server.readLog()).not.toContain(server.username);
    });
  });
}

for (const [keygenType, type] of [
  ['rsa', 'ssh-rsa'],
  ['ecdsa', 'ecdsa-sha2-nistp256'],
]) {
  test(`keeps using a trusted ${type} key when the server also has an Ed25519 key`, async ({
    client,
    servers,
  }) => {
    const server = await servers.startOpenSsh({
      hostKeyTypes: [keygenType, 'ed25519'],
    });
    const host = await client.saveHost(server, {
      trustedHostKey: { type, fingerprint: server.fingerprint },
    });
    expect(await captureFailure(client.connect(host))).toBeNull();
  });
}

test('does not read the keychain before the host key is confirmed', async ({
  client,
  servers,
}) => {
  const host = await client.saveHost(await servers.startOpenSsh());
  const events = [];
  const { read } = client.phone.secrets;
  client.phone.secrets.read = name => {
    events.push('read secret');
    return read(name);
  };

  await client.connect(host, {
    async confirmHostKey() {
      events.push('confirm host key');
      return true;
    },
  });

  expect(events).toEqual(['confirm host key', 'read secret']);
});

test.describe('when another server has the usual address', () => {
  let host;
  let otherServer;

  test.beforeEach(async ({ client, servers }) => {
    const server = await servers.startOpenSsh();
    otherServer = await servers.startOpenSsh();
    client.routes.set('10.0.0.5', {
      host: '127.0.0.1',
      port: otherServer.port,
    });
    host = await client.saveHost(server, {
      address: '10.0.0.5',
      meshAddress: '127.0.0.1',
      trustedHostKey: { type: 'ssh-ed25519', fingerprint: server.fingerprint },
    });
  });

  test('blocks with both fingerprints, and sends no user name', async ({
    client,
  }) => {
    expect(await captureFailure(client.connect(host))).toEqual({
      kind: 'hostKeyChanged',
      hostId: host.id,
      trustedHostKey: host.trustedHostKey,
      presentedHostKey: {
        type: 'ssh-ed25519',
        fingerprint: otherServer.fingerprint,
      },
      canUseMeshAddress: true,
    });
    await expect.poll(otherServer.readLog).toMatch(DISCONNECT_LOG_PATTERN);
    expect(otherServer.readLog()).not.toContain(host.username);
  });

  test('connects to the mesh address on request', async ({ client }) => {
    const connection = await client.connect(host, { useMeshAddress: true });
    expect(connection.route).toBe('mesh');
    expect(otherServer.readLog()).not.toContain('Connection from');
  });
});
