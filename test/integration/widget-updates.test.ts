import { settingsChanged, unpairDesktop, updateWidgets } from '../../src/redux';
import { buildMessage, buildNode, buildPlace, generateFleet } from '../desktop';
import {
  startPairedApp,
  startTestApp,
  stopTestApps,
} from '../support/test-app';
import { waitUntil } from '../support/wait-until';

afterEach(stopTestApps);

type PairedApp = Awaited<ReturnType<typeof startPairedApp>>;

async function startAppWithWidgets() {
  const app = await startPairedApp({
    data: {
      places: [buildPlace({ id: 'mill', name: 'Mill Street' })],
      nodes: [buildNode({ id: 'nas', placeId: 'mill' })],
    },
  });
  await waitUntil(() => app.controls.widgets.getFile()?.fleet.tone === 'ok');
  return app;
}

test('the first launch writes "Pair to see status"', async () => {
  const { controls } = await startTestApp();
  await waitUntil(() => controls.widgets.getReloadCount() > 0);
  expect(controls.widgets.getFile()?.fleet.headline).toBe('Pair to see status');
});

test.each<[string, (app: PairedApp) => unknown, object]>([
  [
    'a live change',
    app => app.desktop.updateRow('nodes', 'nas', { health: 'down' }),
    { fleet: { headline: '1 down' } },
  ],
  [
    'an unpair',
    app => app.dispatch(unpairDesktop(app.hostId)),
    { fleet: { headline: 'Pair to see status' }, places: [] },
  ],
  [
    'a lapsed licence',
    app => app.server.setFaults({ licenceLapsed: true }),
    { fleet: { headline: 'Desktop licence required' }, places: [] },
  ],
  [
    'a language change',
    app => app.dispatch(settingsChanged({ language: 'es' })),
    { staleLabel: 'Desactualizado' },
  ],
  [
    'a place change',
    app =>
      app.dispatch(
        settingsChanged({ widgetHostId: app.hostId, widgetPlaceId: 'mill' }),
      ),
    { defaultPlace: { title: 'Mill Street' } },
  ],
])(
  'the file is rewritten after %s',
  async (_name, applyChange, expectedFile) => {
    const app = await startAppWithWidgets();
    const { widgets } = app.controls;
    const reloadCount = widgets.getReloadCount();
    await applyChange(app);
    await waitUntil(() => widgets.getReloadCount() > reloadCount);
    expect(widgets.getFile()).toMatchObject(expectedFile);
  },
);

test('a change that no widget shows reloads nothing', async () => {
  const app = await startAppWithWidgets();
  await app.dispatch(updateWidgets());
  const reloadCount = app.controls.widgets.getReloadCount();
  app.desktop.updateRow('nodes', 'nas', { name: 'Renamed' });
  app.desktop.addMessages([buildMessage()]);
  await waitUntil(() => app.getCache().messages.rows.length > 0);
  await app.dispatch(updateWidgets());
  expect(app.controls.widgets.getReloadCount()).toBe(reloadCount);
});

test('leaving the app writes a pending change without waiting for a timer', async () => {
  const app = await startAppWithWidgets();
  app.dispatch(
    settingsChanged({ widgetHostId: app.hostId, widgetPlaceId: 'mill' }),
  );
  app.controls.lifecycle.enterBackground();
  await new Promise(resolve => setImmediate(() => resolve(null)));
  expect(app.controls.widgets.getFile()?.defaultPlace.title).toBe(
    'Mill Street',
  );
});

test('the same content is written again after a failed write', async () => {
  const app = await startTestApp();
  app.controls.widgets.setWriteFailing(true);
  await app.dispatch(updateWidgets());
  app.controls.widgets.setWriteFailing(false);
  await app.dispatch(updateWidgets());
  expect(app.controls.widgets.getReloadCount()).toBe(1);
});

test('a restart does not turn a silent desktop green again', async () => {
  const app = await startAppWithWidgets();
  app.server.setFaults({ offline: true });
  await waitUntil(
    () => app.controls.widgets.getFile()?.fleet.headline === 'No contact',
  );
  app.controls.lifecycle.setNextLaunchState('background');
  await app.restart();
  const writeFile = jest.spyOn(app.phone.widgets, 'writeFile');
  await app.controls.background.runTask();
  expect(app.controls.widgets.getWriteCount()).toBe(1);
  expect(writeFile.mock.calls[0]![0]).not.toContain('"ok"');
});

test('the file holds no address or secret', async () => {
  const app = await startPairedApp({ data: generateFleet({ nodeCount: 300 }) });
  await app.dispatch(updateWidgets());
  const json = app.controls.widgets.getFileJson();
  const [host] = app.getState().pairings.hosts;
  expect(app.controls.widgets.getFile()?.places).not.toEqual([]);
  expect(json).not.toMatch(/\d+\.\d+\.\d+\.\d+|https:/);
  expect(json).not.toContain(host!.certPinSha256);
  expect(json).not.toContain(host!.deviceKeyId);
});
