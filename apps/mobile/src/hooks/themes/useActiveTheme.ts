import { useColorScheme } from 'react-native';
import { THEMES, type Theme } from '../../theme';

export function useActiveTheme(): Theme {
  return useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
}
