import { v4 as uuid } from 'uuid';
import { toIso, toMs } from '@lerem/core/time/units';
import type { Sample } from '@lerem/core/tracking/sampling';
import { i18n } from '../../i18n/i18n';
import type {
  Permissions,
  PositionFault,
  Unsubscribe,
} from '../../types/device';
import type { SharingStatus } from '../../types/live-sharing';
import type { Ledger } from '../attendance/ledger';
import type { SignedIn } from '../session/signed-in';
import { cacheKey } from '../storage/cache';
import { slot } from '../storage/slot';
import type { PointQueue } from '../sync/point-queue';
import type { Sync } from '../sync/sync';
import { inTurn } from '../timing';
import { stopAll, watched, whenOn } from '../watched';
import { startRecorder } from './recorder';

/** Shares the location while on a shift that this phone was told to share. */
export function startTracker(
  employee: SignedIn,
  { ledger, points, sync }: { ledger: Ledger; points: PointQueue; sync: Sync },
) {
  const { device, foreground, report } = employee;
  const status = watched<SharingStatus>('off');
  const savedConsent = slot<string>(
    employee.storage,
    cacheKey(employee.employeeId, 'sharing'),
  );
  const turn = inTurn();
  /** The `in` of the segment that may be shared. */
  let consent = savedConsent.read();
  let stopRecorder: Unsubscribe | null = null;
  let keptAlive = false;
  let punching = false;
  let reviews = 0;
  let stopped = false;

  function onSample({ at, ...place }: Sample) {
    const recordedAt = toIso(
      Math.max(at, toMs(ledger.status.get()?.since ?? at)),
    );
    points.add({ id: uuid(), recordedAt, ...place });
    sync.flushIfDue();
  }

  function onFault(fault: PositionFault | null) {
    if (fault === 'denied') {
      halt('needs_permission');
    } else {
      status.set(fault === 'switched_off' ? 'location_off' : 'on');
    }
  }

  function share() {
    if (!stopRecorder) {
      status.set('on');
      stopRecorder = startRecorder(employee, { onSample, onFault });
    }
    // Started on every return to the app, in case a battery saver ended it.
    keepAlive();
  }

  function keepAlive() {
    keptAlive = true;
    turn(async () => {
      if (keptAlive && foreground.get()) {
        await device.keepAlive.start({
          title: i18n.t('notices.sharing.title'),
          body: i18n.t('notices.sharing.body'),
        });
      }
    }).catch(report);
  }

  function halt(why: SharingStatus) {
    reviews += 1;
    status.set(why);
    stopRecorder?.();
    stopRecorder = null;
    if (keptAlive && (!punching || stopped)) {
      keptAlive = false;
      turn(() => device.keepAlive.stop()).catch(report);
    }
  }

  /** Does nothing if the state has changed again by the time they are known. */
  function checkPermissions(then: (missing: SharingStatus | null) => unknown) {
    const thisReview = ++reviews;
    missingPermission(device.permissions)
      .then(missing => thisReview === reviews && !stopped && then(missing))
      .catch(report);
  }

  /** Stopping never waits, so that no fix slips in after a break or clock-out. */
  function review(): void {
    const shift = stopped ? null : ledger.status.get();
    if (!shift) {
      halt('off');
    } else if (shift.state !== 'on_shift') {
      consent = undefined;
      savedConsent.clear();
      halt(shift.state === 'on_break' ? 'paused' : 'off');
    } else if (consent !== shift.in.id) {
      halt('offered');
    } else {
      checkPermissions(missing => (missing ? halt(missing) : share()));
    }
  }

  const stopReviews = stopAll([
    ledger.status.subscribe(review),
    whenOn(foreground, review),
  ]);

  return {
    status,
    review,

    /**
     * Starts the service, and no sharing yet, at the tap that may begin work.
     * Android allows that only in view, and the verdict may come in a pocket.
     */
    prepare(): Unsubscribe {
      punching = true;
      checkPermissions(missing => missing ?? keepAlive());
      return () => {
        punching = false;
        review();
      };
    },

    /** The employee's own act on this phone: a punch, or accepting the offer. */
    allow(): void {
      const shift = ledger.status.get();
      if (shift?.state === 'on_shift' && !stopped) {
        consent = shift.in.id;
        savedConsent.write(consent);
        if (status.get() === 'offered') {
          status.set('on');
        }
        review();
      }
    },

    stop() {
      stopped = true;
      stopReviews();
      review();
    },
  };
}

async function missingPermission(
  permissions: Permissions,
): Promise<SharingStatus | null> {
  const [location, background] = await Promise.all([
    permissions.check('location'),
    permissions.check('backgroundLocation'),
  ]);
  if (location === 'approximate') {
    return 'needs_precision';
  }
  return location === 'granted' && background === 'granted'
    ? null
    : 'needs_permission';
}
