import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useOverlayState, useOverlayStore } from '../../hooks/ui/overlayStore';
import { HABIT_COLOURS } from '../../theme';

const DURATION_MS = 1800;
const PARTICLE_COUNT = 30;
/** Multiples of the golden ratio spread evenly over 0 to 1 without a visible pattern. */
const GOLDEN_RATIO = 0.618034;

export function CelebrationHost(): ReactElement | null {
  const store = useOverlayStore();
  const celebrationKey = useOverlayState((state) => state.celebrationKey);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (celebrationKey === null) {
      return;
    }
    const timer = setTimeout(() => store.setState({ celebrationKey: null }), DURATION_MS);
    return () => clearTimeout(timer);
  }, [celebrationKey, store]);

  return celebrationKey === null || isMotionReduced ? null : <Confetti key={celebrationKey} />;
}

function Confetti(): ReactElement {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    [progress],
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

function Particle({
  index,
  progress,
}: {
  index: number;
  progress: SharedValue<number>;
}): ReactElement {
  const { width, height } = useWindowDimensions();
  const spreadX = (index / (PARTICLE_COUNT - 1) - 0.5) * width * 1.2;
  const launchSpeed = height * (0.7 + ((index * GOLDEN_RATIO) % 1) * 0.9);
  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: spreadX * Math.sqrt(time) },
        { translateY: height * 1.5 * time ** 2 - launchSpeed * time },
        { rotate: `${time * (400 + index * 25)}deg` },
      ],
    };
  });

  const backgroundColor = HABIT_COLOURS[index % HABIT_COLOURS.length]!.value;
  return <Animated.View style={[styles.particle, { backgroundColor }, motionStyle]} />;
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none', overflow: 'hidden' },
  particle: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    width: 8,
    height: 13,
    borderRadius: 3,
  },
});
