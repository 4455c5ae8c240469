import type { LocalDate } from '@moonlap/domain';

export type CheckInDates = ReadonlySet<LocalDate>;
export type CheckInDatesByHabit = ReadonlyMap<string, CheckInDates>;

const NO_DATES: CheckInDates = new Set();

/** The checked dates of each habit. A returned snapshot keeps its identity until its dates change. */
export class CheckInDateIndex {
  private readonly datesByHabitId = new Map<string, Set<LocalDate>>();
  /** Sets that callers hold, which are therefore copied before the next change. */
  private readonly sharedSets = new WeakSet<CheckInDates>();
  private allDatesSnapshot: CheckInDatesByHabit | null = null;

  setChecked(habitId: string, date: LocalDate, isChecked: boolean): void {
    let dates = this.datesByHabitId.get(habitId);
    if ((dates?.has(date) ?? false) === isChecked) {
      return;
    }
    if (!dates || this.sharedSets.has(dates)) {
      dates = new Set(dates);
      this.datesByHabitId.set(habitId, dates);
    }
    if (isChecked) {
      dates.add(date);
    } else {
      dates.delete(date);
    }
    if (dates.size === 0) {
      this.datesByHabitId.delete(habitId);
    }
    this.allDatesSnapshot = null;
  }

  getDates(habitId: string): CheckInDates {
    const dates = this.datesByHabitId.get(habitId) ?? NO_DATES;
    this.sharedSets.add(dates);
    return dates;
  }

  getAllDates(): CheckInDatesByHabit {
    this.allDatesSnapshot ??= new Map(
      Array.from(this.datesByHabitId.keys(), (habitId) => [habitId, this.getDates(habitId)]),
    );
    return this.allDatesSnapshot;
  }
}
