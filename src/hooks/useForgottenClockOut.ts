import { clockOutFault } from '@lerem/core/reminders/forgotten';
import {
  forgottenRange,
  proposeClockOut,
} from '../services/punch/forgotten-clock-out';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

/** Times are epoch milliseconds. `range` is null when no segment is running. */
export function useForgottenClockOut() {
  const { device, services } = useRuntime();
  const account = useAccount();
  useWatched(account.ledger.status);
  const range = forgottenRange(account);

  return {
    range,
    check: (at: number) =>
      range && clockOutFault(at, range, device.clock.now()),
    submit: (at: number, note: string) =>
      services.attempt(() => proposeClockOut(account, at, note)),
  };
}
