import { MEDITATION_MINUTES, MEDITATION_SOUND_IDS } from '@moonlap/domain';
import { z } from 'zod';
import { defineLocalValue, useLocalValue } from '../data/useLocalValue';

const meditationChoiceSchema = z.object({
  soundId: z.enum(MEDITATION_SOUND_IDS),
  minutes: z.int().min(MEDITATION_MINUTES.min).max(MEDITATION_MINUTES.max),
  isHapticEnabled: z.boolean(),
});

export type MeditationChoice = z.infer<typeof meditationChoiceSchema>;

const MEDITATION_CHOICE = defineLocalValue<MeditationChoice>({
  key: 'meditation-choice',
  schema: meditationChoiceSchema,
  defaultValue: { soundId: 'rain', minutes: 10, isHapticEnabled: false },
});

/** Returns the last choice made on this phone, and a function that changes some of its fields. */
export function useMeditationChoice(): [
  MeditationChoice,
  (fields: Partial<MeditationChoice>) => void,
] {
  const [choice, setChoice] = useLocalValue(MEDITATION_CHOICE);
  return [choice, (fields) => setChoice((previousChoice) => ({ ...previousChoice, ...fields }))];
}
