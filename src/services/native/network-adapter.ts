import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import LanwardNative, { type NativeInterfaceAddress } from 'lanward-native';
import type {
  InterfaceAddress,
  NetworkAdapter,
  NetworkTransport,
} from '../../types';

const NAMED_TRANSPORTS = ['wifi', 'cellular', 'ethernet', 'vpn'] as const;

function toTransport(type: string): NetworkTransport {
  return NAMED_TRANSPORTS.find(transport => transport === type) ?? 'other';
}

function toInterfaceAddress(entry: NativeInterfaceAddress): InterfaceAddress {
  return {
    ...entry,
    address: entry.address.replace(/%.*/, ''),
    transport: toTransport(entry.transport),
  };
}

function getWifiName(state: NetInfoState): string | null {
  return (state.type === 'wifi' && state.details.ssid) || null;
}

/** Equal for two states of one network, whatever their signal strength or reachability. */
function getNetworkKey(state: NetInfoState): string {
  const hasAddress = state.type === 'wifi' || state.type === 'ethernet';
  return JSON.stringify([
    state.type,
    getWifiName(state),
    hasAddress ? state.details.ipAddress : null,
  ]);
}

export function createNetworkAdapter(): NetworkAdapter {
  // Must precede the first use: by default netinfo polls a Google server every minute.
  NetInfo.configure({
    reachabilityShouldRun: () => false,
    shouldFetchWiFiSSID: true,
  });

  return {
    async readSnapshot() {
      // Wi-Fi is read separately, because a Wi-Fi without an uplink is not the default route.
      const [defaultRoute, wifi, addresses] = await Promise.all([
        NetInfo.refresh(),
        NetInfo.fetch('wifi'),
        LanwardNative.getInterfaceAddresses(),
      ]);
      return {
        transport:
          defaultRoute.type === 'none'
            ? 'none'
            : toTransport(defaultRoute.type),
        wifiName: getWifiName(wifi),
        interfaces: addresses.map(toInterfaceAddress),
      };
    },

    subscribe(onChange) {
      // netinfo also calls a listener on subscription and after every read.
      let previousKey: string | undefined;
      return NetInfo.addEventListener(state => {
        const key = getNetworkKey(state);
        const hasChanged = previousKey !== undefined && key !== previousKey;
        previousKey = key;
        if (hasChanged) {
          onChange();
        }
      });
    },
  };
}
