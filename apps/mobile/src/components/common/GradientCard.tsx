import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { RADIUS, SPACING, useTheme } from '../../theme';

/** The card that leads a screen. Its text uses `onGradient` and `onGradientSecondary`. */
export function GradientCard({ style, ...viewProps }: ViewProps): ReactElement {
  const { colours } = useTheme();
  return (
    <LinearGradient
      {...viewProps}
      colors={[colours.gradientStart, colours.gradientEnd]}
      start={{ x: 0.15, y: 0 }}
      end={{ x: 0.85, y: 1 }}
      style={[styles.card, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg + 2,
    borderRadius: RADIUS.largeCard,
    overflow: 'hidden',
  },
});
