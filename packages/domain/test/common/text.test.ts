import { expect, it } from 'vitest';
import { getTextLength, normaliseText, truncateText } from '../../src';

it('counts an emoji sequence as one grapheme', () => {
  expect(getTextLength(' 👨‍👩‍👧 ')).toBe(1);
});

it('removes NUL and lone surrogates but keeps surrogate pairs', () => {
  expect(normaliseText('a\0\ud83d 📚')).toBe('a 📚');
});

it('truncates between graphemes', () => {
  expect(truncateText('ab👨‍👩‍👧c', 3)).toBe('ab👨‍👩‍👧');
});
