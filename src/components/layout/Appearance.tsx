import { LocaleDirContext, ThemeProvider } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import type { Theme } from '../../themes/themes';

interface Props {
  theme: Theme;
  direction: 'ltr' | 'rtl';
  children: ReactNode;
}

/** Gives the theme and direction to what is drawn outside the navigator too. */
export function Appearance({ theme, direction, children }: Props) {
  return (
    <ThemeProvider value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <LocaleDirContext value={direction}>{children}</LocaleDirContext>
    </ThemeProvider>
  );
}
