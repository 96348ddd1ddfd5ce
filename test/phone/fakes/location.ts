import { AppRegistry, DeviceEventEmitter, NativeModules } from 'react-native';
import { emitter, freshState } from './fake';

export const gps = freshState(() => ({
  switchedOn: true,
  watching: false,
}));

export function sendFix(coords: object, rest: object = {}) {
  if (gps.watching) {
    DeviceEventEmitter.emit('geolocationDidChange', {
      coords,
      timestamp: Date.now(),
      mocked: false,
      ...rest,
    });
  }
}

export function sendGpsError(code: 1 | 2 | 3) {
  DeviceEventEmitter.emit('geolocationError', { code, PERMISSION_DENIED: 1 });
}

NativeModules.RNCGeolocation = {
  ...emitter,
  setConfiguration: jest.fn(),
  // A watch begun with location off stays dead when it comes back on.
  startObserving: jest.fn(() => (gps.watching = gps.switchedOn)),
  stopObserving: () => (gps.watching = false),
};

export const service = freshState(() => ({
  state: 'stopped' as 'stopped' | 'starting' | 'running' | 'crashed',
  refused: false,
}));

NativeModules.HeadlessJsTaskSupport = { notifyTaskFinished: jest.fn() };

NativeModules.RNBackgroundActions = {
  ...emitter,
  // The call resolves at once; the service comes up, or not, a moment later.
  start: jest.fn(async ({ taskName }) => {
    service.state = 'starting';
    setTimeout(() => {
      if (service.state === 'starting') {
        service.state = service.refused ? 'stopped' : 'running';
      }
      if (service.state === 'running') {
        AppRegistry.startHeadlessTask(1, taskName, {});
      }
    }, 20);
  }),
  async stop() {
    service.state = service.state === 'starting' ? 'crashed' : 'stopped';
  },
};
