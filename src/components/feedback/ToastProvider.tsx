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
import { ToastStageContext } from './Toast';

const SHOWN_MS = { good: 3 * SECOND, bad: 6 * SECOND };

export function ToastProvider({ children }: { children: ReactNode }) {
  const { clock } = useDevice();
  const [toast, setToast] = useState<ToastMessage | null>(null);
  const [sheets, setSheets] = useState<string[]>([]);
  useAnnouncement(toast?.text);

  useEffect(
    () =>
      toast
        ? clock.after(SHOWN_MS[toast.tone], () => setToast(null))
        : undefined,
    [clock, toast],
  );

  const addSheet = useCallback((id: string) => {
    setSheets(others => [...others, id]);
    return () => setSheets(all => all.filter(sheet => sheet !== id));
  }, []);
  const stage = useMemo(
    () => ({ toast, topSheet: sheets.at(-1), addSheet }),
    [toast, sheets, addSheet],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastStageContext value={stage}>{children}</ToastStageContext>
    </ShowToastContext>
  );
}
