import {
  listRingArcs,
  SPHERE_NAMES,
  SPRINT_TOTAL_HOURS,
  sumLoggedMinutes,
  type RingArc,
  type SphereEnergy,
} from '@moonlap/domain';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useSprintFormatter } from '../../hooks/sprint/useSprintFormatter';
import { applyOpacity, SPHERE_COLOURS, SPHERE_COLOURS_ON_GRADIENT, useTheme } from '../../theme';
import { AppText } from '../common';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const FILL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };
const STROKE_WIDTH_RATIO = 0.105;

interface EnergyRingProps {
  energies: readonly SphereEnergy[];
  size: number;
  /** The small ring of a `GradientCard`. */
  isOnGradient?: boolean;
}

/** One arc a sphere, as long as its share of the plan and filled by its logged time. */
export function EnergyRing({
  energies,
  size,
  isOnGradient = false,
}: EnergyRingProps): ReactElement {
  const { colours } = useTheme();
  const { formatHours } = useSprintFormatter();
  const strokeWidth = Math.round(size * STROKE_WIDTH_RATIO);
  const hours = formatHours(sumLoggedMinutes(energies));
  const sphereTexts = energies.map(
    ({ sphere, loggedMinutes, plannedMinutes }) =>
      `${SPHERE_NAMES[sphere]} ${formatHours(loggedMinutes)} of ${formatHours(plannedMinutes)}`,
  );
  const sphereColours = isOnGradient ? SPHERE_COLOURS_ON_GRADIENT : SPHERE_COLOURS;
  const fontSize = Math.round(size * 0.215);

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`${hours} of ${SPRINT_TOTAL_HOURS} hours logged: ${sphereTexts.join(', ')}`}
      style={[styles.container, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {listRingArcs(energies, size, strokeWidth).map((arc) => (
          <SphereArc
            key={arc.sphere}
            arc={arc}
            strokeWidth={strokeWidth}
            colour={sphereColours[arc.sphere]}
            trackColour={
              isOnGradient ? colours.trackOnGradient : applyOpacity(sphereColours[arc.sphere], 0.18)
            }
          />
        ))}
      </Svg>
      <AppText
        allowFontScaling={false}
        weight="extraBold"
        colour={isOnGradient ? 'onGradient' : 'text'}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {hours}
      </AppText>
      <AppText
        allowFontScaling={false}
        variant={isOnGradient ? 'caption' : 'label'}
        colour={isOnGradient ? 'onGradientSecondary' : 'textSecondary'}
        style={styles.caption}
      >
        of {SPRINT_TOTAL_HOURS} {isOnGradient ? 'h' : 'hours'}
      </AppText>
    </View>
  );
}

interface SphereArcProps {
  arc: RingArc;
  strokeWidth: number;
  colour: string;
  trackColour: string;
}

function SphereArc({
  arc: { path, length, fraction },
  strokeWidth,
  colour,
  trackColour,
}: SphereArcProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(fraction, FILL_TIMING)), [fraction, progress]);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - progress.get()),
  }));
  const stroke = { d: path, strokeWidth, strokeLinecap: 'round', fill: 'none' } as const;

  return (
    <>
      <Path {...stroke} stroke={trackColour} />
      {fraction > 0 && (
        <AnimatedPath
          {...stroke}
          stroke={colour}
          strokeDasharray={[length, length * 2]}
          animatedProps={animatedProps}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  caption: { marginTop: -2 },
});
