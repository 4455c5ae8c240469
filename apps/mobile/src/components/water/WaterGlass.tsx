import { getWaterFraction, isWaterGoalMet, type WaterProgress } from '@moonlap/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  FadeIn,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, Path } from 'react-native-svg';
import { formatGlassCount, formatWaterProgress } from '../../formatting/waterText';
import { ACCENT_COLOURS, applyOpacity, SPACING, useTheme } from '../../theme';
import { DEEP_WATER_COLOUR } from '../../theme/waterColours';
import { AppText, Icon } from '../common';
import { buildWaterPath, GLASS_HEIGHT, GLASS_PATH, GLASS_WIDTH } from './glassGeometry';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The count stands in the water from this level and above it otherwise, never across the wave. */
const MIN_FRACTION_FOR_SUBMERGED_COUNT = 0.5;
const BACK_WAVE_PHASE_OFFSET = 2.4;
const MAX_FONT_SCALE = 1.1;

export function WaterGlass({ progress }: { progress: WaterProgress }): ReactElement {
  const { colours } = useTheme();
  const fraction = getWaterFraction(progress);
  const isSubmerged = fraction >= MIN_FRACTION_FOR_SUBMERGED_COUNT;
  const textProps = {
    colour: isSubmerged ? 'white' : 'text',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;

  const level = useSharedValue(fraction);
  useEffect(
    () => level.set(withTiming(fraction, { duration: 600, easing: Easing.out(Easing.cubic) })),
    [fraction, level],
  );
  const backWaveProps = useAnimatedProps(() => ({
    d: buildWaterPath(level.get(), BACK_WAVE_PHASE_OFFSET),
  }));
  const frontWaveProps = useAnimatedProps(() => ({ d: buildWaterPath(level.get(), 0) }));

  return (
    <View accessible role="img" accessibilityLabel={`${formatWaterProgress(progress)} today`}>
      <Svg width={GLASS_WIDTH} height={GLASS_HEIGHT}>
        <Defs>
          <ClipPath id="water-glass">
            <Path d={GLASS_PATH} />
          </ClipPath>
        </Defs>
        <Path d={GLASS_PATH} fill={applyOpacity(ACCENT_COLOURS.water, 0.15)} />
        <G clipPath="url(#water-glass)">
          <AnimatedPath
            fill={applyOpacity(ACCENT_COLOURS.water, 0.45)}
            animatedProps={backWaveProps}
          />
          <AnimatedPath fill={DEEP_WATER_COLOUR} animatedProps={frontWaveProps} />
        </G>
      </Svg>
      <Animated.View
        key={String(isSubmerged)}
        entering={FadeIn.duration(250)}
        style={[styles.count, isSubmerged ? styles.submerged : styles.aboveWater]}
      >
        {isWaterGoalMet(progress) && (
          <Icon name="checkmark-circle" size={30} colour={colours.white} />
        )}
        <AppText variant="display" {...textProps}>
          {progress.glasses}
        </AppText>
        <AppText variant="label" weight="semiBold" {...textProps} style={styles.goal}>
          of {formatGlassCount(progress.goal)}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
  submerged: { bottom: SPACING.xxl },
  aboveWater: { top: SPACING.xxxl },
  goal: { marginTop: -SPACING.xs },
});
