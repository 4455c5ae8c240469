import { ApiError } from '@moonlap/api-client';
import { getLocalDate } from '@moonlap/domain';
import { convertToChange, type Entry } from '../store/entry';
import { resetCursor } from '../store/syncProgress';
import { selectPushBatch } from './pushBatch';
import { applyPushResults } from './pushResults';
import { parseResponse, pushResponseSchema, type PushResult } from './responseSchemas';
import type { SyncContext } from './syncContext';

const PAYLOAD_TOO_LARGE_STATUS = 413;

function isBodyRefused(error: unknown): boolean {
  // A proxy's 413 has no error code.
  return (
    error instanceof ApiError &&
    (error.code === 'invalid_request' || error.status === PAYLOAD_TOO_LARGE_STATUS)
  );
}

async function sendBatch({ api, clock }: SyncContext, batch: Entry[]): Promise<PushResult[]> {
  const today = getLocalDate(clock.getNow());
  const body = await api.pushChanges({ today, changes: batch.map(convertToChange) });
  return parseResponse(pushResponseSchema, body).results;
}

/** Reports a change that fails its whole request. The next pull restores the server's record. */
async function rejectChange(context: SyncContext, entry: Entry): Promise<void> {
  // If an empty batch fails too, the change is not the cause: this throws and it stays pending.
  await sendBatch(context, []);
  resetCursor(context.database.values);
  await context.database.flushWrites();
  await applyPushResults(context.database, [entry], [{ index: 0, outcome: 'rejected' }]);
}

async function pushBatch(context: SyncContext, batch: Entry[]): Promise<void> {
  try {
    await applyPushResults(context.database, batch, await sendBatch(context, batch));
  } catch (error) {
    const [firstEntry] = batch;
    if (!isBodyRefused(error) || !firstEntry) {
      throw error;
    }
    if (batch.length === 1) {
      return rejectChange(context, firstEntry);
    }
    const middleIndex = Math.ceil(batch.length / 2);
    await pushBatch(context, batch.slice(0, middleIndex));
    await pushBatch(context, batch.slice(middleIndex));
  }
}

/** Pushes until nothing is pending, including edits made meanwhile. History must be loaded. */
export async function pushPendingChanges(context: SyncContext): Promise<void> {
  let batch = selectPushBatch(context.database.entries);
  while (batch.length > 0) {
    await pushBatch(context, batch);
    batch = selectPushBatch(context.database.entries);
  }
}
