import type { RecordChange } from '@moonlap/api-client';
import { EMPTY_RECORD_LISTS, EXPORTED_COLLECTIONS, type RecordLists } from '../exportFormat';
import type { ExternalFile, ImportFile } from '../importFile';
import type { Task } from '../task';
import type { Adaptation, ImportAccount, ImportContext, ImportPlan } from './importPlan';
import { planHabits } from './planHabits';
import { planOtherRecords } from './planOtherRecords';

function listExternalAdaptations({ source, habits }: ExternalFile): Adaptation[] {
  const adaptations: Adaptation[] = [];
  if (source === 'habitBull') {
    adaptations.push({ code: 'schedulesMissing' });
  }
  if (habits.some(({ hasDescription }) => hasDescription)) {
    adaptations.push({ code: 'descriptionsDropped' });
  }
  return adaptations;
}

/** A record with a future `updatedAt` would beat the edits that other devices make until then. */
function listChanges(records: RecordLists, now: Date): RecordChange[] {
  const updatedAt = now.toISOString();
  return EXPORTED_COLLECTIONS.flatMap((collection) =>
    records[collection].map((record) => ({
      collection,
      record: record.updatedAt > updatedAt ? { ...record, updatedAt } : record,
    })),
  ) as RecordChange[];
}

/**
 * Decides what importing `file` adds to `account`, and what it adapts. The plan replaces no record
 * and restores no deleted one, except that a deleted habit arrives again under a new id.
 */
export function* planImport(
  file: ImportFile,
  account: ImportAccount,
  context: ImportContext,
): Task<ImportPlan> {
  const habits = yield* planHabits(file, account, context);
  const newHabits = habits.filter(({ status }) => status === 'new').map(({ habit }) => habit);
  const others =
    file.source === 'moonlap'
      ? planOtherRecords(file.records, account, context)
      : { records: {}, adaptations: newHabits.length > 0 ? listExternalAdaptations(file) : [] };
  yield 1;

  const records: RecordLists = {
    ...EMPTY_RECORD_LISTS,
    ...others.records,
    habits: newHabits,
    checkIns: habits.flatMap(({ checkIns }) => checkIns),
    checkInNotes: habits.flatMap(({ notes }) => notes),
  };
  const counts = EXPORTED_COLLECTIONS.map((name) => [name, records[name].length]);
  return {
    source: file.source,
    habits,
    adaptations: others.adaptations,
    changes: listChanges(records, context.now),
    counts: Object.fromEntries(counts) as ImportPlan['counts'],
  };
}
