import type { Catalogue } from '../catalogue/catalogue.js';
import type { Food } from '../food.js';
import type { Token } from './tokeniser.js';
import type { Vocabulary, WordKind } from './vocabulary.js';

export type FoodLexeme = { kind: 'food'; food: Food; tokens: Token[] };
export type WordLexeme = { kind: WordKind | 'unknown'; value: string; tokens: Token[] };
export type Lexeme = FoodLexeme | WordLexeme;

const MAX_TERM_WORD_COUNT = 6;

export function listWords(lexemes: Lexeme[]): string[] {
  return lexemes.flatMap(({ tokens }) => tokens.map(({ word }) => word));
}

export function isFoodLexeme(lexeme: Lexeme): lexeme is FoodLexeme {
  return lexeme.kind === 'food';
}

export function isPluralLexeme({ tokens }: Lexeme): boolean {
  return tokens.at(-1)?.text !== tokens.at(-1)?.word;
}

export function isEmoji(text: string): boolean {
  return /\p{Extended_Pictographic}/u.test(text);
}

/** Returns the longest catalogue term that starts at the first token. */
function matchFood(tokens: Token[], catalogue: Catalogue): FoodLexeme | undefined {
  for (let length = tokens.length; length > 0; length -= 1) {
    const termTokens = tokens.slice(0, length);
    const food = catalogue.findFood(termTokens.map(({ word }) => word));
    if (food) return { kind: 'food', food, tokens: termTokens };
  }
  return undefined;
}

function classifyWord(token: Token, { meanings }: Vocabulary): WordLexeme {
  const tokens = [token];
  if (token.number !== undefined) return { kind: 'number', value: String(token.number), tokens };
  if (token.text === ',') return { kind: 'connector', value: 'separator', tokens };
  if (token.text.endsWith('%')) return { kind: 'descriptor', value: '', tokens };
  const meaning = meanings.get(token.text) ?? meanings.get(token.word);
  if (meaning) return { ...meaning, tokens };
  const isDecoration = token.text.length === 1 || isEmoji(token.text);
  return { kind: isDecoration ? 'filler' : 'unknown', value: '', tokens };
}

/** Foods match before connectors, which keeps "mac and cheese" whole. */
export function classifyTokens(
  tokens: Token[],
  catalogue: Catalogue,
  vocabulary: Vocabulary,
): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const foodLexeme = matchFood(tokens.slice(index, index + MAX_TERM_WORD_COUNT), catalogue);
    // "Sweet" is a descriptor, although it is also the singular of "sweets".
    const isVocabularyWord = foodLexeme?.tokens.length === 1 && vocabulary.meanings.has(token.text);
    const lexeme = foodLexeme && !isVocabularyWord ? foodLexeme : classifyWord(token, vocabulary);
    lexemes.push(lexeme);
    nextIndex = index + lexeme.tokens.length;
  }
  return lexemes;
}
