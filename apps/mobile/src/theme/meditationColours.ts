import type { MeditationSoundId } from '@moonlap/domain';

export interface SoundColours {
  /** The top of the night sky, which fades into the dark theme's background. */
  sky: string;
  /** The circle's highlight and its halo. */
  glow: string;
  /** The part of the circle that carries white text. */
  centre: string;
  shade: string;
}

export const SOUND_COLOURS: Record<MeditationSoundId, SoundColours> = {
  rain: { sky: '#14233F', glow: '#2FD0B5', centre: '#237FA0', shade: '#3F45C4' },
  forest: { sky: '#0F2B26', glow: '#8BDB6B', centre: '#25845A', shade: '#11505C' },
  ocean: { sky: '#0F2550', glow: '#4CC3FF', centre: '#1F72D0', shade: '#2A2D9E' },
  stream: { sky: '#0E2A38', glow: '#6FE6E0', centre: '#15808F', shade: '#174C8F' },
  wind: { sky: '#232046', glow: '#BDB4FF', centre: '#7266D6', shade: '#3A3590' },
  fire: { sky: '#321823', glow: '#FFB24D', centre: '#C74A28', shade: '#7A1D48' },
};
