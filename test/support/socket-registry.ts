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
  controls: ConnectionControls;
}

export function createSocketRegistry(routing: RoutingOptions): SocketRegistry {
  const sockets = new Map<Socket, { endpoint: Endpoint; route: Route }>();

  function dropSocket(socket: Socket) {
    socket.destroy(new Error('Connection dropped'));
  }

  return {
    registerSocket(socket, endpoint) {
      const route = selectRoute(endpoint, routing);
      sockets.set(socket, { endpoint, route });
      socket.on('close', () => sockets.delete(socket));
      return route;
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
