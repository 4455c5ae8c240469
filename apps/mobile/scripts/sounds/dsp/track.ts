import type { Random } from './random';
import { countSamples, LOOP_SECONDS, measureMeanSquare, type Signal } from './signal';

export type Track = readonly [left: Signal, right: Signal];

interface Placement {
  time: number;
  gain: number;
  /** From -1 (left) to 1 (right). */
  pan: number;
}

const REFLECTIONS_PER_SECOND = 500;
const PRE_DELAY_SECONDS = 0.015;

/** Calls `renderChannel` for each channel. Independent noise in the two sounds spacious. */
export function renderTrack(renderChannel: (channelIndex: 0 | 1) => Signal): Track {
  return [renderChannel(0), renderChannel(1)];
}

export function createSilentTrack(seconds = LOOP_SECONDS): Track {
  return renderTrack(() => new Float32Array(countSamples(seconds)));
}

/** Adds `source` to `target` at `time`. What passes the end of `target` wraps to its start. */
export function addSignal(target: Signal, source: Signal, time: number, gain: number): void {
  const offset = countSamples(time);
  for (let index = 0; index < source.length; index++) {
    target[(offset + index) % target.length]! += source[index]! * gain;
  }
}

/** Adds a mono `source` to `track` with constant-power panning. */
export function addEvent([left, right]: Track, source: Signal, placement: Placement): void {
  const angle = ((placement.pan + 1) * Math.PI) / 4;
  addSignal(left, source, placement.time, placement.gain * Math.cos(angle));
  addSignal(right, source, placement.time, placement.gain * Math.sin(angle));
}

/** Mixes `layers`, each scaled to the given RMS level in decibels. */
export function mixLayers(layers: readonly (readonly [track: Track, decibels: number])[]): Track {
  const mix = createSilentTrack();
  for (const [[left, right], decibels] of layers) {
    const rms = Math.sqrt((measureMeanSquare(left) + measureMeanSquare(right)) / 2);
    const gain = 10 ** (decibels / 20) / rms;
    addSignal(mix[0], left, 0, gain);
    addSignal(mix[1], right, 0, gain);
  }
  return mix;
}

/** Returns only the reflections of `track`: random echoes that fall by 60 dB in `decaySeconds`. */
export function renderReverb(track: Track, random: Random, decaySeconds: number): Track {
  return renderTrack((channelIndex) => {
    const reflections = new Float32Array(track[channelIndex].length);
    for (let index = 0; index < REFLECTIONS_PER_SECOND * decaySeconds; index++) {
      const delay = (index + random.getUniform()) / REFLECTIONS_PER_SECOND;
      const gain = random.getUniform([-1, 1]) * 10 ** ((-3 * delay) / decaySeconds);
      addSignal(reflections, track[channelIndex], PRE_DELAY_SECONDS + delay, gain);
    }
    return reflections;
  });
}
