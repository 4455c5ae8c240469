import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../../theme';
import { useThemeChoice } from './useThemeChoice';

export function useActiveTheme(): Theme {
  const { effectiveThemeId } = useThemeChoice();
  const systemTheme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return effectiveThemeId === 'system' ? systemTheme : THEMES[effectiveThemeId];
}
