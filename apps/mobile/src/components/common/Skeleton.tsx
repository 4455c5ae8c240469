import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../theme';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A pulsing block in the shape of content that is loading. */
export function Skeleton({ height, width, radius = RADIUS.card }: SkeletonProps): ReactElement {
  const { colours } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radius, backgroundColor: colours.border }, pulseStyle]}
    />
  );
}
