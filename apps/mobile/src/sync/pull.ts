import { ApiError } from '@moonlap/api-client';
import { hasSameContent, type Entry } from '../store/entry';
import type { EntryTable } from '../store/entryTable';
import { SYNC_PROGRESS } from '../store/syncProgress';
import { convertToServerEntry, parseResponse, pullResponseSchema } from './responseSchemas';
import type { SyncContext } from './syncContext';

function applyPulledEntry(table: EntryTable, pulledEntry: Entry): void {
  const localEntry = table.getEntry(pulledEntry.collection, pulledEntry.id);
  // A pending edit stays. If the server does not accept it, its answer carries this record again.
  if (!localEntry || (!localEntry.isPending && !hasSameContent(localEntry, pulledEntry))) {
    table.putEntry(pulledEntry);
  }
}

/** Pulls every page, passing the completed fraction to `onProgress`. History must be loaded. */
export async function pullChanges(
  { api, database }: SyncContext,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const { entries, values } = database;
  for (let isComplete = false; !isComplete;) {
    const { cursor } = values.getValue(SYNC_PROGRESS);
    const page = parseResponse(pullResponseSchema, await api.pullChanges(cursor));
    isComplete = page.cursor >= page.latestCursor;
    // The cursor may go back: a server restored from a backup starts again from 0.
    if (!isComplete && page.cursor === cursor) {
      throw new ApiError('invalid_response', `The pull cursor did not advance from ${cursor}`);
    }

    for (const change of page.changes) {
      const entry = convertToServerEntry(change);
      if (entry) {
        applyPulledEntry(entries, entry);
      }
    }
    entries.publishChanges();
    await database.flushWrites();

    values.setValue(SYNC_PROGRESS, (progress) => ({
      ...progress,
      cursor: page.cursor,
      isFirstPullComplete: progress.isFirstPullComplete || isComplete,
    }));
    onProgress(isComplete ? 1 : page.cursor / page.latestCursor);
  }
}
