import { expect, it } from 'vitest';
import {
  createFoodEntries,
  listFoodEntriesOn,
  listRecentFoods,
  MAX_RECENT_FOOD_COUNT,
  type Food,
} from '../../src';
import { buildFood, buildFoodEntries } from '../builders/food';

const TODAY = '2027-01-13';
const YESTERDAY = '2027-01-12';
const CONTEXT = {
  source: 'photo',
  today: TODAY,
  now: new Date('2027-01-13T12:00:00Z'),
  generateId: () => 'id',
} as const;

const listNames = (foods: Food[]) => foods.map(({ name }) => name);

it('stores rounded values and nothing but the fields of an entry', () => {
  const food = { ...buildFood({ kcal: 154.6 }), portion: '2 large' };

  expect(createFoodEntries([food], CONTEXT)).toEqual([
    {
      ...buildFood({ kcal: 155 }),
      id: 'id',
      date: TODAY,
      source: 'photo',
      createdAt: '2027-01-13T12:00:00.000Z',
    },
  ]);
});

it('lists the foods of one meal in the order of the result', () => {
  const foods = ['Toast', 'Egg', 'Tea'].map((name) => buildFood({ name }));
  const entries = buildFoodEntries(createFoodEntries(foods, CONTEXT)).reverse();

  expect(listNames(listFoodEntriesOn(entries, TODAY))).toEqual(['Toast', 'Egg', 'Tea']);
});

it('lists only the entries of the given date', () => {
  const entries = buildFoodEntries([
    { date: YESTERDAY, name: 'Soup' },
    { date: TODAY, name: 'Tea' },
  ]);

  expect(listNames(listFoodEntriesOn(entries, YESTERDAY))).toEqual(['Soup']);
});

it('lists each recent food once, newest first', () => {
  const entries = buildFoodEntries([
    { date: '2027-01-10', name: 'Tea' },
    { date: '2027-01-11', name: 'Soup' },
    { date: YESTERDAY, name: 'Tea' },
    { date: TODAY, name: 'Apple' },
  ]);

  expect(listNames(listRecentFoods(entries, TODAY))).toEqual(['Apple', 'Tea', 'Soup']);
});

it('keeps the order of recent foods when one is repeated today', () => {
  const entries = buildFoodEntries([
    { date: YESTERDAY, name: 'Tea' },
    { date: YESTERDAY, name: 'Soup' },
    { date: TODAY, name: 'Tea' },
  ]);

  expect(listNames(listRecentFoods(entries, TODAY))).toEqual(['Soup', 'Tea']);
});

it('omits foods older than 30 days from the recent foods', () => {
  const entries = buildFoodEntries([
    { date: '2026-12-13', name: 'Soup' },
    { date: '2026-12-14', name: 'Tea' },
  ]);

  expect(listNames(listRecentFoods(entries, TODAY))).toEqual(['Tea']);
});

it('limits the number of recent foods', () => {
  const entries = buildFoodEntries(
    Array.from({ length: 40 }, (_, index) => ({ date: YESTERDAY, name: `Food ${index}` })),
  );

  expect(listRecentFoods(entries, TODAY)).toHaveLength(MAX_RECENT_FOOD_COUNT);
});
