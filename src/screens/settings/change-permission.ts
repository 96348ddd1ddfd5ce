import type { usePermission } from '../../hooks/usePermission';

/** Lets the system ask if it still will, and otherwise opens the phone's settings. */
export async function changePermission(
  permission: ReturnType<typeof usePermission>,
): Promise<void> {
  if (
    permission.status !== 'denied' ||
    (await permission.request()) === 'blocked'
  ) {
    await permission.openSettings();
  }
}
