import { useMemo, useRef, useState } from 'react';
import type { CameraHandle, CameraProps } from '../types/device';

/** Props for the device's camera, and its handle once it can take a photo. */
export function useCamera(
  facing: CameraProps['facing'],
  shown: boolean,
  onError: () => void,
) {
  const ref = useRef<CameraHandle>(null);
  const [ready, setReady] = useState(false);
  if (ready && !shown) {
    setReady(false);
  }

  const props = useMemo<CameraProps>(
    () => ({ ref, facing, onReady: () => setReady(true), onError }),
    [facing, onError],
  );
  return {
    props: shown ? props : null,
    ready,
    handle: () => (ready ? ref.current : null),
  };
}
