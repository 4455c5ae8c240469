import { expect, it } from 'vitest';
import { roundFood, scaleFood, sumNutrients } from '../../src';
import { buildFood } from '../builders/food';

it('scales every nutrient with the weight', () => {
  expect(roundFood(scaleFood(buildFood(), 200))).toEqual(
    buildFood({ weightGrams: 200, kcal: 310, protein: 25.2, fat: 21.2, carbs: 2.2 }),
  );
});

it('returns to the original values after any sequence of weights', () => {
  const food = [1, 7, 9999, 33.3, 1, 100].reduce(scaleFood, buildFood());

  expect(roundFood(food)).toEqual(buildFood());
});

it('rounds energy to whole kcal and grams to one decimal', () => {
  expect(roundFood(buildFood({ kcal: 93.5, protein: 1.26, weightGrams: 27.04 }))).toMatchObject({
    kcal: 94,
    protein: 1.3,
    weightGrams: 27,
  });
});

it('totals the values that the rows show', () => {
  const foods = [buildFood({ kcal: 10.4, fat: 0.1 }), buildFood({ kcal: 10.4, fat: 0.2 })];

  expect(sumNutrients(foods)).toMatchObject({ kcal: 20, fat: 0.3 });
});

it('totals no foods as zero', () => {
  expect(sumNutrients([])).toEqual({ kcal: 0, protein: 0, fat: 0, carbs: 0 });
});
