import type { Catalogue } from '../catalogue/catalogue.js';
import type { Food } from '../food.js';
import type { Amount } from '../portions.js';
import { parseAmount } from './amountParser.js';
import type { Clause, Connector } from './clauses.js';
import type { Dictionary } from './dictionary.js';
import {
  isEmoji,
  isFoodLexeme,
  isPluralLexeme,
  listWords,
  type FoodLexeme,
  type Lexeme,
} from './lexer.js';
import type { UsdaSearch } from './usdaSearch.js';
import type { Vocabulary } from './vocabulary.js';

/** A food as it was typed, before its neighbours affect it. */
export interface Mention {
  connector: Connector;
  food: Food;
  words: string[];
  alternatives: Food[];
  amount: Amount;
  isPlural: boolean;
  /** Foods typed directly before a dish, as its fillings or flavours: "tuna" in "tuna wrap". */
  modifiers: Food[];
}

export interface ResolvedClause {
  mentions: Mention[];
  /** Runs of lexemes that name no known food. */
  unrecognisedRuns: Lexeme[][];
}

export interface ResolverSources {
  catalogue: Catalogue;
  vocabulary: Vocabulary;
  dictionary: Dictionary;
  usdaSearch: UsdaSearch;
}

const FILLING_CATEGORIES = [
  'meat',
  'fish',
  'dairy',
  'condiments',
  'vegetables',
  'fruit',
  'nuts',
  'pulses',
  'grains',
];

/** Applies a descriptor that stands apart from its food: "boiled large egg", "coke (diet)". */
function buildMention(lexeme: FoodLexeme, clause: Clause, catalogue: Catalogue): Mention {
  const termWords = listWords([lexeme]);
  const descriptorWords = listWords(clause.lexemes.filter(({ kind }) => kind === 'descriptor'));
  const words =
    [descriptorWords, ...descriptorWords.map((word) => [word])]
      .map((extraWords) => [...extraWords, ...termWords])
      .find((candidateWords) => catalogue.findFood(candidateWords)) ?? termWords;
  return {
    connector: clause.connector,
    food: catalogue.findFood(words) ?? lexeme.food,
    words,
    alternatives: catalogue.listAlternatives(words),
    amount: {},
    isPlural: isPluralLexeme(lexeme),
    modifiers: [],
  };
}

/** Returns true if `mention` reads as a filling or flavour of `dish`, and not as a list item. */
export function canModifyDish(mention: Mention, dish: Mention, sources: ResolverSources): boolean {
  const categories = sources.catalogue.findBase(dish.words)
    ? FILLING_CATEGORIES
    : sources.vocabulary.flavourCategoriesByNoun.get(dish.words.at(-1) ?? '');
  return !mention.isPlural && Boolean(categories?.includes(mention.food.category));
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
      const modifiers = mentions.splice(keptIndex + 1).map(({ food }) => food);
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
  const isEverydayWord = words.length === 1 && sources.dictionary.commonWords.has(words[0] ?? '');
  if (isEverydayWord) return undefined;
  const requiredNameWord = lexemes.every(isFoodLexeme) ? words.at(-1) : undefined;
  const [food, ...alternatives] = sources.usdaSearch.searchFoods(words, requiredNameWord);
  const { connector } = clause;
  const isPlural = lexemes.slice(-1).some(isPluralLexeme);
  return food && { connector, food, words, alternatives, amount: {}, isPlural, modifiers: [] };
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

function applyAmount(mentions: Mention[], clause: Clause): Mention[] {
  const amount = parseAmount(clause.lexemes);
  const isTrailing = clause.lexemes[0]?.kind === 'food';
  const targetMention = isTrailing ? mentions.at(-1) : mentions[0];
  if (targetMention) targetMention.amount = { ...amount, ...targetMention.amount };
  return mentions;
}

export function resolveClause(clause: Clause, sources: ResolverSources): ResolvedClause {
  const mentions = listCatalogueMentions(clause, sources);
  const unknownRuns = listUnknownRuns(clause);
  const needsSearch = unknownRuns.length > 0 || mentions.length > 1;
  const isContextOnly = clause.connector === 'context' && mentions.length === 0;
  if (isContextOnly) return { mentions: [], unrecognisedRuns: [] };

  const hasFilling = mentions.some(({ modifiers }) => modifiers.length > 0);
  const usdaMention = needsSearch && !hasFilling && findUsdaMention(clause, sources);
  if (usdaMention) return { mentions: applyAmount([usdaMention], clause), unrecognisedRuns: [] };
  if (mentions.length > 0 && !endsWithOtherNoun(clause, sources.dictionary)) {
    return { mentions: applyAmount(mentions, clause), unrecognisedRuns: unknownRuns };
  }
  const firstIndex = clause.lexemes.findIndex(({ kind }) => kind !== 'filler');
  const lastIndex = clause.lexemes.findLastIndex(({ kind }) => kind !== 'filler');
  return { mentions: [], unrecognisedRuns: [clause.lexemes.slice(firstIndex, lastIndex + 1)] };
}
