import {
  buildExport,
  buildRecordLists,
  planImport,
  splitIntoChunks,
  type ImportAccount,
  type ImportContext,
  type ImportFile,
  type ImportPlan,
} from '@moonlap/domain';
import { z } from 'zod';
import type { Account } from '../../session/account';
import { defineLocalValue } from '../../store/localValueStore';
import { runTask, yieldToUi, type TaskOptions } from './runTask';

const WRITE_BATCH_SIZE = 1000;

/** The habits whose imported history is not stored in full. Importing again adds the rest. */
const UNFINISHED_HABIT_IDS = defineLocalValue({
  key: 'unfinishedImportHabitIds',
  schema: z.array(z.string()),
  defaultValue: [],
});

export async function exportAccount(
  { records }: Account,
  now: Date,
  options?: TaskOptions,
): Promise<Uint8Array> {
  await records.loadHistory();
  return runTask(buildExport(buildRecordLists(records.getRecords), now), options);
}

/** Writes nothing. */
export async function planAccountImport(
  { records, database }: Account,
  file: ImportFile,
  context: ImportContext,
  options?: TaskOptions,
): Promise<ImportPlan> {
  await records.loadHistory();
  const importAccount: ImportAccount = {
    habits: records.getRecords('habits'),
    sprints: records.getRecords('sprints'),
    unfinishedHabitIds: database.values.getValue(UNFINISHED_HABIT_IDS),
    hasRecord: (collection, id) => records.getRecord(collection, id) !== undefined,
    isDeleted: records.isDeleted,
  };
  return runTask(planImport(file, importAccount, context), options);
}

/** Resolves when every record of `plan` is stored on the device. Rejects with `StorageError`. */
export async function writeImport(
  { records, database: { values } }: Account,
  plan: ImportPlan,
  { onProgress, signal }: TaskOptions = {},
): Promise<void> {
  const habitIds = new Set(plan.habits.map(({ habit }) => habit.id));
  const otherIds = values.getValue(UNFINISHED_HABIT_IDS).filter((id) => !habitIds.has(id));
  const writtenHabits = plan.habits.filter(({ status }) => status !== 'existing');
  values.setValue(UNFINISHED_HABIT_IDS, [
    ...otherIds,
    ...writtenHabits.map(({ habit }) => habit.id),
  ]);
  await records.flushWrites();

  const batches = splitIntoChunks(plan.changes, WRITE_BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    await yieldToUi(signal);
    records.addMissingRecords(batch);
    await records.flushWrites();
    onProgress?.((index + 1) / batches.length);
  }

  values.setValue(UNFINISHED_HABIT_IDS, otherIds);
  await records.flushWrites();
}
