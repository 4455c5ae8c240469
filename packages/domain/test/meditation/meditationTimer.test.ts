import { describe, expect, it } from 'vitest';
import {
  getMeditationElapsedMs,
  getMeditationVolume,
  hasMeditationEnded,
  pauseMeditationTimer,
  resumeMeditationTimer,
  startMeditationTimer,
} from '../../src';

function getInstant(seconds: number) {
  return new Date(Date.UTC(2027, 0, 13, 12) + seconds * 1000);
}

const timer = startMeditationTimer(60_000, getInstant(0));

describe('getMeditationElapsedMs', () => {
  it('leaves out the time spent paused', () => {
    const pausedTimer = pauseMeditationTimer(timer, getInstant(10));
    const resumedTimer = resumeMeditationTimer(pausedTimer, getInstant(500));

    expect(getMeditationElapsedMs(resumedTimer, getInstant(505))).toBe(15_000);
  });

  it('is unchanged by resuming a running timer', () => {
    const resumedTimer = resumeMeditationTimer(timer, getInstant(20));

    expect(getMeditationElapsedMs(resumedTimer, getInstant(30))).toBe(30_000);
  });

  it('never exceeds the duration', () => {
    expect(getMeditationElapsedMs(timer, getInstant(3600))).toBe(60_000);
  });

  it('is not negative when the clock is set back', () => {
    expect(getMeditationElapsedMs(timer, getInstant(-3600))).toBe(0);
  });
});

describe('hasMeditationEnded', () => {
  it('turns true at the duration', () => {
    expect(hasMeditationEnded(timer, getInstant(59.999))).toBe(false);
    expect(hasMeditationEnded(timer, getInstant(60))).toBe(true);
  });
});

describe('getMeditationVolume', () => {
  it.each([
    [0, 0],
    [0.75, 0.5],
    [30, 1],
    [52, 1],
    [56, 0.5],
    [60, 0],
    [90, 0],
  ])('at second %d is %d', (seconds, expectedVolume) => {
    expect(getMeditationVolume(timer, getInstant(seconds))).toBe(expectedVolume);
  });
});
