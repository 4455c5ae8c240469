import { z } from 'zod';
import { buildTextSchema } from './common.validator.js';
import { foodFields } from './wellbeing.validator.js';

export const foodTextSchema = buildTextSchema(1, 500);

export const foodScanRequestSchema = z
  .object({
    photo: z.string().meta({ format: 'binary' }).optional(),
    text: foodTextSchema.optional(),
  })
  .meta({ id: 'FoodScanRequest', description: 'Exactly one of photo and text.' });

const foodCandidateSchema = z
  .object({
    ...foodFields,
    portion: z.string().meta({ description: 'The amount in words, such as "2 large".' }),
  })
  .meta({ id: 'FoodCandidate' });

const foodItemSchema = z
  .object({ ...foodCandidateSchema.shape, alternatives: z.array(foodCandidateSchema) })
  .meta({ id: 'FoodItem' });

export const foodScanSchema = z
  .object({
    items: z.array(foodItemSchema),
    unrecognised: z
      .array(z.string())
      .meta({ description: 'Parts of the text that name no known food.' }),
  })
  .meta({ id: 'FoodScan' });

export type FoodCandidate = z.infer<typeof foodCandidateSchema>;
export type FoodItem = z.infer<typeof foodItemSchema>;
export type FoodScan = z.infer<typeof foodScanSchema>;
