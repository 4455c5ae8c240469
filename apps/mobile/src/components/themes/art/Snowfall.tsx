import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLoopProgress } from '../../../hooks/themes/useLoopProgress';
import { RADIUS } from '../../../theme';
import { WINTER_ART_COLOURS } from '../../../theme/artColours';

const FLAKE_COUNT = 16;
const SWAYS_PER_FALL = 4;
const SWAY_DISTANCE = 9;
/** Its multiples spread evenly between 0 and 1 without forming a visible grid. */
const GOLDEN_RATIO = 0.618034;

interface SnowLayerProps {
  colour: string;
  flakeSize: number;
  fallDurationMs: number;
  /** Shifts the layer's pattern sideways, from 0 to 1. */
  offset: number;
}

/** Two layers of flakes that each move as one view, so a frame updates two transforms. */
export function Snowfall(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View testID="snowfall" aria-hidden style={[styles.snowfall, { top: insets.top }]}>
      <SnowLayer
        colour={WINTER_ART_COLOURS.snowShadow}
        flakeSize={4.5}
        fallDurationMs={42_000}
        offset={0.02}
      />
      <SnowLayer
        colour={WINTER_ART_COLOURS.snow}
        flakeSize={8}
        fallDurationMs={26_000}
        offset={0.35}
      />
    </View>
  );
}

function SnowLayer({ colour, flakeSize, fallDurationMs, offset }: SnowLayerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const progress = useLoopProgress(fallDurationMs);
  const animatedStyle = useAnimatedStyle(() => {
    const fraction = progress.get() % 1;
    const translateX = SWAY_DISTANCE * Math.sin(2 * Math.PI * SWAYS_PER_FALL * fraction);
    return { transform: [{ translateX }, { translateY: (fraction - 1) * height }] };
  });

  // The pattern repeats after one screen height, which hides the end of the loop.
  const flakes = Array.from({ length: 2 * FLAKE_COUNT }, (_, index) => ({
    left: ((offset + (index % FLAKE_COUNT) * GOLDEN_RATIO) % 1) * width,
    top: ((index + offset) / FLAKE_COUNT) * height,
  }));

  return (
    <Animated.View style={[styles.layer, { width, height: 2 * height }, animatedStyle]}>
      {flakes.map((position) => (
        <View
          key={position.top}
          style={[
            styles.flake,
            position,
            { width: flakeSize, height: flakeSize, backgroundColor: colour },
          ]}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  snowfall: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
  flake: { position: 'absolute', borderRadius: RADIUS.round },
});
