import { CLOCK_TOLERANCE_MS } from '@lerem/core/attendance/status';
import { addDays } from '@lerem/core/time/dates';
import { toIso } from '@lerem/core/time/units';
import { dateInZone } from '@lerem/core/time/zones';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';

/** The instant whose state is the present one, since a phone may run fast. */
export function present(now: number): string {
  return toIso(now + CLOCK_TOLERANCE_MS);
}

/** For each employee in turn, the days that Today needs, as JSON text. */
export function recentDays(
  stores: Stores,
  employees: Pick<Employee, 'id' | 'timezone'>[],
  now: number,
): Promise<string[]> {
  return stores.attendance.recentDays(
    employees.map(({ id, timezone }) => ({
      id,
      from: addDays(dateInZone(now, timezone), -1),
    })),
    present(now),
  );
}

export async function todayAnswer(
  stores: Stores,
  employee: Employee,
  now: number,
): Promise<string> {
  const [days] = await recentDays(stores, [employee], now);
  return `{"days":${days}}`;
}
