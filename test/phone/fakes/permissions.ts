import { NativeModules } from 'react-native';
import { android, freshState } from './fake';

type Grant = 'camera' | 'location' | 'precise' | 'always' | 'notifications';

export const owner = freshState(() => ({
  /** What the phone's owner allows when the system asks. */
  allows: ['camera', 'location', 'precise', 'always', 'notifications'],
  granted: new Set<Grant>(),
  refused: new Set<Grant>(),
  unavailable: new Set<Grant>(),
}));

const GRANTS: Record<string, Grant> = {
  'android.permission.ACCESS_COARSE_LOCATION': 'location',
  'android.permission.ACCESS_FINE_LOCATION': 'precise',
  'android.permission.ACCESS_BACKGROUND_LOCATION': 'always',
  'android.permission.POST_NOTIFICATIONS': 'notifications',
  'ios.permission.LOCATION_WHEN_IN_USE': 'location',
  'ios.permission.LOCATION_ALWAYS': 'always',
};

function check(grant: Grant) {
  if (owner.unavailable.has(grant)) {
    return 'unavailable';
  }
  if (owner.granted.has(grant)) {
    return 'granted';
  }
  return !android && owner.refused.has(grant) ? 'blocked' : 'denied';
}

export function prompt(grant: Grant) {
  if (check(grant) !== 'denied') {
    return check(grant);
  }
  const allowed =
    owner.allows.includes(grant) &&
    (grant !== 'always' || owner.granted.has('location'));
  (allowed ? owner.granted : owner.refused).add(grant);
  return allowed ? 'granted' : 'blocked';
}

const each = (read: (grant: Grant) => string) => async (names: string[]) =>
  Object.fromEntries(names.map(name => [name, read(GRANTS[name])]));

NativeModules.RNPermissions = {
  check: async name => check(GRANTS[name]),
  request: async name => prompt(GRANTS[name]),
  checkMultiple: each(check),
  requestMultiple: each(prompt),
  checkNotifications: async () => ({ status: check('notifications') }),
  requestNotifications: async () => ({ status: prompt('notifications') }),
  async checkLocationAccuracy() {
    if (android || !owner.granted.has('location')) {
      throw new Error('cannot_check_location_accuracy');
    }
    return owner.allows.includes('precise') ? 'full' : 'reduced';
  },
  requestLocationAccuracy: jest.fn(async () => {}),
  openSettings: jest.fn(async () => {}),
};
