import type { Balance, LeaveQuote } from '@lerem/core/api/leave';
import { toBalance } from '@lerem/core/leave/balance';
import {
  choiceProblem,
  quoteLeave,
  rangeOf,
  refusedQuote,
  type LeaveChoice,
} from '@lerem/core/leave/quote';
import { PATTERN_DATES } from '@lerem/core/leave/working-days';
import { yearOf } from '@lerem/core/time/dates';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';
import type { LeaveType } from './store';

/** The days of the request `exceptId` are not held. */
export async function balancesOf(
  stores: Stores,
  employeeId: string,
  fromYear: number,
  exceptId?: string,
): Promise<Balance[]> {
  const entitlements = await stores.leave.entitlements(employeeId, fromYear);
  const pending = await stores.leave.pendingOf(employeeId);
  const held = pending.filter(({ id }) => id !== exceptId);
  return entitlements.map(entitlement => toBalance(entitlement, held));
}

export async function quoteFor(
  stores: Stores,
  employee: Employee,
  choice: LeaveChoice & { id?: string },
): Promise<LeaveQuote & { type: LeaveType }> {
  const type = await stores.leave.type(choice.leaveTypeId);
  if (!type) {
    throw new ApiError('not_found', 'There is no such leave type.');
  }
  // A range of centuries is refused before anything is read for it.
  const problem = choiceProblem(choice, type.allowHalfDay);
  if (problem) {
    return { ...refusedQuote(problem), type };
  }

  const range = rangeOf(choice);
  const { shifts, holidays } = await stores.calendar.between(employee, range);
  const latest = await stores.leave.latestShiftDates(
    employee.id,
    PATTERN_DATES,
  );
  const taken = await stores.leave.takenBy(employee.id, range);
  const quote = quoteLeave(choice, {
    allowHalfDay: type.allowHalfDay,
    roster: {
      shiftDates: [...shifts.map(({ date }) => date), ...latest],
      holidays: holidays.map(({ date }) => date),
    },
    balances: await balancesOf(
      stores,
      employee.id,
      yearOf(range.from),
      choice.id,
    ),
    taken: taken.filter(({ id }) => id !== choice.id),
  });
  return { ...quote, type };
}
