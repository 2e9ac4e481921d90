import { buildNode } from '../../desktop';
import { expect, test } from '../support';

test.use({ viewport: { width: 1360, height: 900 } });

async function openSuspendedApp(page, openApp) {
  const app = await openApp({
    paired: true,
    withPanel: true,
    fleet: { nodes: [buildNode({ id: 'router' })] },
    phone: { permissions: { notifications: 'granted' } },
  });
  const fleetWidget = page
    .getByRole('region', { name: 'Widgets' })
    .getByRole('button', { name: /^Fleet/ });
  await expect(fleetWidget).toContainText('All OK');
  await page.getByRole('button', { name: 'Leave the app' }).click();
  return { ...app, fleetWidget };
}

test('a background refresh updates the widget and announces the alert', async ({
  page,
  openApp,
}) => {
  const { desktop, phone, fleetWidget } = await openSuspendedApp(page, openApp);
  desktop.setAnsweringRoutes('router', []);
  await desktop.runChecks();
  await desktop.runChecks();

  await page.getByRole('button', { name: 'Run background refresh' }).click();

  await expect(fleetWidget).toContainText('1 down');
  await expect
    .poll(phone.notifications.listAudibleHistory)
    .toMatchObject([{ title: 'router unreachable' }]);
});

test('the widget goes stale by itself, and keeps its counts', async ({
  page,
  openApp,
}) => {
  const { fleetWidget } = await openSuspendedApp(page, openApp);

  await page.getByRole('button', { name: '+1 hour' }).click();

  await expect(fleetWidget).toContainText('Stale');
  await expect(fleetWidget).toContainText('1OK');
});

test('two days without contact raise the reminder', async ({
  page,
  openApp,
}) => {
  const { phone } = await openSuspendedApp(page, openApp);

  await page.getByRole('button', { name: '+1 day' }).click({ clickCount: 2 });

  await expect
    .poll(phone.notifications.listDisplayed)
    .toMatchObject([
      { title: expect.stringContaining('No contact with Studio Mac since') },
    ]);
});
