import type { FoodItem } from '../../../validators/food.validator.js';
import type { Food } from '../food.js';
import { buildFoodCandidate, MAX_ALTERNATIVE_COUNT } from '../foodCandidate.js';
import { findPortion, isCountUnit, measureAmount, type Amount } from '../portions.js';
import { ABBREVIATED_UNITS } from '../units.js';
import { hasAmount, type Mention } from './mention.js';

/** "Eggs" without a number. */
const IMPLIED_PLURAL_QUANTITY = 2;
/** Each slice or cup of these gets its own topping: "2 slices of toast with butter". */
const PER_ITEM_TOPPING_CATEGORIES = new Set(['bread', 'drinks']);
const TOPPING_CATEGORIES = new Set(['condiments', 'dairy', 'fruit', 'meat', 'nuts', 'vegetables']);

function getToppingAmount(food: Food, dish: Mention): Amount | undefined {
  const isInDrink = dish.food.category === 'drinks';
  const portion = findPortion(food, isInDrink ? ['splash'] : ['topping']);
  const { quantity = 1, unit = '' } = dish.amount;
  const isPerItem =
    PER_ITEM_TOPPING_CATEGORIES.has(dish.food.category) && !ABBREVIATED_UNITS.has(unit);
  return portion && { quantity: isPerItem ? quantity : 1, unit: portion.unit };
}

/** Fills in an amount that was not typed. `dish` is the food that this one came "with". */
function inferAmount(mention: Mention, dish?: Mention): Amount {
  const { food, amount, isPlural } = mention;
  if (hasAmount(mention)) return amount;
  const toppingAmount = dish && getToppingAmount(food, dish);
  if (toppingAmount) return { ...toppingAmount, size: amount.size };
  const isCounted = isPlural && isCountUnit(food.portions[0].unit);
  return isCounted ? { ...amount, quantity: IMPLIED_PLURAL_QUANTITY } : amount;
}

function buildItem(mention: Mention, dish?: Mention): FoodItem {
  const amount = inferAmount(mention, dish);
  const measuredAmount = measureAmount(mention.food, amount);
  const alternatives = mention.alternatives.slice(0, MAX_ALTERNATIVE_COUNT).map((food) => {
    const alternativeAmount = inferAmount({ ...mention, food }, dish);
    return buildFoodCandidate(food, measureAmount(food, alternativeAmount));
  });
  return { ...buildFoodCandidate(mention.food, measuredAmount), alternatives };
}

/** In "tea, milk, no sugar" the milk goes into the cup. */
function isPouredIntoCup({ food }: Mention, previous?: Mention): boolean {
  const isHotDrink =
    previous?.food.category === 'drinks' && previous.food.portions[0].unit === 'cup';
  return isHotDrink && food.category === 'dairy' && findPortion(food, ['splash']) !== undefined;
}

export function buildFoodItems(mentions: Mention[]): FoodItem[] {
  let dish: Mention | undefined;
  return mentions.map((mention, index) => {
    const previous = mentions[index - 1];
    // The dish stays for a list of toppings: "porridge with milk, banana and honey".
    if (mention.connector === 'with' || isPouredIntoCup(mention, previous)) dish = previous;
    else if (!TOPPING_CATEGORIES.has(mention.food.category)) dish = undefined;
    return buildItem(mention, dish);
  });
}
