import { buildPowerTarget, MINUTE_MS, toIsoTime } from '../../desktop';
import { buildOperationsFleet } from '../../support/operations-fleet';
import { expect, expectAccessible, test } from '../support';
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
  await openOperations(page, 'Power');
});

async function fillCycleDialog(page) {
  await getButton(page, 'Cycle Outlet 1').click();
  await getDialog(page).getByRole('textbox').fill('gateway');
  await expect(getDialogButton(page, 'Cycle')).toBeEnabled();
}

const getFollowThrough = page =>
  getButton(page, 'gateway, Waiting for it to go down');

test('a UPS on battery comes first, with a gauge and an estimate', async ({
  page,
}) => {
  const readAt = toIsoTime(Date.now() - 9.5 * MINUTE_MS);
  app.desktop.putRows('power', [
    buildPowerTarget({
      id: 'ups',
      kind: 'ups',
      batteryPct: 62,
      runtimeMin: 30,
      onBatterySince: readAt,
      readAt,
    }),
  ]);

  await expect(page.getByRole('heading')).toHaveText([
    'Power',
    'Running on battery',
    'Harbour Dental',
  ]);
  await expect(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    '62',
  );
  await expect(page.getByText('About 20 min')).toBeVisible();
  await expectAccessible(page);
});

for (const [ageMinutes, expectedState] of [
  [1, 'On mains'],
  [20, 'Not reported'],
] as const) {
  test(`a UPS that was read ${ageMinutes} min ago is "${expectedState}"`, async ({
    page,
  }) => {
    app.desktop.putRows('power', [
      buildPowerTarget({
        id: 'ups',
        kind: 'ups',
        batteryPct: 100,
        runtimeMin: 30,
        readAt: toIsoTime(Date.now() - ageMinutes * MINUTE_MS),
      }),
    ]);

    await expect(page.getByText(expectedState, { exact: true })).toBeVisible();
  });
}

test('impossible UPS readings are "Not reported"', async ({ page }) => {
  app.desktop.putRows('power', [
    buildPowerTarget({
      id: 'ups',
      kind: 'ups',
      batteryPct: 255,
      runtimeMin: 65535,
    }),
  ]);

  await expect(page.getByText('Not reported')).toHaveCount(2);
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a UPS offers only the actions that it lists', async ({ page }) => {
  app.desktop.putRows('power', [
    buildPowerTarget({ id: 'Rack UPS', kind: 'ups', actions: ['cycle'] }),
  ]);

  await expect(page.getByRole('button', { name: /Rack UPS/ })).toHaveText([
    'Cycle',
  ]);
});

test('Off shows what goes dark and needs the name', async ({ page }) => {
  await getButton(page, 'Turn off Outlet 1').click();
  await expect(getDialog(page)).toContainText(
    /Harbour Dental · Studio Mac.*On this outlet.*gateway.*Behind it.*2 devices, 1 already down/,
  );
  await expect(getDialog(page)).not.toContainText('cannot be turned back on');
  await expectAccessible(page);
  await expect(getDialogButton(page, 'Turn off')).toBeDisabled();

  await getDialog(page).getByRole('textbox').fill('Gateway ');
  await getDialogButton(page, 'Turn off').click();

  await expect
    .poll(() => app.desktop.powerEvents)
    .toMatchObject([{ action: 'off', targetId: 'outlet-1' }]);
});

test("the dialog warns when the outlet's controller goes dark", async ({
  page,
}) => {
  await getButton(page, 'Turn off Outlet 3').click();

  await expect(getDialog(page)).toContainText(
    'Power cannot be turned back on from here.',
  );
});

test('a double tap on the confirm button cycles once', async ({ page }) => {
  await fillCycleDialog(page);

  await getDialogButton(page, 'Cycle').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(getFollowThrough(page)).toBeVisible();
  expect(app.desktop.powerEvents).toHaveLength(1);
});

test('a lost reply cycles once', async ({ page }) => {
  await fillCycleDialog(page);
  app.server.loseNextReply();

  await getDialogButton(page, 'Cycle').click();

  await expect(getFollowThrough(page)).toBeVisible();
  expect(app.desktop.powerEvents).toHaveLength(1);
});

test.describe('with the reply outstanding', () => {
  test.beforeEach(async ({ page }) => {
    app.setMeshEnabled(true);
    await fillCycleDialog(page);
    const reply = app.server.holdNextReply();
    await getDialogButton(page, 'Cycle').click();
    await reply.held;
  });

  test('a change of route cycles once', async ({ page }) => {
    app.server.setFaults({ silentLan: true });

    await expect(getFollowThrough(page)).toBeVisible();
    expect(app.desktop.powerEvents).toHaveLength(1);
  });

  test('a restart asks, and keeps the follow-through', async ({ page }) => {
    await app.restartApp();
    await openOperations(page, 'Power');

    await expect(getFollowThrough(page)).toBeVisible();
    expect(app.desktop.powerEvents).toHaveLength(1);
  });

  test('an unknown outcome is flagged in the next dialog', async ({ page }) => {
    app.server.setFaults({ offline: true });
    await expect(getVisibleText(page, 'Outcome unknown')).toBeVisible({
      timeout: 30_000,
    });

    await getButton(page, 'Cycle Outlet 1').click();
    await expect(getDialog(page)).toContainText(
      'An earlier command may have run',
    );
    app.server.setFaults({ offline: false });
    await app.dispatch('refreshAllDesktops');

    await expect(getDialog(page)).toContainText('The earlier command did run');
  });
});

test('a permission withdrawn during the dialog disables it', async ({
  page,
}) => {
  await fillCycleDialog(page);

  app.desktop.setPermissions([]);
  await expect(getDialog(page)).toContainText('Not permitted on the desktop');
  await getDialogButton(page, 'Cycle').click({ force: true });
  await getDialogButton(page, 'Cancel').click();

  await expect(getButton(page, 'Cycle Outlet 1')).toBeHidden();
  expect(app.desktop.powerEvents).toEqual([]);
});

test('a lock during the dialog discards it', async ({ page }) => {
  await app.dispatch('userAuthenticated');
  await app.dispatch('settingsChanged', { appLock: true });
  await fillCycleDialog(page);

  await app.phone.lifecycle.suspendFor(6 * MINUTE_MS);
  await app.dispatch('userAuthenticated');

  await expect(
    page.getByRole('button', { name: /^(Cycle Outlet 1|xray,)/ }),
  ).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(app.desktop.powerEvents).toEqual([]);
});
