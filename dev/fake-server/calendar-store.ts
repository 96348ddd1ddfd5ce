import type { Calendar } from '@lerem/core/api/calendar';
import { shiftInstants } from '@lerem/core/schedule/shifts';
import { isWithin, type DateRange } from '@lerem/core/time/dates';
import type { CalendarStore, Scheduled } from '@lerem/server/calendar/store';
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

    return {
      shifts: inRange(shifts.filter(each => each.employeeId === employee.id))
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
          .flatMap(({ id: requestId, chargedDates, typeName, halfDay }) =>
            chargedDates.map(date => ({ date, requestId, typeName, halfDay })),
          ),
      ),
    };
  }

  return {
    between,
    ofEach: (employees, range) =>
      Promise.all(employees.map(employee => between(employee, range))),
  };
}
