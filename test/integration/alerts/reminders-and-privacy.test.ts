import {
  sendTestAlert,
  settingsChanged,
  syncNotifications,
  unpairDesktop,
} from '../../../src/redux';
import { startTestDesktop, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';
import {
  failNode,
  startAlertApp,
  startAppWithSharedClock,
} from './alert-fixture';

afterEach(stopTestApps);

describe('the contact reminder', () => {
  test('appears once, 26 hours after the last contact, however many refreshes fail', async () => {
    const { app, advanceHours } = await startAppWithSharedClock();
    app.server.setFaults({ offline: true });
    advanceHours(25.9);
    await app.pollAndAnnounce();
    expect(app.listShown()).toEqual([]);

    advanceHours(0.2);
    await app.pollAndAnnounce();
    expect(app.listDisplayed()).toMatchObject([
      {
        title: expect.stringMatching(
          /^No contact with Studio Mac since \d+ \w{3} \d+:\d\d/,
        ),
      },
    ]);
    expect(app.listAudible()).toHaveLength(1);
  });

  test('is postponed by each sync', async () => {
    const { app, advanceHours } = await startAppWithSharedClock();
    advanceHours(25);
    await app.pollAndAnnounce();
    advanceHours(25);
    expect(app.listShown()).toEqual([]);
    expect(app.listScheduled()).toHaveLength(1);
  });

  test('is not postponed by a desktop whose licence has lapsed', async () => {
    const { app, advanceHours } = await startAppWithSharedClock();
    app.server.setFaults({ licenceLapsed: true });
    advanceHours(25);
    await app.pollAndAnnounce();
    advanceHours(2);
    expect(app.listDisplayed()).toHaveLength(1);
  });

  test('is withdrawn when contact returns', async () => {
    const { app, advanceHours } = await startAppWithSharedClock();
    advanceHours(27);
    expect(app.listDisplayed()).toHaveLength(1);
    await app.pollAndAnnounce();
    expect(app.listDisplayed()).toEqual([]);
  });
});

describe('App Lock', () => {
  test('keeps names out of an alert', async () => {
    const app = await startAlertApp();
    app.dispatch(settingsChanged({ appLock: true }));
    failNode(app.desktop, 'mill-nas');
    await app.pollAndAnnounce();
    expect(app.listShown()).toMatchObject([
      { title: 'Critical alert', body: 'Unlock Lanward to see the details.' },
    ]);
  });

  test('clears what is shown, and redacts the scheduled reminder, when turned on', async () => {
    const app = await startAlertApp();
    failNode(app.desktop, 'mill-nas');
    await waitUntil(() => app.listDisplayed().length === 1);
    app.dispatch(settingsChanged({ appLock: true }));
    await waitUntil(() => app.listDisplayed().length === 0);
    expect(app.listScheduled()).toMatchObject([
      {
        notification: {
          title: expect.stringMatching(
            /^No contact with a paired desktop since/,
          ),
        },
      },
    ]);
  });
});

test('unpairing cancels the notifications of that desktop only', async () => {
  const app = await startAlertApp();
  await app.pairWith(
    await startTestDesktop({ id: 'workshop', name: 'Workshop Mac' }),
  );
  failNode(app.desktop, 'mill-nas');
  await waitUntil(() => app.listDisplayed().length === 1);
  await app.dispatch(unpairDesktop(app.hostId));
  await waitUntil(() => app.listDisplayed().length === 0);
  expect(app.listScheduled()).toMatchObject([
    { notification: { title: expect.stringContaining('Workshop Mac') } },
  ]);
});

test('revocation cancels the notifications of that desktop', async () => {
  const app = await startAlertApp();
  failNode(app.desktop, 'mill-nas');
  await app.pollAndAnnounce();
  app.desktop.revokeDevice();
  await app.pollAndAnnounce();
  expect(await app.phone.notifications.listIds()).toEqual([]);
});

test('channel names and the reminder follow the language', async () => {
  const app = await startAlertApp();
  app.dispatch(settingsChanged({ language: 'es' }));
  await waitUntil(
    () =>
      app.controls.notifications.getChannelNames()?.critical ===
      'Alertas críticas',
  );
  expect(app.listScheduled()).toMatchObject([
    {
      notification: {
        title: expect.stringMatching(/^Sin contacto con Studio Mac/),
      },
    },
  ]);
});

test('every test alert sounds, and stays displayed', async () => {
  const app = await startAlertApp();
  await app.dispatch(sendTestAlert());
  await app.dispatch(sendTestAlert());
  await app.dispatch(syncNotifications());
  expect(app.listAudible()).toHaveLength(2);
  expect(app.listDisplayed()).toHaveLength(1);
});
