import type { Sharing } from '@lerem/core/api/attendance';
import { sharedSpans } from '@lerem/core/attendance/sharing';
import { workingStretches } from '@lerem/core/attendance/timeline';
import { DAY, toIso, toMs } from '@lerem/core/time/units';
import { dateInZone } from '@lerem/core/time/zones';
import { present } from '../attendance/today';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { oldestKept } from './retention';

/** When the location of a day's segments was shared, and with whom. */
export async function sharingOn(
  stores: Stores,
  employee: Employee,
  date: string,
  now: number,
): Promise<Sharing> {
  const oldest = oldestKept(now);
  const { states } = await stores.attendance.timeline(employee.id, {
    // Before the date begins in any zone. Its last segment may still be open.
    from: toIso(Math.max(toMs(date) - DAY, oldest)),
    to: present(now),
  });
  const spans: Sharing['spans'] = [];
  for (const { from, until } of workingStretches(states, date)) {
    const points = await stores.locations.shared(employee.id, {
      from: toIso(Math.max(from, oldest)),
      to: Number.isFinite(until) ? toIso(until - 1) : present(now),
    });
    spans.push(...sharedSpans(points));
  }
  const lastToExpire = dateInZone(oldest, employee.timezone);
  return { spans, expired: spans.length === 0 && date <= lastToExpire };
}
