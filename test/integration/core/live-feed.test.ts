import { buildNode } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';
import { waitUntil } from '../../support/wait-until';

afterEach(stopTestApps);

const data = { nodes: [buildNode({ id: 'nas' })] };

const getHealth = app => app.getCache().nodes.rows[0].health;

test('a frame updates a row without a request', async () => {
  const app = await startPairedApp({ data });
  app.controls.traffic.clearLog();

  app.desktop.updateRow('nodes', 'nas', { health: 'warning' });
  await waitUntil(() => getHealth(app) === 'warning');

  expect(app.controls.traffic.listRequests()).toEqual([]);
});

test('a reconnect catches up on changes made while the socket was closed', async () => {
  const app = await startPairedApp({ data });
  app.server.setFaults({ offline: true });
  await waitUntil(() => app.getConnection().failure === 'unreachable');

  app.desktop.updateRow('nodes', 'nas', { health: 'warning' });
  app.server.setFaults({ offline: false });
  await waitUntil(() => getHealth(app) === 'warning');

  expect(app.getConnection().isLive).toBe(true);
});

test('a heartbeat with a higher revision recovers a dropped frame', async () => {
  const app = await startPairedApp({
    data,
    heartbeatIntervalMs: 50,
    faults: { dropFrames: true },
  });

  app.desktop.updateRow('nodes', 'nas', { health: 'warning' });
  await waitUntil(() => getHealth(app) === 'warning');

  expect(app.controls.traffic.listSocketUrls()).toHaveLength(1);
});

test('the socket is closed in the background', async () => {
  const app = await startPairedApp();

  app.controls.lifecycle.enterBackground();
  await waitUntil(() => app.desktop.getSubscriberCount() === 0);

  expect(app.getConnection().isLive).toBe(false);
});

test('returning to the foreground opens one new socket', async () => {
  const app = await startPairedApp();
  app.controls.traffic.clearLog();

  app.controls.lifecycle.suspendFor(1000);
  await waitUntil(() => app.getConnection().isLive);

  expect(app.controls.traffic.listSocketUrls()).toHaveLength(1);
});
