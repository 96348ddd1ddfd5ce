import type { Calendar } from '../api/calendar';
import { emptyDay } from '../attendance/days';
import type { Day } from '../attendance/model';
import { scheduledMinutes } from '../schedule/shifts';
import { isExcused, turnoutOf } from '../schedule/turnout';
import { calendarWithin } from '../sync/merge';
import { addMonths, datesIn, monthRange } from '../time/dates';
import { toMs } from '../time/units';
import { dateInZone } from '../time/zones';
import { minutesSoFar } from './findings';
import { noteOf, type DayNote } from './note';

interface MonthFacts {
  month: string;
  days: readonly Day[];
  calendar: Calendar;
}

/** What happened on a date, beside what was planned. */
export interface DayRecord {
  day: Day;
  plan: Calendar;
  /** The running segment included. */
  minutes: number;
  note: DayNote | null;
}

export interface MonthRecord {
  month: string;
  /** Every date of the month, oldest first. */
  dates: DayRecord[];
  /** The dates with something to tell so far, oldest first. */
  eventful: DayRecord[];
  minutes: number;
  /** Of the shifts that have begun. */
  dueMinutes: number;
}

/** `neighbours` are days of the months around, which may attend this one's shifts. */
export function monthRecord(
  { month, days, calendar }: MonthFacts,
  neighbours: readonly Day[],
  timezone: string,
  now: number,
): MonthRecord {
  const turnout = turnoutOf(
    calendar,
    segmentsOf([...days, ...neighbours]),
    now,
  );
  const today = dateInZone(now, timezone);
  const dates = datesIn(monthRange(month)).map(date => {
    const day =
      days.find(each => each.date === date) ?? emptyDay(date, timezone);
    return {
      day,
      plan: planOn(calendar, date),
      minutes: day.segments.reduce(
        (total, each) => total + minutesSoFar(each, day, now),
        0,
      ),
      note: noteOf(
        day,
        turnout.filter(({ shift }) => shift.date === date),
        now,
      ),
    };
  });
  const begun = calendar.shifts.filter(shift => toMs(shift.startsAt) <= now);
  return {
    month,
    dates,
    eventful: dates.filter(
      ({ day, note }) =>
        note || (day.date <= today && isExcused(calendar, day.date)),
    ),
    minutes: dates.reduce((total, each) => total + each.minutes, 0),
    dueMinutes: dueMinutes({ ...calendar, shifts: begun }),
  };
}

/** The months before and after, where one could explain a shift that looks missed or late. */
export function neighboursNeeded(
  { month, days, calendar }: MonthFacts,
  now: number,
): [string | null, string | null] {
  const { from, to } = monthRange(month);
  const doubtful = turnoutOf(calendar, segmentsOf(days), now)
    .filter(
      ({ outcome, lateMinutes }) =>
        outcome === 'absent' || outcome === 'overdue' || lateMinutes > 0,
    )
    .map(({ shift }) => shift.date);
  return [
    doubtful.includes(from) ? addMonths(month, -1) : null,
    doubtful.includes(to) ? addMonths(month, 1) : null,
  ];
}

export function planOn(calendar: Calendar, date: string): Calendar {
  return calendarWithin([calendar], { from: date, to: date });
}

/** Scheduled minutes, less those on holidays and leave. Half a day of leave takes half. */
export function dueMinutes({ shifts, holidays, leave }: Calendar): number {
  const minutes = shifts
    .filter(({ date }) => !holidays.some(holiday => holiday.date === date))
    .map(shift => {
      const off = leave.find(({ date }) => date === shift.date);
      const shareLeft = off?.halfDay ? 0.5 : 0;
      return scheduledMinutes([shift]) * (off ? shareLeft : 1);
    });
  return Math.round(minutes.reduce((total, each) => total + each, 0));
}

function segmentsOf(days: readonly Day[]) {
  return days.flatMap(day => day.segments);
}
