import { SAMPLE_RATE, type Curve, type Signal } from './signal';

export type FilterType = 'lowPass' | 'bandPass' | 'highPass';

function getIntegratorGain(frequency: number): number {
  return Math.tan((Math.PI * frequency) / SAMPLE_RATE);
}

/**
 * Applies a two-pole state-variable filter, whose `frequency` in hertz may change over time.
 * `signal` is treated as periodic: a first pass settles the filter's state, so that the end of
 * the output continues into its start.
 */
export function applyFilter(
  signal: Signal,
  type: FilterType,
  frequency: number | Curve,
  quality = Math.SQRT1_2,
): Signal {
  const output = new Float32Array(signal.length);
  const damping = 1 / quality;
  let gain = typeof frequency === 'number' ? getIntegratorGain(frequency) : 0;
  let bandState = 0;
  let lowState = 0;

  for (let step = 0; step < 2 * signal.length; step++) {
    const index = step % signal.length;
    if (typeof frequency === 'function') gain = getIntegratorGain(frequency(index / SAMPLE_RATE));
    const highPass =
      (signal[index]! - (damping + gain) * bandState - lowState) / (1 + gain * (damping + gain));
    const bandPass = gain * highPass + bandState;
    const lowPass = gain * bandPass + lowState;
    bandState = bandPass + gain * highPass;
    lowState = lowPass + gain * bandPass;
    if (type === 'lowPass') output[index] = lowPass;
    else if (type === 'bandPass') output[index] = bandPass * damping;
    else output[index] = highPass;
  }
  return output;
}
