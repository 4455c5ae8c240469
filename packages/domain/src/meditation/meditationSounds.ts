export const MEDITATION_SOUND_IDS = ['rain', 'forest', 'ocean', 'stream', 'wind', 'fire'] as const;

export type MeditationSoundId = (typeof MEDITATION_SOUND_IDS)[number];
