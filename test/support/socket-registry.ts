import type { Socket } from 'node:net';
import { isDeepStrictEqual } from 'node:util';
import {
  selectRoute,
  type Endpoint,
  type Route,
  type RoutingOptions,
} from './routing';

export interface ConnectionControls {
  /** Fails every open or pending connection, as losing the network does. */
  dropConnections(): void;
  /** Fails each connection whose endpoint now has a different route. */
  dropReroutedConnections(): void;
}

export interface SocketRegistry {
  /** Tracks `socket` until it closes, and returns the route that it must take. */
  registerSocket(socket: Socket, endpoint: Endpoint): Route;
  /** Tracks `tlsSocket` instead of the `tcpSocket` beneath it, whose destruction it can miss. */
  replaceSocket(tcpSocket: Socket, tlsSocket: Socket): void;
  controls: ConnectionControls;
}

interface Destination {
  endpoint: Endpoint;
  route: Route;
}

export function createSocketRegistry(routing: RoutingOptions): SocketRegistry {
  const sockets = new Map<Socket, Destination>();

  function trackSocket(socket: Socket, destination: Destination) {
    sockets.set(socket, destination);
    socket.on('close', () => sockets.delete(socket));
    // A drop raises an error, possibly while the socket's owner has no listener.
    socket.on('error', () => {});
  }

  function dropSocket(socket: Socket) {
    socket.destroy(new Error('Connection dropped'));
  }

  return {
    registerSocket(socket, endpoint) {
      const route = selectRoute(endpoint, routing);
      trackSocket(socket, { endpoint, route });
      return route;
    },
    replaceSocket(tcpSocket, tlsSocket) {
      trackSocket(tlsSocket, sockets.get(tcpSocket)!);
      sockets.delete(tcpSocket);
    },
    controls: {
      dropConnections: () => [...sockets.keys()].forEach(dropSocket),
      dropReroutedConnections() {
        for (const [socket, { endpoint, route }] of sockets) {
          if (!isDeepStrictEqual(selectRoute(endpoint, routing), route)) {
            dropSocket(socket);
          }
        }
      },
    },
  };
}
