import { Socket } from 'node:net';
import type { TcpAdapter, TcpFailure } from '../../src/types';
import type { RoutingOptions } from './routing';
import {
  createSocketRegistry,
  type ConnectionControls,
} from './socket-registry';

const FAILURE_BY_ERROR_CODE: Record<string, TcpFailure> = {
  ECONNREFUSED: 'refused',
  EHOSTUNREACH: 'noRoute',
  ENETUNREACH: 'noRoute',
  ENOTFOUND: 'unknownHost',
  EAI_AGAIN: 'unknownHost',
  ETIMEDOUT: 'timeout',
};

export function createNodeTcp(
  options: RoutingOptions = {},
): TcpAdapter & ConnectionControls {
  const registry = createSocketRegistry(options);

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
      if (!isClosedByCaller) {
        handlers.onClose(failure);
      }
    });

    const route = registry.registerSocket(socket, target);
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

  return { connect, ...registry.controls };
}
