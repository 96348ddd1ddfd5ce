import { NativeModules } from 'react-native';
import { gps, sendFix, sendGpsError } from '../../test/phone/fakes/location';
import { createPosition } from './position';

const ERBIL = { latitude: 36.19, longitude: 44.01, accuracy: 12 };
const onFix = jest.fn();
const onFault = jest.fn();
let stop: () => void;
const watch = () => (stop = createPosition().watch(onFix, onFault));

jest.useFakeTimers();
afterEach(() => stop());

test('asks for every fresh fix, and passes on whether it was mocked', () => {
  watch();
  sendFix(ERBIL, { timestamp: 1_800_000_000_000.75, mocked: true });

  expect(NativeModules.RNCGeolocation.startObserving).toHaveBeenCalledWith(
    expect.objectContaining({ distanceFilter: 0, maximumAge: 0 }),
  );
  expect(onFix).toHaveBeenCalledWith({
    lat: 36.19,
    lng: 44.01,
    accuracyM: 12,
    time: 1_800_000_000_000,
    mocked: true,
  });
});

test('a fix with a negative accuracy is no fix', () => {
  watch();
  sendFix({ ...ERBIL, accuracy: -1 });
  expect(onFix).not.toHaveBeenCalled();
});

test('names each fault and goes on watching', () => {
  watch();
  sendGpsError(1);
  sendGpsError(2);
  sendGpsError(3);
  sendFix(ERBIL);
  expect(onFault.mock.calls.flat()).toEqual([
    'denied',
    'unavailable',
    'unavailable',
  ]);
  expect(onFix).toHaveBeenCalledTimes(1);
});

test.each(['before', 'during'])(
  'recovers when location is off %s the watch',
  when => {
    gps.switchedOn = when === 'during';
    watch();
    gps.switchedOn = false;
    sendGpsError(2);
    jest.advanceTimersByTime(60_000);
    expect(new Set(onFault.mock.calls.flat())).toEqual(
      new Set(['switched_off']),
    );

    gps.switchedOn = true;
    jest.advanceTimersByTime(6000);
    sendFix(ERBIL);
    expect(onFix).toHaveBeenCalledTimes(1);
  },
);

test('a watch stopped by its fault handler never starts again', () => {
  gps.switchedOn = false;
  onFault.mockImplementationOnce(() => stop());
  watch();
  jest.advanceTimersByTime(1);
  gps.switchedOn = true;
  jest.advanceTimersByTime(60_000);
  expect(gps.watching).toBe(false);
});

test('stopping twice leaves the next watch running', () => {
  const stopFirst = watch();
  stopFirst();
  expect(gps.watching).toBe(false);
  watch();
  stopFirst();
  expect(gps.watching).toBe(true);
});
