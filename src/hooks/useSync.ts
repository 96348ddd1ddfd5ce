import { useAccount } from './useAccount';
import { useWatched } from './useWatched';

export function useSync() {
  const { syncView, sync, outbox } = useAccount();
  return {
    ...useWatched(syncView),
    syncNow: sync.flushNow,
    dismiss: outbox.punches.dismiss,
  };
}
