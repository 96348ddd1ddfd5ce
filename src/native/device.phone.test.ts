import { I18nManager, NativeModules, Platform } from 'react-native';
import { android } from '../../test/phone/fakes/fake';
import { crashlytics } from '../../test/phone/fakes/firebase';
import {
  builtInSettings,
  setAppState,
  setConnection,
} from '../../test/phone/fakes/system';
import { createDevice } from './device';

const listener = jest.fn();

jest.useFakeTimers();

test('starts with no Firebase file and no Maps key', () => {
  const device = createDevice();
  device.crashReports.setEmployeeId('employee-1');
  device.crashReports.record(new Error('Broken'));

  expect(crashlytics.sent).toEqual([]);
  expect(device.TeamMap).toBeNull();
  expect(device.info.platform).toBe(Platform.OS);
});

test("draws a map only with this platform's key", () => {
  builtInSettings.GOOGLE_MAPS_ANDROID_KEY = 'key';
  expect(createDevice().TeamMap !== null).toBe(android);
  builtInSettings.GOOGLE_MAPS_IOS_KEY = 'key';
  expect(createDevice().TeamMap).not.toBeNull();
});

test("tidies the server's address, and names a bad one", () => {
  builtInSettings.API_URL = 'https://lerem.example/ ';
  expect(createDevice().info.apiUrl).toBe('https://lerem.example');
  builtInSettings.API_URL = 'lerem.example';
  expect(createDevice).toThrow('API_URL');
});

test('reports each real change of connection, and probes nobody', async () => {
  const probe = jest.spyOn(global, 'fetch').mockRejectedValue(new Error());
  const { network } = createDevice();
  const stop = network.onChange(listener);
  await jest.advanceTimersByTimeAsync(120_000);

  setConnection('wifi');
  setConnection('cellular');
  setConnection('none');
  expect(network.isConnected()).toBe(false);
  setConnection('wifi');
  stop();

  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(probe).not.toHaveBeenCalled();
});

test('a system prompt over the app is not a trip to the background', () => {
  const stop = createDevice().lifecycle.onChange(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    setAppState,
  );
  stop();
  expect(listener.mock.calls.flat()).toEqual([false, true]);
});

test.each([true, false])(
  'saves right-to-left %s before a restart',
  async rightToLeft => {
    const { locale, lifecycle } = createDevice();
    const flags = ['allowRTL', 'forceRTL'].map(flag =>
      jest.spyOn(I18nManager, flag),
    );
    locale.setRightToLeft(rightToLeft).then(lifecycle.restart);

    await jest.advanceTimersByTimeAsync(100);
    flags.forEach(flag => expect(flag).toHaveBeenCalledWith(rightToLeft));
    expect(NativeModules.RNRestart.restart).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(NativeModules.RNRestart.restart).toHaveBeenCalledTimes(1);
  },
);

test('setting the clock back does not move the monotonic one', () => {
  const { clock } = createDevice();
  const before = clock.monotonic();
  jest.advanceTimersByTime(60_000);
  jest.setSystemTime(clock.now() - 3_600_000);
  expect(clock.monotonic()).toEqual({
    ms: before.ms + 60_000,
    origin: before.origin,
    countsSleep: false,
  });
});
