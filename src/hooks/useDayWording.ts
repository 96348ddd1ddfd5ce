import { useMemo } from 'react';
import { createDayWording, type DayWording } from '../i18n/day-wording';
import { useFormat } from './useFormat';
import { usePreferences } from './usePreferences';

export function useDayWording(): DayWording {
  const { language } = usePreferences();
  const format = useFormat();
  return useMemo(() => createDayWording(language, format), [language, format]);
}
