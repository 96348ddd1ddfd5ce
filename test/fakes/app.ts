import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import type { PunchKind } from '@lerem/core/attendance/model';
import type { Coordinates } from '@lerem/core/geo/distance';
import { startRuntime } from '../../src/redux/runtime';
import { CALL_TIMEOUT_MS } from '../../src/services/api/transport';
import { createPunchFlow } from '../../src/services/punch/punch-flow';
import type { Device } from '../../src/types/device';
import { createFakeDevice, fakeCamera } from './device';
import type { Handset } from './handset';
import { createLife } from './life';

export type App = Awaited<ReturnType<typeof launchApp>>;

/** Waits until no call is under way: each has its time limit running while it is. */
export async function quiet({ clock }: Handset): Promise<void> {
  await setImmediate();
  while (clock.hasTimerOf(CALL_TIMEOUT_MS)) {
    await sleep(2);
  }
}

/** Starts the real app, without its screens, on a fake phone. */
export async function launchApp(
  handset: Handset,
  alter = (device: Device) => device,
) {
  const life = createLife();
  const runtime = await startRuntime(alter(createFakeDevice(handset, life)));
  runtime.services.drawn.set(true);
  const account = runtime.services.signedIn;
  const camera = (picture: Uint8Array) => fakeCamera(handset, life, picture);

  /** Opens the punch screen, and with `place` gives it a fix. */
  async function openPunch(kind: PunchKind, place?: Coordinates) {
    const flow = createPunchFlow(account(), kind);
    await flow.start();
    if (place) {
      handset.sendFix(place);
      await setImmediate();
    }
    return flow;
  }

  return {
    ...runtime,
    life,
    account,
    camera,
    openPunch,

    kill(): void {
      life.kill();
      // With its life over this changes nothing on the phone; it frees memory.
      runtime.stop();
    },
  };
}
