import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../../theme';
import { AppText, Logo } from '../common';

const MAX_HEIGHT = 410;
const MIN_HEIGHTS = { full: 220, compact: 56 };

type BrandSize = 'full' | 'compact' | 'hidden';

function getBrandSize(availableHeight: number): BrandSize {
  if (availableHeight >= MIN_HEIGHTS.full) {
    return 'full';
  }
  return availableHeight >= MIN_HEIGHTS.compact ? 'compact' : 'hidden';
}

/** Fills the free height, and always covers the status bar. */
export function BrandHeader(): ReactElement {
  const { colours } = useTheme();
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState<BrandSize>('hidden');

  return (
    <LinearGradient
      colors={[colours.gradientStart, colours.gradientEnd]}
      start={{ x: 0.15, y: 0 }}
      end={{ x: 0.85, y: 1 }}
      onLayout={(event) => setSize(getBrandSize(event.nativeEvent.layout.height - insets.top))}
      style={[styles.header, { minHeight: insets.top, paddingTop: insets.top }]}
    >
      <StatusBar style="light" />
      {size === 'full' && (
        <>
          <Logo size={112} />
          <AppText variant="display" colour="onGradient">
            Moonlap
          </AppText>
          <AppText colour="onGradientSecondary" align="center" maxFontSizeMultiplier={1.2}>
            21 days of action. One week to reflect.
          </AppText>
        </>
      )}
      {size === 'compact' && (
        <View style={styles.compactBrand}>
          <Logo size={44} />
          <AppText variant="title" colour="onGradient">
            Moonlap
          </AppText>
        </View>
      )}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    maxHeight: MAX_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    overflow: 'hidden',
  },
  compactBrand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + 2 },
});
