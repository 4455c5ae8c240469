import type { Amount } from '../portions.js';
import { ABBREVIATED_UNITS, type Size } from '../units.js';
import { isFoodLexeme, isPluralLexeme, type Lexeme, type WordLexeme } from './lexer.js';

/** A bare number from here up is a weight, as in "rice 150". */
const MIN_IMPLIED_GRAMS = 40;

/** "A glass and a half" and "twenty five" add; "half a dozen" and "2 x 30 g" multiply. */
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
    const isOnesDigit = isSpelledOut && value < 10 && (total ?? 0) >= 20;
    total = total === undefined ? value : isSum || isOnesDigit ? total + value : total * value;
    isSum = false;
  }
  return total;
}

function findLexemes(lexemes: Lexeme[], kind: WordLexeme['kind']): WordLexeme[] {
  return lexemes.filter((lexeme): lexeme is WordLexeme => lexeme.kind === kind);
}

/**
 * A weight after the food is its total ("2 eggs, 100 g") unless it describes a container
 * ("2 cans of cola 330 ml") or is marked "each" or "x".
 */
function dropCountBeforeTotal(lexemes: Lexeme[], measure: WordLexeme): Lexeme[] {
  const foodIndex = lexemes.findIndex(isFoodLexeme);
  const leadingLexemes = lexemes.slice(0, Math.max(foodIndex, 0));
  const trailingLexemes = lexemes.slice(foodIndex + 1);
  const isPerItem =
    lexemes.some(({ kind }) => kind === 'times') ||
    findLexemes(leadingLexemes, 'unit').some(({ value }) => /^(can|bottle|bag)$/.test(value));
  const hasTotal = trailingLexemes.includes(measure) && combineNumbers(trailingLexemes);
  return hasTotal && !isPerItem ? trailingLexemes : lexemes;
}

export function parseAmount(lexemes: Lexeme[]): Amount {
  const units = findLexemes(lexemes, 'unit');
  const measure = units.findLast(({ value }) => ABBREVIATED_UNITS.has(value));
  if (measure) {
    const quantity = combineNumbers(dropCountBeforeTotal(lexemes, measure));
    return { quantity, unit: measure.value };
  }
  // "Whole" is a unit in "a whole pizza", and gives way in "2 slices of whole grain bread".
  const unitLexeme = units.find(({ value }) => value !== 'whole') ?? units[0];
  const size = findLexemes(lexemes, 'size')[0]?.value as Size | undefined;
  const number = combineNumbers(lexemes);
  const isCounted = lexemes.some(({ kind }) => kind === 'times');
  const isPlural = lexemes.some((lexeme) => isFoodLexeme(lexeme) && isPluralLexeme(lexeme));
  if (number !== undefined && number >= MIN_IMPLIED_GRAMS && !unitLexeme) {
    const isTrailing = lexemes.at(-1)?.kind === 'number';
    if (!isCounted && (isTrailing || !isPlural)) return { quantity: number, unit: 'g' };
  }
  const hasArticle = lexemes.some(({ kind }) => kind === 'article');
  // "Apple slices" describes the form, and says nothing about the amount.
  const isFormOnly = number === undefined && unitLexeme && isPluralLexeme(unitLexeme);
  return {
    quantity: number ?? (hasArticle && !isPlural ? 1 : undefined),
    unit: isFormOnly ? undefined : unitLexeme?.value,
    size,
  };
}
