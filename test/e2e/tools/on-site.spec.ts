import { buildNode, buildPlace } from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import { getButton, getVisibleText, openOnSite } from './tool-steps';

const ENGINEER_OPTIONS = {
  paired: true,
  phone: { permissions: { location: 'granted' } },
};
const DISAGREEMENT = 'Answers here, but the desktop cannot reach it';

// The phone starts on the Wi-Fi "Studio", where .1 and .20 answer and .250 does not.
const ANSWERING_NODE = { id: 'router', lanAddress: '192.168.10.1' };
const DISPUTED_NODE = {
  id: 'database',
  lanAddress: '192.168.10.20',
  health: 'down',
};
const SILENT_NODE = {
  id: 'camera',
  lanAddress: '192.168.10.250',
  health: 'down',
};

function buildOptions(
  places,
  nodes = [ANSWERING_NODE, SILENT_NODE, DISPUTED_NODE],
) {
  return {
    ...ENGINEER_OPTIONS,
    fleet: {
      places: places.map(buildPlace),
      nodes: nodes.map(node => buildNode({ placeId: 'Office', ...node })),
    },
  };
}

const OFFICE_BY_NAME = { id: 'Office', wifiNames: ['Studio'] };
const OFFICE_BY_SUBNET = {
  id: 'Office',
  wifiNames: ['Office'],
  subnets: ['192.168.10.0/24'],
};

function getDeviceRows(page, verdict = '') {
  return getButton(page, new RegExp(`From here ${verdict}`));
}

test('probes the place whose Wi-Fi name matches, and lists disagreements first', async ({
  page,
  openApp,
}) => {
  await openApp(buildOptions([OFFICE_BY_NAME]));

  await openOnSite(page);

  await expect(page.getByRole('heading', { name: 'Office' })).toBeVisible();
  await expect(getDeviceRows(page)).toHaveText([
    new RegExp(`^database.*${DISAGREEMENT}`),
    /^camera.*From hereDownDesktopDown$/,
    /^router.*\d msFrom hereUpDesktopOK$/,
  ]);
  await expectAccessible(page);
});

test('follows the phone from a café to a site', async ({ page, openApp }) => {
  const app = await openApp(ENGINEER_OPTIONS);
  await app.dispatch('refreshDesktop', app.desktop.host.id);
  app.setLocation('cafe');
  await openOnSite(page);
  await expect(
    page.getByRole('heading', { name: 'Not at a known site' }),
  ).toBeVisible();
  expect(await app.phone.traffic.listTcpTargets()).toEqual([]);

  app.setLocation('mill');

  await expect(getButton(page, /^mill-.*From here Up/).first()).toBeVisible();
});

test('works from the cache while the desktop is offline', async ({
  page,
  openApp,
}) => {
  const app = await openApp(buildOptions([OFFICE_BY_NAME], [ANSWERING_NODE]));
  await app.dispatch('refreshDesktop', app.desktop.host.id);
  app.server.setFaults({ offline: true });
  await app.restartApp();

  await openOnSite(page);

  await expect(getDeviceRows(page)).toHaveText(
    /From hereUpDesktop, earlierOK$/,
  );
  await expect(getVisibleText(page, /^Last updated/)).toBeVisible();
});

test('asks which of two equal matches, and probes nothing until then', async ({
  page,
  openApp,
}) => {
  const app = await openApp(
    buildOptions([{ ...OFFICE_BY_NAME, id: 'Annex' }, OFFICE_BY_NAME]),
  );
  await openOnSite(page);
  await expect(getVisibleText(page, 'Which site are you at?')).toBeVisible();
  expect(await app.phone.traffic.listTcpTargets()).toEqual([]);

  await getButton(page, /^Office/).click();

  await expect(getDeviceRows(page, 'Up')).toHaveCount(2);
});

test('suggests guest Wi-Fi when nothing answers', async ({ page, openApp }) => {
  await openApp(
    buildOptions([OFFICE_BY_NAME], [{ ...SILENT_NODE, health: 'ok' }]),
  );

  await openOnSite(page);

  await expect(getVisibleText(page, /guest Wi-Fi/)).toBeVisible();
  await expect(getDeviceRows(page)).toHaveText(/From hereNo answerDesktopOK$/);
});

test('probes again on returning from the background', async ({
  page,
  openApp,
}) => {
  const app = await openApp(buildOptions([OFFICE_BY_NAME]));
  await openOnSite(page);
  await expect(getDeviceRows(page, 'Down')).toHaveCount(1);

  app.mapAddress(SILENT_NODE.lanAddress, 22, 'refused');
  await app.phone.lifecycle.suspendFor(1000);

  await expect(getDeviceRows(page, 'Up')).toHaveCount(3);
});

test('hides the site when the licence lapses', async ({ page, openApp }) => {
  const app = await openApp(buildOptions([OFFICE_BY_NAME]));
  await openOnSite(page);
  await expect(getDeviceRows(page)).toHaveCount(3);

  app.server.setFaults({ licenceLapsed: true });
  await app.dispatch('refreshDesktop', app.desktop.host.id);

  await expect(
    page.getByRole('heading', { name: 'Desktop licence required' }),
  ).toBeVisible();
  await expect(getDeviceRows(page)).toHaveCount(0);
});

test.describe('a match by subnet only, on another Wi-Fi', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp(buildOptions([OFFICE_BY_SUBNET]));
    await openOnSite(page);
    await expect(getVisibleText(page, '3 of 3 checked')).toBeVisible();
  });

  test('is probed without contradicting the desktop', async ({ page }) => {
    await expect(getVisibleText(page, 'Matched by subnet only')).toBeVisible();
    await expect(getDeviceRows(page, 'Answers')).toHaveCount(2);
    await expect(getDeviceRows(page, 'No answer')).toHaveCount(1);
    await expect(page.getByText(DISAGREEMENT)).toHaveCount(0);
  });

  test('is dismissed by "I\'m not here"', async ({ page }) => {
    await getButton(page, 'I’m not here').click();

    await expect(
      page.getByRole('heading', { name: 'Not at a known site' }),
    ).toBeVisible();
  });

  test('is confirmed by "I\'m here"', async ({ page }) => {
    await getButton(page, 'I’m here').click();

    await expect(getVisibleText(page, DISAGREEMENT)).toBeVisible();
  });
});
