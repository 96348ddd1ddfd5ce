import type { Correction } from '../api/corrections';
import type { Day, Punch, PunchKind } from '../attendance/model';
import { standingOf } from '../attendance/standing';
import { addDays } from '../time/dates';
import { MINUTE, toIso, toMs } from '../time/units';
import { instantInZone, timeInZone } from '../time/zones';

/** A punch to add: the app's suggestion, and what the employee changed of it. */
export interface DraftPunch {
  kind: PunchKind;
  suggested: string | null;
  /** HH:mm. */
  time?: string;
  date?: string;
}

export interface Draft {
  add: DraftPunch[];
  setAside: string[];
}

export function replacing(punches: readonly Punch[]): Draft {
  return {
    add: punches.map(({ kind, deviceTime }) => ({
      kind,
      suggested: deviceTime,
    })),
    setAside: punches.map(punch => punch.id),
  };
}

/**
 * The instant of each added punch, or null while it has no time. Unless a date
 * was chosen, a time before the day's first clock-in lies after midnight.
 */
export function draftInstants(
  { add, setAside }: Draft,
  day: Day,
  now: number,
): (string | null)[] {
  const { timezone } = day;
  function instantOn(
    fallbackDate: string,
    { suggested, time, date }: DraftPunch,
  ) {
    const wallTime =
      time ?? (date && suggested && timeInZone(suggested, timezone));
    return wallTime
      ? toIso(instantInZone(date ?? fallbackDate, wallTime, timezone))
      : suggested;
  }
  const starts = [
    ...day.punches
      .filter(
        punch =>
          punch.kind === 'in' &&
          standingOf(punch) !== 'void' &&
          !setAside.includes(punch.id),
      )
      .map(punch => punch.deviceTime),
    ...add
      .filter(({ kind }) => kind === 'in')
      .flatMap(punch => instantOn(day.date, punch) ?? []),
  ].map(toMs);

  return add.map(punch => {
    const sameDay = instantOn(day.date, punch);
    const nextDay = instantOn(addDays(day.date, 1), punch);
    if (punch.kind === 'in' || !sameDay || !nextDay || starts.length === 0) {
      return sameDay;
    }
    const isBeforeWork = toMs(sameDay) + MINUTE <= Math.min(...starts);
    return isBeforeWork && toMs(nextDay) <= now ? nextDay : sameDay;
  });
}

/** What a draft asks for, leaving out punches that have no time yet. */
export function toCorrection(
  draft: Draft,
  instants: readonly (string | null)[],
): Correction {
  return {
    add: draft.add.flatMap(({ kind }, index) => {
      const time = instants[index];
      return time ? [{ kind, time }] : [];
    }),
    setAside: draft.setAside,
  };
}
