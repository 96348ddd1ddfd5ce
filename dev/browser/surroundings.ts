import type { Place } from '@lerem/core/geo/geofence';
import type { PermissionName, PermissionStatus } from '../../src/types/device';
import { REAL_TIME, type ClockSetting } from './clock-setting';

/** What is in front of the camera. `picture` is a `data:` address. */
export type Scene =
  { portrait: number } | { picture: string } | 'no_face' | 'webcam' | 'broken';

/**
 * - `airplane`: the phone knows that it has no connection.
 * - `hanging`: it believes that it has one, but nothing gets through.
 * - `replies_lost`: calls reach the server, and no answer comes back.
 */
type Reception = 'online' | 'airplane' | 'hanging' | 'replies_lost';

type Whereabouts =
  (Place & { mocked?: boolean; walking?: boolean }) | 'no_fix' | 'switched_off';

/** The world around a phone. The panel and the journeys set it; stand-ins read it. */
export interface Surroundings {
  position: Whereabouts;
  camera: Scene;
  network: Reception;
  /** Asking turns `denied` into `granted`; `blocked` stays. */
  permissions: Record<PermissionName, PermissionStatus>;
  foreground: boolean;
  clock: ClockSetting;
  /** How far the phone's own clock has been set ahead of the true time. */
  clockErrorMs: number;
  /** False stands for a build with no Maps key. Read at launch. */
  map: boolean;
  /** The system's text size, where 1 is normal. */
  textScale: number;
}

export const NEW_PHONE: Surroundings = {
  position: 'no_fix',
  camera: 'no_face',
  network: 'online',
  permissions: {
    camera: 'denied',
    location: 'denied',
    backgroundLocation: 'denied',
    notifications: 'denied',
  },
  foreground: true,
  clock: REAL_TIME,
  clockErrorMs: 0,
  map: true,
  textScale: 1,
};

export const ALLOWED: Surroundings['permissions'] = {
  camera: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  notifications: 'granted',
};

/** Several phones share one browser, each under its own name. */
export function phoneKey(phoneName: string, key: string): string {
  return `phone/${phoneName}/${key}`;
}
