import {
  getMainName,
  getSpokenName,
  isSameKind,
  replaceIngredients,
  sumIngredientGrams,
  type Food,
} from '../food.js';
import { findPortion, measureAmount } from '../portions.js';
import { ABBREVIATED_UNITS } from '../units.js';
import { buildModifiedName, hasAmount, type Mention } from './mention.js';
import { splitIntoWords } from './tokeniser.js';

const PROTEIN_CATEGORIES = new Set(['meat', 'fish', 'pulses']);
/** More than this is no part of one portion. */
const MAX_INGREDIENT_GRAMS = 1000;

export function isProtein(food: Food): boolean {
  return PROTEIN_CATEGORIES.has(food.category);
}

/** In "lamb korma" and "tofu pad thai", the named food replaces the recipe's meat or fish. */
export function replaceProtein(dish: Mention): Mention {
  const protein = dish.modifiers.find(isProtein);
  const replaced = dish.food.ingredients.find(({ food }) => isProtein(food));
  if (!protein || !replaced || getMainName(replaced.food).startsWith(getMainName(protein)))
    return dish;
  const ingredients = dish.food.ingredients.map((ingredient) =>
    ingredient === replaced ? { ...ingredient, food: protein } : ingredient,
  );
  return { ...dish, food: replaceIngredients(dish.food, buildModifiedName(dish), ingredients) };
}

export function isMilk(food: Food): boolean {
  return food.category === 'dairy' && splitIntoWords(food.name).includes('milk');
}

/** Returns `dish` made with another milk, or undefined if `milk` is none or the recipe has none. */
function replaceMilk(dish: Mention, milk?: Food): Mention | undefined {
  const { ingredients, name } = dish.food;
  if (!milk || !isMilk(milk) || !ingredients.some(({ food }) => isMilk(food))) return undefined;
  if (ingredients.some(({ food }) => food === milk)) return dish;
  const newIngredients = ingredients.map(({ food, grams }) => ({
    food: isMilk(food) ? milk : food,
    grams,
  }));
  const milkName = getSpokenName(milk.name);
  return {
    ...dish,
    food: replaceIngredients(dish.food, `${name} with ${milkName}`, newIngredients),
  };
}

/** Returns one portion of `dish` with the typed measure of an ingredient, if its recipe has that. */
function replaceMeasure(dish: Mention, { food, amount }: Mention): Mention | undefined {
  const { ingredients, name, portions } = dish.food;
  const replaced = ingredients.find(
    (other) => isSameKind(other.food, food) || (isMilk(other.food) && isMilk(food)),
  );
  const isOnePortion = (dish.amount.quantity ?? 1) === 1 && !dish.amount.size;
  const { grams, label } = measureAmount(food, amount);
  const isMeasured =
    ABBREVIATED_UNITS.has(amount.unit ?? '') && grams > 0 && grams <= MAX_INGREDIENT_GRAMS;
  if (!replaced || !isOnePortion || !isMeasured) return undefined;
  const portionCount = sumIngredientGrams(ingredients) / portions[0].grams;
  const newIngredients = ingredients.map((ingredient) =>
    ingredient === replaced ? { food, grams: grams * portionCount } : ingredient,
  );
  const newName = `${name} with ${label} ${getSpokenName(food.name)}`;
  return { ...dish, food: replaceIngredients(dish.food, newName, newIngredients) };
}

/** "Latte with soya milk", "soya milk latte" and "porridge with 300 ml milk" change the recipe. */
export function applyIngredientChoices(mentions: Mention[]): Mention[] {
  const dishes: Mention[] = [];
  for (const mention of mentions) {
    const previousDish = dishes.at(-1);
    const changedDish =
      previousDish &&
      mention.connector === 'with' &&
      (hasAmount(mention)
        ? replaceMeasure(previousDish, mention)
        : replaceMilk(previousDish, mention.food));
    if (changedDish) dishes[dishes.length - 1] = changedDish;
    else dishes.push(replaceMilk(mention, mention.modifiers.find(isMilk)) ?? mention);
  }
  return dishes;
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
export function applyExclusions(mentions: Mention[]): Mention[] {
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
