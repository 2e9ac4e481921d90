import { buildAttentionItem, buildNode } from '../../desktop';
import { expect, test } from '../support';
import { getButton, getRow, openFleet } from './fleet-steps';

const MARKER = /Another desktop needs attention/;

/** Ends on Workshop Mac. Studio Mac has one healthy node. */
async function openTwoDesktops(page, openApp) {
  const app = await openFleet(openApp, {
    fleet: { nodes: [buildNode({ name: 'studio-db' })] },
  });
  app.setMeshEnabled(true);
  const workshopServer = await app.startSecondDesktop();
  await app.pairDesktop(workshopServer);
  await getButton(page, /^Workshop Mac, Live/).waitFor();
  return { ...app, workshopServer };
}

async function switchDesktop(page, name) {
  await getButton(page, /Switch desktop$/).click();
  await page.getByRole('radio', { name }).click();
}

test('the header switches between desktops', async ({ page, openApp }) => {
  await openTwoDesktops(page, openApp);
  await expect(getRow(page, 'studio-db')).toBeHidden();

  await switchDesktop(page, 'Studio Mac');

  await expect(getRow(page, 'studio-db')).toBeVisible();
});

test('the header marks another desktop with a node down', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openTwoDesktops(page, openApp);
  await expect(getButton(page, MARKER)).toBeHidden();

  desktop.updateRow('nodes', 'studio-db', {
    health: 'down',
    reachability: 'down',
  });

  await expect(getButton(page, MARKER)).toBeVisible();
});

test('the header marks another desktop with a waiting approval', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openTwoDesktops(page, openApp);

  desktop.putRows('attention', [buildAttentionItem({ kind: 'approval' })]);

  await expect(getButton(page, MARKER)).toBeVisible();
});

test('a lapsed licence blocks only its own desktop', async ({
  page,
  openApp,
}) => {
  const { workshopServer } = await openTwoDesktops(page, openApp);
  workshopServer.setFaults({ licenceLapsed: true });
  await expect(
    page.getByRole('heading', { name: 'Desktop licence required' }),
  ).toBeVisible();

  await switchDesktop(page, 'Studio Mac');

  await expect(getRow(page, 'studio-db')).toContainText('OK');
});
