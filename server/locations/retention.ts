import { POINT_RETENTION_DAYS } from '@lerem/core/retention';
import { DAY, toIso } from '@lerem/core/time/units';
import type { Stores } from '../database/database';

/** The time of the oldest point that may be kept. */
export function oldestKept(now: number): number {
  return now - POINT_RETENTION_DAYS * DAY;
}

/** In short steps and with no employee's lock, so that no punch waits for it. */
export async function deleteOldPoints(
  stores: Stores,
  now: number,
): Promise<void> {
  const cutoff = toIso(oldestKept(now));
  let cursor: string | null = null;
  do {
    cursor = await stores.locations.deleteBefore(cutoff, cursor);
  } while (cursor);
}
