import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { SECOND } from '@lerem/core/time/units';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDevice } from '../../hooks/useRuntime';
import { ShowToastContext, type ToastMessage } from '../../hooks/useToast';
import { Toast, ToastStageContext } from './Toast';

const SHOWN_MS = { good: 3 * SECOND, bad: 6 * SECOND };

export function ToastProvider({ children }: { children: ReactNode }) {
  const { clock } = useDevice();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [layers, setLayers] = useState<string[]>([]);
  useAnnouncement(toast?.text);

  useEffect(
    () =>
      toast
        ? clock.after(SHOWN_MS[toast.tone], () => setToast(null))
        : undefined,
    [clock, toast],
  );

  const addLayer = useCallback((id: string) => {
    setLayers(others => [...others, id]);
    return () => setLayers(all => all.filter(layer => layer !== id));
  }, []);
  const stage = useMemo(
    () => ({ toast, topLayer: layers.at(-1), addLayer }),
    [toast, layers, addLayer],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastStageContext value={stage}>
        <Toast />
        {children}
      </ToastStageContext>
    </ShowToastContext>
  );
}
