import { renderBubble, renderEventStream } from './dsp/events';
import { applyFilter } from './dsp/filter';
import type { Random, Range } from './dsp/random';
import { applyGain, createModulation, createNoise } from './dsp/signal';
import { mixLayers, renderReverb, renderTrack, type Track } from './dsp/track';

/** A spot where the water folds air in. Smaller bubbles are higher and more numerous. */
interface BubbleSource {
  frequencyRange: Range;
  peakRate: number;
  panRange: Range;
  decibels: number;
}

const BUBBLE_SOURCES: BubbleSource[] = [
  { frequencyRange: [240, 520], peakRate: 22, panRange: [-0.3, 0.3], decibels: -6 },
  { frequencyRange: [420, 1100], peakRate: 110, panRange: [-0.8, -0.1], decibels: -1 },
  { frequencyRange: [520, 1400], peakRate: 130, panRange: [0.1, 0.8], decibels: -1 },
  { frequencyRange: [1000, 2600], peakRate: 380, panRange: [-0.7, 0.7], decibels: -1 },
  { frequencyRange: [2200, 5600], peakRate: 900, panRange: [-0.9, 0.9], decibels: -7 },
];

/** Bubbles come in surges, several a second, and those of one surge have similar sizes. */
function renderBubbles(random: Random, source: BubbleSource): Track {
  const getSurge = createModulation(random, 7);
  const getPitch = createModulation(random, 9);
  const [lowest, highest] = source.frequencyRange;
  return renderEventStream(random, {
    getRate: (time) => source.peakRate * (0.08 + getSurge(time) ** 2),
    renderEvent: (time) => {
      const pitch = 0.55 * getPitch(time) + 0.45 * random.getUniform();
      return renderBubble(lowest * (highest / lowest) ** pitch, random.getUniform([0.02, 0.13]));
    },
    gainRange: [0.1, 1],
    panRange: source.panRange,
  });
}

function renderFlow(random: Random): Track {
  return renderTrack(() => {
    const getRipple = createModulation(random, 10);
    const noise = applyFilter(createNoise(random), 'bandPass', 1100, 0.5);
    return applyGain(noise, (time) => 0.7 + 0.3 * getRipple(time));
  });
}

/** A brook over stones: thousands of resonating bubbles above the rush of the water. */
export function renderStream(random: Random): Track {
  const bubbles = mixLayers(
    BUBBLE_SOURCES.map((source) => [renderBubbles(random, source), source.decibels]),
  );
  return mixLayers([
    [bubbles, 0],
    [renderReverb(bubbles, random, 0.3), -10],
    [renderFlow(random), -10],
  ]);
}
