import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { DAEMONS, test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

async function readRemoteSize(client, marker) {
  client.terminal.typeText(`echo "$(stty size)" ${marker}""-size\n`);
  await client.waitForText(`${marker}-size`);
  const text = await client.terminal.readText('all');
  const [, rowCount, columnCount] = new RegExp(`(\\d+) (\\d+) ${marker}-size`)
    .exec(text)
    .map(Number);
  return { rowCount, columnCount };
}

for (const { name, startMethod } of DAEMONS) {
  test.describe(name, () => {
    let server;
    let connection;

    test.beforeEach(async ({ client, servers }) => {
      server = await servers[startMethod]();
      connection = await client.openShell(await client.saveHost(server));
    });

    test('resizes the remote terminal with the page', async ({
      client,
      page,
    }) => {
      const rows = page.locator('.xterm-rows > div');
      const landscape = await readRemoteSize(client, 'landscape');
      await page.setViewportSize({ width: 400, height: 700 });
      await expect(rows).not.toHaveCount(landscape.rowCount);

      const portrait = await readRemoteSize(client, 'portrait');

      await expect(rows).toHaveCount(portrait.rowCount);
      expect(portrait.columnCount).toBeLessThan(landscape.columnCount / 2);
    });

    test('edits a file in vi', async ({ client }) => {
      const { terminal } = client;
      terminal.typeText('vi notes.txt; exit\n');
      await client.waitForText('~');
      terminal.typeText('ifirst\nthird ✓');
      terminal.pressKey('escape');
      terminal.pressKey('up');
      terminal.typeText('osegundo añox');
      terminal.pressKey('backspace');
      terminal.pressKey('escape');
      terminal.typeText(':wq\n');
      await connection.closed;

      expect(
        readFileSync(path.join(server.homeDirectory, 'notes.txt'), 'utf8'),
      ).toBe('first\nsegundo año\nthird ✓\n');
    });

    test('interrupts a flood with Ctrl-C', async ({ client }) => {
      client.terminal.typeText('yes fl""ood\n');
      await client.waitForText('flood');
      client.terminal.typeText('c', { ctrl: true });
      await expect
        .poll(() => client.terminal.readText('all'))
        .toMatch(/ready>$/);
    });

    test('closes the connection when the shell exits', async ({ client }) => {
      client.terminal.typeText('exit\n');
      expect(await connection.closed).toMatchObject({ kind: 'exited' });
    });
  });
}

test('reports a server that refuses a terminal', async ({
  client,
  servers,
}) => {
  const host = await client.saveHost(
    await servers.startOpenSsh({ configLines: ['PermitTTY no'] }),
  );
  expect(await captureFailure(client.openShell(host))).toEqual({
    kind: 'requestRefused',
  });
});
