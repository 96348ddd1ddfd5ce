import { POINT_RETENTION_DAYS } from '@lerem/core/retention';
import { DAY } from '@lerem/core/time/units';

/** The time of the oldest point that may be kept. */
export function oldestKept(now: number): number {
  return now - POINT_RETENTION_DAYS * DAY;
}
