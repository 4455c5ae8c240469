import type { DateConverter } from '../csv/csvDates';
import { CsvTable, findHeaderLayout, getHeaderlessLayout } from '../csv/csvTable';
import type { ExternalHabit } from '../importFile';
import { mapInSteps, type Task } from '../task';
import { collectHabitDays, type DayStatus } from './habitDays';
import type { LoopHabit, LoopTarget } from './loopHabits';

export const LOOP_CHECKMARK_COLUMNS = { date: ['Date'], value: ['Value'], note: ['Notes'] };

/** Loop wrote the numbers up to version 2.3.0, and writes the names since. */
const VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
const VALUES_BY_NAME = new Map(Object.entries(VALUES));
/** An amount is stored as an integer count of thousandths. */
const AMOUNT_SCALE = 1000;
const GROUPED_DIGITS_PATTERN = /[.,]\d{3}$/;

const YES_NO_STATUSES: Record<number, DayStatus> = {
  [VALUES.YES_AUTO]: 'rest',
  [VALUES.YES_MANUAL]: 'done',
  [VALUES.SKIP]: 'skipped',
};

export type CheckmarksTable = CsvTable<keyof typeof LOOP_CHECKMARK_COLUMNS>;

export function readCheckmarksTable(text: string, path?: string): CheckmarksTable {
  const layout =
    findHeaderLayout(text, LOOP_CHECKMARK_COLUMNS) ??
    getHeaderlessLayout(text, ['Date', 'Value', 'Notes']);
  const table = new CsvTable(text, layout, LOOP_CHECKMARK_COLUMNS, path);
  table.assertColumns('date', 'value');
  return table;
}

function readValue(table: CheckmarksTable, rowIndex: number): number {
  const text = table.getText(rowIndex, 'value').toUpperCase() || 'UNKNOWN';
  const value = VALUES_BY_NAME.get(text) ?? table.getNumber(rowIndex, 'value');
  const isValid = Number.isInteger(value) && !GROUPED_DIGITS_PATTERN.test(text);
  return isValid ? value : table.rejectCell(rowIndex, 'value');
}

function getAmountStatus(value: number, target: LoopTarget | null): DayStatus {
  if (value === VALUES.SKIP) {
    return 'skipped';
  }
  const amount = value / AMOUNT_SCALE;
  const isMet =
    target?.type === 'AT_MOST'
      ? amount >= 0 && amount <= target.amount
      : amount > 0 && amount >= (target?.amount ?? 0);
  return isMet ? 'done' : 'missed';
}

export function* buildLoopHabit(
  { details, target }: LoopHabit,
  table: CheckmarksTable,
  convertDate: DateConverter,
): Task<ExternalHabit> {
  const values = yield* mapInSteps(table.rowIndexes, (rowIndex) => readValue(table, rowIndex));
  // Before version 2.3.1 Loop exported neither the type nor the target of a habit.
  const hasAmounts = target !== null || values.some((value) => value > VALUES.SKIP);
  const statuses = values.map((value) =>
    hasAmounts ? getAmountStatus(value, target) : (YES_NO_STATUSES[value] ?? 'missed'),
  );
  const missedTargetCount = values.filter(
    (value, index) => value > 0 && statuses[index] === 'missed',
  ).length;
  const rows = table.rowIndexes.map((rowIndex, index) => ({
    date: convertDate(table.getText(rowIndex, 'date')),
    status: statuses[index]!,
    note: table.getText(rowIndex, 'note'),
  }));
  return {
    ...details,
    ...collectHabitDays(rows),
    amounts: hasAmounts ? { hasTarget: target !== null, missedTargetCount } : null,
  };
}
