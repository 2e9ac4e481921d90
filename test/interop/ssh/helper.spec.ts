import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { statfsSync } from 'node:fs';
import os from 'node:os';
import { expect } from '@playwright/test';
import { HELPER_COMMAND } from '../../../src/services/host-helper/helper-script';
import { createHostHelper } from '../../../src/services/host-helper/host-helper-service';
import {
  createHelperHost,
  findExecutable,
  removeHelperHosts,
} from '../../support/helper-host';
import { test } from './support/fixtures';

function skipUnlessInstalled(name: string) {
  test.skip(
    spawnSync('which', [name]).status !== 0,
    `${name} is not installed`,
  );
}

function expectWithin(actual: number, expected: number, tolerance: number) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);
}

test.afterEach(() => removeHelperHosts());

for (const shell of ['sh', 'bash', 'tcsh']) {
  test(`the command starts sh from a ${shell} login shell`, () => {
    skipUnlessInstalled(shell);
    const output = execFileSync(findExecutable(shell), ['-c', HELPER_COMMAND], {
      env: { PATH: '/bin', HOME: createHelperHost().directory },
      input: 'echo "$((1 + 2)) $PATH"',
    });

    expect(output.toString()).toMatch(/^3 .*\/bin:\/usr\/sbin:/);
  });
}

for (const isBusyBox of [false, true]) {
  test.describe(`over OpenSSH with ${isBusyBox ? 'BusyBox' : 'the system’s tools'}`, () => {
    let helper;

    test.beforeEach(async ({ client, servers }) => {
      skipUnlessInstalled(isBusyBox ? 'busybox' : 'sh');
      const { directory } = createHelperHost({}, name =>
        findExecutable(isBusyBox ? 'busybox' : name),
      );
      // The forced command keeps the machine's own service manager and containers out of reach.
      const server = await servers.startOpenSsh({
        configLines: [`ForceCommand PATH=${directory} ${directory}/sh -s`],
      });
      helper = createHostHelper(
        await client.connect(await client.saveHost(server)),
      );
    });

    test('the overview agrees with the system', async () => {
      const { value } = await helper.readSection('overview');

      expect(value.system).toBe(`${os.type()} ${os.release()}`);
      expect(value.cpuCount).toBe(os.cpus().length);
      expect(value.memory.totalBytes).toBe(os.totalmem());
      expectWithin(value.uptimeMs, os.uptime() * 1000, 5000);
      expectWithin(value.loadAverages[2], os.loadavg()[2], 0.5);
      expectWithin(
        value.memory.usedBytes,
        os.totalmem() - os.freemem(),
        os.totalmem() * 0.05,
      );
    });

    test('the root disk agrees with statfs', async () => {
      const { value } = await helper.readSection('disks');

      const { blocks, bfree, bavail, bsize } = statfsSync('/');
      const disk = value.rows.find(({ mountPoint }) => mountPoint === '/');
      const tolerance = blocks * bsize * 0.005;
      expectWithin(disk.usedBytes, (blocks - bfree) * bsize, tolerance);
      expectWithin(disk.totalBytes - disk.usedBytes, bavail * bsize, tolerance);
    });

    test('a busy process has its name, CPU share and the memory that ps reports', async () => {
      const child = spawn('sh', [
        '-c',
        'printf "a (b) c" > /proc/$$/comm; while :; do :; done',
      ]);
      try {
        const { value } = await helper.readSection('processes');

        const residentKib = Number(
          execFileSync('ps', ['-o', 'rss=', String(child.pid)]),
        );
        const row = value.rows.find(({ pid }) => pid === child.pid);
        expect(row.name).toBe('a (b) c');
        // A loaded machine gives the process less than a whole core.
        expectWithin(row.cpuPercent, 60, 55);
        expectWithin(row.memoryBytes, residentKib * 1024, 1024 * 1024);
      } finally {
        child.kill();
      }
    });

    test('a missing tool is named', async () => {
      expect(await helper.readSection('services')).toEqual({
        problem: { kind: 'toolMissing', detail: 'systemctl' },
      });
    });
  });
}
