import { expect, expectAccessible, test } from '../support';
import { getButton } from '../tools/tool-steps';
import {
  answerPrompt,
  getHeading,
  LONG_ABSENCE_MS,
  openOutageApp,
  openProtectedApp,
  pressMoreRow,
} from './settings-steps';

const SHORTCUT_SAVED = { settings: { vpnShortcutName: 'Mesh' } };
const ANDROID = { phone: { platform: 'android' } };
const VPN_ROW = /^VPN/;

async function submitGuide(page, text) {
  await page.getByRole('textbox').fill(text);
  await getButton(page, 'Save and connect').click();
}

test('the guide saves a shortcut and runs it by its encoded name', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp);
  await pressMoreRow(page, VPN_ROW);
  await expect(getHeading(page, 'Make a shortcut, once')).toBeVisible();
  await expectAccessible(page);

  await submitGuide(page, ' Mesh & más ');

  await expect(getHeading(page, 'Mesh on')).toBeVisible();
  expect(await app.phone.links.listOpenedUrls()).toEqual([
    expect.stringContaining('run-shortcut?name=Mesh%20%26%20m%C3%A1s&'),
  ]);
});

test('a saved shortcut takes one tap', async ({ page, openApp }) => {
  await openOutageApp(openApp, SHORTCUT_SAVED);

  await pressMoreRow(page, 'VPN, Mesh off');

  await expect(getHeading(page, 'Mesh on')).toBeVisible();
});

test('the row does not run the shortcut while the mesh is on', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp, SHORTCUT_SAVED);
  app.setMeshEnabled(true);

  await pressMoreRow(page, 'VPN, Mesh on');

  await expect(getButton(page, 'Change shortcut')).toBeVisible();
  expect(await app.phone.links.listOpenedUrls()).toEqual([]);
});

test('the offline banner runs the shortcut', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp, SHORTCUT_SAVED);
  app.setLocation('cellular');

  await getButton(page, 'Connect VPN').click();

  await expect(getHeading(page, 'Mesh on')).toBeVisible();
});

for (const [behavior, expectedText] of [
  ['doesNothing', 'The mesh did not come up'],
  ['isMissing', 'The shortcut did not finish'],
]) {
  test(`a shortcut that ${behavior} gives “${expectedText}”`, async ({
    page,
    openApp,
  }) => {
    const app = await openOutageApp(openApp, SHORTCUT_SAVED);
    await app.phone.shortcuts.setBehavior(behavior);

    await pressMoreRow(page, VPN_ROW);

    await expect(page.getByText(expectedText)).toBeVisible({ timeout: 20_000 });
    await expect(getHeading(page, 'Mesh off')).toBeVisible();
  });
}

test('the callback link starts nothing', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp, SHORTCUT_SAVED);

  await app.phone.links.deliverUrl('lanward://vpn?connect=true');

  await expect(getHeading(page, 'Mesh off')).toBeVisible();
  expect(await app.phone.links.listOpenedUrls()).toEqual([]);
});

test('unlocking does not run the shortcut again', async ({ page, openApp }) => {
  const app = await openProtectedApp(openApp, SHORTCUT_SAVED);
  await app.phone.shortcuts.setBehavior('isMissing');
  await pressMoreRow(page, VPN_ROW);
  await expect(page.getByText('The shortcut did not finish')).toBeVisible();

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getHeading(page, 'Mesh off')).toBeVisible();
  expect(await app.phone.links.listOpenedUrls()).toHaveLength(1);
});

test('Android without a link opens the VPN settings, then sees the tunnel', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp, ANDROID);
  await pressMoreRow(page, VPN_ROW);
  await submitGuide(page, '');
  await expect(getHeading(page, 'Waiting for the tunnel…')).toBeVisible();

  await app.phone.lifecycle.suspendFor(10_000);
  app.setMeshEnabled(true);

  await expect(getHeading(page, 'Mesh on')).toBeVisible();
  expect(await app.phone.links.getVpnSettingsOpenCount()).toBe(1);
});

test('Android shows the guide only once', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp, ANDROID);
  await pressMoreRow(page, VPN_ROW);
  await submitGuide(page, '');
  await getButton(page, 'Back').click();

  await getButton(page, VPN_ROW).click();

  await expect.poll(app.phone.links.getVpnSettingsOpenCount).toBe(2);
});

test('Android opens only a valid link', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp, ANDROID);
  await pressMoreRow(page, VPN_ROW);

  await submitGuide(page, 'my vpn');
  await expect(page.getByText('Enter a whole link')).toBeVisible();
  await submitGuide(page, 'myvpn://connect');

  await expect
    .poll(app.phone.links.listOpenedUrls)
    .toEqual(['myvpn://connect']);
});

test('Android says when no app handles the saved link', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp, {
    ...ANDROID,
    settings: { vpnLink: 'myvpn://connect' },
  });
  await app.phone.links.setUnhandledSchemes(['myvpn']);

  await pressMoreRow(page, VPN_ROW);

  await expect(page.getByText('No app could open it')).toBeVisible();
});
