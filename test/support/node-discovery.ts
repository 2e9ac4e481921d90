import { Bonjour, type Service } from 'bonjour-service';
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
      const query = {
        type: serviceType.slice(1, serviceType.lastIndexOf('.')),
        protocol: serviceType.endsWith('._udp') ? 'udp' : 'tcp',
      } as const;
      const addressesByName = new Map<string, string[]>();

      function reportService({ fqdn, host, port, txt, addresses }: Service) {
        // `service.name` ends at the first dot of the instance name.
        const name = fqdn.slice(0, -fqdnSuffix.length);
        // An answer omits the address records that the responder has just sent.
        if (addresses?.length) {
          addressesByName.set(name, addresses);
        }
        handlers.onService({
          name,
          host,
          port,
          addresses: addressesByName.get(name) ?? [],
          txt: txt ?? {},
        });
      }

      // A browser reports only the first answer of each service, so each query has its own.
      let browser = bonjour.find(query, reportService);
      const queryTimer = setInterval(() => {
        browser.stop();
        browser = bonjour.find(query, reportService);
      }, QUERY_INTERVAL_MS);

      return () => {
        clearInterval(queryTimer);
        browser.stop();
        bonjour.destroy();
      };
    },
  };
}
