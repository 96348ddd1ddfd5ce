import { obtainForSharing } from '../services/permissions';
import { useAccount } from './useAccount';
import { useRuntime } from './useRuntime';
import { useWatched } from './useWatched';

export function useLiveSharing() {
  const { device, services } = useRuntime();
  const { tracker } = useAccount();
  const status = useWatched(tracker.status);

  return {
    status,
    /** Accepts the offer to share a shift that began elsewhere. */
    start: tracker.allow,
    /** Asks for what is missing, or opens the settings where it is given. */
    fix: () =>
      services.attempt(async () => {
        await (status === 'location_off'
          ? device.permissions.openSettings('location')
          : obtainForSharing(device.permissions));
        tracker.review();
      }),
  };
}
