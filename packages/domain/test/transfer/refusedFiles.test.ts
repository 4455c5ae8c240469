import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { IMPORT_LIMITS } from '../../src/transfer';
import {
  buildHabitBullCsv,
  buildLoopFiles,
  buildLoopZip,
  buildZip,
  HABIT_BULL_HEADER,
  type HabitBullRow,
} from '../builders/transfer';
import { getProblem } from './support';

const DIRECTORY_SIGNATURE = Buffer.from('PK\x01\x02');
const UNPACKED_SIZE_OFFSET = 24;

function buildZipWithDeclaredSize(byteCount: number) {
  const bytes = Buffer.from(zipSync({ 'Habits.csv': new Uint8Array(200_000) }, { level: 0 }));
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf(DIRECTORY_SIGNATURE) + UNPACKED_SIZE_OFFSET);
  return bytes;
}

it.each([
  ['emptyFile', new Uint8Array()],
  ['noRecords', strToU8(HABIT_BULL_HEADER)],
  ['unsupportedFile', strToU8('Shopping list\nMilk, eggs')],
  ['unsupportedFile', buildZip({ 'notes.txt': 'Milk' })],
  ['spreadsheetFile', buildZip({ 'xl/workbook.xml': '<workbook/>' })],
  ['partOfLoopExport', strToU8(buildLoopFiles([{ name: 'Run' }])['Habits.csv'])],
  ['notUtf8', Buffer.from(`${HABIT_BULL_HEADER}\nCafé,,,2026-03-04,1,`, 'latin1')],
  ['damagedArchive', buildLoopZip([{ name: 'Run' }]).slice(0, 200)],
  ['fileTooLarge', new Uint8Array(IMPORT_LIMITS.fileBytes + 1)],
])('refuses a file with the code %s', (code, bytes) => {
  expect(getProblem(bytes)?.code).toBe(code);
});

it('refuses a zip by the unpacked size in its directory, without inflating it', () => {
  const bytes = buildZipWithDeclaredSize(IMPORT_LIMITS.unpackedBytes + 1);

  expect(getProblem(bytes)).toEqual({ code: 'unpackedTooLarge' });
});

it('refuses a zip whose directory understates the unpacked size', () => {
  expect(getProblem(buildZipWithDeclaredSize(100))).toEqual({ code: 'damagedArchive' });
});

it('refuses more habits than an account can hold', () => {
  const rows = Array.from({ length: IMPORT_LIMITS.habitCount + 1 }, (_, index): HabitBullRow => [
    `Habit ${index}`,
    '2026-03-04',
    1,
  ]);

  expect(getProblem(buildHabitBullCsv(rows))).toEqual({ code: 'tooManyHabits' });
});
