import type {
  BrowseHandlers,
  DiscoveryAdapter,
  NetworkAdapter,
  NetworkSnapshot,
  ResolvedService,
} from '../../../src/types';
import { createEmitter } from './emitter';
import type { PhoneState, SimulationContext } from './phone-state';

export function simulateNetwork({ state, updateState }: SimulationContext) {
  const changes = createEmitter();

  const adapter: NetworkAdapter = {
    /** Both platforms withhold the Wi-Fi name without the precise location permission. */
    async readSnapshot() {
      if (
        state.network.wifiName === null ||
        state.permissions.location === 'granted'
      ) {
        return state.network;
      }
      const wifiName = state.platform === 'android' ? '<unknown ssid>' : null;
      return { ...state.network, wifiName };
    },
    subscribe: changes.subscribe,
  };

  const controls = {
    getSnapshot: () => state.network,
    setSnapshot(network: NetworkSnapshot) {
      updateState({ network });
      changes.emit();
    },
  };

  return { adapter, controls };
}

export function simulateDiscovery({ state, updateState }: SimulationContext) {
  const browses = new Set<{ serviceType: string; handlers: BrowseHandlers }>();

  const adapter: DiscoveryAdapter = {
    browse(serviceType, handlers) {
      const browse = { serviceType, handlers };
      const answerTimer = setTimeout(() => {
        if (state.isLocalNetworkAllowed) {
          state.services[serviceType]?.forEach(service =>
            handlers.onService(service),
          );
        } else {
          handlers.onError('denied');
        }
      }, 0);
      browses.add(browse);
      return () => {
        clearTimeout(answerTimer);
        browses.delete(browse);
      };
    },
  };

  const controls = {
    /** The services that answer each later browse, by DNS-SD type. */
    setServices: (services: PhoneState['services']) =>
      updateState({ services }),
    /** Reports `service` to the running browses of `serviceType`. */
    announceService(serviceType: string, service: ResolvedService) {
      [...browses]
        .filter(browse => browse.serviceType === serviceType)
        .forEach(({ handlers }) => handlers.onService(service));
    },
    failBrowses(reason: 'denied' | 'failed') {
      [...browses].forEach(({ handlers }) => handlers.onError(reason));
    },
    listActiveTypes: () => [...browses].map(({ serviceType }) => serviceType),
  };

  return { adapter, controls };
}
