import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import ssh2, { type Connection, type ServerChannel } from 'ssh2';
import { encodeEd25519Key } from '../../../src/services/shell/ed25519-key-encoding';
import {
  DEMO_SSH_LOGIN,
  handleAuthentication,
  parseAuthorizedKey,
  type DemoAuthenticationState,
} from './demo-authentication';
import { runDemoShell } from './demo-shell';

export { DEMO_SSH_LOGIN };

const LOOPBACK_ADDRESS = '127.0.0.1';

type DemoExecHandler = (request: {
  command: string;
  stdin: string;
}) => DemoExecResult | Promise<DemoExecResult>;

interface DemoExecResult {
  stdout?: string;
  stderr?: string;
  exitStatus: number;
}

interface DemoSshOptions {
  /** The name in the shell's prompt. */
  hostname?: string;
  /** Answers an `exec` request after its stdin ends. Without it, `exec` is rejected. */
  handleExec?: DemoExecHandler;
  /** Maps a direct-tcpip target to a loopback port. A null result rejects the channel. */
  resolveForwardPort?(host: string, port: number): number | null;
}

export interface DemoSshServer {
  port: number;
  /** The user name of every authentication request, in order. */
  seenUsernames: readonly string[];
  authorizeKey(authorizedKeysLine: string): void;
  /** New connections get a different host key, as from a rebuilt server. */
  changeHostKey(): void;
  /** Requires `code` after the password or key; null stops requiring one. */
  setOneTimeCode(code: string | null): void;
  getConnectionCount(): number;
  dropConnections(): void;
  stop(): Promise<void>;
}

/** Deterministic, so that a key trusted in the preview stays valid after a restart. */
function deriveHostKey(generation: number): string {
  const seed = createHash('sha256').update(`demo host ${generation}`).digest();
  return encodeEd25519Key(seed).privateKey;
}

function answerExec(
  channel: ServerChannel,
  command: string,
  handleExec: DemoExecHandler,
): void {
  const chunks: Buffer[] = [];
  channel.on('data', (chunk: Buffer) => chunks.push(chunk));
  channel.on('error', () => channel.destroy());
  channel.on('end', async () => {
    const stdin = Buffer.concat(chunks).toString();
    const result = await handleExec({ command, stdin });
    channel.stderr.write(result.stderr ?? '');
    channel.write(result.stdout ?? '');
    channel.exit(result.exitStatus);
    channel.end();
  });
}

function handleChannels(connection: Connection, options: DemoSshOptions): void {
  const { hostname = 'nas', handleExec, resolveForwardPort } = options;
  const identity = { username: DEMO_SSH_LOGIN.username, hostname };

  connection.on('session', acceptSession => {
    acceptSession()
      .on('pty', accept => accept?.())
      .on('shell', accept => runDemoShell(accept(), identity))
      .on('exec', (accept, reject, { command }) =>
        handleExec ? answerExec(accept(), command, handleExec) : reject(),
      );
  });
  connection.on('tcpip', (accept, reject, { destIP, destPort }) => {
    const port = resolveForwardPort?.(destIP, destPort);
    if (!port) {
      reject();
      return;
    }
    const channel = accept();
    const socket = connect(port, LOOPBACK_ADDRESS);
    pipeline(channel, socket, channel, () => socket.destroy());
  });
}

export async function startDemoSshServer(
  options: DemoSshOptions = {},
): Promise<DemoSshServer> {
  const state: DemoAuthenticationState = {
    authorizedKeys: [],
    oneTimeCode: null,
    seenUsernames: [],
  };
  const sockets = new Set<Socket>();
  let hostKeyGeneration = 0;

  // An ssh2 server's host keys are fixed at construction, so each socket gets its own server.
  const listener = createServer({ noDelay: true }, socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    const hostKeys = [deriveHostKey(hostKeyGeneration)];
    new ssh2.Server({ hostKeys }, connection => {
      connection.on('error', () => socket.destroy());
      handleAuthentication(connection, state);
      handleChannels(connection, options);
    }).injectSocket(socket);
  });
  await once(listener.listen(0, LOOPBACK_ADDRESS), 'listening');

  function dropConnections(): void {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    port: (listener.address() as AddressInfo).port,
    seenUsernames: state.seenUsernames,
    authorizeKey(authorizedKeysLine) {
      state.authorizedKeys.push(parseAuthorizedKey(authorizedKeysLine));
    },
    changeHostKey() {
      hostKeyGeneration += 1;
    },
    setOneTimeCode(code) {
      state.oneTimeCode = code;
    },
    getConnectionCount: () => sockets.size,
    dropConnections,
    async stop() {
      dropConnections();
      await once(listener.close(), 'close');
    },
  };
}
