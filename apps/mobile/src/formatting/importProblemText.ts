import {
  BYTES_PER_MEGABYTE,
  IMPORT_LIMITS,
  type ImportProblem,
  type SourceLocation,
} from '@moonlap/domain';
import type { Formatter } from './formatter';

const SUPPORTED_FILES = 'a zip from Moonlap or Loop Habit Tracker, or a CSV from HabitBull';
const SAVE_AS_CSV = 'save it as “CSV UTF-8”';

/** Returns "Line 4 of Habits.csv", "Line 4", "Habits.csv" or "This file". */
function describeLocation({ path, line }: SourceLocation): string {
  if (line === undefined) {
    return path ?? 'This file';
  }
  return path === undefined ? `Line ${line}` : `Line ${line} of ${path}`;
}

/** Names the cause and its location, and says what to do about it. */
export function describeImportProblem(problem: ImportProblem, { formatNumber }: Formatter): string {
  const location = describeLocation(problem);
  switch (problem.code) {
    case 'emptyFile':
      return 'This file is empty. Try exporting it again.';
    case 'noRecords':
      return 'There are no habits in this file. Check that you chose the right export.';
    case 'unsupportedFile':
      return `This isn’t a kind of file that Moonlap can read. Choose ${SUPPORTED_FILES}.`;
    case 'spreadsheetFile':
      return `This is an office document. Open it in your spreadsheet app and ${SAVE_AS_CSV}.`;
    case 'partOfLoopExport':
      return 'This looks like one file out of a Loop export. Choose the whole zip instead.';
    case 'notUtf8':
      return problem.path === undefined
        ? `This is neither a zip nor UTF-8 text. Choose ${SUPPORTED_FILES}. If it came from a spreadsheet, ${SAVE_AS_CSV}.`
        : `${location} isn’t UTF-8 text. If it came from a spreadsheet, ${SAVE_AS_CSV}.`;
    case 'fileTooLarge':
      return `This file is larger than ${IMPORT_LIMITS.fileBytes / BYTES_PER_MEGABYTE} MB, the most that Moonlap can import.`;
    case 'unpackedTooLarge':
      return `This zip holds more than ${IMPORT_LIMITS.unpackedBytes / BYTES_PER_MEGABYTE} MB once unpacked, the most that Moonlap can import.`;
    case 'tooManyHabits':
      return `This file has more than ${formatNumber(IMPORT_LIMITS.habitCount)} habits, the most that an account can hold.`;
    case 'tooManyCheckIns':
      return `This file has more than ${formatNumber(IMPORT_LIMITS.checkInCount)} check-ins, the most that an account can hold.`;
    case 'damagedArchive':
      return 'This zip is damaged or has a password. Try exporting or downloading it again.';
    case 'newerFormat':
      return 'This export was made by a newer version of Moonlap. Update the app, then try again.';
    case 'missingFile':
      return `${location} is missing from this zip. Use the export as Moonlap made it.`;
    case 'invalidJson':
      return `${location} is damaged. Use the export as Moonlap made it.`;
    case 'invalidRecord':
      return problem.field === null
        ? `Entry ${problem.recordNumber} of ${location} isn’t valid. Correct it or remove it.`
        : `Entry ${problem.recordNumber} of ${location} has no valid “${problem.field}”. Correct it or remove the entry.`;
    case 'duplicateRecord':
      return `Entry ${problem.recordNumber} of ${location} has the same id as an earlier one. Remove one of them.`;
    case 'missingColumn':
      return `${location} has no “${problem.column}” column. Try exporting it again.`;
    case 'unbalancedQuotes':
      return `${location} has a quotation mark without its partner. Correct it and try again.`;
    case 'extraCells':
      return `${location} has more cells than there are columns. Put text that holds a comma in quotation marks.`;
    case 'emptyCell':
      return `${location} has nothing under “${problem.column}”. Fill it in or remove the line.`;
    case 'invalidCell':
      return `${location} has “${problem.value}” under “${problem.column}”, which Moonlap can’t use. Correct it or remove the line.`;
    case 'invalidDate':
      return `${location} has “${problem.value}” where a date should be. Write it like 2026-03-25.`;
    case 'mixedDateOrder':
      return `${location} has “${problem.value}”, with day and month the other way round from earlier dates. Write them all like 2026-03-25.`;
    case 'ambiguousDate':
      return `${location} has “${problem.value}”, and nothing in the file shows whether the day or the month comes first.`;
  }
}
