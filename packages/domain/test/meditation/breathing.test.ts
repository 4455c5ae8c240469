import { describe, expect, it } from 'vitest';
import { countBreaths, getBreathStep } from '../../src';

describe('getBreathStep', () => {
  it.each([
    [0, 'inhale', 4],
    [3, 'inhale', 1],
    [4, 'hold', 4],
    [7, 'hold', 1],
    [8, 'exhale', 6],
    [13, 'exhale', 1],
    [14, 'inhale', 4],
  ])('at second %i is in %s with %i s remaining', (elapsedSeconds, phase, remainingSeconds) => {
    expect(getBreathStep(elapsedSeconds)).toEqual({ phase, remainingSeconds });
  });
});

describe('countBreaths', () => {
  it('counts complete cycles only', () => {
    expect([13, 14, 600].map(countBreaths)).toEqual([0, 1, 42]);
  });
});
