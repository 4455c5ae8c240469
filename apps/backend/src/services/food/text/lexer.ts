import type { Catalogue } from '../catalogue/catalogue.js';
import type { Food } from '../food.js';
import { isMeasureUnit } from '../units.js';
import type { Token } from './tokeniser.js';
import type { Vocabulary, WordKind } from './vocabulary.js';

export type FoodLexeme = { kind: 'food'; food: Food; tokens: Token[] };
export type WordLexeme = { kind: WordKind | 'unknown'; value: string; tokens: Token[] };
export type Lexeme = FoodLexeme | WordLexeme;

export interface Lexicon {
  catalogue: Catalogue;
  vocabulary: Vocabulary;
}

const MAX_TERM_WORD_COUNT = 6;

export function listWords(lexemes: Lexeme[]): string[] {
  return lexemes.flatMap(({ tokens }) => tokens.map(({ word }) => word));
}

export function getOffset(lexemes: Lexeme[]): number {
  return lexemes[0]?.tokens[0]?.start ?? 0;
}

export function isFoodLexeme(lexeme: Lexeme): lexeme is FoodLexeme {
  return lexeme.kind === 'food';
}

export function isPluralLexeme({ tokens }: Lexeme): boolean {
  return tokens.some(({ text, word }) => text !== word);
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

function classifyWord(token: Token, followsNumber: boolean, { meanings }: Vocabulary): WordLexeme {
  const tokens = [token];
  if (token.number !== undefined) return { kind: 'number', value: String(token.number), tokens };
  if (token.text === ',') return { kind: 'connector', value: 'separator', tokens };
  if (token.text === '(') return { kind: 'connector', value: 'with', tokens };
  if (token.text.endsWith('%')) return { kind: 'descriptor', value: '', tokens };
  const meaning = meanings.get(token.text) ?? meanings.get(token.word);
  // Without a number, as in "L: soup", a single letter is no unit.
  const isStrayLetter = meaning?.kind === 'unit' && token.text.length === 1 && !followsNumber;
  if (meaning && !isStrayLetter) return { ...meaning, tokens };
  const isDecoration = token.text.length === 1 || isEmoji(token.text);
  return { kind: isDecoration ? 'filler' : 'unknown', value: '', tokens };
}

/** Decides between the two readings of a token that is both a food's first word and another word. */
function isFoodReading(
  foodLexeme: FoodLexeme,
  wordLexeme: WordLexeme,
  followsNumber: boolean,
  { catalogue, vocabulary }: Lexicon,
): boolean {
  const { tokens } = foodLexeme;
  // "Sweet" is a descriptor, although it is the singular of "sweets".
  if (tokens.length === 1) return !vocabulary.meanings.has(tokens[0]?.text ?? '');
  if (wordLexeme.kind !== 'unit' || !followsNumber) return true;
  // "100 g oats" is no goat and "1 bowl rice" no rice bowl, but "1 pot noodle" is that dish.
  return !isMeasureUnit(wordLexeme.value) && catalogue.hasTermInOrder(listWords([foodLexeme]));
}

/** Foods match before connectors, which keeps "mac and cheese" whole. */
export function classifyTokens(tokens: Token[], lexicon: Lexicon): Lexeme[] {
  const lexemes: Lexeme[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const followsNumber = lexemes.at(-1)?.kind === 'number';
    const wordLexeme = classifyWord(token, followsNumber, lexicon.vocabulary);
    const foodLexeme = matchFood(
      tokens.slice(index, index + MAX_TERM_WORD_COUNT),
      lexicon.catalogue,
    );
    const isFood = foodLexeme && isFoodReading(foodLexeme, wordLexeme, followsNumber, lexicon);
    const lexeme = isFood ? foodLexeme : wordLexeme;
    lexemes.push(lexeme);
    nextIndex = index + lexeme.tokens.length;
  }
  return lexemes;
}
