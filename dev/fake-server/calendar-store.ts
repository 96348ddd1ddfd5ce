import type { Calendar } from '@lerem/core/api/calendar';
import { rangeOf } from '@lerem/core/leave/quote';
import { shiftInstants } from '@lerem/core/schedule/shifts';
import { isWithin, type DateRange } from '@lerem/core/time/dates';
import type { CalendarStore, Scheduled } from '@lerem/server/calendar/store';
import type { StoredLeave } from '@lerem/server/leave/store';
import type { Memory } from './memory';

export function memoryCalendarStore(memory: Memory): CalendarStore {
  async function between(
    employee: Scheduled,
    range: DateRange,
  ): Promise<Calendar> {
    const { shifts, sites, holidays } = memory.company;
    const taken = await memory.stores.leave.takenBy(employee.id, range);
    const inRange = <Row extends { date: string }>(rows: Row[]) =>
      rows
        .filter(({ date }) => isWithin(date, range))
        .sort((a, b) => a.date.localeCompare(b.date));

    const own = shifts.filter(each => each.employeeId === employee.id);
    const workdays = own
      .map(({ date }) => date)
      .filter(date => !holidays.some(holiday => holiday.date === date));
    const datesOff = (leave: StoredLeave) =>
      new Set([
        ...leave.chargedDates,
        ...workdays.filter(date => isWithin(date, rangeOf(leave))),
      ]);

    return {
      shifts: inRange(own)
        .map(({ id, siteId, date, startTime, endTime }) => ({
          id,
          siteId,
          siteName: sites.find(site => site.id === siteId)?.name ?? '',
          date,
          startTime,
          endTime,
          ...shiftInstants({ date, startTime, endTime }, employee.timezone),
        }))
        .sort((a, b) => a.startsAt.localeCompare(b.startsAt)),
      holidays: inRange(holidays),
      leave: inRange(
        taken
          .filter(({ status }) => status === 'approved')
          .flatMap(leave => {
            const { id: requestId, typeName, halfDay } = leave;
            return Array.from(datesOff(leave), date => ({
              date,
              requestId,
              typeName,
              halfDay,
            }));
          }),
      ),
    };
  }

  return {
    between,
    ofEach: (employees, range) =>
      Promise.all(employees.map(employee => between(employee, range))),
  };
}
