import type { Day, TrustFlag } from '../attendance/model';
import { hasOpenFlag } from '../attendance/standing';
import type { Turnout } from '../schedule/turnout';
import {
  awaitsApproval,
  breakMinutesOf,
  lacksClockOut,
  openRefusals,
  refusalOf,
  unpairedPunches,
  type Refusal,
} from './findings';

export type DayNote =
  | { kind: 'refused'; reason: Refusal; time: string }
  | { kind: 'flagged'; flag: TrustFlag }
  | { kind: 'missed' | 'overdue'; startTime: string }
  | { kind: 'late' | 'breaks'; minutes: number }
  | {
      kind:
        | 'awaiting_approval'
        | 'no_clock_out'
        | 'not_counted'
        | 'unpaired'
        | 'unsynced'
        | 'held'
        | 'on_shift'
        | 'on_break'
        | 'corrected'
        | 'no_breaks';
    };

/** The one thing most worth saying about a day, if anything happened or should have. */
export function noteOf(
  day: Day,
  turnout: readonly Turnout[],
  now: number,
): DayNote | null {
  return (
    faultOf(day, now) ??
    waitOf(day) ??
    presenceOf(day) ??
    absenceOf(turnout) ??
    summaryOf(day, turnout)
  );
}

/** Whether a correction is the way to put it right. */
export function needsCorrection(note: DayNote | null): boolean {
  return ['refused', 'no_clock_out', 'not_counted', 'unpaired', 'missed'].some(
    kind => kind === note?.kind,
  );
}

function faultOf(day: Day, now: number): DayNote | null {
  if (awaitsApproval(day)) {
    return { kind: 'awaiting_approval' };
  }
  const [refused] = openRefusals(day);
  const reason = refused && refusalOf(refused);
  if (reason) {
    return { kind: 'refused', reason, time: refused.deviceTime };
  }
  if (day.segments.some(segment => lacksClockOut(segment, now))) {
    return { kind: 'no_clock_out' };
  }
  if (day.segments.some(segment => segment.status === 'excluded')) {
    return { kind: 'not_counted' };
  }
  return unpairedPunches(day).length > 0 ? { kind: 'unpaired' } : null;
}

function waitOf({ punches, segments }: Day): DayNote | null {
  if (punches.some(punch => punch.syncStatus === 'queued')) {
    return { kind: 'unsynced' };
  }
  const flag = punches.find(hasOpenFlag)?.flags[0];
  if (flag) {
    return { kind: 'flagged', flag };
  }
  return segments.some(segment => segment.held) ? { kind: 'held' } : null;
}

function presenceOf({ segments }: Day): DayNote | null {
  const running = segments.find(segment => segment.status === 'open');
  if (!running) {
    return null;
  }
  return {
    kind: running.breaks.at(-1)?.end === null ? 'on_break' : 'on_shift',
  };
}

function absenceOf(turnout: readonly Turnout[]): DayNote | null {
  const unmet = turnout.find(
    ({ outcome }) => outcome === 'absent' || outcome === 'overdue',
  );
  if (!unmet) {
    return null;
  }
  return {
    kind: unmet.outcome === 'absent' ? 'missed' : 'overdue',
    startTime: unmet.shift.startTime,
  };
}

function summaryOf(day: Day, turnout: readonly Turnout[]): DayNote | null {
  if (day.corrected) {
    return { kind: 'corrected' };
  }
  if (day.segments.length === 0) {
    return day.punches.length > 0 ? { kind: 'not_counted' } : null;
  }
  const late = turnout.reduce((total, each) => total + each.lateMinutes, 0);
  if (late > 0) {
    return { kind: 'late', minutes: late };
  }
  const minutes = breakMinutesOf(day);
  return minutes > 0 ? { kind: 'breaks', minutes } : { kind: 'no_breaks' };
}
