import type { Tokens } from '@lerem/core/api/auth';
import type { PunchKind } from '@lerem/core/attendance/model';
import type { ShiftState } from '@lerem/core/attendance/state-machine';
import type { Coordinates } from '@lerem/core/geo/distance';
import { DAY, HOUR, MINUTE, SECOND } from '@lerem/core/time/units';
import { CALL_TIMEOUT_MS } from '../../src/services/api/transport';
import { proposePunch } from '../../src/services/punch/proposal';
import type { Device } from '../../src/types/device';
import { launchApp, quiet } from '../fakes/app';
import type { Handset } from '../fakes/handset';
import type { Chance } from './chance';
import type { Entry } from './diary';

/** The longest that an employee waits between punches. */
export const LONGEST_GAP_MS = 6 * HOUR;

interface Setting {
  handset: Handset;
  tokens: Tokens;
  site: Coordinates;
  faces: { own: Uint8Array; other: Uint8Array };
  chance: Chance;
  count(fault: string): void;
  alter?(device: Device): Device;
}

/** The phone's clock stands still, so a call that hangs needs its time limit brought on. */
async function settle(handset: Handset): Promise<void> {
  const limit = setInterval(
    () => handset.clock.jump(CALL_TIMEOUT_MS),
    CALL_TIMEOUT_MS,
  );
  await quiet(handset);
  clearInterval(limit);
}

/** Someone who punches at all hours on an unreliable phone, and keeps a diary. */
export async function startEmployee({
  handset,
  tokens,
  site,
  faces,
  chance,
  count,
  alter,
}: Setting) {
  const { clock, connected } = handset;
  const diary: Entry[] = [];
  let app = await launchApp(handset, alter);
  await app.services.session.begin(tokens, '');
  await settle(handset);

  const state = () => app.account().ledger.status.get()?.state ?? 'off';

  async function relaunch() {
    app.kill();
    app = await launchApp(handset, alter);
  }

  /** Runs a step during which the app may die. Resolves false if it did. */
  async function survives(step: () => Promise<unknown>): Promise<boolean> {
    const { life } = app;
    life.killAfter(chance.oneIn(5) ? chance.between(0, 20) : Infinity);
    await Promise.race([step(), life.death]);
    life.killAfter(Infinity);
    if (!life.isAlive()) {
      count('app kills');
      await relaunch();
    }
    return life.isAlive();
  }

  async function tryPunch(
    kind: PunchKind,
  ): Promise<[Entry, confirmed: boolean]> {
    const account = app.account();
    if (kind === 'out' && chance.oneIn(15)) {
      const at = clock.now() - SECOND;
      return [
        { kind, at, earns: false },
        await survives(async () =>
          proposePunch(account, { kind, at, note: '' }),
        ),
      ];
    }
    const earns = kind !== 'out' || !chance.oneIn(10);
    const flow = await app.openPunch(kind, site);
    const at = clock.now();
    const alive = await survives(() =>
      flow.capture(app.camera(earns ? faces.own : faces.other)),
    );
    flow.stop();
    return [{ kind, at, earns }, alive && flow.state.get().step === 'done'];
  }

  return {
    diary,
    app: () => app,

    async punchOnce() {
      // Now and then the next punch comes while calls are still under way.
      await survives(async () => chance.oneIn(4) || settle(handset));
      await survives(async () => {
        clock.jump(chance.between(MINUTE, LONGEST_GAP_MS - 10 * MINUTE));
        if (chance.oneIn(connected.get() ? 10 : 4)) {
          connected.set(!connected.get());
        }
        await settle(handset);
      });
      const before = state();
      const [entry, confirmed] = await tryPunch(nextKind(before, chance));
      // With no confirmation, the employee goes by what Today shows.
      if (confirmed || state() !== before) {
        diary.push(entry);
      }
    },

    /** The next day, opens the app with a good connection until nothing waits. */
    async catchUp() {
      app.kill();
      clock.jump(DAY);
      connected.set(true);
      for (
        let tries = 0;
        tries === 0 ||
        (tries < 5 && app.account().syncView.get().pendingCount > 0);
        tries++
      ) {
        await relaunch();
        await settle(handset);
      }
    },
  };
}

function nextKind(state: ShiftState, chance: Chance): PunchKind {
  if (state === 'off') {
    return 'in';
  }
  if (state === 'on_break') {
    return chance.oneIn(5) ? 'out' : 'break_end';
  }
  return chance.oneIn(3) ? 'break_start' : 'out';
}
