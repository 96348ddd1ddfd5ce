import { createHash } from 'node:crypto';
import type { CheckedPunch } from '@lerem/core/api/attendance';
import type { Calendar, Shift } from '@lerem/core/api/calendar';
import type { PunchKind } from '@lerem/core/attendance/model';
import { isExcused } from '@lerem/core/schedule/turnout';
import { HOUR, MINUTE, toMs } from '@lerem/core/time/units';
import type { NewCheck } from '@lerem/server/face/store';
import type { Demo, Member } from './demo';
import type { Colleague } from './people';

/** A punch that the demo will make. What is left out is ordinary. */
export interface PlannedPunch {
  kind: PunchKind;
  time: number;
  sent?: Partial<CheckedPunch>;
  face?: Partial<NewCheck>;
  receivedAt?: number;
}

export interface PlannedShift {
  shift: Shift;
  punches: PlannedPunch[];
}

/** How a member works each shift. Asked again, it gives the same answer. */
export function planShifts(
  demo: Demo,
  { person }: Member,
  calendar: Calendar,
): PlannedShift[] {
  return calendar.shifts
    .filter(shift => isWorked(shift, calendar))
    .map(shift => {
      const staged = Math.abs(toMs(shift.startsAt) - demo.openedAt) < 12 * HOUR;
      return {
        shift,
        punches:
          staged && 'plays' in person
            ? stagedPunches(shift, person, demo.openedAt)
            : ordinaryPunches(shift, person.email),
      };
    });
}

function isWorked({ date, startTime }: Shift, calendar: Calendar): boolean {
  const halfDay = calendar.leave.some(day => day.date === date && day.halfDay);
  return halfDay ? startTime < '12:00' : !isExcused(calendar, date);
}

function ordinaryPunches({ startsAt, endsAt }: Shift, email: string) {
  const dice = createHash('sha256')
    .update(email + startsAt)
    .digest();
  const minutes = (die: number, least: number, most: number) =>
    Math.round((least + (dice.readUInt8(die) / 255) * (most - least)) * MINUTE);
  const oneIn = (die: number, times: number) =>
    dice.readUInt8(die) % times === 0;

  const start = toMs(startsAt);
  const end = toMs(endsAt);
  const isLong = end - start > 6 * HOUR;
  const pause = (start + end) / 2 + minutes(0, -15, 30);
  return punchesAt(
    start + (oneIn(1, 14) ? minutes(2, 7, 25) : minutes(2, -8, 3)),
    end + minutes(3, -1, 9),
    isLong || oneIn(4, 3)
      ? [pause, pause + (isLong ? minutes(5, 25, 35) : minutes(5, 10, 16))]
      : null,
  );
}

function stagedPunches(shift: Shift, { plays }: Colleague, openedAt: number) {
  const start = toMs(shift.startsAt);
  const pause = plays === 'on_break' ? openedAt - 6 * MINUTE : start + 5 * HOUR;
  return plays === 'no_punch'
    ? []
    : punchesAt(
        plays === 'late' ? start + 24 * MINUTE : start,
        toMs(shift.endsAt),
        [pause, pause + 45 * MINUTE],
      );
}

function punchesAt(
  start: number,
  end: number,
  pause: [number, number] | null,
): PlannedPunch[] {
  const breaks: PlannedPunch[] =
    pause && start < pause[0] && pause[1] < end
      ? [
          { kind: 'break_start', time: pause[0] },
          { kind: 'break_end', time: pause[1] },
        ]
      : [];
  return [{ kind: 'in', time: start }, ...breaks, { kind: 'out', time: end }];
}
