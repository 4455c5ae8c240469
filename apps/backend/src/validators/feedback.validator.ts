import { z } from 'zod';
import { buildTextSchema, uuidSchema } from './common.validator.js';

export const feedbackRequestSchema = z
  .object({
    id: uuidSchema.meta({
      description: 'Chosen by the client, so that a retry stores nothing twice.',
    }),
    message: buildTextSchema(10, 2000),
  })
  .meta({ id: 'FeedbackRequest' });
