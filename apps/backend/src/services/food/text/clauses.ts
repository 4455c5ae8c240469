import { isExactUnit } from './amountParser.js';
import { isFoodLexeme, type Lexeme } from './lexer.js';

/** How a clause relates to the one before it. data/food/words.txt lists the connectors. */
export type Connector = 'separator' | 'and' | 'on' | 'with' | 'without' | 'context';

/** The words about one food and its amount. */
export interface Clause {
  connector: Connector;
  lexemes: Lexeme[];
}

function isNaming({ kind }: Lexeme): boolean {
  return kind === 'food' || kind === 'unknown';
}

function isQuantity({ kind }: Lexeme): boolean {
  return kind === 'number' || kind === 'article';
}

/** Returns true for the "and" of "one and a half eggs" and "an apple and a half". */
function isInsideNumber(lexemes: Lexeme[], index: number): boolean {
  const fractionIndex = lexemes[index + 1]?.kind === 'article' ? index + 2 : index + 1;
  const fraction = lexemes[fractionIndex];
  const isAndFraction =
    lexemes[index]?.tokens[0]?.text === 'and' &&
    fraction?.kind === 'number' &&
    Number(fraction.value) < 1;
  const followsFood = lexemes.slice(Math.max(0, index - 3), index).some(isNaming);
  const endsClause = (lexemes[fractionIndex + 1]?.kind ?? 'connector') === 'connector';
  const followsAmount = ['number', 'unit'].includes(lexemes[index - 1]?.kind ?? '');
  return isAndFraction && (endsClause || (followsAmount && !followsFood));
}

function splitAtConnectors(lexemes: Lexeme[]): Clause[] {
  let clause: Clause = { connector: 'separator', lexemes: [] };
  const clauses = [clause];
  for (const [index, lexeme] of lexemes.entries()) {
    if (lexeme.kind !== 'connector' || isInsideNumber(lexemes, index)) {
      clause.lexemes.push(lexeme);
    } else {
      clause = { connector: lexeme.value as Connector, lexemes: [] };
      clauses.push(clause);
    }
  }
  return clauses;
}

/** Returns the index at which the next food's words start, or -1 if `lexemes` hold one food. */
function findSplitIndex(lexemes: Lexeme[]): number {
  const firstFoodIndex = lexemes.findIndex(isFoodLexeme);
  const firstQuantityIndex = lexemes.findIndex(isQuantity);
  const lastFoodIndex = lexemes.findLastIndex(isFoodLexeme);
  const findIndexAfter = (startIndex: number, predicate: (lexeme: Lexeme) => boolean): number =>
    lexemes.findIndex(
      (lexeme, index) => index > startIndex && index <= lastFoodIndex && predicate(lexeme),
    );

  const unitIndex = firstQuantityIndex + 1;
  const hasOwnTrailingAmount =
    firstQuantityIndex > firstFoodIndex &&
    (lexemes.findLastIndex(isQuantity) > lastFoodIndex ||
      (lexemes[unitIndex]?.kind === 'unit' && lexemes[unitIndex + 1]?.kind === 'number'));
  return hasOwnTrailingAmount
    ? findIndexAfter(firstQuantityIndex, (lexeme) => isFoodLexeme(lexeme) || isQuantity(lexeme))
    : findIndexAfter(firstFoodIndex, isQuantity);
}

/** Splits a list without punctuation: "2 eggs 1 toast", or "rice 100g chicken 150g". */
function splitAtAmounts({ connector, lexemes }: Clause): Clause[] {
  const splitIndex = findSplitIndex(lexemes);
  if (splitIndex < 0) return [{ connector, lexemes }];
  return [
    { connector, lexemes: lexemes.slice(0, splitIndex) },
    ...splitAtAmounts({ connector: 'separator', lexemes: lexemes.slice(splitIndex) }),
  ];
}

function hasKind({ lexemes }: Clause, ...kinds: Lexeme['kind'][]): boolean {
  return lexemes.some(({ kind }) => kinds.includes(kind));
}

/** "About 150 g" is a detail of a food. "I had 3" and "for one" are remarks. */
function isDetail(clause: Clause): boolean {
  const isAttached = ['separator', 'on', 'with'].includes(clause.connector);
  return isAttached && (hasKind(clause, 'unit') || !hasKind(clause, 'filler'));
}

/** A second amount fits only as a restatement in brackets, or as a weight or factor of a count. */
function canTakeDetail(foodClause: Clause, detail: Clause): boolean {
  if (!hasKind(foodClause, 'number') || !hasKind(detail, 'number')) return true;
  const isWeightOfCount = detail.lexemes.some(isExactUnit) && !foodClause.lexemes.some(isExactUnit);
  const isRestatement = detail.connector === 'with' && detail.lexemes.some(isExactUnit);
  return isWeightOfCount || isRestatement || hasKind(detail, 'times');
}

/**
 * Joins a clause that names nothing to the food before it ("eggs, scrambled", "rice (150 g)"), or
 * to the one after it if it is an amount that opens the text ("150 g: rice"). An amount that fits
 * no food stays a clause of its own, and is reported as not understood.
 */
function attachDetails(clauses: Clause[]): Clause[] {
  const keptClauses: Clause[] = [];
  let leadingLexemes: Lexeme[] = [];
  for (const clause of clauses) {
    const previousClause = keptClauses.at(-1);
    if (clause.lexemes.some(isNaming)) {
      const lexemes = clause.lexemes.some(isQuantity) ? [] : leadingLexemes;
      keptClauses.push({ ...clause, lexemes: [...lexemes, ...clause.lexemes] });
      leadingLexemes = [];
    } else if (previousClause && isDetail(clause) && canTakeDetail(previousClause, clause)) {
      previousClause.lexemes.push(...clause.lexemes);
    } else if (hasKind(clause, 'unit') && clause.lexemes.some(isQuantity)) {
      if (previousClause) keptClauses.push(clause);
      else leadingLexemes = clause.lexemes;
    }
  }
  return keptClauses;
}

export function splitIntoClauses(lexemes: Lexeme[]): Clause[] {
  return attachDetails(splitAtConnectors(lexemes).flatMap(splitAtAmounts));
}
