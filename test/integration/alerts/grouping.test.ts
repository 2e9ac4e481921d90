import { parseAppLink } from '../../../src/utils';
import { buildIncident, buildMessage, toIsoTime } from '../../desktop';
import { stopTestApps } from '../../support/test-app';
import {
  buildMessages,
  CHILD_IDS,
  failNode,
  openIncident,
  startAlertApp,
  startAppWithSharedClock,
} from './alert-fixture';

afterEach(stopTestApps);

test.each(['critical', 'warning', 'info'] as const)(
  'a %s incident uses that channel, and links to the incident',
  async severity => {
    const app = await startAlertApp();
    const id = openIncident(app.desktop, 'mill-nas', severity);
    await app.pollAndAnnounce();
    expect(app.listShown()).toMatchObject([
      {
        channel: severity,
        title: 'mill-nas unreachable',
        body: 'mill-nas is down.',
      },
    ]);
    expect(parseAppLink(app.listShown()[0]!.url)).toEqual({
      action: 'incident',
      hostId: app.hostId,
      id,
    });
  },
);

test('the all-clear is silent, and links to the Message Log', async () => {
  const app = await startAlertApp();
  app.desktop.addMessages([buildMessage({ kind: 'allClear' })]);
  await app.pollAndAnnounce();
  expect(app.listShown()).toMatchObject([
    {
      channel: 'silent',
      title: 'All clear',
      url: 'lanward://messages?hostId=studio-mac',
    },
  ]);
});

test.each([
  ['router first', ['router', ...CHILD_IDS]],
  ['children first', [...CHILD_IDS, 'router']],
])(
  'an outage reported node by node, %s, is one notification and one sound',
  async (_name, nodeIds) => {
    const app = await startAlertApp();
    const incidentIdByNodeId = new Map<string, string>();
    for (const nodeId of nodeIds) {
      incidentIdByNodeId.set(nodeId, failNode(app.desktop, nodeId));
      await app.pollAndAnnounce();
    }
    expect(app.listAudible()).toHaveLength(1);
    expect(app.listDisplayed()).toMatchObject([
      {
        channel: 'critical',
        title: 'router unreachable',
        body: 'router is down.\n24 more alerts in this outage.',
      },
    ]);
    expect(parseAppLink(app.listDisplayed()[0]!.url)).toMatchObject({
      action: 'incident',
      id: incidentIdByNodeId.get('router'),
    });
  },
);

test('a dismissed outage comes back without a sound, after a restart too', async () => {
  const app = await startAlertApp();
  failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  app.controls.notifications.dismiss(app.listShown()[0]!.id);
  await app.killAndRelaunch();
  failNode(app.desktop, 'till-0');
  await app.pollAndAnnounce();
  expect(app.listShown()).toMatchObject([{ channel: 'silent' }]);
});

test('an unrelated failure during an outage sounds', async () => {
  const app = await startAlertApp();
  failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  failNode(app.desktop, 'mill-nas');
  await app.pollAndAnnounce();
  expect(app.listAudible().map(({ title }) => title)).toEqual([
    'router unreachable',
    'mill-nas unreachable',
  ]);
});

test('a router that fails hours after a node behind it sounds', async () => {
  const { app, advanceHours } = await startAppWithSharedClock();
  failNode(app.desktop, 'till-0');
  await app.pollAndAnnounce();
  advanceHours(3);
  failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  expect(app.listAudible()).toHaveLength(2);
});

test('a node that goes down hours into another critical incident sounds', async () => {
  const { app, advanceHours } = await startAppWithSharedClock();
  openIncident(app.desktop, 'mill-nas');
  await app.pollAndAnnounce();
  advanceHours(3);
  failNode(app.desktop, 'mill-nas');
  await app.pollAndAnnounce();
  expect(app.listAudible()).toHaveLength(2);
});

test('an outage sounds even if a restored desktop reuses the id of an earlier incident', async () => {
  const { app, advanceHours } = await startAppWithSharedClock();
  const incidentId = failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  advanceHours(3);
  const sentAt = toIsoTime(app.controls.clock.getWallTimeMs());
  app.desktop.startNewEpoch({
    incidents: [
      buildIncident({ id: incidentId, nodeId: 'router', openedAt: sentAt }),
    ],
    messages: [buildMessage({ incidentId, sentAt })],
  });
  await app.pollAndAnnounce();
  expect(app.listAudible()).toHaveLength(2);
});

test('the recovery of an outage is one silent notification', async () => {
  const app = await startAlertApp();
  const incidentIds = ['router', ...CHILD_IDS].map(nodeId =>
    failNode(app.desktop, nodeId),
  );
  await app.pollAndAnnounce();
  incidentIds.forEach(id => app.desktop.resolveIncident(id));
  await app.pollAndAnnounce();
  expect(app.listDisplayed()).toMatchObject([
    { channel: 'critical' },
    { channel: 'silent', title: '25 updates' },
  ]);
});

test('a node that fails again after recovering sounds again', async () => {
  const app = await startAlertApp();
  const incidentId = failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  app.desktop.resolveIncident(incidentId);
  failNode(app.desktop, 'router');
  await app.pollAndAnnounce();
  expect(app.listAudible()).toHaveLength(2);
});

test('a flood is one notification that counts every alert and leads with the most severe', async () => {
  const app = await startAlertApp();
  app.controls.lifecycle.enterBackground();
  failNode(app.desktop, 'mill-nas');
  app.desktop.addMessages(buildMessages('m', 1499));
  await app.controls.background.runTask();
  await app.controls.background.runTask();
  expect(app.listShown()).toMatchObject([
    {
      channel: 'critical',
      title: '1500 alerts',
      body: 'mill-nas is down.\nAlert m1498\nAlert m1497\n1497 more in the Message Log.',
      url: 'lanward://incidents?hostId=studio-mac',
    },
  ]);
});

test('a steady stream stays within 20 notifications, which count every alert', async () => {
  const app = await startAlertApp();
  for (const message of buildMessages('m', 60)) {
    app.desktop.addMessages([message]);
    await app.pollAndAnnounce();
    expect(app.listDisplayed().length).toBeLessThanOrEqual(20);
  }
  const alertCounts = app
    .listDisplayed()
    .map(({ title }) => parseInt(title, 10) || 1);
  expect(alertCounts.reduce((total, count) => total + count)).toBe(60);
  expect(app.listAudible()).toHaveLength(60);
});
