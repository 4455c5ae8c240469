import type { LocalDate } from '../common';

export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * BYTES_PER_MEGABYTE,
  unpackedBytes: 100 * BYTES_PER_MEGABYTE,
  /** The server's quotas for one account. */
  habitCount: 5000,
  checkInCount: 1_000_000,
} as const;

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface SourceLocation {
  /** The path inside a zip. Absent when the picked file itself is meant. */
  path?: string;
  /** 1-based. */
  line?: number;
}

export type ImportProblem = SourceLocation &
  (
    | { code: 'emptyFile' | 'unsupportedFile' | 'spreadsheetFile' | 'partOfLoopExport' }
    | { code: 'fileTooLarge' | 'unpackedTooLarge' | 'tooManyHabits' | 'tooManyCheckIns' }
    | { code: 'damagedArchive' | 'missingFile' | 'notUtf8' | 'invalidJson' | 'newerFormat' }
    | { code: 'noRecords' | 'unbalancedQuotes' | 'extraCells' }
    | { code: 'missingColumn' | 'emptyCell'; column: string }
    | { code: 'invalidCell'; column: string; value: string }
    | { code: 'invalidDate' | 'mixedDateOrder'; value: string }
    | { code: 'ambiguousDate'; value: string; readings: Record<DateOrder, LocalDate> }
    | { code: 'invalidRecord'; recordNumber: number; field: string | null }
    | { code: 'duplicateRecord'; recordNumber: number }
  );

/** A file that cannot be imported. `problem` names the cause and its location. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem) {
    super(`The file cannot be imported: ${JSON.stringify(problem)}`);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
