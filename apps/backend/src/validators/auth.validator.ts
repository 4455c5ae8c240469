import { z } from 'zod';
import { userSchema } from './account.validator.js';

export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());

export const codeRequestSchema = z.object({ email: emailSchema }).meta({ id: 'CodeRequest' });

export const verifyRequestSchema = z
  .object({
    email: emailSchema,
    code: z
      .string()
      .trim()
      .regex(/^\d{6}$/, 'must be six digits'),
  })
  .meta({ id: 'VerifyRequest' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });
