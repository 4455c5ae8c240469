import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/**
 * Returns a value whose fractional part runs from 0 to 1 every `periodMs`. It stands still while
 * the screen is not focused, and with Reduce Motion.
 */
export function useLoopProgress(periodMs: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) {
        return;
      }
      progress.set(
        withRepeat(
          withTiming(progress.get() + 1, { duration: periodMs, easing: Easing.linear }),
          -1,
        ),
      );
      return () => cancelAnimation(progress);
    }, [isMotionReduced, periodMs, progress]),
  );
  return progress;
}
