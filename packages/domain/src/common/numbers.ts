const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is 1200 in English and 1.2 in German. */
const AMBIGUOUS_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** The code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Burmese and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040, 0xff10];

function convertToAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/**
 * Parses a typed number with a decimal point or comma. Returns null for any other text, and for a
 * number whose separator could also group thousands.
 */
export function parseDecimal(text: string): number | null {
  const asciiText = Array.from(text.trim(), convertToAsciiDigit).join('').replace('\u066b', '.');
  if (!DECIMAL_PATTERN.test(asciiText) || AMBIGUOUS_PATTERN.test(asciiText)) {
    return null;
  }
  const value = Number(asciiText.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}
