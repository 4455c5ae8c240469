import type { BreathPhase, MeditationSoundId } from '@moonlap/domain';

export const SOUND_NAMES: Record<MeditationSoundId, string> = {
  rain: 'Rain',
  forest: 'Forest',
  ocean: 'Ocean',
  stream: 'Stream',
  wind: 'Wind',
  fire: 'Fire',
};

export const BREATH_PHASE_NAMES: Record<BreathPhase, string> = {
  inhale: 'Inhale',
  hold: 'Hold',
  exhale: 'Exhale',
};
