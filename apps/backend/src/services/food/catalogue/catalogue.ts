import { getSpokenName, mixNutrients, type Food } from '../food.js';
import { splitIntoWords } from '../text/tokeniser.js';
import { readCatalogueEntries, readEntryFile, type CatalogueEntry } from './catalogueFiles.js';
import { TermIndex } from './termIndex.js';
import type { UsdaTable } from './usdaTable.js';

function indexEntries(entries: CatalogueEntry[]): TermIndex<CatalogueEntry> {
  const index = new TermIndex<CatalogueEntry>();
  for (const entry of entries) {
    const terms = [entry.name, getSpokenName(entry.name), ...entry.aliases];
    for (const term of terms) index.add(splitIntoWords(term), entry);
  }
  return index;
}

/** The everyday foods, with every recipe resolved to USDA rows. */
export class Catalogue {
  private readonly entryIndex: TermIndex<CatalogueEntry>;
  private readonly baseIndex: TermIndex<CatalogueEntry>;
  private readonly foodsByEntry = new Map<CatalogueEntry, Food>();
  private readonly entriesBySecondaryAlias = new Map<string, CatalogueEntry[]>();

  constructor(
    readonly entries: CatalogueEntry[],
    readonly baseEntries: CatalogueEntry[],
    private readonly usdaTable: UsdaTable,
  ) {
    this.entryIndex = indexEntries(entries);
    this.baseIndex = indexEntries(baseEntries);
    for (const entry of entries) {
      for (const alias of entry.secondaryAliases) {
        const key = splitIntoWords(alias).join('');
        const aliasEntries = this.entriesBySecondaryAlias.get(key) ?? [];
        this.entriesBySecondaryAlias.set(key, [...aliasEntries, entry]);
      }
    }
  }

  /** Returns the food whose name or alias consists of `words`. */
  findFood(words: string[]): Food | undefined {
    const entry = this.entryIndex.find(words);
    return entry && this.resolveEntry(entry);
  }

  hasTermInOrder(words: string[]): boolean {
    return this.entryIndex.hasInOrder(words);
  }

  /** Returns the food for a term in a data file, which must be a name or an alias. */
  getFood(term: string): Food {
    const food = this.findFood(splitIntoWords(term));
    if (!food) throw new Error(`The catalogue has no food named "${term}"`);
    return food;
  }

  /** Returns the unfilled form of a dish that takes fillings, such as a sandwich's bread. */
  findBase(words: string[]): Food | undefined {
    const entry = this.baseIndex.find(words);
    return entry && this.resolveEntry(entry);
  }

  /** Returns the other foods that `words` may mean, then the rest of their food's group. */
  listAlternatives(words: string[]): Food[] {
    const entry = this.entryIndex.find(words);
    const alternatives = new Set([
      ...(this.entriesBySecondaryAlias.get(words.join('')) ?? []),
      ...this.entries.filter(({ groupId }) => groupId === entry?.groupId),
    ]);
    return [...alternatives]
      .filter((alternative) => alternative !== entry)
      .map((alternative) => this.resolveEntry(alternative));
  }

  resolveEntry(entry: CatalogueEntry): Food {
    const food = this.foodsByEntry.get(entry) ?? this.buildFood(entry);
    this.foodsByEntry.set(entry, food);
    return food;
  }

  private buildFood({ name, category, portions, source }: CatalogueEntry): Food {
    if ('recipe' in source) {
      const ingredients = source.recipe.map(({ term, grams }) => ({
        food: this.getFood(term),
        grams,
      }));
      const nutrientsPer100Grams = mixNutrients(ingredients);
      return { name, category, portions, ingredients, nutrientsPer100Grams };
    }
    const row = this.usdaTable.get(source.usdaNumber);
    if (!row) throw new Error(`USDA row ${source.usdaNumber} of "${name}" does not exist`);
    const { nutrientsPer100Grams } = row;
    return { name, category, portions, ingredients: [], nutrientsPer100Grams };
  }
}

export async function loadCatalogue(usdaTable: UsdaTable): Promise<Catalogue> {
  return new Catalogue(await readCatalogueEntries(), await readEntryFile('bases.txt'), usdaTable);
}
