import { expect, test } from '../support';
import { getButton } from '../tools/tool-steps';
import {
  answerPrompt,
  expectLocked,
  getHeading,
  getSelectedTab,
  INCIDENT_TITLE,
  LONG_ABSENCE_MS,
  NOTIFICATIONS_GRANTED,
  openProtectedApp,
  raiseNotification,
} from './settings-steps';

test('a link that interrupts the prompt leaves the app locked', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await expect.poll(app.phone.biometrics.isPromptOpen).toBe(true);

  await app.phone.links.deliverUrl(app.incidentUrl);
  await answerPrompt(app, 'cancelled');

  await expectLocked(page);
  await getButton(page, 'Unlock').click();
  await answerPrompt(app, 'succeeded');
  await expect(getHeading(page, INCIDENT_TITLE)).toBeVisible();
});

test('a widget’s place opens after the lock', async ({ page, openApp }) => {
  const app = await openProtectedApp(openApp);
  await app.phone.lifecycle.enterBackground();
  await app.phone.clock.advanceElapsed(LONG_ABSENCE_MS);

  await app.phone.links.deliverUrl(app.placeUrl);
  await app.phone.lifecycle.setState('active');

  await expectLocked(page);
  await answerPrompt(app, 'succeeded');
  await expect(getHeading(page, 'Harbour Dental')).toBeVisible();
});

test('a notification that launches the app opens its incident after the lock', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp, NOTIFICATIONS_GRANTED);
  const notificationId = await raiseNotification(app, 'Disk failing');
  await app.phone.notifications.pressBeforeNextLaunch(notificationId);

  await app.restartApp();

  await expectLocked(page);
  await answerPrompt(app, 'succeeded');
  await expect(getHeading(page, 'Disk failing')).toBeVisible();
});

test('the launch link is not followed again after an unlock', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.links.setNextLaunchUrl(app.placeUrl);
  await app.restartApp();
  await answerPrompt(app, 'succeeded');
  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'More' }).click();

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getSelectedTab(page, 'More')).toBeVisible();
});

test('an unlock does not return to the segment of an earlier link', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.links.deliverUrl('lanward://messages');
  await getSelectedTab(page, 'Message Log').waitFor();
  await page.getByRole('tab', { name: 'Resolved' }).click();

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getSelectedTab(page, 'Resolved')).toBeVisible();
});

test('a lock discards a pairing link’s question', async ({ page, openApp }) => {
  const app = await openProtectedApp(openApp);
  await app.phone.links.deliverUrl(app.server.getPairingOffer().link);
  await expect(getHeading(page, 'Pair with this desktop?')).toBeVisible();

  await app.phone.lifecycle.suspendFor(LONG_ABSENCE_MS);
  await answerPrompt(app, 'succeeded');

  await expect(getButton(page, 'Enter manually')).toBeVisible();
  await expect(getHeading(page, 'Pair with this desktop?')).toHaveCount(0);
});
