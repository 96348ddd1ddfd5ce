import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

/** False only when the phone knows that it has no connection. */
export function useOnline(): boolean {
  return useWatched(useRuntime().services.online);
}
