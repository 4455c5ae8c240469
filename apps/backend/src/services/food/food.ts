import pluralize from 'pluralize';

export interface Nutrients {
  kcal: number;
  protein: number;
  fat: number;
  carbs: number;
}

export interface Portion {
  unit: string;
  grams: number;
}

export interface Ingredient {
  food: Food;
  grams: number;
}

export interface Food {
  name: string;
  /** The base name of the catalogue file that lists the food, or `usda` for any other row. */
  category: string;
  nutrientsPer100Grams: Nutrients;
  /** The first portion applies when no amount is given. */
  portions: [Portion, ...Portion[]];
  /** Empty unless the food is a recipe. */
  ingredients: Ingredient[];
}

/** Returns "egg" for "Egg, boiled". */
export function getMainName({ name }: Food): string {
  return (name.split(',')[0] ?? '').toLowerCase();
}

/** Returns true for two variants of one food, such as "Egg, boiled" and "Eggs, scrambled". */
export function isSameKind(first: Food, second: Food): boolean {
  return pluralize.singular(getMainName(first)) === pluralize.singular(getMainName(second));
}

/** Returns "boiled egg" for "Egg, boiled". */
export function getSpokenName(name: string): string {
  return name.toLowerCase().split(', ').reverse().join(' ');
}

export function sumIngredientGrams(ingredients: Ingredient[]): number {
  return ingredients.reduce((sum, { grams }) => sum + grams, 0);
}

/** Returns the nutrients per 100 g of a mixture of `ingredients`. */
export function mixNutrients(ingredients: Ingredient[]): Nutrients {
  const totalGrams = sumIngredientGrams(ingredients);
  const getMean = (key: keyof Nutrients): number =>
    ingredients.reduce((sum, { food, grams }) => sum + food.nutrientsPer100Grams[key] * grams, 0) /
    totalGrams;
  return {
    kcal: getMean('kcal'),
    protein: getMean('protein'),
    fat: getMean('fat'),
    carbs: getMean('carbs'),
  };
}

/** Returns `food` with another recipe. Portions grow or shrink with the recipe's weight. */
export function replaceIngredients(food: Food, name: string, ingredients: Ingredient[]): Food {
  const scale = sumIngredientGrams(ingredients) / sumIngredientGrams(food.ingredients);
  const scalePortion = ({ unit, grams }: Portion): Portion => ({ unit, grams: grams * scale });
  const [defaultPortion, ...otherPortions] = food.portions;
  return {
    name,
    category: food.category,
    nutrientsPer100Grams: mixNutrients(ingredients),
    portions: [scalePortion(defaultPortion), ...otherPortions.map(scalePortion)],
    ingredients,
  };
}
