import bell from '../../../assets/sounds/bell.wav';
import fire from '../../../assets/sounds/fire.wav';
import forest from '../../../assets/sounds/forest.wav';
import ocean from '../../../assets/sounds/ocean.wav';
import rain from '../../../assets/sounds/rain.wav';
import stream from '../../../assets/sounds/stream.wav';
import wind from '../../../assets/sounds/wind.wav';
import type { AudioTrack } from './audioOutput';

export const SOUND_ASSETS: Record<AudioTrack['soundId'], number> = {
  rain,
  forest,
  ocean,
  stream,
  wind,
  fire,
  bell,
};
