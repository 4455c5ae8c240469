import { z } from 'zod';
import {
  buildTextSchema,
  iconSchema,
  localDateSchema,
  timestampSchema,
  uuidSchema,
} from './common.validator.js';
import { habitSchema } from './habit.validator.js';

const challengeFields = {
  id: uuidSchema,
  title: buildTextSchema(1, 40),
  icon: iconSchema,
  days: z.int().min(3).max(365),
  shared: z.boolean(),
};

export const challengeSchema = z
  .object({
    ...challengeFields,
    participants: z.int(),
    isOwn: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Challenge' });

export const createChallengeRequestSchema = z.object(challengeFields).meta({
  id: 'CreateChallengeRequest',
  description: 'The client chooses id, so that a retry creates nothing twice.',
});

export const CURSOR_SEPARATOR = '_';

function isCursor(text: string): boolean {
  return z.tuple([timestampSchema, uuidSchema]).safeParse(text.split(CURSOR_SEPARATOR)).success;
}

export const challengeListQuerySchema = z.object({
  search: buildTextSchema(0, 40).optional(),
  cursor: z.string().max(200).refine(isCursor, 'must be the nextCursor of a page').optional(),
});

export const challengePageSchema = z
  .object({
    challenges: z.array(challengeSchema),
    joined: z
      .array(challengeSchema)
      .meta({ description: "The caller's joined challenges, on the first page only." }),
    nextCursor: z.string().nullable(),
  })
  .meta({ id: 'ChallengePage' });

export const joinChallengeRequestSchema = z
  .object({ today: localDateSchema })
  .meta({ id: 'JoinChallengeRequest' });

export const joinChallengeResponseSchema = z
  .object({ challenge: challengeSchema, habit: habitSchema })
  .meta({ id: 'JoinChallengeResponse' });

export type Challenge = z.infer<typeof challengeSchema>;
export type CreateChallengeRequest = z.infer<typeof createChallengeRequestSchema>;
export type ChallengeListQuery = z.infer<typeof challengeListQuerySchema>;
export type ChallengePage = z.infer<typeof challengePageSchema>;
export type JoinChallengeResponse = z.infer<typeof joinChallengeResponseSchema>;
