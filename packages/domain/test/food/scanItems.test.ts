import { expect, it } from 'vitest';
import { createScanItem, editScanItem, scaleFood, selectAlternative } from '../../src';
import { buildFood } from '../builders/food';

const BOILED_EGG = { ...buildFood(), portion: '2 large' };
const OMELETTE = {
  ...buildFood({ name: 'Omelette', weightGrams: 120, kcal: 180 }),
  portion: '1 omelette',
};
const ITEM = createScanItem({ ...BOILED_EGG, alternatives: [OMELETTE] }, 'item');

it('swaps the food with the selected alternative', () => {
  expect(selectAlternative(ITEM, 0)).toEqual({
    id: 'item',
    food: OMELETTE,
    alternatives: [BOILED_EGG],
  });
});

it('keeps a weight that the user set when an alternative is selected', () => {
  const weighedItem = editScanItem(ITEM, scaleFood(BOILED_EGG, 60));

  expect(selectAlternative(weighedItem, 0).food).toMatchObject({
    name: 'Omelette',
    weightGrams: 60,
    kcal: 90,
  });
});

it('keeps edits when the user swaps away and back', () => {
  const editedItem = editScanItem(ITEM, buildFood({ kcal: 140 }));

  expect(selectAlternative(selectAlternative(editedItem, 0), 0)).toEqual(editedItem);
});

it('drops the portion text when the weight changes', () => {
  expect(editScanItem(ITEM, scaleFood(BOILED_EGG, 60)).food.portion).toBeNull();
});

it('keeps the portion text when only a nutrient changes', () => {
  expect(editScanItem(ITEM, buildFood({ fat: 9 })).food.portion).toBe('2 large');
});
