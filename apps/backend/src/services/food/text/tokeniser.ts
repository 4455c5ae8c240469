import { parseIngredient } from 'parse-ingredient';
import pluralize from 'pluralize';

export interface Token {
  /** Lower case and without accents. Every separator becomes a comma. */
  text: string;
  /** The singular of `text`, by which foods are looked up. */
  word: string;
  /** The value, if the token is written in digits. */
  number?: number;
  /** Offsets in the typed text. */
  start: number;
  end: number;
}

const DECIMAL = String.raw`(?:\d{1,3}(?:,\d{3})+(?!\d)|\d+(?:[.,]\d+)?|(?<![\p{L}.])\.\d+)`;
/** Numbers that are no amount of a food. */
const IGNORED_PATTERNS = Object.values({
  clockTime: String.raw`\d{1,2}(?:[:.]\d\d)? ?[ap]m\b|\d{1,2}:\d\d`,
  date: String.raw`\d{4}-\d\d-\d\d|\d\d?[/.]\d\d?[/.]\d{2,4}|\d\d/\d\d|\bday \d+`,
  listNumber: String.raw`^ *\d{1,2}[.)] `,
  price: String.raw`\p{Sc} ?${DECIMAL}|${DECIMAL}\p{Sc}`,
  length: String.raw`\d+[ -]?(?:inch(?:es)?\b|cm\b|["”″])`,
  otherMeasure: String.raw`${DECIMAL} ?(?:k?cals?|calories|min(?:ute)?s?|hours?|km|miles?|people)\b`,
  proteinContent: String.raw`\d+ ?g(?= protein (?:bar|shake))`,
  restatedAmount: String.raw`(?<=\d ?(?:cups?|tbsp|tsp|oz|slices?|scoops?) ?)\([^)]*\)(?= ?\p{L})`,
});
const NUMBER_PATTERNS = [
  String.raw`(?:\d+[ -])?\d+[/⁄]\d+`,
  String.raw`(?:\d+ ?)?[¼-¾⅐-⅞]`,
  `${DECIMAL}(?:(?: ?[-–] ?| or | to )${DECIMAL})?`,
];
const WORD_PATTERNS = [
  String.raw`${DECIMAL} ?%`,
  String.raw`\bw/(?:o\b|out\b)?`,
  String.raw`\b(?:sugar|fat|gluten|dairy|egg|nut|milk|lactose|alcohol|meat)[ -]free\b`,
  String.raw`\bfl\.? ?oz\b\.?`,
  String.raw`(?<!\p{L})(?:tsp|tbsp|oz|lbs?|approx)\.`,
  String.raw`\p{L}[\p{L}\p{M}'’]*`,
  String.raw`[&×*(\p{Extended_Pictographic}]`,
];
const TOKEN_PATTERN = new RegExp(
  [
    `(?<ignored>${IGNORED_PATTERNS.join('|')})`,
    String.raw`(?<number>(?:${NUMBER_PATTERNS.join('|')})(?![.,]?\d| ?%))`,
    `(?<word>${WORD_PATTERNS.join('|')})`,
    String.raw`(?<separator>[,;:.!?+/|)\n•，、])`,
  ].join('|'),
  'gimu',
);
const ABBREVIATIONS = new Map([
  ['&', 'and'],
  ['n', 'and'],
  ['w', 'with'],
  ['w/', 'with'],
  ['w/o', 'without'],
  ['w/out', 'without'],
  ['×', 'x'],
  ['*', 'x'],
]);

// pluralize would give "cooky", "browny", "smoothy", "quich" and "chily".
pluralize.addSingularRule(/(brown|cook|smooth|vegg|toast|sarn|hoag|blond|smart)ies$/, '$1ie');
pluralize.addSingularRule(/(quiche|brioche|mousse|slice)s?$/, '$1');
pluralize.addSingularRule(/(chill?i)es$/, '$1');

function normaliseWord(source: string): string {
  const text = source
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’ -]|\.(?!\d)/gu, '');
  return ABBREVIATIONS.get(text) ?? text;
}

/** Reads "1,000" as a thousand, "0,5" as a half, "1-1/2" as 1.5, and a range as its middle. */
function parseNumber(source: string): number | undefined {
  const text = source
    .replace(/(?<!^0),(?=\d{3}(?!\d))/g, '')
    .replaceAll(',', '.')
    .replace(/-(?=\d+\/)/, ' ');
  const [{ quantity = null, quantity2 = null } = {}] = parseIngredient(`${text} items`);
  return quantity === null ? undefined : (quantity + (quantity2 ?? quantity)) / 2;
}

export function singulariseWord(text: string): string {
  return text.length > 2 ? pluralize.singular(text) : text;
}

export function tokeniseText(typedText: string): Token[] {
  return [...typedText.matchAll(TOKEN_PATTERN)].flatMap(({ 0: source, index, groups = {} }) => {
    if (groups.ignored) return [];
    const text = groups.separator ? ',' : normaliseWord(source);
    const number = groups.number ? parseNumber(source) : undefined;
    return [
      { text, word: singulariseWord(text), number, start: index, end: index + source.length },
    ];
  });
}

/** Returns the lookup words of a name, an alias or a label. */
export function splitIntoWords(term: string): string[] {
  return tokeniseText(term)
    .map(({ word }) => word)
    .filter((word) => word !== ',' && word !== '(');
}
