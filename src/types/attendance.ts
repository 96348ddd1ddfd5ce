import type { Calendar } from '@lerem/core/api/calendar';
import type { Day } from '@lerem/core/attendance/model';
import type { ShiftStatus } from '@lerem/core/attendance/status';

/** Unsent punches are merged into all of these. */
export interface TodayView {
  /** Today's date in the employee's zone. */
  date: string;
  /** The day that work now counts towards: a night shift's is the day it began. */
  workDate: string;
  status: ShiftStatus;
  /** Today, after the earlier day of a segment that ran into it. */
  days: Day[];
  /** Today's plan, with a night shift from yesterday until it ends. */
  calendar: Calendar;
  /** The running segment has long outlasted its shift, or with no time given, 16 hours. */
  overdue: { shiftEndTime: string | null } | null;
}

export interface MonthView {
  /** Oldest first; only days that have a punch. */
  days: Day[];
  calendar: Calendar;
}
