import { useCallback } from 'react';
import type { News } from '@lerem/core/api/notifications';
import { wordNews, type Wording } from '../services/push/word-news';
import { usePreferences } from './usePreferences';
import { useProfile } from './useProfile';

export function useNewsWording(): (news: News) => Wording {
  const { language } = usePreferences();
  const { timezone } = useProfile();
  return useCallback(
    news => wordNews(news, language, timezone),
    [language, timezone],
  );
}
