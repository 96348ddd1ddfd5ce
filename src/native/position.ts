import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { isLocationEnabledSync } from 'react-native-device-info';
import type { Position } from '../types/device';
import { clock } from './clock';

const INTERVAL_MS = 5000;
const EVERY_FIX = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  maximumAge: 0,
  interval: INTERVAL_MS,
};

/** Never `getCurrentPosition`: on iOS it ends a running watch for good. */
export function createPosition(): Position {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'playServices',
  });
  return { watch };
}

const watch: Position['watch'] = (onFix, onFault) => {
  let stop = () => {};

  // A watch begun with location switched off is silent on iOS and dead on
  // Android, so wait for the switch instead.
  function start() {
    if (isLocationEnabledSync()) {
      const watchId = Geolocation.watchPosition(report, fail, EVERY_FIX);
      stop = () => Geolocation.clearWatch(watchId);
    } else {
      stop = clock.after(0, waitForSwitch);
    }
  }

  function waitForSwitch() {
    stop = clock.after(INTERVAL_MS, start);
    onFault('switched_off');
  }

  function report(position: GeolocationResponse & { mocked?: boolean }) {
    const { latitude, longitude, accuracy } = position.coords;
    // iOS marks a fix with no valid coordinates by a negative accuracy.
    if (accuracy < 0) {
      onFault('unavailable');
      return;
    }
    onFix({
      lat: latitude,
      lng: longitude,
      accuracyM: accuracy,
      time: Math.floor(position.timestamp),
      mocked: position.mocked ?? false,
    });
  }

  function fail({ code, PERMISSION_DENIED }: GeolocationError) {
    if (isLocationEnabledSync()) {
      onFault(code === PERMISSION_DENIED ? 'denied' : 'unavailable');
    } else {
      stop();
      waitForSwitch();
    }
  }

  start();
  return () => {
    stop();
    // The library reuses watch ids, so a second call would end the next watch.
    stop = () => {};
  };
};
