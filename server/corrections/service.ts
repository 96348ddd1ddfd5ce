import { randomUUID } from 'node:crypto';
import type { Correction } from '@lerem/core/api/corrections';
import {
  applyCorrection,
  asApproved,
  proposedPunches,
  withoutCorrection,
  withProposalStatus,
} from '@lerem/core/attendance/correction';
import type { Day, Punch } from '@lerem/core/attendance/model';
import { changedDays } from '@lerem/core/attendance/revision';
import { isInFuture } from '@lerem/core/attendance/status';
import { toIso } from '@lerem/core/time/units';
import { applyChange, neighboursOf, punchesOf } from '../attendance/revise';
import type { Stores } from '../database/database';
import type { Employee } from '../employees/store';
import { ApiError } from '../http/api-error';

// Those that write run in a transaction that holds the employee's lock.

export interface RequestedCorrection {
  requestId: string;
  correction: Correction;
}

/** The employee with the zone that a day was worked in, which its corrections keep. */
export async function employeeOn(
  { attendance }: Stores,
  employee: Employee,
  date: string | null | undefined,
): Promise<Employee> {
  if (!date) {
    return employee;
  }
  const days = await attendance.days(employee.id, { from: date, to: date });
  const [day] = JSON.parse(days) as Day[];
  return day ? { ...employee, timezone: day.timezone } : employee;
}

/** Refuses a correction, or gives the days as it would leave them. */
export async function previewCorrection(
  stores: Stores,
  employee: Employee,
  correction: Correction,
  now: number,
): Promise<{ days: Day[]; firstDate: string | null }> {
  if (correction.add.some(({ time }) => isInFuture(time, now))) {
    throw new ApiError(
      'correction_in_future',
      'A correction cannot add a time that is still to come.',
    );
  }
  const setAside = await ownPunches(stores, employee.id, correction.setAside);
  if (setAside.length !== new Set(correction.setAside).size) {
    throw new ApiError(
      'correction_unknown_punch',
      'A punch to set aside is not on this employee’s record.',
    );
  }

  const { id, timezone } = employee;
  const trial = {
    requestId: randomUUID(),
    proposedAt: toIso(now),
    status: 'approved',
  } as const;
  const changed = [
    ...setAside,
    ...proposedPunches(correction, trial, timezone),
  ];
  const punches = await neighboursOf(stores, id, changed);
  const corrected = applyCorrection(punches, correction, trial, timezone);
  const { after } = changedDays(punches, corrected);
  const first = after.find(day => day.corrected) ?? setAside[0];
  return { days: after, firstDate: first?.date ?? null };
}

/** Stores the punches that a new request proposes. */
export async function proposeCorrection(
  stores: Stores,
  employee: Employee,
  { requestId, correction }: RequestedCorrection,
  now: number,
): Promise<void> {
  const punches = proposedPunches(
    correction,
    { requestId, proposedAt: toIso(now), status: 'pending' },
    employee.timezone,
  );
  await applyChange(stores, employee.id, {
    before: await neighboursOf(stores, employee.id, punches),
    added: punches.map(punch => ({
      employeeId: employee.id,
      punch: { ...punch, id: randomUUID() },
      place: null,
    })),
  });
}

/** Derives the days again, once the request is no longer pending. */
export async function settleCorrection(
  stores: Stores,
  employeeId: string,
  requested: RequestedCorrection,
  approved: boolean,
): Promise<void> {
  const { requestId, correction } = requested;
  const punches = await punchesNear(stores, employeeId, requested);
  if (approved) {
    await stores.attendance.withdraw(correction.setAside, requestId);
  }
  await applyChange(stores, employeeId, {
    before: withProposalStatus(punches, requestId, 'pending'),
    after: approved ? asApproved(punches, requestId, correction) : punches,
  });
}

/** The days that a stored correction touches, without it and with it approved. */
export async function daysAlteredBy(
  stores: Stores,
  employeeId: string,
  requested: RequestedCorrection,
): Promise<{ before: Day[]; after: Day[] }> {
  const { requestId, correction } = requested;
  const punches = await punchesNear(stores, employeeId, requested);
  const withdrawn = await stores.attendance.withdrawnBy(requestId);
  return changedDays(
    withoutCorrection(punches, requestId, withdrawn),
    asApproved(punches, requestId, correction),
  );
}

/** The punches of every day that a stored correction can alter. */
async function punchesNear(
  stores: Stores,
  employeeId: string,
  { requestId, correction }: RequestedCorrection,
): Promise<Punch[]> {
  const changed = [
    ...punchesOf(await stores.attendance.proposedBy(requestId)),
    ...(await ownPunches(stores, employeeId, correction.setAside)),
  ];
  return neighboursOf(stores, employeeId, changed);
}

async function ownPunches(
  stores: Stores,
  employeeId: string,
  ids: string[],
): Promise<Punch[]> {
  const stored = await stores.attendance.punches(ids);
  return punchesOf(stored.filter(each => each.employeeId === employeeId));
}
