import { randomUUID } from 'node:crypto';
import type { Decision } from '@lerem/core/api/decisions';
import {
  createLeave,
  getBalances,
  type LeaveForm,
} from '@lerem/core/api/leave';
import { listNotifications } from '@lerem/core/api/notifications';
import { createRequest, type RequestForm } from '@lerem/core/api/requests';
import { datesIn, weekdayOf, type DateRange } from '@lerem/core/time/dates';
import type { Client } from './client';
import type { Person, World } from './world';

export const ANNUAL = { en: 'Annual', ar: 'سنوية', ckb: 'ساڵانە' };

export function sundayToThursday(range: DateRange): string[] {
  return datesIn(range).filter(date => weekdayOf(date) <= 4);
}

interface TeamOptions {
  entitledDays?: number;
  allowHalfDay?: boolean;
  shiftDates?: string[];
  name?: string;
  manager?: Person;
}

/** An employee with a manager, a schedule for March 2027 and annual leave. */
export async function hireTeam(
  world: Pick<World, 'hr' | 'hire'>,
  options: TeamOptions = {},
) {
  const {
    name = 'Shilan Aziz',
    entitledDays = 20,
    allowHalfDay = true,
    shiftDates = sundayToThursday({ from: '2027-03-01', to: '2027-03-31' }),
  } = options;
  const { hr } = world;
  const siteId = await hr.addSite({
    name: `Site ${randomUUID()}`,
    lat: 36.19,
    lng: 44.01,
    radiusM: 100,
  });
  const manager =
    options.manager ??
    (await world.hire({ name: 'Dara Karim', isManager: true }));
  const me = await world.hire({
    name,
    managerId: manager.id,
    siteIds: [siteId],
  });
  const leaveTypeId = await hr.addLeaveType({ name: ANNUAL, allowHalfDay });

  const schedule = (dates: string[], startTime = '08:00', endTime = '12:00') =>
    hr.addShifts(
      dates.map(date => ({
        employeeId: me.id,
        siteId,
        date,
        startTime,
        endTime,
      })),
    );
  const entitle = (year: number, days: number) =>
    hr.setBalance({ employeeId: me.id, leaveTypeId, year, entitledDays: days });
  const form = (
    startDate: string,
    endDate = startDate,
    rest: Partial<LeaveForm> = {},
  ) => ({
    body: { id: randomUUID(), leaveTypeId, startDate, endDate, ...rest },
  });
  await schedule(shiftDates);
  await entitle(2027, entitledDays);

  return {
    me,
    manager,
    schedule,
    entitle,
    form,
    ask: (...parts: Parameters<typeof form>) =>
      me.call(createLeave, form(...parts)),
    balances: async () => (await me.call(getBalances)).balances,
  };
}

export function requestForm(rest: Partial<RequestForm> = {}) {
  return {
    body: {
      id: randomUUID(),
      type: 'document' as const,
      title: 'Salary letter',
      ...rest,
    },
  };
}

export function sendRequest(person: Client, rest?: Partial<RequestForm>) {
  return person.call(createRequest, requestForm(rest));
}

export function about({ id }: { id: string }) {
  return { params: { id } };
}

export function deciding(
  request: { id: string },
  status: Decision['status'],
  comment?: string,
) {
  return { ...about(request), body: { status, comment } };
}

/** Newest first. */
export async function newsFor(person: Client) {
  const { notifications } = await person.call(listNotifications);
  return notifications.map(({ refId, news }) => ({ refId, ...news }));
}
