export type PaletteId = 'light' | 'dark' | 'katana' | 'winter' | 'halloween';

/** Every text colour keeps a contrast of 4.5 on the backgrounds that it is used with. */
export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textSecondary: string;
  primary: string;
  onPrimary: string;
  primaryMuted: string;
  gradientStart: string;
  gradientEnd: string;
  success: string;
  warning: string;
  danger: string;
}

export const PALETTES: Record<PaletteId, Palette> = {
  light: {
    background: '#F5F6FB',
    surface: '#FFFFFF',
    surfaceMuted: '#ECEDF5',
    border: '#E5E6F0',
    text: '#16172B',
    textSecondary: '#626683',
    primary: '#574CED',
    onPrimary: '#FFFFFF',
    primaryMuted: '#ECEBFF',
    gradientStart: '#5A4FF0',
    gradientEnd: '#2B2391',
    success: '#15803D',
    warning: '#A8540A',
    danger: '#CF2E3B',
  },
  dark: {
    background: '#0F0F1C',
    surface: '#1B1B2F',
    surfaceMuted: '#282842',
    border: '#2A2A45',
    text: '#F5F5FC',
    textSecondary: '#A4A7C4',
    primary: '#A29BFF',
    onPrimary: '#14113A',
    primaryMuted: '#2A2755',
    gradientStart: '#453BC9',
    gradientEnd: '#211B6B',
    success: '#4ADE80',
    warning: '#FBBF24',
    danger: '#FF7B84',
  },
  katana: {
    background: '#0E0B0C',
    surface: '#1A1516',
    surfaceMuted: '#2B2223',
    border: '#33282A',
    text: '#F7F1E8',
    textSecondary: '#B5A8A0',
    primary: '#FF6B6B',
    onPrimary: '#200708',
    primaryMuted: '#3A1719',
    gradientStart: '#8F1620',
    gradientEnd: '#2B0A0E',
    success: '#8FD19E',
    warning: '#E3B95F',
    danger: '#FF8F70',
  },
  winter: {
    background: '#EAF4FC',
    surface: '#FFFFFF',
    surfaceMuted: '#E1EDF7',
    border: '#D6E5F1',
    text: '#10263A',
    textSecondary: '#4F677D',
    primary: '#0B68AE',
    onPrimary: '#FFFFFF',
    primaryMuted: '#DDEEFC',
    gradientStart: '#1670B8',
    gradientEnd: '#0C3A66',
    success: '#15803D',
    warning: '#A8540A',
    danger: '#CF2E3B',
  },
  halloween: {
    background: '#150D20',
    surface: '#211630',
    surfaceMuted: '#312245',
    border: '#37284D',
    text: '#FBF4EC',
    textSecondary: '#B9A9CC',
    primary: '#FF9A3C',
    onPrimary: '#2A1300',
    primaryMuted: '#43291F',
    gradientStart: '#5B2A8C',
    gradientEnd: '#2B1247',
    success: '#86E07A',
    warning: '#FBBF24',
    danger: '#FF7B84',
  },
};
