import { useLayoutEffect } from 'react';
import type { Theme } from '../../theme';
import { useServices } from '../useServices';
import { useThemeChoice } from './useThemeChoice';

/** Applies `theme` to what the system draws. Layout effects run before the splash screen hides. */
export function useNativeAppearance({ isDark, colours }: Theme): void {
  const { appearance } = useServices();
  const themeScheme = isDark ? 'dark' : 'light';
  const scheme = useThemeChoice().effectiveThemeId === 'system' ? 'system' : themeScheme;

  useLayoutEffect(() => appearance.setColourScheme(scheme), [appearance, scheme]);
  useLayoutEffect(
    () => appearance.setBackgroundColour(colours.background),
    [appearance, colours.background],
  );
}
