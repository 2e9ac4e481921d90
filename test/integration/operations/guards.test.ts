import {
  confirmCommand,
  requestCommand,
  selectCommandRecords,
  selectPendingRequest,
} from '../../../src/redux';
import { buildAiMessage, toIsoTime } from '../../desktop';
import { buildOperationsFleet } from '../../support/operations-fleet';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const hostId = 'studio-mac';
const approve = {
  kind: 'decideApproval',
  hostId,
  itemId: 'approval',
  approve: true,
};
const approveStep = {
  kind: 'decideAssistantStep',
  hostId,
  messageId: 'step',
  approve: true,
};
const cycleOutlet = {
  kind: 'switchPower',
  hostId,
  targetId: 'outlet-2',
  action: 'cycle',
};
const powerCycle = nodeId => ({ kind: 'powerCycle', hostId, nodeId });

/** Without a socket, so that the app learns of a change only by reading. */
function startApp() {
  const aiMessages = [buildAiMessage({ id: 'step', role: 'approval' })];
  return startPairedApp({
    data: { ...buildOperationsFleet(), aiMessages },
    faults: { noSocket: true },
  });
}

test.each([
  [
    "an approval's action",
    approve,
    ['attention', 'approval', { detail: 'docker rm reports' }],
  ],
  [
    "an approval's target",
    approve,
    ['attention', 'approval', { nodeId: 'gateway' }],
  ],
  [
    "a step's text",
    approveStep,
    ['aiMessages', 'step', { markdown: 'Erase the NAS.' }],
  ],
  [
    "an outlet's nodes",
    powerCycle('nas'),
    ['power', 'outlet-2', { protectsNodeIds: ['nas', 'gateway'] }],
  ],
])(
  'a change of %s during the dialog stops the command',
  async (_, command, change) => {
    const app = await startApp();
    await app.dispatch(requestCommand(command));

    app.desktop.updateRow(...change);

    expect(await app.dispatch(confirmCommand('nas'))).toEqual({
      status: 'notSent',
      failure: 'termsChanged',
    });
    expect(app.desktop.executedCommands).toEqual([]);
  },
);

test.each([
  [
    'was settled elsewhere',
    desktop => desktop.removeRows('attention', ['approval']),
  ],
  [
    'expired',
    desktop =>
      desktop.updateRow('attention', 'approval', {
        expiresAt: toIsoTime(Date.now()),
      }),
  ],
])(
  'an approval that %s is reported as a conflict',
  async (_, settleApproval) => {
    const app = await startApp();
    settleApproval(app.desktop);

    expect(await app.runCommand(approve)).toMatchObject({
      failure: 'conflict',
    });
  },
);

test('a step cannot be approved while its text is growing', async () => {
  const app = await startApp();
  app.desktop.updateRow('aiMessages', 'step', { growing: true });
  await app.refresh();

  await app.runCommand(approveStep);

  expect(app.desktop.executedCommands).toEqual([]);
});

test.each([
  ['a cycle of its outlet', cycleOutlet, 'Outlet 2', 1],
  [
    'a power cycle of another node on its outlet',
    powerCycle('camera'),
    'camera',
    1,
  ],
  ['its reboot', { kind: 'reboot', hostId, nodeId: 'nas' }, 'nas', 1],
  ['a power cycle on another outlet', powerCycle('gateway'), 'gateway', 2],
])(
  "with a node's power cycle under way, %s runs only on other equipment",
  async (_, command, typedName, expectedEventCount) => {
    const app = await startApp();
    const reply = app.server.holdNextReply();
    const firstOutcome = app.runCommand(powerCycle('nas'), 'nas');
    await reply.held;

    await app.runCommand(command, typedName);
    reply.release();
    await firstOutcome;

    expect(app.desktop.powerEvents).toHaveLength(expectedEventCount);
  },
);

test('a successful retry removes the "Not sent" notice', async () => {
  const app = await startApp();
  await app.runCommand(cycleOutlet, 'wrong name');

  await app.runCommand(cycleOutlet, 'Outlet 2');

  expect(selectCommandRecords(app.getState())).toMatchObject([
    { outcome: { status: 'done' }, hasNotice: false },
    { outcome: { status: 'notSent' }, hasNotice: false },
  ]);
});

describe('a cycle with an unknown outcome', () => {
  async function startAppWithUnknownCycle() {
    const app = await startApp();
    app.server.setFaults({ loseRequests: true });
    void app.runCommand(cycleOutlet, 'Outlet 2');
    await waitUntil(() =>
      app.controls.traffic
        .listRequests()
        .some(({ url }) => url.endsWith('/cycle')),
    );
    await app.killAndRelaunch();
    await app.refresh();
    app.server.setFaults({ loseRequests: false });
    return { app, recordId: selectCommandRecords(app.getState())[0].id };
  }

  test('is not flagged in the dialog for other equipment', async () => {
    const { app } = await startAppWithUnknownCycle();

    await app.dispatch(requestCommand(powerCycle('gateway')));

    expect(
      selectPendingRequest(app.getState()).unknownRecordId,
    ).toBeUndefined();
  });

  test('is flagged in the dialog for a node on that outlet, even 60 commands later', async () => {
    const { app, recordId } = await startAppWithUnknownCycle();
    for (let index = 0; index < 60; index += 1) {
      await app.runCommand({ kind: 'checkNode', hostId, nodeId: 'nas' });
    }

    await app.dispatch(requestCommand(powerCycle('nas')));

    expect(selectPendingRequest(app.getState()).unknownRecordId).toBe(recordId);
  });
});
