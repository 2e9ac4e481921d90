import { MINUTE_MS } from '../../../src/constants';
import {
  confirmationClosed,
  confirmCommand,
  requestCommand,
  selectCommandRecords,
  selectHasPermission,
  selectPendingRequest,
  settingsChanged,
  userAuthenticated,
} from '../../../src/redux';
import { buildIncident, buildNode } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const hostId = 'studio-mac';
const acknowledge = { kind: 'acknowledge', hostId, incidentIds: ['i1'] };
const reboot = { kind: 'reboot', hostId, nodeId: 'nas' };

function startApp(options = {}) {
  const data = {
    nodes: [buildNode({ id: 'nas', name: 'mill-nas', supportsReboot: true })],
    incidents: [buildIncident({ id: 'i1', nodeId: 'nas', escalating: true })],
  };
  return startPairedApp({ data, ...options });
}

const listPosts = app =>
  app.controls.traffic
    .listRequests()
    .filter(({ method, url }) => method === 'POST' && !url.endsWith('/pair'));

const getLatestOutcome = app => selectCommandRecords(app.getState())[0].outcome;

function lockAndUnlock(app) {
  app.dispatch(settingsChanged({ appLock: true }));
  app.controls.lifecycle.suspendFor(6 * MINUTE_MS);
  app.dispatch(userAuthenticated());
}

describe('acknowledging', () => {
  test('stops the escalation', async () => {
    const app = await startApp({ faults: { noSocket: true } });

    await app.runCommand(acknowledge);

    expect(app.getCache().incidents.rows[0]).toMatchObject({
      state: 'acknowledged',
      escalating: false,
    });
    expect(JSON.stringify(app.desktop.log)).toContain('Escalation stopped');
  });

  test('succeeds with the name of a colleague who was first', async () => {
    const app = await startApp({ faults: { noSocket: true } });
    app.desktop.acknowledgeAsColleague(['i1'], 'Priya');

    expect(await app.runCommand(acknowledge)).toMatchObject({ status: 'done' });
    expect(app.getCache().incidents.rows[0].ackBy).toBe('Priya');
  });

  test('is reported as not sent while the desktop is unreachable, and is not queued', async () => {
    const app = await startApp();
    app.server.setFaults({ offline: true });

    const outcome = await app.runCommand(acknowledge);
    app.server.setFaults({ offline: false });
    await app.refresh();

    expect(outcome).toEqual({ status: 'notSent', failure: 'unreachable' });
    expect(listPosts(app)).toEqual([]);
    expect(app.getCache().incidents.rows[0].state).toBe('open');
  });

  test('reports a 403 as forbidden', async () => {
    const app = await startApp({ faults: { forbidCommands: true } });

    expect(await app.runCommand(acknowledge)).toEqual({
      status: 'refused',
      failure: 'forbidden',
    });
  });
});

test('a body and a path with non-ASCII and reserved characters are signed as sent', async () => {
  const incidentId = "a/b c's?é";
  const app = await startPairedApp({
    data: { incidents: [buildIncident({ id: incidentId })] },
  });

  await app.runCommand({
    kind: 'addNote',
    hostId,
    incidentId,
    text: 'Café’s "UPS" 🔌',
  });

  expect(app.desktop.executedCommands).toMatchObject([
    { body: { text: 'Café’s "UPS" 🔌' } },
  ]);
});

