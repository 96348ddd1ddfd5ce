import { useState } from 'react';
import type { Calendar } from '@lerem/core/api/calendar';
import { emptyDay } from '@lerem/core/attendance/days';
import type { Day, Punch } from '@lerem/core/attendance/model';
import { replacing, type Draft } from '@lerem/core/history/draft';
import { planOn } from '@lerem/core/history/month';
import { suggestCorrection } from '@lerem/core/history/suggestion';
import { overlayDays, punchesOf } from '@lerem/core/sync/merge';
import { addDays, monthOf } from '@lerem/core/time/dates';
import type { StackParams } from '../types/navigation';
import type { Remote } from '../types/remote';
import { useMonth } from './useMonth';
import { useProfile } from './useProfile';
import { useDevice } from './useRuntime';
import { useSync } from './useSync';
import { useTodayDate } from './useTodayDate';

export interface DayToCorrect {
  day: Day;
  plan: Calendar;
  /** With those of the days around, which a correction can pair with. */
  punches: Punch[];
  suggestion: Draft;
  /** The punch that the employee set out to correct. */
  punchId?: string;
}

export function useDayToCorrect({
  date,
  add,
  punchId,
}: StackParams['Correction']): Remote<DayToCorrect> {
  const { clock } = useDevice();
  const { timezone } = useProfile();
  const { failed } = useSync();
  // Fixed, so that a month's turn does not reload the form under its writer.
  const [openedOn] = useState(useTodayDate());
  const firstMonth = monthOf(addDays(date, -1));
  const first = useMonth(firstMonth);
  const last = useMonth(monthOf(addDays(date, date < openedOn ? 1 : 0)));
  if (!first.data || !last.data) {
    return { ...(first.data ? last : first), data: undefined };
  }

  const days = overlayDays(first.data.days, last.data.days);
  const isMeant = (punch: Punch) => punch.id === punchId;
  // After midnight, a punch of a night shift belongs to the day before its date.
  const day =
    days.find(each => each.punches.some(isMeant)) ??
    days.find(each => each.date === date) ??
    emptyDay(date, timezone);
  const plan = planOn(
    (monthOf(day.date) === firstMonth ? first.data : last.data).calendar,
    day.date,
  );

  function suggest(): Draft {
    if (add) {
      return { add: [{ kind: add.kind, suggested: add.time }], setAside: [] };
    }

    const stored = day.punches.find(isMeant);
    const unstored = stored
      ? []
      : failed.map(({ punch }) => punch).filter(isMeant);
    return unstored.length > 0
      ? { ...replacing(unstored), setAside: [] }
      : suggestCorrection(
          day,
          plan,
          days.flatMap(each => each.segments),
          clock.now(),
          stored,
        );
  }
  return {
    ...last,
    data: {
      day,
      plan,
      punches: punchesOf(days),
      suggestion: suggest(),
      punchId,
    },
  };
}
