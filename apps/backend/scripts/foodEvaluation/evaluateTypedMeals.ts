import { readFile } from 'node:fs/promises';
import { splitList } from '../../src/services/food/dataFiles.js';
import type { FoodScanner } from '../../src/services/food/foodScanner.js';
import type { FoodItem } from '../../src/validators/food.validator.js';
import { formatDurations, formatShare } from './report.js';

interface TypedMeal {
  text: string;
  /** One pattern for the name of each expected item, in order. */
  namePatterns: RegExp[];
  minKcal: number;
  maxKcal: number;
}

function parseMeal(line: string): TypedMeal {
  const [text = '', nameCell = '', kcalCell = ''] = line.split('|').map((cell) => cell.trim());
  const [minKcal = 0, maxKcal = 0] = kcalCell.split('-').map(Number);
  return {
    text: text.replaceAll('\\n', '\n'),
    namePatterns: splitList(nameCell).map((name) => new RegExp(name.replaceAll('/', '|'), 'i')),
    minKcal,
    maxKcal,
  };
}

function isCorrect({ namePatterns, minKcal, maxKcal }: TypedMeal, items: FoodItem[]): boolean {
  const totalKcal = items.reduce((sum, { kcal }) => sum + kcal, 0);
  return (
    items.length === namePatterns.length &&
    items.every(({ name }, index) => namePatterns[index]?.test(name)) &&
    totalKcal >= minKcal &&
    totalKcal <= maxKcal
  );
}

/** Prints every wrong meal of the file, then the share of right ones. */
export async function evaluateTypedMeals(scanner: FoodScanner, fileName: string): Promise<void> {
  const lines = (await readFile(new URL(fileName, import.meta.url), 'utf8')).split('\n');
  const meals = lines.filter((line) => line !== '' && !line.startsWith('#')).map(parseMeal);
  const durationsMs: number[] = [];
  let correctCount = 0;
  for (const meal of meals) {
    const startMs = performance.now();
    const { items, unrecognised } = await scanner.scanText(meal.text);
    durationsMs.push(performance.now() - startMs);
    if (isCorrect(meal, items)) {
      correctCount += 1;
    } else {
      const results = items.map(({ name, portion, kcal }) => `${name} (${portion}, ${kcal} kcal)`);
      const unknownParts = unrecognised.map((part) => `unrecognised "${part}"`);
      console.log(`  ${JSON.stringify(meal.text)}: ${[...results, ...unknownParts].join('; ')}`);
    }
  }
  console.log(`${fileName}: ${formatShare(correctCount, meals.length)} right`);
  console.log(`Time: ${formatDurations(durationsMs)}\n`);
}
