import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useActiveTheme } from '../../hooks/themes/useActiveTheme';
import { ThemeContext } from '../../theme';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useActiveTheme();
  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colours.background }}>{children}</View>
    </ThemeContext>
  );
}
