import type { CollectionName, RecordOf, Sprint } from '@moonlap/api-client';
import { getCurrentSprint, isSprintRunning } from '../../sprints';
import type { RecordLists } from '../exportFormat';
import { getUsableHabitId } from './habitIds';
import {
  listCountedAdaptation,
  type Adaptation,
  type ImportAccount,
  type ImportContext,
} from './importPlan';

export interface OtherRecordsPlan {
  records: Omit<RecordLists, 'habits' | 'checkIns' | 'checkInNotes'>;
  adaptations: Adaptation[];
}

function countHabitOrphans({ habits, checkIns, checkInNotes }: RecordLists): number {
  const habitIds = new Set(habits.map(({ id }) => id));
  return [...checkIns, ...checkInNotes].filter(({ habitId }) => !habitIds.has(habitId)).length;
}

/** Selects the records of a Moonlap export, other than habits and their history, to add. */
export function planOtherRecords(
  fileRecords: RecordLists,
  account: ImportAccount,
  { today, now }: ImportContext,
): OtherRecordsPlan {
  const counts = { kept: 0, future: 0, orphans: countHabitOrphans(fileRecords) };

  function selectNewRecords<Name extends CollectionName>(
    collection: Name,
    hasParent: (record: RecordOf<Name>) => boolean = () => true,
  ): RecordOf<Name>[] {
    const newRecords: RecordOf<Name>[] = [];
    for (const record of fileRecords[collection]) {
      const { id, date = today }: { id: string; date?: string } = record;
      if (account.hasRecord(collection, id) || account.isDeleted(collection, id)) {
        counts.kept += 1;
      } else if (!hasParent(record)) {
        counts.orphans += 1;
      } else if (date > today) {
        counts.future += 1;
      } else {
        newRecords.push(record);
      }
    }
    return newRecords;
  }

  const newSprints = selectNewRecords('sprints');
  const runningSprint = getCurrentSprint(account.sprints) ?? getCurrentSprint(newSprints);
  const isSuperseded = (sprint: Sprint): boolean =>
    isSprintRunning(sprint) && sprint !== runningSprint;
  const sprintIds = new Set([...account.sprints, ...newSprints].map(({ id }) => id));

  const records: OtherRecordsPlan['records'] = {
    habitOrders: selectNewRecords('habitOrders').map((order) => ({
      ...order,
      habitIds: order.habitIds.map((id) => getUsableHabitId(id, account)),
    })),
    sprints: newSprints.map((sprint) =>
      isSuperseded(sprint)
        ? { ...sprint, status: 'superseded', endedAt: now.toISOString() }
        : sprint,
    ),
    energyLogs: selectNewRecords('energyLogs', ({ sprintId }) => sprintIds.has(sprintId)),
    reflections: selectNewRecords('reflections', ({ id }) => sprintIds.has(id)),
    reflectionExports: selectNewRecords('reflectionExports', ({ id }) => sprintIds.has(id)),
    waterDays: selectNewRecords('waterDays'),
    waterSettings: selectNewRecords('waterSettings'),
    weightEntries: selectNewRecords('weightEntries'),
    nutritionTargets: selectNewRecords('nutritionTargets'),
    foodEntries: selectNewRecords('foodEntries'),
    themeChoices: selectNewRecords('themeChoices'),
  };

  const adaptations = [
    ...listCountedAdaptation('existingRecordsKept', counts.kept),
    ...listCountedAdaptation('orphansDropped', counts.orphans),
    ...listCountedAdaptation('futureDatesDropped', counts.future),
  ];
  if (newSprints.some(isSuperseded)) {
    adaptations.unshift({ code: 'sprintSuperseded' });
  }
  return { records, adaptations };
}
