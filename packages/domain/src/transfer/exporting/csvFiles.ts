import Papa from 'papaparse';
import { sortHabits } from '../../habits';
import type { RecordLists } from '../exportFormat';
import type { ExportFile } from './exportFile';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
/** Papa Parse's default pattern misses text with a line break, and the full-width signs. */
const FORMULA_PATTERN = /^[=+\-@\t\r＝＋－＠]/;
const LINE_END = '\r\n';
/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';

type Cell = string | number | boolean | null | undefined;

function formatLines(rows: Cell[][]): string {
  return Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, newline: LINE_END }) + LINE_END;
}

/** A column is a field of the row, or a name with a function that computes its cell. */
type Column<Row> = (keyof Row & string) | [name: string, getCell: (row: Row) => Cell];

function defineFile<Row>(name: string, rows: readonly Row[], columns: Column<Row>[]): ExportFile {
  const header = columns.map((column) => (typeof column === 'string' ? column : column[0]));
  const listCells = (row: Row): Cell[] =>
    columns.map((column) => (typeof column === 'string' ? (row[column] as Cell) : column[1](row)));
  return {
    path: `csv/${name}.csv`,
    rowCount: rows.length,
    formatRows(startIndex, endIndex) {
      const cells = rows.slice(startIndex, endIndex).map(listCells);
      return startIndex === 0
        ? BYTE_ORDER_MARK + formatLines([header, ...cells])
        : formatLines(cells);
    },
  };
}

function listHabitFiles(records: RecordLists): ExportFile[] {
  const habits = sortHabits(records.habits, records.habitOrders[0]);
  const namesById = new Map(habits.map(({ id, name }) => [id, name]));
  const habitName: Column<{ habitId: string }> = [
    'habitName',
    ({ habitId }) => namesById.get(habitId),
  ];
  const breaks = habits.flatMap(({ id, pauseDateRanges }) =>
    pauseDateRanges.map((pause) => ({ habitId: id, ...pause })),
  );
  const positions = habits.map(({ id }, index) => ({ habitId: id, position: index + 1 }));
  return [
    defineFile('habits', habits, [
      'name',
      'icon',
      'colour',
      'scheduleType',
      ['weekdays', ({ weekdays }) => weekdays.map((weekday) => WEEKDAY_NAMES[weekday]).join(' ')],
      'intervalDays',
      'startDate',
      'endDate',
      'reminderTime',
      'sphere',
      'archived',
      'createdAt',
      'id',
    ]),
    defineFile('checkIns', records.checkIns, [habitName, 'date', 'backdated', 'habitId']),
    defineFile('checkInNotes', records.checkInNotes, [habitName, 'date', 'text', 'habitId']),
    defineFile('breaks', breaks, [habitName, 'startDate', 'endDate', 'habitId']),
    defineFile('habitOrders', positions, ['position', habitName, 'habitId']),
  ];
}

function listSprintFiles(records: RecordLists): ExportFile[] {
  const sprintId: Column<{ id: string }> = ['sprintId', ({ id }) => id];
  return [
    defineFile('sprints', records.sprints, [
      'startDate',
      'status',
      'planDrive',
      'planFoundation',
      'planJoy',
      'reward',
      'penalty',
      'endedAt',
      'id',
    ]),
    defineFile('energyLogs', records.energyLogs, ['date', 'sphere', 'minutes', 'sprintId']),
    defineFile('reflections', records.reflections, ['done', 'notDone', 'why', 'change', sprintId]),
    defineFile('reflectionExports', records.reflectionExports, ['pdfCreatedAt', sprintId]),
  ];
}

function listWellbeingFiles(records: RecordLists): ExportFile[] {
  return [
    defineFile('waterDays', records.waterDays, ['date', 'glasses', 'goal']),
    defineFile('waterSettings', records.waterSettings, [
      'goal',
      'remindersEnabled',
      'intervalHours',
      'quietStart',
      'quietEnd',
    ]),
    defineFile('weightEntries', records.weightEntries, ['date', 'kg']),
    defineFile('nutritionTargets', records.nutritionTargets, [
      'sex',
      'age',
      'heightCm',
      'weightKg',
      'activity',
      'goal',
      'kcal',
      'proteinG',
      'fatG',
      'carbsG',
    ]),
    defineFile('foodEntries', records.foodEntries, [
      'date',
      'name',
      'weightGrams',
      'kcal',
      'protein',
      'fat',
      'carbs',
      'source',
    ]),
  ];
}

/** Returns a file for each kind of record, including those without rows. */
export function listCsvFiles(records: RecordLists): ExportFile[] {
  return [
    ...listHabitFiles(records),
    ...listSprintFiles(records),
    ...listWellbeingFiles(records),
    defineFile('themeChoices', records.themeChoices, ['themeId']),
  ];
}
