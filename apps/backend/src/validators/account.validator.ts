import { z } from 'zod';
import { buildTextSchema, timestampSchema, uuidSchema } from './common.validator.js';

export const userSchema = z
  .object({
    id: uuidSchema,
    email: z.string(),
    isPremium: z.boolean(),
    premiumUntil: timestampSchema.nullable(),
    planId: z.string().nullable().meta({ description: 'Null without a store purchase.' }),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const purchaseRequestSchema = z
  .object({ receipt: buildTextSchema(1, 20000) })
  .meta({ id: 'PurchaseRequest' });

export type User = z.infer<typeof userSchema>;
