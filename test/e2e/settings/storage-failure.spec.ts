import { expect, expectAccessible, test } from '../support';
import { getButton } from '../tools/tool-steps';
import {
  expectLocked,
  expectNoDataMounted,
  getHeading,
  openProtectedApp,
} from './settings-steps';

async function openUnreadableApp(page, openApp) {
  const app = await openProtectedApp(openApp);
  await app.phone.storage.setFailures(['open']);
  await app.restartApp();
  await expect(
    getHeading(page, 'Lanward cannot read its saved data'),
  ).toBeVisible();
  return app;
}

test('a failed retry says so, and shows no data', async ({ page, openApp }) => {
  await openUnreadableApp(page, openApp);

  await getButton(page, 'Retry').click();

  await expect(page.getByText('That did not work.')).toBeVisible();
  await expectNoDataMounted(page);
  await expectAccessible(page);
});

test('a successful retry keeps the pairing and App Lock', async ({
  page,
  openApp,
}) => {
  const app = await openUnreadableApp(page, openApp);
  await app.phone.storage.setFailures([]);

  await getButton(page, 'Retry').click();

  await expectLocked(page);
  expect((await app.getSlice('pairings')).hosts).toHaveLength(1);
});

test('reopening the app retries by itself', async ({ page, openApp }) => {
  const app = await openUnreadableApp(page, openApp);
  await app.phone.storage.setFailures([]);

  await app.phone.lifecycle.suspendFor(1000);

  await expectLocked(page);
});

test('Erase asks first, then starts as a new installation', async ({
  page,
  openApp,
}) => {
  const app = await openUnreadableApp(page, openApp);
  await app.phone.storage.setFailures([]);
  const listSecretNames = async () =>
    Object.keys(await app.phone.secrets.getItems());

  await getButton(page, 'Erase data').click();
  expect(await listSecretNames()).toHaveLength(2);
  await getButton(page, 'Erase').click();

  await expect(getButton(page, 'Pair with desktop')).toBeVisible();
  expect(await listSecretNames()).toEqual(['storage-key']);
});

test('a restore without the keychain names its cause, and leads to pairing', async ({
  page,
  openApp,
}) => {
  const app = await openProtectedApp(openApp);
  await app.phone.secrets.clearItems();
  await app.restartApp();
  await expect(getHeading(page, 'Pair this phone again')).toBeVisible();
  await expect(page.getByText('after restoring a backup')).toBeVisible();

  await getButton(page, 'Pair again').click();
  await getButton(page, 'Erase').click();

  await expect(getButton(page, 'Pair with desktop')).toBeVisible();
});
