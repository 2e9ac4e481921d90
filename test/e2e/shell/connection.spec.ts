import { startDemoSshServer } from '../../../dev/demo/ssh/demo-ssh-server';
import { MINUTE_MS } from '../../../src/constants';
import { expect, expectAccessible, test } from '../support';
import { doubleTapIntoDialog } from '../support/double-tap';
import {
  expectConnected,
  getButton,
  getField,
  getOutputRow,
  getVisibleText,
  NAS_MESH_ADDRESS,
  openShellHosts,
  openTerminal,
  saveHost,
  startConnecting,
  trustHostKey,
  typeLine,
} from './shell-steps';

let app;

test.beforeEach(async ({ openApp }) => {
  app = await openApp({ paired: true });
  await saveHost(app, 'nas', { meshAddress: NAS_MESH_ADDRESS });
});

async function dropAndReconnect(page) {
  app.ssh.dropConnections();
  await getButton(page, 'Reconnect').click();
}

test('sends no user name when the first key is declined', async ({ page }) => {
  await startConnecting(page);

  await getButton(page, 'Cancel').click();

  await expect(page.getByText('Connection cancelled')).toBeVisible();
  expect(app.ssh.seenUsernames).toEqual([]);
});

test('a double tap on Connect trusts no key', async ({ page }) => {
  await openShellHosts(page);

  await doubleTapIntoDialog(getButton(page, 'Connect to nas'), 'Trust');
  await getButton(page, 'Cancel').click();

  expect(app.ssh.seenUsernames).toEqual([]);
});

test('offers the mesh address after the first key is declined', async ({
  page,
}) => {
  app.setMeshEnabled(true);
  await startConnecting(page);
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Use the mesh address').click();
  await trustHostKey(page);

  await expect(
    getVisibleText(page, `Mesh · ${NAS_MESH_ADDRESS}`),
  ).toBeVisible();
});

test('blocks a changed key, with both fingerprints, and sends no user name', async ({
  page,
}) => {
  await openTerminal(page);
  const usernameCount = app.ssh.seenUsernames.length;

  app.ssh.changeHostKey();
  await dropAndReconnect(page);

  await expect(page.getByText('The key of nas has changed')).toBeVisible();
  const fingerprints = await page.getByText(/^SHA256:/).allTextContents();
  expect(new Set(fingerprints).size).toBe(2);
  expect(app.ssh.seenUsernames).toHaveLength(usernameCount);
  await expectAccessible(page);
});

test('replaces a changed key only after the name is typed', async ({
  page,
}) => {
  await openTerminal(page);
  app.ssh.changeHostKey();
  await dropAndReconnect(page);

  await getButton(page, 'Replace the key…').click();
  await expect(getButton(page, 'Replace')).toBeDisabled();
  await getField(page, 'Type nas to confirm').fill('nas');
  await getButton(page, 'Replace').click();

  await expectConnected(page);
});

test('offers the mesh address when a stranger has the LAN address', async ({
  page,
}) => {
  await openTerminal(page);
  const stranger = await startDemoSshServer();
  stranger.changeHostKey();
  app.mapAddress('192.168.10.21', 22, stranger.port);
  app.setMeshEnabled(true);

  await dropAndReconnect(page);
  await getButton(page, 'Use the mesh address').click();

  await expect(
    getVisibleText(page, `Mesh · ${NAS_MESH_ADDRESS}`),
  ).toBeVisible();
  expect(stranger.seenUsernames).toEqual([]);
  await stranger.stop();
});

test('falls back to the mesh address under the same key', async ({ page }) => {
  await openTerminal(page);
  await expect(getVisibleText(page, 'Direct · 192.168.10.21')).toBeVisible();

  app.setLocation('cafe');
  app.setMeshEnabled(true);
  await dropAndReconnect(page);

  await expect(
    getVisibleText(page, `Mesh · ${NAS_MESH_ADDRESS}`),
  ).toBeVisible();
});

test('offers the VPN when neither address answers', async ({ page }) => {
  app.setLocation('offline');

  await startConnecting(page);

  await expect(page.getByText('nas is not answering')).toBeVisible();
  await expect(getButton(page, 'Check VPN')).toBeVisible();
});

test('asks for a one-time code, and does not store it', async ({ page }) => {
  app.ssh.setOneTimeCode('code-481516');
  await startConnecting(page);
  await trustHostKey(page);

  await expect(getField(page, 'Verification code')).toHaveValue('');
  await getField(page, 'Verification code').fill('code-481516');
  await getButton(page, 'Continue').click();

  await expectConnected(page);
  const storedItems = [
    await app.phone.secrets.getItems(),
    await app.phone.storage.getEntries(),
  ];
  expect(JSON.stringify(storedItems)).not.toContain('code-481516');
});

test('explains denied local-network access', async ({ page }) => {
  await app.phone.permissions.setLocalNetworkAllowed(false);

  await openShellHosts(page);
  await getButton(page, 'Open settings').click();

  expect(await app.phone.permissions.getSettingsOpenCount()).toBe(1);
});

test('closes the session when the licence lapses, and keeps the host', async ({
  page,
}) => {
  await openTerminal(page);

  app.server.setFaults({ licenceLapsed: true });
  await app.dispatch('refreshDesktop', app.desktop.host.id);

  await expect(
    page.getByText(/Your saved hosts are kept/).last(),
  ).toBeVisible();
  await expect.poll(app.ssh.getConnectionCount).toBe(0);
  expect((await app.getSlice('shellHosts')).hosts).toHaveLength(1);
});

test.describe('with App Lock on', () => {
  test.beforeEach(async ({ page }) => {
    await app.dispatch('userAuthenticated');
    await app.dispatch('settingsChanged', { appLock: true });
    await openTerminal(page);
    await app.phone.biometrics.setDefaultResult('cancelled');
  });

  test('keeps the session through a minute away', async ({ page }) => {
    await app.phone.lifecycle.suspendFor(MINUTE_MS);

    await getButton(page, 'Show keyboard').click();
    await typeLine(page, 'pwd');

    await expect(getOutputRow(page, '/home/admin')).toBeVisible();
  });

  test('shows the lock first after 6 minutes away', async ({ page }) => {
    await app.phone.lifecycle.suspendFor(6 * MINUTE_MS);

    await expect(page.getByText('Lanward is locked')).toBeVisible();
    await expect(page.getByTitle('Terminal output')).toHaveCount(0);
    await expect.poll(app.ssh.getConnectionCount).toBe(0);
  });
});
