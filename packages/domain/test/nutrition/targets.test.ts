import { describe, expect, it } from 'vitest';
import {
  createNutritionTarget,
  getKcalBreakdown,
  getMacroEnergyFraction,
  getTargetWarning,
} from '../../src/nutrition';
import { buildNutritionInput, buildNutritionTarget } from '../builders/weight';

describe('createNutritionTarget', () => {
  it('keeps the inputs beside the calories and macros', () => {
    const input = buildNutritionInput({
      sex: 'male',
      age: 30,
      heightCm: 180,
      weightKg: 80,
      activity: 1.55,
      goal: 'keep',
    });

    expect(createNutritionTarget(input)).toEqual({
      ...input,
      id: 'nutrition-target',
      kcal: 2759,
      proteinG: 144,
      fatG: 72,
      carbsG: 384,
    });
  });

  it('subtracts 161 kcal from the basal rate of a woman', () => {
    expect(
      buildNutritionTarget({ sex: 'female', age: 25, heightCm: 165, weightKg: 60, activity: 1.2 })
        .kcal,
    ).toBe(1614);
  });

  it.each([
    ['lose', 2345],
    ['gain', 3035],
  ])('adjusts the calories for the goal %s', (goal, expectedKcal) => {
    expect(buildNutritionTarget({ goal }).kcal).toBe(expectedKcal);
  });

  it('gives no carbs when protein and fat exceed the calories', () => {
    expect(
      buildNutritionTarget({
        sex: 'female',
        age: 90,
        heightCm: 150,
        weightKg: 200,
        activity: 1.2,
        goal: 'lose',
      }).carbsG,
    ).toBe(0);
  });

  it('stays within the range that the server accepts at the extremes of every input', () => {
    const smallest = buildNutritionTarget({
      sex: 'female',
      age: 120,
      heightCm: 100,
      weightKg: 20,
      activity: 1.2,
      goal: 'lose',
    });
    const largest = buildNutritionTarget({
      age: 13,
      heightCm: 250,
      weightKg: 400,
      activity: 1.9,
      goal: 'gain',
    });

    expect([smallest.kcal, largest.kcal, largest.carbsG]).toEqual([65, 11_500, 1345]);
  });
});

it('breaks the calories down into parts that add up to the target', () => {
  expect(getKcalBreakdown(buildNutritionInput({ goal: 'lose' }))).toEqual({
    restingKcal: 1780,
    activityKcal: 979,
    goalKcal: -414,
  });
});

it('weighs a gram of fat as 9 kcal and the other macros as 4', () => {
  expect(getMacroEnergyFraction({ proteinG: 45, fatG: 40, carbsG: 45 }, 'fatG')).toBe(0.5);
});

it.each([
  [{ age: 17, kcal: 2500 }, 'underAge'],
  [{ age: 18, kcal: 1199 }, 'lowIntake'],
  [{ age: 18, kcal: 1200 }, null],
])('gives the target %o the warning %s', (target, expectedWarning) => {
  expect(getTargetWarning(target)).toBe(expectedWarning);
});
