import { normaliseText, type LocalDate } from '../../common';
import type { ExternalHabit } from '../importFile';

/** When a file lists a date twice, the later status in this list applies. */
const DAY_STATUSES = ['missed', 'rest', 'skipped', 'done'] as const;

export type DayStatus = (typeof DAY_STATUSES)[number];

export interface HabitDayRow {
  date: LocalDate;
  status: DayStatus;
  note: string;
}

type HabitDays = Pick<ExternalHabit, 'checkIns' | 'otherNotes' | 'skippedDates' | 'restDates'>;

/** Returns `text` on one line, so that one name in two spellings is one habit. */
export function normaliseHabitName(text: string): string {
  return normaliseText(text).normalize('NFC').replace(/\s+/g, ' ');
}

function mergeRows(first: HabitDayRow, second: HabitDayRow): HabitDayRow {
  const isSecondPreferred =
    DAY_STATUSES.indexOf(second.status) > DAY_STATUSES.indexOf(first.status);
  const note = first.note.includes(second.note) ? first.note : `${first.note}\n${second.note}`;
  return { date: first.date, status: isSecondPreferred ? second.status : first.status, note };
}

/** Merges the rows of each date, and lists the dates by status, oldest first. */
export function collectHabitDays(rows: readonly HabitDayRow[]): HabitDays {
  const rowsByDate = new Map<LocalDate, HabitDayRow>();
  for (const row of rows) {
    const earlierRow = rowsByDate.get(row.date);
    rowsByDate.set(row.date, earlierRow ? mergeRows(earlierRow, row) : row);
  }

  const days: HabitDays = { checkIns: [], otherNotes: [], skippedDates: [], restDates: [] };
  for (const date of [...rowsByDate.keys()].sort()) {
    const row = rowsByDate.get(date)!;
    const note = (row.note && normaliseText(row.note)) || null;
    if (row.status === 'done') {
      days.checkIns.push({ date, note });
    } else if (note !== null) {
      days.otherNotes.push({ date, note });
    }
    if (row.status === 'skipped') {
      days.skippedDates.push(date);
    } else if (row.status === 'rest') {
      days.restDates.push(date);
    }
  }
  return days;
}
