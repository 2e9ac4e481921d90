import { expect, expectAccessible, test } from '../support';
import {
  getButton,
  getVisibleText,
  openNetworkCheck,
  TECHNICIAN_OPTIONS,
} from './tool-steps';

test('a fresh install shows the Wi-Fi name, subnet and address', async ({
  page,
  openApp,
}) => {
  const app = await openApp();

  await getButton(page, 'Check this network').click();
  await getButton(page, 'Allow location').click();

  await expect(getButton(page, /^Wi-Fi name, Studio/)).toBeVisible();
  await expect(getButton(page, /^Subnet, 192.168.10.0\/24/)).toBeVisible();
  await expect(getButton(page, /^IPv4 address, 192.168.10.174/)).toBeVisible();
  expect(await app.phone.permissions.listRequests()).toEqual(['location']);
  await expectAccessible(page);
});

test('the paired tabs prompt an unpaired user to pair', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openNetworkCheck(page);
  await getButton(page, 'Back').click();

  for (const name of ['Fleet', 'Incidents', 'Operations']) {
    await page.getByRole('tab', { name }).click();
    await expect(
      page.getByRole('heading', { name: 'No desktop paired' }),
    ).toBeVisible();
  }
});

test('copies a value on a tap', async ({ page, openApp }) => {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await openNetworkCheck(page);

  await getButton(page, /^Subnet,/).click();

  expect(await app.phone.clipboard.getText()).toBe('192.168.10.0/24');
});

test('follows the phone to cellular and onto the mesh', async ({
  page,
  openApp,
}) => {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await openNetworkCheck(page);

  app.setLocation('cellular');
  await expect(getVisibleText(page, '100.95.1.2')).toBeVisible();
  await expect(getVisibleText(page, 'Off')).toBeVisible();

  app.setMeshEnabled(true);
  await expect(getVisibleText(page, 'On (Tailscale)')).toBeVisible();
});

for (const [platform, location, expectedReason] of [
  ['ios', 'blocked', /^Location access is off/],
  ['android', 'approximate', /^It needs precise location/],
]) {
  test(`recovers the Wi-Fi name from ${location} location through the settings`, async ({
    page,
    openApp,
  }) => {
    const app = await openApp({
      ...TECHNICIAN_OPTIONS,
      phone: { platform, permissions: { location } },
    });
    await openNetworkCheck(page);
    await expect(getVisibleText(page, expectedReason)).toBeVisible();
    await expect(page.getByText('unknown ssid')).toHaveCount(0);

    await getButton(page, 'Open settings').click();
    await app.phone.permissions.setStatus('location', 'granted');
    await app.phone.lifecycle.suspendFor(1000);

    expect(await app.phone.permissions.getSettingsOpenCount()).toBe(1);
    await expect(getButton(page, /^Wi-Fi name, Studio/)).toBeVisible();
  });
}
