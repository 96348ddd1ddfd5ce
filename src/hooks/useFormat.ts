import { useMemo } from 'react';
import { createFormat, type Format } from '../i18n/format';
import { usePreferences } from './usePreferences';
import { useProfile } from './useProfile';

/** Writes values in the employee's language and time zone. */
export function useFormat(): Format {
  const { language } = usePreferences();
  const { timezone } = useProfile();
  return useMemo(() => createFormat(language, timezone), [language, timezone]);
}
