import axios from 'axios';
import { PinMismatchError } from '../../src/utils';
import {
  startTcpEchoServer,
  startTlsEchoServer,
} from '../support/echo-servers';
import { selectRoute } from '../support/routing';
import { createTestPhone } from '../support/test-phone';

const OTHER_PIN = Buffer.alloc(32).toString('base64');
const SILENT_PORT = 1;

let phone;
let controls;

beforeEach(() => {
  ({ phone, controls } = createTestPhone({
    resolveRoute: endpoint =>
      endpoint.port === SILENT_PORT ? 'timeout' : endpoint,
  }));
});

afterEach(() => controls.dispose());

describe('selectRoute', () => {
  test.each([
    ['127.0.0.1', { host: '127.0.0.1', port: 22 }],
    ['::1', { host: '::1', port: 22 }],
    ['10.0.0.5', 'noRoute'],
    ['0.0.0.0', 'noRoute'],
    ['127.0.0.1.example', 'unknownHost'],
  ])('routes %s to %j by default', (host, expected) => {
    expect(selectRoute({ host, port: 22 }, {})).toEqual(expected);
  });

  test('refuses a mapping that leaves loopback', () => {
    const resolveRoute = () => ({ host: '10.0.0.5', port: 22 });
    expect(selectRoute({ host: '127.0.0.1', port: 22 }, { resolveRoute })).toBe(
      'noRoute',
    );
  });
});

describe('pinned transport', () => {
  let server;

  function sendRequest(config = {}) {
    return axios.post(`https://127.0.0.1:${server.port}/`, 'héllo', {
      adapter: phone.transport.httpAdapter,
      ...config,
    });
  }

  function readFirstSocketEvent() {
    return new Promise(resolve =>
      phone.transport.openSocket(
        `wss://127.0.0.1:${server.port}/`,
        { 'X-Echo': 'hello' },
        { onOpen() {}, onMessage: resolve, onClose: () => resolve('closed') },
      ),
    );
  }

  beforeEach(async () => {
    server = await startTlsEchoServer();
    await phone.transport.setPins({ '127.0.0.1': server.pin });
  });

  afterEach(() => server.stop());

  test('resolves with the body for an error status', async () => {
    const response = await sendRequest({ headers: { 'X-Status': '403' } });
    expect(response).toMatchObject({ status: 403, data: 'héllo' });
  });

  test('reuses its connection', async () => {
    await sendRequest();
    await sendRequest();
    expect(server.getConnectionCount()).toBe(1);
  });

  test('sends no request over a pooled connection after the pin changes', async () => {
    await sendRequest();
    await phone.transport.setPins({ '127.0.0.1': OTHER_PIN });

    await expect(sendRequest()).rejects.toEqual(
      new PinMismatchError(server.pin),
    );
    expect(server.getRequestCount()).toBe(1);
  });

  test('cancels a request on a silent route', async () => {
    const request = axios.get(`https://127.0.0.1:${SILENT_PORT}/`, {
      adapter: phone.transport.httpAdapter,
      signal: AbortSignal.timeout(20),
    });
    await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
  });

  test('drops a connection whose request was just cancelled', async () => {
    const controller = new AbortController();
    const request = phone.transport.httpAdapter({
      url: `https://127.0.0.1:${SILENT_PORT}/`,
      signal: controller.signal,
    });

    controller.abort();
    controls.dropConnections();

    await expect(request).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    expect((await sendRequest()).status).toBe(200);
  });

  test('reconnects after its pooled connection is dropped', async () => {
    await sendRequest();
    controls.dropConnections();

    expect((await sendRequest()).status).toBe(200);
  });

  test('opens a socket with its headers', async () => {
    expect(await readFirstSocketEvent()).toBe('hello');
  });

  test('reports the close of a dropped socket', async () => {
    const outcome = await new Promise(resolve =>
      phone.transport.openSocket(
        `wss://127.0.0.1:${server.port}/`,
        {},
        {
          onOpen() {},
          onMessage: () => setTimeout(controls.dropConnections),
          onClose: () => resolve('closed'),
        },
      ),
    );
    expect(outcome).toBe('closed');
  });

  test('rejects a request that is dropped while it awaits its reply', async () => {
    await sendRequest();
    const request = phone.transport.httpAdapter({
      url: `https://127.0.0.1:${server.port}/`,
    });

    controls.dropConnections();

    await expect(request).rejects.toMatchObject({
      message: 'Connection dropped',
    });
  });

  test('closes a socket to an unpinned key before the upgrade request', async () => {
    await phone.transport.setPins({});
    expect(await readFirstSocketEvent()).toBe('closed');
    expect(server.getRequestCount()).toBe(0);
  });
});

describe('TCP adapter', () => {
  function exchangeText(port, connectTimeoutMs = 5000) {
    return new Promise(resolve => {
      const connection = phone.tcp.connect(
        { host: '127.0.0.1', port, connectTimeoutMs },
        {
          onConnect: () => connection.write(Buffer.from('ping')),
          onData: bytes => resolve(Buffer.from(bytes).toString()),
          onClose: resolve,
        },
      );
    });
  }

  test('exchanges bytes', async () => {
    const server = await startTcpEchoServer();
    expect(await exchangeText(server.port).finally(server.stop)).toBe('ping');
  });

  test('reports a closed port as refused', async () => {
    const server = await startTcpEchoServer();
    server.stop();
    expect(await exchangeText(server.port)).toBe('refused');
  });

  test('times out on a silent route', async () => {
    expect(await exchangeText(SILENT_PORT, 20)).toBe('timeout');
  });
});

describe('restartApp', () => {
  const ENCRYPTION_KEY = 'k'.repeat(32);

  test('keeps storage and secrets', async () => {
    phone.storage.open(ENCRYPTION_KEY).write('settings', 'saved');
    await phone.secrets.write('key', 'secret', 'whenUnlocked');

    const restarted = controls.restartApp().phone;

    expect(restarted.storage.open(ENCRYPTION_KEY).read('settings')).toBe(
      'saved',
    );
    expect(await restarted.secrets.read('key')).toBe('secret');
  });

  test('ignores later writes of the old process', () => {
    const oldStore = phone.storage.open(ENCRYPTION_KEY);
    const restarted = controls.restartApp();

    oldStore.write('settings', 'late');

    expect(restarted.controls.storage.getEntries()).toEqual({});
  });
});
