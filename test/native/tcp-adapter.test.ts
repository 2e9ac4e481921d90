import { Platform } from 'react-native';
import { tcpAdapter } from '../../src/services/native/tcp-adapter';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent } from './support/native-events';

const { TcpSockets } = nativeModules;

const ANDROID_CONNECT_ERROR =
  'failed to connect to /10.0.0.5 (port 22) from /10.0.0.9 (port 40112) after 2000ms';

const ERROR_CASES = Platform.select({
  ios: [
    ['Connection refused', 'refused'],
    ['No route to host', 'noRoute'],
    ['Network is unreachable', 'noRoute'],
    ['Host is down', 'noRoute'],
    ['nodename nor servname provided, or not known', 'unknownHost'],
    ['Attempt to connect to host timed out', 'timeout'],
    ['Connection reset by peer', 'other'],
  ],
  android: [
    [
      `${ANDROID_CONNECT_ERROR}: isConnected failed: ECONNREFUSED (Connection refused)`,
      'refused',
    ],
    [
      `${ANDROID_CONNECT_ERROR}: isConnected failed: EHOSTUNREACH (No route to host)`,
      'noRoute',
    ],
    [
      `${ANDROID_CONNECT_ERROR}: connect failed: ENETUNREACH (Network is unreachable)`,
      'noRoute',
    ],
    ['Host unreachable', 'noRoute'],
    [
      'Unable to resolve host "nas": No address associated with hostname',
      'unknownHost',
    ],
    [ANDROID_CONNECT_ERROR, 'timeout'],
    [
      `${ANDROID_CONNECT_ERROR}: connect failed: EACCES (Permission denied)`,
      'other',
    ],
  ],
});

function startConnection(connectTimeoutMs = 2000) {
  const events = [];
  const connection = tcpAdapter.connect(
    { host: '10.0.0.5', port: 22, connectTimeoutMs },
    {
      onConnect: () => events.push('connect'),
      onData: bytes => events.push([...bytes]),
      onClose: failure => events.push({ failure }),
    },
  );
  const [id] = TcpSockets.connect.mock.lastCall;
  const emit = (name, payload = {}) =>
    emitNativeEvent(name, { id, ...payload });
  return { connection, events, id, emit };
}

function openConnection() {
  const context = startConnection();
  context.emit('connect', { connection: {} });
  return context;
}

test('connects with a timeout and without binding an interface', () => {
  const { id, events } = startConnection();

  expect(TcpSockets.connect).toHaveBeenCalledWith(id, '10.0.0.5', 22, {
    host: '10.0.0.5',
    port: 22,
    connectTimeout: 2000,
  });
  expect(events).toEqual([]);
});

test('rounds the timeout up where the platform counts whole seconds', () => {
  startConnection(500);

  expect(TcpSockets.connect.mock.lastCall[3].connectTimeout).toBe(
    Platform.select({ ios: 1000, android: 500 }),
  );
});

test.each(ERROR_CASES)('reports "%s" once, as %s', (error, failure) => {
  const { emit, events } = startConnection();

  emit('error', { error });
  emit('close', { hadError: true });

  expect(events).toEqual([{ failure }]);
});

test('reports a close without a connection or an error as a failure', () => {
  const { emit, events } = startConnection();

  emit('close', { hadError: false });

  expect(events).toEqual([{ failure: 'other' }]);
});

test('reports received bytes, then one orderly close', () => {
  const { emit, events } = openConnection();

  emit('data', { data: 'AP+A' });
  emit('end');
  emit('close', { hadError: false });

  expect(events).toEqual(['connect', [0, 255, 128], { failure: null }]);
});

test('writes only the bytes of the given view', () => {
  const { connection, id } = openConnection();

  connection.write(Uint8Array.of(9, 0, 255, 128, 9).subarray(1, 4));

  expect(TcpSockets.write).toHaveBeenCalledWith(id, 'AP+A', 0);
});

test("disables Nagle's algorithm", () => {
  const { id } = openConnection();

  expect(TcpSockets.setNoDelay).toHaveBeenCalledWith(id, true);
});

test('drops a write after the peer ended the stream', () => {
  const { connection, emit } = openConnection();

  emit('end');
  connection.write(Uint8Array.of(1));

  expect(TcpSockets.write).not.toHaveBeenCalled();
});

test('close destroys the socket and suppresses later events', () => {
  const { connection, emit, events, id } = startConnection();

  connection.close();
  emit('connect', { connection: {} });
  emit('error', { error: 'Socket closed' });
  emit('close', { hadError: false });

  expect(TcpSockets.destroy.mock.calls).toEqual([[id]]);
  expect(TcpSockets.setNoDelay).not.toHaveBeenCalled();
  expect(events).toEqual([]);
});
