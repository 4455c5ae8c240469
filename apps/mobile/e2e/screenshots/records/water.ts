import { addDays } from '@moonlap/domain';
import {
  buildWaterDay,
  buildWaterSettings,
} from '../../../../../packages/domain/test/builders/water';
import { SCENE_TODAY } from '../../support/sceneTest';

const WEEK_OF_GLASSES = [8, 6, 8, 9, 7, 8, 5];

export const waterRecords = {
  waterSettings: [buildWaterSettings({ remindersEnabled: true })],
  waterDays: WEEK_OF_GLASSES.map((glasses, index) =>
    buildWaterDay({ date: addDays(SCENE_TODAY, index - 6), glasses }),
  ),
};
