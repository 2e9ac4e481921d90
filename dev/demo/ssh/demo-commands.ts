export interface DemoShellIdentity {
  username: string;
  hostname: string;
}

type DemoCommand = (args: string[], identity: DemoShellIdentity) => string[];

const SGR_CODES = { red: '1;31', green: '1;32', blue: '1;34' };

export function colorize(color: keyof typeof SGR_CODES, text: string): string {
  return `\x1b[${SGR_CODES[color]}m${text}\x1b[0m`;
}

const FILES = new Map([
  [
    'notes.txt',
    ['UPS battery replaced in March ✓', 'Backups run at 02:30 → /srv/backups'],
  ],
]);

const COMMANDS: ReadonlyMap<string, DemoCommand> = new Map(
  Object.entries<DemoCommand>({
    cat: names =>
      names.flatMap(
        name => FILES.get(name) ?? `cat: ${name}: No such file or directory`,
      ),
    date: () => [new Date().toUTCString()],
    df: () => [
      'Filesystem Size Used Use% Mounted on',
      '/dev/sda1   98G  41G  42% /',
      '/dev/sdb1  3.6T 3.3T  91% /srv',
    ],
    echo: words => [words.join(' ')],
    free: () => [
      '       total   used  available',
      'Mem:    15Gi  6.2Gi      9.1Gi',
      'Swap:  2.0Gi     0B',
    ],
    help: () => ['Commands:', [...COMMANDS.keys(), 'clear', 'exit'].join(' ')],
    hostname: (_, { hostname }) => [hostname],
    ls: () => [
      [
        colorize('blue', 'backups'),
        colorize('green', 'deploy.sh'),
        ...FILES.keys(),
      ].join('  '),
    ],
    pwd: (_, { username }) => [`/home/${username}`],
    systemctl: () => [
      '  UNIT            ACTIVE',
      colorize('red', '● backup.service  failed'),
      `  nginx.service   ${colorize('green', 'active')}`,
      `  ssh.service     ${colorize('green', 'active')}`,
    ],
    uname: (_, { hostname }) => [`Linux ${hostname} 6.1.0-28-amd64 x86_64`],
    uptime: () => ['up 41 days, load average: 0.42, 0.37, 0.31'],
    whoami: (_, { username }) => [username],
  }),
);

/** Returns the output lines of `commandLine`. Nothing runs on the developer's machine. */
export function runDemoCommand(
  commandLine: string,
  identity: DemoShellIdentity,
): string[] {
  const [name, ...args] = commandLine.trim().split(/\s+/);
  if (!name) {
    return [];
  }
  return COMMANDS.get(name)?.(args, identity) ?? [`${name}: command not found`];
}
