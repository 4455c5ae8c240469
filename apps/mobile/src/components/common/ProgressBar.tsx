import { clampToRange } from '@moonlap/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADIUS, useTheme } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1; a larger value fills the bar. */
  fraction: number;
  colour?: string;
  trackColour?: string;
  height?: number;
}

/** A decoration: the text beside it states the value. */
export function ProgressBar({
  fraction,
  colour,
  trackColour,
  height = 8,
}: ProgressBarProps): ReactElement {
  const { colours } = useTheme();
  const width = `${clampToRange(fraction, { min: 0, max: 1 }) * 100}%` as const;
  const fillStyle = useAnimatedStyle(() => ({ width: withTiming(width, { duration: 300 }) }));

  return (
    <View
      aria-hidden
      style={[styles.track, { height, backgroundColor: trackColour ?? colours.surfaceMuted }]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colour ?? colours.primary }, fillStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.round, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.round },
});
