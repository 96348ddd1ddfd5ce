import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../types/device';

/** Asks only if asking can still change the answer. */
export async function obtain(
  permissions: Permissions,
  name: PermissionName,
): Promise<PermissionStatus> {
  const status = await permissions.check(name);
  return status === 'denied' || status === 'approximate'
    ? permissions.request(name)
    : status;
}

/** Asks for what live sharing needs, and opens the settings if only they can give it. */
export async function obtainForSharing(
  permissions: Permissions,
): Promise<void> {
  const location = await obtain(permissions, 'location');
  const status =
    location === 'granted'
      ? await obtain(permissions, 'backgroundLocation')
      : location;
  if (status === 'blocked' || status === 'approximate') {
    await permissions.openSettings('app');
  }
}
