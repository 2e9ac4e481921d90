import ipaddr from 'ipaddr.js';
import { DISCOVERY_TYPES } from '../../src/constants';
import {
  isLoopbackHost,
  type Endpoint,
  type Route,
} from '../../test/support/routing';
import { createEmitter } from '../../test/support/simulated/emitter';
import type { NetworkView } from '../bridge/protocol';
import type { Demo } from '../demo';
import { buildSnapshot, listLocations } from './locations';

const INITIAL_LOCATION_ID = 'studio';

/** Decides which demo addresses the phone reaches from its current location. */
export function createSimulatedNetwork(demo: Demo) {
  const locations = listLocations(demo.sites);
  const changes = createEmitter();
  const routeOverrides = new Map<string, Route>();
  let location = findLocation(INITIAL_LOCATION_ID);
  let isMeshEnabled = false;

  function findLocation(locationId: string) {
    const match = locations.find(({ id }) => id === locationId);
    if (!match) {
      const expectedIds = locations.map(({ id }) => id).join(', ');
      throw new Error(
        `Unknown locationId "${locationId}"; expected one of ${expectedIds}`,
      );
    }
    return match;
  }

  function resolveRoute({ host, port }: Endpoint): Route {
    const override = routeOverrides.get(`${host}:${port}`);
    if (override || isLoopbackHost(host)) {
      return override ?? { host, port };
    }
    if (location.transport === 'none') {
      return 'noRoute';
    }
    const resolution = demo.resolveAddress(host, port, {
      siteId: location.id,
      isMeshOn: isMeshEnabled,
    });
    if (resolution === 'silent') {
      return ipaddr.isValid(host) ? 'timeout' : 'unknownHost';
    }
    return resolution === 'refused'
      ? resolution
      : { host: '127.0.0.1', port: resolution };
  }

  return {
    allowNonLoopback: false,
    resolveRoute,
    subscribe: changes.subscribe,
    getView: (): NetworkView => ({
      snapshots: {
        ios: buildSnapshot(location, isMeshEnabled, 'ios'),
        android: buildSnapshot(location, isMeshEnabled, 'android'),
      },
      services: Object.fromEntries(
        DISCOVERY_TYPES.map(type => [
          type,
          demo.getServices(location.id, type),
        ]),
      ),
    }),
    getStatus: () => ({ locations, locationId: location.id, isMeshEnabled }),
    notifyChange: changes.emit,
    setLocation(locationId: string) {
      location = findLocation(locationId);
      changes.emit();
    },
    setMeshEnabled(isEnabled: boolean) {
      isMeshEnabled = isEnabled;
      changes.emit();
    },
    /** Routes `host` and `port` to a loopback port or a failure, from every location. */
    mapAddress(
      host: string,
      port: number,
      target: number | Exclude<Route, Endpoint>,
    ) {
      const route =
        typeof target === 'number'
          ? { host: '127.0.0.1', port: target }
          : target;
      routeOverrides.set(`${host}:${port}`, route);
    },
  };
}
