import { addDays } from '@moonlap/domain';
import {
  buildNutritionTarget,
  buildWeightEntry,
} from '../../../../../packages/domain/test/builders/weight';
import { SCENE_TODAY } from '../../support/sceneTest';

const KG_BY_DAYS_AGO = {
  88: 82.4,
  80: 82.1,
  71: 82.2,
  62: 81.5,
  55: 81.3,
  46: 81.4,
  33: 80.8,
  27: 80.6,
  16: 80.7,
  9: 80.2,
  5: 80.3,
  1: 80,
};

export const weightRecords = {
  weightEntries: Object.entries(KG_BY_DAYS_AGO).map(([daysAgo, kg]) =>
    buildWeightEntry(addDays(SCENE_TODAY, -Number(daysAgo)), kg),
  ),
  nutritionTargets: [buildNutritionTarget()],
};
