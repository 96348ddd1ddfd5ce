import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';

export type NoteGuard = ReturnType<typeof useNoteGuard>;

/** Has a sheet ask, in place of its form, before a typed note is lost. */
export function useNoteGuard(onLeft: () => void) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(false);
  const [asking, setAsking] = useState(false);
  const question = {
    title: t('common.discardTitle'),
    body: t('common.discardBody'),
  };
  useAnnouncement(asking ? question.title : undefined);

  return {
    asking,
    setTyped,
    sheet: {
      ...(asking && question),
      onClose: () => (typed ? setAsking(!asking) : onLeft()),
    },
    keep: () => setAsking(false),

    discard() {
      setAsking(false);
      onLeft();
    },
  };
}
