import {
  eraseStoredState,
  flushStorage,
  loadStoredState,
  selectHosts,
  selectIsLocked,
  settingsChanged,
  unpairDesktop,
} from '../../../src/redux';
import { generateFleet } from '../../desktop';
import { startPairedApp, stopTestApps } from '../../support/test-app';

afterEach(stopTestApps);

async function startStoredApp() {
  const app = await startPairedApp({
    data: generateFleet({ nodeCount: 250 }),
    faults: { noSocket: true },
  });
  app.server.setFaults({ offline: true });
  await app.dispatch(flushStorage());
  return app;
}

test('a restart restores the cache exactly', async () => {
  const app = await startStoredApp();
  const cache = app.getCache();

  await app.killAndRelaunch();

  expect(app.getCache()).toEqual(cache);
});

test.each(['cache', 'cache/1'])(
  'a corrupt "%s" entry drops the cache and keeps the pairing',
  async key => {
    const app = await startStoredApp();

    app.controls.storage.setEntry(key, '{"cut');
    await app.killAndRelaunch();

    expect(app.getCache().nodes.rows).toEqual([]);
    expect(selectHosts(app.getState())).toHaveLength(1);
  },
);

test.each([
  ['storage reads fail', controls => controls.storage.setFailures(['read'])],
  ['the keychain fails', controls => controls.secrets.setFailures(['read'])],
  ['the store opens empty', controls => controls.storage.clearEntries()],
  ['the encryption key is gone', controls => controls.secrets.clearItems()],
  [
    'the pairings are corrupt',
    controls => controls.storage.setEntry('pairings', '{"hosts":'),
  ],
  [
    'the settings have a later version',
    controls =>
      controls.storage.setEntry(
        'settings',
        '{"_persist":{"version":99,"rehydrated":true}}',
      ),
  ],
])(
  'when %s, the app stays locked and writes nothing',
  async (_, injectFault) => {
    const app = await startStoredApp();

    injectFault(app.controls);
    await app.killAndRelaunch();
    await app.dispatch(flushStorage());

    expect(app.getState().session.startup).toBe('failed');
    expect(selectIsLocked(app.getState())).toBe(true);
    expect(app.controls.storage.listWrites()).toEqual([]);
  },
);

test('Retry after a failed read restores the pairing', async () => {
  const app = await startStoredApp();
  app.controls.storage.setFailures(['read']);
  await app.killAndRelaunch();

  app.controls.storage.setFailures([]);
  await app.dispatch(loadStoredState());

  expect(selectHosts(app.getState())).toHaveLength(1);
});

test('Erase after a failed read starts a new install without the old secrets', async () => {
  const app = await startStoredApp();
  app.controls.storage.setEntry('pairings', '{');
  await app.killAndRelaunch();

  await app.dispatch(eraseStoredState());

  expect(app.getState().session.startup).toBe('ready');
  expect(Object.keys(app.controls.secrets.getItems())).toEqual(['storage-key']);
});

test('a failed write is reported', async () => {
  const app = await startStoredApp();
  app.controls.storage.setFailures(['write']);

  app.dispatch(settingsChanged({ theme: 'light' }));

  expect(await app.dispatch(flushStorage())).toBe(false);
  expect(app.getState().session.hasUnsavedChanges).toBe(true);
});

test('a failed write is repeated at the next flush', async () => {
  const app = await startStoredApp();
  app.controls.storage.setFailures(['write']);
  app.dispatch(settingsChanged({ theme: 'light' }));
  await app.dispatch(flushStorage());

  app.controls.storage.setFailures([]);
  await app.restart();

  expect(app.getState().settings.theme).toBe('light');
});

test('a cache that outlived its pairing in storage is removed at the next launch', async () => {
  const app = await startStoredApp();
  const cacheEntries = Object.entries(app.controls.storage.getEntries()).filter(
    ([key]) => key.startsWith('cache'),
  );
  await app.dispatch(unpairDesktop(app.hostId));
  cacheEntries.forEach(entry => app.controls.storage.setEntry(...entry));

  await app.killAndRelaunch();

  expect(app.getState().cache.byHostId).toEqual({});
});

test('Retry recovers when the first write of a new install failed', async () => {
  const app = await startStoredApp();
  app.phone.storage.erase();
  app.controls.storage.setFailures(['write']);
  await app.killAndRelaunch();

  app.controls.storage.setFailures([]);
  await app.dispatch(loadStoredState());

  expect(app.getState().session.startup).toBe('ready');
});
