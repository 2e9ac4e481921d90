import { createHash, X509Certificate } from 'node:crypto';
import { once } from 'node:events';
import { createServer as createHttpsServer } from 'node:https';
import {
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { text } from 'node:stream/consumers';
import { generate } from 'selfsigned';
import { WebSocketServer } from 'ws';

async function listenOnLoopback(server: Server) {
  const sockets = new Set<Socket>();
  server.on('connection', socket => sockets.add(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    getConnectionCount: () => sockets.size,
    stop() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}

export function startTcpEchoServer() {
  return listenOnLoopback(createServer(socket => socket.pipe(socket)));
}

/** Echoes each HTTPS request body, and sends each WebSocket its `X-Echo` header. */
export async function startTlsEchoServer() {
  const { private: key, cert } = await generate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const spki = new X509Certificate(cert).publicKey.export({
    type: 'spki',
    format: 'der',
  });
  let requestCount = 0;
  const server = createHttpsServer({ key, cert }, async (request, response) => {
    requestCount += 1;
    response.statusCode = Number(request.headers['x-status'] ?? 200);
    response.end(await text(request));
  });
  new WebSocketServer({ server }).on('connection', (socket, request) => {
    requestCount += 1;
    socket.send(String(request.headers['x-echo']));
  });
  return {
    ...(await listenOnLoopback(server)),
    pin: createHash('sha256').update(spki).digest('base64'),
    getRequestCount: () => requestCount,
  };
}
