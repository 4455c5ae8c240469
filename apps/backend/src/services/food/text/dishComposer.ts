import { replaceIngredients, type Food, type Ingredient } from '../food.js';
import { findPortion } from '../portions.js';
import { canModifyDish, type Mention, type ResolverSources } from './clauseResolver.js';
import { splitIntoWords } from './tokeniser.js';

const MAX_FILLING_GRAMS = 70;
const FILLING_LIST_FORMAT = new Intl.ListFormat('en-GB');
const MAIN_FILLING_CATEGORIES = new Set(['meat', 'fish', 'dairy', 'condiments']);

function getShortName(food: Food): string {
  return (food.name.split(',')[0] ?? '').toLowerCase();
}

function hasAmount({ amount }: Mention): boolean {
  return amount.quantity !== undefined || amount.unit !== undefined;
}

/** Returns true if `previous` starts the name of `dish`: "turkey" in "turkey and avocado sandwich". */
function startsDishName(previous: Mention, dish: Mention, sources: ResolverSources): boolean {
  const isJoined =
    dish.connector === 'and' ||
    (dish.modifiers.length > 1 && MAIN_FILLING_CATEGORIES.has(previous.food.category));
  return (
    isJoined &&
    dish.modifiers.length > 0 &&
    !hasAmount(dish) &&
    previous.modifiers.length === 0 &&
    previous.connector !== 'with' &&
    canModifyDish(previous, dish, sources)
  );
}

function absorbLeadingIngredients(mentions: Mention[], sources: ResolverSources): Mention[] {
  const dishes: Mention[] = [];
  for (let dish of mentions) {
    let previous = dishes.at(-1);
    while (previous && startsDishName(previous, dish, sources)) {
      const { connector, amount, food } = previous;
      dish = { ...dish, connector, amount, modifiers: [food, ...dish.modifiers] };
      dishes.pop();
      previous = dishes.at(-1);
    }
    dishes.push(dish);
  }
  return dishes;
}

/** Returns the unit of `dish` that `food` names: eggs measure an omelette and are no filling. */
function findIngredientUnit(dish: Mention, food: Food): string | undefined {
  return findPortion(dish.food, splitIntoWords(getShortName(food)))?.unit;
}

/** Reads "3 egg omelette" and "omelette with 3 eggs" as one omelette of three eggs. */
function applyIngredientUnits(mentions: Mention[]): Mention[] {
  const dishes: Mention[] = [];
  for (const mention of mentions) {
    const host = dishes.at(-1);
    const hostUnit = host && mention.connector === 'with' && findIngredientUnit(host, mention.food);
    const ownUnit = mention.modifiers
      .map((food) => findIngredientUnit(mention, food))
      .find(Boolean);
    if (hostUnit && hasAmount(mention)) {
      dishes[dishes.length - 1] = { ...host, amount: { ...mention.amount, unit: hostUnit } };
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
    const name = `${FILLING_LIST_FORMAT.format(mention.modifiers.map(getShortName))} ${mention.words.join(' ')}`;
    const ingredients = [...base.ingredients, ...mention.modifiers.map(buildFilling)];
    const capitalisedName = name.charAt(0).toUpperCase() + name.slice(1);
    return { ...mention, food: replaceIngredients(base, capitalisedName, ingredients) };
  }
  const isFilledNext =
    nextMention?.connector === 'with' && MAIN_FILLING_CATEGORIES.has(nextMention.food.category);
  const isFilledByDefault = mention.food.category === 'sandwiches';
  return isFilledNext && isFilledByDefault ? { ...mention, food: base } : mention;
}

/** Takes the excluded food out of the recipe, if the dish has one that holds it. */
function removeIngredient(dish: Mention, exclusion: Mention): Mention {
  const { food } = dish;
  const ingredients = food.ingredients.filter((ingredient) => {
    const nameWords = splitIntoWords(ingredient.food.name);
    const isNamed = exclusion.words.every((word) => nameWords.includes(word));
    return ingredient.food !== exclusion.food && !isNamed;
  });
  if (ingredients.length === 0 || ingredients.length === food.ingredients.length) return dish;
  const name = `${food.name} without ${exclusion.words.join(' ')}`;
  return { ...dish, food: replaceIngredients(food, name, ingredients) };
}

/** "Without milk and sugar" excludes both; in "no sugar and a banana" the banana is eaten. */
function applyExclusions(mentions: Mention[]): Mention[] {
  const dishes: Mention[] = [];
  let isExcluding = false;
  for (const mention of mentions) {
    const isTopping =
      mention.food.category === 'condiments' || findPortion(mention.food, ['topping']);
    const continuesExclusion = mention.connector === 'and' && !hasAmount(mention) && isTopping;
    isExcluding = mention.connector === 'without' || (isExcluding && Boolean(continuesExclusion));
    if (!isExcluding) {
      dishes.push(mention);
      continue;
    }
    const dish = dishes.pop();
    if (dish) dishes.push(removeIngredient(dish, mention));
  }
  return dishes;
}

/** Applies fillings and exclusions, and returns the mentions that were eaten. */
export function composeDishes(mentions: Mention[], sources: ResolverSources): Mention[] {
  const dishes = applyIngredientUnits(absorbLeadingIngredients(mentions, sources));
  const filledMentions = dishes.map((mention, index) => {
    const base = sources.catalogue.findBase(mention.words);
    return base ? fillBase(mention, dishes[index + 1], base) : mention;
  });
  return applyExclusions(filledMentions).filter(({ amount }) => amount.quantity !== 0);
}
