import { MINUTE_MS } from '../../../src/constants';
import { formatAppLink } from '../../../src/utils/app-links';
import { buildNode } from '../../desktop';
import { expect } from '../support';
import { buildOutageFleet } from '../incidents/incident-steps';
import { getButton, getHeading } from '../support/locators';

export { getHeading } from '../support/locators';

export const LONG_ABSENCE_MS = 6 * MINUTE_MS;
export const INCIDENT_TITLE = 'harbour-gw unreachable';

export function getSelectedTab(page, name) {
  return page.getByRole('tab', { name, selected: true });
}

export async function pressMoreRow(page, name) {
  await page.getByRole('tab', { name: 'More' }).click();
  await getButton(page, name).click();
}

/** Paired with a desktop whose router, harbour-gw, is down with one node behind it. */
export async function openOutageApp(openApp, options = {}) {
  const app = await openApp({
    paired: true,
    fleet: buildOutageFleet(1),
    ...options,
  });
  await expect(getButton(app.frame, /^harbour-gw/)).toBeVisible();
  const hostId = app.desktop.host.id;
  return {
    ...app,
    hostId,
    placeUrl: formatAppLink({ action: 'place', hostId, id: 'harbour' }),
    incidentUrl: formatAppLink({
      action: 'incident',
      hostId,
      id: 'incident-harbour-gw',
    }),
  };
}

/** Unlocked, with App Lock on. Each later prompt stays open until `answerPrompt`. */
export async function openProtectedApp(openApp, options = {}) {
  const app = await openOutageApp(openApp, options);
  await app.dispatch('requestAuthentication', 'enableLock');
  await app.phone.biometrics.setDefaultResult('pending');
  return app;
}

export async function answerPrompt(app, result) {
  await expect.poll(app.phone.biometrics.isPromptOpen).toBe(true);
  await app.phone.biometrics.answerPrompt(result);
}

/** Searches the whole document, so hidden elements count as mounted. */
export async function expectNoDataMounted(page) {
  expect(await page.content()).not.toMatch(/harbour|Studio/i);
}

export async function expectLocked(page) {
  await expect(getHeading(page, 'Lanward is locked')).toBeVisible();
  await expectNoDataMounted(page);
}

export const NOTIFICATIONS_GRANTED = {
  phone: { permissions: { notifications: 'granted' } },
};

/** Opens an incident outside the outage, and resolves with the id of its notification. */
export async function raiseNotification(app, title) {
  app.desktop.putRows('nodes', [buildNode({ id: 'archive' })]);
  app.desktop.openIncident({
    nodeId: 'archive',
    severity: 'warning',
    title,
    alertText: title,
  });
  await expect.poll(app.phone.notifications.listDisplayed).toHaveLength(1);
  const [notification] = await app.phone.notifications.listDisplayed();
  return notification.id;
}
