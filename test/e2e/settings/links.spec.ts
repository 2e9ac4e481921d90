import { formatAppLink } from '../../../src/utils/app-links';
import { expect, test } from '../support';
import { getButton } from '../tools/tool-steps';
import {
  getHeading,
  getSelectedTab,
  INCIDENT_TITLE,
  NOTIFICATIONS_GRANTED,
  openOutageApp,
  pressMoreRow,
  raiseNotification,
} from './settings-steps';

test('a link replaces the stack, so Back leads to the tabs', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp);
  await pressMoreRow(page, 'Help');

  await app.phone.links.deliverUrl(app.incidentUrl);

  await expect(getHeading(page, INCIDENT_TITLE)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getSelectedTab(page, 'Incidents')).toBeVisible();
});

test('a link that launches the app opens its screen', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp);
  await app.phone.links.setNextLaunchUrl(app.placeUrl);

  await app.restartApp();

  await expect(getHeading(page, 'Harbour Dental')).toBeVisible();
});

test('a notification opens its incident', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp, NOTIFICATIONS_GRANTED);

  await app.phone.notifications.press(
    await raiseNotification(app, 'Disk failing'),
  );

  await expect(getHeading(page, 'Disk failing')).toBeVisible();
});

test('a link selects its desktop', async ({ page, openApp }) => {
  const app = await openOutageApp(openApp);
  app.setMeshEnabled(true);
  await app.pairDesktop(await app.startSecondDesktop());

  await app.phone.links.deliverUrl(
    formatAppLink({ action: 'messages', hostId: app.hostId }),
  );

  await expect(getSelectedTab(page, 'Message Log')).toBeVisible();
  await expect(getButton(page, /Studio Mac/)).toBeVisible();
});

test('an unknown desktop or link changes nothing', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp);
  await pressMoreRow(page, 'Help');

  for (const url of [
    'lanward://incident?hostId=other&id=1',
    'lanward://fleet?hostId=%E0',
    'lanward://incident',
    'lanward://reboot?id=harbour-gw',
    'not a link',
  ]) {
    await app.phone.links.deliverUrl(url);
  }

  await getButton(page, 'Back').click();
  await expect(getSelectedTab(page, 'More')).toBeVisible();
  expect((await app.getSlice('settings')).selectedHostId).toBe(app.hostId);
});

test('a link asks before it discards a draft note', async ({
  page,
  openApp,
}) => {
  const app = await openOutageApp(openApp);
  await app.phone.links.deliverUrl(app.incidentUrl);
  await page.getByRole('textbox', { name: 'Note' }).fill('Rang the ISP');

  await app.phone.links.deliverUrl(app.placeUrl);

  await getButton(page, 'Discard').click();
  await expect(getHeading(page, 'Harbour Dental')).toBeVisible();
});

test('a pairing link asks before it pairs', async ({ page, openApp }) => {
  const app = await openApp();
  await expect(getButton(page, 'Pair with desktop')).toBeVisible();

  await app.phone.links.deliverUrl(app.server.getPairingOffer().link);

  await expect(getHeading(page, 'Pair with this desktop?')).toBeVisible();
  expect(app.desktop.getDevices()).toEqual([]);
});
