import {
  selectFreshNodeStatus,
  selectRecovery,
  updateRecovery,
} from '../../../src/redux';
import { getRecoveryStage } from '../../../src/utils';
import { HOUR_MS, MINUTE_MS } from '../../desktop';
import { buildOperationsFleet } from '../../support/operations-fleet';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const hostId = 'studio-mac';

async function startApp() {
  let offsetMs = 0;
  const app = await startPairedApp({
    data: buildOperationsFleet(),
    now: () => Date.now() + offsetMs,
  });
  const getRecovery = nodeId => selectRecovery(app.getState(), hostId, nodeId);
  const getStage = nodeId =>
    getRecoveryStage(
      getRecovery(nodeId),
      selectFreshNodeStatus(app.getState(), hostId, nodeId),
    );

  function advanceClocks(durationMs) {
    offsetMs += durationMs;
    app.controls.clock.advance(durationMs);
  }

  return Object.assign(app, {
    getRecovery,
    getStage,
    advanceClocks,
    rebootNode: nodeId =>
      app.runCommand({ kind: 'reboot', hostId, nodeId }, nodeId),
    /** Runs two rounds of checks, 10 s apart. */
    async checkNode(nodeId, { isAnswering }) {
      app.desktop.setAnsweringRoutes(nodeId, isAnswering ? ['lan'] : []);
      for (let round = 0; round < 2; round += 1) {
        advanceClocks(10_000);
        await app.desktop.runChecks();
      }
    },
    async refreshRecovery(nodeId) {
      await app.refresh();
      await app.dispatch(updateRecovery(hostId, nodeId));
    },
  });
}

test('live frames take a reboot through sent, down and back', async () => {
  const app = await startApp();

  await app.rebootNode('nas');
  expect(app.getStage('nas')).toBe('waitingForDown');
  await app.checkNode('nas', { isAnswering: false });
  await waitUntil(() => app.getStage('nas') === 'waitingForReturn');
  await app.checkNode('nas', { isAnswering: true });
  await waitUntil(() => app.getStage('nas') === 'back');

  const { downAtMs, backAtMs } = app.getRecovery('nas');
  expect(backAtMs - downAtMs).toBeGreaterThanOrEqual(20_000);
  expect(backAtMs - downAtMs).toBeLessThan(30_000);
});

test("an outlet's cycle follows each of its nodes separately", async () => {
  const app = await startApp();
  await app.runCommand(
    { kind: 'switchPower', hostId, targetId: 'outlet-2', action: 'cycle' },
    'Outlet 2',
  );

  await app.checkNode('camera', { isAnswering: false });
  app.advanceClocks(5 * MINUTE_MS);
  await app.refreshRecovery('camera');
  await app.refreshRecovery('nas');

  expect(app.getStage('camera')).toBe('notBack');
  expect(app.getStage('nas')).toBe('neverDown');
});

test('a node that was already down is not said to have gone down', async () => {
  const app = await startApp();
  await app.rebootNode('xray');

  await app.checkNode('xray', { isAnswering: false });
  await app.refreshRecovery('xray');

  expect(app.getRecovery('xray')).toMatchObject({
    wasDown: true,
    downAtMs: null,
  });
});

test('a restart that happened while the app was closed is reconstructed from the checks', async () => {
  const app = await startApp();
  const reply = app.server.holdNextReply();
  void app.rebootNode('nas');
  await reply.held;
  app.runtime.stop();
  await app.checkNode('nas', { isAnswering: false });
  await app.checkNode('nas', { isAnswering: true });
  app.advanceClocks(10 * MINUTE_MS);

  await app.killAndRelaunch();
  await app.refreshRecovery('nas');

  const { hasRun, sentAtMs, backAtMs } = app.getRecovery('nas');
  expect(app.getStage('nas')).toBe('back');
  expect(hasRun).toBe(true);
  expect(backAtMs - sentAtMs).toBeLessThan(MINUTE_MS);
});

test('there is no verdict while the desktop is unreachable', async () => {
  const app = await startApp();
  await app.rebootNode('xray');

  app.server.setFaults({ offline: true });
  app.advanceClocks(10 * MINUTE_MS);
  await app.refreshRecovery('xray');

  expect(app.getStage('xray')).toBe('stale');
});

test('a refused reboot is not followed', async () => {
  const app = await startApp();
  app.server.setFaults({ forbidCommands: true });

  await app.rebootNode('nas');

  expect(app.getRecovery('nas')).toBeUndefined();
});

test.each([
  ['after 12 hours', app => app.advanceClocks(12 * HOUR_MS)],
  ['when the phone is revoked', app => app.desktop.revokeDevice()],
])('a follow-through is erased %s', async (_, causeErasure) => {
  const app = await startApp();
  await app.rebootNode('nas');

  causeErasure(app);
  await app.refresh();

  expect(app.getState().recoveries.entries).toEqual([]);
});
