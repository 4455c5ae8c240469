import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foodScanSchema } from '../../src/validators/food.validator.js';
import { scanText } from './catalogueFixture.js';

describe('the amount of one food', () => {
  it.each([
    ['150g rice', '150 g', 150],
    ['rice 150 grams', '150 g', 150],
    ['rice (about 150 g)', '150 g', 150],
    ['rice 150', '150 g', 150],
    ['100 g oats', '100 g', 100],
    ['1,500 g rice', '1500 g', 1500],
    ['1.5kg potatoes', '1.5 kg', 1500],
    ['8 oz. steak', '8 oz', 227],
    ['two hundred grams of rice', '200 g', 200],
    ['0,5 l water', '0.5 l', 500],
    ['2 x 330ml beer', '660 ml', 660],
    ['2 cans of coke 330ml', '660 ml', 660],
    ['2 eggs, 120 g', '120 g', 120],
    ['8oz steak (225g)', '225 g', 225],
    ['2 eggs', '2 large', 100],
    ['2x egg', '2 large', 100],
    ['egg x3', '3 large', 150],
    ['eggs', '2 large', 100],
    ['a couple of eggs', '2 large', 100],
    ['half a dozen eggs', '6 large', 300],
    ['3 egg omelette', '3 eggs', 180],
    ['2-4 nuggets', '3 nuggets', 48],
    ['half an avocado', '½ medium', 70],
    ['½ avocado', '½ medium', 70],
    ['1 1/2 cups rice', '1½ cups', 237],
    ['1-1/2 cups rice', '1½ cups', 237],
    ['one and a half bananas', '1½ medium', 177],
    ['a banana and a half', '1½ medium', 177],
    ['a small apple', '1 small', 126],
    ['large fries', '1 large', 155],
    ['a slice of toast', '1 slice', 32],
    ['a bowl of soup', '1 bowl', 350],
    ['2 tbsp olive oil', '2 tbsp', 27],
    ['2 chocolate bars', '2 bars', 90],
    ['a bag of chips', '1 bag', 30],
    ['a pint of lager', '1 pint', 568],
    ['12 inch pizza', '1 serving', 300],
    ['$5 hot dog', '1 hot dog', 110],
    ['L: soup', '1 bowl', 350],
    ['8:30 banana', '1 medium', 118],
    ['🌮🌮', '2 tacos', 200],
  ])('reads "%s" as %s', (text, portion, weightGrams) => {
    expect(scanText(text).items).toMatchObject([{ portion, weightGrams }]);
  });
});

it('scales the nutrients to the weight', () => {
  expect(scanText('chicken breast 200g').items).toMatchObject([
    { kcal: 330, protein: 62, fat: 7.1, carbs: 0 },
  ]);
});

it.each([
  ['coffee with milk', [240, 30]],
  ['tea, milk', [240, 30]],
  ['cereal with milk', [40, 150]],
  ['cereal with 200 g milk', [40, 200]],
  ['2 slices of toast with butter', [64, 14]],
  ['rice 100g chicken 150g', [100, 150]],
  ['rice 100 g 2 eggs', [100, 100]],
  ['2 eggs 1 toast', [100, 32]],
])('gives each food of "%s" its own weight', (text, expectedGrams) => {
  expect(scanText(text).items.map(({ weightGrams }) => weightGrams)).toEqual(expectedGrams);
});

it('reports an amount that belongs to no food', () => {
  expect(scanText('45 g muesli, 150 ml')).toMatchObject({
    items: [{ weightGrams: 45 }],
    unrecognised: ['150 ml'],
  });
});

it('leaves out a food whose amount is zero', () => {
  expect(scanText('0 eggs and toast').items).toMatchObject([{ name: 'Toast, white' }]);
});

it.each(['1000 eggs', '999999999 kg butter', 'a million bananas', '50 kg sugar'])(
  'reduces "%s" to what a food entry can hold, and says so',
  (text) => {
    const scan = foodScanSchema.parse(scanText(text));

    expect(scan.items).toMatchObject([{ portion: 'the most one entry can hold' }]);
  },
);

it('returns a scan within the contract for any text', () => {
  const fragment = fc.oneof(
    fc.constantFrom('egg', 'ham', 'sandwich', 'milk', 'latte', 'water', 'salt', 'swordfish', '🍕'),
    fc.constantFrom('and', 'with', 'no', 'a', 'half', 'x', 'g', 'kg', 'cup', 'large', ',', '('),
    fc.constantFrom('porridge', 'smoothie', 'oats', 'rye', 'on', 'made with', ':', ')'),
    fc.constantFrom('0', '1/0', '0.001', '2,5', '½', '9'.repeat(300), 'constructor'),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );

  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 20 }), (fragments) => {
      foodScanSchema.parse(scanText(fragments.join(' ')));
    }),
    { seed: 1, numRuns: 500 },
  );
});
