import { once } from 'node:events';
import { get } from 'node:http';
import { text } from 'node:stream/consumers';
import { WebSocket } from 'ws';
import { BRIDGE_PATH } from '../../dev/bridge/protocol';
import { startEnvironment } from '../../dev/environment/start-environment';
import { API_PATH } from '../../dev/preview-api';
import { startPreviewServer } from '../../dev/server/preview-server';

const OTHER_ORIGIN = 'http://other.example';

let environment;
let server;
let token;

async function sendGet(path, headers = {}) {
  const [response] = await once(
    get(server.url + path, { headers }),
    'response',
  );
  return { status: response.statusCode, body: await text(response) };
}

function openBridge(options, bridgeToken = token) {
  return new WebSocket(
    `${server.url}${BRIDGE_PATH}?token=${bridgeToken}`,
    options,
  );
}

beforeAll(async () => {
  environment = await startEnvironment();
  server = await startPreviewServer({
    port: 0,
    backend: environment,
    phoneSettings: {},
    createPageHandler: () => (_request, response) => response.end('page'),
  });
  ({ token } = JSON.parse((await sendGet(`${API_PATH}/session`)).body));
});

afterAll(async () => {
  server.stop();
  await environment.stop();
});

describe('HTTP guards', () => {
  test.each([
    ['another Host', { Host: 'rebound.example' }],
    ['another Origin', { Origin: OTHER_ORIGIN }],
    ['an Origin on another loopback port', { Origin: 'http://127.0.0.1:1' }],
  ])('withholds the token from a request with %s', async (_name, headers) => {
    expect((await sendGet(`${API_PATH}/session`, headers)).status).toBe(403);
  });

  test('withholds the pairing code from a request without the token', async () => {
    expect((await sendGet(`${API_PATH}/status`)).status).toBe(401);
  });
});

describe('bridge guards', () => {
  test('accepts its own page', async () => {
    const [message] = await once(openBridge({ origin: server.url }), 'message');
    expect(JSON.parse(message).type).toBe('network');
  });

  test.each([
    ['no Origin', () => openBridge({})],
    ['another Origin', () => openBridge({ origin: OTHER_ORIGIN })],
    ['a wrong token', () => openBridge({ origin: server.url }, 'wrong')],
    [
      'a rebound Host',
      () =>
        openBridge({
          origin: OTHER_ORIGIN,
          headers: { Host: 'other.example' },
        }),
    ],
  ])('refuses an upgrade with %s', async (_name, openSocket) => {
    const [error] = await once(openSocket(), 'error');
    expect(error.message).toContain('403');
  });

  test.each([
    'not JSON',
    '{"type":"openChannel","channelId":1,"request":{}}',
    Buffer.alloc(1),
  ])('closes the socket after the malformed message %j', async message => {
    const socket = openBridge({ origin: server.url });
    await once(socket, 'open');
    socket.send(message);
    const [closeCode] = await once(socket, 'close');
    expect(closeCode).toBe(1007);
  });
});

describe('simulated network', () => {
  const LOOPBACK_LISTENER = { host: '127.0.0.1', port: expect.any(Number) };

  test.each([
    ['studio', false, '192.168.10.5', 7443, LOOPBACK_LISTENER],
    ['studio', false, 'studio-nas.local', 22, LOOPBACK_LISTENER],
    ['studio', false, '192.168.10.21', 9, 'refused'],
    ['studio', false, '10.0.0.5', 22, 'timeout'],
    ['studio', false, 'unknown.example', 443, 'unknownHost'],
    ['cafe', true, '192.168.10.5', 7443, 'timeout'],
    ['cafe', false, '100.84.10.5', 7443, 'timeout'],
    ['cafe', true, '100.84.10.5', 7443, LOOPBACK_LISTENER],
    ['offline', true, '100.84.10.5', 7443, 'noRoute'],
    ['cafe', false, '127.0.0.1', 8022, { host: '127.0.0.1', port: 8022 }],
  ])(
    'at %s with mesh %s, routes %s:%i',
    (locationId, isMeshEnabled, host, port, expected) => {
      environment.actions.setLocation(locationId);
      environment.actions.setMeshEnabled(isMeshEnabled);
      expect(environment.network.resolveRoute({ host, port })).toEqual(
        expected,
      );
    },
  );
});
