import { getDateOfEpochDay, type EpochDay, type LocalDate } from '../common';

const datesByEpochDay = new Map<EpochDay, LocalDate>();

/**
 * `getDateOfEpochDay`, memoised. Streaks and statistics look up the same days for every habit, and
 * formatting a date costs far more than the lookup that follows it.
 */
export function getCachedDate(epochDay: EpochDay): LocalDate {
  let date = datesByEpochDay.get(epochDay);
  if (date === undefined) {
    date = getDateOfEpochDay(epochDay);
    datesByEpochDay.set(epochDay, date);
  }
  return date;
}
