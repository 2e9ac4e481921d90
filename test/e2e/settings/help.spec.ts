import { expect, expectAccessible, test } from '../support';
import { getButton, TECHNICIAN_OPTIONS } from '../tools/tool-steps';
import { pressMoreRow } from './settings-steps';

async function openHelp(page, openApp) {
  const app = await openApp(TECHNICIAN_OPTIONS);
  await pressMoreRow(page, 'Help');
  return app;
}

test('a topic opens in place', async ({ page, openApp }) => {
  await openHelp(page, openApp);

  await getButton(page, 'Alerts and notifications').click();

  await expect(
    page.getByText('A suspended phone is not alerted promptly'),
  ).toBeVisible();
  await expectAccessible(page);
});

test('a search shows only the matching topics and paragraphs', async ({
  page,
  openApp,
}) => {
  await openHelp(page, openApp);

  await page.getByRole('searchbox').fill(' AUTHORIZED_keys ');

  await expect(
    page.getByText('SSH does not go through the desktop.'),
  ).toBeVisible();
  await expect(page.getByText('Erase the phone with')).toHaveCount(0);
  await expect(page.locator('[aria-expanded]')).toHaveText([
    'A lost or stolen phone',
  ]);
});

test('a Spanish search ignores accents', async ({ page, openApp }) => {
  const app = await openHelp(page, openApp);
  await app.dispatch('settingsChanged', { language: 'es' });

  await page.getByRole('searchbox').fill('telefono robado');

  await expect(page.locator('[aria-expanded]')).toHaveText([
    'Teléfono perdido o robado',
  ]);
});

test('a search without matches leads back to all topics', async ({
  page,
  openApp,
}) => {
  await openHelp(page, openApp);
  await page.getByRole('searchbox').fill('zebra(');

  await getButton(page, 'Show all topics').click();

  await expect(getButton(page, 'Privacy')).toBeVisible();
});
