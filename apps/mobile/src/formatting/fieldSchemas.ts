import { getTextLength, isInRange, normaliseText, parseDecimal, type Range } from '@moonlap/domain';
import { z } from 'zod';

/** Returns a form field's schema that normalises its text and counts graphemes. */
export function buildTextField(range: Range, tooShortMessage: string): z.ZodType<string, string> {
  return z
    .string()
    .refine((text) => getTextLength(text) >= range.min, tooShortMessage)
    .refine(
      (text) => getTextLength(text) <= range.max,
      `Keep it to ${range.max} characters or fewer.`,
    )
    .transform(normaliseText);
}

interface NumberFieldOptions {
  unit?: string;
  isInteger?: boolean;
}

/** Returns a form field's schema that parses typed text, with a message that names the range. */
export function buildNumberField(
  range: Range,
  { unit, isInteger }: NumberFieldOptions = {},
): z.ZodType<number, string> {
  const upperBound = unit ? `${range.max}\u00A0${unit}` : range.max;
  const message = `Enter a ${isInteger ? 'whole number' : 'number'} from ${range.min} to ${upperBound}.`;

  return z.string().transform((text, context) => {
    const value = parseDecimal(text);
    if (value === null || !isInRange(value, range) || (isInteger && !Number.isInteger(value))) {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
    return value;
  });
}
