import { getMainName, type Food } from '../food.js';
import type { Amount } from '../portions.js';
import type { Connector } from './clauses.js';
import type { Lexicon } from './lexer.js';
import { singulariseWord } from './tokeniser.js';

/** A food as it was typed, before its neighbours affect it. */
export interface Mention {
  connector: Connector;
  food: Food;
  words: string[];
  /** The index of the food's first character in the typed text. */
  offset: number;
  alternatives: Food[];
  amount: Amount;
  isPlural: boolean;
  /** Foods typed directly before a dish, as its fillings or flavours: "tuna" in "tuna wrap". */
  modifiers: Food[];
}

const MEAL_INGREDIENT_CATEGORIES = ['meat', 'fish', 'dairy', 'vegetables', 'pulses', 'condiments'];
const FILLING_CATEGORIES = [...MEAL_INGREDIENT_CATEGORIES, 'fruit', 'nuts', 'grains', 'salads'];
/** The catalogue files of cooked dishes. */
const MEAL_CATEGORIES = [
  'americas',
  'east-asian',
  'european',
  'fast-food',
  'italian',
  'salads',
  'sandwiches',
  'soups',
  'south-asian',
];
const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function hasAmount({ amount }: Mention): boolean {
  return amount.quantity !== undefined || amount.unit !== undefined;
}

/** Returns the categories or foods that `dish` mainly consists of, if words.txt names any. */
export function listBaseTerms({ words }: Mention, { vocabulary }: Lexicon): string[] {
  const { baseTermsByNoun } = vocabulary;
  return baseTermsByNoun.get(words.join(' ')) ?? baseTermsByNoun.get(words.at(-1) ?? '') ?? [];
}

function listModifierCategories({ food, words }: Mention, lexicon: Lexicon): string[] {
  if (lexicon.catalogue.findBase(words)) return FILLING_CATEGORIES;
  if (MEAL_CATEGORIES.includes(food.category)) return MEAL_INGREDIENT_CATEGORIES;
  return lexicon.vocabulary.flavourCategoriesByNoun.get(words.at(-1) ?? '') ?? [];
}

/** Returns true if `mention` reads as a filling or flavour of `dish`, and not as a list item. */
export function canModifyDish(mention: Mention, dish: Mention, lexicon: Lexicon): boolean {
  return !mention.isPlural && listModifierCategories(dish, lexicon).includes(mention.food.category);
}

/** Returns "Tuna and sweetcorn wrap" for a wrap with those modifiers. */
export function buildModifiedName({ modifiers, words }: Mention): string {
  const modifierNames = modifiers.map((food) => singulariseWord(getMainName(food)));
  const name = `${LIST_FORMAT.format(modifierNames)} ${words.join(' ')}`;
  return name.charAt(0).toUpperCase() + name.slice(1);
}
