import MiniSearch from 'minisearch';
import type { UsdaRow, UsdaTable } from '../catalogue/usdaTable.js';
import type { Food, Portion } from '../food.js';
import { singulariseWord } from './tokeniser.js';

/** Baby foods, and foods of American Indian and Alaska Native communities, named by region. */
const EXCLUDED_FOOD_GROUPS = new Set(['0300', '3500']);
/** A description's leading words that name a class of foods and not the food. */
const CLASS_PREFIX_PATTERN =
  /^(?:fish|crustaceans|mollusks|nuts|seeds|spices|cheese|snacks?|candies|desserts|beverages|alcoholic beverages?|fast foods?|game meat|melons|cereals|restaurant, [^,]+), /i;
const BRAND_PATTERN = /[A-Z]{4}/;
const UNUSUAL_FORM_PATTERN =
  /\b(dry(?! heat)|dried|dehydrated|powder|frozen|canned|concentrate|mix|imitation|unprepared|uncooked|low|reduced|fat.free)\b/i;
const RAW_STAPLE_FOOD_GROUPS = new Set(['0500', '1000', '1300', '1500', '1600', '1700', '2000']);
const MEASURE_PATTERN =
  /^1 (?:(?<unit>cup|tbsp|tsp|slice|piece|serving|fillet|medium|large|bar)|(?:fruit|egg|cookie|cracker|link|roll|item))\b/;
const MAX_USUAL_PORTION_KCAL = 350;
const DEFAULT_PORTION = { unit: 'serving', grams: 100 };

const singularsByText = new Map<string, string>();

function splitDescription(description: string): string[] {
  return (description.toLowerCase().match(/[a-z]+/g) ?? []).map((text) => {
    const singular = singularsByText.get(text) ?? singulariseWord(text);
    singularsByText.set(text, singular);
    return singular;
  });
}

/** Returns the words that name the row's food: "halibut" for "Fish, halibut, Atlantic". */
function getNameWords({ description }: UsdaRow): string[] {
  const [name = ''] = description.replace(CLASS_PREFIX_PATTERN, '').split(/[,(;]/);
  return splitDescription(name);
}

/** Lower is more ordinary: short descriptions, no brand, and the form in which a food is eaten. */
function getPenalty({ description, foodGroup }: UsdaRow): number {
  const isRawStaple = RAW_STAPLE_FOOD_GROUPS.has(foodGroup) && /\braw\b/.test(description);
  return (
    splitDescription(description).length +
    (BRAND_PATTERN.test(description) ? 6 : 0) +
    (UNUSUAL_FORM_PATTERN.test(description) ? 6 : 0) +
    (isRawStaple ? 8 : 0)
  );
}

/** A cup of a rich food is no usual portion, so 100 g or a smaller measure goes first. */
function buildPortions({ measures, nutrientsPer100Grams }: UsdaRow): Food['portions'] {
  const portions = measures.flatMap(({ description, grams }): Portion[] => {
    if (/^1 oz\b/.test(description)) return [{ unit: 'serving', grams }];
    const groups = MEASURE_PATTERN.exec(description)?.groups;
    return groups ? [{ unit: groups.unit ?? 'piece', grams }] : [];
  });
  const usualPortion = portions.find(
    ({ grams }) => (grams * nutrientsPer100Grams.kcal) / 100 <= MAX_USUAL_PORTION_KCAL,
  );
  return [usualPortion ?? DEFAULT_PORTION, ...portions];
}

function buildFood(row: UsdaRow): Food {
  const { description, nutrientsPer100Grams } = row;
  const name = description
    .replace(CLASS_PREFIX_PATTERN, '')
    .replace(/,? ?\(.*?\)/g, '')
    .split(', ')
    .slice(0, 3)
    .join(', ');
  return {
    name: name.charAt(0).toUpperCase() + name.slice(1),
    category: 'usda',
    nutrientsPer100Grams,
    portions: buildPortions(row),
    ingredients: [],
  };
}

/** Searches the whole USDA table, for foods that the catalogue lacks. */
export class UsdaSearch {
  private constructor(
    private readonly table: UsdaTable,
    private readonly index: MiniSearch<UsdaRow>,
  ) {}

  static async build(table: UsdaTable): Promise<UsdaSearch> {
    const index = new MiniSearch<UsdaRow>({
      idField: 'number',
      fields: ['description'],
      tokenize: splitDescription,
      searchOptions: { tokenize: (query) => query.split(' '), combineWith: 'AND' },
    });
    const rows = [...table.values()].filter((row) => !EXCLUDED_FOOD_GROUPS.has(row.foodGroup));
    await index.addAllAsync(rows, { chunkSize: 500 });
    return new UsdaSearch(table, index);
  }

  /**
   * Returns the foods whose description holds every word, the most ordinary first. The words must
   * cover the food's own name, so "table" does not find "Salt, table", and one of them must be
   * `requiredNameWord` if that is given.
   */
  searchFoods(words: string[], requiredNameWord?: string): Food[] {
    const foods = this.index
      .search(words.join(' '))
      .flatMap(({ id }) => this.table.get(id as number) ?? [])
      .filter((row) => {
        const nameWords = getNameWords(row);
        const hasRequiredWord = !requiredNameWord || nameWords.includes(requiredNameWord);
        return hasRequiredWord && nameWords.every((word) => words.includes(word));
      })
      .map((row) => ({ row, penalty: getPenalty(row) }))
      .sort((first, second) => first.penalty - second.penalty)
      .map(({ row }) => buildFood(row));
    return foods.filter(
      (food, index) => foods.findIndex(({ name }) => name === food.name) === index,
    );
  }

  /** Returns true if `word` occurs in any description. */
  hasWord(word: string): boolean {
    return this.index.search(word).length > 0;
  }
}
