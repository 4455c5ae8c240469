import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

const UNSTORABLE_PATTERN = /[\0\ud800-\udfff]/gu;

/** Returns `text` as the server stores it: trimmed, without NUL or lone surrogates. */
export function normaliseText(text: string): string {
  return text.replace(UNSTORABLE_PATTERN, '').trim();
}

/** Returns the grapheme count of the normalised `text`. */
export function getTextLength(text: string): number {
  return countGraphemes(normaliseText(text));
}

/** Returns the first `maxLength` graphemes of the normalised `text`. */
export function truncateText(text: string, maxLength: number): string {
  return [...splitGraphemes(normaliseText(text))].slice(0, maxLength).join('').trimEnd();
}
