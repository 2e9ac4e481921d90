import { once } from 'node:events';
import { createServer as createHttpsServer } from 'node:https';
import {
  createServer as createTcpServer,
  isIPv6,
  type AddressInfo,
  type Socket,
} from 'node:net';
import type { Certificate } from './certificate';

export type ListenerMode = 'answering' | 'silent' | 'resetting';

/** A TCP listener in front of an HTTPS server, so that faults can act before the handshake. */
export async function startRouteListener(
  host: string,
  requestedPort: number,
  initialCertificate: Certificate,
) {
  let mode: ListenerMode = 'answering';
  let certificate = initialCertificate;
  let connectionCount = 0;
  const sockets = new Set<Socket>();
  const httpsServer = createHttpsServer({
    key: certificate.key,
    cert: certificate.cert,
  });
  // An idle timeout would race with a client that reuses the connection, as an unplanned fault.
  httpsServer.keepAliveTimeout = 0;

  const tcpServer = createTcpServer({ noDelay: true }, socket => {
    connectionCount += 1;
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    socket.on('error', () => socket.destroy());
    if (mode === 'answering') {
      httpsServer.emit('connection', socket);
    } else if (mode === 'resetting') {
      socket.resetAndDestroy();
    } else {
      // Input is discarded rather than left unread, so that the peer's close is noticed.
      socket.resume();
    }
  });
  await once(tcpServer.listen(requestedPort, host), 'listening');
  const { port } = tcpServer.address() as AddressInfo;

  function dropConnections(): void {
    sockets.forEach(socket => socket.destroy());
  }

  return {
    httpsServer,
    port,
    address: `${isIPv6(host) ? `[${host}]` : host}:${port}`,
    getConnectionCount: () => connectionCount,
    dropConnections,
    configure(nextMode: ListenerMode, nextCertificate: Certificate): void {
      // A route that goes silent leaves its connections open; any other change ends them.
      if (
        nextCertificate !== certificate ||
        (nextMode !== mode && nextMode !== 'silent')
      ) {
        dropConnections();
      }
      if (nextCertificate !== certificate) {
        httpsServer.setSecureContext({
          key: nextCertificate.key,
          cert: nextCertificate.cert,
        });
      }
      mode = nextMode;
      certificate = nextCertificate;
    },
    close(): Promise<void> {
      dropConnections();
      return new Promise(resolve => tcpServer.close(() => resolve()));
    },
  };
}
