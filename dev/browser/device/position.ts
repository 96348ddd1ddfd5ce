import { MINUTE, SECOND } from '@lerem/core/time/units';
import type { Fix, Position, PositionFault } from '../../../src/types/device';
import { moved } from '../../company/places';
import { surroundings, system } from '../this-phone';
import { clock, trueTime } from './clock';

const APPROXIMATE_M = 2000;
const WALK = { radiusM: 60, lapMs: 3 * MINUTE };

export const position: Position = {
  watch(onFix, onFault) {
    if (system.get().watchingPosition) {
      throw new Error('Only one position watch may run at a time');
    }
    system.update({ watchingPosition: true });

    let next = setTimeout(report);
    const unsubscribe = surroundings.subscribe(report);

    function report() {
      clearTimeout(next);
      next = setTimeout(report, SECOND);
      const reading = read();
      return typeof reading === 'string' ? onFault(reading) : onFix(reading);
    }

    return () => {
      clearTimeout(next);
      unsubscribe();
      system.update({ watchingPosition: false });
    };
  },
};

function read(): Fix | PositionFault {
  const { position: place, permissions } = surroundings.get();
  if (permissions.location === 'denied' || permissions.location === 'blocked') {
    return 'denied';
  }
  if (typeof place === 'string') {
    return place === 'no_fix' ? 'unavailable' : place;
  }
  const { lat, lng } = place.walking
    ? moved(place, WALK.radiusM, (360 * trueTime()) / WALK.lapMs)
    : place;
  return {
    lat,
    lng,
    accuracyM:
      permissions.location === 'approximate' ? APPROXIMATE_M : place.accuracyM,
    time: clock.now(),
    mocked: place.mocked ?? false,
  };
}
