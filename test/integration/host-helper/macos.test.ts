import { writeFileSync } from 'node:fs';
import {
  createHelperHost,
  printLines,
  removeHelperHosts,
} from '../../support/helper-host';

const MIB = 1024 * 1024;

const SYSTEM_DOMAIN = printLines(
  'system = {',
  '\ttype = system',
  '\tservices = {',
  '\t\t       0      - \tcom.apple.rpmuxd',
  '\t\t       0   (pe) \tcom.apple.kernelmanager_helper',
  '\t\t       0      1 \tcom.apple.wifiFirmwareLoader',
  '\t\t       0     78 \torg.example.backup',
  '\t\t     427    -15 \torg.example.restarted',
  '\t\t       0      0 \torg.example.finished',
  '\t}',
  '',
  '\tattractive services = {',
  '\t\torg.example.other',
  '\t}',
  '}',
);

const GUI_DOMAIN = printLines(
  'gui/501 = {',
  '\tservices = {',
  '\t\t       0     -6 \thomebrew.mxcl.redis',
  '\t}',
  '}',
);

function createMac(fakeTools) {
  return createHelperHost({
    uname: '[ "$1" = -s ] && echo Darwin || echo Darwin 24.1.0',
    id: 'echo 501',
    ...fakeTools,
  });
}

function createLaunchctl(guiDomainBody) {
  return `if [ "$2" = system ]; then\n${SYSTEM_DOMAIN}\nelse\n${guiDomainBody}\nfi`;
}

afterEach(removeHelperHosts);

test('reads the overview from sysctl and vm_stat', async () => {
  const { helper } = createMac({
    date: 'echo 1700003600',
    sysctl: printLines(
      'kern.boottime: { sec = 1700000000, usec = 512345 } Tue Nov 14 22:13:20 2023',
      'vm.loadavg: { 1.52 1.70 2.05 }',
      'vm.swapusage: total = 2048.00M  used = 512.00M  free = 1536.00M  (encrypted)',
      'hw.ncpu: 8',
      'hw.memsize: 17179869184',
    ),
    vm_stat: printLines(
      'Mach Virtual Memory Statistics: (page size of 16384 bytes)',
      'Pages free:                               61234.',
      'Pages wired down:                        120000.',
      'Pages purgeable:                           8000.',
      '"Translation faults":                 912345678.',
      'Anonymous pages:                         360000.',
      'Pages occupied by compressor:             40000.',
    ),
  });

  expect((await helper.readSection('overview')).value).toEqual({
    system: 'Darwin 24.1.0',
    uptimeMs: 3_600_000,
    loadAverages: [1.52, 1.7, 2.05],
    cpuCount: 8,
    memory: { usedBytes: 8000 * MIB, totalBytes: 16384 * MIB },
    swap: { usedBytes: 512 * MIB, totalBytes: 2048 * MIB },
  });
});

test('lists the disks without the system’s own volumes', async () => {
  const { helper } = createMac({
    df: printLines(
      'Filesystem     1024-blocks      Used Available Capacity  Mounted on',
      '/dev/disk3s1s1   482797652  10985236 321797588     4%    /',
      'devfs                  198       198         0   100%    /dev',
      '/dev/disk3s6     482797652   5242900 321797588     2%    /System/Volumes/VM',
      '/dev/disk3s5     482797652 134217728 321797588    30%    /System/Volumes/Data',
      'map auto_home            0         0         0   100%    /System/Volumes/Data/home',
      '/dev/disk5s1     976557744 878901970  97655774    90%    /Volumes/Time Machine',
    ),
  });

  const { value } = await helper.readSection('disks');

  expect(value.rows.map(disk => disk.mountPoint)).toEqual([
    '/Volumes/Time Machine',
    '/System/Volumes/Data',
    '/',
  ]);
});

test('reads the processes from ps', async () => {
  const { helper } = createMac({
    ps: printLines(
      '    1   0.1  14240 launchd',
      '  648  72.0   2048 Google Chrome Helper',
    ),
  });

  expect((await helper.readSection('processes')).value.rows[1]).toEqual({
    pid: 648,
    name: 'Google Chrome Helper',
    cpuPercent: 72,
    memoryBytes: 2 * MIB,
  });
});

test.each([
  [
    'with',
    GUI_DOMAIN,
    ['system/org.example.backup', 'gui/501/homebrew.mxcl.redis'],
  ],
  ['without', 'exit 125', ['system/org.example.backup']],
])(
  'lists failed jobs %s a login at the screen',
  async (_case, guiDomainBody, expectedNames) => {
    const { helper } = createMac({ launchctl: createLaunchctl(guiDomainBody) });

    const { value } = await helper.readSection('services');

    expect(value.map(service => service.name)).toEqual(expectedNames);
  },
);

test('does not read an unknown launchctl format as no failed jobs', async () => {
  const { helper } = createMac({ launchctl: 'echo "jobs: []"' });

  expect((await helper.readSection('services')).problem.kind).toBe(
    'unreadable',
  );
});

test('reads the log file that a job names, once', async () => {
  const { helper, directory } = createMac({
    launchctl: String.raw`printf '\t%s path = %s/my job.log\n' stdout "$PWD" stderr "$PWD"`,
  });
  writeFileSync(`${directory}/my job.log`, 'Quota exceeded\n');

  expect(
    await helper.readLog({
      kind: 'service',
      name: 'system/org.example.backup',
    }),
  ).toEqual({ value: 'Quota exceeded' });
});

test.each([
  ['system/org.example $(x)', [['kickstart', '-k', 'system/org.example $(x)']]],
  ['-p', []],
])('restarts "%s" only as a launchd target', async (name, expectedCalls) => {
  const { helper, listCalls } = createMac({ launchctl: '' });

  await helper.runAction({
    kind: 'restart',
    workload: { kind: 'service', name },
  });

  expect(listCalls('launchctl')).toEqual(expectedCalls);
});

test('reports that shutdown needs root', async () => {
  const { helper, listCalls } = createMac({
    shutdown: 'echo "shutdown: NOT super-user" >&2; exit 1',
  });

  const { problem } = await helper.runAction({ kind: 'reboot' });

  expect(problem.kind).toBe('notPermitted');
  expect(listCalls('shutdown')).toEqual([['-r', 'now']]);
});
