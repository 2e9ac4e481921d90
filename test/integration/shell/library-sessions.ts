import '../../support/web-crypto-mode';
import { once } from 'node:events';
import { connect } from 'node:net';
import { SshServerSession } from '@microsoft/dev-tunnels-ssh';
import {
  createClientSession,
  exchangeKeys,
} from '../../../src/terminal/ssh/client-session';
import { Ed25519 } from '../../../src/terminal/ssh/ed25519';
import { RelayStream } from '../../../src/terminal/ssh/relay-stream';
import { startScriptedSshServer } from '../../support/scripted-ssh-server';

const cleanups = [];

export function closeSessions() {
  cleanups.splice(0).forEach(runCleanup => runCleanup());
}

/** A client session, before its key exchange, and its stream to an ssh2 server. */
export async function dialSsh2Server(onConnection = () => {}) {
  const server = await startScriptedSshServer(onConnection);
  const session = createClientSession(null);
  const socket = connect({
    host: '127.0.0.1',
    port: server.port,
    noDelay: true,
  });
  await once(socket, 'connect');
  const stream = new RelayStream(async data => {
    socket.write(Buffer.from(data));
  });
  socket.on('data', data => stream.receiveData(data));
  socket.on('error', () => stream.receiveEnd());
  socket.on('end', () => stream.receiveEnd());
  cleanups.push(
    () => session.dispose(),
    () => socket.destroy(),
    server.stop,
  );
  return { session, stream };
}

/** Connects to the library's own server, whose keys and channels a test can control. */
export async function connectLibraryServer() {
  const client = createClientSession(null);
  const server = new SshServerSession(createClientSession(null).config);
  server.credentials.publicKeys = [await new Ed25519().generateKeyPair()];
  server.onAuthenticating(event => {
    event.authenticationPromise = Promise.resolve({});
  });
  const clientStream = new RelayStream(async data =>
    serverStream.receiveData(Buffer.from(data)),
  );
  const serverStream = new RelayStream(async data =>
    clientStream.receiveData(Buffer.from(data)),
  );
  cleanups.push(
    () => client.dispose(),
    () => server.dispose(),
  );
  await Promise.all([
    server.connect(serverStream),
    exchangeKeys(client, clientStream),
  ]);
  await client.authenticateClient({ username: 'admin' });
  return { client, server };
}

/** Resolves with the next argument of one of the library's events. */
export function waitForEvent(subscribe) {
  return new Promise(resolve => subscribe(resolve));
}
