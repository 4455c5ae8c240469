import { roundFood, type Food, type LocalDate } from '@moonlap/domain';
import type { Formatter } from './formatter';
import { formatEntryDay } from './weightText';

export const OFFLINE_SCANNER_TEXT = 'You’re offline. Scanning needs a connection.';
export const NUTRIENT_LABELS = { kcal: 'Calories', protein: 'Protein', fat: 'Fat', carbs: 'Carbs' };

const GRAMS_ONLY_PATTERN = /^[\d.,]+\s?g$/;

export function formatKcal(kcal: number, { formatNumber }: Formatter): string {
  return `${formatNumber(kcal)} kcal`;
}

/** Returns "2 large · 100 g · P 12.6 · F 10.6 · C 1.1", whose macros wrap as one. */
export function formatFoodDetails(
  food: Food,
  portion: string | null,
  { formatNumber }: Formatter,
): string {
  const { weightGrams, protein, fat, carbs } = roundFood(food);
  const macros = `P ${formatNumber(protein, 1)} · F ${formatNumber(fat, 1)} · C ${formatNumber(carbs, 1)}`;
  return [
    ...(portion && !GRAMS_ONLY_PATTERN.test(portion) ? [portion] : []),
    `${formatNumber(weightGrams, 1)}\u00A0g`,
    macros.replace(/ /g, '\u00A0'),
  ].join(' · ');
}

/** Returns the name and every value in full words, for screen readers. */
export function describeFood(food: Food, formatter: Formatter): string {
  const { name, kcal, weightGrams, protein, fat, carbs } = roundFood(food);
  const formatGrams = (grams: number): string => `${formatter.formatNumber(grams, 1)} g`;
  return [
    name,
    formatKcal(kcal, formatter),
    formatGrams(weightGrams),
    `protein ${formatGrams(protein)}`,
    `fat ${formatGrams(fat)}`,
    `carbs ${formatGrams(carbs)}`,
  ].join(', ');
}

/** Shortens "Toast, rye" to "Rye" beside "Toast, white". */
export function shortenAlternativeName(name: string, currentName: string): string {
  const sharedPrefix = `${currentName.split(', ')[0]}, `;
  if (!name.startsWith(sharedPrefix)) {
    return name;
  }
  const variant = name.slice(sharedPrefix.length);
  return variant.charAt(0).toUpperCase() + variant.slice(1);
}

export function describeUnrecognisedParts(parts: readonly string[]): string {
  const quotedParts = parts.map((part) => `“${part}”`).join(', ');
  return `We didn’t recognise ${quotedParts}, so ${parts.length === 1 ? 'it isn’t' : 'they aren’t'} counted.`;
}

/** Returns "Today’s log", "Yesterday’s log" or "Log for Tue, 12 Jan". */
export function formatLogTitle(date: LocalDate, today: LocalDate, formatter: Formatter): string {
  const day = formatEntryDay(date, today, formatter);
  return day === 'Today' || day === 'Yesterday' ? `${day}’s log` : `Log for ${day}`;
}
