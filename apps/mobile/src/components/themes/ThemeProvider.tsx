import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useActiveTheme } from '../../hooks/themes/useActiveTheme';
import { useNativeAppearance } from '../../hooks/themes/useNativeAppearance';
import { ThemeContext } from '../../theme';
import { SystemBars } from './SystemBars';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useActiveTheme();
  useNativeAppearance(theme);
  return (
    <ThemeContext value={theme}>
      <SystemBars />
      <View style={[styles.root, { backgroundColor: theme.colours.background }]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
