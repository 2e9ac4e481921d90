import { DAY_MS, MINUTE_MS } from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import { getHeading } from '../support/locators';
import { checkPorts, openTool } from '../tools/tool-steps';
import {
  expectRowNames,
  getButton,
  getRow,
  getVisibleText,
  openFleet,
} from './fleet-steps';

const LAST_UPDATED = /^Last updated \d\d:\d\d$/;
const OK_GREEN = '#62C268';
const OK_GREEN_RGB = 'rgb(98, 194, 104)';

async function openWithFaults(openApp, faults) {
  const app = await openFleet(openApp);
  app.server.setFaults(faults);
  await app.refresh();
  return app;
}

test('another certificate blocks the call and offers only re-pairing', async ({
  page,
  openApp,
}) => {
  const app = await openWithFaults(openApp, { otherCertificate: true });
  const requestCount = app.desktop.requests.length;

  await app.refresh();

  expect(app.desktop.requests).toHaveLength(requestCount);
  await expect(getHeading(page, 'Certificate does not match')).toBeVisible();
  await expect(getButton(page, /^(Pair again|Retry|Search)$/)).toHaveText([
    'Pair again',
  ]);
  await expectRowNames(page, []);
  await expectAccessible(page);
});

test('the pin warning clears when the certificate matches again', async ({
  page,
  openApp,
}) => {
  const app = await openWithFaults(openApp, { otherCertificate: true });
  await getHeading(page, 'Certificate does not match').waitFor();

  app.server.setFaults({ otherCertificate: false });
  await app.refresh();

  await expect(getRow(page, 'db-2')).toBeVisible();
});

test('a lapsed licence hides the fleet', async ({ page, openApp }) => {
  await openWithFaults(openApp, { licenceLapsed: true });

  await expect(getHeading(page, 'Desktop licence required')).toBeVisible();
  await expectRowNames(page, []);
});

test('Port Check works while the licence is lapsed', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openWithFaults(openApp, { licenceLapsed: true });
  const { hostname, port } = new URL(desktop.host.lanUrl);

  await openTool(page, 'Port Check');
  await checkPorts(page, hostname, port);

  await expect(getVisibleText(page, '1 open')).toBeVisible();
});

for (const [fault, expectedTitle] of [
  ['offline', LAST_UPDATED],
  ['clockSkew', 'Check device clock'],
  ['forbidReads', 'Not permitted on the desktop'],
  ['truncatedJson', 'The desktop’s reply could not be read'],
  ['htmlPage', 'The desktop’s reply could not be read'],
]) {
  test(`the ${fault} fault keeps the rows under a banner`, async ({
    page,
    openApp,
  }) => {
    await openWithFaults(openApp, { [fault]: true });

    await expect(
      page.locator('[aria-live]').getByText(expectedTitle, { exact: true }),
    ).toBeVisible();
    await expect(getRow(page, 'db-2')).toBeVisible();
  });
}

test('an offline desktop leaves no green dot', async ({ page, openApp }) => {
  const app = await openFleet(openApp);
  const dot = getRow(page, 'db-2').locator('circle');
  await expect(dot).toHaveAttribute('fill', OK_GREEN);

  app.server.setFaults({ offline: true });
  await app.refresh();

  await expect(dot).not.toHaveAttribute('fill', OK_GREEN);
  await expectAccessible(page);
});

test('More has no green ring while the desktop is offline', async ({
  page,
  openApp,
}) => {
  const app = await openFleet(openApp);
  await page.getByRole('tab', { name: 'More' }).click();
  const ring = getHeading(page, 'Lanward').locator(
    'xpath=preceding-sibling::*',
  );
  await expect(ring).toHaveCSS('border-color', OK_GREEN_RGB);

  app.server.setFaults({ offline: true });
  await app.refresh();

  await expect(ring).not.toHaveCSS('border-color', OK_GREEN_RGB);
});

test('denied local-network access is named, and leads to the system settings', async ({
  page,
  openApp,
}) => {
  const app = await openFleet(openApp);

  await app.phone.permissions.setLocalNetworkAllowed(false);
  await app.phone.lifecycle.suspendFor(1000);

  await expect(
    getVisibleText(page, 'Local network access is off for Lanward.'),
  ).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await app.phone.permissions.getSettingsOpenCount()).toBe(1);
});

test('a day offline names the day', async ({ page, openApp }) => {
  const app = await openWithFaults(openApp, { offline: true });

  await app.phone.clock.advance(DAY_MS);
  await app.refresh();

  await expect(
    getVisibleText(page, /^Last updated yesterday \d\d:\d\d$/),
  ).toBeVisible();
});

test('time offline is not added to a downtime', async ({ page, openApp }) => {
  const app = await openWithFaults(openApp, { offline: true });

  await app.phone.clock.advance(10 * MINUTE_MS);
  await app.refresh();

  await expect(getRow(page, 'harbour-gw')).toContainText('12 min');
});

test('checks that are 14 days old make every row unknown', async ({
  page,
  openApp,
}) => {
  await openWithFaults(openApp, { checkedAtAgeMs: 14.5 * DAY_MS });

  await expect(getVisibleText(page, 'Last check 14 d ago')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: '5 Unknown' })).toBeVisible();
  await expect(getRow(page, 'harbour-gw')).toHaveAccessibleName(
    'harbour-gw, Unknown, Harbour Dental · last reported Down',
  );
});

test('a restart shows the cached fleet without the desktop', async ({
  page,
  openApp,
}) => {
  const app = await openWithFaults(openApp, { offline: true });

  await app.restartApp();

  await expect(getRow(page, 'harbour-gw')).toBeVisible();
  await expect(getVisibleText(page, LAST_UPDATED)).toBeVisible();
});

test('a pairing restored without its key shows no fleet', async ({
  page,
  openApp,
}) => {
  const app = await openFleet(openApp);

  const [{ deviceKeyId }] = (await app.getSlice('pairings')).hosts;
  const itemNames = Object.keys(await app.phone.secrets.getItems());

  await app.phone.secrets.removeItem(
    itemNames.find(name => name.includes(deviceKeyId)),
  );
  await app.restartApp();

  await expect(getHeading(page, 'Pair this phone again')).toBeVisible();
  await expectRowNames(page, []);
});

test('a revoked phone is offered pairing', async ({ page, openApp }) => {
  const app = await openFleet(openApp);

  app.desktop.revokeDevice();
  await app.refresh();

  await expect(
    getHeading(page, 'This phone is no longer paired'),
  ).toBeVisible();
  await expect(getButton(page, 'Pair again')).toBeVisible();
});

test('the header names the mesh when the LAN is silent', async ({
  page,
  openApp,
}) => {
  const app = await openFleet(openApp);

  app.server.setFaults({ silentLan: true });
  app.setMeshEnabled(true);
  await app.refresh();

  await expect(getVisibleText(page, /over mesh · \d\d:\d\d$/i)).toBeVisible();
});
