import { useSyncExternalStore } from 'react';
import type { Watched } from '../services/watched';

export function useWatched<T>(value: Watched<T>): T {
  return useSyncExternalStore(value.subscribe, value.get);
}
