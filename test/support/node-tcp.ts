import { Socket } from 'node:net';
import type { TcpAdapter, TcpFailure } from '../../src/types';
import { selectRoute, type RoutingOptions } from './routing';

const FAILURE_BY_ERROR_CODE: Record<string, TcpFailure> = {
  ECONNREFUSED: 'refused',
  EHOSTUNREACH: 'noRoute',
  ENETUNREACH: 'noRoute',
  ENOTFOUND: 'unknownHost',
  EAI_AGAIN: 'unknownHost',
  ETIMEDOUT: 'timeout',
};

export interface NodeTcp extends TcpAdapter {
  /** Fails every open or pending connection, as losing the network does. */
  dropConnections(): void;
}

export function createNodeTcp(options: RoutingOptions = {}): NodeTcp {
  const sockets = new Set<Socket>();

  const connect: TcpAdapter['connect'] = (target, handlers) => {
    const socket = new Socket();
    let failure: TcpFailure | null = null;
    let isClosedByCaller = false;

    function failConnection(reason: TcpFailure) {
      failure = reason;
      socket.destroy();
    }

    const connectTimer = setTimeout(
      () => failConnection('timeout'),
      target.connectTimeoutMs,
    );
    sockets.add(socket);
    socket.on('connect', () => {
      clearTimeout(connectTimer);
      handlers.onConnect();
    });
    socket.on('data', bytes => handlers.onData?.(bytes));
    socket.on('error', (error: NodeJS.ErrnoException) => {
      failure = FAILURE_BY_ERROR_CODE[error.code ?? ''] ?? 'other';
    });
    socket.on('close', () => {
      clearTimeout(connectTimer);
      sockets.delete(socket);
      if (!isClosedByCaller) {
        handlers.onClose(failure);
      }
    });

    const route = selectRoute(target, options);
    if (typeof route !== 'string') {
      socket.setNoDelay().connect(route);
    } else if (route !== 'timeout') {
      failConnection(route);
    }

    return {
      write(bytes) {
        socket.write(bytes);
      },
      close() {
        isClosedByCaller = true;
        socket.destroy();
      },
    };
  };

  return {
    connect,
    dropConnections() {
      sockets.forEach(socket =>
        socket.destroy(new Error('Connection dropped')),
      );
    },
  };
}
