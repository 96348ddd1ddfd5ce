import { randomUUID } from 'node:crypto';
import { syncLocations } from '@lerem/core/api/attendance';
import type { PunchKind } from '@lerem/core/attendance/model';
import { MINUTE, toIso } from '@lerem/core/time/units';
import { instantInZone } from '@lerem/core/time/zones';
import { expect } from 'vitest';
import { near, TIMEZONE } from '../../dev/company/places';
import type { Company, Employee } from './support/company';
import type { Phone } from './support/phone';

export async function hirePair(company: Company) {
  const dara = await company.hire({ name: 'Dara Karim', isManager: true });
  const shilan = await company.hire({
    name: 'Shilan Aziz',
    managerId: dara.id,
  });
  return { dara, shilan };
}

/** Moves the clock to each time of today in turn, and punches. */
export async function work(
  company: Company,
  employee: Employee,
  punches: Record<string, PunchKind>,
) {
  for (const [time, kind] of Object.entries(punches)) {
    await company.setTime(time);
    await company.punch(employee, kind);
  }
}

/** Each shift is a date, a start and an end. */
export function schedule(
  company: Company,
  { id }: Employee,
  ...shifts: [string, string, string][]
) {
  return company.hr.addShifts(
    shifts.map(([date, startTime, endTime]) => ({
      employeeId: id,
      siteId: company.site.id,
      date,
      startTime,
      endTime,
    })),
  );
}

/** A point for each minute between two times of today, both included. */
export function sendPoints(
  company: Company,
  employee: Employee,
  from: string,
  to = from,
  metres?: number,
) {
  const [start, end] = [from, to].map(time =>
    instantInZone(company.today(), time, TIMEZONE),
  );
  const points = Array.from(
    { length: (end - start) / MINUTE + 1 },
    (_, minute) => ({
      id: randomUUID(),
      recordedAt: toIso(start + minute * MINUTE),
      ...near(company.site, metres),
    }),
  );
  return employee.call(syncLocations, { body: { points } });
}

export const dayCard = (phone: Phone, date: string) =>
  phone.page.getByTestId(`day-${date}`).filter({ visible: true }).last();

export const withoutMarks = (text: string) =>
  text.replace(/[\u2060\u2066-\u2069]/g, '');

export async function seeOnDay(phone: Phone, date: string, ...all: string[]) {
  const card = dayCard(phone, date);
  await card.waitFor();
  for (const words of all) {
    await expect
      .poll(async () => withoutMarks(await card.innerText()))
      .toContain(withoutMarks(words));
  }
}
