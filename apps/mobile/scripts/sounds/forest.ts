import { renderBlackbird, renderChaffinch, renderDove, renderGreatTit } from './birds';
import { applyFilter } from './dsp/filter';
import type { Random } from './dsp/random';
import { applyGain, createModulation, createNoise, type Curve, type Signal } from './dsp/signal';
import {
  addEvent,
  createSilentTrack,
  mixLayers,
  renderReverb,
  renderTrack,
  type Track,
} from './dsp/track';
import { renderLeaves } from './leaves';

interface Bird {
  renderCall: (random: Random) => Signal;
  times: number[];
  gain: number;
  pan: number;
}

const NEAR_BIRDS: Bird[] = [
  { renderCall: renderBlackbird, times: [1, 7.4, 13.1, 19.8], gain: 0.8, pan: -0.4 },
  { renderCall: renderChaffinch, times: [4.3, 16.4], gain: 0.6, pan: 0.6 },
  { renderCall: renderGreatTit, times: [10.2, 22.3], gain: 0.4, pan: 0.25 },
];

const DISTANT_BIRDS: Bird[] = [
  { renderCall: renderBlackbird, times: [3.1, 11.4, 17.9, 23.6], gain: 0.7, pan: 0.7 },
  { renderCall: renderChaffinch, times: [8.9, 20.9], gain: 0.6, pan: -0.7 },
  { renderCall: renderGreatTit, times: [5.9, 14.6], gain: 0.4, pan: -0.6 },
  { renderCall: renderDove, times: [8.2, 20.5], gain: 0.9, pan: 0.1 },
];

function renderBirds(random: Random, birds: Bird[]): Track {
  const track = createSilentTrack();
  for (const { renderCall, times, gain, pan } of birds) {
    for (const time of times) addEvent(track, renderCall(random), { time, gain, pan });
  }
  return track;
}

/** A wood in the morning: near and distant birds, and a breeze in the leaves. */
export function renderForest(random: Random): Track {
  const getVariation = createModulation(random, 0.36);
  const getBreeze: Curve = (time) => 0.5 + 0.45 * getVariation(time);
  const air = renderTrack(() =>
    applyGain(applyFilter(createNoise(random), 'bandPass', 480, 0.6), getBreeze),
  );
  const nearBirds = renderBirds(random, NEAR_BIRDS);
  const distantBirds = renderBirds(random, DISTANT_BIRDS);
  return mixLayers([
    [nearBirds, -2],
    [renderReverb(nearBirds, random, 1.1), -11],
    [distantBirds, -13],
    [renderReverb(distantBirds, random, 1.5), -11],
    [renderLeaves(random, getBreeze), -12],
    [air, -6],
  ]);
}
