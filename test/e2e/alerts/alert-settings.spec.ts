import { buildNode } from '../../desktop';
import { expect, expectAccessible, test } from '../support';

async function openAlertSettings(page) {
  await page.getByRole('tab', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Alerts/ }).click();
}

test('asks for the permission, then sends a test alert', async ({
  page,
  openApp,
}) => {
  const { phone } = await openApp({ paired: true });
  await openAlertSettings(page);
  await expect(
    page.getByText('The desktop’s calls are your pager'),
  ).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();

  await expect(page.getByText('Test alert sent.')).toBeVisible();
  expect(await phone.notifications.listAudibleHistory()).toMatchObject([
    { title: 'Test alert' },
  ]);
});

test('links to the system settings when blocked, and notices a change there', async ({
  page,
  openApp,
}) => {
  const { phone } = await openApp({
    paired: true,
    phone: { permissions: { notifications: 'blocked' } },
  });
  await openAlertSettings(page);

  await page.getByRole('button', { name: 'Open settings' }).click();
  expect(await phone.permissions.getSettingsOpenCount()).toBe(1);
  await phone.permissions.setStatus('notifications', 'granted');
  await phone.lifecycle.suspendFor(1000);

  await expect(
    page.getByRole('button', { name: 'Send a test alert' }),
  ).toBeVisible();
});

test('keeps the settings link on Android after a request reveals a block', async ({
  page,
  openApp,
}) => {
  const { phone } = await openApp({
    paired: true,
    phone: { platform: 'android', permissions: { notifications: 'blocked' } },
  });
  await openAlertSettings(page);
  await page.getByRole('button', { name: 'Turn on notifications' }).click();

  // Android pauses and resumes the activity for every request.
  await phone.lifecycle.suspendFor(1000);
  await page.getByRole('button', { name: 'Open settings' }).click();

  expect(await phone.permissions.getSettingsOpenCount()).toBe(1);
});

test('Fleet offers notifications only after App Lock, and only once', async ({
  page,
  openApp,
}) => {
  const { phone, restartApp } = await openApp({
    paired: true,
    settings: { answeredPrompts: ['welcome'] },
  });
  const offer = page.getByText('Get alerts on this phone');
  const declineButton = page.getByRole('button', { name: 'Not now' });
  await expect(declineButton).toBeVisible();
  await expect(offer).toBeHidden();

  await declineButton.click();
  await expect(offer).toBeVisible();
  await declineButton.click();
  expect(await phone.permissions.listRequests()).not.toContain('notifications');

  await restartApp();
  await expect(page.getByText('mill-nas')).toBeVisible();
  await expect(offer).toBeHidden();
});

test('a whole outage is acknowledged in three taps from its notification', async ({
  page,
  openApp,
}) => {
  const nodes = [
    ...['a', 'b'].map(id => buildNode({ id, parentId: 'router' })),
    buildNode({ id: 'router' }),
  ];
  const { desktop, phone } = await openApp({
    paired: true,
    fleet: { nodes },
    phone: { permissions: { notifications: 'granted' } },
  });
  await expect(page.getByText(/^Live over/)).toBeVisible();
  nodes.forEach(({ id }) => desktop.setAnsweringRoutes(id, []));
  await desktop.runChecks();
  await desktop.runChecks();

  await page
    .getByRole('button', { name: 'Notification: router unreachable' })
    .click();
  await page.getByRole('button', { name: /^Acknowledge all 3/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Acknowledge/ })
    .click();

  await expect
    .poll(() => desktop.getRows('incidents').map(({ state }) => state))
    .toEqual(Array(3).fill('acknowledged'));
  expect(await phone.notifications.listAudibleHistory()).toHaveLength(1);
});
