import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer, type WebSocket } from 'ws';
import { ApiError, toErrorReply } from '../logic/api-error';
import type { DesktopReply } from '../wire-types';
import type { RouteContext } from './http-handler';
import { isRouteSilent } from './transport-faults';

function refuseUpgrade(socket: Duplex, { status, body }: DesktopReply): void {
  socket.end(
    [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Connection: close',
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
      '',
      body,
    ].join('\r\n'),
  );
}

export function createSocketHandler({ route, desktop, faults }: RouteContext) {
  const socketServer = new WebSocketServer({ noServer: true });

  function handleUpgrade(
    incoming: IncomingMessage,
    socket: Duplex,
    head: Buffer,
  ): void {
    socket.on('error', () => socket.destroy());
    if (isRouteSilent(faults, route)) {
      return;
    }
    if (faults.noSocket) {
      refuseUpgrade(socket, toErrorReply(new ApiError('notFound')));
      return;
    }
    let webSocket: WebSocket | undefined;
    const subscription = desktop.subscribeToFrames(
      {
        method: incoming.method ?? 'GET',
        pathWithQuery: incoming.url ?? '/',
        headers: incoming.headers,
        route,
      },
      {
        onFrame(text, kind) {
          const isDropped =
            faults.silentSocket ||
            isRouteSilent(faults, route) ||
            (faults.dropFrames && kind === 'change');
          if (!isDropped) {
            webSocket?.send(text);
          }
        },
        onClose: () => webSocket?.close(),
      },
    );
    if (subscription.status !== 101) {
      refuseUpgrade(socket, subscription);
      return;
    }
    socket.once('close', subscription.unsubscribe);
    socketServer.handleUpgrade(incoming, socket, head, openedSocket => {
      webSocket = openedSocket;
      openedSocket.on('error', () => openedSocket.terminate());
    });
  }

  return {
    handleUpgrade,
    dropSockets: () =>
      socketServer.clients.forEach(client => client.terminate()),
  };
}
