import { HOUR_MS, MINUTE_MS } from '../../../src/constants';
import { selectCommandRecords } from '../../../src/redux';
import { buildNode } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';

afterEach(stopTestApps);

const checkNode = { kind: 'checkNode', hostId: 'studio-mac', nodeId: 'nas' };

async function startApp() {
  const desktopClock = { offsetMs: 0 };
  const app = await startPairedApp({
    data: { nodes: [buildNode({ id: 'nas' })] },
    faults: { noSocket: true },
    now: () => Date.now() + desktopClock.offsetMs,
  });
  return { app, desktopClock };
}

function restoreDesktop({ desktop }) {
  desktop.forgetCommands();
  desktop.startNewEpoch();
}

describe('a command that ran, and that a restored desktop has forgotten', () => {
  test('is not sent again', async () => {
    const { app } = await startApp();
    const reply = app.server.holdNextReply();
    const outcome = app.runCommand(checkNode);
    await reply.held;

    restoreDesktop(app);

    expect(await outcome).toMatchObject({ status: 'unknown' });
    expect(app.desktop.executedCommands).toHaveLength(1);
  });

  test('stays unknown when the restore falls between a refresh and its query', async () => {
    const { app, desktopClock } = await startApp();
    const commandReply = app.server.holdNextReply();
    void app.runCommand(checkNode);
    await commandReply.held;
    app.controls.lifecycle.setNextLaunchState('background');
    await app.killAndRelaunch();
    desktopClock.offsetMs = 3 * MINUTE_MS;
    app.controls.clock.advance(3 * MINUTE_MS);
    const fleetReply = app.server.holdNextReply('/fleet');
    const refresh = app.refresh();
    await fleetReply.held;

    restoreDesktop(app);
    fleetReply.release();
    await refresh;

    expect(selectCommandRecords(app.getState())).toMatchObject([
      { outcome: { status: 'unknown' } },
    ]);
  });
});

test('a command confirmed under a fast clock is not sent once the clock is corrected', async () => {
  const { app } = await startApp();
  app.controls.clock.shiftWallClock(HOUR_MS);
  const outcome = app.runCommand(checkNode);

  app.controls.clock.resetWallClock();

  expect(await outcome).toEqual({ status: 'notSent', failure: 'expired' });
});
