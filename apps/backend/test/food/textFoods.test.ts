import { describe, expect, it } from 'vitest';
import { scanText } from './catalogueFixture.js';

function listNames(text) {
  return scanText(text).items.map(({ name }) => name);
}

function getKcal(text) {
  return scanText(text).items[0].kcal;
}

describe('splitting a meal', () => {
  it.each([
    ['2 eggs and a slice of toast with butter', ['Egg, boiled', 'Toast, white', 'Butter']],
    ['apple, pear; plum + fig', ['Apple', 'Pear', 'Plum', 'Fig']],
    ['1. apple\n2. pear', ['Apple', 'Pear']],
    ['burger fries coke', ['Hamburger', 'French fries', 'Cola']],
    ['beans on toast', ['Baked beans', 'Toast, white']],
    ['🍎 and 🍌', ['Apple', 'Banana']],
    ['mac and cheese', ['Macaroni cheese']],
    ['Fish & Chips', ['Fish and chips']],
    ['an apple and a ham sandwich', ['Apple', 'Ham sandwich']],
  ])('finds the foods of %j', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
  });
});

describe('naming a food', () => {
  it.each([
    ['I had a latte', 'Latte'],
    ['latte ☕ before the gym', 'Latte'],
    ['ZUCCHINI', 'Courgette'],
    ['creme brulee', 'Crème brûlée'],
    ['icecream', 'Ice cream'],
    ['nutella', 'Chocolate spread'],
    ['eggs, scrambled', 'Eggs, scrambled'],
    ['coke (diet)', 'Cola, diet'],
    ['mango smoothie', 'Smoothie'],
    ['egg-free cake', 'Cake'],
    ['turkey and avocado sandwich', 'Turkey and avocado sandwich'],
    ['bacon and egg sandwich', 'Bacon and egg sandwich'],
    ['bacon, egg and cheese bagel', 'Bacon, egg and cheddar bagel'],
    ['lamb korma', 'Lamb korma'],
    ['latte with soy milk', 'Latte with soya milk'],
  ])('reads "%s" as %s', (text, expectedName) => {
    expect(listNames(text)).toEqual([expectedName]);
  });
});

describe('a list after a dish', () => {
  it.each([
    ['porridge (50 g oats, 200 ml milk)', '50 g oats, 200 ml milk'],
    ['porridge made with 50 g oats and honey', '50 g oats and honey'],
    ['porridge with 50 g oats and 200 ml milk', '50 g oats, 200 ml milk'],
    ['smoothie: 1 banana, 200 ml milk', '1 banana, 200 ml milk'],
    ['smoothie:\n1 banana\n200 ml milk', '1 banana, 200 ml milk'],
    ['Lunch: stir fry - 150 g chicken, broccoli', '150 g chicken, broccoli'],
    ['pancakes (100 g flour, 2 eggs), coffee', '100 g flour, 2 eggs, coffee'],
    ['ham sandwich (2 slices of bread, butter)', 'ham, 2 slices of bread, butter'],
  ])('replaces the dish of %j, whose recipe it is', (text, ingredientText) => {
    expect(scanText(text)).toEqual(scanText(ingredientText));
  });

  it.each([
    ['toast (10 g butter, 1 tbsp jam)', 'Toast, white'],
    ['pancakes (1 banana, 2 tbsp maple syrup)', 'Pancakes'],
    ['soup (tomato, basil)', 'Vegetable soup'],
    ['smoothie with a banana', 'Smoothie'],
    ['smoothie. Snack: 2 apples, 1 banana', 'Smoothie'],
    ['latte (oat milk, sugar)', 'Latte with oat milk'],
  ])('keeps the dish of %j, whose recipe it is not', (text, expectedName) => {
    expect(listNames(text)[0]).toBe(expectedName);
  });

  it("replaces the recipe's measure of a single ingredient", () => {
    const { items } = scanText('porridge (145 g oats)');

    expect(items).toMatchObject([{ kcal: getKcal('porridge') + getKcal('100 g oats') }]);
  });
});

