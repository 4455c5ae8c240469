import type { Habit } from '@moonlap/api-client';
import { addDays, type LocalDate } from '../common';
import { mergePauses } from './pauses';
import type { ReadOnlyHabits } from './planLimits';

/**
 * Returns the read-only habits with their read-only days recorded as a pause. Save them when
 * premium resumes: the lapse is then forgotten, and those days would otherwise count as missed.
 */
export function pauseReadOnlyDays(
  habits: readonly Habit[],
  readOnly: ReadOnlyHabits,
  checkInDatesByHabitId: ReadonlyMap<string, ReadonlySet<LocalDate>>,
  today: LocalDate,
): Habit[] {
  const endDate = addDays(today, -1);
  return habits
    .filter((habit) => readOnly.habitIds.has(habit.id))
    .flatMap((habit) => {
      // A check-in on or after sinceDate shows that the habit was still writable on that day.
      const lastWritableDate = [...(checkInDatesByHabitId.get(habit.id) ?? [])].reduce(
        (latest, date) => (date > latest ? date : latest),
        addDays(readOnly.sinceDate, -1),
      );
      if (lastWritableDate >= endDate) {
        return [];
      }
      const pause = { startDate: addDays(lastWritableDate, 1), endDate };
      return [{ ...habit, pauseDateRanges: mergePauses([...habit.pauseDateRanges, pause]) }];
    });
}
