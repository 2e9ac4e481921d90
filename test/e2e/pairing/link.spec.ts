import { expect, test } from '../support';
import { expectPaired, getButton, getVisibleText } from './pairing-steps';

async function openPairingLink(page, openApp) {
  const app = await openApp();
  await getButton(page, 'Pair with desktop').waitFor();
  await app.phone.links.deliverUrl(app.server.getPairingOffer().link);
  return app;
}

test('a pairing link shows its address and fingerprint, and contacts nothing', async ({
  page,
  openApp,
}) => {
  const app = await openPairingLink(page, openApp);

  await expect(getVisibleText(page, app.server.fingerprint)).toBeVisible();
  await expect(
    getVisibleText(page, new URL(app.desktop.host.lanUrl).host),
  ).toBeVisible();
  expect(await app.phone.traffic.listRequests()).toEqual([]);
});

test('a confirmed pairing link pairs', async ({ page, openApp }) => {
  const app = await openPairingLink(page, openApp);

  await getButton(page, 'Pair').click();

  await expectPaired(page, app);
});
