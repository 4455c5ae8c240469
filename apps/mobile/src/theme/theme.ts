import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette, type PaletteId } from './palettes';
import { FIXED_COLOURS } from './tokens';

export type ThemeColours = Palette & typeof FIXED_COLOURS;

export interface Theme {
  id: PaletteId;
  isDark: boolean;
  colours: ThemeColours;
}

function buildTheme(id: PaletteId, scheme: 'light' | 'dark'): Theme {
  return { id, isDark: scheme === 'dark', colours: { ...PALETTES[id], ...FIXED_COLOURS } };
}

export const THEMES: Record<PaletteId, Theme> = {
  light: buildTheme('light', 'light'),
  dark: buildTheme('dark', 'dark'),
  katana: buildTheme('katana', 'dark'),
  winter: buildTheme('winter', 'light'),
  halloween: buildTheme('halloween', 'dark'),
};

export const ThemeContext = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that yields the style sheet for the current theme, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colours: ThemeColours) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<PaletteId, Styles>> = {};
  const getStyles = (theme: Theme): Styles =>
    (stylesByTheme[theme.id] ??= StyleSheet.create(buildStyles(theme.colours)));
  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
