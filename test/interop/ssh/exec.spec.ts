import { expect } from '@playwright/test';
import { DAEMONS, test } from './support/fixtures';
import { captureFailure } from './support/shell-client';

for (const { name, startMethod } of DAEMONS) {
  test.describe(name, () => {
    let connection;

    test.beforeEach(async ({ client, servers }) => {
      connection = await client.connect(
        await client.saveHost(await servers[startMethod]()),
      );
    });

    test('runs a script from stdin', async () => {
      const result = await connection.exec({
        command: 'sh -s',
        stdin: 'echo año; echo failed >&2; exit 3',
      });
      expect(result).toEqual({
        stdout: 'año\n',
        stderr: 'failed\n',
        exitStatus: 3,
        isTruncated: false,
      });
    });

    test('stops a command at the output limit', async () => {
      const result = await connection.exec({
        command: 'yes',
        maxOutputBytes: 10,
      });
      expect(result).toEqual({
        stdout: 'y\n'.repeat(5),
        stderr: '',
        exitStatus: null,
        isTruncated: true,
      });
    });

    test('stays usable after a command times out', async () => {
      const slowCommand = connection.exec({
        command: 'sleep 3',
        timeoutMs: 200,
      });
      expect(await captureFailure(slowCommand)).toEqual({ kind: 'timeout' });
      expect(await connection.exec({ command: 'true' })).toMatchObject({
        exitStatus: 0,
      });
    });

    test('has no exit status for a killed command', async () => {
      expect(await connection.exec({ command: 'kill -KILL $$' })).toMatchObject(
        { exitStatus: null },
      );
    });

    test('runs more commands than MaxSessions on one connection', async () => {
      for (let index = 0; index < 15; index++) {
        expect(
          await connection.exec({ command: `exit ${index}` }),
        ).toMatchObject({ exitStatus: index });
      }
    });
  });
}

test('keeps data intact across re-keys that the server starts', async ({
  client,
  servers,
}) => {
  const server = await servers.startOpenSsh({
    configLines: ['RekeyLimit 64K'],
  });
  const connection = await client.connect(await client.saveHost(server));
  const stdin = Array.from({ length: 120_000 }, (_, index) => index).join('\n');

  const { stdout } = await connection.exec({ command: 'cat', stdin });

  expect(stdout === stdin).toBe(true);
  expect(
    server.readLog().match(/SSH2_MSG_NEWKEYS received/g).length,
  ).toBeGreaterThan(3);
});

test('answers keep-alives while a long input waits for the window', async ({
  client,
  servers,
}) => {
  const server = await servers.startOpenSsh({
    configLines: ['ClientAliveInterval 1'],
  });
  const connection = await client.connect(await client.saveHost(server));
  const result = await connection.exec({
    command: 'sleep 3; wc -c',
    stdin: 'x'.repeat(5_000_000),
  });
  expect(result.stdout).toBe('5000000\n');
});
