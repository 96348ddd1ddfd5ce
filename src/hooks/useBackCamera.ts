import { useCallback, useEffect, useState } from 'react';
import type { CameraHandle } from '../types/device';
import type { Failure } from '../types/failure';
import { useBusy } from './useBusy';
import { useCamera } from './useCamera';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

/** Asks for the camera when mounted, and hands it to `take` on each capture. */
export function useBackCamera(take: (camera: CameraHandle) => Promise<void>) {
  const { attempt, report } = useRuntime().services;
  const { status, request, openSettings } = usePermission('camera');
  const [asked, setAsked] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const camera = useCamera(
    'back',
    status === 'granted' && !failure,
    useCallback(() => setFailure({ code: 'camera_failed' }), []),
  );

  useEffect(() => {
    request()
      .catch(report)
      .finally(() => setAsked(true));
  }, [request, report]);

  const [capture, busy] = useBusy(async () => {
    const handle = camera.handle();
    if (handle) {
      setFailure(await attempt(() => take(handle)));
    }
  });

  return {
    camera: camera.props,
    ready: camera.ready,
    refused: asked && status !== 'granted',
    busy,
    failure,
    openSettings: () => openSettings(),
    retry: () => setFailure(null),
    capture,
  };
}
