import { z } from 'zod';
import { endpoint } from './endpoint';
import { byMonth, date, id, instant, localName, time } from './fields';

const shift = z.object({
  id,
  siteId: id,
  siteName: z.string(),
  date,
  startTime: time,
  /** When not after `startTime`, the shift ends the next day. */
  endTime: time,
  startsAt: instant,
  endsAt: instant,
});
export type Shift = z.infer<typeof shift>;

/** What is planned for an employee over some dates, each list in time order. */
export const calendar = z.object({
  shifts: z.array(shift),
  holidays: z.array(z.object({ date, name: localName })),
  /** The working days of approved leave: those it charged, and any scheduled since. */
  leave: z.array(
    z.object({
      date,
      requestId: id,
      typeName: localName,
      halfDay: z.boolean(),
    }),
  ),
});
export type Calendar = z.infer<typeof calendar>;

/** The seven days from `week`. */
export const getSchedule = endpoint({
  method: 'GET',
  path: '/schedule',
  access: 'employee',
  query: z.object({ week: date }),
  response: calendar,
});

export const getCalendar = endpoint({
  method: 'GET',
  path: '/calendar',
  access: 'employee',
  query: byMonth,
  response: calendar,
});
