import { usePermission } from './usePermission';

/** Has the system ask for each permission in turn. */
export function useAskPermissions(): () => Promise<void> {
  const camera = usePermission('camera');
  const location = usePermission('location');
  const backgroundLocation = usePermission('backgroundLocation');
  const notifications = usePermission('notifications');
  return async () => {
    await camera.request();
    // Phones offer "all the time" only once location itself is allowed.
    if ((await location.request()) === 'granted') {
      await backgroundLocation.request();
    }
    await notifications.request();
  };
}
