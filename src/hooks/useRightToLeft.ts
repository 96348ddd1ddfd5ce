import { useLocale } from '@react-navigation/native';

export function useRightToLeft(): boolean {
  return useLocale().direction === 'rtl';
}
