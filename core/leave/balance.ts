import type { Balance } from '../api/leave';
import { yearOf } from '../time/dates';

/** A balance as HR keeps it. */
export type Entitlement = Omit<Balance, 'pendingDays' | 'remainingDays'>;

/** What a request takes from a balance. */
export interface Charge {
  leaveTypeId: string;
  chargedDates: string[];
  halfDay: boolean;
}

export interface YearShare {
  year: number;
  days: number;
}

/** Balances are kept in hundredths of a day, which binary fractions blur. */
export function subtractDays(days: number, taken: number): number {
  return (Math.round(days * 100) - Math.round(taken * 100)) / 100;
}

export function daysOf({ chargedDates, halfDay }: Charge): number {
  return chargedDates.length * (halfDay ? 0.5 : 1);
}

function daysInYear(charge: Charge, year: number): number {
  const chargedDates = charge.chargedDates.filter(
    date => yearOf(date) === year,
  );
  return daysOf({ ...charge, chargedDates });
}

/** Each year pays for its own days. */
export function sharesOf(charge: Charge): YearShare[] {
  return [...new Set(charge.chargedDates.map(yearOf))].map(year => ({
    year,
    days: daysInYear(charge, year),
  }));
}

export function toBalance(
  entitlement: Entitlement,
  pending: Charge[],
): Balance {
  const { leaveTypeId, year, entitledDays, usedDays } = entitlement;
  return {
    ...entitlement,
    pendingDays: pending
      .filter(charge => charge.leaveTypeId === leaveTypeId)
      .reduce((days, charge) => days + daysInYear(charge, year), 0),
    remainingDays: subtractDays(entitledDays, usedDays),
  };
}

export function findBalance(
  balances: Balance[],
  leaveTypeId: string,
  year: number,
): Balance | undefined {
  return balances.find(
    balance => balance.leaveTypeId === leaveTypeId && balance.year === year,
  );
}

/** One balance for each leave type, from a list that is in order of year. */
export function nearestOfEachType(balances: Balance[]): Balance[] {
  return balances.filter(
    balance =>
      balance ===
      balances.find(({ leaveTypeId }) => leaveTypeId === balance.leaveTypeId),
  );
}

/** What a new request can draw on: pending days are held. */
export function availableDays(balance: Balance): number {
  return subtractDays(balance.remainingDays, balance.pendingDays);
}

/** Whether approving the charge would leave every year at zero or above. */
export function canApprove(charge: Charge, balances: Balance[]): boolean {
  return sharesOf(charge).every(
    ({ year, days }) =>
      days <=
      (findBalance(balances, charge.leaveTypeId, year)?.remainingDays ?? 0),
  );
}
