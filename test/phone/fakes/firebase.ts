import { NativeModules } from 'react-native';
import { emitter, freshState } from './fake';

/** Empty in a build with no Firebase file. The library reads it once. */
export const firebaseApps: object[] = [];

/** Every argument that would leave the phone. */
export const crashlytics = freshState(() => ({ sent: [] as unknown[] }));

const send = async (...values: unknown[]) => {
  crashlytics.sent.push(...values);
};

NativeModules.NativeRNFBTurboApp = {
  ...emitter,
  getConstants: () => ({
    NATIVE_FIREBASE_APPS: firebaseApps,
    FIREBASE_RAW_JSON: '{}',
  }),
};

NativeModules.NativeRNFBTurboCrashlytics = {
  getConstants: () => ({
    isCrashlyticsCollectionEnabled: true,
    isErrorGenerationOnJSCrashEnabled: true,
    isCrashlyticsJavascriptExceptionHandlerChainingEnabled: false,
  }),
  setUserId: send,
  setAttribute: send,
  logPromise: send,
  recordErrorPromise: send,
  crashWithStackPromise: send,
};

global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
