import { renderBubble, renderEventStream } from './dsp/events';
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

/** `channelDelays`, in seconds, make a wave break on one side first and travel along the shore. */
const WAVES = [
  { startTime: 23.8, size: 0.9, channelDelays: [0, 0.35] },
  { startTime: 7.2, size: 0.7, channelDelays: [0.25, 0] },
  { startTime: 14.7, size: 1, channelDelays: [0, 0.2] },
] as const;

// The stages of one wave, in seconds from its start: it builds, breaks, and drains as foam.
const SWELL_LEVEL: Keyframe[] = [
  [0, 0],
  [3.2, 1],
  [4.4, 0.6],
  [7.5, 0],
];
const BREAK_LEVEL: Keyframe[] = [
  [1.2, 0],
  [2.7, 0.25],
  [3.4, 1],
  [5.2, 0.5],
  [9.5, 0],
];
const FOAM_LEVEL: Keyframe[] = [
  [3, 0],
  [5.2, 1],
  [7.5, 0.45],
  [11.5, 0],
];

/** Returns the sum of one stage's level over all waves, as heard in one channel. */
function createStageLevel(keyframes: Keyframe[], channelIndex: 0 | 1): Curve {
  const getLevel = createEnvelope(keyframes);
  return (time) =>
    WAVES.reduce((sum, { startTime, size, channelDelays }) => {
      const waveTime = time - startTime - channelDelays[channelIndex];
      return sum + size * getLevel((waveTime + LOOP_SECONDS) % LOOP_SECONDS);
    }, 0);
}

function renderSwell(random: Random): Track {
  return renderTrack((channelIndex) => {
    const getLevel = createStageLevel(SWELL_LEVEL, channelIndex);
    const noise = applyFilter(createNoise(random), 'lowPass', (time) => 240 + 380 * getLevel(time));
    return applyGain(noise, (time) => 0.3 + getLevel(time));
  });
}

function renderBreakers(random: Random): Track {
  return renderTrack((channelIndex) => {
    const getLevel = createStageLevel(BREAK_LEVEL, channelIndex);
    const getTurbulence = createModulation(random, 9);
    const getFrequency: Curve = (time) => 500 + 650 * getLevel(time);
    const noise = applyFilter(createNoise(random), 'bandPass', getFrequency, 0.45);
    return applyGain(noise, (time) => (0.1 + getLevel(time)) * (0.7 + 0.3 * getTurbulence(time)));
  });
}

function renderFoam(random: Random): Track {
  const getLevel = createStageLevel(FOAM_LEVEL, 0);
  const bubbles = renderEventStream(random, {
    getRate: (time) => 3500 * getLevel(time),
    renderEvent: () => renderBubble(random.getLogUniform([1300, 7200]), 0.03),
    gainRange: [0.15, 1],
  });
  return renderTrack((channelIndex) => applyGain(bubbles[channelIndex], getLevel));
}

/** Three waves on a sandy beach, each a rising swell, a break, and a hiss of foam. */
export function renderOcean(random: Random): Track {
  return mixLayers([
    [renderSwell(random), -1],
    [renderBreakers(random), 0],
    [renderFoam(random), -8],
  ]);
}
