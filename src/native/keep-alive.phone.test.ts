import { NativeModules } from 'react-native';
import { android } from '../../test/phone/fakes/fake';
import { service } from '../../test/phone/fakes/location';
import { createKeepAlive } from './keep-alive';

const NOTICE = { title: 'On shift', body: 'Sharing your location' };
const { start } = NativeModules.RNBackgroundActions;

jest.useFakeTimers();

if (android) {
  test('runs a location service for a whole shift, and again after a break', async () => {
    const keepAlive = createKeepAlive();
    keepAlive.start(NOTICE);
    keepAlive.stop();
    keepAlive.start(NOTICE);
    await jest.advanceTimersByTimeAsync(8 * 3_600_000);

    expect(service.state).toBe('running');
    expect(start.mock.lastCall[0]).toMatchObject({
      taskTitle: 'On shift',
      foregroundServiceType: ['location'],
    });
  });

  test('a stop waits until the service is up', async () => {
    const keepAlive = createKeepAlive();
    keepAlive.start(NOTICE);
    keepAlive.stop();
    await jest.runAllTimersAsync();
    expect(service.state).toBe('stopped');
  });

  test('starting twice leaves no task behind after a stop', async () => {
    const { notifyTaskFinished } = NativeModules.HeadlessJsTaskSupport;
    const keepAlive = createKeepAlive();
    keepAlive.start(NOTICE);
    await jest.runAllTimersAsync();
    notifyTaskFinished.mockClear();

    keepAlive.start(NOTICE);
    keepAlive.stop();
    await jest.runAllTimersAsync();
    expect(notifyTaskFinished).toHaveBeenCalledTimes(2);
  });

  test('a silent refusal rejects, and the next start can work', async () => {
    const keepAlive = createKeepAlive();
    service.refused = true;
    const outcome = keepAlive.start(NOTICE).catch(() => 'rejected');
    await jest.runAllTimersAsync();
    expect(await outcome).toBe('rejected');

    service.refused = false;
    keepAlive.start(NOTICE);
    await jest.runAllTimersAsync();
    expect(service.state).toBe('running');
  });
} else {
  test('starts no background task, which iOS would end within a minute', async () => {
    await createKeepAlive().start(NOTICE);
    expect(start).not.toHaveBeenCalled();
  });
}
