import { generateSshKey } from '../../support/ssh-keygen';
import { expect, expectAccessible, test } from '../support';
import {
  DEMO_PASSWORD,
  expectConnected,
  getButton,
  getField,
  getOutputRow,
  getVisibleText,
  NAS_MESH_ADDRESS,
  openShellHosts,
  saveHost,
  trustHostKey,
  typeLine,
} from './shell-steps';

let app;

test.beforeEach(async ({ openApp }) => {
  app = await openApp({ paired: true });
});

async function startNewHost(page) {
  await openShellHosts(page);
  await getButton(page, 'Add host').click();
  await getField(page, 'Address').fill('admin@192.168.10.21');
  await getField(page, 'Name').fill('nas');
}

async function chooseOption(page, name) {
  await page
    .getByRole('radio', { name, exact: true })
    .or(page.getByRole('tab', { name, exact: true }))
    .click();
}

async function savePastedKey(page, text, passphrase = '') {
  await startNewHost(page);
  await chooseOption(page, 'Key');
  await chooseOption(page, 'Paste a key');
  await getField(page, 'Private key').fill(text);
  await getField(page, 'Passphrase').fill(passphrase);
  await getButton(page, 'Save').click();
}

async function expectFirstLogin(page) {
  await getButton(page, 'Connect to nas').click();
  await trustHostKey(page);
  await expectConnected(page);
}

async function editHost(page, name = 'nas') {
  await openShellHosts(page);
  await getButton(page, `Edit ${name}`).click();
}

test('saves a host, confirms its key and works in it with the desktop stopped', async ({
  page,
}) => {
  app.server.setFaults({ offline: true });
  await app.restartApp();

  await startNewHost(page);
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await expectAccessible(page);
  await getButton(page, 'Save').click();
  await getButton(page, 'Connect to nas').click();
  await expect(page.getByText(/^SHA256:/)).toBeVisible();
  expect(app.ssh.seenUsernames).toEqual([]);
  await trustHostKey(page);
  await expectConnected(page);
  await typeLine(page, 'pwd');

  await expect(getOutputRow(page, '/home/admin')).toBeVisible();
});

test('fills the form from a pasted ssh command', async ({ page }) => {
  await startNewHost(page);

  await getField(page, 'Address').fill('ssh -p 2222 root@NAS.local');
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Address')).toHaveValue('nas.local');
  await expect(getField(page, 'User name')).toHaveValue('root');
  await expect(getField(page, 'Port')).toHaveValue('2222');
});

test('logs in with a generated key whose public half was copied', async ({
  page,
}) => {
  await startNewHost(page);
  await chooseOption(page, 'Key');
  await getButton(page, 'Copy').click();
  app.ssh.authorizeKey(await app.phone.clipboard.getText());
  await getButton(page, 'Save').click();

  await expectFirstLogin(page);
});

test('logs in with a pasted, encrypted key that has CRLF endings', async ({
  page,
}) => {
  const { privateKey, publicKeyLine } = generateSshKey(
    '-t ed25519',
    'open sesame',
  );
  app.ssh.authorizeKey(publicKeyLine);

  await savePastedKey(page, privateKey.replaceAll('\n', '\r\n'), 'open sesame');

  await expectFirstLogin(page);
});

test('names a public key that was pasted by mistake', async ({ page }) => {
  await savePastedKey(page, generateSshKey('-t ed25519').publicKeyLine);

  await expect(page.getByText(/^This is a public key/)).toBeVisible();
});

test('names a wrong passphrase', async ({ page }) => {
  await savePastedKey(
    page,
    generateSshKey('-t ed25519', 'open sesame').privateKey,
    'wrong',
  );

  await expect(
    page.getByText('This passphrase does not open the key.'),
  ).toBeVisible();
});

test('shows a failed save, and saves the same entries on the next try', async ({
  page,
}) => {
  await startNewHost(page);
  await getField(page, 'Password').fill(DEMO_PASSWORD);
  await app.phone.secrets.setFailures(['write']);
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Nothing was changed/)).toBeVisible();

  await app.phone.secrets.setFailures([]);
  await getButton(page, 'Save').click();

  await expectFirstLogin(page);
});

test('asks before a changed form is left', async ({ page }) => {
  await startNewHost(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Name')).toHaveValue('nas');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(getVisibleText(page, 'No saved hosts')).toBeVisible();
});

test('asks what becomes of the trusted key when the address changes', async ({
  page,
}) => {
  await saveHost(app, 'nas', {
    address: '192.168.10.99',
    trustedHostKey: { type: 'ssh-ed25519', fingerprint: 'SHA256:old' },
  });
  await editHost(page);
  await getField(page, 'Address').fill('192.168.10.21');
  await getButton(page, 'Save').click();
  await expect(page.getByText(/^Choose one/)).toBeVisible();

  await chooseOption(page, 'Another machine');
  await getButton(page, 'Save').click();

  await expectFirstLogin(page);
});

test('connects through a jump host that is chosen in the form', async ({
  page,
}) => {
  await saveHost(app, 'gateway');
  await saveHost(app, 'nas', { address: '10.9.0.5' });
  await editHost(page);
  await getButton(page, /^Jump host/).click();
  await chooseOption(page, /^gateway/);
  await getButton(page, 'Save').click();

  await getButton(page, 'Connect to nas').click();
  await trustHostKey(page, 'gateway');
  await trustHostKey(page, 'nas');

  await expectConnected(page);
  await expect(getVisibleText(page, 'Direct · through gateway')).toBeVisible();
});

test('deletes a host with its password', async ({ page }) => {
  await saveHost(app);
  await editHost(page);

  await getButton(page, 'Delete host').click();
  await getButton(page, 'Delete').click();

  await expect(getVisibleText(page, 'No saved hosts')).toBeVisible();
  expect(JSON.stringify(await app.phone.secrets.getItems())).not.toContain(
    DEMO_PASSWORD,
  );
});

test('names the hosts that keep a jump host from being deleted', async ({
  page,
}) => {
  await saveHost(app, 'gateway');
  await saveHost(app, 'nas', { jumpHostId: 'gateway' });
  await editHost(page, 'gateway');

  await getButton(page, 'Delete host').click();

  await expect(
    page.getByText(/first change the jump host of: nas/),
  ).toBeVisible();
  await expect(getButton(page, 'Delete')).toBeHidden();
});

test.describe('Open shell on Node Detail', () => {
  async function openNodeShell(page) {
    await page.getByRole('tab', { name: 'Fleet' }).click();
    await getButton(page, /^Search/).click();
    await page.keyboard.type('studio-nas');
    await getButton(page, /^studio-nas/).click();
    await getButton(page, 'Open shell').click();
  }

  test('prefills a new host and connects to it', async ({ page }) => {
    await openNodeShell(page);
    await expect(getField(page, 'Mesh address')).toHaveValue(NAS_MESH_ADDRESS);

    await getField(page, 'User name').fill('admin');
    await getField(page, 'Password').fill(DEMO_PASSWORD);
    await getButton(page, 'Save and connect').click();
    await trustHostKey(page, 'studio-nas');

    await expectConnected(page);
  });

  test('opens the saved host', async ({ page }) => {
    await saveHost(app);

    await openNodeShell(page);

    await expect(page.getByText('Trust nas?')).toBeVisible();
  });
});
