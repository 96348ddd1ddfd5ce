import { watched } from '../../src/services/watched';
import type {
  Fix,
  LocalNotice,
  PermissionName,
  PermissionStatus,
  PhoneLocale,
  PositionFault,
} from '../../src/types/device';
import { createFakeClock } from './clock';
import { createFakePushGateway } from './push-gateway';

interface Watcher {
  onFix(fix: Fix): void;
  onFault(fault: PositionFault): void;
}

export type Handset = ReturnType<typeof createHandset>;

/** A phone and its surroundings: all that is still there after the app is killed. */
export function createHandset(apiUrl: string, now: number) {
  const clock = createFakeClock(now);
  const watchers = new Set<Watcher>();
  const permissions: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
  };
  const locales: PhoneLocale[] = [
    { languageCode: 'en', countryCode: 'IQ', isRTL: false },
  ];

  return {
    apiUrl,
    clock,
    permissions,
    locales,
    rightToLeft: false,
    restarts: 0,
    connected: watched(true),
    foreground: watched(true),
    keptAlive: false,

    diskFull: false,
    stored: new Map<string, string>(),
    secret: null as string | null,
    photos: new Map<string, Uint8Array>(),
    documents: new Set<string>(),

    push: createFakePushGateway(),
    shown: [] as LocalNotice[],
    scheduled: new Map<string, LocalNotice & { at: number }>(),
    crashes: [] as Error[],
    crashEmployeeId: null as string | null,

    watchers,
    sendFix(fix: Pick<Fix, 'lat' | 'lng'> & Partial<Fix>): void {
      const whole = { accuracyM: 10, time: clock.now(), mocked: false, ...fix };
      watchers.forEach(watcher => watcher.onFix(whole));
    },
    sendFault(fault: PositionFault): void {
      watchers.forEach(watcher => watcher.onFault(fault));
    },
  };
}
