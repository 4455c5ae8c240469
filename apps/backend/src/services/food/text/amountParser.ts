import type { Amount } from '../portions.js';
import { ABBREVIATED_UNITS, type Size } from '../units.js';
import { isFoodLexeme, isPluralLexeme, type Lexeme, type WordLexeme } from './lexer.js';

/** A bare number from here up is a weight, as in "rice 150". */
const MIN_IMPLIED_GRAMS = 40;
const CONTAINER_UNITS = new Set(['can', 'bottle', 'carton', 'bag', 'pot', 'glass']);
const NUMBER_PART_KINDS = new Set(['number', 'article', 'connector']);

/** "A glass and a half" and "twenty five" add; "half a dozen" and "two hundred" multiply. */
function combineNumbers(lexemes: Lexeme[]): number | undefined {
  let total: number | undefined;
  let isSum = false;
  for (const lexeme of lexemes) {
    if (lexeme.kind === 'connector') {
      total ??= 1;
      isSum = true;
    }
    if (lexeme.kind !== 'number') continue;
    const value = Number(lexeme.value);
    const isSpelledOut = lexeme.tokens[0]?.number === undefined;
    const isOnesDigit = isSpelledOut && Number.isInteger(value) && value < 10 && (total ?? 0) >= 20;
    total = isSum || isOnesDigit ? (total ?? 0) + value : (total ?? 1) * value;
    isSum = false;
  }
  return total;
}

function findLexemes(lexemes: Lexeme[], kind: WordLexeme['kind']): WordLexeme[] {
  return lexemes.filter((lexeme): lexeme is WordLexeme => lexeme.kind === kind);
}

/** Returns true for a unit of weight or an exact one of volume. */
export function isExactUnit(lexeme: Lexeme): lexeme is WordLexeme {
  return lexeme.kind === 'unit' && ABBREVIATED_UNITS.has(lexeme.value);
}

function listNumberParts(lexemes: Lexeme[], unit: Lexeme): Lexeme[] {
  const precedingLexemes = lexemes.slice(0, lexemes.indexOf(unit));
  const startIndex = precedingLexemes.findLastIndex(({ kind }) => !NUMBER_PART_KINDS.has(kind));
  return precedingLexemes.slice(startIndex + 1);
}

/**
 * A weight is the total ("2 eggs, 100 g") unless it describes a container ("2 cans of cola
 * 330 ml") or is marked "x" or "each". Of two weights, as in "8 oz steak (225 g)", the last counts.
 */
function parseExactAmount(lexemes: Lexeme[], unit: WordLexeme): Amount {
  const measureParts = lexemes
    .filter(isExactUnit)
    .flatMap((other) => listNumberParts(lexemes, other));
  const count = combineNumbers(lexemes.filter((lexeme) => !measureParts.includes(lexeme)));
  const quantity = combineNumbers(listNumberParts(lexemes, unit));
  const isPerItem =
    findLexemes(lexemes, 'times').length > 0 ||
    findLexemes(lexemes, 'unit').some(({ value }) => CONTAINER_UNITS.has(value));
  const factor = isPerItem || quantity === undefined ? (count ?? 1) : 1;
  return { quantity: (quantity ?? 1) * factor, unit: unit.value };
}

export function parseAmount(lexemes: Lexeme[]): Amount {
  const exactUnit = lexemes.findLast(isExactUnit);
  if (exactUnit) return parseExactAmount(lexemes, exactUnit);

  const units = findLexemes(lexemes, 'unit');
  // "Whole" is a unit in "a whole pizza", and gives way in "2 slices of whole grain bread".
  const unit = units.find(({ value }) => value !== 'whole') ?? units[0];
  const number = combineNumbers(lexemes);
  const isPlural = lexemes.filter(isFoodLexeme).some(isPluralLexeme);
  const isCount =
    findLexemes(lexemes, 'times').length > 0 || (isPlural && lexemes.at(-1)?.kind !== 'number');
  if (!unit && !isCount && (number ?? 0) >= MIN_IMPLIED_GRAMS)
    return { quantity: number, unit: 'g' };

  const isSingleItem = !isPlural && findLexemes(lexemes, 'article').length > 0;
  // "Apple slices" describes the form, and says nothing about the amount.
  const isFormOnly = number === undefined && unit && isPluralLexeme(unit);
  return {
    quantity: number ?? (isSingleItem ? 1 : undefined),
    unit: isFormOnly ? undefined : unit?.value,
    size: findLexemes(lexemes, 'size')[0]?.value as Size | undefined,
  };
}
