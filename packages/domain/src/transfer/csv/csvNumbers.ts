import { parseDecimal } from '../../common';

const NUMBER_PATTERN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
/** With two or more groups, the separator cannot be a decimal mark. */
const GROUPED_INTEGER_PATTERN = /^[+-]?\d{1,3}([.,\s]\d{3}){2,}$/;

/** Reads a number as spreadsheets write it in any region. Returns null for other text. */
export function parseCsvNumber(cellText: string): number | null {
  const text = cellText.replace('\u2212', '-');
  if (NUMBER_PATTERN.test(text)) {
    const value = Number(text.replace(',', '.'));
    return Number.isFinite(value) ? value : null;
  }
  return parseDecimal(GROUPED_INTEGER_PATTERN.test(text) ? text.replace(/[.,\s]/g, '') : text);
}
