import { randomBytes } from 'node:crypto';
import { version as nitroVersion } from 'react-native-nitro-modules/package.json';
import { hybridObjects } from './fake-hybrid-objects';

const EVENT_EMITTER = { addListener() {}, removeListeners() {} };

const createAsyncMock = (value?: unknown) => jest.fn(async () => value);

const keychainItems = new Map();

const linking = {
  ...EVENT_EMITTER,
  getInitialURL: createAsyncMock(null),
  openURL: createAsyncMock(true),
  canOpenURL: createAsyncMock(true),
  sendIntent: createAsyncMock(),
};

let iosRequestCount = 0;

/** The native side of each library, by module name, as on a phone with a new installation. */
export const nativeModules = {
  ActionSheetManager: {
    showShareActionSheetWithOptions: jest.fn((_options, _onError, onDone) =>
      onDone(false, null),
    ),
  },
  AppState: {
    ...EVENT_EMITTER,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  IntentAndroid: linking,
  LanwardNative: {
    getInterfaceAddresses: createAsyncMock([]),
    getElapsedMs: jest.fn(() => process.uptime() * 1000),
    getDeviceName: () => 'Test phone',
    prepareStorageDirectory: jest.fn(
      hybridObjects.MMKVPlatformContext.getBaseDirectory,
    ),
    setSwitcherCoverEnabled: jest.fn(),
    reloadWidgets: createAsyncMock(),
  },
  LinkingManager: linking,
  Networking: {
    ...EVENT_EMITTER,
    // iOS assigns the request id and passes it to a callback; Android receives it.
    sendRequest: jest.fn((_query, onCreated) => {
      if (typeof onCreated === 'function') {
        iosRequestCount += 1;
        onCreated(iosRequestCount);
        return iosRequestCount;
      }
    }),
    abortRequest: jest.fn(),
  },
  NitroModules: {
    install() {
      globalThis.NitroModulesProxy = {
        version: nitroVersion,
        createHybridObject: name => hybridObjects[name],
      };
    },
  },
  NotifeeApiModule: {
    ...EVENT_EMITTER,
    ANDROID_API_LEVEL: 36,
    createChannels: createAsyncMock(),
    displayNotification: createAsyncMock(),
    createTriggerNotification: createAsyncMock(),
    getDisplayedNotifications: createAsyncMock([]),
    getTriggerNotificationIds: createAsyncMock([]),
    getInitialNotification: createAsyncMock(null),
    cancelNotification: createAsyncMock(),
    cancelAllNotificationsWithIds: createAsyncMock(),
  },
  PlatformConstants: {
    getConstants: () => ({
      Version: 36,
      osVersion: '26.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 3 },
    }),
  },
  ReactNativeBiometrics: {
    isSensorAvailable: createAsyncMock({ available: true }),
    simplePrompt: createAsyncMock({ success: true }),
  },
  ReactNativeFs: {
    getConstants: () => ({ DocumentDirectoryPath: '/data' }),
    pathForGroup: jest.fn(async groupId => `/groups/${groupId}`),
    writeFile: createAsyncMock(),
    moveFile: createAsyncMock(),
  },
  RNBackgroundFetch: {
    ...EVENT_EMITTER,
    configure: createAsyncMock(2),
    status: createAsyncMock(2),
    finish: jest.fn(),
  },
  RNBootSplash: { hide: createAsyncMock() },
  RNCClipboard: {
    ...EVENT_EMITTER,
    getString: createAsyncMock(''),
    setString: jest.fn(),
  },
  RNCGeolocation: {
    ...EVENT_EMITTER,
    setConfiguration: jest.fn(),
    requestAuthorization: jest.fn(),
    startObserving: jest.fn(),
    stopObserving: jest.fn(),
  },
  RNCNetInfo: {
    ...EVENT_EMITTER,
    configure: jest.fn(),
    getCurrentState: createAsyncMock({
      type: 'wifi',
      isConnected: true,
      details: {},
    }),
  },
  RNCWebViewModule: { shouldStartLoadWithLockIdentifier: jest.fn() },
  RNGetRandomValues: {
    getRandomBase64: jest.fn(length => randomBytes(length).toString('base64')),
  },
  RNHapticFeedback: { trigger: jest.fn() },
  RNKeychainManager: {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(
      async ({ service }, username, password) => {
        keychainItems.set(service, { service, username, password });
        return { service, storage: 'keychain' };
      },
    ),
    getGenericPasswordForOptions: jest.fn(
      async ({ service }) => keychainItems.get(service) ?? false,
    ),
    resetGenericPasswordForOptions: async ({ service }) =>
      keychainItems.delete(service),
    getAllGenericPasswordServices: async () => [...keychainItems.keys()],
  },
  RNLocalize: {
    getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]),
    uses24HourClock: jest.fn(() => true),
  },
  RNPermissions: {
    check: createAsyncMock('denied'),
    request: createAsyncMock('granted'),
    checkLocationAccuracy: createAsyncMock('full'),
    checkNotifications: createAsyncMock({ status: 'denied', settings: {} }),
    requestNotifications: createAsyncMock({ status: 'granted', settings: {} }),
    openSettings: createAsyncMock(),
  },
  RNZeroconf: {
    scan: jest.fn(),
    stop: jest.fn(),
    checkLocalNetworkAccess: createAsyncMock('granted'),
  },
  ShareModule: { share: createAsyncMock({ action: 'sharedAction' }) },
  SslPublicKeyPinning: { initialize: createAsyncMock() },
  TcpSockets: {
    ...EVENT_EMITTER,
    connect: jest.fn(),
    setNoDelay: jest.fn(),
    write: jest.fn(),
    end: jest.fn(),
    destroy: jest.fn(),
  },
  WebSocketModule: { ...EVENT_EMITTER, connect: jest.fn(), close: jest.fn() },
};
