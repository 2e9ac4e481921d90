import { listIntegers } from '../../support/scans';
import { expect, expectAccessible, test } from '../support';
import {
  getButton,
  getVisibleText,
  listSavedKinds,
  openTool,
  TECHNICIAN_OPTIONS,
} from './tool-steps';

const NAS_WEB_SERVICE = 'Secure web page, studio-nas, port 5001';
const DATABASE_SSH_SERVICE = 'Remote login (SSH), studio-db, port 22';

async function openService(page, label) {
  await page
    .getByRole('searchbox', { name: 'Filter results' })
    .fill(label.split(', ')[1]);
  await getButton(page, label).click();
}

test('lists services by device, and saves the search', async ({
  page,
  openApp,
}) => {
  const app = await openApp(TECHNICIAN_OPTIONS);

  await openTool(page, 'Discovery');

  await expect(page.getByRole('heading', { name: 'build-mini' })).toBeVisible();
  await expect(
    getButton(page, 'Screen sharing (VNC), build-mini, port 5900'),
  ).toContainText('_rfb._tcp');
  await expect(getButton(page, 'Search again')).toBeVisible();
  await expect(page.getByText(/Types searched: ssh, http,/)).toBeAttached();
  expect(await listSavedKinds(app)).toContain('discovery');
  await expectAccessible(page);
});

test('a saved search reopens after a restart', async ({ page, openApp }) => {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await openTool(page, 'Discovery');
  await expect(getButton(page, 'Search again')).toBeVisible();
  await app.restartApp();
  await openTool(page, 'Port Check');

  await getButton(page, 'History').click();
  await getButton(page, /Discovery · \d+ services/).click();

  await expect(page.getByRole('heading', { name: 'build-mini' })).toBeVisible();
});

test('a result opens its web page', async ({ page, openApp }) => {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await openTool(page, 'Discovery');
  await openService(page, NAS_WEB_SERVICE);

  await getButton(page, 'Open web page').click();

  expect(await app.phone.links.listOpenedUrls()).toEqual([
    'https://192.168.10.21:5001/',
  ]);
});

test('a result leads to Port Check', async ({ page, openApp }) => {
  await openApp(TECHNICIAN_OPTIONS);
  await openTool(page, 'Discovery');
  await openService(page, NAS_WEB_SERVICE);

  await getButton(page, 'Open in Port Check').click();
  await getButton(page, 'Check ports').click();

  await expect(page.getByRole('listitem')).toHaveText(/^5001.*Open$/);
});

test('an SSH result leads to a new shell host', async ({ page, openApp }) => {
  await openApp({ paired: true });
  await openTool(page, 'Discovery');
  await openService(page, DATABASE_SSH_SERVICE);

  await getButton(page, 'Add as shell host').click();

  await expect(page.locator('input[value="192.168.10.20"]')).toBeVisible();
});

test('offers no shell host without the shell permission', async ({
  page,
  openApp,
}) => {
  await openApp({ paired: true, demo: { permissions: ['incidents'] } });
  await openTool(page, 'Discovery');

  await openService(page, DATABASE_SSH_SERVICE);

  await expect(getButton(page, 'Open in Port Check')).toBeVisible();
  await expect(getButton(page, 'Add as shell host')).toHaveCount(0);
});

test('counts 200 devices and mounts only those near the viewport', async ({
  page,
  openApp,
}) => {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await app.phone.discovery.setServices({
    '_ssh._tcp': listIntegers(1, 200).map(octet => ({
      name: `Rack 1.${octet}`,
      host: `rack-${octet}.local`,
      port: 22,
      addresses: [`10.0.0.${octet}`],
      txt: {},
    })),
  });

  await openTool(page, 'Discovery');

  await expect(getVisibleText(page, '200 devices')).toBeVisible();
  await expect(getVisibleText(page, 'Rack 1.1 · _ssh._tcp')).toBeVisible();
  expect(await getButton(page, /^Remote login/).count()).toBeLessThan(50);
});

for (const [locationId, expectedTitle] of [
  ['cafe', 'No services found'],
  ['cellular', 'Not on a local network'],
]) {
  test(`says "${expectedTitle}" at ${locationId}`, async ({
    page,
    openApp,
  }) => {
    const app = await openApp(TECHNICIAN_OPTIONS);
    app.setLocation(locationId);

    await openTool(page, 'Discovery');

    await expect(getVisibleText(page, expectedTitle)).toBeVisible();
  });
}
