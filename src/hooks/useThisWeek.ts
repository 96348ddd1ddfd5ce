import { getWeekStartByRegion } from 'weekstart';
import { addDays, weekdayOf } from '@lerem/core/time/dates';
import { useDevice } from './useRuntime';
import { useTodayDate } from './useTodayDate';

/** The first date of this week, as weeks run in the phone's region. */
export function useThisWeek(): string {
  const today = useTodayDate();
  const region = useDevice().locale.preferred()[0]?.countryCode ?? '';
  return addDays(
    today,
    -((weekdayOf(today) - getWeekStartByRegion(region) + 7) % 7),
  );
}
