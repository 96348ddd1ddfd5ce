import {
  addDays,
  datesIn,
  daysBetween,
  weekdayOf,
} from '@lerem/core/time/dates';
import { HOUR, toMs } from '@lerem/core/time/units';
import { dateInZone, instantInZone, timeInZone } from '@lerem/core/time/zones';
import { calendarOf, periodOf, todayOf, type Demo, type Member } from './demo';
import type { NewShift } from './hr-console';
import { LOGINS, type Colleague, type Login } from './people';
import { TIMEZONE } from './places';

type Slot = Pick<NewShift, 'date' | 'startTime' | 'endTime'>;

const CREW_SHIFT_MS = 8 * HOUR;
const LEAST_REST_MS = 8 * HOUR;
/** Short, since the next opening of the demo moves the crew's hours. */
const CREW_NOTICE_MS = 4 * HOUR;

const startOf = (slot: Slot) =>
  instantInZone(slot.date, slot.startTime, TIMEZONE);

export const isWeekday = (date: string) => weekdayOf(date) <= 4;

/** Adds the shifts that follow a member's last one. */
export async function extendRota(demo: Demo, member: Member): Promise<void> {
  const { person, employee, site } = member;
  const last = (await calendarOf(demo, member)).shifts.at(-1);
  const rested = last ? toMs(last.endsAt) + LEAST_REST_MS : 0;
  const slots =
    'hours' in person ? officeSlots(demo, person) : crewSlots(demo, person);
  await demo.hr.addShifts(
    slots
      .filter(slot => startOf(slot) >= rested)
      .map(slot => ({ ...slot, employeeId: employee.id, siteId: site.id })),
  );
}

function officeSlots(demo: Demo, login: Login): Slot[] {
  const { hours, pay } = login;
  const [period, today] = [periodOf(demo), todayOf(demo)];
  const from = pay === null ? addDays(today, 1) : period.from;
  // The first phone on the page shows its split shift at a weekend too.
  const isExtraDay = (date: string) =>
    login === LOGINS.shilan && date === today;
  return datesIn({ ...period, from })
    .filter(date => isWeekday(date) || isExtraDay(date))
    .flatMap(date =>
      hours.map(([startTime, endTime]) => ({ date, startTime, endTime })),
    );
}

function crewSlots(demo: Demo, { startsIn }: Colleague): Slot[] {
  const openingDay = dateInZone(demo.openedAt, TIMEZONE);
  const start = Math.min(
    (Math.floor(demo.openedAt / HOUR) + startsIn) * HOUR,
    instantInZone(openingDay, '23:59', TIMEZONE),
  );
  const startTime = timeInZone(start, TIMEZONE);
  const endTime = timeInZone(start + CREW_SHIFT_MS, TIMEZONE);
  const isDayOff = (date: string) =>
    [3, 4].includes(Math.abs(daysBetween(date, openingDay)) % 7);
  return datesIn(periodOf(demo))
    .filter(date => !isDayOff(date))
    .map(date => ({ date, startTime, endTime }))
    .filter(slot => startOf(slot) <= demo.now() + CREW_NOTICE_MS);
}
