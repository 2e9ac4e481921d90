import {
  buildIncident,
  buildNode,
  buildPowerTarget,
  DAY_MS,
  generateFleet,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import {
  buildOutageFleet,
  getButton,
  getVisibleText,
  openIncidentsTab,
  openRouterIncident,
} from './incident-steps';

test('follows an incident live from opening to resolution', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openApp({
    paired: true,
    fleet: { nodes: [buildNode({ id: 'mill-nas' })] },
  });
  await openIncidentsTab(page);
  await expect(page.getByText('No open incidents')).toBeVisible();

  const incidentId = desktop.openIncident({
    nodeId: 'mill-nas',
    title: 'RAID degraded',
    severity: 'critical',
    alertText: 'Disk 2 failed.',
  });
  await expect(getButton(page, /^RAID degraded · Calling/)).toBeVisible();
  desktop.acknowledgeAsColleague([incidentId]);
  await expect(
    getButton(page, /^RAID degraded · Acknowledged by Priya Nair/),
  ).toBeVisible();
  desktop.resolveIncident(incidentId);
  await expect(page.getByText('No open incidents')).toBeVisible();
  await page.getByRole('tab', { name: 'Resolved' }).click();
  await expect(getButton(page, /^RAID degraded · Resolved/)).toBeVisible();
});

for (const theme of ['dark', 'light'] as const) {
  test(`shows an outage and its likely cause accessibly in the ${theme} theme`, async ({
    page,
    openApp,
  }) => {
    const ups = buildPowerTarget({
      kind: 'ups',
      name: 'Rack UPS',
      protectsNodeIds: ['harbour-gw'],
      onBatterySince: toIsoTime(Date.now() - 33 * MINUTE_MS),
    });
    await openApp({
      paired: true,
      settings: { theme },
      fleet: { ...buildOutageFleet(6), power: [ups] },
    });
    await openIncidentsTab(page);
    await expect(
      page.getByText('Probably power: Rack UPS went on battery'),
    ).toBeVisible();
    await expectAccessible(page);

    await getButton(page, /^Harbour Dental is down/).click();
    await expect(
      page.getByRole('heading', { name: 'harbour-gw unreachable' }),
    ).toBeVisible();
    await expectAccessible(page);
  });
}

test('stops calling a place down once one of its nodes answers', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openApp({
    paired: true,
    fleet: buildOutageFleet(2),
  });
  await openIncidentsTab(page);
  await expect(getVisibleText(page, 'Harbour Dental is down')).toBeVisible();
  desktop.putRows('nodes', [buildNode({ id: 'alarm', placeId: 'harbour' })]);
  await expect(getVisibleText(page, 'harbour-gw is down')).toBeVisible();
});

test('calls nothing down once the checks have expired', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ paired: true, fleet: buildOutageFleet(2) });
  app.server.setFaults({ checkedAtAgeMs: 14 * DAY_MS });
  await app.dispatch('refreshAllDesktops');
  await openIncidentsTab(page);
  await expect(getVisibleText(page, 'Outage at harbour-gw')).toBeVisible();
});

test('leads from an outage to each of its incidents and back', async ({
  page,
  openApp,
}) => {
  await openApp({ paired: true, fleet: buildOutageFleet(2) });
  await openIncidentsTab(page);
  await getButton(page, /^Harbour Dental is down/).click();
  await getButton(page, 'Show all 3').click();
  await getButton(page, /^surgery-2 unreachable/).click();
  await expect(
    page.getByRole('heading', { name: 'surgery-2 unreachable' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(
    page.getByRole('heading', { name: 'harbour-gw unreachable' }),
  ).toBeVisible();
});

for (const [label, name] of [
  ['Node', 'harbour-gw'],
  ['Place', 'Harbour Dental'],
]) {
  test(`leads from an incident to ${label} Detail`, async ({
    page,
    openApp,
  }) => {
    await openApp({ paired: true, fleet: buildOutageFleet(0) });
    await openRouterIncident(page);
    await getButton(page, new RegExp(`^${label}, ${name}`)).click();
    await expect(
      page.getByRole('heading', { name, exact: true }).first(),
    ).toBeVisible();
  });
}

test('finds an incident inside an outage', async ({ page, openApp }) => {
  const fleet = buildOutageFleet(24);
  fleet.incidents.push(buildIncident({ id: 'other', title: 'Volume full' }));
  await openApp({ paired: true, fleet });
  await openIncidentsTab(page);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('SURGERY-17');
  await expect(getButton(page, /^surgery-\d+ unreachable/)).toHaveText([
    /surgery-17/,
  ]);
  await expect(getButton(page, 'Acknowledge all 25')).toBeVisible();
  await expect(page.getByText('Volume full')).toBeHidden();
});

test('says that an incident is no longer listed, and leads to the Message Log', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openApp({
    paired: true,
    fleet: buildOutageFleet(0),
  });
  await openRouterIncident(page);
  desktop.removeRows('incidents', ['incident-harbour-gw']);
  await expect(
    page.getByText('This incident is no longer listed'),
  ).toBeVisible();
  await getButton(page, 'Open Message Log').click();
  await expect(
    page.getByRole('tab', { name: 'Message Log', selected: true }),
  ).toBeVisible();
});

test('shows the cached part of a timeline while the desktop is unreachable', async ({
  page,
  openApp,
}) => {
  const { server } = await openApp({
    paired: true,
    fleet: buildOutageFleet(0),
  });
  await openIncidentsTab(page);
  const card = getButton(page, /^harbour-gw unreachable/);
  await card.waitFor();
  server.setFaults({ offline: true });
  await card.click();
  await expect(page.getByText('Calls and notes may be missing')).toBeVisible();
  await expect(getVisibleText(page, 'Opened')).toBeVisible();
});

test('mounts only a window of 2,000 open incidents', async ({
  page,
  openApp,
}) => {
  const fleet = generateFleet({
    nodeCount: 5000,
    placeCount: 2500,
    openIncidentCount: 2000,
    now: Date.now(),
  });
  await openApp({ paired: true, fleet });
  await openIncidentsTab(page);
  const buttons = getButton(page, /^Acknowledge/);
  await expect(buttons.first()).toBeVisible();
  expect(await buttons.count()).toBeLessThan(50);
});

test('an empty list is not green while the monitor is stopped', async ({
  page,
  openApp,
}) => {
  const app = await openApp({
    paired: true,
    fleet: { nodes: [buildNode({ id: 'mill-nas' })] },
  });
  await openIncidentsTab(page);
  const greenCheck = page.locator('svg.lucide-circle-check');
  await expect(greenCheck).toBeVisible();

  app.server.setFaults({ allProbesStopped: true });
  await app.dispatch('refreshAllDesktops');

  await expect(greenCheck).toBeHidden();
});

test('an incident’s pin warning offers only re-pairing', async ({
  page,
  openApp,
}) => {
  const app = await openApp({ paired: true, fleet: buildOutageFleet(0) });
  await openRouterIncident(page);

  app.server.setFaults({ otherCertificate: true });
  await app.dispatch('refreshAllDesktops');

  await expect(
    getButton(page, /^(Pair again|Refresh|Acknowledge)$/),
  ).toHaveText(['Pair again']);
});
