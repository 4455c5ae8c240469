import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  FONT_FAMILIES,
  TEXT_STYLES,
  useTheme,
  type TextVariant,
  type TextWeight,
  type ThemeColours,
} from '../../theme';

/** Large variants grow less with the system's text size, as the platforms' own titles do. */
const MAX_FONT_SCALES: Record<TextVariant, number> = {
  caption: 2,
  label: 2,
  body: 2,
  heading: 2,
  subtitle: 1.6,
  title: 1.4,
  display: 1.2,
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: TextWeight;
  colour?: keyof ThemeColours;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  weight,
  colour = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colours } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colours[colour], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}
