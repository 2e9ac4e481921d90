import type { Severity } from './records';
import type { Unsubscribe } from './subscription';

export interface DeviceAdapter {
  /** The name that a desktop lists this phone under. */
  getName(): string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
  /** Cryptographically secure. */
  getRandomBytes(length: number): Uint8Array;
}

/** `afterFirstUnlock` secrets stay readable during a background refresh on a locked phone. */
export type SecretAccessibility = 'afterFirstUnlock' | 'whenUnlocked';

export interface SecretsAdapter {
  /** Resolves null for a missing item. A rejection says nothing about whether it exists. */
  read(name: string): Promise<string | null>;
  write(
    name: string,
    value: string,
    accessibility: SecretAccessibility,
  ): Promise<void>;
  remove(name: string): Promise<void>;
  listNames(): Promise<string[]>;
}

/** Every method may throw. */
export interface KeyValueStore {
  read(key: string): string | null;
  write(key: string, value: string): void;
  remove(key: string): void;
  listKeys(): string[];
}

export interface StorageAdapter {
  exists(): boolean;
  /** Opens or creates the encrypted store. `encryptionKey` has exactly 32 characters. */
  open(encryptionKey: string): KeyValueStore;
  /** Deletes the store without needing its key. */
  erase(): void;
}

export interface Clock {
  /** Unix time in milliseconds. The user can change it. */
  getWallTimeMs(): number;
  /** Monotonic milliseconds since an arbitrary origin, including device sleep. */
  getElapsedMs(): number;
}

export type LifecycleState = 'active' | 'inactive' | 'background';

export interface LifecycleAdapter {
  getState(): LifecycleState;
  subscribe(onChange: (state: LifecycleState) => void): Unsubscribe;
}

export type DevicePermission = 'camera' | 'location' | 'notifications';

/**
 * `requestable`: the system may still prompt. `blocked`: only system settings can grant it.
 * `approximate`: location without the precision that the Wi-Fi name needs.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'approximate' | 'unavailable';

export interface PermissionsAdapter {
  check(permission: DevicePermission): Promise<PermissionStatus>;
  request(permission: DevicePermission): Promise<PermissionStatus>;
  /** Raises the iOS prompt on first use. An open prompt reads as denied, so never store it. */
  requestLocalNetwork(): Promise<'granted' | 'denied'>;
  openSystemSettings(): Promise<void>;
}

/** `unavailable`: the phone has neither biometrics nor a passcode. */
export type AuthenticationResult =
  'succeeded' | 'cancelled' | 'failed' | 'unavailable';

export interface BiometricsAdapter {
  /** Biometrics with passcode fallback. Never rejects. */
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export interface LinksAdapter {
  getInitialUrl(): Promise<string | null>;
  subscribe(onUrl: (url: string) => void): Unsubscribe;
  /** Rejects when no app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Android only. */
  openVpnSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'success' | 'error';

export interface HapticsAdapter {
  play(effect: HapticEffect): void;
}

export interface ClipboardAdapter {
  readText(): Promise<string>;
  writeText(text: string): void;
}

export interface SharingAdapter {
  shareText(text: string): Promise<void>;
}

/** `silent` never makes a sound. */
export type NotificationChannel = Severity | 'silent';

export interface LocalNotification {
  /** A second notification with the same id replaces the first. */
  id: string;
  channel: NotificationChannel;
  title: string;
  /** Plain text; the adapter escapes it where the platform parses markup. */
  body: string;
  /** The `lanward://` URL that a tap opens. */
  url: string;
}

export interface NotificationsAdapter {
  /** Creates or renames the Android channels. */
  configureChannels(
    names: Readonly<Record<NotificationChannel, string>>,
  ): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces a scheduled notification with the same id. */
  schedule(notification: LocalNotification, wallTimeMs: number): Promise<void>;
  /** Ids of displayed and scheduled notifications. */
  listIds(): Promise<string[]>;
  /** Removes the displayed or scheduled notification with this id. */
  cancel(id: string): Promise<void>;
  /** Reports each tap once, including one that happened before the subscription. */
  subscribeToPress(onPress: (url: string) => void): Unsubscribe;
}

export interface WidgetsAdapter {
  /** Atomically replaces the file that the widgets read. */
  writeFile(json: string): Promise<void>;
  reload(): Promise<void>;
}

export interface BackgroundAdapter {
  /**
   * Registers the periodic task, Android's headless one included, so it must be called while
   * the entry file loads. Each run is reported as finished when `task` settles.
   */
  register(task: () => Promise<void>): Promise<void>;
}

export interface ScreenAdapter {
  hideSplash(): void;
  /** Whether the app switcher shows a cover instead of the app's content. */
  setSwitcherCoverEnabled(isEnabled: boolean): void;
}
