import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { SECOND } from '@lerem/core/time/units';
import { useNow } from './useNow';
import { useOnline } from './useOnline';

const EVERY_MS = 30 * SECOND;

/** Keeps live data fresh while its screen is in view. Gives the time to age it by. */
export function useRefreshWhileShown(
  refetch: () => unknown,
  live = true,
): number {
  const now = useNow(EVERY_MS);
  const focused = useIsFocused();
  const online = useOnline();
  const wanted = live && focused && online;
  useEffect(() => {
    if (wanted) {
      refetch();
    }
  }, [wanted, now, refetch]);
  return now;
}
