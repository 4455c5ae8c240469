import { getOwnerHabitId } from '../store/collections';
import { getEntryDate, type Entry } from '../store/entry';
import type { EntryTable } from '../store/entryTable';
import type { LocalDatabase } from '../store/localDatabase';
import { addNotices, type SyncNotice } from '../store/syncNotices';
import { convertToServerEntry, type PushResult } from './responseSchemas';

function isCurrentVersion(table: EntryTable, entry: Entry): boolean {
  return table.getEntry(entry.collection, entry.id) === entry;
}

function needsNotice(table: EntryTable, entry: Entry, { outcome, code }: PushResult): boolean {
  // Check-ins and notes go with their deleted habit, as the user asked on the other device.
  const isChildOfDeletedHabit = code === 'habit_deleted' && entry.collection !== 'habits';
  // An adjustment without a code, such as trimmed text, keeps the meaning of the edit.
  return (
    (outcome === 'adjusted' && code !== undefined) ||
    (outcome === 'rejected' && !isChildOfDeletedHabit && isCurrentVersion(table, entry))
  );
}

function buildNotice(table: EntryTable, entry: Entry, result: PushResult): SyncNotice {
  const { collection, id, updatedAt } = entry;
  const habitId = getOwnerHabitId(collection, id);
  const namedRecord = habitId === null ? entry.record : table.getEntry('habits', habitId)?.record;
  return {
    id: `${collection}/${id}/${updatedAt}`,
    code: result.code ?? 'invalid_change',
    collection,
    recordId: id,
    name: namedRecord && 'name' in namedRecord ? namedRecord.name : null,
    date: getEntryDate(entry),
    changeCount: 1,
  };
}

function settleEntry(table: EntryTable, entry: Entry, result: PushResult | undefined): void {
  const serverEntry = result?.stored && convertToServerEntry(result.stored);
  if (!result) {
    table.putEntry({ ...entry, isPending: false });
  } else if (serverEntry) {
    table.putEntry(serverEntry);
  } else {
    table.removeEntry(entry);
  }
}

/** Applies the server's answer to each entry of `batch` that has not been edited since. */
export async function applyPushResults(
  database: LocalDatabase,
  batch: readonly Entry[],
  results: readonly PushResult[],
): Promise<void> {
  const table = database.entries;
  const resultsByIndex = new Map(results.map((result) => [result.index, result]));
  const notices = batch.flatMap((entry, index) => {
    const result = resultsByIndex.get(index);
    return result && needsNotice(table, entry, result) ? [buildNotice(table, entry, result)] : [];
  });
  if (notices.length > 0) {
    // The notices are stored first, so that a kill cannot undo an edit without a report.
    addNotices(database.values, notices);
    await database.flushWrites();
  }
  batch.forEach((entry, index) => {
    if (isCurrentVersion(table, entry)) {
      settleEntry(table, entry, resultsByIndex.get(index));
    }
  });
  table.publishChanges();
}
