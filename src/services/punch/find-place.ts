import type { PunchKind } from '@lerem/core/attendance/model';
import {
  locate,
  metresOutside,
  placeFault,
  type Site,
} from '@lerem/core/geo/geofence';
import { SECOND } from '@lerem/core/time/units';
import { FRESH_FIX_MS } from '@lerem/core/tracking/sampling';
import type { Fix, Unsubscribe } from '../../types/device';
import type { PunchPlace, PunchRefusal } from '../../types/punch';
import type { SignedIn } from '../session/signed-in';
import { createTimer } from '../timing';

const FIX_DEADLINE_MS = 20 * SECOND;

interface PlaceEvents {
  /** The latest fix is not good enough, and a better one may come. */
  onWaiting(accuracyM: number): void;
  /** It comes again for each newer fix that will do. */
  onFound(fix: Fix, place: PunchPlace): void;
  /** The last fix found has grown too old to punch with. */
  onStale(): void;
  onRefused(refusal: PunchRefusal): void;
}

/**
 * Looks for a fix that allows the punch. Nobody is turned away from a fence
 * before `sitesChecked` settles, since HR may have moved it.
 */
export function findPlace(
  { device, position, profile, serverClock }: SignedIn,
  { kind, sitesChecked }: { kind: PunchKind; sitesChecked: Promise<void> },
  events: PlaceEvents,
): Unsubscribe {
  const timer = createTimer(device.clock);
  let best: Fix | null = null;
  let found = false;
  let sitesAreCurrent = false;
  let stopped = false;

  function consider(fix: Fix, lastChance = false) {
    const verdict = judge(kind, fix, profile.get().sites);
    if ('place' in verdict) {
      found = true;
      timer.set(FRESH_FIX_MS - serverClock.ageOfFix(fix.time), events.onStale);
      events.onFound(fix, verdict.place);
    } else if (lastChance || (verdict.certain && sitesAreCurrent)) {
      events.onRefused(verdict.refusal);
    } else if (!found) {
      events.onWaiting(fix.accuracyM);
    }
  }

  timer.set(FIX_DEADLINE_MS, () =>
    best ? consider(best, true) : events.onRefused({ reason: 'no_fix' }),
  );
  void sitesChecked.then(() => {
    sitesAreCurrent = true;
    if (best && !found && !stopped) {
      consider(best);
    }
  });
  const leave = position.join({
    onFix(fix) {
      best = best && best.accuracyM < fix.accuracyM ? best : fix;
      consider(fix);
    },
    onFault(fault) {
      if (fault !== 'unavailable') {
        events.onRefused({
          reason: fault === 'denied' ? 'location_permission' : 'location_off',
        });
      }
    },
  });

  return () => {
    stopped = true;
    timer.cancel();
    leave();
  };
}

/** A refusal is certain when no better fix of the same spot could lift it. */
function judge(
  kind: PunchKind,
  fix: Fix,
  sites: readonly Site[],
): { place: PunchPlace } | { refusal: PunchRefusal; certain: boolean } {
  const { accuracyM } = fix;
  const fence = locate(fix, sites);
  const fault = placeFault(kind, fix, fence);
  if (!fault) {
    const site = fence?.inside
      ? { name: fence.site.name, metresFromCentre: Math.round(fence.distanceM) }
      : null;
    return { place: { site, accuracyM } };
  }
  if (fault === 'location_imprecise') {
    return { refusal: { reason: fault, accuracyM }, certain: false };
  }
  if (!fence) {
    return { refusal: { reason: 'no_site' }, certain: true };
  }
  const outside = metresOutside(fence);
  return {
    refusal: {
      reason: fault,
      siteName: fence.site.name,
      metresOutside: outside,
    },
    // A third of all fixes are further off than their stated accuracy.
    certain: outside > 2 * accuracyM,
  };
}
