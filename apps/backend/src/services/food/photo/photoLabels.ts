import type { Catalogue } from '../catalogue/catalogue.js';
import { readRows, splitList } from '../dataFiles.js';
import type { Food } from '../food.js';
import { splitIntoWords } from '../text/tokeniser.js';

export interface PhotoLabels {
  /** Returns the food for a label of the dish model. */
  findDish(label: string): Food | undefined;
  /** Every food label of the object model. Null marks one that names no single food ("plate"). */
  foodsByObjectLabel: ReadonlyMap<string, Food | null>;
}

async function readLabelFile(
  path: string,
  catalogue: Catalogue,
): Promise<Map<string, Food | null>> {
  const rows = await readRows(path);
  return new Map(
    rows.flatMap(([term, labelCell = '']) =>
      splitList(labelCell).map((label) => [label, term ? catalogue.getFood(term) : null] as const),
    ),
  );
}

/** Matches the longest ending, so "Detroit-style pizza" belongs to the family of pizza. */
function findFoodByLastWords(label: string, catalogue: Catalogue): Food | undefined {
  const words = splitIntoWords(label);
  return words.map((_word, index) => catalogue.findFood(words.slice(index))).find(Boolean);
}

export async function loadPhotoLabels(catalogue: Catalogue): Promise<PhotoLabels> {
  const foodsByDishLabel = await readLabelFile('dish-labels.txt', catalogue);
  return {
    findDish: (label) =>
      foodsByDishLabel.has(label)
        ? (foodsByDishLabel.get(label) ?? undefined)
        : findFoodByLastWords(label, catalogue),
    foodsByObjectLabel: await readLabelFile('object-labels.txt', catalogue),
  };
}
