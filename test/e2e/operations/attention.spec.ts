import { buildAttentionItem, toIsoTime } from '../../desktop';
import { buildOperationsFleet } from '../../support/operations-fleet';
import { expect, expectAccessible, test } from '../support';
import { doubleTapIntoDialog } from '../support/double-tap';
import {
  getButton,
  getDialog,
  getDialogButton,
  getVisibleText,
  openOperations,
} from './operations-steps';

let app;

test.beforeEach(async ({ page, openApp }) => {
  app = await openApp({ paired: true, fleet: buildOperationsFleet() });
  await openOperations(page);
});

test('the tiles follow the desktop', async ({ page }) => {
  await expect(getButton(page, 'Needs Attention, 1 waiting')).toBeVisible();
  await expect(getButton(page, 'Power, Everything is on')).toBeVisible();
  await expectAccessible(page);

  app.desktop.removeRows('attention', ['approval']);
  app.desktop.updateRow('power', 'outlet-1', { state: 'off' });

  await expect(
    getButton(page, 'Needs Attention, Nothing waiting'),
  ).toBeVisible();
  await expect(getButton(page, 'Power, 1 turned off')).toBeVisible();
});

for (const [verb, result, approve] of [
  ['Approve', /^Approved$/, true],
  ['Deny', /^Denied$/, false],
] as const) {
  test(`${verb} is confirmed with the exact action, target and expiry`, async ({
    page,
  }) => {
    await expect(page.getByText('nas · expires in 14 min')).toBeVisible();
    await getButton(page, verb).click();
    await expect(getDialog(page)).toContainText(
      /Harbour Dental · Studio Mac.*docker restart reports.*Target.*nas.*Expires.*\d:\d\d/,
    );
    expect(app.desktop.executedCommands).toEqual([]);

    await getDialogButton(page, verb).click();

    await expect(page.getByText(result)).toBeVisible();
    expect(app.desktop.executedCommands).toMatchObject([{ body: { approve } }]);
  });
}

test('the second half of a double tap does not confirm the dialog', async ({
  page,
}) => {
  await doubleTapIntoDialog(getButton(page, 'Approve'), 'Approve');

  await expect(getDialogButton(page, 'Approve')).toBeEnabled();
  expect(app.desktop.executedCommands).toEqual([]);
});

test('an action that changes under the dialog cannot be confirmed', async ({
  page,
}) => {
  await getButton(page, 'Approve').click();
  await expect(getDialogButton(page, 'Approve')).toBeEnabled();

  app.desktop.updateRow('attention', 'approval', {
    detail: 'docker rm reports',
  });

  await expect(getDialog(page)).toContainText('It changed on the desktop');
  await expect(getDialogButton(page, 'Approve')).toBeDisabled();
});

test('an approval that was settled elsewhere says so', async ({ page }) => {
  await expect(getButton(page, 'Approve')).toBeVisible();

  app.desktop.removeRows('attention', ['approval']);

  await expect(page.getByText('Settled elsewhere')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('an approval that expired says so', async ({ page }) => {
  await expect(getButton(page, 'Approve')).toBeVisible();

  app.desktop.updateRow('attention', 'approval', {
    expiresAt: toIsoTime(Date.now() + 1000),
  });

  await expect(page.getByText('Expired', { exact: true })).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('without the permission, an approval has no buttons', async ({ page }) => {
  app.desktop.setPermissions([]);

  await expect(page.getByText('does not let this phone decide')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
});

test('a container shows its reason and readings, and leads to its node', async ({
  page,
}) => {
  app.desktop.putRows('attention', [
    buildAttentionItem({
      kind: 'container',
      label: 'reports',
      reason: 'highMemory',
      memMb: 2048,
      nodeId: 'nas',
    }),
  ]);
  await openOperations(page, 'Needs Attention');
  const card = page.getByRole('button', { name: /^reports,/ });
  await expect(card).toContainText(
    /High memory.*CPU.*Not reported.*Memory.*2 GB/,
  );
  await expectAccessible(page);

  await card.click();

  await expect(
    page.getByRole('heading', { name: 'nas', exact: true }),
  ).toBeVisible();
});

test('2,000 items mount only a window of cards', async ({ page }) => {
  app.desktop.putRows(
    'attention',
    Array.from({ length: 2000 }, (_, index) =>
      buildAttentionItem({
        id: `item-${index}`,
        kind: 'package',
        reason: 'failing',
      }),
    ),
  );
  await openOperations(page, 'Needs Attention');

  await expect(getVisibleText(page, 'Failing').first()).toBeVisible();
  expect(await getVisibleText(page, 'Failing').count()).toBeLessThan(60);
});
