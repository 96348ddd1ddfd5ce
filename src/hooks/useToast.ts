import { createContext, useContext, useMemo } from 'react';
import { failureMessage } from '../i18n/messages';
import type { Failure } from '../types/failure';

export interface ToastMessage {
  text: string;
  tone: 'good' | 'bad';
}

export const ShowToastContext = createContext<
  (toast: ToastMessage | null) => void
>(() => {});

/** Shows a short result, and reads it out to a screen reader. */
export function useToast() {
  const show = useContext(ShowToastContext);
  return useMemo(() => {
    const success = (text: string) => show({ text, tone: 'good' });
    const error = (text: string) => show({ text, tone: 'bad' });
    /** Someone who backed out of a system sheet needs no telling. */
    const failure = (cause: Failure) => {
      if (cause.code !== 'cancelled') {
        error(failureMessage(cause));
      }
    };
    const outcome = (cause: Failure | null, text: string) =>
      cause ? failure(cause) : success(text);
    return { success, error, failure, outcome, dismiss: () => show(null) };
  }, [show]);
}
