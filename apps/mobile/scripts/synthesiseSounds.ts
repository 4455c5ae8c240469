/**
 * Writes the meditation sounds to assets/sounds. Every operation in sounds/dsp wraps around the
 * end of its buffer, so each loop is periodic by construction and needs no crossfade.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { renderBell } from './sounds/bell';
import { masterLoop } from './sounds/dsp/mastering';
import { createRandom } from './sounds/dsp/random';
import type { Track } from './sounds/dsp/track';
import { encodeWav } from './sounds/dsp/wav';
import { renderFire } from './sounds/fire';
import { renderForest } from './sounds/forest';
import { renderOcean } from './sounds/ocean';
import { renderRain } from './sounds/rain';
import { renderStream } from './sounds/stream';
import { renderWind } from './sounds/wind';

const SEED = 21_072_830;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');

const LOOP_RENDERERS = {
  rain: renderRain,
  forest: renderForest,
  ocean: renderOcean,
  stream: renderStream,
  wind: renderWind,
  fire: renderFire,
};

function writeSound(name: string, track: Track): void {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.wav`);
  writeFileSync(outputPath, encodeWav(track));
  console.log(`Wrote ${outputPath}`);
}

for (const [name, renderLoop] of Object.entries(LOOP_RENDERERS)) {
  writeSound(name, masterLoop(renderLoop(createRandom(SEED))));
}
writeSound('bell', renderBell());
