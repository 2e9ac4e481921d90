import {
  selectHosts,
  selectIsLocked,
  selectShellHosts,
  syncNotifications,
  updateWidgets,
} from '../../../src/redux';
import {
  deriveDeviceKey,
  loadDeviceKey,
  readShellSecret,
} from '../../../src/services';
import fixture from '../../fixtures/stored-by-1.0.json';
import { startTestApp, stopTestApps } from '../../support/test-app';

afterEach(stopTestApps);

/** Launches in the background, where the app contacts no desktop by itself. */
async function openFixture() {
  const app = await startTestApp({
    phone: { permissions: { notifications: 'granted' } },
  });
  const { phone, controls } = app;
  app.runtime.stop();
  phone.storage.erase();
  const store = phone.storage.open(fixture.keychain['storage-key'].value);
  Object.entries(fixture.storage).forEach(entry => store.write(...entry));
  for (const [name, item] of Object.entries(fixture.keychain)) {
    await phone.secrets.write(name, item.value, item.accessibility);
  }
  await Promise.all(fixture.notifications.map(phone.notifications.show));
  controls.clock.shiftWallClock(Date.parse(fixture.savedAt) - Date.now());
  controls.lifecycle.setNextLaunchState('background');
  await app.killAndRelaunch();
  return app;
}

/** Decodes the 1.0 format without the app's own reader. */
function parseFixtureSlice(key) {
  const slice = JSON.parse(fixture.storage[key], (name, value) =>
    name === 'rows'
      ? value.flatMap(id => JSON.parse(fixture.storage[`${key}/${id}`]))
      : value,
  );
  delete slice._persist;
  return slice;
}

function listFieldPaths(value, prefix = '') {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([name, field]) =>
        listFieldPaths(
          field,
          Array.isArray(value) ? prefix : `${prefix}.${name}`,
        ),
      )
    : [prefix];
}

const sliceKeys = Object.keys(fixture.storage).filter(key =>
  fixture.storage[key].includes('"_persist"'),
);

describe('the fixture', () => {
  test('has every slice that the app stores', async () => {
    const app = await startTestApp();

    const persistedKeys = Object.entries(app.getState())
      .filter(([, slice]) => '_persist' in slice)
      .map(([key]) => key);

    expect(new Set(sliceKeys)).toEqual(new Set(persistedKeys));
  });

  test.each(sliceKeys)('has no default value in "%s"', async key => {
    const initialSlice = (await startTestApp()).getState()[key];
    const fields = parseFixtureSlice(key);

    for (const [name, value] of Object.entries(fields)) {
      expect({ [name]: value }).not.toEqual({ [name]: initialSlice[name] });
    }
  });
});

describe('a phone upgraded from 1.0', () => {
  test('starts locked, with nothing in its log', async () => {
    const app = await openFixture();

    expect(app.getState().session.startup).toBe('ready');
    expect(selectIsLocked(app.getState())).toBe(true);
    expect(app.runtime.services.eventLog.listEntries()).toEqual([]);
  });

  test.each(sliceKeys)('keeps all of "%s"', async key => {
    const fields = parseFixtureSlice(key);

    expect((await openFixture()).getState()[key]).toMatchObject(fields);
  });

  test('keeps every keychain item', async () => {
    const app = await openFixture();

    expect(app.controls.secrets.getItems()).toEqual(fixture.keychain);
  });

  test('reads the key of its pairing', async () => {
    const app = await openFixture();
    const host = selectHosts(app.getState()).find(row => !row.pairingLoss);

    const { seed } = await loadDeviceKey(app.phone.secrets, host.deviceKeyId);

    expect(deriveDeviceKey(seed).id).toBe(host.deviceKeyId);
  });

  test('reads the secret of each saved host', async () => {
    const app = await openFixture();

    const secrets = await Promise.all(
      selectShellHosts(app.getState()).map(host =>
        readShellSecret(app.phone, host.secretRef),
      ),
    );

    expect(secrets).toMatchObject([
      { password: 'not-a-real-password' },
      { key: { privateKey: 'not a real key' } },
    ]);
  });

  test('neither repeats nor removes an announced alert', async () => {
    const app = await openFixture();

    await app.dispatch(syncNotifications());

    const { listHistory, listDisplayed } = app.controls.notifications;
    expect(listHistory()).toEqual([]);
    expect(listDisplayed()).toEqual(fixture.notifications);
  });

  test('has widgets that need no field which the old file lacks', async () => {
    const app = await openFixture();

    await app.dispatch(updateWidgets());

    const file = app.controls.widgets.getFile();
    expect(file.version).toBe(fixture.widgetFile.version);
    expect(listFieldPaths(fixture.widgetFile)).toEqual(
      expect.arrayContaining(listFieldPaths(file)),
    );
  });
});
