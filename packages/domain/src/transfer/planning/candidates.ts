import type { CheckIn, Habit } from '@moonlap/api-client';
import type { LocalDate } from '../../common';
import { archiveHabit, restoreHabit, sortHabits } from '../../habits';
import { groupByHabitId } from '../exportFormat';
import type { ExternalFile, MoonlapFile } from '../importFile';
import { convertExternalHabit } from './externalHabit';
import { deriveUuid } from './habitIds';
import type { HabitCandidate, ImportContext } from './importPlan';

export function getDateSet(checkIns: readonly CheckIn[]): Set<LocalDate> {
  return new Set(checkIns.map(({ date }) => date));
}

/** Yields the habits in the order of the file. An id follows from the app and the name. */
export function* iterateExternalCandidates(
  { source, habits }: ExternalFile,
  { today, now, defaultColours }: ImportContext,
): Generator<HabitCandidate> {
  const countsByName = new Map<string, number>();
  for (const [index, habit] of habits.entries()) {
    const occurrence = (countsByName.get(habit.name) ?? 0) + 1;
    countsByName.set(habit.name, occurrence);
    yield convertExternalHabit(habit, {
      id: deriveUuid(`${source}:${occurrence}:${habit.name}`),
      defaultColour: defaultColours[index % defaultColours.length]!,
      // Habits are listed by creation time, so one millisecond between them keeps their order.
      createdAt: new Date(now.getTime() - habits.length + index).toISOString(),
      today,
    });
  }
}

/** An edited file may have changed `archived` without the open pause that belongs to it. */
function alignArchivePause(habit: Habit, checkIns: readonly CheckIn[], today: LocalDate): Habit {
  const hasOpenPause = habit.pauseDateRanges.some(({ endDate }) => endDate === null);
  if (habit.archived === hasOpenPause) {
    return habit;
  }
  return habit.archived
    ? archiveHabit({ ...habit, archived: false }, getDateSet(checkIns), today)
    : restoreHabit({ ...habit, archived: true }, today);
}

/** Yields the habits in the order in which the user arranged them. */
export function* iterateMoonlapCandidates(
  { records }: MoonlapFile,
  { today }: ImportContext,
): Generator<HabitCandidate> {
  const checkInsByHabitId = groupByHabitId(records.checkIns);
  const notesByHabitId = groupByHabitId(records.checkInNotes);
  for (const habit of sortHabits(records.habits, records.habitOrders[0])) {
    const checkIns = checkInsByHabitId.get(habit.id) ?? [];
    const notes = notesByHabitId.get(habit.id) ?? [];
    yield { habit: alignArchivePause(habit, checkIns, today), checkIns, notes, adaptations: [] };
  }
}
