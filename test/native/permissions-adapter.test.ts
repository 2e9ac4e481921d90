import { DeviceEventEmitter, Platform } from 'react-native';
import { createPermissionsAdapter } from '../../src/services/native/permissions-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';

const { RNCGeolocation, RNPermissions, RNZeroconf } = nativeModules;
const CAMERA = `${Platform.OS}.permission.CAMERA`;
const IOS_LOCATION = 'ios.permission.LOCATION_WHEN_IN_USE';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

function setNativeStatuses(statuses) {
  RNPermissions.check.mockImplementation(
    async name => statuses[name] ?? 'denied',
  );
}

function setLocationPromptResult(statuses) {
  RNCGeolocation.requestAuthorization.mockImplementationOnce(
    (onGranted, onDenied) => {
      setNativeStatuses(statuses);
      if (Object.values(statuses).includes('granted')) {
        onGranted();
      } else {
        onDenied({ code: 1, message: 'Location permission was not granted.' });
      }
    },
  );
}

let permissions;

beforeEach(() => {
  setNativeStatuses({});
  permissions = createPermissionsAdapter();
});

test.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('reads the camera status %s as %s', async (nativeStatus, expected) => {
  setNativeStatuses({ [CAMERA]: nativeStatus });

  expect(await permissions.check('camera')).toBe(expected);
});

test.each(['camera', 'notifications'])(
  'prompts for %s only on request',
  async permission => {
    expect(await permissions.check(permission)).toBe('requestable');
    expect(await permissions.request(permission)).toBe('granted');
  },
);

test("opens the app's page in system settings", async () => {
  await permissions.openSystemSettings();

  expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
});

test.each(['granted', 'unknown'])(
  'reads %s local network access as granted',
  async access => {
    RNZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce(access);

    expect(await permissions.requestLocalNetwork()).toBe('granted');
  },
);

test('leaves no listener after a local network check', async () => {
  await permissions.requestLocalNetwork();

  expect(DeviceEventEmitter.listenerCount('RNZeroconfResolved')).toBe(0);
});

describePlatform('ios', () => {
  test('reports denied local network access', async () => {
    RNZeroconf.checkLocalNetworkAccess.mockResolvedValueOnce('denied');

    expect(await permissions.requestLocalNetwork()).toBe('denied');
  });

  test.each(['granted', 'blocked'])(
    'reports a location prompt that ends as %s',
    async status => {
      setLocationPromptResult({ [IOS_LOCATION]: status });

      expect(await permissions.request('location')).toBe(status);
    },
  );

  test('reads reduced accuracy as approximate', async () => {
    setNativeStatuses({ [IOS_LOCATION]: 'granted' });
    RNPermissions.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.check('location')).toBe('approximate');
  });

  test('stops the location updates that a grant starts', async () => {
    setLocationPromptResult({ [IOS_LOCATION]: 'granted' });

    await permissions.request('location');

    expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  test('stops the location updates that a later grant in Settings starts', async () => {
    setLocationPromptResult({ [IOS_LOCATION]: 'blocked' });
    await permissions.request('location');
    setNativeStatuses({ [IOS_LOCATION]: 'granted' });

    await permissions.check('location');

    expect(RNCGeolocation.stopObserving).toHaveBeenCalledTimes(1);
  });

  test.each(['granted', 'blocked'])(
    'starts no location manager when already %s',
    async status => {
      setNativeStatuses({ [IOS_LOCATION]: status });

      expect(await permissions.request('location')).toBe(status);
      expect(RNCGeolocation.requestAuthorization).not.toHaveBeenCalled();
      expect(RNCGeolocation.startObserving).not.toHaveBeenCalled();
    },
  );
});

describePlatform('android', () => {
  test.each([
    ['granted', { [FINE_LOCATION]: 'granted', [COARSE_LOCATION]: 'granted' }],
    ['approximate', { [COARSE_LOCATION]: 'granted' }],
    ['blocked', {}],
  ])(
    'reports a location prompt that ends as %s, without reading the location',
    async (expected, statuses) => {
      setLocationPromptResult(statuses);

      expect(await permissions.request('location')).toBe(expected);
      expect(RNCGeolocation.startObserving).not.toHaveBeenCalled();
    },
  );
});
