import { createDateConverter } from '../csv/csvDates';
import { IMPORT_LIMITS, ImportError, type DateOrder } from '../importError';
import type { ExternalFile } from '../importFile';
import { mapSubtasks, runSubtask, type Task } from '../task';
import { buildLoopHabit, readCheckmarksTable, type CheckmarksTable } from './loopCheckmarks';
import { parseLoopHabits } from './loopHabits';
import { getDirectory, type ZipArchive } from './zipArchive';

export const LOOP_HABITS_FILE_NAME = 'Habits.csv';

/** Only the number identifies the habit: Loop strips non-Latin letters from the name after it. */
const CHECKMARKS_PATH_PATTERN = /^(\d+)[^/]*\/Checkmarks\.csv$/i;

function getCheckmarksPaths(archive: ZipArchive, directory: string): Map<number, string> {
  const pathsByPosition = new Map<number, string>();
  for (const path of archive.paths.filter((candidate) => candidate.startsWith(directory))) {
    const match = CHECKMARKS_PATH_PATTERN.exec(path.slice(directory.length));
    if (match) {
      pathsByPosition.set(Number(match[1]), path);
    }
  }
  return pathsByPosition;
}

export function* parseLoop(
  archive: ZipArchive,
  habitsPath: string,
  dateOrder?: DateOrder,
): Task<ExternalFile> {
  const loopHabits = parseLoopHabits(archive.readText(habitsPath), habitsPath);
  if (loopHabits.length > IMPORT_LIMITS.habitCount) {
    throw new ImportError({ code: 'tooManyHabits' });
  }

  const pathsByPosition = getCheckmarksPaths(archive, getDirectory(habitsPath));
  const tables: CheckmarksTable[] = [];
  for (const { position } of loopHabits) {
    yield (0.5 * tables.length) / loopHabits.length;
    const path = pathsByPosition.get(position);
    tables.push(readCheckmarksTable(path === undefined ? '' : archive.readText(path), path));
  }

  const convertDate = yield* runSubtask(createDateConverter(tables, dateOrder), 0.5, 0.6);
  const buildHabits = mapSubtasks(loopHabits, (habit, index) =>
    buildLoopHabit(habit, tables[index]!, convertDate),
  );
  return { source: 'loop', habits: yield* runSubtask(buildHabits, 0.6, 1) };
}
