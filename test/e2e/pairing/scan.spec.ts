import { expect, expectAccessible, test } from '../support';
import {
  countPairingRequests,
  expectPaired,
  getButton,
  getVisibleText,
  openPairing,
} from './pairing-steps';

// Four frames of the preview's camera.
const SCAN_REPEAT_WINDOW_MS = 1000;

test('Back from "Check this network" lands on the pairing prompt', async ({
  page,
  openApp,
}) => {
  await openApp();
  await expectAccessible(page);

  await getButton(page, 'Check this network').click();
  await getButton(page, 'Back').click();

  await expect(getVisibleText(page, 'No desktop paired')).toBeVisible();
});

test('the camera is requested only after its primer', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp, {
    permissions: { camera: 'requestable' },
  });
  await getButton(page, 'Enter manually').waitFor();
  expect(await app.phone.permissions.listRequests()).toEqual([]);

  await getButton(page, 'Continue').click();

  await expect(page.getByRole('img', { name: 'Camera view' })).toBeVisible();
  await expectAccessible(page);
});

test('scanning the QR code pairs and loads Fleet', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp);

  app.setCameraTarget('firstDesktop');

  await expectPaired(page, app);
});

test('a rejected code that stays in view is sent once', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp);
  const { link, code } = app.server.getPairingOffer();
  const wrongCode = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;

  app.setCameraTarget('foreignCode', link.replace(code, wrongCode));

  await expect(getVisibleText(page, 'Code not accepted')).toBeVisible();
  await page.waitForTimeout(SCAN_REPEAT_WINDOW_MS);
  expect(countPairingRequests(app)).toBe(1);
});

for (const [fault, expectedTitle] of [
  ['licenceLapsed', 'Desktop licence inactive'],
  ['offline', 'The desktop is not answering'],
  ['clockSkew', 'Check device clock'],
]) {
  test(`"${expectedTitle}" can be retried`, async ({ page, openApp }) => {
    const app = await openPairing(page, openApp);
    app.server.setFaults({ [fault]: true });
    app.setCameraTarget('firstDesktop');
    await expect(getVisibleText(page, expectedTitle)).toBeVisible();

    app.server.setFaults({ [fault]: false });
    await getButton(page, 'Retry').click();

    await expectPaired(page, app);
  });
}

test('another certificate is refused before the code is sent', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp);
  const { link } = app.server.getPairingOffer();
  app.server.setFaults({ otherCertificate: true });

  app.setCameraTarget('foreignCode', link);

  await expect(getVisibleText(page, /Lanward refused to pair/)).toBeVisible();
  expect(countPairingRequests(app)).toBe(0);
});

test('scanning carries on after a QR code that is not ours', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp);
  app.setCameraTarget('foreignCode');
  await expect(
    getVisibleText(page, 'That is not a Lanward pairing code'),
  ).toBeVisible();

  app.setCameraTarget('firstDesktop');

  await expectPaired(page, app);
});

test('a phone without a camera is offered manual entry', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp);

  app.setCameraTarget('noCamera');

  await expect(getVisibleText(page, 'No camera available')).toBeVisible();
  await expect(getButton(page, 'Enter manually')).toBeVisible();
});

test('the camera stops while manual entry is open', async ({
  page,
  openApp,
}) => {
  await openPairing(page, openApp);
  await expect(page.locator('.camera')).toHaveCount(1);

  await getButton(page, 'Enter manually').click();

  await expect(page.locator('.camera')).toHaveCount(0);
});

for (const [expectedTitle, phone] of [
  ['Camera access is off', { permissions: { camera: 'blocked' } }],
  ['Local network access is off', { isLocalNetworkAllowed: false }],
]) {
  test(`"${expectedTitle}" leads to the system settings`, async ({
    page,
    openApp,
  }) => {
    const app = await openPairing(page, openApp, phone);
    await expect(getVisibleText(page, expectedTitle)).toBeVisible();

    await getButton(page, 'Open settings').click();

    expect(await app.phone.permissions.getSettingsOpenCount()).toBe(1);
  });
}

test('an attempt waits while a system prompt is open', async ({
  page,
  openApp,
}) => {
  const app = await openPairing(page, openApp, {
    isLocalNetworkAllowed: false,
  });
  await app.phone.lifecycle.setState('inactive');
  app.setCameraTarget('firstDesktop');
  await getVisibleText(page, 'Pairing…').waitFor();
  expect(await app.phone.traffic.listRequests()).toEqual([]);

  await app.phone.permissions.setLocalNetworkAllowed(true);
  await app.phone.lifecycle.setState('active');

  await expectPaired(page, app);
});
