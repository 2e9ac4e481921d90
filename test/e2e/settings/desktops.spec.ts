import { expect, expectAccessible, test } from '../support';
import { getButton, getVisibleText } from '../tools/tool-steps';
import { openOutageApp, pressMoreRow } from './settings-steps';

async function openDesktopDetail(page, openApp) {
  const app = await openOutageApp(openApp);
  await pressMoreRow(page, 'Settings');
  await getButton(page, /^Studio Mac/).click();
  return app;
}

async function readStoredText(app) {
  await app.dispatch('flushStorage');
  return JSON.stringify(await app.phone.storage.getEntries());
}

test('a desktop’s detail shows its routes, fingerprint, licence and permissions', async ({
  page,
  openApp,
}) => {
  const app = await openDesktopDetail(page, openApp);

  app.desktop.setPermissions(['incidents', 'shell']);

  await expect(
    getVisibleText(page, new URL(app.desktop.host.lanUrl).host),
  ).toBeVisible();
  await expect(getVisibleText(page, app.server.fingerprint)).toBeVisible();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
  await expect(getVisibleText(page, 'Not allowed')).toHaveCount(3);
  await expectAccessible(page);
});

test('unpairing an unreachable desktop removes its key and data', async ({
  page,
  openApp,
}) => {
  const app = await openDesktopDetail(page, openApp);
  app.server.setFaults({ offline: true });

  await getButton(page, 'Unpair').click();
  expect(await readStoredText(app)).toContain('harbour-gw');
  await getButton(page.getByRole('dialog'), 'Unpair').click();

  await expect(getButton(page, 'Pair with desktop')).toBeVisible();
  expect(await readStoredText(app)).not.toMatch(/harbour|Studio/i);
  await expect
    .poll(async () => Object.keys(await app.phone.secrets.getItems()))
    .toEqual(['storage-key']);
});

test('a revoked phone erases the desktop’s data and offers pairing', async ({
  page,
  openApp,
}) => {
  const app = await openDesktopDetail(page, openApp);

  app.desktop.revokeDevice();
  await app.dispatch('refreshDesktop', app.hostId);

  await expect(
    getVisibleText(page, /so its data was erased here/),
  ).toBeVisible();
  await expect(getButton(page, 'Pair again')).toBeVisible();
  expect(await readStoredText(app)).not.toContain('harbour-gw');
});

test('AI consent can be withdrawn', async ({ page, openApp }) => {
  const app = await openDesktopDetail(page, openApp);
  await app.dispatch('aiConsentGranted', {
    hostId: app.hostId,
    provider: 'Acme AI',
  });

  await getButton(page, 'Withdraw consent').click();

  await expect(page.getByText('Not given.')).toBeVisible();
  expect((await app.getSlice('settings')).aiConsentGiven).toEqual([]);
});

for (const { condition, changeDesktop, expectedCount } of [
  {
    condition: 'is unreachable',
    changeDesktop: app => app.server.setFaults({ offline: true }),
    expectedCount: 1,
  },
  {
    condition: 'loses its licence',
    changeDesktop: app => app.server.setFaults({ licenceLapsed: true }),
    expectedCount: 0,
  },
  {
    condition: 'withdraws the permission',
    changeDesktop: app => app.desktop.setPermissions(['incidents']),
    expectedCount: 0,
  },
]) {
  test(`More ${expectedCount ? 'keeps' : 'hides'} Shell when the desktop ${condition}`, async ({
    page,
    openApp,
  }) => {
    const app = await openOutageApp(openApp);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(getButton(page, 'Shell')).toBeVisible();

    changeDesktop(app);
    await app.dispatch('refreshDesktop', app.hostId);

    await expect(getButton(page, 'Shell')).toHaveCount(expectedCount);
  });
}
