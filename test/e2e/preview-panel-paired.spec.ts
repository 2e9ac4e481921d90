import { expect, test } from './support';
import { getButton, getHeading, getVisibleText } from './support/locators';

test.use({ viewport: { width: 1360, height: 900 } });

async function openPairedPanel(openApp) {
  const app = await openApp({ withPanel: true, paired: true });
  await app.frame.getByText(/^Live over/).waitFor();
  return app;
}

test('moving the clock reaches the app before its next poll', async ({
  page,
  openApp,
}) => {
  const { frame } = await openPairedPanel(openApp);

  await getButton(page, '+1 hour').click();

  await expect(
    getVisibleText(frame, 'Check device clock').first(),
  ).toBeVisible();
});

test('moving the clock makes the widget stale', async ({ page, openApp }) => {
  await openPairedPanel(openApp);

  await getButton(page, '+1 day').click();

  await expect(page.getByRole('region', { name: 'Widgets' })).toContainText(
    'Stale',
  );
});

test('a failed unlock prompt leaves the app locked', async ({
  page,
  openApp,
}) => {
  const app = await openPairedPanel(openApp);
  await app.dispatch('requestAuthentication', 'enableLock');
  const failureSwitch = page.getByLabel('Fail the next unlock prompt');

  await failureSwitch.check();
  await getButton(page, 'Background for 6 minutes').click();

  await expect(failureSwitch).not.toBeChecked();
  await expect(getHeading(app.frame, 'Lanward is locked')).toBeVisible();
});
