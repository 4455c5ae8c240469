import { expect, it } from 'vitest';
import openApiDocument from '../../../../apps/backend/openapi.json';
import { INPUT_LIMITS } from '../../src';

const PROPERTY_PATHS = {
  habitName: 'Habit.name',
  intervalDays: 'Habit.intervalDays',
  noteText: 'CheckInNote.text',
  sphereHours: 'Sprint.planDrive',
  sprintStake: 'Sprint.reward',
  logMinutes: 'EnergyLog.minutes',
  reflectionAnswer: 'Reflection.done',
  waterGlasses: 'WaterDay.glasses',
  waterGoal: 'WaterSettings.goal',
  waterIntervalHours: 'WaterSettings.intervalHours',
  weightKg: 'WeightEntry.kg',
  age: 'NutritionTarget.age',
  heightCm: 'NutritionTarget.heightCm',
  foodName: 'FoodEntry.name',
  foodKcal: 'FoodEntry.kcal',
  foodMacroGrams: 'FoodEntry.protein',
  foodWeightGrams: 'FoodEntry.weightGrams',
  foodText: 'FoodScanRequest.text',
  challengeTitle: 'CreateChallengeRequest.title',
  challengeDays: 'CreateChallengeRequest.days',
  feedbackMessage: 'FeedbackRequest.message',
};

it.each(Object.entries(INPUT_LIMITS))('matches openapi.json for %s', (name, range) => {
  const [schemaName, propertyName] = PROPERTY_PATHS[name].split('.');
  const property = openApiDocument.components.schemas[schemaName].properties[propertyName];

  expect(range).toEqual({
    min: property.minLength ?? property.minimum,
    max: property.maxLength ?? property.maximum,
  });
});
