import { sumNumbers } from '../../common';
import { findHeaderLayout } from '../csv/csvTable';
import { MANIFEST_PATH } from '../exportFormat';
import { IMPORT_LIMITS, ImportError, type DateOrder } from '../importError';
import type { ImportFile } from '../importFile';
import { completeTask, type Task } from '../task';
import { decodeText } from './decodeText';
import { parseHabitBull, readHabitBullTable } from './habitBull';
import { LOOP_HABITS_FILE_NAME, parseLoop } from './loop';
import { LOOP_CHECKMARK_COLUMNS } from './loopCheckmarks';
import { LOOP_HABIT_COLUMNS } from './loopHabits';
import { parseMoonlap } from './moonlap';
import { findPath, isZip, openZipArchive } from './zipArchive';

/** The parts that mark an Excel workbook and an OpenDocument file, which are zips too. */
const SPREADSHEET_PATHS = ['xl/workbook.xml', 'content.xml'];

export interface ParseImportOptions {
  /** Applies when no date in the file shows whether its day or its month comes first. */
  dateOrder?: DateOrder;
}

function parseZip(bytes: Uint8Array, { dateOrder }: ParseImportOptions): Task<ImportFile> {
  const archive = openZipArchive(bytes);
  const manifestPath = findPath(archive, MANIFEST_PATH);
  if (manifestPath !== undefined) {
    return parseMoonlap(archive, manifestPath);
  }
  const habitsPath = findPath(archive, LOOP_HABITS_FILE_NAME);
  if (habitsPath !== undefined) {
    return parseLoop(archive, habitsPath, dateOrder);
  }
  const isSpreadsheet = SPREADSHEET_PATHS.some((path) => archive.paths.includes(path));
  throw new ImportError({ code: isSpreadsheet ? 'spreadsheetFile' : 'unsupportedFile' });
}

function parseCsv(bytes: Uint8Array, { dateOrder }: ParseImportOptions): Task<ImportFile> {
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ImportError({ code: 'emptyFile' });
  }
  const table = readHabitBullTable(text);
  if (table) {
    return parseHabitBull(table, dateOrder);
  }
  const { position, count, periodDays } = LOOP_HABIT_COLUMNS;
  const isFromLoop =
    findHeaderLayout(text, { position, count, periodDays }) ??
    findHeaderLayout(text, LOOP_CHECKMARK_COLUMNS);
  throw new ImportError({ code: isFromLoop ? 'partOfLoopExport' : 'unsupportedFile' });
}

function assertRecordCounts(file: ImportFile): void {
  const recordLists = file.source === 'moonlap' ? Object.values(file.records) : [file.habits];
  if (recordLists.every((records) => records.length === 0)) {
    throw new ImportError({ code: 'noRecords' });
  }
  if (file.habits.length > IMPORT_LIMITS.habitCount) {
    throw new ImportError({ code: 'tooManyHabits' });
  }
  if (sumNumbers(file.habits.map(({ checkIns }) => checkIns.length)) > IMPORT_LIMITS.checkInCount) {
    throw new ImportError({ code: 'tooManyCheckIns' });
  }
}

/** `parseHabitImport` as a task. */
export function* parseHabitImportInSteps(
  bytes: Uint8Array,
  options: ParseImportOptions = {},
): Task<ImportFile> {
  if (bytes.length > IMPORT_LIMITS.fileBytes) {
    throw new ImportError({ code: 'fileTooLarge' });
  }
  const file = yield* (isZip(bytes) ? parseZip : parseCsv)(bytes, options);
  assertRecordCounts(file);
  return file;
}

/**
 * Parses a Moonlap export, a Loop Habit Tracker export or a HabitBull CSV, which it tells apart by
 * their content. Throws `ImportError`.
 */
export function parseHabitImport(bytes: Uint8Array, options?: ParseImportOptions): ImportFile {
  return completeTask(parseHabitImportInSteps(bytes, options));
}
