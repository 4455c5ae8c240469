import { renderEventStream, renderImpact } from './dsp/events';
import type { Random } from './dsp/random';
import { applyGain, type Curve } from './dsp/signal';
import { renderTrack, type Track } from './dsp/track';

/** Leaves that brush against each other, more often and harder as `getWindSpeed` nears 1. */
export function renderLeaves(random: Random, getWindSpeed: Curve): Track {
  const contacts = renderEventStream(random, {
    getRate: (time) => 900 * getWindSpeed(time) ** 2,
    renderEvent: () =>
      renderImpact(random, {
        frequency: random.getLogUniform([1500, 6000]),
        decaySeconds: random.getUniform([0.002, 0.009]),
        quality: 1.6,
      }),
    gainRange: [0.15, 1],
  });
  return renderTrack((channelIndex) => applyGain(contacts[channelIndex], getWindSpeed));
}
