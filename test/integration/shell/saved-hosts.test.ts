import {
  deleteShellHost,
  saveShellHost,
  selectShellBlock,
  selectShellHosts,
  settingsChanged,
} from '../../../src/redux';
import { readShellSecret, writeShellSecret } from '../../../src/services';
import { buildShellHost } from '../../support/shell-hosts';
import {
  startPairedApp,
  startTestApp,
  stopTestApps,
} from '../../support/test-app';

const createSecret = password => ({ authType: 'password', password });

afterEach(stopTestApps);

describe('saved hosts', () => {
  let app;

  const saveHost = (fields, password) =>
    app.dispatch(
      saveShellHost(
        buildShellHost('nas', fields),
        password ? createSecret(password) : null,
      ),
    );

  const countSecrets = () =>
    Object.keys(app.controls.secrets.getItems()).filter(name =>
      name.startsWith('shell.'),
    ).length;

  /** Each host's label with its password. */
  const listLogins = () =>
    Promise.all(
      selectShellHosts(app.getState()).map(async host => {
        const secret = await readShellSecret(app.phone, host.secretRef);
        return [host.label, secret?.password];
      }),
    );

  beforeEach(async () => {
    app = await startTestApp();
    await saveHost({}, 'first-password');
  });

  test('survive the end of the process', async () => {
    await app.killAndRelaunch();

    expect(await listLogins()).toEqual([['nas', 'first-password']]);
  });

  test('keep the secret out of the store and its storage', () => {
    const storedText = JSON.stringify([
      app.getState(),
      app.controls.storage.getEntries(),
    ]);

    expect(storedText).toContain('192.168.10.21');
    expect(storedText).not.toContain('first-password');
  });

  test('keep the secret through an edit without a new one', async () => {
    await saveHost({ label: 'renamed' });

    expect(await listLogins()).toEqual([['renamed', 'first-password']]);
  });

  test('remove a replaced secret', async () => {
    await saveHost({}, 'second-password');

    expect(await listLogins()).toEqual([['nas', 'second-password']]);
    expect(countSecrets()).toBe(1);
  });

  test('stay whole when one form is saved twice at once', async () => {
    await Promise.all([
      saveHost({}, 'second-password'),
      saveHost({}, 'second-password'),
    ]);

    expect(await listLogins()).toEqual([['nas', 'second-password']]);
    expect(countSecrets()).toBe(1);
  });

  test('take their secret along when deleted', async () => {
    await app.dispatch(deleteShellHost('nas'));

    expect(await listLogins()).toEqual([]);
    expect(countSecrets()).toBe(0);
  });

  test('cannot be deleted while they serve as a jump host', async () => {
    await saveHost({ id: 'db', jumpHostId: 'nas' }, 'db-password');

    expect(await app.dispatch(deleteShellHost('nas'))).toBe('usedAsJumpHost');
    expect(await listLogins()).toHaveLength(2);
  });

  test('leave no secret without a host after a startup', async () => {
    await writeShellSecret(app.phone, 'shell.gone', createSecret('orphan'));

    await app.restart();

    expect(countSecrets()).toBe(1);
  });

  test('keep a whole login when an edit is stored but its rollback is not', async () => {
    const store = app.phone.storage.open(
      app.controls.secrets.getItems()['storage-key'].value,
    );
    const { write } = store;
    store.write = (key, value) => {
      if (!value.includes('renamed')) {
        throw new Error('The disk is full');
      }
      write(key, value);
    };
    app.dispatch(settingsChanged({ theme: 'light' }));

    await saveHost({ label: 'renamed' }, 'second-password');
    await app.killAndRelaunch();

    expect(await listLogins()).toEqual([['renamed', 'second-password']]);
  });

  describe.each([
    ['secrets', 'keychainFailed'],
    ['storage', 'storageFailed'],
  ])('with failing %s', (part, expectedFailure) => {
    test.each([
      ['an addition', () => saveHost({ id: 'db' }, 'db-password')],
      ['an edit', () => saveHost({ label: 'renamed' }, 'second-password')],
      ['a deletion', () => app.dispatch(deleteShellHost('nas'))],
    ])('%s is reported and changes nothing', async (_case, changeHosts) => {
      app.controls[part].setFailures(['write']);

      expect(await changeHosts()).toBe(expectedFailure);

      app.controls[part].setFailures([]);
      await app.killAndRelaunch();
      expect(await listLogins()).toEqual([['nas', 'first-password']]);
    });
  });
});

describe('access to the shell', () => {
  test('needs a paired desktop', async () => {
    const app = await startTestApp();

    expect(selectShellBlock(app.getState())).toBe('unpaired');
  });

  test.each([
    [null, ({ server }) => server.setFaults({ offline: true })],
    [
      'licenceInactive',
      ({ server }) => server.setFaults({ licenceLapsed: true }),
    ],
    ['forbidden', ({ desktop }) => desktop.setPermissions(['power'])],
    ['revoked', ({ desktop }) => desktop.revokeDevice()],
  ])(
    'has the block %s after a change on the desktop',
    async (expectedBlock, changeDesktop) => {
      const app = await startPairedApp();

      changeDesktop(app);
      await app.refresh();
      await app.restart();

      expect(selectShellBlock(app.getState())).toBe(expectedBlock);
    },
  );
});
