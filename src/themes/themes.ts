import type { Theme as NavigationTheme } from '@react-navigation/native';
import { FONTS } from './typography';

/** What a colour says about the thing that it marks. */
export type Tone = 'text' | 'muted' | 'good' | 'waiting' | 'bad';

/** The colour of words or an icon, on a fill too. */
export type Ink = Tone | 'onFill' | 'background';

/** The same in both themes. Text on a fill is always `onFill`. */
const fills = {
  primary: '#62C268',
  notification: '#FFB020',
  onFill: '#000000',
};

const darkColors = {
  ...fills,
  background: '#000000',
  card: '#1C1C1C',
  sheet: '#1C1C1C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  input: '#222222',
  /** Stands out on the background and on a card alike. */
  raised: '#2E2E2E',
  tabBar: '#111111',
  border: '#363636',
  text: '#FFFFFF',
  muted: '#A5A5A5',
  good: '#62C268',
  waiting: '#FFB020',
  bad: '#FF6B6B',
};

export type Colors = typeof darkColors;

const lightColors: Colors = {
  ...fills,
  background: '#FFFFFF',
  card: '#F6F6F6',
  sheet: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.4)',
  input: '#F1F1F1',
  raised: '#E4E4E4',
  tabBar: '#F5F5F5',
  border: '#D6D6D6',
  text: '#000000',
  muted: '#626262',
  good: '#1F7A2E',
  waiting: '#9A5B00',
  bad: '#C62828',
};

export interface Theme extends NavigationTheme {
  colors: Colors;
}

const fonts: Theme['fonts'] = {
  regular: { fontFamily: FONTS.latin.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONTS.latin.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONTS.latin.bold, fontWeight: 'normal' },
  heavy: { fontFamily: FONTS.latin.bold, fontWeight: 'normal' },
};

export const THEMES: Record<'dark' | 'light', Theme> = {
  dark: { dark: true, colors: darkColors, fonts },
  light: { dark: false, colors: lightColors, fonts },
};

/** For bars, dots, rings and pins, which stay bright where text must darken. */
export const fillOf = (tone: Tone): string => darkColors[tone];
