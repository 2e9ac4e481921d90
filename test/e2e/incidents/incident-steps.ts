import type { Page } from '@playwright/test';
import {
  buildIncident,
  buildNode,
  buildPlace,
  MINUTE_MS,
  toIsoTime,
} from '../../desktop';
import { getButton } from '../support/locators';

export { getButton, getVisibleText } from '../support/locators';

/** A down router with `dependentCount` down nodes behind it, each with a calling incident. */
export function buildOutageFleet(dependentCount: number) {
  const openedAt = toIsoTime(Date.now() - 12 * MINUTE_MS);
  const nodes = [
    buildNode({ id: 'harbour-gw', placeId: 'harbour', health: 'down' }),
    ...Array.from({ length: dependentCount }, (_, index) =>
      buildNode({
        id: `surgery-${index + 1}`,
        placeId: 'harbour',
        parentId: 'harbour-gw',
        health: 'down',
      }),
    ),
  ];
  return {
    places: [buildPlace({ id: 'harbour', name: 'Harbour Dental' })],
    nodes,
    incidents: nodes.map(({ id }) =>
      buildIncident({
        id: `incident-${id}`,
        nodeId: id,
        title: `${id} unreachable`,
        openedAt,
      }),
    ),
  };
}

export async function openIncidentsTab(page: Page, segment = 'Open') {
  await page.getByRole('tab', { name: /^Incidents/ }).click();
  await page.getByRole('tab', { name: segment, exact: true }).click();
}

/** Opens the only incident of `buildOutageFleet(0)`. */
export async function openRouterIncident(page: Page) {
  await openIncidentsTab(page);
  await getButton(page, /^harbour-gw unreachable/).click();
}

export async function confirmAcknowledgement(page: Page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Acknowledge' })
    .click();
}
