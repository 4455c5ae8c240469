import { getMainName, replaceIngredients, type Food, type Ingredient } from '../food.js';
import { findPortion } from '../portions.js';
import { applyBreadChoices } from './breadChoices.js';
import type { Lexicon } from './lexer.js';
import { buildModifiedName, canModifyDish, hasAmount, type Mention } from './mention.js';
import { applyExclusions, applyIngredientChoices, replaceProtein } from './recipeChanges.js';
import { splitIntoWords } from './tokeniser.js';

const MAX_FILLING_GRAMS = 70;
const MAIN_FILLING_CATEGORIES = new Set(['meat', 'fish', 'dairy', 'condiments']);

/** Returns true if `previous` starts the name of `dish`: "turkey" in "turkey and avocado sandwich". */
function startsDishName(previous: Mention, dish: Mention, lexicon: Lexicon): boolean {
  const isJoined =
    dish.connector === 'and' ||
    (dish.modifiers.length > 1 && MAIN_FILLING_CATEGORIES.has(previous.food.category));
  return (
    isJoined &&
    dish.modifiers.length > 0 &&
    !hasAmount(dish) &&
    previous.modifiers.length === 0 &&
    previous.amount.unit === undefined &&
    previous.connector !== 'with' &&
    previous.connector !== 'without' &&
    canModifyDish(previous, dish, lexicon)
  );
}

/** Reads the term "egg sandwich" as a sandwich filled with egg, so that more fillings can join. */
function splitOffFilling(dish: Mention, { catalogue }: Lexicon): Mention {
  const words = dish.words.slice(-1);
  const filling = catalogue.findBase(words) && catalogue.findFood(dish.words.slice(0, -1));
  return filling ? { ...dish, words, modifiers: [...dish.modifiers, filling] } : dish;
}

/** Returns `dish` with `previous` as its first modifier, or undefined if they are two foods. */
function absorbIngredient(previous: Mention, dish: Mention, lexicon: Lexicon): Mention | undefined {
  const isMainFilling = MAIN_FILLING_CATEGORIES.has(previous.food.category);
  const openDish = isMainFilling ? splitOffFilling(dish, lexicon) : dish;
  if (!startsDishName(previous, openDish, lexicon)) return undefined;
  const { connector, amount, food } = previous;
  return { ...openDish, connector, amount, modifiers: [food, ...openDish.modifiers] };
}

/** Works from the end, because a dish's name can hold a list: "bacon, egg and cheese bagel". */
function absorbLeadingIngredients(mentions: Mention[], lexicon: Lexicon): Mention[] {
  const dishes: Mention[] = [];
  for (const mention of mentions.toReversed()) {
    const nextDish = dishes[0];
    const filledDish = nextDish && absorbIngredient(mention, nextDish, lexicon);
    if (filledDish) dishes[0] = filledDish;
    else dishes.unshift(mention);
  }
  return dishes;
}

/** Returns the unit of `dish` that `food` names: eggs measure an omelette and are no filling. */
function findIngredientUnit(dish: Mention, food: Food): string | undefined {
  return findPortion(dish.food, splitIntoWords(getMainName(food)))?.unit;
}

/** Reads "3 egg omelette" and "omelette with 3 eggs" as one omelette of three eggs. */
function applyIngredientUnits(mentions: Mention[]): Mention[] {
  const dishes: Mention[] = [];
  for (const mention of mentions) {
    const previousDish = dishes.at(-1);
    const previousDishUnit =
      previousDish &&
      mention.connector === 'with' &&
      findIngredientUnit(previousDish, mention.food);
    const ownUnit = mention.modifiers
      .map((food) => findIngredientUnit(mention, food))
      .find(Boolean);
    if (previousDishUnit && hasAmount(mention)) {
      dishes[dishes.length - 1] = {
        ...previousDish,
        amount: { ...mention.amount, unit: previousDishUnit },
      };
    } else if (ownUnit && (mention.amount.quantity ?? 0) > 1) {
      const modifiers = mention.modifiers.filter((food) => !findIngredientUnit(mention, food));
      dishes.push({ ...mention, modifiers, amount: { ...mention.amount, unit: ownUnit } });
    } else {
      dishes.push(mention);
    }
  }
  return dishes;
}

function buildFilling(food: Food): Ingredient {
  const { grams } = findPortion(food, ['topping']) ?? food.portions[0];
  return { food, grams: Math.min(grams, MAX_FILLING_GRAMS) };
}

/** A sandwich gets its fillings. One followed by "with ham" is only its bread. */
function fillBase(mention: Mention, nextMention: Mention | undefined, base: Food): Mention {
  if (mention.modifiers.length > 0) {
    const ingredients = [...base.ingredients, ...mention.modifiers.map(buildFilling)];
    return { ...mention, food: replaceIngredients(base, buildModifiedName(mention), ingredients) };
  }
  const isFilledNext =
    nextMention?.connector === 'with' && MAIN_FILLING_CATEGORIES.has(nextMention.food.category);
  const isFilledByDefault = mention.food.category === 'sandwiches';
  return isFilledNext && isFilledByDefault ? { ...mention, food: base } : mention;
}

/** Applies fillings, breads, milks and exclusions, and returns the mentions that were eaten. */
export function composeDishes(mentions: Mention[], lexicon: Lexicon): Mention[] {
  const dishes = applyIngredientUnits(absorbLeadingIngredients(mentions, lexicon));
  const filledMentions = dishes.map((mention, index) => {
    const base = lexicon.catalogue.findBase(mention.words);
    return base ? fillBase(mention, dishes[index + 1], base) : replaceProtein(mention);
  });
  return applyExclusions(applyIngredientChoices(applyBreadChoices(filledMentions, lexicon))).filter(
    ({ amount }) => (amount.quantity ?? 1) > 0,
  );
}
