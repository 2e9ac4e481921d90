import NetInfo from '@react-native-community/netinfo';
import uri from 'fast-uri';
import { MINUTE_MS } from '../../src/constants';
import { createRuntime, pairDesktop, selectIsReady } from '../../src/redux';
import { createNativePhone } from '../../src/services/native';
import { describePlatform } from './support/describe-platform';
import { mmkvFiles } from './support/fake-hybrid-objects';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent } from './support/native-events';
import { emitResponse, listHttpRequests } from './support/native-http';

const { RNBackgroundFetch, RNZeroconf, TcpSockets, WebSocketModule } =
  nativeModules;

const DESKTOP = {
  id: 'desktop-1',
  name: 'Office Mac',
  lanUrl: 'https://192.168.1.10:7443',
  meshUrl: 'https://100.87.1.2:7443',
  certPinSha256: 'ebVWLo/mVPlAeLES6KmLp5AfhTrmlb7X4OORC60ElmQ=',
};

/** Every destination that JavaScript passed to a native module that reaches the network. */
function listDestinations() {
  const urls = [
    ...listHttpRequests().map(({ url }) => url),
    ...WebSocketModule.connect.mock.calls.map(([url]) => url),
  ];
  return new Set([
    ...urls.map(url => uri.parse(url).host),
    ...TcpSockets.connect.mock.calls.map(([, host]) => host),
    ...RNZeroconf.scan.mock.calls.map(() => 'mDNS'),
    ...RNZeroconf.checkLocalNetworkAccess.mock.calls.map(() => 'mDNS'),
  ]);
}

/** Five minutes in the foreground, a network change, then a background refresh. */
async function simulateUsage() {
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  emitNativeEvent('netInfo.networkStatusDidChange', {
    type: 'cellular',
    isConnected: true,
    details: {},
  });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  emitNativeEvent('appStateDidChange', { app_state: 'background' });
  emitNativeEvent('fetch', { taskId: 'refresh', timeout: false });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(RNBackgroundFetch.finish).toHaveBeenCalledWith('refresh');
}

async function completePairing({ store }) {
  const { lanUrl, meshUrl, certPinSha256 } = DESKTOP;
  const failure = store.dispatch(
    pairDesktop({ lanUrl, meshUrl, certPinSha256, code: '48151623' }),
  );
  await jest.advanceTimersByTimeAsync(0);
  const envelope = {
    licenceActive: true,
    permissions: [],
    revision: 1,
    epoch: 'a',
    host: DESKTOP,
  };
  emitResponse(
    listHttpRequests().find(({ url }) => url.endsWith('/pair')),
    200,
    JSON.stringify(envelope),
  );
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(await failure).toBeNull();
}

let runtime;

beforeEach(async () => {
  // React Native warns each time that a new runtime registers the headless task again.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.useFakeTimers();
  mmkvFiles.clear();
  emitNativeEvent('appStateDidChange', { app_state: 'active' });
  runtime = createRuntime({ phone: createNativePhone() });
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(selectIsReady(runtime.store.getState())).toBe(true);
});

afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

test('an unpaired phone contacts nothing', async () => {
  await simulateUsage();

  expect(listDestinations()).toEqual(new Set());
});

test("a paired phone contacts only its desktop's two addresses", async () => {
  await completePairing(runtime);

  await simulateUsage();

  expect(listDestinations()).toEqual(new Set(['192.168.1.10', '100.87.1.2']));
});

// Android reports reachability itself, so netinfo probes for it only on iOS.
describePlatform('ios', () => {
  test("with netinfo's default configuration, the phone would contact Google", async () => {
    NetInfo.configure({});

    await simulateUsage();

    expect(listDestinations()).toEqual(new Set(['clients3.google.com']));
  });
});
