import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';

/** Fits the status bar and Android's navigation bar to the theme. The latest mounted one wins. */
export function SystemBars(): ReactElement {
  const contentStyle = useTheme().isDark ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={contentStyle} />
      <NavigationBar style={contentStyle} />
    </>
  );
}
