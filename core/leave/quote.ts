import type {
  Balance,
  LeaveForm,
  LeaveProblem,
  LeaveQuote,
} from '../api/leave';
import { daysBetween, type DateRange } from '../time/dates';
import {
  availableDays,
  daysOf,
  findBalance,
  sharesOf,
  subtractDays,
} from './balance';
import { workingDays, type Roster } from './working-days';

export const MAX_LEAVE_SPAN_DAYS = 366;

export type Span = Pick<LeaveForm, 'startDate' | 'endDate'>;
export type LeaveChoice = Span & Pick<LeaveForm, 'leaveTypeId' | 'halfDay'>;

export interface LeaveFacts {
  allowHalfDay: boolean;
  roster: Roster;
  balances: Balance[];
  /** The employee's pending and approved requests. */
  taken: Span[];
}

export function rangeOf({ startDate, endDate }: Span): DateRange {
  return { from: startDate, to: endDate };
}

export function overlaps(one: Span, other: Span): boolean {
  return one.startDate <= other.endDate && other.startDate <= one.endDate;
}

/** What is wrong with the choice itself, whatever the schedule and balance. */
export function choiceProblem(
  { startDate, endDate, halfDay }: LeaveChoice,
  allowHalfDay: boolean,
): LeaveProblem | null {
  if (endDate < startDate) {
    return 'date_order';
  }
  if (daysBetween(startDate, endDate) >= MAX_LEAVE_SPAN_DAYS) {
    return 'range_too_long';
  }
  if (halfDay && !allowHalfDay) {
    return 'half_day_not_allowed';
  }
  return halfDay && startDate !== endDate ? 'half_day_range' : null;
}

export function refusedQuote(problem: LeaveProblem): LeaveQuote {
  return { days: 0, dates: [], projected: false, years: [], problem };
}

/** What the leave would cost, and the first reason, if any, to refuse it. */
export function quoteLeave(choice: LeaveChoice, facts: LeaveFacts): LeaveQuote {
  const problem = choiceProblem(choice, facts.allowHalfDay);
  if (problem) {
    return refusedQuote(problem);
  }
  const { dates, projected } = workingDays(rangeOf(choice), facts.roster);
  const charge = { ...choice, chargedDates: dates };
  const years = sharesOf(charge).map(({ year, days }) => {
    const balance = findBalance(facts.balances, choice.leaveTypeId, year);
    const available = balance ? availableDays(balance) : 0;
    return {
      year,
      days,
      availableDays: available,
      daysAfter: subtractDays(available, days),
    };
  });
  const cost = { days: daysOf(charge), dates, projected, years };

  if (facts.taken.some(other => overlaps(choice, other))) {
    return { ...cost, problem: 'leave_overlap' };
  }
  if (dates.length === 0) {
    return { ...cost, problem: 'no_working_day' };
  }
  const fits = years.every(year => year.daysAfter >= 0);
  return { ...cost, problem: fits ? null : 'insufficient_balance' };
}
