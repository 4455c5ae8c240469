import { CsvTable, findHeaderLayout } from '../csv/csvTable';
import { ImportError } from '../importError';
import type { ExternalHabit } from '../importFile';
import { normaliseHabitName } from './habitDays';

export const LOOP_HABIT_COLUMNS = {
  position: ['Position'],
  name: ['Name'],
  type: ['Type'],
  question: ['Question'],
  description: ['Description'],
  count: ['FrequencyNumerator', 'NumRepetitions'],
  periodDays: ['FrequencyDenominator', 'Interval'],
  colour: ['Color'],
  targetType: ['Target Type'],
  targetValue: ['Target Value'],
  isArchived: ['Archived?'],
};

const COLOUR_PATTERN = /^#[0-9a-f]{6}$/i;

type Column = keyof typeof LOOP_HABIT_COLUMNS;
type HabitsTable = CsvTable<Column>;

export interface LoopTarget {
  type: 'AT_LEAST' | 'AT_MOST';
  amount: number;
}

export interface LoopHabit {
  /** The number that starts the name of the habit's directory. */
  position: number;
  target: LoopTarget | null;
  details: Pick<ExternalHabit, 'name' | 'colour' | 'isArchived' | 'hasDescription' | 'frequency'>;
}

/** Returns the cell as one of `keywords`, in any letter case. An empty cell is the first one. */
function getKeyword<const Keyword extends string>(
  table: HabitsTable,
  rowIndex: number,
  column: Column,
  keywords: readonly Keyword[],
): Keyword {
  const text = table.getText(rowIndex, column).toUpperCase() || keywords[0];
  return keywords.find((keyword) => keyword === text) ?? table.rejectCell(rowIndex, column);
}

function getPositiveInteger(table: HabitsTable, rowIndex: number, column: Column): number {
  const value = table.getNumber(rowIndex, column);
  return Number.isInteger(value) && value > 0 ? value : table.rejectCell(rowIndex, column);
}

function readTarget(table: HabitsTable, rowIndex: number): LoopTarget | null {
  if (getKeyword(table, rowIndex, 'type', ['YES_NO', 'NUMERICAL']) === 'YES_NO') {
    return null;
  }
  return {
    type: getKeyword(table, rowIndex, 'targetType', ['AT_LEAST', 'AT_MOST']),
    amount: table.getNumber(rowIndex, 'targetValue'),
  };
}

function readHabit(table: HabitsTable, rowIndex: number): LoopHabit {
  const getText = (column: Column): string => table.getText(rowIndex, column);
  return {
    position: getPositiveInteger(table, rowIndex, 'position'),
    target: readTarget(table, rowIndex),
    details: {
      name: normaliseHabitName(getText('name')) || table.rejectCell(rowIndex, 'name'),
      colour: COLOUR_PATTERN.test(getText('colour')) ? getText('colour').toUpperCase() : null,
      isArchived: getKeyword(table, rowIndex, 'isArchived', ['FALSE', 'TRUE']) === 'TRUE',
      hasDescription: getText('question') !== '' || getText('description') !== '',
      frequency: {
        count: getPositiveInteger(table, rowIndex, 'count'),
        periodDays: getPositiveInteger(table, rowIndex, 'periodDays'),
      },
    },
  };
}

/** Parses Loop's `Habits.csv`. Returns the habits in the order of their positions. */
export function parseLoopHabits(text: string, path: string): LoopHabit[] {
  const layout = findHeaderLayout(text, LOOP_HABIT_COLUMNS);
  if (!layout) {
    throw new ImportError({ code: 'missingColumn', column: 'Position', path });
  }
  const table = new CsvTable(text, layout, LOOP_HABIT_COLUMNS, path);
  table.assertColumns('position', 'name', 'count', 'periodDays');

  const habitsByPosition = new Map<number, LoopHabit>();
  for (const rowIndex of table.rowIndexes) {
    const habit = readHabit(table, rowIndex);
    if (habitsByPosition.has(habit.position)) {
      table.rejectCell(rowIndex, 'position');
    }
    habitsByPosition.set(habit.position, habit);
  }
  return [...habitsByPosition.values()].sort((first, second) => first.position - second.position);
}
