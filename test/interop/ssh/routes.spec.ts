import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect } from '@playwright/test';
import { DAEMONS, test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

const LOGIN = { port: 22, username: 'admin', password: 'unused' };

async function saveHostBehindJump(client, server, jumpServer, fields = {}) {
  const jumpHost = await client.saveHost(jumpServer);
  const host = await client.saveHost(server, {
    jumpHostId: jumpHost.id,
    ...fields,
  });
  return { host, jumpHost };
}

for (const [tcpFailure, kind] of [
  ['refused', 'refused'],
  ['noRoute', 'unreachable'],
  ['unknownHost', 'unknownHost'],
]) {
  test(`reports the TCP failure ${tcpFailure} as ${kind}`, async ({
    client,
  }) => {
    client.routes.set('10.0.0.5', tcpFailure);
    const host = await client.saveHost(LOGIN, { address: '10.0.0.5' });
    expect(await captureFailure(client.connect(host))).toEqual({
      kind,
      hostId: host.id,
    });
  });
}

test('reports a port that does not speak SSH', async ({ client }) => {
  const webServer = createServer().listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  const host = await client.saveHost({
    ...LOGIN,
    port: webServer.address().port,
  });
  const failure = await captureFailure(client.connect(host));
  webServer.close();
  expect(failure).toMatchObject({ kind: 'notSsh' });
});

test('prefers the usual address', async ({ client, servers }) => {
  const host = await client.saveHost(await servers.startOpenSsh(), {
    meshAddress: 'localhost',
  });
  expect((await client.connect(host)).route).toBe('direct');
});

for (const tcpFailure of ['timeout', 'refused']) {
  test(`falls back to the mesh address after ${tcpFailure}`, async ({
    client,
    servers,
  }) => {
    client.routes.set('10.0.0.5', tcpFailure);
    const host = await client.saveHost(await servers.startOpenSsh(), {
      address: '10.0.0.5',
      meshAddress: '127.0.0.1',
    });
    expect((await client.connect(host)).route).toBe('mesh');
  });
}

for (const { name, startMethod } of DAEMONS) {
  test(`verifies each hop and runs a command through a ${name} jump host`, async ({
    client,
    servers,
  }) => {
    const server = await servers.startOpenSsh();
    const jumpServer = await servers[startMethod]();
    const { host, jumpHost } = await saveHostBehindJump(
      client,
      server,
      jumpServer,
    );

    const connection = await client.connect(host);
    const { stdout } = await connection.exec({
      command: 'seq 300000; pwd',
      maxOutputBytes: 4_000_000,
    });

    expect(stdout.trim().split('\n').slice(-2)).toEqual([
      '300000',
      server.homeDirectory,
    ]);
    expect(jumpHost.trustedHostKey.fingerprint).toBe(jumpServer.fingerprint);
    expect(host.trustedHostKey.fingerprint).toBe(server.fingerprint);
  });
}

test('blocks a changed key behind a jump host', async ({ client, servers }) => {
  const server = await servers.startOpenSsh();
  const { host } = await saveHostBehindJump(
    client,
    server,
    await servers.startOpenSsh(),
    {
      trustedHostKey: { type: 'ssh-ed25519', fingerprint: 'SHA256:previous' },
    },
  );
  expect(await captureFailure(client.connect(host))).toMatchObject({
    kind: 'hostKeyChanged',
    hostId: host.id,
  });
  expect(server.readLog()).not.toContain(server.username);
});

test('reports a jump host that forbids forwarding', async ({
  client,
  servers,
}) => {
  const server = await servers.startOpenSsh({
    configLines: ['AllowTcpForwarding no'],
  });
  const { host } = await saveHostBehindJump(client, server, server);
  expect(await captureFailure(client.connect(host))).toMatchObject({
    kind: 'forwardingRefused',
  });
});

test('reports a host that the jump host cannot reach', async ({
  client,
  servers,
}) => {
  const stoppedServer = await servers.startOpenSsh();
  const { host } = await saveHostBehindJump(
    client,
    stoppedServer,
    await servers.startOpenSsh(),
  );
  await stoppedServer.stop();
  expect(await captureFailure(client.connect(host))).toEqual({
    kind: 'unreachable',
    hostId: host.id,
  });
});

test('reports a deleted jump host instead of connecting directly', async ({
  client,
}) => {
  const host = await client.saveHost(LOGIN, {
    address: '10.0.0.5',
    jumpHostId: 'deleted',
  });
  expect(await captureFailure(client.connect(host))).toEqual({
    kind: 'invalidJumpHost',
    hostId: host.id,
  });
});

test('reports a cycle of jump hosts', async ({ client }) => {
  await client.saveHost(LOGIN, {
    id: 'first',
    address: '10.0.0.5',
    jumpHostId: 'second',
  });
  const host = await client.saveHost(LOGIN, {
    id: 'second',
    address: '10.0.0.6',
    jumpHostId: 'first',
  });
  expect(await captureFailure(client.connect(host))).toMatchObject({
    kind: 'invalidJumpHost',
  });
});
