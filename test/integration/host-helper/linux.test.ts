import fc from 'fast-check';
import { buildHelperScript } from '../../../src/services/host-helper/helper-script';
import {
  createHelperHost,
  printLines,
  removeHelperHosts,
} from '../../support/helper-host';

const SERVICE = { kind: 'service', name: 'backup.service' };
const CONTAINER = { kind: 'container', name: 'reports' };
const PASSWORDLESS_SUDO = '[ "$2" = -l ] && exit 0; shift 2; exec "$@"';

const failWith = message => `echo '${message}' >&2; exit 1`;

function createLinuxHost(fakeTools = {}) {
  return createHelperHost({
    uname: 'echo Linux',
    id: 'echo 1000',
    ...fakeTools,
  });
}

afterEach(removeHelperHosts);

describe('the script', () => {
  test('finds every tool through the PATH that it is given', () => {
    expect(buildHelperScript('reboot_host')).not.toMatch(/PATH|\/s?bin\//);
  });

  test('runs nothing when it is cut off in transit', async () => {
    const host = createLinuxHost({ reboot: '' });
    const script = buildHelperScript('reboot_host');
    const callIndex = script.lastIndexOf('reboot_host');

    for (let end = callIndex; end <= script.lastIndexOf('}'); end += 1) {
      await host.exec({ stdin: script.slice(0, end) });
    }

    expect(host.listCalls('reboot')).toEqual([]);
  });

  test.each([
    ['service', 'systemctl'],
    ['container', 'docker'],
  ])('passes any %s name to %s as one operand', async (kind, tool) => {
    const host = createLinuxHost({ [tool]: '', canary: '' });
    const syntax = [
      '$(canary)',
      '`canary`',
      ';canary;',
      '--all',
      '\n}\n',
      ...'\'"\\ \n*$&|!#',
    ];
    const names = fc
      .array(
        fc.oneof(fc.constantFrom(...syntax), fc.string({ unit: 'grapheme' })),
      )
      .map(parts => parts.join(''));

    await fc.assert(
      fc.asyncProperty(names, async name => {
        await host.helper.runAction({
          kind: 'restart',
          workload: { kind, name },
        });
        expect(host.listCalls(tool).at(-1)).toEqual(['restart', '--', name]);
      }),
      { seed: 7, numRuns: 60 },
    );
    expect(host.listCalls('canary')).toEqual([]);
  });
});

describe('failed services', () => {
  const readServices = fakeTools =>
    createLinuxHost(fakeTools).helper.readSection('services');

  test('are listed with their descriptions', async () => {
    const { value } = await readServices({
      systemctl: printLines(
        'backup.service        loaded    failed failed Nightly backup',
        '* mnt-my\\x2ddisk.mount not-found failed failed',
      ),
    });

    expect(value).toMatchObject([
      { name: 'backup.service', detail: 'Nightly backup' },
      { name: 'mnt-my\\x2ddisk.mount', detail: '' },
    ]);
  });

  test('include one in a restart loop', async () => {
    const printRow = printLines(
      'api.service loaded activating auto-restart API',
    );
    const { value } = await readServices({
      systemctl: `case "$2" in *auto-restart*) ${printRow}\n;; esac`,
    });

    expect(value).toMatchObject([{ name: 'api.service', state: 'restarting' }]);
  });

  test('are none when systemctl succeeds without output', async () => {
    expect(await readServices({ systemctl: '' })).toEqual({ value: [] });
  });

  test.each([
    ['toolMissing', {}],
    [
      'failed',
      { systemctl: failWith('System has not been booted with systemd') },
    ],
    [
      'notPermitted',
      { systemctl: failWith('Failed to list units: Access denied') },
    ],
    ['unreadable', { systemctl: 'echo "Running in chroot, ignoring." >&2' }],
    ['interrupted', { systemctl: 'kill $$' }],
  ])('are reported as %s, and not as none', async (kind, fakeTools) => {
    const result = await readServices(fakeTools);

    expect(result).toEqual({ problem: { kind, detail: expect.any(String) } });
  });
});

describe('containers', () => {
  test('are listed with those in trouble first', async () => {
    const { helper } = createLinuxHost({
      docker: printLines(
        'done Exited (0) 2 days ago',
        'web Up 3 days (healthy)',
        'paused Up 2 hours (Paused)',
        'db Up 5 minutes (unhealthy)',
        'queue Restarting (1) 4 seconds ago',
        'reports Exited (137) 1 hour ago',
      ),
    });

    const { value } = await helper.readSection('containers');

    expect(value.map(({ name, state }) => `${name} ${state}`)).toEqual([
      'reports failed',
      'queue restarting',
      'db unhealthy',
      'web running',
      'done stopped',
      'paused stopped',
    ]);
  });

  test('come from Podman where there is no Docker', async () => {
    const { helper } = createLinuxHost({ podman: 'echo web Up 3 days' });

    expect((await helper.readSection('containers')).value).toHaveLength(1);
  });

  test('name the missing tool', async () => {
    expect(await createLinuxHost().helper.readSection('containers')).toEqual({
      problem: { kind: 'toolMissing', detail: 'docker' },
    });
  });

  test('report an account outside the docker group', async () => {
    const detail = 'permission denied while trying to connect to the daemon';
    const { helper } = createLinuxHost({ docker: failWith(detail) });

    expect(await helper.readSection('containers')).toEqual({
      problem: { kind: 'notPermitted', detail },
    });
  });
});

test('disks are marked as partial when df fails on one', async () => {
  const { helper } = createLinuxHost({
    df: `echo '/dev/sda1 100 40 60 40% /'; ${failWith('df: /mnt: Stale file handle')}`,
  });

  expect((await helper.readSection('disks')).value).toMatchObject({
    rows: [{ mountPoint: '/' }],
    isPartial: true,
  });
});

describe('logs', () => {
  test('hold both streams of a container, without terminal codes', async () => {
    const { helper } = createLinuxHost({
      docker: String.raw`printf '\033[31mfirst\033[0m\r\n'; echo second >&2`,
    });

    expect(await helper.readLog(CONTAINER)).toEqual({ value: 'first\nsecond' });
  });

  test('come from the journal for a service', async () => {
    const host = createLinuxHost({ journalctl: 'echo Quota exceeded' });

    expect(await host.helper.readLog(SERVICE)).toEqual({
      value: 'Quota exceeded',
    });
    expect(host.listCalls('journalctl')[0]).toContain('--unit=backup.service');
  });

  test('are not called empty when the journal is hidden', async () => {
    const { helper } = createLinuxHost({
      journalctl: `echo 'Hint: You are currently not seeing messages from other users and the system.' >&2; echo '-- No entries --'`,
    });

    expect((await helper.readLog(SERVICE)).problem.kind).toBe('notPermitted');
  });
});

describe.each([
  ['a restart', 'systemctl', { kind: 'restart', workload: SERVICE }],
  ['a reboot', 'reboot', { kind: 'reboot' }],
])('%s', (_name, tool, action) => {
  test('runs once without sudo as root', async () => {
    const host = createLinuxHost({ [tool]: '', id: 'echo 0', sudo: '' });

    expect(await host.helper.runAction(action)).toEqual({ status: 'accepted' });
    expect(host.listCalls(tool)).toHaveLength(1);
    expect(host.listCalls('sudo')).toEqual([]);
  });

  test('runs once through a passwordless sudo', async () => {
    const host = createLinuxHost({ [tool]: '', sudo: PASSWORDLESS_SUDO });

    expect(await host.helper.runAction(action)).toEqual({ status: 'accepted' });
    expect(host.listCalls(tool)).toHaveLength(1);
    expect(host.listCalls('sudo').at(-1).slice(0, 3)).toEqual([
      '-n',
      '--',
      tool,
    ]);
  });

  test('is not repeated after it fails under sudo', async () => {
    const host = createLinuxHost({
      [tool]: failWith('Job failed'),
      sudo: PASSWORDLESS_SUDO,
    });

    expect(await host.helper.runAction(action)).toEqual({
      status: 'failed',
      problem: { kind: 'failed', detail: 'Job failed' },
    });
    expect(host.listCalls(tool)).toHaveLength(1);
  });

  test('reports missing rights when sudo needs a password', async () => {
    const { helper } = createLinuxHost({
      [tool]: failWith('Interactive authentication required.'),
      sudo: failWith('sudo: a password is required'),
    });

    expect((await helper.runAction(action)).problem.kind).toBe('notPermitted');
  });

  test('does not run on another system than Linux or macOS', async () => {
    const host = createLinuxHost({ [tool]: '', uname: 'echo FreeBSD' });

    expect((await host.helper.runAction(action)).problem).toEqual({
      kind: 'unsupportedSystem',
      detail: 'FreeBSD',
    });
    expect(host.listCalls(tool)).toEqual([]);
  });
});
