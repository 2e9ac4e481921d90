import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import ssh2, { type Connection } from 'ssh2';
import { encodeEd25519Key } from '../../src/services/shell/ed25519-key-encoding';

/** An ssh2 server on loopback, whose behavior the test supplies. */
export async function startScriptedSshServer(
  onConnection: (connection: Connection) => void,
) {
  const hostKeys = [encodeEd25519Key(randomBytes(32)).privateKey];
  const server = new ssh2.Server({ hostKeys }, connection => {
    connection.on('error', () => connection.end());
    onConnection(connection);
  });
  const sockets: Socket[] = [];
  const listener = createServer({ noDelay: true }, socket => {
    sockets.push(socket);
    server.injectSocket(socket);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    sockets,
    stop() {
      sockets.forEach(socket => socket.destroy());
      listener.close();
    },
  };
}
