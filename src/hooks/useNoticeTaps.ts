import { useEffect, useEffectEvent } from 'react';
import type { Notification } from '@lerem/core/api/notifications';
import { tappedNotification } from '../services/push/push';
import { useDevice } from './useRuntime';

/** Reports taps on the phone's notices. A reminder comes as null. */
export function useNoticeTaps(
  onTap: (notification: Notification | null) => void,
): void {
  const { notifier } = useDevice();
  const report = useEffectEvent(onTap);
  useEffect(
    () => notifier.onTap(data => report(tappedNotification(data))),
    [notifier],
  );
}
