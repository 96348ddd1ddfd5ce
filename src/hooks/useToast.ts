import { createContext, useContext, useMemo } from 'react';
import { failureMessage } from '../i18n/messages';

export interface ToastMessage {
  text: string;
  tone: 'good' | 'bad';
}

export const ShowToastContext = createContext<(toast: ToastMessage) => void>(
  () => {},
);

/** Shows a short result, and reads it out to a screen reader. */
export function useToast() {
  const show = useContext(ShowToastContext);
  return useMemo(
    () => ({
      success: (text: string) => show({ text, tone: 'good' }),
      error: (text: string) => show({ text, tone: 'bad' }),
      failure: (failure: { code: string }) =>
        show({ text: failureMessage(failure), tone: 'bad' }),
    }),
    [show],
  );
}
