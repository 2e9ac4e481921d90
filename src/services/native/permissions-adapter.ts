import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import Zeroconf from 'react-native-zeroconf';
import type { DevicePermission, PermissionsAdapter } from '../../types';
import { createLocationHandler } from './location-permission';
import {
  toPermissionStatus,
  type PermissionHandler,
} from './permission-status';

const CAMERA_PERMISSION =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

const cameraHandler: PermissionHandler = {
  check: () => check(CAMERA_PERMISSION).then(toPermissionStatus),
  request: () => request(CAMERA_PERMISSION).then(toPermissionStatus),
};

const notificationsHandler: PermissionHandler = {
  async check() {
    const { status } = await checkNotifications();
    return toPermissionStatus(status);
  },
  async request() {
    const { status } = await requestNotifications(['alert', 'sound']);
    return toPermissionStatus(status);
  },
};

async function requestLocalNetwork(): Promise<'granted' | 'denied'> {
  const zeroconf = new Zeroconf();
  try {
    // `unknown` is no evidence of a denial, so it must not block a scan.
    const access = await zeroconf.checkLocalNetworkAccess();
    return access === 'denied' ? 'denied' : 'granted';
  } finally {
    zeroconf.removeDeviceListeners();
  }
}

export function createPermissionsAdapter(): PermissionsAdapter {
  const handlers: Record<DevicePermission, PermissionHandler> = {
    camera: cameraHandler,
    location: createLocationHandler(),
    notifications: notificationsHandler,
  };
  return {
    check: permission => handlers[permission].check(),
    request: permission => handlers[permission].request(),
    requestLocalNetwork,
    openSystemSettings: () => openSettings(),
  };
}
