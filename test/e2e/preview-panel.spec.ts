import { MINUTE_MS } from '../../src/constants';
import { expect, expectAccessible, test } from './support';

test.use({ viewport: { width: 1360, height: 900 } });

function readPairedHostIds(app) {
  return app.frame
    .evaluate(() => {
      const { redux, runtime } = window.previewApp;
      return redux.selectHosts(runtime.store.getState()).map(host => host.id);
    })
    .catch(() => 'restarting');
}

test('shows the pairing details of the desktop', async ({ page, openApp }) => {
  const { server } = await openApp({ withPanel: true });

  const card = page.getByRole('region', { name: 'Studio Mac' });
  await expect(card.getByAltText('Pairing QR code')).toBeVisible();
  await expect(card).toContainText(server.getPairingOffer().code);
  await expect(card).toContainText(server.fingerprint);
});

test('has no serious accessibility violation', async ({ page, openApp }) => {
  await openApp({ withPanel: true });
  await page.getByRole('region', { name: 'Widgets' }).waitFor();

  await expectAccessible(page);
});

test('has a control for every fault of the desktop', async ({
  page,
  openApp,
}) => {
  const { server } = await openApp({ withPanel: true });
  const card = page.getByRole('region', { name: 'Faults', exact: true });

  await card.getByText('More faults').click();
  for (const faultSwitch of await card.getByRole('switch').all()) {
    await faultSwitch.check();
  }
  await page.getByRole('button', { name: 'Stop desktop' }).click();

  await expect
    .poll(() =>
      Object.entries(server.getFaults()).filter(([, value]) => !value),
    )
    .toEqual([]);
});

test('withdraws a permission', async ({ page, openApp }) => {
  const { desktop } = await openApp({ withPanel: true });

  await page.getByLabel('Allow power').uncheck();

  await expect
    .poll(desktop.getPermissions)
    .toEqual(['incidents', 'approvals', 'ai', 'shell']);
});

test('starts an outage and logs it', async ({ page, openApp }) => {
  await openApp({ withPanel: true });

  await page.getByRole('button', { name: 'Start an outage' }).click();

  await expect(page.getByRole('log')).toContainText('is on battery');
});

test('pairs with a second desktop', async ({ page, openApp }) => {
  const app = await openApp({ withPanel: true, paired: true });

  await page.getByRole('button', { name: 'Start a second desktop' }).click();
  await page
    .getByRole('region', { name: 'Workshop Mac' })
    .getByRole('button', { name: 'Pair instantly' })
    .click();

  await expect
    .poll(() => readPairedHostIds(app))
    .toEqual(['studio-mac', 'workshop-mac']);
});

test('moves the phone to another network', async ({ page, openApp }) => {
  const app = await openApp({ withPanel: true });

  await page.getByLabel('Phone is at').selectOption('Cellular');

  await expect
    .poll(() => app.getSlice('session'))
    .toMatchObject({ network: { transport: 'cellular' } });
});

test('sends the app to the background for 6 minutes', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ withPanel: true });
  const before = await app.getSlice('session');

  await page.getByRole('button', { name: 'Background for 6 minutes' }).click();

  const after = await app.getSlice('session');
  expect(after.clock.elapsedMs - before.clock.elapsedMs).toBeGreaterThanOrEqual(
    6 * MINUTE_MS,
  );
  expect(after.lifecycle).toBe('active');
});

for (const [buttonName, expectedHostIds] of [
  ['Restart app', ['studio-mac']],
  ['Reset app', []],
]) {
  test(`"${buttonName}" leaves ${expectedHostIds.length} paired desktops`, async ({
    page,
    openApp,
  }) => {
    const app = await openApp({ withPanel: true, paired: true });

    const navigation = page.waitForEvent('framenavigated');
    await page.getByRole('button', { name: buttonName }).click();
    await navigation;

    await expect.poll(() => readPairedHostIds(app)).toEqual(expectedHostIds);
  });
}

test('a shortcut URL brings the mesh up and returns to the app', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ withPanel: true });
  const url = 'shortcuts://x-callback-url/run-shortcut?name=Mesh';

  const lifecycleStates = await app.frame.evaluateHandle(async shortcutUrl => {
    const { lifecycle, links } = window.previewApp.phone;
    const states = [];
    lifecycle.subscribe(state => states.push(state));
    await links.openUrl(shortcutUrl);
    return states;
  }, url);

  await expect
    .poll(() => lifecycleStates.jsonValue())
    .toEqual(['inactive', 'background', 'active']);
  await expect(page.getByLabel('Mesh VPN')).toBeChecked();
  await expect(page.getByText(url)).toBeVisible();
});

test('a tap on a notification banner reaches the app', async ({
  page,
  openApp,
}) => {
  await openApp({ phone: { permissions: { notifications: 'granted' } } });
  const pressedUrls = await page.evaluateHandle(async () => {
    const { notifications } = window.previewApp.phone;
    const urls = [];
    notifications.subscribeToPress(url => urls.push(url));
    await notifications.show({
      id: 'alert',
      channel: 'critical',
      title: 'Gateway down',
      body: 'No answer',
      url: 'lanward://fleet',
    });
    return urls;
  });

  await page
    .getByRole('button', { name: 'Notification: Gateway down' })
    .click();

  expect(await pressedUrls.jsonValue()).toEqual(['lanward://fleet']);
});
