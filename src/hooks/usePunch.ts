import { useEffect, useMemo } from 'react';
import type { PunchKind } from '@lerem/core/attendance/model';
import { canPropose } from '../services/punch/proposal';
import { createPunchFlow } from '../services/punch/punch-flow';
import { useAccount } from './useAccount';
import { useCamera } from './useCamera';
import { useWatched } from './useWatched';

/** The whole punch flow. It starts when mounted, and asks for permissions itself. */
export function usePunch(kind: PunchKind, close: () => void) {
  const account = useAccount();
  const flow = useMemo(() => createPunchFlow(account, kind), [account, kind]);
  const state = useWatched(flow.state);
  const allowed = useWatched(flow.cameraAllowed);
  const over = state.step === 'done' || state.step === 'refused';
  const camera = useCamera('front', allowed && !over, flow.onCameraError);

  useEffect(() => {
    void flow.start();
    return flow.stop;
  }, [flow]);

  // A confirmation that was seen and pocketed must not be in the way of the next punch.
  useEffect(() => {
    const { foreground } = account;
    return foreground.subscribe(
      () => !foreground.get() && flow.state.get().step === 'done' && close(),
    );
  }, [account, flow, close]);

  return {
    state,
    camera: camera.props,
    canCapture: state.step === 'ready' && camera.ready,
    canPropose: state.step === 'refused' && canPropose(state.refusal),
    capture(): void {
      const handle = camera.handle();
      if (handle) {
        void flow.capture(handle);
      }
    },
    retry(): void {
      void flow.start();
    },
  };
}
