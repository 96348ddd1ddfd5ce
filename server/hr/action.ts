import type { Day } from '@lerem/core/attendance/model';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';

/** An action runs in a transaction that holds the employee's lock. */
export interface Context {
  stores: Stores;
  employee: Employee;
  /** The database user who asked. */
  by: string;
  now: number;
}

/** Resolves with the outcome, in words for HR. */
export type Action = (context: Context, args: unknown) => Promise<string>;

/** What days come to after a change, so that HR sees if it was what they meant. */
export function describeDays(days: readonly Day[]): string {
  return days
    .flatMap(({ date, totalMinutes, segments, strayPunchIds }) => [
      `The app now shows ${totalMinutes} minutes for ${date}.`,
      segments.some(
        ({ status }) => status === 'open' || status === 'unfinished',
      ) && 'A clock-in there has no clock-out.',
      strayPunchIds.length > 0 && 'A punch there has nothing to pair with.',
    ])
    .filter(Boolean)
    .join(' ');
}
