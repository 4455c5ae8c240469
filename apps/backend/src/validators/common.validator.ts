import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Fits the longest emoji sequence, and bounds text built from stacked combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** PostgreSQL rejects NUL, and UTF-8 cannot encode a lone surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

/** Returns a schema for user text whose trimmed length is counted in graphemes. */
export function buildTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .refine(isStorableText, 'must not contain NUL or a lone surrogate')
    .refine((text) => {
      const graphemeCount = countGraphemes(text);
      return graphemeCount >= minLength && graphemeCount <= maxLength;
    }, `must have between ${minLength} and ${maxLength} graphemes`)
    .meta({ minLength, maxLength });
}

function hasSupportedYear(isoText: string): boolean {
  return isoText >= '1900' && isoText < '2200';
}

const YEAR_RANGE_MESSAGE = 'year must be between 1900 and 2199';

export const localDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timestampSchema = z.iso
  .datetime({ precision: 3 })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);
export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');
export const uuidSchema = z.uuid().lowercase();
export const iconSchema = buildTextSchema(1, 1);
export const sphereSchema = z.enum(['drive', 'foundation', 'joy']).meta({ id: 'Sphere' });
export const idParamsSchema = z.object({ id: uuidSchema });
