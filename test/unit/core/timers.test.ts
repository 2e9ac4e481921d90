import { startLiveFeed } from '../../../src/services';
import { createHttpSender } from '../../../src/services/desktop/http-exchange';
import { createPinLeases } from '../../../src/services/desktop/pin-leases';
import { requestByFirstRoute } from '../../../src/services/desktop/route-chooser';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Records when each request starts and is aborted. `onRequest` may report progress. */
function createSilentSender(onRequest = () => {}) {
  const events = [];
  const transport = {
    setPins: async () => {},
    httpAdapter: config =>
      new Promise((_, reject) => {
        events.push(['start', config.url, Date.now()]);
        config.signal.addEventListener('abort', () => {
          events.push(['abort', config.url, Date.now()]);
          reject(new Error('aborted'));
        });
        onRequest(config);
      }),
  };
  const sendHttp = createHttpSender(transport, createPinLeases(transport));
  const attemptRoute = (route, signal) =>
    sendHttp({
      baseUrl: route,
      path: '',
      pin: 'pin',
      method: 'GET',
      createHeaders: () => ({}),
      signal,
    });
  return { events, attemptRoute };
}

async function runUntilFailure(request) {
  const failure = request.catch(error => error.failure);
  await jest.runAllTimersAsync();
  return failure;
}

describe('route choice', () => {
  test.each([
    [false, 3000],
    [true, 100],
  ])(
    'with isHedged %s, the mesh attempt starts after %i ms',
    async (isHedged, expectedMs) => {
      const { events, attemptRoute } = createSilentSender();
      const { signal } = new AbortController();

      await runUntilFailure(
        requestByFirstRoute({
          routes: ['lan', 'mesh'],
          isHedged,
          signal,
          attemptRoute,
        }),
      );

      expect(events).toContainEqual(['start', 'mesh', expectedMs]);
    },
  );

  test('a reply that has begun gets 30 s in all', async () => {
    const { events, attemptRoute } = createSilentSender(config =>
      config.onDownloadProgress({ loaded: 1 }),
    );

    await runUntilFailure(attemptRoute('lan'));

    expect(events.at(-1)).toEqual(['abort', 'lan', 30_000]);
  });

  test('a reply that announces more than the limit is refused at once', async () => {
    const { attemptRoute } = createSilentSender(config =>
      config.onDownloadProgress({ loaded: 1, total: 2 ** 30 }),
    );

    expect(await runUntilFailure(attemptRoute('lan'))).toBe('replyTooLarge');
    expect(Date.now()).toBe(0);
  });
});

describe('the live feed', () => {
  function startFeed(randomByte) {
    const sockets = [];
    const client = {
      openSocket(handlers) {
        const socket = { ...handlers, openedAtMs: Date.now(), isClosed: false };
        sockets.push(socket);
        return () => {
          socket.isClosed = true;
        };
      },
    };
    const handlers = { onConnect() {}, onEnvelope() {}, onDisconnect() {} };
    startLiveFeed(client, { getRandomBytes: () => [randomByte] }, handlers);
    return sockets;
  }

  test.each([
    [0, [0, 500, 1500, 3500, 7500, 15_500, 30_500, 45_500]],
    [255, [0, 1000, 3000, 7000, 15_000, 31_000, 61_000, 91_000]],
  ])('backs off with the jitter byte %i', (randomByte, expectedTimesMs) => {
    const sockets = startFeed(randomByte);

    while (sockets.length < expectedTimesMs.length) {
      sockets.at(-1).onClose();
      jest.advanceTimersToNextTimer();
    }

    expect(sockets.map(socket => socket.openedAtMs)).toEqual(expectedTimesMs);
  });

  test.each([
    [24_999, false],
    [25_000, true],
  ])('after %i ms of silence, isClosed is %s', (silenceMs, expected) => {
    const [socket] = startFeed(0);
    socket.onOpen();

    jest.advanceTimersByTime(silenceMs);

    expect(socket.isClosed).toBe(expected);
  });

  test('closes a socket that sends a malformed frame', () => {
    const [socket] = startFeed(0);
    socket.onOpen();

    socket.onMessage('{"cut');

    expect(socket.isClosed).toBe(true);
  });
});
