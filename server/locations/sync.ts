import { locationPoint, type LocationPoint } from '@lerem/core/api/attendance';
import { holds, privateStretches } from '@lerem/core/attendance/timeline';
import { isInFuture } from '@lerem/core/attendance/status';
import { toIso, toMs } from '@lerem/core/time/units';
import { z } from 'zod';
import { periodOf } from '../attendance/revise';
import type { Timeline } from '../attendance/store';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { oldestKept } from './retention';

/** A call brings up to a thousand. */
const compiledPoint = z.compile(locationPoint);

const UTC_TO_THE_MILLISECOND = /\.\d{3}Z$/;

/**
 * Keeps the points that lie in working time by the punches held, and discards
 * the rest. It starts again if a punch arrives meanwhile.
 */
export async function syncPoints(
  stores: Stores,
  employee: Employee,
  items: readonly unknown[],
  now: number,
  latest?: Timeline,
): Promise<{ stored: number; discarded: number }> {
  const timely = items
    .flatMap(item => compiledPoint.safeParse(item).data ?? [])
    .map(point => ({ point, time: toMs(point.recordedAt) }))
    .filter(({ time }) => time >= oldestKept(now) && !isInFuture(time, now));
  if (timely.length === 0) {
    return { stored: 0, discarded: items.length };
  }

  const period = periodOf(timely.map(({ time }) => time));
  const { states, version } = latest?.states.every(
    ({ since }) => since <= period.from,
  )
    ? latest
    : await stores.attendance.timeline(employee.id, period);
  const privateTime = privateStretches(states);
  const kept = timely
    .filter(({ time }) => !privateTime.some(stretch => holds(stretch, time)))
    .map(({ point }) => inUtc(point));
  return (await stores.locations.add(employee.id, kept, version))
    ? { stored: kept.length, discarded: items.length - kept.length }
    : syncPoints(stores, employee, items, now);
}

/** PostgreSQL would refuse the widest offsets, and round finer fractions up. */
function inUtc(point: LocationPoint): LocationPoint {
  return UTC_TO_THE_MILLISECOND.test(point.recordedAt)
    ? point
    : { ...point, recordedAt: toIso(point.recordedAt) };
}
