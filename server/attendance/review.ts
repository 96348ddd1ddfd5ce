import type { Day } from '@lerem/core/attendance/model';
import { isUnapproved } from '@lerem/core/attendance/standing';
import { toIso } from '@lerem/core/time/units';
import type { Stores } from '../database/database';
import { ApiError } from '../http/api-error';
import { applyChange, neighboursOf } from './revise';
import type { Review } from './store';

/**
 * Stores HR's word on a punch, and gives the days that it altered. Runs in a
 * transaction that holds its owner's lock.
 */
export async function reviewPunch(
  stores: Stores,
  punchId: string,
  outcome: Review['outcome'],
  { by, note = null }: { by: string; note?: string | null },
  now: number,
): Promise<Day[]> {
  const [stored] = await stores.attendance.punches([punchId]);
  if (!stored) {
    throw new ApiError('not_found', 'There is no such punch.');
  }
  const { employeeId, punch } = stored;
  if (outcome === 'accepted' && isUnapproved(punch)) {
    throw new ApiError(
      'invalid_input',
      'A proposed punch earns time only when its request is approved.',
    );
  }
  if (outcome === 'accepted' && punch.withdrawn) {
    throw new ApiError(
      'invalid_input',
      'A correction removed that punch. To bring its time back, correct the day.',
    );
  }
  const before = await neighboursOf(stores, employeeId, [punch]);
  const after = before.map(each =>
    each.id === punch.id ? { ...each, review: outcome } : each,
  );
  const review = { outcome, by, note, at: toIso(now) };
  await stores.attendance.setReview(punch.id, review);
  return (await applyChange(stores, employeeId, { before, after })).days;
}
