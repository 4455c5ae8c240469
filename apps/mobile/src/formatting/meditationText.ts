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

/** Returns "7:05" for 425. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
