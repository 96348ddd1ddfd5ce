import { useCallback, useEffect, useState } from 'react';
import { whenOn } from '../services/watched';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../types/device';
import { useRuntime } from './useRuntime';

type SettingsPage = Parameters<Permissions['openSettings']>[0];

/** `status` is null until known, and is read again on each return to the app. */
export function usePermission(name: PermissionName) {
  const { device, services } = useRuntime();
  const { permissions } = device;
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const check = () =>
      permissions.check(name).then(setStatus).catch(services.report);
    void check();
    return whenOn(services.foreground, check);
  }, [permissions, services, name]);

  const request = useCallback(async (): Promise<PermissionStatus> => {
    const answer = await permissions.request(name);
    setStatus(answer);
    services.account.get()?.tracker.review();
    return answer;
  }, [permissions, services, name]);

  const openSettings = useCallback(
    (page: SettingsPage = 'app') =>
      permissions.openSettings(page).catch(services.report),
    [permissions, services],
  );

  return { status, request, openSettings };
}
