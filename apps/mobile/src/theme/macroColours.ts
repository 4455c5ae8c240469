import type { MacroGrams } from '@moonlap/domain';
import { ACCENT_COLOURS, SPHERE_COLOURS } from './tokens';

/** For rings and bars, never for text. */
export const MACRO_COLOURS: Record<keyof MacroGrams, string> = {
  proteinG: SPHERE_COLOURS.foundation,
  fatG: ACCENT_COLOURS.gold,
  carbsG: ACCENT_COLOURS.calm,
};
