import { buildWifiNetwork, listIntegers } from '../../support/scans';
import { expect, expectAccessible, test } from '../support';
import {
  checkPorts,
  getButton,
  getVisibleText,
  listSavedKinds,
  openTool,
  TECHNICIAN_OPTIONS,
} from './tool-steps';

const DATABASE_ADDRESS = '192.168.10.20';
const SILENT_ADDRESS = '10.0.0.5';

function getPortRow(page, serviceName) {
  return page.getByRole('listitem').filter({ hasText: serviceName });
}

test.describe('unpaired', () => {
  let app;

  test.beforeEach(async ({ page, openApp }) => {
    app = await openApp(TECHNICIAN_OPTIONS);
    await openTool(page, 'Port Check');
  });

  test('shows open, closed and silent ports', async ({ page }) => {
    await checkPorts(page, DATABASE_ADDRESS);

    await expect(getVisibleText(page, '20 of 20 checked')).toBeVisible();
    await expect(getVisibleText(page, '3 open')).toBeVisible();
    await expect(getPortRow(page, 'PostgreSQL')).toHaveText(
      /^5432.*\d ms.*Open$/,
    );
    await expect(getPortRow(page, 'Remote Desktop')).toContainText('Timeout');
    await expect(getPortRow(page, 'MySQL')).toContainText('Closed');
    await expectAccessible(page);
  });

  for (const [name, host, ports, expectedError] of [
    [
      '51 ports',
      SILENT_ADDRESS,
      listIntegers(1, 51).join(),
      'Check at most 50 ports at a time.',
    ],
    ['port 65536', SILENT_ADDRESS, '22, 65536', '“65536” is outside 1–65535.'],
    [
      'a malformed host',
      '10.0.0.256',
      '22',
      'That is not a valid IP address or host name.',
    ],
  ]) {
    test(`rejects ${name} and dials nothing`, async ({ page }) => {
      await checkPorts(page, host, ports);

      await expect(getVisibleText(page, expectedError)).toBeVisible();
      expect(await app.phone.traffic.listTcpTargets()).toEqual([]);
    });
  }

  test('reports an unknown name once', async ({ page }) => {
    await checkPorts(page, 'missing.local');

    await expect(
      getVisibleText(page, 'No host is named missing.local'),
    ).toBeVisible();
    await expect(page.getByRole('listitem')).toHaveCount(0);
  });

  for (const [name, interruptScan, expectedNote] of [
    ['Stop', page => getButton(page, 'Stop').click(), /^Stopped\./],
    [
      'the background',
      () => app.phone.lifecycle.suspendFor(1000),
      /^Stopped when you left the app/,
    ],
    [
      'a network change',
      () => app.setLocation('cafe'),
      /^Stopped because the network changed/,
    ],
  ]) {
    test(`a scan ended by ${name} is marked incomplete and not saved`, async ({
      page,
    }) => {
      await checkPorts(page, SILENT_ADDRESS, '1-50');
      await expect(getButton(page, 'Stop')).toBeVisible();

      await interruptScan(page);

      await expect(getVisibleText(page, expectedNote)).toBeVisible();
      expect(await listSavedKinds(app)).not.toContain('ports');
    });
  }

  test('Network Check has the new subnet after a move during a scan', async ({
    page,
  }) => {
    await checkPorts(page, SILENT_ADDRESS, '1-50');

    await app.phone.network.setSnapshot(
      buildWifiNetwork('Depot', '10.0.5.9/22'),
    );
    await getButton(page, 'Back').click();

    await expect(getVisibleText(page, '10.0.4.0/22')).toBeVisible();
  });

  test.describe('History', () => {
    test.beforeEach(async ({ page }) => {
      await checkPorts(page, DATABASE_ADDRESS, '22 3306');
      await expect(getButton(page, 'Share as text')).toBeVisible();
      await getButton(page, 'History').click();
    });

    test('reopens a result and shares it as text', async ({ page }) => {
      await getButton(page, /1 of 2 open/).click();
      await expect(getPortRow(page, 'SSH')).toContainText('Open');

      await getButton(page, 'Share as text').click();

      expect(await app.phone.sharing.listSharedTexts()).toEqual([
        expect.stringMatching(
          /^Port Check · 192.168.10.20.*\n22 · SSH · Open.*\n3306 · MySQL · Closed/s,
        ),
      ]);
    });

    test('fills the form from a result', async ({ page }) => {
      await getButton(page, /1 of 2 open/).click();

      await getButton(page, 'Check again').click();

      await expect(page.getByRole('textbox', { name: 'Ports' })).toHaveValue(
        '22, 3306',
      );
    });

    test('clears after a confirmation', async ({ page }) => {
      await getButton(page, 'Clear history').click();
      await getButton(page, 'Clear').click();

      await expect(getVisibleText(page, 'No results yet')).toBeVisible();
      expect(await listSavedKinds(app)).toEqual([]);
    });
  });
});

test('works with a lapsed licence', async ({ page, openApp }) => {
  const app = await openApp({ paired: true });
  app.server.setFaults({ licenceLapsed: true });
  await app.restartApp();
  await expect(
    page.getByRole('heading', { name: 'Desktop licence required' }),
  ).toBeVisible();

  await openTool(page, 'Port Check');
  await checkPorts(page, DATABASE_ADDRESS, '22');

  await expect(getPortRow(page, 'SSH')).toContainText('Open');
});

test('sends no result to a paired desktop', async ({ page, openApp }) => {
  const app = await openApp({ paired: true });
  await app.phone.traffic.clearLog();
  await openTool(page, 'Port Check');
  await checkPorts(page, DATABASE_ADDRESS, '22');
  await expect(getButton(page, 'Share as text')).toBeVisible();

  await app.dispatch('refreshDesktop', app.desktop.host.id);

  const requests = await app.phone.traffic.listRequests();
  expect(new Set(requests.map(({ method }) => method))).toEqual(
    new Set(['GET']),
  );
  expect(JSON.stringify(requests)).not.toContain(DATABASE_ADDRESS);
});
