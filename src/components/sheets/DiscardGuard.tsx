import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While a form holds unsent input, asks before its screen is left. */
export function DiscardGuard({ dirty }: { dirty: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(dirty, ({ data }) => setExit(data.action));
  if (!exit) {
    return null;
  }
  return (
    <ConfirmSheet
      visible
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onClose={() => setExit(null)}
      onConfirm={() => {
        setExit(null);
        navigation.dispatch(exit);
      }}
    />
  );
}
