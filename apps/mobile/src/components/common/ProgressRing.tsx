import { clampToRange } from '@moonlap/domain';
import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { applyOpacity } from '../../theme';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  /** From 0 to 1; a larger value closes the ring. */
  fraction: number;
  size: number;
  strokeWidth: number;
  /** `#RRGGBB` */
  colour: string;
}

/** A ring around its children. It is a decoration: the text in or beside it states the value. */
export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  colour,
  children,
}: PropsWithChildren<ProgressRingProps>): ReactElement {
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  const progress = useSharedValue(0);

  useEffect(
    () => progress.set(withTiming(clampToRange(fraction, { min: 0, max: 1 }), { duration: 500 })),
    [fraction, progress],
  );
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={applyOpacity(colour, 0.18)} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
