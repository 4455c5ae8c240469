import { ApiError, type ChangeCode } from '@moonlap/api-client';
import { z } from 'zod';
import { isCollectionName } from '../store/collections';
import {
  buildEntry,
  isRecordOrTombstone,
  type Entry,
  type RecordOrTombstone,
} from '../store/entry';

type ReceivedChange = RecordOrTombstone & { collection?: unknown };

const changeSchema = z.custom<ReceivedChange>(isRecordOrTombstone);

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.int(),
  latestCursor: z.int(),
});

export const pushResponseSchema = z.object({
  results: z.array(
    z.object({
      index: z.int(),
      outcome: z.enum(['stale', 'adjusted', 'rejected']),
      // A later server may add codes.
      code: z.custom<ChangeCode>((code) => typeof code === 'string').optional(),
      stored: changeSchema.optional(),
    }),
  ),
});

export type PushResult = z.infer<typeof pushResponseSchema>['results'][number];

/** Throws `invalid_response` unless `body` matches `schema`. A captive portal may answer with JSON. */
export function parseResponse<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) {
    throw new ApiError('invalid_response', `Unexpected response: ${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Returns null for a collection that only a later version of the app knows. */
export function convertToServerEntry(change: ReceivedChange): Entry | null {
  return isCollectionName(change.collection) ? buildEntry(change.collection, change, false) : null;
}
