import { getTextLength, isInRange, normaliseText, type Range } from '@moonlap/domain';
import { z } from 'zod';

export const dateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ precision: 3 });
export const emailSchema = z.string().trim().toLowerCase().check(z.email());

export function buildTextSchema(range: Range): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      (text) => text === normaliseText(text) && isInRange(getTextLength(text), range),
      `must have between ${range.min} and ${range.max} graphemes`,
    );
}

export function buildNumberSchema({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function buildIntegerSchema(range: Range): z.ZodNumber {
  return buildNumberSchema(range).int();
}

export const iconSchema = buildTextSchema({ min: 1, max: 1 });
