import type { Habit, Sprint } from '@moonlap/api-client';
import { COLLECTION_NAMES, COLLECTIONS } from '../store/collections';
import type { Entry } from '../store/entry';
import type { EntryTable } from '../store/entryTable';

const MAX_BATCH_CHANGE_COUNT = 500;
/** In UTF-16 code units, each at most 3 bytes in UTF-8, so a batch stays below 1 MB. */
const MAX_BATCH_LENGTH = 250_000;

const PARENT_COLLECTIONS = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].isParent);
const OTHER_COLLECTIONS = COLLECTION_NAMES.filter((name) => !COLLECTIONS[name].isParent);

/** Returns true for a habit or sprint that counts towards a limit of the server. */
function isActiveParent({ record }: Entry): boolean {
  const parent = record as Habit | Sprint | null;
  if (!parent) {
    return false;
  }
  return 'archived' in parent
    ? !parent.archived
    : parent.status === 'action' || parent.status === 'reflection';
}

function getCreationTime({ record }: Entry): number {
  return Date.parse((record as Habit | Sprint).createdAt);
}

/**
 * The server orders changes within a batch only. So that the order holds across batches too,
 * archives, deletions and endings come first, then active parents by age, then everything else.
 */
function* iteratePendingEntries(table: EntryTable): Generator<Entry> {
  const parents = PARENT_COLLECTIONS.flatMap((name) => [...table.getPendingEntries(name)]);
  yield* parents.filter((entry) => !isActiveParent(entry));
  yield* parents
    .filter(isActiveParent)
    .sort((first, second) => getCreationTime(first) - getCreationTime(second));
  for (const name of OTHER_COLLECTIONS) {
    yield* table.getPendingEntries(name);
  }
}

/** Returns the pending entries to push next, or none when nothing is pending. */
export function selectPushBatch(table: EntryTable): Entry[] {
  const batch: Entry[] = [];
  let batchLength = 0;
  for (const entry of iteratePendingEntries(table)) {
    batchLength += JSON.stringify(entry.record).length;
    const isFull = batch.length === MAX_BATCH_CHANGE_COUNT || batchLength > MAX_BATCH_LENGTH;
    if (isFull && batch.length > 0) {
      break;
    }
    batch.push(entry);
  }
  return batch;
}
