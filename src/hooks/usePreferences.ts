import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import type { Language } from '@lerem/core/api/fields';
import { isRightToLeft } from '../i18n/languages';
import { preferred, type Preferences } from '../redux/preferences';
import type { StoreState } from '../redux/store';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

export function usePreferences() {
  const { store, services } = useRuntime();
  const { theme, reminders } = useSelector(
    (state: StoreState) => state.preferences,
  );
  const language = useWatched(services.language);

  const setters = useMemo(() => {
    function prefer(change: Partial<Preferences>): void {
      store.dispatch(preferred(change));
    }
    return {
      setTheme: (value: Preferences['theme']) => prefer({ theme: value }),
      /** Reloads the app if the direction changes. */
      setLanguage: (value: Language) => prefer({ language: value }),
      setReminders: (value: boolean) => prefer({ reminders: value }),
    };
  }, [store]);

  return {
    theme,
    language,
    rightToLeft: isRightToLeft(language),
    reminders,
    ...setters,
  };
}
