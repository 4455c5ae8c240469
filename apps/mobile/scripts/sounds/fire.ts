import { renderEventStream, renderImpact } from './dsp/events';
import { applyFilter } from './dsp/filter';
import type { Random } from './dsp/random';
import { applyGain, createModulation, createNoise } from './dsp/signal';
import { mixLayers, renderReverb, renderTrack, type Track } from './dsp/track';

function renderFlames(random: Random): Track {
  const getDraught = createModulation(random, 0.6);
  const getFlicker = createModulation(random, 8);
  return renderTrack(() => {
    const noise = applyFilter(
      createNoise(random),
      'lowPass',
      (time) => 210 + 300 * getDraught(time) * getFlicker(time),
    );
    return applyGain(noise, (time) => 0.55 + 0.2 * getDraught(time) + 0.25 * getFlicker(time));
  });
}

/** Steam that escapes from the wood in short jets. */
function renderHiss(random: Random): Track {
  const getPressure = createModulation(random, 1.4);
  return renderTrack(() => {
    const getSputter = createModulation(random, 30);
    const noise = applyFilter(createNoise(random), 'bandPass', 3800, 0.7);
    return applyGain(noise, (time) => 0.3 + getPressure(time) ** 3 * getSputter(time));
  });
}

/** Fibres that snap in quick clusters, with quiet gaps between them. */
function renderCrackles(random: Random): Track {
  const getActivity = createModulation(random, 9);
  return renderEventStream(random, {
    getRate: (time) => 12 + 120 * getActivity(time) ** 7,
    renderEvent: () =>
      renderImpact(random, {
        frequency: random.getLogUniform([1300, 6000]),
        decaySeconds: random.getLogUniform([0.0003, 0.0022]),
        quality: 1.2,
      }),
    gainRange: [0.07, 1],
    panRange: [-0.6, 0.6],
  });
}

/** Pockets of sap that burst and make the log resonate. */
function renderPops(random: Random): Track {
  return renderEventStream(random, {
    getRate: () => 2.2,
    renderEvent: () =>
      renderImpact(random, {
        frequency: random.getLogUniform([650, 2000]),
        decaySeconds: random.getUniform([0.002, 0.006]),
        quality: 2,
      }),
    gainRange: [0.3, 1],
    panRange: [-0.5, 0.5],
  });
}

/** A log fire: fluttering flames, hissing steam, crackles and the occasional pop. */
export function renderFire(random: Random): Track {
  const transients = mixLayers([
    [renderCrackles(random), 0],
    [renderPops(random), -4],
  ]);
  return mixLayers([
    [renderFlames(random), 0],
    [renderHiss(random), -17],
    [transients, -4],
    [renderReverb(transients, random, 0.25), -15],
  ]);
}
