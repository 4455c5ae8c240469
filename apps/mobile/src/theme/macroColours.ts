import type { MacroGrams } from '@moonlap/domain';
import { ACCENT_COLOURS, SPHERE_COLOURS, SPHERE_COLOURS_ON_GRADIENT } from './tokens';

/** For rings and bars, never for text. */
export const MACRO_COLOURS: Record<keyof MacroGrams, string> = {
  proteinG: SPHERE_COLOURS.foundation,
  fatG: ACCENT_COLOURS.gold,
  carbsG: ACCENT_COLOURS.calm,
};

/** Protein's own colour is too close to the gradient to be seen on it. */
export const MACRO_COLOURS_ON_GRADIENT = {
  ...MACRO_COLOURS,
  proteinG: SPHERE_COLOURS_ON_GRADIENT.foundation,
};
