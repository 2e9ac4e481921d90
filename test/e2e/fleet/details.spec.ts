import {
  buildAttentionItem,
  buildNode,
  HOUR_MS,
  MINUTE_MS,
} from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import {
  expectRowNames,
  getButton,
  getRow,
  getVisibleText,
  openFleet,
} from './fleet-steps';

async function openNode(page, openApp, name) {
  const app = await openFleet(openApp);
  await getRow(page, name).click();
  await getVisibleText(page, 'Last checks').waitFor();
  return app;
}

async function openPlace(page, openApp, name) {
  const app = await openFleet(openApp);
  await page.getByRole('tab', { name: 'Places' }).click();
  await getRow(page, name).click();
  return app;
}

async function muteForOneHour(page) {
  await getButton(page, 'Mute').click();
  await getButton(page, /^1 hour,/).click();
  await getButton(page.getByRole('dialog'), 'Mute').click();
}

test.describe('Node Detail', () => {
  test('opens once for a double tap', async ({ page, openApp }) => {
    await openFleet(openApp);

    await getRow(page, 'db-2').evaluate(row => {
      row.click();
      row.click();
    });
    await getButton(page, 'Back').click();

    await expect(getRow(page, 'db-10')).toBeVisible();
  });

  test('dates an outage by its incident', async ({ page, openApp }) => {
    await openNode(page, openApp, 'harbour-gw');

    await expect(getVisibleText(page, 'Down for 12 min')).toBeVisible();
    await expect(
      getButton(page, /^Gateway unreachable, Calling/),
    ).toBeVisible();
    await expectAccessible(page);
  });

  test('explains a node that answers only over the mesh', async ({
    page,
    openApp,
  }) => {
    await openNode(page, openApp, 'till');

    await expect(
      getVisibleText(
        page,
        'Its LAN address is not answering, but its mesh address is.',
      ),
    ).toBeVisible();
  });

  test('copies an address on a tap', async ({ page, openApp }) => {
    const app = await openNode(page, openApp, 'db-2');

    await getButton(page, /^Mesh,/).click();

    expect(await app.phone.clipboard.getText()).toBe('100.84.0.30');
  });

  test('"Check now" adds a check to the chart', async ({ page, openApp }) => {
    await openNode(page, openApp, 'db-2');

    await getButton(page, 'Check now').click();
    await expect(
      page.getByRole('img', { name: '1 of 1 check answered' }),
    ).toBeVisible();

    await getButton(page, 'Check now').click();
    await expect(
      page.getByRole('img', { name: '2 of 2 checks answered' }),
    ).toBeVisible();
  });

  test('counts the checks that failed in a row', async ({ page, openApp }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');
    await desktop.runChecks();

    desktop.setAnsweringRoutes('db-2', []);
    await desktop.runChecks();
    await desktop.runChecks();

    await expect(
      getVisibleText(page, 'The monitor is running. 2 checks in a row failed.'),
    ).toBeVisible();
  });

  test('hides the power actions without the power permission', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');
    const powerButtons = getButton(page, /^(Reboot|Power cycle)$/);
    await expect(powerButtons).toHaveCount(2);

    desktop.setPermissions(['incidents']);

    await expect(powerButtons).toHaveCount(0);
  });

  test('hides an action that the node does not support', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');

    desktop.updateRow('nodes', 'db-2', { supportsReboot: false });

    await expect(getButton(page, /^(Reboot|Power cycle)$/)).toHaveText([
      'Power cycle',
    ]);
  });

  test('opens the node that it is reached through', async ({
    page,
    openApp,
  }) => {
    await openNode(page, openApp, 'x-ray');

    await getRow(page, 'harbour-gw').click();

    await expect(getVisibleText(page, 'Behind it')).toBeVisible();
    await expectRowNames(page, ['x-ray']);
  });

  test('lists a node once when two parents form a cycle', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openNode(page, openApp, 'harbour-gw');

    desktop.updateRow('nodes', 'harbour-gw', { parentId: 'x-ray' });

    await expect(getVisibleText(page, 'Reached through')).toBeVisible();
    await expectRowNames(page, ['x-ray']);
  });

  test('expands a long list of the nodes behind it', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');
    const names = ['vm-1', 'vm-2', 'vm-3', 'vm-4'];
    desktop.putRows(
      'nodes',
      names.map(name => buildNode({ name, parentId: 'db-2' })),
    );
    await expectRowNames(page, names.slice(0, 3));

    await getButton(page, 'Show all 4').click();

    await expectRowNames(page, names);
  });

  test('says when the node is removed', async ({ page, openApp }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');

    desktop.removeRows('nodes', ['db-2']);

    await expect(
      getVisibleText(page, 'This node is no longer on the desktop'),
    ).toBeVisible();
  });
});

