import { basename } from 'node:path';
import { listDataFiles, readRowGroups, splitList } from '../dataFiles.js';
import type { Portion } from '../food.js';

/** One line of a catalogue file. docs/food-scanner.md describes the format. */
export interface CatalogueEntry {
  name: string;
  category: string;
  /** Shared by the entries of one group, which are alternatives to each other. */
  groupId: string;
  aliases: string[];
  /** Terms that name another food first, and offer this one as an alternative. */
  secondaryAliases: string[];
  source: { usdaNumber: number } | { recipe: { term: string; grams: number }[] };
  portions: [Portion, ...Portion[]];
}

const SECONDARY_ALIAS_PREFIX = '~';

function parseWeightedTerm(text: string): { term: string; grams: number } {
  const [, term, grams] = /^(.+) (\d+(?:\.\d+)?)$/.exec(text) ?? [];
  if (!term) throw new Error(`Expected a term and its grams, received "${text}"`);
  return { term, grams: Number(grams) };
}

function parseSource(cell: string): CatalogueEntry['source'] {
  return /^\d+$/.test(cell)
    ? { usdaNumber: Number(cell) }
    : { recipe: splitList(cell).map(parseWeightedTerm) };
}

/** A unit without grams stands for the whole recipe. */
function parsePortion(text: string, source: CatalogueEntry['source']): Portion {
  if ('recipe' in source && !text.includes(' ')) {
    return { unit: text, grams: source.recipe.reduce((sum, { grams }) => sum + grams, 0) };
  }
  const { term, grams } = parseWeightedTerm(text);
  return { unit: term, grams };
}

function parseEntry(cells: string[], category: string, groupId: string): CatalogueEntry {
  const [name, aliasCell = '', sourceCell = '', portionCell = ''] = cells;
  const source = parseSource(sourceCell);
  const [defaultPortion, ...otherPortions] = splitList(portionCell).map((text) =>
    parsePortion(text, source),
  );
  if (!name || !defaultPortion) {
    throw new Error(`Catalogue entry needs a name and a portion, received "${cells.join('|')}"`);
  }
  const aliases = splitList(aliasCell);
  return {
    name,
    category,
    groupId,
    aliases: aliases.filter((alias) => !alias.startsWith(SECONDARY_ALIAS_PREFIX)),
    secondaryAliases: aliases
      .filter((alias) => alias.startsWith(SECONDARY_ALIAS_PREFIX))
      .map((alias) => alias.slice(SECONDARY_ALIAS_PREFIX.length)),
    source,
    portions: [defaultPortion, ...otherPortions],
  };
}

export async function readEntryFile(path: string): Promise<CatalogueEntry[]> {
  const category = basename(path, '.txt');
  const groups = await readRowGroups(path);
  return groups.flatMap((rows, groupIndex) =>
    rows.map((cells) => parseEntry(cells, category, `${category}:${groupIndex}`)),
  );
}

export async function readCatalogueEntries(): Promise<CatalogueEntry[]> {
  const fileNames = await listDataFiles('catalogue/');
  const files = await Promise.all(fileNames.map((name) => readEntryFile(`catalogue/${name}`)));
  return files.flat();
}
