import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '../../src/constants';
import { selectNodes, settingsChanged, updateWidgets } from '../../src/redux';
import { buildNode } from '../desktop';
import { startTestDesktop, stopTestApps } from '../support/test-app';
import { waitUntil } from '../support/wait-until';
import { failNode, openIncident, startAlertApp } from './alerts/alert-fixture';

afterEach(async () => {
  jest.useRealTimers();
  await stopTestApps();
});

/** A process that the system launched for the task, on a locked phone with App Lock on. */
async function startHeadlessApp(
  otherServer?: Awaited<ReturnType<typeof startTestDesktop>>,
) {
  const app = await startAlertApp();
  if (otherServer) {
    await app.pairWith(otherServer);
  }
  app.dispatch(settingsChanged({ appLock: true }));
  await app.pollAndAnnounce();
  await app.dispatch(updateWidgets());
  app.controls.lifecycle.setNextLaunchState('background');
  app.controls.secrets.setDeviceLocked(true);
  await app.restart();
  return Object.assign(app, {
    runTask: () => app.controls.background.runTask(),
    getFleetCard: () => app.controls.widgets.getFile()!.fleet,
  });
}

/** Sockets and clocks stay real. */
function installFakeTimeouts() {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'performance',
      'hrtime',
      'nextTick',
      'setImmediate',
      'queueMicrotask',
    ],
  });
}

describe('with a healthy desktop', () => {
  test('updates the widgets with one reload, and announces the new alert', async () => {
    const app = await startHeadlessApp();
    failNode(app.desktop, 'mill-nas');
    await app.runTask();
    expect(app.getFleetCard()).toMatchObject({
      tone: 'down',
      headline: '1 down',
    });
    expect(app.controls.widgets.getReloadCount()).toBe(1);
    expect(app.listShown()).toMatchObject([{ channel: 'critical' }]);
  });

  test('has stored what it read when it finishes', async () => {
    const app = await startHeadlessApp();
    app.desktop.updateRow('nodes', 'router', { name: 'Renamed' });
    await app.runTask();
    await app.killAndRelaunch();
    expect(selectNodes(app.getState(), app.hostId)).toContainEqual(
      expect.objectContaining({ name: 'Renamed' }),
    );
  });

  test('opens no socket or prompt', async () => {
    const app = await startHeadlessApp();
    const openSocket = jest.spyOn(app.phone.transport, 'openSocket');
    const authenticate = jest.spyOn(app.phone.biometrics, 'authenticate');
    await app.runTask();
    expect(app.getConnection().route).not.toBeNull();
    expect(openSocket).not.toHaveBeenCalled();
    expect(authenticate).not.toHaveBeenCalled();
    expect(app.controls.permissions.listRequests()).toEqual([]);
  });
});

test('reaches a desktop that answers only over the mesh', async () => {
  const app = await startHeadlessApp();
  app.server.setFaults({ silentLan: true });
  failNode(app.desktop, 'mill-nas');
  await app.runTask();
  expect(app.getConnection().route).toBe('mesh');
  expect(app.getFleetCard().headline).toBe('1 down');
});

test('a mismatched certificate replaces the counts with a warning', async () => {
  const app = await startHeadlessApp();
  app.server.setFaults({ otherCertificate: true });
  await app.runTask();
  expect(app.getFleetCard()).toMatchObject({
    tone: 'unknown',
    headline: 'Certificate does not match',
    figures: [],
  });
});

test('a hanging desktop is given up within 25 s, and the widgets keep their time', async () => {
  const app = await startHeadlessApp();
  const { footer, staleAtMs } = app.getFleetCard();
  const fleetReply = app.server.holdNextReply('/fleet');
  app.server.setFaults({ silentMesh: true });
  installFakeTimeouts();
  const task = app.runTask();
  await fleetReply.held;
  await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
  await task;
  expect(app.getFleetCard()).toMatchObject({
    tone: 'unknown',
    headline: 'No contact',
    footer,
    staleAtMs,
  });
});

test('a reply that begins and never ends is aborted, and what was read is still announced', async () => {
  const app = await startHeadlessApp();
  openIncident(app.desktop, 'mill-nas');
  app.server.stallNextReply('/incidents');
  installFakeTimeouts();
  const task = app.runTask();
  await waitUntil(() => app.getCache().messages.afterId !== null);
  // Lets the other replies, and the first byte of the stalled one, arrive.
  await sleep(500);
  await jest.advanceTimersByTimeAsync(19 * SECOND_MS);
  expect(app.getConnection().isRefreshing).toBe(true);

  await jest.advanceTimersByTimeAsync(6 * SECOND_MS);
  await task;
  expect(app.getConnection().failure).toBe('unreachable');
  expect(app.listAudible()).toHaveLength(1);
});

test('an offline desktop does not keep another from being refreshed', async () => {
  const otherServer = await startTestDesktop({
    id: 'workshop',
    name: 'Workshop Mac',
  });
  const app = await startHeadlessApp(otherServer);
  app.server.setFaults({ offline: true });
  otherServer.desktop.putRows('nodes', [buildNode({ health: 'down' })]);
  await app.runTask();
  expect(app.getFleetCard()).toMatchObject({
    headline: '1 down',
    details: ['No contact: Studio Mac'],
  });
});

test('finishes within 25 s when the keychain never answers', async () => {
  const app = await startHeadlessApp();
  jest.spyOn(app.phone.secrets, 'read').mockReturnValue(new Promise(() => {}));
  installFakeTimeouts();
  const onFinish = jest.fn();
  void app.runTask().then(onFinish);
  await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
  expect(onFinish).toHaveBeenCalled();
});

test('changes nothing when storage cannot be read', async () => {
  const app = await startHeadlessApp();
  const readPhoneState = () => [
    app.controls.widgets.getFileJson(),
    app.listScheduled(),
    app.controls.storage.getEntries(),
  ];
  const expectedState = readPhoneState();
  app.controls.secrets.setFailures(['read']);
  await app.killAndRelaunch();
  await app.runTask();
  expect(app.getState().session.startup).toBe('failed');
  expect(readPhoneState()).toEqual(expectedState);
});
