import type { User } from '@moonlap/api-client';
import { z } from 'zod';

export const userSchema: z.ZodType<User> = z.object({
  id: z.string().min(1),
  email: z.string(),
  isPremium: z.boolean(),
  premiumUntil: z.string().nullable(),
  planId: z.string().nullable(),
  createdAt: z.string(),
});

/** Also checks `premiumUntil`, because `isPremium` dates from the last contact with the server. */
export function isPremiumAt({ isPremium, premiumUntil }: User, now: Date): boolean {
  return isPremium && (premiumUntil === null || Date.parse(premiumUntil) > now.getTime());
}
