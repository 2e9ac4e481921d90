import { expect, test } from '../support';
import {
  buildOutageFleet,
  confirmAcknowledgement,
  getButton,
  getVisibleText,
  openIncidentsTab,
  openRouterIncident,
} from './incident-steps';

const ROUTER_INCIDENT_ID = 'incident-harbour-gw';

test.describe('one incident', () => {
  let app;

  test.beforeEach(async ({ page, openApp }) => {
    app = await openApp({ paired: true, fleet: buildOutageFleet(0) });
    await openRouterIncident(page);
  });

  const getIncident = () => app.desktop.getRow('incidents', ROUTER_INCIDENT_ID);

  test('stops escalating after the confirmation', async ({ page }) => {
    await getButton(page, 'Acknowledge').click();
    await confirmAcknowledgement(page);

    await expect(getVisibleText(page, /^Acknowledged by /)).toBeVisible();
    await expect(getButton(page, 'Acknowledge')).toBeHidden();
    expect(getIncident()).toMatchObject({
      state: 'acknowledged',
      escalating: false,
    });
    expect(app.desktop.log.map(({ text }) => text)).toContainEqual(
      expect.stringMatching(/^Escalation stopped for harbour-gw/),
    );
  });

  test('stays open after Cancel', async ({ page }) => {
    await getButton(page, 'Acknowledge').click();
    await getButton(page, 'Cancel').click();
    await app.dispatch('refreshAllDesktops');
    expect(app.desktop.executedCommands).toEqual([]);
  });

  test('can be acknowledged from its card', async ({ page }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Acknowledge “harbour-gw unreachable”').click();
    await confirmAcknowledgement(page);
    await expect(
      getButton(page, /^harbour-gw unreachable · Acknowledged by/),
    ).toBeVisible();
  });

  test('names the colleague who was first, without an error', async ({
    page,
  }) => {
    app.server.setFaults({ noSocket: true });
    const releaseCommands = app.desktop.holdCommands();
    await getButton(page, 'Acknowledge').click();
    await confirmAcknowledgement(page);
    app.desktop.acknowledgeAsColleague([ROUTER_INCIDENT_ID], 'Priya Nair');
    releaseCommands();

    await expect(
      getVisibleText(page, 'Acknowledged by Priya Nair'),
    ).toBeVisible();
    await expect
      .poll(() => app.getSlice('commands'))
      .toMatchObject({
        records: [{ outcome: { status: 'done' }, hasNotice: false }],
      });
  });

  test('says that calls continue when the desktop is unreachable', async ({
    page,
  }) => {
    app.server.setFaults({ offline: true });
    await getButton(page, 'Acknowledge').click();
    await confirmAcknowledgement(page);

    await expect(getVisibleText(page, 'Not sent')).toBeVisible();
    await expect(getVisibleText(page, /Calls continue/)).toBeVisible();
    await expect(getVisibleText(page, 'Calling')).toBeVisible();
    expect(getIncident()).toMatchObject({ state: 'open', escalating: true });
  });

  test('stops saying that calls continue once a colleague acknowledges', async ({
    page,
  }) => {
    app.server.setFaults({ offline: true });
    await getButton(page, 'Acknowledge').click();
    await confirmAcknowledgement(page);
    await getVisibleText(page, /Calls continue/).waitFor();
    app.server.setFaults({ offline: false });
    app.desktop.acknowledgeAsColleague([ROUTER_INCIDENT_ID]);
    await app.dispatch('refreshAllDesktops');

    await expect(getVisibleText(page, /^Acknowledged by /)).toBeVisible();
    await expect(getVisibleText(page, /Calls continue/)).toBeHidden();
  });

  test('reports a 403', async ({ page }) => {
    app.server.setFaults({ forbidCommands: true });
    await getButton(page, 'Acknowledge').click();
    await confirmAcknowledgement(page);
    await expect(
      getVisibleText(page, 'Not permitted on the desktop'),
    ).toBeVisible();
    await expect(getVisibleText(page, 'Calling')).toBeVisible();
  });

  test('has no actions without the permission', async ({ page }) => {
    await getButton(page, 'Acknowledge').waitFor();
    app.desktop.setPermissions([]);
    await expect(getButton(page, /^(Acknowledge|Add note)/)).toHaveCount(0);
  });
});

test.describe('an outage', () => {
  test('of a router and 24 nodes is one card and one confirmation', async ({
    page,
    openApp,
  }) => {
    const { desktop } = await openApp({
      paired: true,
      fleet: buildOutageFleet(24),
    });
    await openIncidentsTab(page);
    await expect(getButton(page, /^Acknowledge/)).toHaveText([
      'Acknowledge all 25',
    ]);
    await getButton(page, 'Acknowledge all 25').click();
    await confirmAcknowledgement(page);

    await expect(
      getButton(page, /^Harbour Dental is down · Acknowledged/),
    ).toBeVisible();
    expect(desktop.executedCommands).toHaveLength(1);
    expect(
      desktop.getRows('incidents').filter(({ escalating }) => escalating),
    ).toEqual([]);
  });

  test('acknowledges only its open incidents', async ({ page, openApp }) => {
    const app = await openApp({ paired: true, fleet: buildOutageFleet(2) });
    app.desktop.acknowledgeAsColleague([ROUTER_INCIDENT_ID]);
    await openIncidentsTab(page);
    await expect(page.getByText('1 of 3 acknowledged')).toBeVisible();
    await getButton(page, 'Acknowledge all 2').click();
    await confirmAcknowledgement(page);

    const { records } = await app.getSlice('commands');
    expect(records[0].command.incidentIds.sort()).toEqual([
      'incident-surgery-1',
      'incident-surgery-2',
    ]);
  });

  test('lets one incident be acknowledged alone', async ({ page, openApp }) => {
    await openApp({ paired: true, fleet: buildOutageFleet(2) });
    await openIncidentsTab(page);
    await getButton(page, /^Harbour Dental is down/).click();
    await getButton(page, 'Acknowledge only this one').click();
    await confirmAcknowledgement(page);
    await expect(getButton(page, 'Acknowledge all 2')).toBeVisible();
  });

  test('is acknowledged in three taps from its notification, on a small phone', async ({
    page,
    openApp,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    const { places, nodes } = buildOutageFleet(24);
    const healthyNodes = nodes.map(node => ({
      ...node,
      health: 'ok',
      reachability: 'up',
    }));
    const { desktop, phone } = await openApp({
      paired: true,
      fleet: { places, nodes: healthyNodes },
    });
    await phone.permissions.setStatus('notifications', 'granted');
    await page.getByText(/^Live over LAN/).waitFor();
    desktop.batchChanges(() => {
      desktop.putRows('nodes', nodes);
      for (const { id } of nodes) {
        desktop.openIncident({
          nodeId: id,
          title: `${id} unreachable`,
          severity: 'critical',
          alertText: `${id} is down.`,
        });
      }
    });
    await expect
      .poll(() => phone.notifications.listDisplayed())
      .toHaveLength(1);
    const [notification] = await phone.notifications.listDisplayed();

    await phone.notifications.press(notification.id);
    await expect(
      page.getByRole('heading', { name: 'Harbour Dental is down' }),
    ).toBeInViewport();
    await expect(getButton(page, 'Acknowledge all 25')).toBeInViewport({
      ratio: 1,
    });
    await getButton(page, 'Acknowledge all 25').click();
    await confirmAcknowledgement(page);

    await expect
      .poll(() =>
        desktop
          .getRows('incidents')
          .filter(({ state }) => state === 'acknowledged'),
      )
      .toHaveLength(25);
  });
});
