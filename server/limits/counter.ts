import { DAY, MINUTE } from '@lerem/core/time/units';
import { ApiError } from '../http/api-error';

const PERIODS = { minute: MINUTE, day: DAY };

/**
 * Refuses what an employee sends past `max` in a period. Each server counts
 * for itself, since a shared count would add a write to every call.
 */
export function createCounter(
  max: number,
  things: string,
  per: keyof typeof PERIODS,
) {
  const counts = new Map<string, number>();
  let countedPeriod = 0;

  return (employeeId: string, now: number, amount = 1): void => {
    const period = Math.floor(now / PERIODS[per]);
    if (period !== countedPeriod) {
      countedPeriod = period;
      counts.clear();
    }
    const count = (counts.get(employeeId) ?? 0) + amount;
    if (count > max) {
      throw new ApiError(
        'rate_limited',
        `The limit is ${max} ${things} a ${per}.`,
        { retryAfterMs: (period + 1) * PERIODS[per] - now },
      );
    }
    counts.set(employeeId, count);
  };
}
