import { useTheme as useNavigationTheme } from '@react-navigation/native';
import { THEMES, type Theme } from '../themes/themes';

export function useTheme(): Theme {
  return useNavigationTheme().dark ? THEMES.dark : THEMES.light;
}
