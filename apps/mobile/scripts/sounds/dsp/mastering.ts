import { applyFilter } from './filter';
import { measureMeanSquare, type Signal } from './signal';
import { renderTrack, type Track } from './track';

const TARGET_LOUDNESS_LUFS = -22;
const PEAK_CEILING = 0.8;

/** Approximates ITU-R BS.1770 K-weighting: a 38 Hz high-pass and a +4 dB shelf above 1.7 kHz. */
function applyKWeighting(signal: Signal): Signal {
  const input = applyFilter(signal, 'highPass', 38, 0.5);
  const highBand = applyFilter(input, 'highPass', 1682);
  const middleBand = applyFilter(input, 'bandPass', 1682);
  return input.map(
    (sample, index) => sample + 0.585 * highBand[index]! + 0.26 * middleBand[index]!,
  );
}

/** Returns the ungated loudness of `track` in LUFS. */
export function measureLoudness(track: Track): number {
  const power = track.reduce((sum, signal) => sum + measureMeanSquare(applyKWeighting(signal)), 0);
  return -0.691 + 10 * Math.log10(power);
}

/** Removes inaudible bass, scales `track` to the common loudness and limits its peaks softly. */
export function masterLoop(track: Track): Track {
  const filtered = renderTrack((index) => applyFilter(track[index], 'highPass', 55));
  const gain = 10 ** ((TARGET_LOUDNESS_LUFS - measureLoudness(filtered)) / 20);
  return renderTrack((index) =>
    filtered[index].map((sample) => PEAK_CEILING * Math.tanh((gain * sample) / PEAK_CEILING)),
  );
}
