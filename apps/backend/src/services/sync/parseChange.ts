import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import {
  collectionNameSchema,
  recordSchemas,
  tombstoneSchema,
  type CollectionName,
} from '../../validators/sync.validator.js';
import type { ParsedChange } from './types.js';

/** A change of the request that names a row, whether or not the rest of it is valid. */
export interface SentChange {
  index: number;
  collectionName: CollectionName;
  id: string;
  /** Null when the change is invalid. */
  parsed: ParsedChange | null;
  /** Whether parsing trimmed text or dropped unknown fields. */
  isNormalised: boolean;
}

const bodySchema = z.looseObject({ id: z.string() });
const addressedChangeSchema = z.union([
  z.object({ collection: collectionNameSchema, record: bodySchema }),
  z.object({ collection: collectionNameSchema, tombstone: bodySchema }),
]);

/** Returns null when `value` lacks a known collection or an id that is valid in it. */
export function parseChange(value: unknown, index: number): SentChange | null {
  const change = addressedChangeSchema.safeParse(value).data;
  if (!change) {
    return null;
  }
  const isRecord = 'record' in change;
  const body = isRecord ? change.record : change.tombstone;
  const recordSchema = recordSchemas[change.collection];
  if (!recordSchema.shape.id.safeParse(body.id).success) {
    return null;
  }

  const { data } = (isRecord ? recordSchema : tombstoneSchema).safeParse(body);
  return {
    index,
    collectionName: change.collection,
    id: body.id,
    parsed: data
      ? { id: data.id, updatedAt: data.updatedAt, record: isRecord ? data : null }
      : null,
    isNormalised: data !== undefined && !isDeepStrictEqual(data, body),
  };
}
