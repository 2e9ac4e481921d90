import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import {
  generateSshKey,
  getSshKeygenFingerprint,
} from '../../../support/ssh-keygen';

export const SHELL_PROMPT = 'ready>';
const USERNAME = 'lanward-tester';
const NOBODY_ID = 65534;

/** The daemons and their shells never run as root. */
const { uid, gid } =
  userInfo().uid === 0 ? { uid: NOBODY_ID, gid: NOBODY_ID } : userInfo();

export interface SshServer {
  port: number;
  username: string;
  password: string;
  homeDirectory: string;
  /** Of the first host key, as `ssh-keygen -l` prints it. */
  fingerprint: string;
  authorizeKey(authorizedKeysLine: string): void;
  readLog(): string;
  stop(): Promise<void>;
}

export interface OpenSshOptions {
  configLines?: string[];
  hostKeyTypes?: string[];
}

/** Creates a user that exists only for processes started with `environment`. */
function createAccount() {
  const homeDirectory = fs.mkdtempSync(path.join(tmpdir(), 'lanward-ssh-'));
  const password = randomUUID();

  function writeFile(name: string, content: string): string {
    const file = path.join(homeDirectory, name);
    fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
    fs.appendFileSync(file, content, { mode: 0o600 });
    fs.chownSync(path.dirname(file), uid, gid);
    fs.chownSync(file, uid, gid);
    return file;
  }

  const hash = execFileSync('openssl', ['passwd', '-6', password])
    .toString()
    .trim();
  const passwdEntry = [
    USERNAME,
    hash,
    uid,
    gid,
    '',
    homeDirectory,
    '/bin/sh',
  ].join(':');
  writeFile('.profile', `PS1='${SHELL_PROMPT} '\nexport LANG=C.UTF-8\n`);
  const environment = {
    LD_PRELOAD: 'libnss_wrapper.so',
    NSS_WRAPPER_PASSWD: writeFile('passwd', `${passwdEntry}\n`),
    NSS_WRAPPER_GROUP: writeFile('group', `${USERNAME}:x:${gid}:\n`),
  };
  return { homeDirectory, password, environment, writeFile };
}

/** Neither daemon accepts port 0. */
async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function startDaemon(
  {
    homeDirectory,
    password,
    environment,
    writeFile,
  }: ReturnType<typeof createAccount>,
  options: {
    executable: string;
    args: string[];
    port: number;
    readyText: string;
    hostKeyLine: string;
  },
): Promise<SshServer> {
  const daemon = spawn(options.executable, options.args, {
    uid,
    gid,
    env: environment,
    cwd: homeDirectory,
  });
  const exited = once(daemon, 'exit');
  let log = '';
  await new Promise<void>((resolve, reject) => {
    daemon.stderr.on('data', chunk => {
      log += chunk;
      if (log.includes(options.readyText)) {
        resolve();
      }
    });
    exited.then(
      () => reject(new Error(`${options.executable} exited: ${log}`)),
      reject,
    );
  });
  return {
    port: options.port,
    username: USERNAME,
    password,
    homeDirectory,
    fingerprint: getSshKeygenFingerprint(options.hostKeyLine),
    authorizeKey: line => writeFile('.ssh/authorized_keys', `${line}\n`),
    readLog: () => log,
    async stop() {
      daemon.kill();
      await exited;
      fs.rmSync(homeDirectory, { recursive: true, force: true });
    },
  };
}

export async function startOpenSsh({
  configLines = [],
  hostKeyTypes = ['ed25519'],
}: OpenSshOptions = {}): Promise<SshServer> {
  const account = createAccount();
  const hostKeys = hostKeyTypes.map(type => generateSshKey(`-t ${type}`));
  const port = await findFreePort();
  const config = [
    ...configLines,
    ...hostKeys.map(
      (key, index) =>
        `HostKey ${account.writeFile(`host-key-${index}`, key.privateKey)}`,
    ),
    `ListenAddress 127.0.0.1:${port}`,
    'LogLevel DEBUG1',
    'PidFile none',
    'PrintLastLog no',
    'PrintMotd no',
  ];
  return startDaemon(account, {
    executable: '/usr/sbin/sshd',
    args: [
      '-D',
      '-e',
      '-f',
      account.writeFile('sshd_config', config.join('\n')),
    ],
    port,
    readyText: 'Server listening',
    hostKeyLine: hostKeys[0]!.publicKeyLine,
  });
}

export async function startDropbear(): Promise<SshServer> {
  const account = createAccount();
  const keyOutput = execFileSync(
    'dropbearkey',
    ['-t', 'ed25519', '-f', 'host-key'],
    {
      uid,
      gid,
      cwd: account.homeDirectory,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
  const port = await findFreePort();
  return startDaemon(account, {
    executable: '/usr/sbin/dropbear',
    args: [
      '-F',
      '-E',
      '-m',
      '-r',
      'host-key',
      '-P',
      'pid',
      '-p',
      `127.0.0.1:${port}`,
    ],
    port,
    readyText: 'Not backgrounding',
    hostKeyLine: /^ssh-ed25519 .*/m.exec(keyOutput)![0],
  });
}
