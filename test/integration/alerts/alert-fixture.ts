import { refreshAllDesktops, syncNotifications } from '../../../src/redux';
import {
  buildMessage,
  buildNode,
  HOUR_MS,
  toIsoTime,
  type Desktop,
  type WireIncident,
} from '../../desktop';
import { startPairedApp } from '../../support/test-app';

export const CHILD_IDS = Array.from(
  { length: 24 },
  (_, index) => `till-${index}`,
);

const buildNodes = () => [
  buildNode({ id: 'router' }),
  ...CHILD_IDS.map(id => buildNode({ id, parentId: 'router' })),
  buildNode({ id: 'mill-nas' }),
];

/** Oldest first, one millisecond apart. */
export function buildMessages(
  prefix: string,
  count: number,
  startMs = Date.now(),
) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({
      id: `${prefix}${index}`,
      sentAt: toIsoTime(startMs + index),
    }),
  );
}

export function openIncident(
  desktop: Desktop,
  nodeId: string,
  severity: WireIncident['severity'] = 'critical',
) {
  return desktop.openIncident({
    nodeId,
    severity,
    title: `${nodeId} unreachable`,
    alertText: `${nodeId} is down.`,
  });
}

/** Returns the id of the incident. */
export function failNode(desktop: Desktop, nodeId: string) {
  desktop.updateRow('nodes', nodeId, { health: 'down', reachability: 'down' });
  return openIncident(desktop, nodeId);
}

export async function startAlertApp(
  options: Parameters<typeof startPairedApp>[0] = {},
) {
  const app = await startPairedApp({
    data: { nodes: buildNodes() },
    phone: { permissions: { notifications: 'granted' } },
    ...options,
  });
  await app.dispatch(syncNotifications());
  return Object.assign(app, {
    /** Polls, and announces without the listener's delay. */
    async pollAndAnnounce() {
      await app.dispatch(refreshAllDesktops());
      await app.dispatch(syncNotifications());
    },
    listShown: () => app.controls.notifications.listHistory(),
    listShownBodies: () =>
      app.controls.notifications.listHistory().map(({ body }) => body),
    listAudible: () => app.controls.notifications.listAudibleHistory(),
    listDisplayed: () => app.controls.notifications.listDisplayed(),
    listScheduled: () => app.controls.notifications.listScheduled(),
  });
}

export async function startAppWithSharedClock() {
  let offsetMs = 0;
  const app = await startAlertApp({
    now: () => Date.now() + offsetMs,
    firstAllClearAt: Infinity,
  });
  function advanceHours(hourCount: number) {
    offsetMs += hourCount * HOUR_MS;
    app.controls.clock.advance(hourCount * HOUR_MS);
  }
  return { app, advanceHours };
}
