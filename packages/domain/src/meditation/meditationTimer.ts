import { clampToRange, type Range } from '../common';

export const MEDITATION_MINUTES: Range = { min: 1, max: 60 };

const FADE_IN_MS = 1500;
const FADE_OUT_MS = 8000;

/** Holds instants instead of counting ticks, so it stays right while no JavaScript timer runs. */
export interface MeditationTimer {
  durationMs: number;
  /** The time that ran before `resumedAt`. */
  accumulatedMs: number;
  /** Null while paused. */
  resumedAt: Date | null;
}

export function startMeditationTimer(durationMs: number, now: Date): MeditationTimer {
  return { durationMs, accumulatedMs: 0, resumedAt: now };
}

export function pauseMeditationTimer(timer: MeditationTimer, now: Date): MeditationTimer {
  return { ...timer, accumulatedMs: getMeditationElapsedMs(timer, now), resumedAt: null };
}

export function resumeMeditationTimer(timer: MeditationTimer, now: Date): MeditationTimer {
  return { ...timer, resumedAt: timer.resumedAt ?? now };
}

function getTimeSinceResumeMs({ resumedAt }: MeditationTimer, now: Date): number {
  return resumedAt ? Math.max(0, now.getTime() - resumedAt.getTime()) : 0;
}

/** Returns a value from 0 to `timer.durationMs`, whatever `now` is. */
export function getMeditationElapsedMs(timer: MeditationTimer, now: Date): number {
  return Math.min(timer.durationMs, timer.accumulatedMs + getTimeSinceResumeMs(timer, now));
}

export function hasMeditationEnded(timer: MeditationTimer, now: Date): boolean {
  return getMeditationElapsedMs(timer, now) === timer.durationMs;
}

/** Returns a volume from 0 to 1 that fades in after each start or resume, and out before the end. */
export function getMeditationVolume(timer: MeditationTimer, now: Date): number {
  const fadeIn = getTimeSinceResumeMs(timer, now) / FADE_IN_MS;
  const fadeOut = (timer.durationMs - getMeditationElapsedMs(timer, now)) / FADE_OUT_MS;
  return clampToRange(Math.min(fadeIn, fadeOut), { min: 0, max: 1 });
}
