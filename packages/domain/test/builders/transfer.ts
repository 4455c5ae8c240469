import { strToU8, zipSync } from 'fflate';
import Papa from 'papaparse';

export const HABIT_BULL_HEADER =
  'HabitName,HabitDescription,HabitCategory,CalendarDate,Value,CommentText';
const LOOP_HEADER =
  'Position,Name,Type,Question,Description,FrequencyNumerator,FrequencyDenominator,Color,Unit,Target Type,Target Value,Archived?';

export type HabitBullRow = [name: string, date: string, value: number | string, note?: string];

export interface LoopHabitSeed {
  name: string;
  colour?: string;
  description?: string;
  frequency?: [count: number, periodDays: number];
  target?: [type: 'AT_LEAST' | 'AT_MOST', amount: number];
  isArchived?: boolean;
  /** Rows of date, value and note. */
  marks?: (string | undefined)[][];
}

function formatCsv(header: string, rows: unknown[][]) {
  return `${header}\n${Papa.unparse(rows, { newline: '\n' })}\n`;
}

export function buildZip(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return zipSync(Object.fromEntries(entries));
}

export function buildHabitBullCsv(rows: HabitBullRow[]) {
  const cells = rows.map(([name, date, value, note]) => [name, '', 'Health', date, value, note]);
  return strToU8(formatCsv(HABIT_BULL_HEADER, cells));
}

/** Returns the files of an export in the format of Loop 2.3.1. */
export function buildLoopFiles(habits: LoopHabitSeed[]) {
  const files: Record<string, string> = {};
  const rows = habits.map((habit, index) => {
    const position = String(index + 1).padStart(3, '0');
    const directory = `${position} ${habit.name.replace(/[^\w ]/g, '')}`.trim();
    files[`${directory}/Checkmarks.csv`] = formatCsv('Date,Value,Notes', habit.marks ?? []);
    const type = habit.target ? 'NUMERICAL' : 'YES_NO';
    const { frequency = [1, 1], colour = '#00897B', target = ['', ''], isArchived = false } = habit;
    const texts = [habit.name, type, '', habit.description];
    return [position, ...texts, ...frequency, colour, '', ...target, isArchived];
  });
  return { 'Habits.csv': formatCsv(LOOP_HEADER, rows), ...files };
}

export function buildLoopZip(habits: LoopHabitSeed[]) {
  return buildZip(buildLoopFiles(habits));
}
