import { createWidgetsAdapter } from '../../src/services/native/widgets-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';

const { LanwardNative, ReactNativeFs } = nativeModules;
const JSON_TEXT = '{"name":"Almacén"}';

const widgets = createWidgetsAdapter();
let operations;

beforeEach(() => {
  operations = [];
  ReactNativeFs.writeFile.mockImplementation(async (path, base64) => {
    operations.push(['write', path, Buffer.from(base64, 'base64').toString()]);
  });
  ReactNativeFs.moveFile.mockImplementation(async (source, destination) => {
    operations.push(['move', source, destination]);
  });
});

test('rejects a failed write without replacing the file', async () => {
  ReactNativeFs.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(widgets.writeFile(JSON_TEXT)).rejects.toThrow('ENOSPC');
  expect(operations).toEqual([]);
});

test('writes again after a failed write', async () => {
  ReactNativeFs.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));

  await Promise.allSettled([
    widgets.writeFile('{}'),
    widgets.writeFile(JSON_TEXT),
  ]);

  expect(operations[0][2]).toBe(JSON_TEXT);
});

test('reloads the widgets', async () => {
  await widgets.reload();

  expect(LanwardNative.reloadWidgets).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  test('writes UTF-8 into the App Group', async () => {
    await widgets.writeFile(JSON_TEXT);

    expect(operations).toEqual([
      ['write', '/groups/group.app.lanward/widgets.json', JSON_TEXT],
    ]);
  });
});

describePlatform('android', () => {
  test('renames each complete file before it starts the next', async () => {
    await Promise.all([widgets.writeFile('{}'), widgets.writeFile(JSON_TEXT)]);

    expect(operations).toEqual([
      ['write', '/data/widgets.json.tmp', '{}'],
      ['move', '/data/widgets.json.tmp', '/data/widgets.json'],
      ['write', '/data/widgets.json.tmp', JSON_TEXT],
      ['move', '/data/widgets.json.tmp', '/data/widgets.json'],
    ]);
  });
});
