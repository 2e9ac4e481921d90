import { expect } from '@playwright/test';
import { DEMO_SSH_LOGIN } from '../../../dev/demo/ssh/demo-ssh-server';
import { SHELL_KEEP_ALIVE_SECONDS } from '../../../src/constants/shell-limits';
import { removeShellSecret } from '../../../src/services/shell/shell-secret-service';
import { startScriptedSshServer } from '../../support/scripted-ssh-server';
import { test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

let server;
let host;

test.beforeEach(async ({ client, servers }) => {
  server = await servers.startOpenSsh();
  host = await client.saveHost(server);
});

test('keeps the scrollback and leaves a full-screen program on reconnect', async ({
  client,
}) => {
  const connection = await client.openShell(host);
  client.terminal.typeText(
    "echo bef''ore; printf '\\033[?1049hfull''screen'; cat\n",
  );
  await client.waitForText('fullscreen');
  client.controls.dropConnections();
  expect(await connection.closed).toEqual({ kind: 'dropped', hostId: host.id });

  await client.openShell(host);
  client.terminal.typeText("echo aft''er\n");

  await expect
    .poll(() => client.terminal.readText('all'))
    .toMatch(/before\n[^]*after/);
});

test('fails a running command when the connection drops', async ({
  client,
}) => {
  const connection = await client.connect(host);
  const failure = captureFailure(connection.exec({ command: 'sleep 3' }));
  await expect.poll(server.readLog).toContain('Starting session');
  client.controls.dropConnections();
  expect(await failure).toMatchObject({ kind: 'dropped' });
});

test('sends keep-alives on an idle connection', async ({ client, page }) => {
  await page.clock.install();
  const connection = await client.connect(host);
  for (let count = 1; count <= 4; count++) {
    await page.clock.runFor(SHELL_KEEP_ALIVE_SECONDS * 1000);
    await expect
      .poll(() => server.readLog().match(/rtype keepalive/g)?.length)
      .toBe(count);
  }
  expect(await connection.exec({ command: 'true' })).toMatchObject({
    exitStatus: 0,
  });
});

test('drops a connection whose keep-alives go unanswered', async ({
  client,
  page,
}) => {
  const silentServer = await startScriptedSshServer(connection =>
    connection.on('authentication', context => context.accept()),
  );
  await page.clock.install();
  const connection = await client.connect({ ...host, port: silentServer.port });
  silentServer.sockets.forEach(socket => socket.pause());

  await page.clock.runFor(4 * SHELL_KEEP_ALIVE_SECONDS * 1000);

  expect(await connection.closed).toMatchObject({ kind: 'dropped' });
  silentServer.stop();
});

test('closes the socket when the page process dies', async ({ client }) => {
  const connection = await client.connect(host);
  client.engine.pageProps.onProcessTerminated();
  expect(await connection.closed).toEqual({ kind: 'pageDied' });
  await expect.poll(server.readLog).toMatch(/Connection (closed|reset)/);
});

test('waits for the replacement of a dead page', async ({ client, page }) => {
  client.engine.pageProps.onProcessTerminated();
  const attempt = client.connect(host);
  await page.reload();
  expect(await captureFailure(attempt)).toBeNull();
});

test('closes the connection when the page unmounts', async ({ client }) => {
  const connection = await client.connect(host);
  client.unmountPage();
  expect(await connection.closed).toEqual({ kind: 'cancelled' });
});

test('sends no user name after an abort during the host key confirmation', async ({
  client,
}) => {
  const controller = new AbortController();
  const attempt = client.connect(host, {
    signal: controller.signal,
    async confirmHostKey() {
      controller.abort();
      return true;
    },
  });
  expect(await captureFailure(attempt)).toMatchObject({ kind: 'cancelled' });
  await expect.poll(server.readLog).toMatch(/Connection (closed|reset)/);
  expect(server.readLog()).not.toContain(server.username);
});

test('rejects a command on a closed connection', async ({ client }) => {
  const connection = await client.connect(host);
  connection.close();
  expect(await captureFailure(connection.exec({ command: 'true' }))).toEqual({
    kind: 'cancelled',
  });
});

test('reports a secret that is not in the keychain', async ({ client }) => {
  await removeShellSecret(client.phone, host.secretRef);
  expect(await captureFailure(client.connect(host))).toEqual({
    kind: 'secretMissing',
    hostId: host.id,
  });
});

test('reports a keychain that cannot be read', async ({ client }) => {
  client.controls.secrets.setFailures(['read']);
  expect(await captureFailure(client.connect(host))).toMatchObject({
    kind: 'secretUnavailable',
  });
});

test('works in the demo shell, and blocks it after its key changes', async ({
  client,
  servers,
}) => {
  const demoServer = await servers.startDemo();
  const demoHost = await client.saveHost({ ...demoServer, ...DEMO_SSH_LOGIN });
  await (await client.connect(demoHost)).openShell();
  client.terminal.typeText('uptime\n');
  await client.waitForText('load average');

  demoServer.changeHostKey();

  expect(await captureFailure(client.connect(demoHost))).toMatchObject({
    kind: 'hostKeyChanged',
    canUseMeshAddress: false,
  });
  expect(demoServer.seenUsernames).toEqual(['admin']);
});
