import { expect, it } from 'vitest';
import { parseDecimal } from '../../src';

it.each([
  ['93,5', 93.5],
  [' 93.5 ', 93.5],
  ['935', 935],
  ['93.', 93],
  [',5', 0.5],
  ['0,125', 0.125],
  ['٩٣٫٥', 93.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', 'abc', '1e3', '0x10', '9 3', '1,2,3', 'Infinity'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

it.each(['1,200', '1.200'])('returns null for the ambiguous "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
