import type { Catalogue } from '../catalogue/catalogue.js';
import { findPortion } from '../portions.js';
import { parseAmount } from './amountParser.js';
import { moveLeadingBread } from './breadChoices.js';
import type { Clause } from './clauses.js';
import type { Dictionary } from './dictionary.js';
import {
  getOffset,
  isEmoji,
  isFoodLexeme,
  isPluralLexeme,
  listWords,
  type FoodLexeme,
  type Lexeme,
  type Lexicon,
} from './lexer.js';
import { canModifyDish, type Mention } from './mention.js';
import type { UsdaSearch } from './usdaSearch.js';
import type { Vocabulary } from './vocabulary.js';

export interface ResolvedClause {
  mentions: Mention[];
  /** Runs of lexemes that name no known food. */
  unrecognisedRuns: Lexeme[][];
}

export interface ResolverSources extends Lexicon {
  dictionary: Dictionary;
  usdaSearch: UsdaSearch;
}

/** "Whole" is a unit in "a whole pizza" and a descriptor in "milk, whole". */
function isDescribing(lexeme: Lexeme): boolean {
  return lexeme.kind === 'descriptor' || (lexeme.kind === 'unit' && lexeme.value === 'whole');
}

/** Applies a descriptor that stands apart from its food: "boiled large egg", "coke (diet)". */
function buildMention(lexeme: FoodLexeme, clause: Clause, catalogue: Catalogue): Mention {
  const termWords = listWords([lexeme]);
  const descriptorWords = listWords(clause.lexemes.filter(isDescribing));
  const words =
    [descriptorWords, ...descriptorWords.map((word) => [word])]
      .map((extraWords) => [...extraWords, ...termWords])
      .find((candidateWords) => catalogue.findFood(candidateWords)) ?? termWords;
  return {
    connector: clause.connector,
    food: catalogue.findFood(words) ?? lexeme.food,
    words,
    offset: getOffset([lexeme]),
    alternatives: catalogue.listAlternatives(words),
    amount: {},
    isPlural: isPluralLexeme(lexeme),
    modifiers: [],
  };
}

/** Beside words an emoji is decoration ("latte ☕"). Alone, each one is a portion. */
function listNamingLexemes({ lexemes }: Clause): FoodLexeme[] {
  const foodLexemes = lexemes.filter(isFoodLexeme);
  const wordLexemes = foodLexemes.filter((lexeme) => !isEmoji(listWords([lexeme]).join('')));
  return wordLexemes.length > 0 ? wordLexemes : foodLexemes;
}

function listCatalogueMentions(clause: Clause, sources: ResolverSources): Mention[] {
  const mentions: Mention[] = [];
  for (const lexeme of listNamingLexemes(clause)) {
    const mention = buildMention(lexeme, clause, sources.catalogue);
    const previousMention = mentions.at(-1);
    if (previousMention?.food !== mention.food) {
      const keptIndex = mentions.findLastIndex((other) => !canModifyDish(other, mention, sources));
      const modifiers = mentions
        .splice(keptIndex + 1)
        .flatMap((other) => [...other.modifiers, other.food]);
      const connector = mentions.length > 0 ? 'and' : clause.connector;
      mentions.push({ ...mention, connector, modifiers });
    } else if (isEmoji(mention.words.join(''))) {
      const { quantity = 1 } = previousMention.amount;
      previousMention.amount = { quantity: quantity + 1, unit: mention.food.portions[0].unit };
    }
  }
  return mentions;
}

function findUsdaMention(clause: Clause, sources: ResolverSources): Mention | undefined {
  const lexemes = clause.lexemes.filter(({ kind }) => kind === 'food' || kind === 'unknown');
  const words = listWords(lexemes);
  // The table has fish named "spot" and "drum", which is not what those words usually mean.
  const isCommonWord = words.length === 1 && sources.dictionary.commonWords.has(words[0] ?? '');
  if (isCommonWord) return undefined;
  const requiredNameWord = lexemes.every(isFoodLexeme) ? words.at(-1) : undefined;
  const [food, ...alternatives] = sources.usdaSearch.searchFoods(words, requiredNameWord);
  if (!food) return undefined;
  return {
    connector: clause.connector,
    food,
    words,
    offset: getOffset(lexemes),
    alternatives,
    amount: {},
    isPlural: lexemes.slice(-1).some(isPluralLexeme),
    modifiers: [],
  };
}

/** In "apple watch" and "coffee table", the food only describes another noun. */
function endsWithOtherNoun({ lexemes }: Clause, { allWords }: Dictionary): boolean {
  const nextLexeme = lexemes[lexemes.findLastIndex(isFoodLexeme) + 1];
  const text = nextLexeme?.kind === 'unknown' ? (nextLexeme.tokens[0]?.text ?? '') : '';
  return allWords.has(text) && !/(ed|ly|ing)$/.test(text);
}

function listUnknownRuns({ lexemes }: Clause): Lexeme[][] {
  const runs: Lexeme[][] = [];
  for (const [index, lexeme] of lexemes.entries()) {
    if (lexeme.kind !== 'unknown') continue;
    if (lexemes[index - 1]?.kind === 'unknown') runs.at(-1)?.push(lexeme);
    else runs.push([lexeme]);
  }
  return runs;
}

/** Returns the unit that is part of the food's term, as in "2 chocolate bars" or "a bag of chips". */
function findTermUnit({ food, words }: Mention, { meanings }: Vocabulary): string | undefined {
  const units = words
    .flatMap((word) => meanings.get(word) ?? [])
    .filter(({ kind }) => kind === 'unit');
  return findPortion(
    food,
    units.map(({ value }) => value),
  )?.unit;
}

function applyAmount(mentions: Mention[], clause: Clause, vocabulary: Vocabulary): Mention[] {
  const amount = parseAmount(clause.lexemes);
  const mention = clause.lexemes[0]?.kind === 'food' ? mentions.at(-1) : mentions[0];
  if (mention) {
    const termUnit = amount.quantity === undefined ? undefined : findTermUnit(mention, vocabulary);
    mention.amount = { ...amount, unit: amount.unit ?? termUnit, ...mention.amount };
  }
  return mentions;
}

export function resolveClause(clause: Clause, sources: ResolverSources): ResolvedClause {
  const mentions = moveLeadingBread(listCatalogueMentions(clause, sources), sources);
  const unknownRuns = listUnknownRuns(clause);
  const needsSearch = unknownRuns.length > 0 || mentions.length > 1;
  const isContextOnly = clause.connector === 'context' && mentions.length === 0;
  if (isContextOnly) return { mentions: [], unrecognisedRuns: [] };

  const hasFilling = mentions.some(({ modifiers }) => modifiers.length > 0);
  const usdaMention = needsSearch && !hasFilling && findUsdaMention(clause, sources);
  if (usdaMention)
    return {
      mentions: applyAmount([usdaMention], clause, sources.vocabulary),
      unrecognisedRuns: [],
    };
  if (mentions.length > 0 && !endsWithOtherNoun(clause, sources.dictionary)) {
    return {
      mentions: applyAmount(mentions, clause, sources.vocabulary),
      unrecognisedRuns: unknownRuns,
    };
  }
  const firstIndex = clause.lexemes.findIndex(({ kind }) => kind !== 'filler');
  const lastIndex = clause.lexemes.findLastIndex(({ kind }) => kind !== 'filler');
  return { mentions: [], unrecognisedRuns: [clause.lexemes.slice(firstIndex, lastIndex + 1)] };
}
