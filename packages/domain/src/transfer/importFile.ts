import type { LocalDate } from '../common';
import type { RecordLists } from './exportFormat';

export interface ImportedCheckIn {
  date: LocalDate;
  note: string | null;
}

export interface ImportedHabit {
  name: string;
  /** Oldest first, one for each date. */
  checkIns: ImportedCheckIn[];
}

/** `count` times in `periodDays` days. */
export interface Frequency {
  count: number;
  periodDays: number;
}

/** A habit of another app, before it is fitted to Moonlap's limits and schedules. */
export interface ExternalHabit extends ImportedHabit {
  colour: string | null;
  isArchived: boolean;
  hasDescription: boolean;
  frequency: Frequency;
  /** Notes on days without a check-in. */
  otherNotes: { date: LocalDate; note: string }[];
  skippedDates: LocalDate[];
  /** Days on which the frequency was already met. They do not break a streak. */
  restDates: LocalDate[];
  /** Null for a yes-or-no habit. */
  amounts: { hasTarget: boolean; missedTargetCount: number } | null;
}

export interface ExternalFile {
  source: 'loop' | 'habitBull';
  habits: ExternalHabit[];
}

export interface MoonlapFile {
  source: 'moonlap';
  habits: ImportedHabit[];
  records: RecordLists;
}

export type ImportFile = ExternalFile | MoonlapFile;
export type ImportSource = ImportFile['source'];
