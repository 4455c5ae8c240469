import pluralize from 'pluralize';
import type { Food, Portion } from './food.js';
import {
  ABBREVIATED_UNITS,
  FALLBACK_GRAMS_PER_DRINK_UNIT,
  FALLBACK_GRAMS_PER_UNIT,
  GRAMS_PER_MASS_UNIT,
  MILLILITRES_PER_VOLUME_UNIT,
  SIZE_FACTORS,
  type Size,
} from './units.js';

/** An amount as it was typed. Whatever is missing comes from the food's portions. */
export interface Amount {
  quantity?: number;
  unit?: string;
  size?: Size;
}

export interface MeasuredAmount {
  grams: number;
  /** The amount in words, such as "2 slices". */
  label: string;
}

/** The portions that a bare number counts, in order of preference. */
const COUNT_UNITS = ['each', 'medium', 'piece'];
/** Portions that stand in for a unit that the food does not list. */
const SUBSTITUTE_UNITS = new Map([
  ['piece', ['slice', ...COUNT_UNITS]],
  ['slice', ['piece']],
  ['bowl', ['plate']],
  ['plate', ['bowl']],
]);
const CUPS_PER_BOWL = 1.25;
const FRACTION_SYMBOLS = new Map([
  ['0.25', '¼'],
  ['0.33', '⅓'],
  ['0.50', '½'],
  ['0.67', '⅔'],
  ['0.75', '¾'],
]);

export function findPortion(food: Food, units: string[]): Portion | undefined {
  return units.flatMap((unit) => food.portions.filter((portion) => portion.unit === unit))[0];
}

export function isCountUnit(unit: string): boolean {
  return COUNT_UNITS.includes(unit) || unit === 'large';
}

function getGramsPerMillilitre(food: Food): number {
  const portion = findPortion(food, ['cup', 'tbsp', 'tsp']);
  const millilitres = portion && MILLILITRES_PER_VOLUME_UNIT.get(portion.unit);
  return portion && millilitres && food.category !== 'drinks' ? portion.grams / millilitres : 1;
}

function findUnitGrams(food: Food, unit: string): number | undefined {
  const millilitres = MILLILITRES_PER_VOLUME_UNIT.get(unit);
  if (millilitres) return millilitres * getGramsPerMillilitre(food);
  if (unit === 'bowl' || unit === 'plate') {
    const cup = findPortion(food, ['cup']);
    return cup && cup.grams * CUPS_PER_BOWL;
  }
  return (
    GRAMS_PER_MASS_UNIT.get(unit) ??
    FALLBACK_GRAMS_PER_UNIT.get(unit) ??
    (food.category === 'drinks' ? FALLBACK_GRAMS_PER_DRINK_UNIT.get(unit) : undefined)
  );
}

function selectPortion(food: Food, { quantity, unit, size }: Amount): Portion {
  const [defaultPortion] = food.portions;
  if (unit === 'whole')
    return findPortion(food, [unit]) ?? selectPortion(food, { quantity: 1, size });
  if (unit) {
    const listedPortion = findPortion(food, [unit, ...(SUBSTITUTE_UNITS.get(unit) ?? [])]);
    const grams = findUnitGrams(food, unit);
    return listedPortion ?? (grams ? { unit, grams } : defaultPortion);
  }
  const sizedPortion = size && findPortion(food, [size]);
  const isCounted = quantity !== undefined && !isCountUnit(defaultPortion.unit);
  const countedPortion = isCounted ? findPortion(food, COUNT_UNITS) : undefined;
  return sizedPortion ?? countedPortion ?? defaultPortion;
}

function formatQuantity(quantity: number): string {
  const symbol = FRACTION_SYMBOLS.get((quantity % 1).toFixed(2));
  return symbol ? `${Math.floor(quantity) || ''}${symbol}` : String(Number(quantity.toFixed(2)));
}

/** Returns what one item of `food` is called: "pancake" for "Pancakes, blueberry". */
function getItemNoun(food: Food): string {
  const [mainName = ''] = food.name.split(/,| on (?!the )| with | without /);
  return pluralize.singular(mainName.toLowerCase().split(' ').at(-1) ?? '');
}

function formatCount(food: Food, quantity: number, unit: string, size?: Size): string {
  const quantityText = formatQuantity(quantity);
  if (unit in SIZE_FACTORS) return `${quantityText} ${size ?? unit}`;
  const noun = unit === 'each' ? getItemNoun(food) : unit;
  const isPlural = quantity > 1 && unit !== 'whole';
  return [quantityText, size, isPlural ? pluralize.plural(noun) : noun].filter(Boolean).join(' ');
}

export function measureAmount(food: Food, amount: Amount): MeasuredAmount {
  const { unit, grams: unitGrams } = selectPortion(food, amount);
  const { quantity = 1, size } = amount;
  if (ABBREVIATED_UNITS.has(unit)) {
    return { grams: quantity * unitGrams, label: `${Number(quantity.toFixed(2))} ${unit}` };
  }
  const unitSizeFactor = unit === 'large' || unit === 'small' ? SIZE_FACTORS[unit] : 1;
  const grams = quantity * unitGrams * (size ? SIZE_FACTORS[size] / unitSizeFactor : 1);
  if (unit === 'topping') return { grams, label: `${Math.round(grams)} g` };
  return { grams, label: formatCount(food, quantity, unit, size) };
}