describe('nothing is sent', () => {
  test('before the confirmation', async () => {
    const app = await startApp();

    await app.dispatch(requestCommand(reboot));

    expect(selectPendingRequest(app.getState())).toMatchObject({
      subjectName: 'mill-nas',
    });
    expect(listPosts(app)).toEqual([]);
  });

  test('with the wrong name typed', async () => {
    const app = await startApp();

    expect(await app.runCommand(reboot, 'mill')).toEqual({
      status: 'notSent',
      failure: 'nameMismatch',
    });
    expect(listPosts(app)).toEqual([]);
  });

  test.each([
    ['a cancel', app => app.dispatch(confirmationClosed())],
    ['a lock', lockAndUnlock],
    [
      'a lock and turning App Lock off',
      app => {
        lockAndUnlock(app);
        app.dispatch(settingsChanged({ appLock: false }));
      },
    ],
    ['a restart', app => app.restart()],
    [
      'a withdrawn permission',
      async app => {
        app.desktop.setPermissions([]);
        await waitUntil(
          () => !selectHasPermission(app.getState(), hostId, 'power'),
        );
      },
    ],
  ])('after %s during the dialog', async (_, interrupt) => {
    const app = await startApp();
    await app.dispatch(requestCommand(reboot));

    await interrupt(app);
    await app.dispatch(confirmCommand('mill-nas'));

    expect(listPosts(app)).toEqual([]);
  });
});

describe('a command runs exactly once', () => {
  test('after a double tap', async () => {
    const app = await startApp();
    await app.dispatch(requestCommand(reboot));

    await Promise.all([
      app.dispatch(confirmCommand('mill-nas')),
      app.dispatch(confirmCommand('mill-nas')),
    ]);

    expect(listPosts(app)).toHaveLength(1);
  });

  test('when it is requested again while under way', async () => {
    const app = await startApp();
    const reply = app.server.holdNextReply();
    const firstOutcome = app.runCommand(reboot, 'mill-nas');
    await reply.held;

    await app.runCommand(reboot, 'mill-nas');
    reply.release();
    await firstOutcome;

    expect(app.desktop.executedCommands).toHaveLength(1);
  });

  test('after a lost reply, which is settled by asking', async () => {
    const app = await startApp();
    app.server.loseNextReply();

    expect(await app.runCommand(reboot, 'mill-nas')).toMatchObject({
      status: 'done',
    });
    expect(listPosts(app)).toHaveLength(1);
  });

  test('after a lost request, which is sent again with the same body', async () => {
    const app = await startApp();
    app.server.loseNextRequest();

    await app.runCommand(reboot, 'mill-nas');

    const [firstPost, secondPost] = listPosts(app);
    expect(secondPost.body).toBe(firstPost.body);
    expect(app.desktop.executedCommands).toHaveLength(1);
  });

  test('when the LAN goes silent before the reply', async () => {
    const app = await startApp();
    const reply = app.server.holdNextReply();
    const outcome = app.runCommand(reboot, 'mill-nas');
    await reply.held;

    app.server.setFaults({ silentLan: true });

    expect(await outcome).toMatchObject({ status: 'done' });
    expect(listPosts(app)).toHaveLength(1);
  });

  test('when the app is killed before the reply', async () => {
    const app = await startApp();
    const reply = app.server.holdNextReply();
    void app.runCommand(reboot, 'mill-nas');
    await reply.held;

    await app.killAndRelaunch();
    await app.refresh();

    expect(getLatestOutcome(app)).toMatchObject({ status: 'done' });
    expect(listPosts(app)).toEqual([]);
  });
});

describe('a command that never arrived before a restart', () => {
  async function loseCommandAndRelaunch() {
    const clock = { offsetMs: 0 };
    const app = await startApp({
      faults: { loseRequests: true },
      now: () => Date.now() + clock.offsetMs,
    });
    void app.runCommand(reboot, 'mill-nas');
    await waitUntil(() => listPosts(app).length === 2);
    await app.killAndRelaunch();
    await app.refresh();
    return { app, clock };
  }

  test('stays unknown while it could still arrive', async () => {
    const { app } = await loseCommandAndRelaunch();

    expect(getLatestOutcome(app)).toMatchObject({ status: 'unknown' });
    expect(listPosts(app)).toEqual([]);
  });

  test('becomes not sent once the desktop would refuse it', async () => {
    const { app, clock } = await loseCommandAndRelaunch();

    clock.offsetMs = 3 * MINUTE_MS;
    app.controls.clock.advance(3 * MINUTE_MS);
    await app.refresh();

    expect(getLatestOutcome(app)).toMatchObject({ status: 'notSent' });
  });
});
