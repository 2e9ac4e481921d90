import type {
  DiscoveryAdapter,
  NetworkAdapter,
  PinnedTransport,
  TcpAdapter,
} from './phone-network';
import type {
  BackgroundAdapter,
  BiometricsAdapter,
  ClipboardAdapter,
  Clock,
  DeviceAdapter,
  HapticsAdapter,
  LifecycleAdapter,
  LinksAdapter,
  NotificationsAdapter,
  PermissionsAdapter,
  ScreenAdapter,
  SecretsAdapter,
  SharingAdapter,
  StorageAdapter,
  WidgetsAdapter,
} from './phone-system';
import type { PhoneViews } from './phone-views';

/**
 * Every device capability that the app uses. An entry point supplies one implementation.
 * Adapters only translate: limits, timeouts and retries belong to services.
 */
export interface Phone {
  platform: 'ios' | 'android';
  device: DeviceAdapter;
  transport: PinnedTransport;
  tcp: TcpAdapter;
  network: NetworkAdapter;
  discovery: DiscoveryAdapter;
  secrets: SecretsAdapter;
  storage: StorageAdapter;
  clock: Clock;
  lifecycle: LifecycleAdapter;
  permissions: PermissionsAdapter;
  biometrics: BiometricsAdapter;
  links: LinksAdapter;
  haptics: HapticsAdapter;
  clipboard: ClipboardAdapter;
  sharing: SharingAdapter;
  notifications: NotificationsAdapter;
  widgets: WidgetsAdapter;
  background: BackgroundAdapter;
  screen: ScreenAdapter;
  views: PhoneViews;
}
