import { getMainName, isSameKind, type Food } from '../food.js';
import { measureAmount } from '../portions.js';
import type { Lexicon } from './lexer.js';
import { hasAmount, listBaseTerms, type Mention } from './mention.js';
import { isMilk, isProtein } from './recipeChanges.js';
import { splitIntoWords } from './tokeniser.js';

const REST_OF_SENTENCE = String.raw`(?:[^\n;.]|\.\d)*`;
const PUNCTUATION_PATTERN = /[,;.:()\n]/;

/** Each pattern matches what opens a list, and captures the list. */
const LIST_SYNTAXES = [
  { opening: String.raw`\(`, list: '[^)]*' },
  { opening: ':', list: String.raw` *\r?\n[^:]*|${REST_OF_SENTENCE}` },
  { opening: String.raw` [-–—=] |,? made (?:with|of|from)\b`, list: REST_OF_SENTENCE },
  // A plain "with" opens toppings, unless it gives several amounts.
  { opening: String.raw`(?<!made) with\b`, list: REST_OF_SENTENCE, needsAmounts: true },
].map(({ opening, list, needsAmounts = false }) => ({
  pattern: new RegExp(`(?:${opening})(?=(${list}))`, 'gi'),
  needsAmounts,
}));

/** A list with less of the dish's usual energy names its flavours: "soup (tomato, basil)". */
const MIN_ENERGY_SHARE = 0.4;

/** Returns the food that directly precedes the list of `match`, and the foods eaten of the list. */
function findDishAndList(
  { 0: opening, 1: listText = '', index, input }: RegExpExecArray,
  mentions: Mention[],
): { dish: Mention; list: Mention[] } | undefined {
  const dish = mentions.findLast(({ offset }) => offset < index);
  if (!dish || PUNCTUATION_PATTERN.test(input.slice(dish.offset, index))) return undefined;
  const endIndex = index + opening.length + listText.length;
  const list = mentions.filter(
    ({ offset, connector }) => offset > index && offset < endIndex && connector !== 'without',
  );
  return { dish, list };
}

function getKcal(food: Food, grams: number): number {
  return (food.nutrientsPer100Grams.kcal * grams) / 100;
}

function sumKcal(mentions: Mention[]): number {
  return mentions.reduce(
    (sum, { food, amount }) => sum + getKcal(food, measureAmount(food, amount).grams),
    0,
  );
}

/** Returns true if `listed` is what `dish` mainly consists of, and so no topping or side. */
function isMainIngredient(listed: Mention, dish: Mention, lexicon: Lexicon): boolean {
  const { food } = listed;
  // "Latte (oat milk, sugar)" only chooses the milk.
  if (isMilk(food) && !hasAmount(listed)) return false;
  const [highestInEnergy] = dish.food.ingredients.toSorted(
    (first, second) => getKcal(second.food, second.grams) - getKcal(first.food, first.grams),
  );
  return (
    isSameKind(food, highestInEnergy?.food ?? dish.food) ||
    listBaseTerms(dish, lexicon).some((term) => [food.category, getMainName(food)].includes(term))
  );
}

/** One measured ingredient replaces only a dish that has no recipe to put it in. */
function isRecipe(list: Mention[], dish: Mention, lexicon: Lexicon): boolean {
  return (
    (list.length > 1 || (list.some(hasAmount) && dish.food.ingredients.length === 0)) &&
    list.some((listed) => isMainIngredient(listed, dish, lexicon)) &&
    sumKcal(list) >= MIN_ENERGY_SHARE * sumKcal([dish])
  );
}

/** Returns the ham of "ham sandwich (2 slices of bread, butter)", which the list leaves out. */
function listOmittedProteins(dish: Mention, list: Mention[], { catalogue }: Lexicon): Mention[] {
  if (list.some(({ food }) => isProtein(food))) return [];
  const namedFood = catalogue.findFood(dish.words.slice(0, -1));
  return (namedFood ? [...dish.modifiers, namedFood] : dish.modifiers)
    .filter(isProtein)
    .map((food) => {
      const words = splitIntoWords(food.name);
      const alternatives = catalogue.listAlternatives(words);
      return { ...dish, food, words, alternatives, amount: {}, modifiers: [] };
    });
}

/**
 * Drops a dish that its recipe follows: "smoothie: 1 banana, 200 ml milk". Any other list after a
 * dish is read as if "with" opened it.
 */
export function applyIngredientLists(
  typedText: string,
  typedMentions: Mention[],
  lexicon: Lexicon,
): Mention[] {
  let mentions = typedMentions;
  for (const { pattern, needsAmounts } of LIST_SYNTAXES) {
    for (const match of typedText.matchAll(pattern)) {
      const { dish, list = [] } = findDishAndList(match, mentions) ?? {};
      if (!dish || (needsAmounts && list.filter(hasAmount).length < 2)) continue;

      const isReplaced = isRecipe(list, dish, lexicon);
      const connector = isReplaced ? 'separator' : 'with';
      mentions = mentions.flatMap((mention): Mention[] => {
        if (mention === dish && isReplaced) return listOmittedProteins(dish, list, lexicon);
        return [mention === list[0] ? { ...mention, connector } : mention];
      });
    }
  }
  return mentions;
}
