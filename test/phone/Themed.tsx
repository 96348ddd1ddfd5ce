import { ThemeProvider } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { ToastProvider } from '../../src/components/feedback/ToastProvider';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { i18n } from '../../src/i18n/i18n';
import { clock } from '../../src/native/clock';
import { THEMES } from '../../src/themes/themes';

const runtime = { device: { clock } };

/** What the shared components need around them. */
export function Themed({ children }: { children: ReactNode }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider value={THEMES.dark}>
        <RuntimeContext value={runtime}>
          <ToastProvider>{children}</ToastProvider>
        </RuntimeContext>
      </ThemeProvider>
    </I18nextProvider>
  );
}
