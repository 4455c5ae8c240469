import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../errors/httpError.js';
import type { ChangeResult, PushEnvelope, PushResponse } from '../../validators/sync.validator.js';
import { applyChanges } from './applyChanges.js';
import { collections } from './collections.js';
import { parseChange } from './parseChange.js';
import { runSyncTransaction } from './syncTransaction.js';
import type { SyncContext } from './types.js';

const MAX_RESPONSE_BYTES = 8 * 1024 * 1024;

/** Small outdated changes can each be answered with a large stored record. */
function assertResponseFits(results: ChangeResult[]): void {
  let byteCount = 0;
  for (const result of results) {
    byteCount += Buffer.byteLength(JSON.stringify(result));
    if (byteCount > MAX_RESPONSE_BYTES) {
      throw new HttpError(
        'payload_too_large',
        `The results exceed ${MAX_RESPONSE_BYTES} bytes. Send fewer changes.`,
      );
    }
  }
}

/** Validates and applies each of `values`. Returns a result for each that was not stored as sent. */
async function applyBatch(context: SyncContext, values: unknown[]): Promise<ChangeResult[]> {
  const changes = values.map(parseChange);
  const results = changes.flatMap((change, index): ChangeResult[] =>
    change ? [] : [{ index, outcome: 'rejected', code: 'invalid_change' }],
  );
  const addressedChanges = changes.filter((change) => change !== null);

  for (const collection of collections) {
    const ownChanges = addressedChanges.filter(
      (change) => change.collectionName === collection.name,
    );
    if (ownChanges.length > 0) {
      results.push(...(await applyChanges(context, collection, ownChanges)));
    }
  }
  return results.sort((left, right) => left.index - right.index);
}

export function pushChanges(
  dependencies: Dependencies,
  user: { id: string },
  { today, changes }: PushEnvelope,
): Promise<PushResponse> {
  return runSyncTransaction(dependencies, { userId: user.id, today }, async (context) => {
    const results = await applyBatch(context, changes);
    assertResponseFits(results);
    return { results };
  });
}
