import { MINUTE } from '@lerem/core/time/units';
import { ApiError } from './api-error';

/**
 * Refuses an employee's calls past `max` in a minute. Each server counts for
 * itself, since a shared count would add a write to every call.
 */
export function createCallCounter(max: number) {
  const counts = new Map<string, number>();
  let countedMinute = 0;

  return (employeeId: string, now: number): void => {
    const minute = Math.floor(now / MINUTE);
    if (minute !== countedMinute) {
      countedMinute = minute;
      counts.clear();
    }
    const count = (counts.get(employeeId) ?? 0) + 1;
    counts.set(employeeId, count);
    if (count > max) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${max} calls a minute.`,
        {
          retryAfterMs: (minute + 1) * MINUTE - now,
        },
      );
    }
  };
}
