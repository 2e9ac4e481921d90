import {
  startTcpEchoServer,
  startTlsEchoServer,
} from '../support/echo-servers';
import { expect, test } from './support';

const MEGABYTE = 1_000_000;

/** Posts `characterCount` two-byte characters from the page, and reports the outcome. */
function postFromPage(page, { port, pin }, characterCount) {
  return page.evaluate(
    async request => {
      const { transport } = window.previewApp.phone;
      const data = 'é'.repeat(request.characterCount);
      await transport.setPins({ '127.0.0.1': request.pin });
      return transport
        .httpAdapter({
          method: 'POST',
          url: `https://127.0.0.1:${request.port}/`,
          data,
        })
        .then(
          response => ({ isEchoed: response.data === data }),
          error => ({ name: error.name, presentedPin: error.presentedPin }),
        );
    },
    { port, pin, characterCount },
  );
}

/** Opens a TCP connection from the page, and returns a reader of its latest event. */
async function connectFromPage(page, host, port) {
  const events = await page.evaluateHandle(
    target => {
      const received = [];
      window.previewApp.phone.tcp.connect(target, {
        onConnect: () => received.push('connected'),
        onClose: failure => received.push(failure),
      });
      return received;
    },
    { host, port, connectTimeoutMs: 2000 },
  );
  return () => events.evaluate(received => received.at(-1));
}

test('carries a 20 MB reply intact', async ({ page, openApp }) => {
  await openApp();
  const server = await startTlsEchoServer();

  const outcome = await postFromPage(page, server, 10 * MEGABYTE).finally(
    server.stop,
  );

  expect(outcome).toEqual({ isEchoed: true });
});

test('reports a pin mismatch without sending the request', async ({
  page,
  openApp,
}) => {
  await openApp();
  const server = await startTlsEchoServer();

  const outcome = await postFromPage(
    page,
    { port: server.port, pin: 'other' },
    1,
  ).finally(server.stop);

  expect(outcome).toEqual({
    name: 'PinMismatchError',
    presentedPin: server.pin,
  });
  expect(server.getRequestCount()).toBe(0);
});

test('carries 100 MB over TCP', async ({ page, openApp }) => {
  await openApp();
  const server = await startTcpEchoServer();

  const receivedByteCount = await page
    .evaluate(
      ({ port, chunkSize, totalSize }) =>
        new Promise(resolve => {
          let byteCount = 0;
          const connection = window.previewApp.phone.tcp.connect(
            { host: '127.0.0.1', port, connectTimeoutMs: 2000 },
            {
              onConnect: () => connection.write(new Uint8Array(chunkSize)),
              onData(bytes) {
                byteCount += bytes.length;
                if (byteCount >= totalSize) {
                  resolve(byteCount);
                } else if (byteCount % chunkSize === 0) {
                  connection.write(new Uint8Array(chunkSize));
                }
              },
              onClose: () => resolve(byteCount),
            },
          );
        }),
      { port: server.port, chunkSize: MEGABYTE, totalSize: 100 * MEGABYTE },
    )
    .finally(server.stop);

  expect(receivedByteCount).toBe(100 * MEGABYTE);
});

test('leaving a site drops its LAN connections and keeps mesh ones', async ({
  page,
  openApp,
}) => {
  const app = await openApp();
  app.setMeshEnabled(true);
  const readLanEvent = await connectFromPage(page, '192.168.10.21', 22);
  const readMeshEvent = await connectFromPage(page, '100.84.10.21', 22);
  await expect.poll(readLanEvent).toBe('connected');
  await expect.poll(readMeshEvent).toBe('connected');

  app.setLocation('cafe');

  await expect.poll(readLanEvent).toBe('other');
  expect(await readMeshEvent()).toBe('connected');
});

test('a LAN address has no route while local-network access is denied', async ({
  page,
  openApp,
}) => {
  await openApp({ phone: { isLocalNetworkAllowed: false } });

  await expect
    .poll(await connectFromPage(page, '192.168.10.21', 22))
    .toBe('noRoute');
});
