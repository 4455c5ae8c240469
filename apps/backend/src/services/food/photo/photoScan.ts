import type { FoodScan } from '../../../validators/food.validator.js';
import type { Food } from '../food.js';
import { buildFoodCandidate, MAX_ALTERNATIVE_COUNT } from '../foodCandidate.js';
import { measureAmount } from '../portions.js';
import type { PhobuildPredictions, Prediction } from './photoClassifier.js';
import type { PhotoLabels } from './photoLabels.js';

const MIN_FOOD_PROBABILITY = 0.1;
/** The object model knows about 15 dishes and forces every other into one of them. */
const OBJECT_MODEL_DISH_WEIGHT = 0.3;
const PRODUCE_CATEGORIES = new Set(['fruit', 'vegetables']);

function sumProbabilities(predictions: Prediction[]): number {
  return predictions.reduce((sum, { probability }) => sum + probability, 0);
}

function isProduce(food?: Food | null): boolean {
  return PRODUCE_CATEGORIES.has(food?.category ?? '');
}

/** Labels of one family add up. The dish model knows no produce, so it yields to the other there. */
function rankFoods({ dishes, objects }: PhobuildPredictions, labels: PhotoLabels): Food[] {
  const scores = new Map<Food, number>();
  const addScore = (food: Food | null | undefined, score: number): void => {
    if (food) scores.set(food, (scores.get(food) ?? 0) + score);
  };
  const produceProbability = sumProbabilities(
    objects.filter(({ label }) => isProduce(labels.foodsByObjectLabel.get(label))),
  );
  for (const { label, probability } of objects) {
    const food = labels.foodsByObjectLabel.get(label);
    addScore(food, probability * (isProduce(food) ? 1 : OBJECT_MODEL_DISH_WEIGHT));
  }
  for (const { label, probability } of dishes) {
    addScore(labels.findDish(label), probability * (1 - produceProbability));
  }
  return [...scores].sort(([, first], [, second]) => second - first).map(([food]) => food);
}

/** Returns one item with its alternatives at their usual portions, or none for a non-food photo. */
export function buildPhotoScan(predictions: PhobuildPredictions, labels: PhotoLabels): FoodScan {
  const foodProbability = sumProbabilities(
    predictions.objects.filter(({ label }) => labels.foodsByObjectLabel.has(label)),
  );
  const foods = foodProbability < MIN_FOOD_PROBABILITY ? [] : rankFoods(predictions, labels);
  const [bestCandidate, ...alternatives] = foods
    .slice(0, 1 + MAX_ALTERNATIVE_COUNT)
    .map((food) => buildFoodCandidate(food, measureAmount(food, {})));
  return { items: bestCandidate ? [{ ...bestCandidate, alternatives }] : [], unrecognised: [] };
}
