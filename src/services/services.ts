import type { Device, KeyValueStore } from '../types/device';
import type { Outcome } from '../types/failure';
import { startAccount, type Account } from './account';
import { createServerClock } from './api/server-clock';
import { createTransport } from './api/transport';
import { reportError } from './crash/report-error';
import { sweepPhotos } from './face/photos';
import { FailureError, toFailure } from './failure';
import type { Choices, Phone } from './phone';
import { openSession } from './session/session';
import { shareWatch } from './tracking/shared-watch';
import { stopAll, watched } from './watched';

export type Services = Awaited<ReturnType<typeof startServices>>;

export async function startServices(
  device: Device,
  storage: KeyValueStore,
  choices: Choices,
) {
  const { network, lifecycle } = device;
  const serverClock = createServerClock(device.clock, storage);
  const online = watched(true);
  const foreground = watched(true);
  const drawn = watched(false);
  const phone: Phone = {
    ...choices,
    device,
    storage,
    serverClock,
    transport: createTransport(device, serverClock, drawn),
    position: shareWatch(device.position, serverClock),
    online,
    foreground,
    drawn,
    report: error => reportError(device, error),
  };

  const [session] = await Promise.all([
    openSession(phone),
    sweepPhotos(phone).catch(phone.report),
  ]);
  const account = watched<Account | null>(null);

  function followSession() {
    const employee = session.employee.get();
    account.get()?.stop();
    device.crashReports.setEmployeeId(employee?.employeeId ?? null);
    account.set(employee && startAccount(employee));
  }

  function followNetwork(connected: boolean) {
    // From a dead Wi-Fi to mobile data, a phone reports no gap in between.
    online.set(false);
    online.set(connected);
  }

  const stop = stopAll([
    session.close,
    session.employee.subscribe(followSession),
    network.onChange(followNetwork),
    lifecycle.onChange(foreground.set),
  ]);
  online.set(network.isConnected());
  foreground.set(lifecycle.isForeground());
  followSession();

  return {
    ...phone,
    session,
    account,
    stop,

    signedIn(): Account {
      const current = account.get();
      if (!current) {
        throw new FailureError('unauthorized');
      }
      return current;
    },

    /** Runs what the employee asked for, and says why if it did not work. */
    async attempt(action: () => unknown): Outcome {
      try {
        await action();
        return null;
      } catch (error) {
        phone.report(error);
        return toFailure(error);
      }
    },
  };
}
