export const GRAMS_PER_MASS_UNIT = new Map([
  ['mg', 0.001],
  ['g', 1],
  ['kg', 1000],
  ['oz', 28.35],
  ['lb', 453.6],
]);

/** The pint is imperial; the cup and the fluid ounce are US measures. */
export const MILLILITRES_PER_VOLUME_UNIT = new Map([
  ['ml', 1],
  ['cl', 10],
  ['dl', 100],
  ['l', 1000],
  ['fl oz', 29.57],
  ['cup', 240],
  ['tbsp', 15],
  ['tsp', 5],
  ['spoonful', 15],
  ['glass', 250],
  ['mug', 300],
  ['pint', 568],
  ['gallon', 3785],
  ['shot', 30],
  ['splash', 30],
  ['drizzle', 7],
  ['dollop', 30],
  ['dash', 1],
]);

/** Grams of a household unit, for a food that has no portion of that name. */
export const FALLBACK_GRAMS_PER_UNIT = new Map([
  ['handful', 30],
  ['pinch', 0.5],
  ['bite', 15],
  ['sip', 15],
  ['knob', 10],
  ['scoop', 60],
]);

/** The same, for drinks only. Other foods fall back to their default portion. */
export const FALLBACK_GRAMS_PER_DRINK_UNIT = new Map([
  ['can', 330],
  ['bottle', 500],
  ['carton', 250],
]);

export const SIZE_FACTORS = { small: 0.7, medium: 1, large: 1.35 };

export type Size = keyof typeof SIZE_FACTORS;

/** Units that are written the same for any quantity. */
export const ABBREVIATED_UNITS = new Set([
  ...GRAMS_PER_MASS_UNIT.keys(),
  ...['ml', 'cl', 'dl', 'l', 'fl oz', 'tbsp', 'tsp'],
]);

export function isMeasureUnit(unit: string): boolean {
  return GRAMS_PER_MASS_UNIT.has(unit) || MILLILITRES_PER_VOLUME_UNIT.has(unit);
}
