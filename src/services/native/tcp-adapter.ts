import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import { SECOND_MS } from '../../constants';
import type { TcpAdapter, TcpFailure } from '../../types';

/** The library's errors have no code. Each pattern has Android's text, then iOS's. */
const FAILURE_PATTERNS: ReadonlyArray<readonly [TcpFailure, RegExp]> = [
  ['refused', /ECONNREFUSED|Connection refused/],
  [
    'noRoute',
    /EHOSTUNREACH|ENETUNREACH|Host unreachable|No route to host|Network is unreachable|Host is down/,
  ],
  ['unknownHost', /Unable to resolve host|nodename nor servname/],
  ['timeout', /after \d+ms$|timed out/],
];

function classifyFailure(message: string): TcpFailure {
  const match = FAILURE_PATTERNS.find(([, pattern]) => pattern.test(message));
  return match?.[0] ?? 'other';
}

/** iOS truncates the timeout to whole seconds, which would end a connect early. */
function toNativeTimeoutMs(timeoutMs: number): number {
  return Platform.OS === 'ios'
    ? Math.ceil(timeoutMs / SECOND_MS) * SECOND_MS
    : timeoutMs;
}

export const tcpAdapter: TcpAdapter = {
  connect({ host, port, connectTimeoutMs }, handlers) {
    const socket = new TcpSocket.Socket();

    function close() {
      socket.removeAllListeners();
      socket.destroy();
    }

    function reportClose(failure: TcpFailure | null) {
      close();
      handlers.onClose(failure);
    }

    socket.on('connect', () => {
      // Nagle's algorithm would delay a terminal's keystrokes.
      socket.setNoDelay(true);
      handlers.onConnect();
    });
    socket.on('data', data => {
      if (typeof data !== 'string') {
        handlers.onData?.(data);
      }
    });
    socket.on('error', error => reportClose(classifyFailure(error.message)));
    // Android discards the socket at `end`; a write before `close` would throw in native code.
    socket.on('end', () => reportClose(null));
    socket.on('close', () => reportClose(socket.pending ? 'other' : null));

    // Never pass `interface`: on Android it binds the whole process to that network.
    socket.connect({
      host,
      port,
      connectTimeout: toNativeTimeoutMs(connectTimeoutMs),
    });

    return {
      write(bytes) {
        if (!socket.destroyed) {
          socket.write(bytes);
        }
      },
      close,
    };
  },
};