describe('a bread beside a dish', () => {
  it.each([
    ['turkey sandwich on rye', ['Turkey sandwich on rye bread']],
    ['rye turkey sandwich', ['Turkey sandwich on rye bread']],
    ['BLT with wholemeal bread', ['BLT on wholemeal bread']],
    ['ham sandwich with mustard on a bagel', ['Ham sandwich on bagel', 'Mustard']],
    ['hot dog in a bun', ['Hot dog']],
  ])('is part of the dish in %j', (text, expectedNames) => {
    expect(listNames(text)).toEqual(expectedNames);
  });

  it.each([
    ['ham sandwich with garlic bread', 'Garlic bread'],
    ['ham sandwich and beans on toast', 'Toast, white'],
    ['soup with bread', 'Bread, white'],
  ])('is an item of its own in %j', (text, expectedName) => {
    expect(listNames(text).at(-1)).toBe(expectedName);
  });

  it("changes the dish's nutrients and keeps its portion", () => {
    const ingredientKcal = getKcal('a bagel') + getKcal('7 g butter') + getKcal('50 g ham');

    expect(scanText('ham sandwich on a bagel').items).toMatchObject([
      { portion: '1 sandwich', kcal: expect.closeTo(ingredientKcal, -1) },
    ]);
  });
});

describe('typos', () => {
  it.each([
    ['chiken brest', 'Chicken breast'],
    ['bannana', 'Banana'],
    ['mlik', 'Milk, semi-skimmed'],
    ['tost', 'Toast, white'],
    ['stawberrys', 'Strawberries'],
  ])('corrects "%s" to %s', (text, expectedName) => {
    expect(listNames(text)).toEqual([expectedName]);
  });

  it.each([
    'paper',
    'money',
    'beach',
    'chair',
    'battery',
    'table',
    'apple watch',
    'asdfgh',
    '42',
    '🚗',
  ])('finds no food in "%s"', (text) => {
    expect(listNames(text)).toEqual([]);
  });
});

describe('exclusions', () => {
  it('leaves out every food after "without"', () => {
    expect(listNames('coffee without milk and sugar')).toEqual(['Coffee']);
  });

  it('keeps a food that has its own amount after an exclusion', () => {
    expect(listNames('coffee, no sugar and a banana')).toEqual(['Coffee', 'Banana']);
  });

  it('takes the excluded ingredient out of a recipe', () => {
    const butterKcal = getKcal('7 g butter');

    expect(getKcal('ham sandwich without butter')).toBe(getKcal('ham sandwich') - butterKcal);
  });
});

describe('foods outside the catalogue', () => {
  it('searches the USDA table', () => {
    expect(scanText('100 g kohlrabi').items).toMatchObject([{ name: 'Kohlrabi, raw', kcal: 27 }]);
  });

  it('prefers cooked fish to raw', () => {
    expect(listNames('swordfish')).toEqual([expect.stringContaining('cooked')]);
  });

  it('reports the parts that it does not know as they were typed', () => {
    expect(scanText('Toast and 2 Blorps')).toMatchObject({
      items: [{ name: 'Toast, white' }],
      unrecognised: ['2 Blorps'],
    });
  });

  it('reports an unknown word beside a known food', () => {
    expect(scanText('chicken pathia').unrecognised).toEqual(['pathia']);
  });
});

describe('alternatives', () => {
  it('offers the other meaning of an ambiguous word', () => {
    const [{ alternatives }] = scanText('chips').items;

    expect(alternatives.map(({ name }) => name)).toContain('Crisps');
  });

  it('offers up to four variants in the typed amount', () => {
    const [{ alternatives }] = scanText('2 eggs').items;

    expect(alternatives).toHaveLength(4);
    expect(alternatives[0]).toMatchObject({ name: 'Egg, fried', portion: '2 large' });
  });
});
