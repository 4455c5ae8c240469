import { expect, it } from 'vitest';
import { getSpokenName } from '../../src/services/food/food.js';
import { measureAmount } from '../../src/services/food/portions.js';
import { splitIntoWords } from '../../src/services/food/text/tokeniser.js';
import { catalogue, scanText, usdaTable } from './catalogueFixture.js';

const allEntries = [...catalogue.entries, ...catalogue.baseEntries];

function listFoods() {
  return allEntries.map((entry) => catalogue.resolveEntry(entry));
}

function containsAlcohol(food) {
  const { source } = catalogue.entries.find(({ name }) => name === food.name) ?? {};
  const description = usdaTable.get(source?.usdaNumber)?.description ?? '';
  return (
    /^Alcoholic/.test(description) || food.ingredients.some((part) => containsAlcohol(part.food))
  );
}

it('holds at least 400 foods', () => {
  expect(catalogue.entries.length).toBeGreaterThanOrEqual(400);
});

it('cites only USDA rows that exist', () => {
  const numbers = allEntries.flatMap(({ source }) => source.usdaNumber ?? []);

  expect(numbers.filter((number) => !usdaTable.has(number))).toEqual([]);
});

it("takes a row's nutrients from the USDA table", () => {
  expect(catalogue.getFood('boiled egg').nutrientsPer100Grams).toEqual({
    kcal: 155,
    protein: 12.58,
    fat: 10.61,
    carbs: 1.12,
  });
});

it("weights a recipe's nutrients by the grams of its ingredients", () => {
  const getKcal = (term) => catalogue.getFood(term).nutrientsPer100Grams.kcal;

  expect(getKcal('buttered toast')).toBeCloseTo(
    (32 * getKcal('toast') + 7 * getKcal('butter')) / 39,
  );
});

it('has energy that agrees with the macros in a usual portion of every food without alcohol', () => {
  const disagreeingFoods = listFoods().filter((food) => {
    const { kcal, protein, fat, carbs } = food.nutrientsPer100Grams;
    const difference = Math.abs(4 * protein + 9 * fat + 4 * carbs - kcal);
    // USDA counts fibre as carbohydrate, which overstates the energy of plants.
    const portionDifference = (difference * food.portions[0].grams) / 100;
    return difference > 0.2 * kcal && portionDifference > 15 && !containsAlcohol(food);
  });

  expect(disagreeingFoods.map(({ name }) => name)).toEqual([]);
});

it('has no usual portion over 1,000 kcal or 800 g', () => {
  const oversizedFoods = listFoods().filter((food) => {
    const { grams } = measureAmount(food, {});
    return grams > 800 || (grams * food.nutrientsPer100Grams.kcal) / 100 > 1000;
  });

  expect(oversizedFoods.map(({ name }) => name)).toEqual([]);
});

it('gives every name and alias to one food only', () => {
  const ambiguousTerms = catalogue.entries.flatMap((entry) =>
    [entry.name, ...entry.aliases].filter(
      (term) => catalogue.findFood(splitIntoWords(term))?.name !== entry.name,
    ),
  );

  expect(ambiguousTerms).toEqual([]);
});

it('finds every food by each of its aliases in typed text', () => {
  const missedAliases = catalogue.entries.flatMap(({ name, aliases }) =>
    aliases.filter(
      (alias) =>
        scanText(alias)
          .items.map((item) => item.name)
          .join() !== name,
    ),
  );

  expect(missedAliases).toEqual([]);
});

it('finds every food by its name as it is spoken', () => {
  const missedNames = catalogue.entries
    .map(({ name }) => name)
    .filter(
      (name) =>
        scanText(getSpokenName(name))
          .items.map((item) => item.name)
          .join() !== name,
    );

  expect(missedNames).toEqual([]);
});
