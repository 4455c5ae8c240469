import { createDateConverter } from '../csv/csvDates';
import { CsvTable, findHeaderLayout } from '../csv/csvTable';
import type { DateOrder } from '../importError';
import type { ExternalFile, ExternalHabit } from '../importFile';
import { mapInSteps, runSubtask, type Task } from '../task';
import { collectHabitDays, normaliseHabitName, type HabitDayRow } from './habitDays';

const COLUMNS = {
  name: ['HabitName'],
  description: ['HabitDescription'],
  date: ['CalendarDate'],
  value: ['Value'],
  note: ['CommentText'],
};

type HabitBullTable = CsvTable<keyof typeof COLUMNS>;

interface HabitRows {
  rows: HabitDayRow[];
  hasDescription: boolean;
  hasAmounts: boolean;
}

/** Returns null when `text` has no HabitBull header. */
export function readHabitBullTable(text: string): HabitBullTable | null {
  const layout = findHeaderLayout(text, COLUMNS);
  return layout && new CsvTable(text, layout, COLUMNS);
}

function buildHabit(name: string, { rows, hasDescription, hasAmounts }: HabitRows): ExternalHabit {
  return {
    name,
    ...collectHabitDays(rows),
    colour: null,
    isArchived: false,
    hasDescription,
    frequency: { count: 1, periodDays: 1 },
    amounts: hasAmounts ? { hasTarget: false, missedTargetCount: 0 } : null,
  };
}

/** The file holds no targets, so every positive value is a check-in. */
export function* parseHabitBull(table: HabitBullTable, dateOrder?: DateOrder): Task<ExternalFile> {
  table.assertColumns('name', 'date', 'value');
  const convertDate = yield* runSubtask(createDateConverter([table], dateOrder), 0, 0.2);

  const rowsByName = new Map<string, HabitRows>();
  function addRow(rowIndex: number): void {
    const name =
      normaliseHabitName(table.getText(rowIndex, 'name')) || table.rejectCell(rowIndex, 'name');
    const value = table.getText(rowIndex, 'value') === '' ? 0 : table.getNumber(rowIndex, 'value');
    const habit = rowsByName.get(name) ?? { rows: [], hasDescription: false, hasAmounts: false };
    rowsByName.set(name, habit);
    habit.hasDescription ||= table.getText(rowIndex, 'description') !== '';
    habit.hasAmounts ||= value > 0 && value !== 1;
    habit.rows.push({
      date: convertDate(table.getText(rowIndex, 'date')),
      status: value > 0 ? 'done' : 'missed',
      note: table.getText(rowIndex, 'note'),
    });
  }
  yield* runSubtask(mapInSteps(table.rowIndexes, addRow), 0.2, 0.8);

  const habits: ExternalHabit[] = [];
  for (const [name, habitRows] of rowsByName) {
    yield 0.8 + (0.2 * habits.length) / rowsByName.size;
    habits.push(buildHabit(name, habitRows));
  }
  return { source: 'habitBull', habits };
}
