import Zeroconf, { type ZeroconfError } from 'react-native-zeroconf';
import type { DiscoveryAdapter } from '../../types';

/** `kDNSServiceErr_PolicyDenied` on iOS, and NsdManager's permission failure on Android. */
const DENIAL_CODES: ReadonlyArray<ZeroconfError['code']> = [-65570, 7];

export const discoveryAdapter: DiscoveryAdapter = {
  browse(serviceType, handlers) {
    const [type, protocol] = serviceType
      .split('.')
      .map(label => label.replace(/^_/, ''));
    // An instance runs one scan at a time.
    const zeroconf = new Zeroconf();

    zeroconf.on('resolved', ({ name, host, port, addresses, txt }) =>
      handlers.onService({ name, host, port, addresses, txt }),
    );
    zeroconf.on('error', error => {
      if (DENIAL_CODES.includes(error.code)) {
        handlers.onError('denied');
      } else if (error.serviceName === undefined) {
        // With a `serviceName`, one service did not resolve and the browse continues.
        handlers.onError('failed');
      }
    });
    zeroconf.scan({ type, protocol });

    return () => {
      zeroconf.removeDeviceListeners();
      zeroconf.stop();
    };
  },
};
