import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import { scrubError } from '../services/crash/scrub-error';
import type { CrashReports } from '../types/device';

declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, reason: unknown): void;
  }): void;
};

export function createCrashReports(): CrashReports {
  if (getApps().length === 0) {
    // The app was built with no Firebase file.
    return { setEmployeeId() {}, record() {} };
  }
  const crashlytics = getCrashlytics();
  const record = (error: Error) => recordError(crashlytics, error);

  // Collection is off in a debug build, whose errors should show in full.
  if (crashlytics.isCrashlyticsCollectionEnabled) {
    // The library has just installed a handler that sends errors as they are.
    const sendCrash = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, fatal) =>
      sendCrash(scrubError(error), fatal),
    );
    // Its rejection handler watches a Promise polyfill that Hermes never uses.
    HermesInternal.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled: (_id, reason) => record(scrubError(reason)),
    });
  }

  return { setEmployeeId: id => setUserId(crashlytics, id ?? ''), record };
}
