import { parseDecimal } from '../../common';

const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;

/** Accepts a decimal point or comma, an exponent and non-Latin digits. Returns null otherwise. */
export function parseCsvNumber(text: string): number | null {
  const value = NUMBER_PATTERN.test(text) ? Number(text.replace(',', '.')) : parseDecimal(text);
  return Number.isFinite(value) ? value : null;
}
