import { getSpokenName, replaceIngredients, type Food } from '../food.js';
import type { Lexicon } from './lexer.js';
import { canModifyDish, hasAmount, listBaseTerms, type Mention } from './mention.js';

function isBread(food: Food): boolean {
  return food.category === 'bread';
}

function isSlicedBread(food: Food): boolean {
  return isBread(food) && food.portions[0].unit === 'slice' && food.ingredients.length === 0;
}

function isServedInBread(dish: Mention, lexicon: Lexicon): boolean {
  return dish.food.category === 'sandwiches' || listBaseTerms(dish, lexicon).includes('bread');
}

/** "On a bagel" and "with rye bread" choose a dish's bread. "With garlic bread" is a side. */
function isBreadChoice(mention: Mention): boolean {
  const { connector, food } = mention;
  return connector === 'on'
    ? isBread(food)
    : connector === 'with' && isSlicedBread(food) && !hasAmount(mention);
}

/** Returns the index of the last dish in bread that only its fillings follow, or -1. */
function findDishIndex(mentions: Mention[], lexicon: Lexicon): number {
  return mentions.findLastIndex((dish, index) => {
    const fillings = mentions.slice(index + 1);
    return (
      isServedInBread(dish, lexicon) &&
      ['with', 'without'].includes(fillings[0]?.connector ?? 'with') &&
      fillings.every((filling) => canModifyDish(filling, dish, lexicon))
    );
  });
}

/** A dish that is one USDA row has no bread to replace, and stays as it is. */
function replaceBread(dish: Mention, bread: Food): Mention {
  const replaced = dish.food.ingredients.find(({ food }) => isBread(food));
  if (!replaced || replaced.food === bread) return dish;
  const grams = isSlicedBread(bread) ? replaced.grams : bread.portions[0].grams;
  const ingredients = dish.food.ingredients.map((ingredient) =>
    ingredient === replaced ? { food: bread, grams } : ingredient,
  );
  const isUnfilled = dish.food.category === 'bases' && dish.modifiers.length === 0;
  const name = isUnfilled ? bread.name : `${dish.food.name} on ${getSpokenName(bread.name)}`;
  return { ...dish, food: replaceIngredients(dish.food, name, ingredients) };
}

/** Reads the mentions of the clause "rye ham sandwich" as "ham sandwich on rye". */
export function moveLeadingBread(mentions: Mention[], lexicon: Lexicon): Mention[] {
  const [bread, dish, ...others] = mentions;
  if (!bread || !dish || !isSlicedBread(bread.food) || !isServedInBread(dish, lexicon)) {
    return mentions;
  }
  return [{ ...dish, connector: bread.connector }, { ...bread, connector: 'on' }, ...others];
}

/** In "turkey sandwich on rye", the bread replaces the recipe's own. */
export function applyBreadChoices(mentions: Mention[], lexicon: Lexicon): Mention[] {
  const dishes: Mention[] = [];
  for (const mention of mentions) {
    const dishIndex = isBreadChoice(mention) ? findDishIndex(dishes, lexicon) : -1;
    const dish = dishes[dishIndex];
    if (dish) dishes[dishIndex] = replaceBread(dish, mention.food);
    else dishes.push(mention);
  }
  return dishes;
}
