import { isFoodLexeme, type Lexeme } from './lexer.js';

/** How a clause relates to the one before it. data/food/words.txt lists the connectors. */
export type Connector = 'separator' | 'and' | 'with' | 'without' | 'context';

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

/** Returns true for the "and" of "one and a half", which belongs to the amount. */
function isInsideNumber(lexemes: Lexeme[], index: number): boolean {
  const [first, second] = lexemes.slice(index + 1, index + 3);
  const fraction = first?.kind === 'article' ? second : first;
  const previousKind = lexemes[index - 1]?.kind;
  return (
    lexemes[index]?.tokens[0]?.text === 'and' &&
    (previousKind === 'number' || previousKind === 'unit') &&
    fraction?.kind === 'number' &&
    Number(fraction.value) < 1 &&
    !lexemes.slice(Math.max(0, index - 3), index).some(isFoodLexeme)
  );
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

/** Splits a list without punctuation: "2 eggs 1 toast", or "rice 100g chicken 150g". */
function splitAtAmounts({ connector, lexemes }: Clause): Clause[] {
  const firstQuantityIndex = lexemes.findIndex(isQuantity);
  const firstFoodIndex = lexemes.findIndex(isFoodLexeme);
  const hasTrailingAmounts =
    firstQuantityIndex > firstFoodIndex &&
    lexemes.findLastIndex(isQuantity) > lexemes.findLastIndex(isFoodLexeme);
  const splitIndex = lexemes.findIndex((lexeme, index) => {
    if (firstFoodIndex < 0 || index <= firstFoodIndex) return false;
    if (hasTrailingAmounts) return index > firstQuantityIndex && isFoodLexeme(lexeme);
    return isQuantity(lexeme) && lexemes.slice(index).some(isFoodLexeme);
  });
  if (splitIndex < 0) return [{ connector, lexemes }];
  return [
    { connector, lexemes: lexemes.slice(0, splitIndex) },
    ...splitAtAmounts({ connector: 'separator', lexemes: lexemes.slice(splitIndex) }),
  ];
}

/** Joins a clause that names nothing to the food before it: "eggs, scrambled", "rice (150 g)". */
function attachDetails(clauses: Clause[]): Clause[] {
  const namingClauses: Clause[] = [];
  for (const clause of clauses) {
    const previousClause = namingClauses.at(-1);
    if (clause.lexemes.some(isNaming)) {
      namingClauses.push(clause);
    } else if (previousClause && clause.connector === 'separator') {
      const isRemark = clause.lexemes.some(({ kind }) => kind === 'filler');
      if (!isRemark) previousClause.lexemes.push(...clause.lexemes);
    }
  }
  return namingClauses;
}

export function splitIntoClauses(lexemes: Lexeme[]): Clause[] {
  return attachDetails(splitAtConnectors(lexemes).flatMap(splitAtAmounts));
}
