import { createDemoHelper } from '../../../dev/demo/ssh/demo-helper';
import { MINUTE_MS } from '../../../src/constants';
import {
  sendHostAction,
  settingsChanged,
  shellHostSaved,
} from '../../../src/redux';
import { createHostHelper } from '../../../src/services';
import { ShellError } from '../../../src/services/shell/shell-error';
import { buildShellHost } from '../../support/shell-hosts';
import { startPairedApp, stopTestApps } from '../../support/test-app';

const REBOOT = { kind: 'reboot' };
const RESTART = { kind: 'restart', workload: { kind: 'service', name: 'x' } };

function createConnection(handleExec = createDemoHelper().handleExec) {
  return {
    exec: jest.fn(async request => ({
      stdout: '',
      stderr: '',
      ...handleExec(request),
    })),
    close: jest.fn(),
  };
}

const rejectWith = kind => () => {
  throw new ShellError({ kind });
};

afterEach(stopTestApps);

describe('a reboot', () => {
  test('is sent once for a double tap', async () => {
    const connection = createConnection();
    const helper = createHostHelper(connection);

    await Promise.all([helper.runAction(REBOOT), helper.runAction(REBOOT)]);

    expect(connection.exec).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['the connection drops', rejectWith('dropped')],
    ['the host does not answer', rejectWith('timeout')],
    ['the page dies', rejectWith('pageDied')],
    ['the channel closes without a status', () => ({ exitStatus: null })],
    [
      'the shutdown kills the command',
      () => ({ stdout: 'lanward-helper:Linux\n', exitStatus: 143 }),
    ],
  ])(
    'is unknown, and cannot be repeated, when %s',
    async (_case, handleExec) => {
      const connection = createConnection(handleExec);
      const helper = createHostHelper(connection);

      expect(await helper.runAction(REBOOT)).toEqual({ status: 'unknown' });
      expect((await helper.runAction(REBOOT)).refusal).toBe('alreadySent');
      expect(connection.exec).toHaveBeenCalledTimes(1);
      expect(connection.close).toHaveBeenCalled();
    },
  );

  test('is not accepted from a device that answers any command with status 0', async () => {
    const helper = createHostHelper(
      createConnection(() => ({ stdout: '% Invalid input', exitStatus: 0 })),
    );

    expect(await helper.runAction(REBOOT)).toEqual({
      status: 'failed',
      problem: { kind: 'noShell', detail: '% Invalid input' },
    });
  });
});

test('output of login scripts is not read as part of a report', async () => {
  const stdout = 'Welcome back\nlanward-helper:Linux\n';
  const helper = createHostHelper(
    createConnection(() => ({ stdout, exitStatus: 0 })),
  );

  expect(await helper.readSection('containers')).toEqual({ value: [] });
});

describe('at the moment of sending', () => {
  let app;
  let connection;

  function sendAction(action, typedName = 'nas') {
    const helper = createHostHelper(connection);
    return app.dispatch(
      sendHostAction(helper, { shellHostId: 'nas', action, typedName }),
    );
  }

  beforeEach(async () => {
    app = await startPairedApp();
    app.dispatch(shellHostSaved(buildShellHost('nas')));
    connection = createConnection();
  });

  test.each([
    [REBOOT, ['shell', 'power'], 1],
    [REBOOT, ['shell'], 0],
    [REBOOT, ['power'], 0],
    [RESTART, ['shell'], 1],
    [RESTART, ['power'], 0],
  ])(
    '%j with permissions %j is sent %i times',
    async (action, permissions, expectedCount) => {
      app.desktop.setPermissions(permissions);
      await app.refresh();

      await sendAction(action);

      expect(connection.exec).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('an unreachable desktop leaves the permissions as last seen', async () => {
    app.server.setFaults({ offline: true });
    await app.refresh();

    expect(await sendAction(REBOOT)).toEqual({ status: 'accepted' });
  });

  test('a reboot needs the name of the host', async () => {
    expect((await sendAction(REBOOT, 'db')).refusal).toBe('nameMismatch');
    expect(connection.exec).not.toHaveBeenCalled();
  });

  test('a locked app sends nothing', async () => {
    app.dispatch(settingsChanged({ appLock: true }));
    app.controls.lifecycle.suspendFor(6 * MINUTE_MS);

    expect((await sendAction(RESTART)).refusal).toBe('locked');
    expect(connection.exec).not.toHaveBeenCalled();
  });
});
