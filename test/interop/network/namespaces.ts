import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';
import { test as baseTest } from '@playwright/test';

const CLIENT_ADDRESS = '10.77.0.1';
export const PEER_ADDRESS = '10.77.0.2';

// Debian keeps nft and avahi-daemon outside an ordinary user's PATH.
const ENVIRONMENT = {
  ...process.env,
  PATH: `${process.env.PATH}:/usr/sbin:/sbin`,
};
// Keeps a namespace alive until its standard input closes.
const HOLDER_COMMAND = ['sh', '-c', 'echo ready && exec cat'];

function waitForOutput(
  child: ChildProcess,
  isReady: (output: string) => boolean,
) {
  return new Promise<void>((resolve, reject) => {
    let output = '';
    function appendOutput(chunk: Buffer) {
      output += chunk;
      if (isReady(output)) {
        resolve();
      }
    }
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    child.on('error', reject);
    child.on('close', exitCode =>
      reject(
        new Error(
          `${child.spawnargs.join(' ')} exited with ${exitCode}: ${output}`,
        ),
      ),
    );
  });
}

/** Two private network namespaces, joined by one veth pair and to nothing else. Needs no root. */
async function createTestNetwork(children: ChildProcess[]) {
  async function startProcess(
    [command, ...args]: string[],
    isReady = (output: string) => output.includes('ready'),
  ) {
    const child = spawn(command, args, { env: ENVIRONMENT });
    children.push(child);
    await waitForOutput(child, isReady);
    return child;
  }

  async function createNamespace(unshareCommand: string[]) {
    const { pid } = await startProcess([
      ...unshareCommand,
      '--net',
      '--mount',
      ...HOLDER_COMMAND,
    ]);
    const enterArgs = [
      `--target=${pid}`,
      '--user',
      '--preserve-credentials',
      '--net',
      '--mount',
      `--wd=${process.cwd()}`,
    ];
    return {
      pid,
      enterArgs,
      startProcess: (
        command: string[],
        isReady?: (output: string) => boolean,
      ) => startProcess(['nsenter', ...enterArgs, ...command], isReady),
      async runCommand(...command: string[]) {
        const { stdout } = await promisify(execFile)(
          'nsenter',
          [...enterArgs, ...command],
          { env: ENVIRONMENT },
        );
        return stdout;
      },
    };
  }

  const client = await createNamespace(['unshare', '--map-root-user']);
  const peer = await createNamespace([
    'nsenter',
    ...client.enterArgs,
    'unshare',
  ]);
  await client.runCommand(
    'sh',
    '-c',
    `ip link add eth0 type veth peer name eth0 netns ${peer.pid}`,
  );
  for (const [namespace, address] of [
    [client, CLIENT_ADDRESS],
    [peer, PEER_ADDRESS],
  ] as const) {
    await namespace.runCommand(
      'sh',
      '-ec',
      `ip link set lo up
       ip address add ${address}/24 dev eth0
       ip link set eth0 up
       ip route add 224.0.0.0/4 dev eth0`,
    );
  }

  /** Runs the app's scan services in the client namespace, and returns their final states. */
  async function runAppScans(...scanRequests: object[]) {
    const scriptPath = path.join(__dirname, 'run-scans.ts');
    return JSON.parse(
      await client.runCommand(
        process.execPath,
        '--import=tsx',
        scriptPath,
        JSON.stringify(scanRequests),
      ),
    );
  }

  return { client, peer, runAppScans };
}

export const test = baseTest.extend<{
  network: Awaited<ReturnType<typeof createTestNetwork>>;
}>({
  async network({}, provide) {
    const children: ChildProcess[] = [];
    try {
      await provide(await createTestNetwork(children));
    } finally {
      await Promise.all(
        children.map(child => child.kill() && once(child, 'exit')),
      );
    }
  },
});
