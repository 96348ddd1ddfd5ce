import {
  isPointDue,
  POINT_EVERY_MS,
  roundedPlace,
  STILL_FIX_MS,
  type Sample,
} from '@lerem/core/tracking/sampling';
import type { Fix, PositionFault, Unsubscribe } from '../../types/device';
import type { Phone } from '../phone';
import { createTimer } from '../timing';
import { stopAll } from '../watched';

interface RecorderEvents {
  onSample(sample: Sample): void;
  /** Null once fixes arrive again. */
  onFault(fault: PositionFault | null): void;
}

/** Turns the stream of fixes into a sample every 60 s or 50 m. */
export function startRecorder(
  { device, position, serverClock }: Phone,
  events: RecorderEvents,
): Unsubscribe {
  const timer = createTimer(device.clock);
  let latest: Fix | null = null;
  let last: Sample | null = null;

  const sampleOf = (fix: Fix) => ({
    ...roundedPlace(fix),
    at: device.clock.now(),
  });

  function record(fix: Fix) {
    timer.set(POINT_EVERY_MS, onTime);
    last = sampleOf(fix);
    events.onSample(last);
  }

  function onTime() {
    timer.set(POINT_EVERY_MS, onTime);
    if (latest && serverClock.ageOfFix(latest.time) <= STILL_FIX_MS) {
      record(latest);
    }
  }

  timer.set(POINT_EVERY_MS, onTime);
  const leave = position.join({
    onFix(fix) {
      latest = fix;
      events.onFault(null);
      if (isPointDue(last, sampleOf(fix))) {
        record(fix);
      }
    },
    onFault(fault) {
      latest = null;
      events.onFault(fault);
    },
  });
  return stopAll([leave, timer.cancel]);
}
