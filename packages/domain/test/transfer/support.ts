import { strFromU8, unzipSync } from 'fflate';
import { getLocalInstant } from '../../src/common';
import {
  buildExport,
  buildRecordLists,
  completeTask,
  ImportError,
  parseHabitImport,
  planImport,
  type ImportPlan,
  type RecordLists,
} from '../../src/transfer';

export const TODAY = '2027-01-13';
export const NOW = getLocalInstant(TODAY);

export interface AccountSeed extends Partial<RecordLists> {
  isPremium?: boolean;
  deletedIds?: string[];
  unfinishedHabitIds?: string[];
}

/** Returns the problem for which `bytes` is refused, or null when it is accepted. */
export function getProblem(bytes: Uint8Array) {
  try {
    parseHabitImport(bytes);
    return null;
  } catch (error) {
    if (error instanceof ImportError) {
      return error.problem;
    }
    throw error;
  }
}

export function listCheckInDates(bytes: Uint8Array) {
  return parseHabitImport(bytes).habits[0].checkIns.map(({ date }) => date);
}

/** Plans an import into an account that is premium and empty unless `seed` says otherwise. */
export function planFile(bytes: Uint8Array, seed: AccountSeed = {}) {
  const { isPremium = true, deletedIds = [], unfinishedHabitIds = [] } = seed;
  const records = buildRecordLists((collection) => seed[collection] ?? []);
  const account = {
    habits: records.habits,
    sprints: records.sprints,
    unfinishedHabitIds,
    hasRecord: (collection, id) => records[collection].some((record) => record.id === id),
    isDeleted: (_collection, id) => deletedIds.includes(id),
  };
  const context = {
    isPremium,
    today: TODAY,
    now: NOW,
    freeChallengesUntil: '2026-12-01',
    defaultColours: ['#6C63FF'],
  };
  return completeTask(planImport(parseHabitImport(bytes), account, context));
}

export function getAddedRecords({ changes }: ImportPlan) {
  return buildRecordLists((name) =>
    changes.filter(({ collection }) => collection === name).map(({ record }) => record),
  );
}

export function exportRecords(records: Partial<RecordLists>) {
  const recordLists = buildRecordLists((collection) => records[collection] ?? []);
  return completeTask(buildExport(recordLists, NOW));
}

export function unzipTexts(bytes: Uint8Array) {
  const entries = Object.entries(unzipSync(bytes));
  return Object.fromEntries(entries.map(([path, content]) => [path, strFromU8(content)]));
}
