import { z } from 'zod';

export const CODE_LENGTH = 6;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an address like you@example.com.';

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .check(z.email(INVALID_EMAIL_MESSAGE)),
});

/** Returns the code in a field's `text`. A whole code pasted after `previousCode` replaces it. */
export function extractCode(text: string, previousCode: string): string {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isAppendedCode =
    digits.length === previousCode.length + CODE_LENGTH && digits.startsWith(previousCode);
  return isAppendedCode ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}
