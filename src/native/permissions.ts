import { Linking, Platform } from 'react-native';
import {
  PERMISSIONS,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import { VisionCamera } from 'react-native-vision-camera';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../types/device';

const { ANDROID, IOS } = PERMISSIONS;

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

const CAMERA_STATUSES = {
  authorized: 'granted',
  'not-determined': 'denied',
  denied: 'blocked',
  restricted: 'blocked',
} as const;

const ANDROID_PAGES = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  battery: 'android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS',
};

/** Gives a permission's status, after the system's prompt if `ask` is set. */
type Reader = (ask: boolean) => Promise<PermissionStatus>;

const lookUp = (ask: boolean) => (ask ? requestMultiple : checkMultiple);

const camera: Reader = async ask => {
  if (ask && VisionCamera.cameraPermissionStatus !== 'authorized') {
    await VisionCamera.requestCameraPermission();
  }
  return CAMERA_STATUSES[VisionCamera.cameraPermissionStatus];
};

const androidLocation: Reader = async ask => {
  // Android ignores a request for precise location alone.
  const { ACCESS_FINE_LOCATION: fine, ACCESS_COARSE_LOCATION: coarse } =
    ANDROID;
  const statuses = await lookUp(ask)([fine, coarse]);
  return statuses[fine] !== 'granted' && statuses[coarse] === 'granted'
    ? 'approximate'
    : STATUSES[statuses[fine]];
};

const iosLocation: Reader = async ask => {
  const statuses = await lookUp(ask)([IOS.LOCATION_WHEN_IN_USE]);
  const status = STATUSES[statuses[IOS.LOCATION_WHEN_IN_USE]];
  if (status !== 'granted') {
    return status;
  }
  if (ask) {
    // It prompts only if precision is off, and rejects if iOS will not prompt.
    await requestLocationAccuracy({ purposeKey: 'Punch' }).catch(() => {});
  }
  return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
};

const location = Platform.OS === 'ios' ? iosLocation : androidLocation;

const backgroundLocation: Reader = async ask => {
  // Both systems grant it only on top of location in use.
  const inUse = await location(ask);
  if (inUse !== 'granted') {
    return inUse;
  }
  const always =
    Platform.OS === 'ios'
      ? IOS.LOCATION_ALWAYS
      : ANDROID.ACCESS_BACKGROUND_LOCATION;
  const statuses = await lookUp(ask)([always]);
  // Before Android 10 it is not a separate permission.
  return statuses[always] === 'unavailable'
    ? inUse
    : STATUSES[statuses[always]];
};

const notifications: Reader = async ask => {
  const { status } = await (ask ? requestNotifications : checkNotifications)();
  return STATUSES[status];
};

const READERS = { camera, location, backgroundLocation, notifications };

export function createPermissions(): Permissions {
  // Android tells only a request, never a check, that it will not ask again.
  const blocked = new Set<PermissionName>();
  return {
    async check(name) {
      const status = await READERS[name](false);
      return status === 'denied' && blocked.has(name) ? 'blocked' : status;
    },
    async request(name) {
      const status = await READERS[name](true);
      if (status === 'blocked') {
        blocked.add(name);
      } else {
        blocked.delete(name);
      }
      return status;
    },
    openSettings(page) {
      blocked.clear();
      // iOS lets an app open only its own page.
      return Platform.OS === 'android' && page !== 'app'
        ? Linking.sendIntent(ANDROID_PAGES[page])
        : openSettings();
    },
  };
}
