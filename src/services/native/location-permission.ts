import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  PERMISSIONS,
} from 'react-native-permissions';
import type { PermissionStatus } from '../../types';
import {
  toPermissionStatus,
  type PermissionHandler,
} from './permission-status';

async function checkIosLocation(): Promise<PermissionStatus> {
  const result = await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE);
  if (result === 'granted' && (await checkLocationAccuracy()) === 'reduced') {
    return 'approximate';
  }
  return toPermissionStatus(result);
}

async function checkAndroidLocation(): Promise<PermissionStatus> {
  const [fineResult, coarseResult] = await Promise.all([
    check(PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION),
    check(PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION),
  ]);
  if (fineResult !== 'granted' && coarseResult === 'granted') {
    return 'approximate';
  }
  return toPermissionStatus(fineResult);
}

/** Resolves on either answer, because the library reports an approximate grant as success. */
function showLocationPrompt(): Promise<void> {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  return new Promise(resolve =>
    Geolocation.requestAuthorization(resolve, () => resolve()),
  );
}

/** Clearing the last watch is the library's only public way to stop its location manager. */
function stopLocationUpdates() {
  Geolocation.clearWatch(Geolocation.watchPosition(() => {}));
}

function createIosLocationHandler(): PermissionHandler {
  let hasPrompted = false;

  async function checkStatus() {
    const status = await checkIosLocation();
    // Once it has prompted, the library starts updates on any grant, also one in Settings.
    if (hasPrompted && (status === 'granted' || status === 'approximate')) {
      stopLocationUpdates();
    }
    return status;
  }

  return {
    check: checkStatus,
    async request() {
      // iOS prompts only once, and without a prompt the library may never call back.
      if ((await checkIosLocation()) === 'requestable') {
        hasPrompted = true;
        await showLocationPrompt();
      }
      return checkStatus();
    },
  };
}

const androidLocationHandler: PermissionHandler = {
  check: checkAndroidLocation,
  async request() {
    await showLocationPrompt();
    const status = await checkAndroidLocation();
    // A check cannot tell whether Android would prompt again; system settings always work.
    return status === 'requestable' ? 'blocked' : status;
  },
};

export function createLocationHandler(): PermissionHandler {
  return Platform.OS === 'ios'
    ? createIosLocationHandler()
    : androidLocationHandler;
}
