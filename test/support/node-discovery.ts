import { Bonjour } from 'bonjour-service';
import type { DiscoveryAdapter } from '../../src/types';
import type { RoutingOptions } from './routing';

// A responder repeats a multicast answer at most once a second (RFC 6762, section 6), so the
// first query of an immediate second browse can go unanswered.
const QUERY_INTERVAL_MS = 1100;

/** Multicast DNS leaves loopback, so every browse fails unless `allowNonLoopback` is set. */
export function createNodeDiscovery(
  options: Pick<RoutingOptions, 'allowNonLoopback'> = {},
): DiscoveryAdapter {
  return {
    browse(serviceType, handlers) {
      if (!options.allowNonLoopback) {
        const errorTimer = setTimeout(() => handlers.onError('failed'), 0);
        return () => clearTimeout(errorTimer);
      }

      const fqdnSuffix = `.${serviceType}.local`;
      const bonjour = new Bonjour({}, () => handlers.onError('failed'));
      const browser = bonjour.find(
        {
          type: serviceType.slice(1, serviceType.lastIndexOf('.')),
          protocol: serviceType.endsWith('._udp') ? 'udp' : 'tcp',
        },
        service =>
          handlers.onService({
            // `service.name` ends at the first dot of the instance name.
            name: service.fqdn.slice(0, -fqdnSuffix.length),
            host: service.host,
            port: service.port,
            addresses: service.addresses ?? [],
            txt: service.txt ?? {},
          }),
      );
      const queryTimer = setInterval(() => browser.update(), QUERY_INTERVAL_MS);

      return () => {
        clearInterval(queryTimer);
        browser.stop();
        bonjour.destroy();
      };
    },
  };
}
