import { formatAppLink } from '../../../src/utils';
import { buildAttentionItem, generateFleet } from '../../desktop';
import { expect, expectAccessible, test } from '../support';
import {
  expectRowNames,
  getButton,
  getRow,
  getVisibleText,
  openFleet,
} from './fleet-steps';

const ALL_NAMES = ['harbour-gw', 'x-ray', 'till', 'db-2', 'db-10'];

test('lists nodes worst first, then by name', async ({ page, openApp }) => {
  await openFleet(openApp);

  await expectRowNames(page, ALL_NAMES);
  await expectAccessible(page);
});

test('lists places in the order down, warning, ok', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp);

  await page.getByRole('tab', { name: 'Places' }).click();

  await expectRowNames(page, ['Harbour Dental', 'Café Müller', 'Studio']);
});

test('a link to a place leaves Fleet on its Places segment', async ({
  page,
  openApp,
}) => {
  const app = await openFleet(openApp);

  await app.phone.links.deliverUrl(
    formatAppLink({
      action: 'place',
      hostId: app.desktop.host.id,
      id: 'studio',
    }),
  );
  await getButton(page, 'Back').click();

  await expect(
    page.getByRole('tab', { name: 'Places', selected: true }),
  ).toBeVisible();
});

test('moves a node up when it goes down', async ({ page, openApp }) => {
  const { desktop } = await openFleet(openApp);

  desktop.updateRow('nodes', 'db-10', { health: 'down', reachability: 'down' });

  await expectRowNames(page, ['db-10', 'harbour-gw', 'x-ray', 'till', 'db-2']);
});

test('a stopped probe reads "Monitor stopped", not "Down"', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openFleet(openApp);

  desktop.setProbeStopped('x-ray', true);

  await expect(getRow(page, 'x-ray')).toHaveAccessibleName(
    'x-ray, Monitor stopped, Harbour Dental · server',
  );
  await expect(page.getByRole('checkbox', { name: '1 Down' })).toBeVisible();
});

test('gives a downtime only for a node with an incident', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp);

  await expect(getRow(page, 'harbour-gw')).toContainText(
    'Harbour Dental · 12 min',
  );
  await expect(getRow(page, 'x-ray')).toContainText('Harbour Dental · server');
});

test('a tap on a count filters, and a second tap clears the filter', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp);
  const downCount = page.getByRole('checkbox', { name: '2 Down' });

  await downCount.click();
  await expectRowNames(page, ['harbour-gw', 'x-ray']);

  await downCount.click();
  await expectRowNames(page, ALL_NAMES);
});

test('a search finds a place without its accents', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp);

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('CAFE muller');

  await expectRowNames(page, ['till']);
});

test('a search without matches offers the whole list', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp);
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('printer');
  await expect(getVisibleText(page, 'No node matches')).toBeVisible();

  await getButton(page, 'Show all').click();

  await expectRowNames(page, ALL_NAMES);
});

test('the Needs Attention strip counts its items and opens them', async ({
  page,
  openApp,
}) => {
  const { desktop } = await openFleet(openApp);
  desktop.putRows('attention', [
    buildAttentionItem(),
    buildAttentionItem({
      id: 'cpu',
      label: 'search',
      kind: 'container',
      reason: 'highCpu',
    }),
  ]);

  await getButton(
    page,
    'Needs Attention, 1 approval · 1 container over limit',
  ).click();

  await expect(
    getVisibleText(page, 'Restart the reports container'),
  ).toBeVisible();
});

test('an empty fleet says where nodes come from', async ({ page, openApp }) => {
  await openFleet(openApp, { fleet: {} });

  await expect(getVisibleText(page, 'No nodes yet')).toBeVisible();
});

test('a down node of an unknown kind among 5,000 is still down', async ({
  page,
  openApp,
}) => {
  const fleet = generateFleet({ nodeCount: 5000 });
  const { desktop } = await openFleet(openApp, { fleet });
  const node = fleet.nodes[4000];

  desktop.putMalformedRow('nodes', node.id, {
    ...node,
    kind: 'satellite',
    health: 'down',
    reachability: 'down',
  });

  await expect(getRow(page, node.name)).toContainText('Down');
  await expect(page.getByRole('checkbox', { name: '1 Down' })).toBeVisible();
});

test('mounts only the rows near the viewport of 50,000', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp, {
    fleet: generateFleet({ nodeCount: 50_000, openIncidentCount: 2000 }),
  });

  await expect(
    page.getByRole('checkbox', { name: '2,000 Down' }),
  ).toBeVisible();
  expect(await getButton(page, /, Down,/).count()).toBeLessThan(100);
});

test('pressing the Fleet tab again returns to the top', async ({
  page,
  openApp,
}) => {
  await openFleet(openApp, { fleet: generateFleet({ nodeCount: 100 }) });
  const nodesSegment = page.getByRole('tab', { name: 'Nodes' });
  await getButton(page, /, OK,/).nth(11).scrollIntoViewIfNeeded();
  await expect(nodesSegment).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Fleet' }).click();

  await expect(nodesSegment).toBeInViewport();
});
