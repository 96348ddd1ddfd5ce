import type { PunchKind } from '@lerem/core/attendance/model';
import { FRESH_FIX_MS } from '@lerem/core/tracking/sampling';
import type { CameraHandle, Fix, Unsubscribe } from '../../types/device';
import type { PunchRefusal, PunchState } from '../../types/punch';
import type { Account } from '../account';
import { obtain } from '../permissions';
import { setIfDifferent, stopAll, watched } from '../watched';
import { clockRefusal, stateRefusal } from './checks';
import { findPlace } from './find-place';
import { makePunch } from './make-punch';

const LOCATING: PunchState = { step: 'locating', accuracyM: null };

/** One punch, from opening the screen to its confirmation or refusal. */
export function createPunchFlow(account: Account, kind: PunchKind) {
  const { permissions } = account.device;
  const state = watched<PunchState>(LOCATING);
  const cameraAllowed = watched(false);
  let fix: Fix | null = null;
  let sitesChecked = Promise.resolve();
  let stopStep: Unsubscribe | undefined;
  /** Raised by `stop`, so that the late steps of an earlier try do nothing. */
  let attempt = 0;

  function stop(): void {
    attempt += 1;
    stopStep?.();
  }

  function refuse(refusal: PunchRefusal) {
    stop();
    state.set({ step: 'refused', refusal });
  }

  function search() {
    stopStep?.();
    state.set(LOCATING);
    // A punch screen left open in a pocket must not keep the GPS running.
    stopStep = stopAll([
      account.foreground.subscribe(search),
      ...(account.foreground.get() ? [watchPlace()] : []),
    ]);
  }

  function watchPlace(): Unsubscribe {
    return findPlace(
      account,
      { kind, sitesChecked },
      {
        onWaiting: accuracyM => state.set({ step: 'locating', accuracyM }),
        onFound(found, place) {
          fix = found;
          setIfDifferent(state, { step: 'ready', place });
        },
        onStale: search,
        onRefused: refuse,
      },
    );
  }

  async function firstRefusal(): Promise<PunchRefusal | null> {
    if (!account.profile.get().faceEnrolled) {
      return { reason: 'not_enrolled' };
    }
    const refusal = stateRefusal(account, kind);
    if (refusal) {
      return refusal;
    }
    cameraAllowed.set((await obtain(permissions, 'camera')) === 'granted');
    if (!cameraAllowed.get()) {
      return { reason: 'camera_permission' };
    }
    const location = await obtain(permissions, 'location');
    if (location === 'approximate') {
      return { reason: 'location_approximate' };
    }
    return location === 'granted' ? null : { reason: 'location_permission' };
  }

  const isCommitted = () => ['checking', 'done'].includes(state.get().step);

  return {
    state,
    /** The camera can warm up from here on, while the position is found. */
    cameraAllowed,
    /** A punch whose photo is already taken still goes through. */
    stop,

    /** Begins, or begins again after a refusal. */
    async start(): Promise<void> {
      if (isCommitted()) {
        return;
      }
      stop();
      state.set(LOCATING);
      const thisAttempt = attempt;
      // One call brings the fences up to date and tells the server's time.
      sitesChecked = account.refreshProfile().then(() => {
        const wrongClock = clockRefusal(account);
        // It overrules any other refusal, after which a punch could be proposed.
        const isCurrent =
          thisAttempt === attempt || state.get().step === 'refused';
        if (wrongClock && isCurrent) {
          refuse(wrongClock);
        }
      }, account.report);
      const refusal = await firstRefusal().catch((error): PunchRefusal => {
        account.report(error);
        return {
          reason: cameraAllowed.get()
            ? 'location_permission'
            : 'camera_permission',
        };
      });
      if (thisAttempt === attempt) {
        return refusal ? refuse(refusal) : search();
      }
    },

    /** The tap on the shutter. Only the first of several counts. */
    async capture(camera: CameraHandle): Promise<void> {
      const current = state.get();
      if (current.step !== 'ready' || !fix) {
        return;
      }
      // Timers stand still while a phone sleeps, so the age is checked here too.
      if (account.serverClock.ageOfFix(fix.time) > FRESH_FIX_MS) {
        return search();
      }
      const { place } = current;
      stop();
      state.set({ step: 'checking', place });
      const left = new Promise<void>(resolve => {
        stopStep = stopAll([account.foreground.subscribe(stop), resolve]);
      });
      const made = await makePunch(account, { kind, fix, camera, left });
      state.set(
        'punch' in made
          ? { step: 'done', place, ...made }
          : { step: 'refused', ...made },
      );
    },

    onCameraError(): void {
      if (!isCommitted() && state.get().step !== 'refused') {
        refuse({ reason: 'camera_failed' });
      }
    },
  };
}
