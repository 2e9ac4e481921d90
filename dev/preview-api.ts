import type { Faults, LogEntry, Permission } from '../test/desktop';
import type { PhoneSettings } from '../test/support/simulated/phone-state';

export const API_PATH = '/preview/api';

export interface PreviewSession {
  /** Authorizes the API and the bridge for this run. */
  token: string;
  isRealNetwork: boolean;
  /** Applies only to a phone that has no saved state. */
  phoneSettings: PhoneSettings;
}

export type CameraTarget =
  'nothing' | 'firstDesktop' | 'secondDesktop' | 'foreignCode' | 'noCamera';

export interface DesktopStatus {
  id: string;
  name: string;
  address: string;
  code: string;
  pin: string;
  fingerprint: string;
  pairingLink: string;
  pairedDeviceCount: number;
  faults: Faults;
  permissions: readonly Permission[];
  /** The latest entries, oldest first. */
  log: LogEntry[];
}

export interface PreviewStatus {
  desktops: DesktopStatus[];
  isOutageActive: boolean;
  camera: { target: CameraTarget; qrText: string | null };
  network: {
    locations: { id: string; name: string }[];
    locationId: string;
    isMeshEnabled: boolean;
  };
  sshLogin: { address: string; username: string; password: string };
}

export interface PreviewActions {
  setFaults(desktopIndex: number, faults: Partial<Faults>): void;
  setPermissions(desktopIndex: number, permissions: Permission[]): void;
  revokeDevices(desktopIndex: number): void;
  startSecondDesktop(): Promise<unknown>;
  setOutageActive(isActive: boolean): void;
  hangNode(nodeId: string): void;
  /** A demo site's id, `cafe`, `cellular` or `offline`. */
  setLocation(locationId: string): void;
  setMeshEnabled(isEnabled: boolean): void;
  /** `foreignText` replaces the content of the foreign QR code. */
  setCameraTarget(target: CameraTarget, foreignText?: string): void;
}
