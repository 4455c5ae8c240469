import {
  BREATH_CYCLE_SECONDS,
  BREATH_PHASE_ENDS,
  getMeditationElapsedMs,
  type BreathPhase,
  type MeditationTimer,
} from '@moonlap/domain';
import { useEffect } from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { useServices } from '../useServices';

const KEYFRAME_SECONDS = [
  0,
  BREATH_PHASE_ENDS.inhale,
  BREATH_PHASE_ENDS.hold,
  BREATH_PHASE_ENDS.exhale,
];
const KEYFRAME_EXPANSIONS = [0, 1, 1, 0];

/** Returns a value from 0 (breathed out) to 1 (breathed in) that follows `timer` on the UI thread. */
export function useBreathExpansion(
  timer: MeditationTimer,
  phase: BreathPhase,
): DerivedValue<number> {
  const { clock } = useServices();
  const elapsedMs = useSharedValue(0);

  // No frames are drawn on a locked phone, so each new `phase` aligns the animation with the clock.
  useEffect(() => {
    const currentElapsedMs = getMeditationElapsedMs(timer, clock.getNow());
    elapsedMs.set(currentElapsedMs);
    if (timer.resumedAt) {
      // This animation only keeps time. The circle decides what Reduce Motion shows.
      elapsedMs.set(
        withTiming(timer.durationMs, {
          duration: timer.durationMs - currentElapsedMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [clock, elapsedMs, phase, timer]);

  return useDerivedValue(() => {
    const cycleSecond = (elapsedMs.get() / 1000) % BREATH_CYCLE_SECONDS;
    const linearExpansion = interpolate(cycleSecond, KEYFRAME_SECONDS, KEYFRAME_EXPANSIONS);
    return (1 - Math.cos(Math.PI * linearExpansion)) / 2;
  });
}
