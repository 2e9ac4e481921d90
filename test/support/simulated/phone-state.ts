import type {
  AuthenticationResult,
  DevicePermission,
  LifecycleState,
  LocalNotification,
  NetworkSnapshot,
  PermissionStatus,
  Phone,
  ResolvedService,
  SecretAccessibility,
} from '../../../src/types';

export type StorageOperation = 'open' | 'read' | 'write';
export type SecretsOperation = 'read' | 'write';

interface ScheduledNotification {
  notification: LocalNotification;
  wallTimeMs: number;
}

/** The JSON-serialisable device state that outlives an app process. */
export interface PhoneState {
  platform: Phone['platform'];
  deviceName: string;
  languageTags: string[];
  uses24HourClock: boolean;
  /** The lifecycle state in which the next app process starts. */
  launchState: LifecycleState;
  /** The link that starts the next app process. */
  initialUrl: string | null;
  network: NetworkSnapshot;
  /** Keyed by DNS-SD type, such as `_ssh._tcp`. */
  services: Record<string, ResolvedService[]>;
  permissions: Record<DevicePermission, PermissionStatus>;
  permissionAnswers: Record<DevicePermission, PermissionStatus>;
  isLocalNetworkAllowed: boolean;
  defaultAuthenticationResult: AuthenticationResult | 'pending';
  queuedAuthenticationResults: (AuthenticationResult | 'pending')[];
  wallClockOffsetMs: number;
  elapsedOffsetMs: number;
  secrets: Record<
    string,
    { value: string; accessibility: SecretAccessibility }
  >;
  failingSecretsOperations: SecretsOperation[];
  isDeviceLocked: boolean;
  /** Null while no store exists. */
  storageEncryptionKey: string | null;
  failingStorageOperations: StorageOperation[];
  displayedNotifications: LocalNotification[];
  scheduledNotifications: ScheduledNotification[];
  undeliveredPressUrls: string[];
  widgetFileJson: string | null;
  clipboardText: string;
}

export interface PhoneSettings extends Partial<
  Pick<
    PhoneState,
    | 'platform'
    | 'deviceName'
    | 'languageTags'
    | 'uses24HourClock'
    | 'launchState'
    | 'initialUrl'
    | 'network'
    | 'services'
    | 'isLocalNetworkAllowed'
  >
> {
  permissions?: Partial<PhoneState['permissions']>;
}

export interface SimulationContext {
  state: PhoneState;
  /** Called after every change that a control can observe. */
  notifyChange(): void;
  updateState(changes: Partial<PhoneState>): void;
}

const DEFAULT_NETWORK: NetworkSnapshot = {
  transport: 'wifi',
  wifiName: 'Test Wi-Fi',
  interfaces: [
    {
      name: 'en0',
      address: '192.168.1.20',
      prefixLength: 24,
      transport: 'wifi',
    },
  ],
};

/** A fresh installation, whose user grants each permission and passes each prompt. */
export function createPhoneState(settings: PhoneSettings = {}): PhoneState {
  return {
    platform: settings.platform ?? 'ios',
    deviceName: settings.deviceName ?? 'Test phone',
    languageTags: settings.languageTags ?? ['en-GB'],
    uses24HourClock: settings.uses24HourClock ?? true,
    launchState: settings.launchState ?? 'active',
    initialUrl: settings.initialUrl ?? null,
    network: settings.network ?? DEFAULT_NETWORK,
    services: settings.services ?? {},
    permissions: {
      camera: 'requestable',
      location: 'requestable',
      notifications: 'requestable',
      ...settings.permissions,
    },
    permissionAnswers: {
      camera: 'granted',
      location: 'granted',
      notifications: 'granted',
    },
    isLocalNetworkAllowed: settings.isLocalNetworkAllowed ?? true,
    defaultAuthenticationResult: 'succeeded',
    queuedAuthenticationResults: [],
    wallClockOffsetMs: 0,
    elapsedOffsetMs: 0,
    secrets: {},
    failingSecretsOperations: [],
    isDeviceLocked: false,
    storageEncryptionKey: null,
    failingStorageOperations: [],
    displayedNotifications: [],
    scheduledNotifications: [],
    undeliveredPressUrls: [],
    widgetFileJson: null,
    clipboardText: '',
  };
}
