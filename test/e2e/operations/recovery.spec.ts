import { buildOperationsFleet } from '../../support/operations-fleet';
import { expect, expectAccessible, test } from '../support';
import {
  getButton,
  getDialog,
  getDialogButton,
  openNode,
} from './operations-steps';

async function confirmRestart(page, verb, nodeName) {
  await getButton(page, verb).click();
  await getDialog(page).getByRole('textbox').fill(nodeName);
  await getDialogButton(page, verb).click();
}

test('a hung demo node is recovered by a power cycle', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ paired: true });
  app.demo.hangNode('studio-nas');
  await openNode(page, 'studio-nas, Down');

  await confirmRestart(page, 'Power cycle', 'studio-nas');

  await expect(page.getByText('Was already down')).toBeInViewport();
  await expect(page.getByText(/^Back after \d+ s$/)).toBeVisible({
    timeout: 30_000,
  });
  expect(app.desktop.getRow('nodes', 'studio-nas').reachability).toBe('up');
  expect(app.desktop.powerEvents).toHaveLength(1);
  await expectAccessible(page);
});

test.describe('on Node Detail', () => {
  let app;

  test.beforeEach(async ({ page, openApp }) => {
    app = await openApp({ paired: true, fleet: buildOperationsFleet() });
    await openNode(page, 'nas');
  });

  test('a reboot shows sent, went down and back', async ({ page }) => {
    await confirmRestart(page, 'Reboot', 'nas');
    await expect(page.getByText('Waiting for it to go down')).toBeVisible();

    app.desktop.setAnsweringRoutes('nas', []);
    await app.desktop.runChecks();
    await app.desktop.runChecks();
    await expect(page.getByText('Went down')).toBeVisible();

    app.desktop.setAnsweringRoutes('nas', ['lan']);
    await app.desktop.runChecks();
    await expect(page.getByText(/^Back after/)).toBeVisible();
  });

  test('the follow-through gives no verdict while data is stale', async ({
    page,
  }) => {
    await confirmRestart(page, 'Reboot', 'nas');
    await expect(page.getByText('Waiting for it to go down')).toBeVisible();

    app.server.setFaults({ offline: true });

    await expect(
      page.getByText('Cannot tell whether it is back'),
    ).toBeVisible();
  });

  test("a power cycle previews everything on the node's outlet", async ({
    page,
  }) => {
    await getButton(page, 'Power cycle').click();

    await expect(getDialog(page)).toContainText('Outlet 2');
    await expect(getDialog(page)).toContainText('nas, camera');
  });

  test('Reboot and Power cycle are hidden without the power permission', async ({
    page,
  }) => {
    await expect(getButton(page, 'Reboot')).toBeVisible();

    app.desktop.setPermissions(['incidents', 'approvals', 'ai', 'shell']);

    await expect(getButton(page, 'Reboot')).toBeHidden();
    await expect(getButton(page, 'Power cycle')).toBeHidden();
  });
});
