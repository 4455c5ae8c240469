import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import ioniconsFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

export const FONT_ASSETS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  Ionicons: ioniconsFont,
};

/** Android ignores `fontWeight` for a font loaded at run time, so each weight is its own family. */
export const FONT_FAMILIES = {
  medium: 'PlusJakartaSans_500Medium',
  semiBold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extraBold: 'PlusJakartaSans_800ExtraBold',
} as const;

export const TEXT_STYLES = {
  caption: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium },
  label: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.medium },
  body: { fontSize: 15, lineHeight: 21, fontFamily: FONT_FAMILIES.medium },
  heading: { fontSize: 17, lineHeight: 23, fontFamily: FONT_FAMILIES.bold },
  subtitle: {
    fontSize: 22,
    lineHeight: 28,
    fontFamily: FONT_FAMILIES.extraBold,
    letterSpacing: -0.3,
  },
  title: { fontSize: 28, lineHeight: 35, fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -0.5 },
  display: { fontSize: 40, lineHeight: 50, fontFamily: FONT_FAMILIES.extraBold, letterSpacing: -1 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
export type TextWeight = keyof typeof FONT_FAMILIES;
