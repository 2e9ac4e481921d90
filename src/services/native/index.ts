import { Platform } from 'react-native';
import type { Phone } from '../../types';
import { backgroundAdapter } from './background-adapter';
import { biometricsAdapter } from './biometrics-adapter';
import { clipboardAdapter } from './clipboard-adapter';
import { clockAdapter } from './clock-adapter';
import { deviceAdapter } from './device-adapter';
import { discoveryAdapter } from './discovery-adapter';
import { hapticsAdapter } from './haptics-adapter';
import { lifecycleAdapter } from './lifecycle-adapter';
import { createLinksAdapter } from './links-adapter';
import { createNetworkAdapter } from './network-adapter';
import { createNotificationsAdapter } from './notifications-adapter';
import { OfflinePage } from './OfflinePage';
import { createPermissionsAdapter } from './permissions-adapter';
import { QrScanner } from './QrScanner';
import { screenAdapter } from './screen-adapter';
import { secretsAdapter } from './secrets-adapter';
import { sharingAdapter } from './sharing-adapter';
import { storageAdapter } from './storage-adapter';
import { tcpAdapter } from './tcp-adapter';
import { transportAdapter } from './transport-adapter';
import { createWidgetsAdapter } from './widgets-adapter';

/** Call it once, while the entry file loads: it registers process-wide handlers. */
export function createNativePhone(): Phone {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    device: deviceAdapter,
    transport: transportAdapter,
    tcp: tcpAdapter,
    network: createNetworkAdapter(),
    discovery: discoveryAdapter,
    secrets: secretsAdapter,
    storage: storageAdapter,
    clock: clockAdapter,
    lifecycle: lifecycleAdapter,
    permissions: createPermissionsAdapter(),
    biometrics: biometricsAdapter,
    links: createLinksAdapter(),
    haptics: hapticsAdapter,
    clipboard: clipboardAdapter,
    sharing: sharingAdapter,
    notifications: createNotificationsAdapter(),
    widgets: createWidgetsAdapter(),
    background: backgroundAdapter,
    screen: screenAdapter,
    views: { QrScanner, OfflinePage },
  };
}
