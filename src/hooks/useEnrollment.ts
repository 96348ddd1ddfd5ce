import { useCallback, useRef, useState } from 'react';
import { enroll } from '../services/face/enroll';
import type { Failure, Outcome } from '../types/failure';
import { useAccount } from './useAccount';
import { useCamera } from './useCamera';
import { usePermission } from './usePermission';
import { useRuntime } from './useRuntime';

const CAMERA_FAILED: Failure = { code: 'camera_failed' };

/** Takes the reference photo, for the first time or after an approved request. */
export function useEnrollment() {
  const { attempt } = useRuntime().services;
  const account = useAccount();
  const permission = usePermission('camera');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const running = useRef<Outcome | null>(null);
  const camera = useCamera(
    'front',
    permission.status === 'granted' && failure?.code !== 'camera_failed',
    useCallback(() => setFailure(CAMERA_FAILED), []),
  );

  async function run(): Outcome {
    const handle = camera.handle();
    setBusy(true);
    setFailure(null);
    const outcome = await (handle
      ? attempt(() => enroll(account, handle))
      : CAMERA_FAILED);
    running.current = null;
    setBusy(false);
    setFailure(outcome);
    return outcome;
  }

  return {
    permission,
    camera: camera.props,
    canCapture: camera.ready && !busy,
    busy,
    failure,
    capture: (): Outcome => (running.current ??= run()),
    retry: () => setFailure(null),
  };
}
