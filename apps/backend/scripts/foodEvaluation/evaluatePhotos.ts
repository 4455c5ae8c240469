import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  readCatalogueEntries,
  type CatalogueEntry,
} from '../../src/services/food/catalogue/catalogueFiles.js';
import type { FoodScanner } from '../../src/services/food/foodScanner.js';
import { splitIntoWords } from '../../src/services/food/text/tokeniser.js';
import { formatDurations, formatShare } from './report.js';

interface PhotoResult {
  label: string;
  isRejected: boolean;
  /** The index of the first right candidate, or -1. */
  correctIndex: number;
  durationMs: number;
}

const NON_FOOD_LABEL = 'non_food';

/** A food is right if a term of it ends with the label: "pepperoni pizza" is pizza, "apple pie" is no apple. */
function listCorrectNames(label: string, entries: CatalogueEntry[]): string[] {
  const labelEnding = ` ${splitIntoWords(label).join(' ')}`;
  return entries
    .filter(({ name, aliases, secondaryAliases }) =>
      [name.split(',')[0] ?? '', ...aliases, ...secondaryAliases].some((term) =>
        ` ${splitIntoWords(term).join(' ')}`.endsWith(labelEnding),
      ),
    )
    .map(({ name }) => name);
}

async function scanDirectory(scanner: FoodScanner, directory: string): Promise<PhotoResult[]> {
  const entries = await readCatalogueEntries();
  const children = await readdir(directory, { withFileTypes: true });
  const results: PhotoResult[] = [];
  for (const { name: label } of children.filter((child) => child.isDirectory())) {
    const correctNames = listCorrectNames(label, entries);
    for (const fileName of await readdir(join(directory, label))) {
      const photo = await readFile(join(directory, label, fileName));
      const startMs = performance.now();
      const { items } = await scanner.scanPhoto(photo);
      const durationMs = performance.now() - startMs;
      const correctIndex = items
        .flatMap((item) => [item, ...item.alternatives])
        .findIndex(({ name }) => correctNames.includes(name));
      results.push({ label, isRejected: items.length === 0, correctIndex, durationMs });
    }
  }
  return results;
}

function formatFoodResults(results: PhotoResult[]): string {
  const formatMatches = (predicate: (result: PhotoResult) => boolean): string =>
    formatShare(results.filter(predicate).length, results.length);
  return [
    `right first ${formatMatches(({ correctIndex }) => correctIndex === 0)}`,
    `among the candidates ${formatMatches(({ correctIndex }) => correctIndex >= 0)}`,
    `rejected ${formatMatches(({ isRejected }) => isRejected)}`,
  ].join(', ');
}

/** `directory` holds one directory a label, such as `apple_pie/`, and `non_food/`. */
export async function evaluatePhotos(scanner: FoodScanner, directory: string): Promise<void> {
  const results = await scanDirectory(scanner, directory);
  const foodResults = results.filter(({ label }) => label !== NON_FOOD_LABEL);
  const nonFoodResults = results.filter(({ label }) => label === NON_FOOD_LABEL);
  for (const label of new Set(foodResults.map((result) => result.label))) {
    const labelResults = foodResults.filter((result) => result.label === label);
    console.log(`  ${label}: ${formatFoodResults(labelResults)}`);
  }
  const rejectedCount = nonFoodResults.filter(({ isRejected }) => isRejected).length;
  console.log(`Food: ${formatFoodResults(foodResults)}`);
  console.log(`Non-food: rejected ${formatShare(rejectedCount, nonFoodResults.length)}`);
  console.log(`Time: ${formatDurations(results.map(({ durationMs }) => durationMs))}`);
}
