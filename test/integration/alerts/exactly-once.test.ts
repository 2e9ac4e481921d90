import { createLocalPushChannel } from '../../../dev/local-push-channel';
import { flushStorage, loadOlderMessages } from '../../../src/redux';
import type { PushMessage } from '../../../src/types';
import { buildMessage, DAY_MS, HOUR_MS, toIsoTime } from '../../desktop';
import { startTestDesktop, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';
import { buildMessages, openIncident, startAlertApp } from './alert-fixture';

afterEach(stopTestApps);

const buildM7 = () => [buildMessage({ id: 'm7' })];

describe.each([
  ['without a PushChannel', undefined],
  ['with the local PushChannel', createLocalPushChannel],
])('%s', (_name, createPushChannel) => {
  test('a message that arrives by socket, by poll and after a restart is announced once', async () => {
    const app = await startAlertApp({ createPushChannel });
    app.desktop.addMessages(buildM7());
    await waitUntil(() => app.listShown().length > 0);
    await app.pollAndAnnounce();
    expect(app.listShownBodies()).toEqual(['Alert m7']);

    app.controls.notifications.dismiss(app.listShown()[0]!.id);
    await app.killAndRelaunch();
    await app.pollAndAnnounce();
    expect(app.listShown()).toEqual([]);
  });

  test('a failed show is retried after the next poll', async () => {
    const app = await startAlertApp({ createPushChannel });
    const show = jest
      .spyOn(app.phone.notifications, 'show')
      .mockRejectedValue(new Error('Injected failure'));
    app.desktop.addMessages(buildM7());
    await app.pollAndAnnounce();
    expect(app.listShown()).toEqual([]);

    show.mockRestore();
    await app.refresh();
    await waitUntil(() => app.listShown().length > 0);
    expect(app.listShownBodies()).toEqual(['Alert m7']);
  });
});

test('a push makes the app read the message, and the channel shows it', async () => {
  const channel = {
    register: jest.fn(async () => {}),
    onMessage: jest.fn((_handler: (message: PushMessage) => void) => () => {}),
    showLocal: jest.fn(async () => {}),
  };
  const app = await startAlertApp({
    faults: { noSocket: true },
    createPushChannel: () => channel,
  });
  app.controls.lifecycle.enterBackground();
  await app.refresh();
  app.desktop.addMessages(buildM7());
  channel.onMessage.mock.calls[0]![0]({ hostId: app.hostId, messageId: 'm7' });

  await waitUntil(() => channel.showLocal.mock.calls.length > 0);
  expect(channel.register).toHaveBeenCalledTimes(1);
  expect(channel.showLocal).toHaveBeenCalledWith(
    expect.objectContaining({ body: 'Alert m7' }),
  );
  expect(app.listShown()).toEqual([]);
});

test('the local PushChannel pushes a message that the socket brings', async () => {
  const app = await startAlertApp();
  const channel = createLocalPushChannel(app.phone);
  const pushes: PushMessage[] = [];
  channel.onMessage(message => pushes.push(message));
  channel.connectStore(app.runtime.store);
  await channel.register();
  app.desktop.addMessages(buildM7());
  await waitUntil(() => pushes.length > 0);
  await app.refresh();
  expect(pushes).toEqual([{ hostId: app.hostId, messageId: 'm7' }]);
});

test('the same id from another desktop is another message', async () => {
  const app = await startAlertApp();
  const otherServer = await startTestDesktop({
    id: 'workshop',
    name: 'Workshop Mac',
  });
  await app.pairWith(otherServer);
  const messages = buildM7();
  app.desktop.addMessages(messages);
  otherServer.desktop.addMessages(messages);
  await app.pollAndAnnounce();
  expect(
    app
      .listDisplayed()
      .map(({ title }) => title)
      .sort(),
  ).toEqual(['Warning · Studio Mac', 'Warning · Workshop Mac']);
});

test.each([
  ['a day old', -DAY_MS],
  ['seconds old', -5000],
])(
  'history that is %s is silent, its older pages too',
  async (_name, offsetMs) => {
    const app = await startAlertApp({
      data: { messages: buildMessages('old', 450, Date.now() + offsetMs) },
    });
    await app.dispatch(loadOlderMessages(app.hostId));
    await app.pollAndAnnounce();
    expect(app.getCache().messages.rows).toHaveLength(400);
    expect(app.listShown()).toEqual([]);
  },
);

test('history dated in the future is silent, and hides no later alert', async () => {
  const app = await startAlertApp({
    data: { messages: buildMessages('future', 3, Date.now() + 400 * DAY_MS) },
  });
  app.desktop.addMessages(buildM7());
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual(['Alert m7']);
});

test('messages that arrive after a newer one are announced too', async () => {
  const app = await startAlertApp({ faults: { dropFrames: true } });
  const messages = buildMessages('m', 3);
  app.desktop.addMessages(messages.slice(0, 2));
  app.server.setFaults({ dropFrames: false });
  app.desktop.addMessages(messages.slice(2));
  await waitUntil(() => app.listShown().length > 0);
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual(['Alert m2', 'Alert m0', 'Alert m1']);
});

test('a message waits for the reply that carries its severity', async () => {
  const app = await startAlertApp();
  app.controls.lifecycle.enterBackground();
  openIncident(app.desktop, 'mill-nas');
  const incidentsReply = app.server.holdNextReply('/incidents');
  const poll = app.pollAndAnnounce();
  await waitUntil(() => app.getCache().messages.afterId !== null);
  incidentsReply.release();
  await poll;
  expect(app.listShown()).toMatchObject([{ channel: 'critical' }]);
});

test('a kill between showing and saving repeats nothing', async () => {
  const app = await startAlertApp();
  await app.dispatch(flushStorage());
  app.controls.storage.setFailures(['write']);
  app.desktop.addMessages(buildM7());
  await app.pollAndAnnounce();

  await app.killAndRelaunch();
  app.controls.storage.setFailures([]);
  await app.pollAndAnnounce();
  expect(app.listDisplayed()).toHaveLength(1);
  expect(app.listShown()).toEqual([]);
});

test('a kill between saving the message and showing it loses nothing', async () => {
  const app = await startAlertApp();
  jest
    .spyOn(app.phone.notifications, 'show')
    .mockReturnValue(new Promise(() => {}));
  app.desktop.addMessages(buildM7());
  await app.refresh();
  await app.restart();
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual(['Alert m7']);
});

test('after the cache is dropped, only the message sent meanwhile is announced', async () => {
  const app = await startAlertApp();
  app.desktop.addMessages(buildMessages('seen', 1));
  await app.pollAndAnnounce();
  app.controls.notifications.dismiss(app.listShown()[0]!.id);
  app.runtime.stop();
  app.controls.storage.setEntry('cache', '{corrupt');
  app.desktop.addMessages(buildM7());

  await app.killAndRelaunch();
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual(['Alert m7']);
});

test('after the ledger is dropped, old messages stay silent and new ones are announced', async () => {
  const app = await startAlertApp();
  app.desktop.addMessages(buildMessages('seen', 1));
  await app.pollAndAnnounce();
  app.controls.notifications.dismiss(app.listShown()[0]!.id);
  app.controls.storage.setEntry('alerts', '{corrupt');

  await app.killAndRelaunch();
  app.desktop.addMessages(buildM7());
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual(['Alert m7']);
});

test('after a desktop restore, a reused id is news and a restored message is not', async () => {
  const app = await startAlertApp();
  const [restoredMessage, lostMessage] = buildMessages(
    'm',
    2,
    Date.now() - 1000,
  );
  app.desktop.addMessages([restoredMessage!, lostMessage!]);
  await app.pollAndAnnounce();

  const reusedIdMessage = buildMessage({
    id: 'm1',
    text: 'After the restore',
    sentAt: toIsoTime(Date.now()),
  });
  app.desktop.startNewEpoch({ messages: [restoredMessage!, reusedIdMessage] });
  await app.pollAndAnnounce();
  expect(app.listShownBodies()).toEqual([
    'Alert m0',
    'Alert m1',
    'After the restore',
  ]);
});

test.each([-HOUR_MS, HOUR_MS])(
  'moving the phone clock by %d ms loses and repeats nothing',
  async offsetMs => {
    const app = await startAlertApp();
    app.controls.clock.shiftWallClock(offsetMs);
    app.desktop.addMessages(buildMessages('during', 1));
    await waitUntil(() => app.listShown().length > 0);
    app.controls.clock.resetWallClock();
    app.desktop.addMessages(buildMessages('after', 1));
    await app.pollAndAnnounce();
    expect(app.listShownBodies()).toEqual(['Alert during0', 'Alert after0']);
  },
);
