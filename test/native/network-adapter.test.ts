import { Platform } from 'react-native';
import { createNetworkAdapter } from '../../src/services/native/network-adapter';
import { describePlatform } from './support/describe-platform';
import { nativeModules } from './support/fake-native-modules';
import { emitNativeEvent, flushPromises } from './support/native-events';

const { LanwardNative, RNCNetInfo } = nativeModules;
const OFFICE_WIFI = { ssid: 'Staff ', ipAddress: '192.168.1.20' };

function createNativeState(type, wifiDetails, requestedType = type) {
  const isDefaultRoute = type !== 'none' && requestedType === type;
  return {
    type: requestedType,
    details: requestedType === 'wifi' ? wifiDetails : {},
    ...Platform.select({
      ios: { isConnected: isDefaultRoute },
      android: {
        isConnected: type !== 'none',
        isInternetReachable: isDefaultRoute,
      },
    }),
  };
}

function setNativeNetwork(type, wifiDetails = {}) {
  RNCNetInfo.getCurrentState.mockImplementation(async requestedType =>
    createNativeState(type, wifiDetails, requestedType),
  );
}

function emitNetworkChange(type, wifiDetails = {}) {
  setNativeNetwork(type, wifiDetails);
  emitNativeEvent(
    'netInfo.networkStatusDidChange',
    createNativeState(type, wifiDetails),
  );
}

let network;

beforeEach(() => {
  setNativeNetwork('wifi', OFFICE_WIFI);
  network = createNetworkAdapter();
});

describe('readSnapshot', () => {
  test('returns the exact Wi-Fi name, and addresses without their zone', async () => {
    LanwardNative.getInterfaceAddresses.mockResolvedValueOnce([
      {
        name: 'en0',
        address: 'fe80::1%en0',
        prefixLength: 64,
        transport: 'wifi',
      },
    ]);

    expect(await network.readSnapshot()).toEqual({
      transport: 'wifi',
      wifiName: 'Staff ',
      interfaces: [
        {
          name: 'en0',
          address: 'fe80::1',
          prefixLength: 64,
          transport: 'wifi',
        },
      ],
    });
  });

  test.each([
    ['cellular', 'cellular'],
    ['vpn', 'vpn'],
    ['none', 'none'],
    ['bluetooth', 'other'],
    ['unknown', 'other'],
  ])(
    'reads a change to %s, which raised no event, as %s',
    async (type, transport) => {
      await network.readSnapshot();

      setNativeNetwork(type);

      expect(await network.readSnapshot()).toMatchObject({
        transport,
        wifiName: null,
      });
    },
  );

  test('names a Wi-Fi that is not the default route', async () => {
    setNativeNetwork('cellular', OFFICE_WIFI);

    expect(await network.readSnapshot()).toMatchObject({
      transport: 'cellular',
      wifiName: 'Staff ',
    });
  });

  describePlatform('ios', () => {
    test('enables the native lookup of the Wi-Fi name', () => {
      expect(RNCNetInfo.configure.mock.calls).toMatchObject([
        [{ shouldFetchWiFiSSID: true }],
      ]);
    });
  });
});

describe('subscribe', () => {
  async function subscribe() {
    const onChange = jest.fn();
    const unsubscribe = network.subscribe(onChange);
    await flushPromises();
    return { onChange, unsubscribe };
  }

  test('does not fire for the initial state or for a read', async () => {
    const { onChange } = await subscribe();

    await network.readSnapshot();

    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not fire for a change of signal strength', async () => {
    const { onChange } = await subscribe();

    emitNetworkChange('wifi', { ...OFFICE_WIFI, strength: 40 });

    expect(onChange).not.toHaveBeenCalled();
  });

  test.each([
    ['transport', 'cellular', {}],
    ['Wi-Fi name', 'wifi', { ...OFFICE_WIFI, ssid: 'Guest' }],
    ['address', 'wifi', { ...OFFICE_WIFI, ipAddress: '10.0.5.9' }],
  ])('fires once for a new %s', async (_name, type, wifiDetails) => {
    const { onChange } = await subscribe();

    emitNetworkChange(type, wifiDetails);
    await network.readSnapshot();

    expect(onChange).toHaveBeenCalledTimes(1);
  });

  test('does not fire after unsubscribing', async () => {
    const { onChange, unsubscribe } = await subscribe();

    unsubscribe();
    emitNetworkChange('none');

    expect(onChange).not.toHaveBeenCalled();
  });
});
