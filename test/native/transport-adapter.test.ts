import { Axios } from 'axios';
import { Platform } from 'react-native';
import { transportAdapter } from '../../src/services/native/transport-adapter';
import { PinMismatchError } from '../../src/utils';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent, flushPromises } from './support/native-events';
import {
  emitCompletion,
  emitResponse,
  emitResponseChunk,
  emitResponseHeaders,
  listHttpRequests,
} from './support/native-http';

const { Networking, SslPublicKeyPinning, WebSocketModule } = nativeModules;
const PIN = 'ebVWLo/mVPlAeLES6KmLp5AfhTrmlb7X4OORC60E+mQ=';

test('setPins passes the whole set, with one pin per host', async () => {
  await transportAdapter.setPins({ '10.0.0.5': PIN, 'mac.local': PIN });

  expect(SslPublicKeyPinning.initialize).toHaveBeenCalledWith({
    '10.0.0.5': { publicKeyHashes: [PIN] },
    'mac.local': { publicKeyHashes: [PIN] },
  });
});

describe('httpAdapter', () => {
  async function startRequest(config = {}) {
    const response = new Axios({}).request({
      adapter: transportAdapter.httpAdapter,
      url: 'https://10.0.0.5:7443/fleet',
      ...config,
    });
    await flushPromises();
    return { response, request: listHttpRequests()[0] };
  }

  test('sends the URL, method, headers and body unchanged, without cookies', async () => {
    const url = 'https://[fd7a::1]:7443/incidents/a%27b/notes';
    const data = '{"text": " café "}';

    await startRequest({
      url,
      data,
      method: 'POST',
      headers: { 'X-Signature': PIN },
    });

    expect(listHttpRequests()).toMatchObject([
      {
        url,
        method: 'POST',
        headers: { 'x-signature': PIN },
        data: { string: data },
        withCredentials: false,
      },
    ]);
  });

  test('passes a numeric timeout, which the native module requires', async () => {
    const { request } = await startRequest();

    expect(request.timeout).toBe(0);
  });

  test.each([200, 302, 403, 500])(
    'resolves status %d with the body as text',
    async status => {
      const { response, request } = await startRequest();

      emitResponse(request, status, '{"revision":');

      expect(await response).toMatchObject({ status, data: '{"revision":' });
    },
  );

  test('reports the first chunk of the body without delay', async () => {
    const onDownloadProgress = jest.fn();
    const { request } = await startRequest({ onDownloadProgress });

    emitResponseHeaders(request, 200);
    emitResponseChunk(request, '{', 1);

    expect(request.incrementalUpdates).toBe(true);
    expect(onDownloadProgress).toHaveBeenCalledTimes(1);
  });

  test('reports the growing size of an unfinished body', async () => {
    const loadedSizes = [];
    const { request } = await startRequest({
      onDownloadProgress: ({ loaded }) => loadedSizes.push(loaded),
    });
    jest.useFakeTimers();

    emitResponseHeaders(request, 200);
    emitResponseChunk(request, 'a'.repeat(8192), 8192);
    emitResponseChunk(request, 'a'.repeat(8192), 16384);
    jest.runOnlyPendingTimers();
    jest.useRealTimers();

    expect(loadedSizes).toEqual([8192, 16384]);
  });

  test('rejects a refused key with the presented pin, while progress events are on', async () => {
    const { response, request } = await startRequest({
      onDownloadProgress() {},
    });
    const prefix = Platform.select({
      ios: '',
      android: 'java.security.cert.CertificateException: ',
    });

    emitCompletion(request, `${prefix}PIN_MISMATCH sha256/${PIN}`);

    await expect(response).rejects.toBeInstanceOf(PinMismatchError);
    await expect(response).rejects.toMatchObject({ presentedPin: PIN });
  });

  test('does not read a pin mismatch out of an interrupted body', async () => {
    const { response, request } = await startRequest();

    emitResponseHeaders(request, 200);
    emitResponseChunk(request, `PIN_MISMATCH sha256/${PIN}`, 64);
    emitCompletion(
      request,
      Platform.select({
        ios: 'The network connection was lost.',
        android: 'unexpected end of stream',
      }),
    );

    await expect(response).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  });

  test('aborts the native request when the signal fires', async () => {
    const controller = new AbortController();
    const { response, request } = await startRequest({
      signal: controller.signal,
    });

    controller.abort();

    await expect(response).rejects.toMatchObject({ code: 'ERR_CANCELED' });
    expect(Networking.abortRequest).toHaveBeenCalledWith(request.id);
  });
});

describe('openSocket', () => {
  const SOCKET_URL = 'wss://10.0.0.5:7443/live';
  const HEADERS = { 'X-Timestamp': '1800000000000' };

  function openSocket() {
    const events = [];
    const close = transportAdapter.openSocket(SOCKET_URL, HEADERS, {
      onOpen: () => events.push('open'),
      onMessage: text => events.push(text),
      onClose: () => events.push('close'),
    });
    return { events, close, id: WebSocketModule.connect.mock.lastCall[3] };
  }

  test('sends the headers with the upgrade', () => {
    const { id } = openSocket();

    expect(WebSocketModule.connect).toHaveBeenCalledWith(
      SOCKET_URL,
      null,
      { headers: HEADERS },
      id,
    );
  });

  test('reports text frames and ignores binary ones', () => {
    const { events, id } = openSocket();

    emitNativeEvent('websocketOpen', { id, protocol: '' });
    emitNativeEvent('websocketMessage', { id, type: 'binary', data: 'AAE=' });
    emitNativeEvent('websocketMessage', { id, type: 'text', data: '{}' });
    emitNativeEvent('websocketClosed', { id, code: 1000, reason: '' });

    expect(events).toEqual(['open', '{}', 'close']);
  });

  test('reports a failed handshake as one close', () => {
    const { events, id } = openSocket();

    emitNativeEvent('websocketFailed', { id, message: 'Connection refused' });
    emitNativeEvent('websocketClosed', { id, code: 0, reason: '' });

    expect(events).toEqual(['close']);
  });

  test('reports nothing after the caller closed', () => {
    const { events, close, id } = openSocket();

    close();
    emitNativeEvent('websocketOpen', { id, protocol: '' });
    emitNativeEvent('websocketMessage', { id, type: 'text', data: '{}' });
    emitNativeEvent('websocketClosed', { id, code: 1000, reason: '' });

    expect(events).toEqual([]);
  });

  test('closes a socket whose handshake completes after the caller closed', () => {
    const { close, id } = openSocket();
    close();
    WebSocketModule.close.mockClear();

    emitNativeEvent('websocketOpen', { id, protocol: '' });

    expect(WebSocketModule.close).toHaveBeenCalledWith(1000, '', id);
  });
});
