import type { Calendar, Shift } from '../api/calendar';
import { LONG_SEGMENT_MS } from '../attendance/days';
import { isExcused } from '../schedule/turnout';
import { MINUTE, toMs } from '../time/units';

const BEFORE_START_MS = 15 * MINUTE;
const AFTER_END_MS = 15 * MINUTE;

/** Android keeps at most 50 scheduled notifications, and iOS 64. */
const MAX_REMINDERS = 40;

export type Reminder =
  | { kind: 'long_segment'; at: number; clockedInAt: number }
  | { kind: 'shift_start' | 'shift_end'; at: number; shift: Shift };

interface ReminderFacts {
  /** The start of the running segment, or null when off shift. */
  clockedInAt: number | null;
  calendar: Calendar;
  /** The 16-hour reminder cannot be switched off. */
  shiftReminders: boolean;
}

/** The reminders still to come if the employee punches no more, soonest first. */
export function planReminders(facts: ReminderFacts, now: number): Reminder[] {
  const { clockedInAt, calendar, shiftReminders } = facts;
  const shifts = shiftReminders
    ? calendar.shifts.filter(shift => !isExcused(calendar, shift.date))
    : [];
  const clockedIn = (at: number) =>
    clockedInAt !== null &&
    clockedInAt < at &&
    at < clockedInAt + LONG_SEGMENT_MS;
  const scheduled = (at: number) =>
    shifts.some(shift => toMs(shift.startsAt) <= at && at < toMs(shift.endsAt));

  const reminders: Reminder[] = [];
  if (clockedInAt !== null) {
    reminders.push({
      kind: 'long_segment',
      at: clockedInAt + LONG_SEGMENT_MS,
      clockedInAt,
    });
  }
  for (const shift of shifts) {
    const before = toMs(shift.startsAt) - BEFORE_START_MS;
    const after = toMs(shift.endsAt) + AFTER_END_MS;
    if (!clockedIn(before)) {
      reminders.push({ kind: 'shift_start', at: before, shift });
    }
    if (clockedIn(toMs(shift.endsAt)) && !scheduled(after)) {
      reminders.push({ kind: 'shift_end', at: after, shift });
    }
  }
  return reminders
    .filter(reminder => reminder.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
}
