import { applyFilter } from './dsp/filter';
import type { Random } from './dsp/random';
import {
  applyGain,
  createEnvelope,
  createModulation,
  createNoise,
  LOOP_SECONDS,
  type Curve,
  type Keyframe,
} from './dsp/signal';
import { mixLayers, renderTrack, type Track } from './dsp/track';
import { renderLeaves } from './leaves';

/** Wind speed from 0 to 1. The first and last values are equal, so that the curve is periodic. */
const GUSTS: Keyframe[] = [
  [0, 0.35],
  [3, 0.78],
  [4.6, 0.58],
  [6, 0.7],
  [9.2, 0.28],
  [12.8, 0.92],
  [14.6, 0.74],
  [17.6, 0.34],
  [20.4, 0.72],
  [LOOP_SECONDS, 0.35],
];

/** A gust passes the right channel this much earlier than the left one. */
const GUST_TRAVEL_SECONDS = 0.3;

interface Resonance {
  /** In hertz, at a wind speed of 1. */
  peakFrequency: number;
  quality: number;
  /** The level is the wind speed to this power: a higher one is heard only in strong gusts. */
  speedExponent: number;
}

/** Air sheds vortices behind an obstacle at a frequency that rises with its speed. */
function renderAirflow(random: Random, getSpeed: Curve, resonance: Resonance): Track {
  return renderTrack((channelIndex) => {
    const getLocalSpeed: Curve = (time) =>
      getSpeed((time + channelIndex * GUST_TRAVEL_SECONDS) % LOOP_SECONDS);
    const noise = applyFilter(
      createNoise(random),
      'bandPass',
      (time) => resonance.peakFrequency * (0.35 + 0.65 * getLocalSpeed(time)),
      resonance.quality,
    );
    return applyGain(noise, (time) => getLocalSpeed(time) ** resonance.speedExponent);
  });
}

/** Gusts over open ground: a broad rush, tones that rise and fall with it, and some leaves. */
export function renderWind(random: Random): Track {
  const getGust = createEnvelope(GUSTS);
  const getTurbulence = createModulation(random, 2.2);
  const getSpeed: Curve = (time) => getGust(time) * (0.9 + 0.16 * getTurbulence(time));
  return mixLayers([
    [renderAirflow(random, getSpeed, { peakFrequency: 260, quality: 1, speedExponent: 0.6 }), -4],
    [renderAirflow(random, getSpeed, { peakFrequency: 640, quality: 2.6, speedExponent: 0.9 }), 0],
    [renderAirflow(random, getSpeed, { peakFrequency: 790, quality: 26, speedExponent: 1.4 }), -3],
    [renderAirflow(random, getSpeed, { peakFrequency: 1240, quality: 30, speedExponent: 3 }), -12],
    [renderLeaves(random, getSpeed), -16],
  ]);
}
