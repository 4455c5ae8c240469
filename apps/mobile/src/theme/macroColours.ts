import type { MacroGrams } from '@moonlap/domain';
import { ACCENT_COLOURS } from './tokens';

/** For rings and bars, never for text. */
export const MACRO_COLOURS: Record<keyof MacroGrams, string> = {
  proteinG: ACCENT_COLOURS.food,
  fatG: ACCENT_COLOURS.gold,
  carbsG: ACCENT_COLOURS.calm,
};
