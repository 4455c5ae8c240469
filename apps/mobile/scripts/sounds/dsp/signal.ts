import type { Random } from './random';

/** The highest round rate at which six stereo 16-bit loops and the bell fit in 12 MB. */
export const SAMPLE_RATE = 19_200;
export const LOOP_SECONDS = 25;
export const TAU = 2 * Math.PI;

export type Signal = Float32Array;

/** A parameter as a function of time in seconds. */
export type Curve = (time: number) => number;

export type Keyframe = readonly [time: number, value: number];

export function countSamples(seconds: number): number {
  return Math.round(seconds * SAMPLE_RATE);
}

export function renderSignal(seconds: number, getSample: Curve): Signal {
  return new Float32Array(countSamples(seconds)).map((_, index) => getSample(index / SAMPLE_RATE));
}

export function createNoise(random: Random, seconds = LOOP_SECONDS): Signal {
  return renderSignal(seconds, () => random.getUniform([-1, 1]));
}

export function applyGain(signal: Signal, getGain: Curve): Signal {
  return signal.map((sample, index) => sample * getGain(index / SAMPLE_RATE));
}

export function measureMeanSquare(signal: Signal): number {
  return signal.reduce((sum, sample) => sum + sample * sample, 0) / signal.length;
}

function interpolateSmoothly(start: number, end: number, fraction: number): number {
  return start + ((end - start) * (1 - Math.cos(Math.PI * fraction))) / 2;
}

/** Returns a smooth curve through `keyframes`, constant before the first and after the last. */
export function createEnvelope(keyframes: readonly Keyframe[]): Curve {
  return (time) => {
    const nextIndex = keyframes.findIndex(([keyframeTime]) => keyframeTime > time);
    if (nextIndex <= 0) return keyframes.at(nextIndex)![1];
    const [startTime, startValue] = keyframes[nextIndex - 1]!;
    const [endTime, endValue] = keyframes[nextIndex]!;
    return interpolateSmoothly(startValue, endValue, (time - startTime) / (endTime - startTime));
  };
}

/** Returns a smooth random curve between 0 and 1 whose period is the loop's duration. */
export function createModulation(random: Random, changesPerSecond: number): Curve {
  const valueCount = Math.round(changesPerSecond * LOOP_SECONDS);
  const values = Array.from({ length: valueCount }, () => random.getUniform());
  return (time) => {
    const position = (time / LOOP_SECONDS) * valueCount;
    const index = Math.floor(position);
    const start = values[index % valueCount]!;
    const end = values[(index + 1) % valueCount]!;
    return interpolateSmoothly(start, end, position - index);
  };
}

/** Returns the times of a Poisson process that makes `getRate(time)` events a second. */
export function createEventTimes(random: Random, getRate: Curve, seconds = LOOP_SECONDS): number[] {
  const times: number[] = [];
  for (let index = 0; index < countSamples(seconds); index++) {
    const time = index / SAMPLE_RATE;
    if (random.getUniform() < getRate(time) / SAMPLE_RATE) times.push(time);
  }
  return times;
}
