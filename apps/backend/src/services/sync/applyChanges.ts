import type { Change, ChangeResult } from '../../validators/sync.validator.js';
import type { SentChange } from './parseChange.js';
import { resolveChange } from './resolveChange.js';
import { countAdmissibleRows, deleteChildRows, findRows, saveRows } from './rowRepository.js';
import type { Collection, Resolution, Row, SyncContext } from './types.js';

const INVALID_CHANGE: Resolution = { result: { outcome: 'rejected', code: 'invalid_change' } };

function getParentId({ parent }: Collection, { id, parsed }: SentChange): string | undefined {
  return parent?.getId(id, parsed?.record ?? null);
}

/** Returns the stored rows that `changes` name, and those of their parents, by id. */
async function loadRows(
  context: SyncContext,
  collection: Collection,
  changes: SentChange[],
): Promise<{ rows: Map<string, Row>; parentRows: Map<string | undefined, Row> }> {
  const ids = changes.map(({ id }) => id);
  const parentIds = changes.flatMap((change) => getParentId(collection, change) ?? []);
  const found = await findRows(context, collection, [...new Set(ids)], [...new Set(parentIds)]);
  return {
    rows: new Map(found.rows.map((row) => [row.id, row])),
    parentRows: new Map(found.parentRows.map((row) => [row.id, row])),
  };
}

/** Returns the groups of changes that are judged against the same state and saved together. */
function splitIntoSteps({ getSortKey }: Collection, changes: SentChange[]): SentChange[][] {
  if (!getSortKey) {
    return [changes];
  }
  const getKey = ({ parsed }: SentChange): string =>
    parsed?.record ? getSortKey(parsed.record) : '';
  return changes
    .toSorted((left, right) => getKey(left).localeCompare(getKey(right)))
    .map((change) => [change]);
}

function convertToChange({ name }: Collection, { id, updatedAt, record }: Row): Change {
  const body = record ? { record } : { tombstone: { id, updatedAt } };
  return { collection: name, ...body } as Change;
}

async function writeRows(context: SyncContext, collection: Collection, rows: Row[]): Promise<void> {
  await saveRows(context, collection, rows);
  if (collection.isDeletionFinal) {
    for (const { id } of rows.filter(({ record }) => record === null)) {
      await deleteChildRows(context, collection, id);
    }
  }
}

/** Applies the changes of one collection. Returns a result for each that was not stored as sent. */
export async function applyChanges(
  context: SyncContext,
  collection: Collection,
  changes: SentChange[],
): Promise<ChangeResult[]> {
  const { rows, parentRows } = await loadRows(context, collection, changes);
  const newRowCount = new Set(changes.map(({ id }) => id)).size - rows.size;
  const maxRowCount = rows.size + (await countAdmissibleRows(context, collection, newRowCount));
  const reports: { id: string; result: ChangeResult }[] = [];

  for (const step of splitIntoSteps(collection, changes)) {
    const hasRecord = step.some(({ parsed }) => parsed?.record);
    const rule = hasRecord ? await collection.loadRule?.(context) : undefined;
    const changedRows = new Map<string, Row>();

    for (const change of step) {
      const { id, index, parsed, isNormalised } = change;
      const { row, result } = parsed
        ? resolveChange({
            collection,
            change: parsed,
            stored: rows.get(id),
            parent: parentRows.get(getParentId(collection, change)),
            rule,
            isQuotaReached: rows.size >= maxRowCount,
            now: context.now,
          })
        : INVALID_CHANGE;
      if (row) {
        rows.set(id, row);
        changedRows.set(id, row);
      }
      if (result || isNormalised) {
        reports.push({ id, result: { index, outcome: 'adjusted', ...result } });
      }
    }
    await writeRows(context, collection, [...changedRows.values()]);
  }

  return reports.map(({ id, result }) => {
    const row = rows.get(id);
    return { ...result, stored: row && convertToChange(collection, row) };
  });
}
