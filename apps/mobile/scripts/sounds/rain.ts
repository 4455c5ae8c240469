import { renderBubble, renderEventStream, renderImpact } from './dsp/events';
import { applyFilter } from './dsp/filter';
import type { Random } from './dsp/random';
import { applyGain, createModulation, createNoise, type Curve } from './dsp/signal';
import { mixLayers, renderReverb, renderTrack, type Track } from './dsp/track';

function renderDistantRain(random: Random, getIntensity: Curve): Track {
  return renderTrack(() =>
    applyGain(applyFilter(createNoise(random), 'bandPass', 650, 0.35), getIntensity),
  );
}

function renderGroundDrops(random: Random, getIntensity: Curve): Track {
  return renderEventStream(random, {
    getRate: (time) => 700 * getIntensity(time) ** 2,
    renderEvent: () =>
      renderImpact(random, {
        frequency: random.getLogUniform([1400, 6500]),
        decaySeconds: random.getUniform([0.0003, 0.0012]),
        quality: 2.5,
      }),
    gainRange: [0.08, 1],
  });
}

function renderLeafDrops(random: Random, getIntensity: Curve): Track {
  return renderEventStream(random, {
    getRate: (time) => 26 * getIntensity(time),
    renderEvent: () =>
      renderImpact(random, {
        frequency: random.getLogUniform([550, 3000]),
        decaySeconds: random.getUniform([0.0015, 0.005]),
        quality: 3.5,
      }),
    gainRange: [0.12, 1],
  });
}

function renderPuddleDrops(random: Random): Track {
  return renderEventStream(random, {
    getRate: () => 3.5,
    renderEvent: () =>
      renderBubble(random.getLogUniform([850, 2600]), random.getUniform([0.08, 0.22])),
    gainRange: [0.2, 1],
  });
}

/** Steady rain in a garden: a distant wash, patter on the ground, taps on leaves, and puddles. */
export function renderRain(random: Random): Track {
  const getVariation = createModulation(random, 0.28);
  const getIntensity: Curve = (time) => 0.75 + 0.25 * getVariation(time);
  const nearDrops = mixLayers([
    [renderLeafDrops(random, getIntensity), 0],
    [renderPuddleDrops(random), -6],
  ]);
  return mixLayers([
    [renderDistantRain(random, getIntensity), -3],
    [renderGroundDrops(random, getIntensity), -1],
    [nearDrops, -2],
    [renderReverb(nearDrops, random, 0.4), -13],
  ]);
}
