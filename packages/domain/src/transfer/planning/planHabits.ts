import type { CheckIn, CheckInNote, Habit } from '@moonlap/api-client';
import type { LocalDate } from '../../common';
import {
  archiveHabit,
  FREE_HABIT_LIMIT,
  getCheckInId,
  isHabitActive,
  listLimitedHabits,
} from '../../habits';
import type { ImportFile } from '../importFile';
import type { Task } from '../task';
import { getDateSet, iterateExternalCandidates, iterateMoonlapCandidates } from './candidates';
import { getUsableHabitId } from './habitIds';
import {
  listCountedAdaptation,
  type HabitCandidate,
  type ImportAccount,
  type ImportContext,
  type PlannedHabit,
} from './importPlan';

type HabitDayRecord = CheckIn | CheckInNote;

function replaceHabitId(candidate: HabitCandidate, habitId: string): HabitCandidate {
  const moveRecord = <Item extends HabitDayRecord>(record: Item): Item => ({
    ...record,
    id: getCheckInId(habitId, record.date),
    habitId,
  });
  return {
    habit: { ...candidate.habit, id: habitId },
    checkIns: candidate.checkIns.map(moveRecord),
    notes: candidate.notes.map(moveRecord),
    adaptations: [{ code: 'deletedBefore' }, ...candidate.adaptations],
  };
}

function planNewHabit(candidate: HabitCandidate, today: LocalDate): PlannedHabit {
  const isPast = ({ date }: HabitDayRecord): boolean => date <= today;
  const checkIns = candidate.checkIns.filter(isPast);
  const notes = candidate.notes.filter(isPast);
  const futureCount =
    candidate.checkIns.length + candidate.notes.length - checkIns.length - notes.length;
  // The server accepts check-ins up to this date on any plan.
  const importedThroughDate = [...checkIns, ...notes].reduce<LocalDate | null>(
    (latest, { date }) => (latest === null || date > latest ? date : latest),
    null,
  );
  return {
    status: 'new',
    habit: { ...candidate.habit, importedThroughDate },
    checkIns,
    notes,
    adaptations: [
      ...candidate.adaptations,
      ...listCountedAdaptation('futureDatesDropped', futureCount),
    ],
  };
}

/** Adds history only to finish an interrupted import, so that a file is no way around backdating. */
function planExistingHabit(
  candidate: HabitCandidate,
  habit: Habit,
  account: ImportAccount,
): PlannedHabit {
  const isMissing = (collection: 'checkIns' | 'checkInNotes', id: string): boolean =>
    !account.hasRecord(collection, id) && !account.isDeleted(collection, id);
  const missingCheckIns = candidate.checkIns.filter(({ id }) => isMissing('checkIns', id));
  const missingNotes = candidate.notes.filter(({ id }) => isMissing('checkInNotes', id));

  const lastDate = account.unfinishedHabitIds.includes(habit.id) ? habit.importedThroughDate : null;
  const isAdded = ({ date }: HabitDayRecord): boolean => lastDate !== null && date <= lastDate;
  const checkIns = missingCheckIns.filter(isAdded);
  const notes = missingNotes.filter(isAdded);
  const addedCount = checkIns.length + notes.length;
  const droppedCount = missingCheckIns.length + missingNotes.length - addedCount;
  return {
    status: addedCount > 0 ? 'unfinished' : 'existing',
    habit,
    checkIns,
    notes,
    adaptations: listCountedAdaptation('historyDropped', droppedCount),
  };
}

/** An imported challenge habit takes a slot too: the server exempts only those that it created. */
function archiveBeyondLimit(
  plannedHabits: readonly PlannedHabit[],
  account: ImportAccount,
  context: ImportContext,
): PlannedHabit[] {
  const { isPremium, today } = context;
  const freeSlotCount = FREE_HABIT_LIMIT - listLimitedHabits(account.habits, context).length;
  const excessHabits = new Set(
    plannedHabits
      .filter(({ status, habit }) => !isPremium && status === 'new' && isHabitActive(habit, today))
      .slice(Math.max(0, freeSlotCount)),
  );
  return plannedHabits.map((planned) =>
    excessHabits.has(planned)
      ? {
          ...planned,
          habit: archiveHabit(planned.habit, getDateSet(planned.checkIns), today),
          adaptations: [{ code: 'archivedByLimit' }, ...planned.adaptations],
        }
      : planned,
  );
}

export function* planHabits(
  file: ImportFile,
  account: ImportAccount,
  context: ImportContext,
): Task<PlannedHabit[]> {
  const existingHabitsById = new Map(account.habits.map((habit) => [habit.id, habit]));
  const existingNames = new Set(account.habits.map(({ name }) => name.toLowerCase()));

  function planHabit(fileCandidate: HabitCandidate): PlannedHabit {
    const id = getUsableHabitId(fileCandidate.habit.id, account);
    const candidate =
      id === fileCandidate.habit.id ? fileCandidate : replaceHabitId(fileCandidate, id);
    const existingHabit = existingHabitsById.get(id);
    if (existingHabit) {
      return planExistingHabit(candidate, existingHabit, account);
    }
    const planned = planNewHabit(candidate, context.today);
    return existingNames.has(planned.habit.name.toLowerCase())
      ? { ...planned, adaptations: [{ code: 'nameInUse' }, ...planned.adaptations] }
      : planned;
  }

  const candidates =
    file.source === 'moonlap'
      ? iterateMoonlapCandidates(file, context)
      : iterateExternalCandidates(file, context);
  const plannedHabits: PlannedHabit[] = [];
  for (const candidate of candidates) {
    plannedHabits.push(planHabit(candidate));
    yield plannedHabits.length / file.habits.length;
  }
  return archiveBeyondLimit(plannedHabits, account, context);
}
