import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';
import type { PermissionStatus } from '../../types';

export interface PermissionHandler {
  check(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

const PERMISSION_STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export function toPermissionStatus(status: LibraryStatus): PermissionStatus {
  return PERMISSION_STATUSES[status];
}
