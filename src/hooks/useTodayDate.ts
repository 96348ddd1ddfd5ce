import { useAccount } from './useAccount';
import { useWatched } from './useWatched';

/** Today's date in the employee's zone. It changes at their midnight. */
export function useTodayDate(): string {
  return useWatched(useAccount().ledger.date);
}
