import {
  MINUTE_MS,
  buildIncident,
  buildNode,
  buildPlace,
  toIsoTime,
} from '../../desktop';
import { expect } from '../support';
import { getButton } from '../support/locators';

export { getButton, getVisibleText } from '../support/locators';

const ROW_LABEL = /^[^,]+, (OK|Warning|Down|Unknown|Monitor stopped)(,|$)/;

/** Three places that are ok, down and warning. `harbour-gw` went down 12 minutes ago. */
function buildSmallFleet() {
  return {
    places: [
      buildPlace({ id: 'studio', name: 'Studio' }),
      buildPlace({
        id: 'harbour',
        name: 'Harbour Dental',
        kind: 'client',
        worstHealth: 'down',
      }),
      buildPlace({
        id: 'cafe',
        name: 'Café Müller',
        kind: 'client',
        worstHealth: 'warning',
      }),
    ],
    nodes: [
      buildNode({
        name: 'db-10',
        placeId: 'studio',
        lanAddress: '192.168.10.31',
      }),
      buildNode({
        name: 'db-2',
        placeId: 'studio',
        lanAddress: '192.168.10.30',
        meshAddress: '100.84.0.30',
      }),
      buildNode({
        name: 'till',
        placeId: 'cafe',
        health: 'warning',
        reachability: 'viaMesh',
      }),
      buildNode({
        name: 'x-ray',
        placeId: 'harbour',
        health: 'down',
        parentId: 'harbour-gw',
      }),
      buildNode({
        name: 'harbour-gw',
        placeId: 'harbour',
        health: 'down',
        lanAddress: '192.168.40.1',
      }),
    ],
    incidents: [
      buildIncident({
        nodeId: 'harbour-gw',
        title: 'Gateway unreachable',
        openedAt: toIsoTime(Date.now() - 12 * MINUTE_MS),
      }),
    ],
  };
}

/** Opens the app, paired, and waits until Fleet is live. */
export async function openFleet(openApp, options = {}) {
  const app = await openApp({
    paired: true,
    fleet: buildSmallFleet(),
    ...options,
  });
  await app.frame.getByText(/^Live over/).waitFor();
  return { ...app, refresh: () => app.dispatch('refreshAllDesktops') };
}

/** The row of the node or place called `name`. */
export function getRow(page, name) {
  return getButton(page, ROW_LABEL).and(
    getButton(page, new RegExp(`^${name},`)),
  );
}

export async function expectRowNames(page, expectedNames) {
  await expect
    .poll(() =>
      getButton(page, ROW_LABEL).evaluateAll(rows =>
        rows.map(row => row.ariaLabel.split(',')[0]),
      ),
    )
    .toEqual(expectedNames);
}
