import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';
import { android, emitter, freshState } from './fake';
import { gps } from './location';

Object.defineProperty(Platform, 'Version', { value: android ? 36 : '26.0' });

export const builtInSettings = freshState(() => ({
  API_URL: 'https://lerem.example',
  GOOGLE_MAPS_ANDROID_KEY: '',
  GOOGLE_MAPS_IOS_KEY: '',
}));

export function setAppState(state: 'active' | 'inactive' | 'background') {
  AppState.currentState = state;
  DeviceEventEmitter.emit('appState.change', state);
}

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState.${type}`, listener);
beforeEach(() => setAppState('active'));

export function setConnection(type: 'wifi' | 'cellular' | 'none') {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type,
    isConnected: type !== 'none',
  });
}

const dialog = () => ({
  open: jest.fn(() => new Promise(() => {})),
  dismiss: jest.fn(async () => true),
});

Object.assign(NativeModules, {
  RNCConfigModule: { getConfig: () => ({ config: builtInSettings }) },
  RNDeviceInfo: {
    ...emitter,
    model: 'Test phone',
    systemName: 'iOS',
    appVersion: '0.1.0',
    isLocationEnabledSync: () => gps.switchedOn,
  },
  RNBootSplash: { getConstants: () => ({}), hide: jest.fn(async () => {}) },
  RNRestart: { restart: jest.fn() },
  RNLocalize: {
    getLocales: jest.fn(() => [
      { languageCode: 'en', countryCode: 'IQ', isRTL: false },
    ]),
  },
  RNCNetInfo: {
    ...emitter,
    configure() {},
    getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
  },
  Passkey: { create: jest.fn(), get: jest.fn() },
  RNCDatePicker: dialog(),
  RNCTimePicker: dialog(),
  RNCMaterialDatePicker: dialog(),
  RNCMaterialTimePicker: dialog(),
});