test.describe('muting', () => {
  test('sends the chosen end time', async ({ page, openApp }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');

    await muteForOneHour(page);

    await getButton(page, 'Unmute').waitFor();
    const remainingMs =
      Date.parse(desktop.getRow('nodes', 'db-2').mutedUntil) - Date.now();
    expect(Math.abs(remainingMs - HOUR_MS)).toBeLessThan(MINUTE_MS);
  });

  test('shows on the row, and ends without the desktop', async ({
    page,
    openApp,
  }) => {
    const app = await openNode(page, openApp, 'db-2');
    await muteForOneHour(page);
    await getButton(page, 'Back').click();
    await expect(getRow(page, 'db-2')).toContainText('Muted until');

    app.server.setFaults({ offline: true });
    await app.phone.clock.advance(HOUR_MS);

    await expect(getRow(page, 'db-2')).not.toContainText('Muted');
  });

  test('"Unmute" ends it early', async ({ page, openApp }) => {
    const { desktop } = await openNode(page, openApp, 'db-2');
    await muteForOneHour(page);

    await getButton(page, 'Unmute').click();

    await expect
      .poll(() => desktop.getRow('nodes', 'db-2').mutedUntil)
      .toBeNull();
  });

  test('a refusal reads "Not permitted on the desktop"', async ({
    page,
    openApp,
  }) => {
    const { server } = await openNode(page, openApp, 'db-2');
    server.setFaults({ forbidCommands: true });

    await muteForOneHour(page);

    await expect(
      page.getByText('Not permitted on the desktop').last(),
    ).toBeVisible();
  });

  test('a place mutes all its nodes and no others', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openPlace(page, openApp, 'Studio');

    await muteForOneHour(page);

    await expect(getRow(page, 'db-2')).toContainText('Muted until');
    const mutedNodes = desktop.getRows('nodes').filter(node => node.mutedUntil);
    expect(mutedNodes.map(node => node.id).sort()).toEqual(['db-10', 'db-2']);
  });
});

test.describe('Place Detail', () => {
  test('lists only its own nodes and issues', async ({ page, openApp }) => {
    const { desktop } = await openPlace(page, openApp, 'Harbour Dental');

    desktop.putRows('attention', [
      buildAttentionItem({
        id: 'own',
        label: 'Update imaging',
        nodeId: 'x-ray',
      }),
      buildAttentionItem({
        id: 'other',
        label: 'Update database',
        nodeId: 'db-2',
      }),
    ]);

    await expect(getButton(page, /^(Update|Gateway)/)).toContainText([
      'Gateway unreachable',
      'Update imaging',
    ]);
    await expect(getButton(page, /^Update database/)).toBeHidden();
    await expectRowNames(page, ['harbour-gw', 'x-ray']);
    await expectAccessible(page);
  });

  test('leads to On Site', async ({ page, openApp }) => {
    await openPlace(page, openApp, 'Studio');

    await getButton(page, 'On Site').click();

    await expect(page.getByRole('heading', { name: 'On Site' })).toBeVisible();
  });

  test('says when the place is removed', async ({ page, openApp }) => {
    const { desktop } = await openPlace(page, openApp, 'Studio');

    desktop.removeRows('places', ['studio']);

    await expect(
      getVisibleText(page, 'This place is no longer on the desktop'),
    ).toBeVisible();
  });
});
