import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseHabitImport } from '../../src/transfer';
import { buildHabitBullCsv, HABIT_BULL_HEADER } from '../builders/transfer';
import { getProblem, listCheckInDates } from './support';

const CLEAN_CSV = `${HABIT_BULL_HEADER}
Read,,Mind,2026-03-04,1,"Slow, but done"
Read,,Mind,2026-03-25,1,
Read,,Mind,2026-03-26,0,
Читать 📚,,Mind,2026-03-04,1,
`;

function buildCsvWithDates(...dates: string[]) {
  return buildHabitBullCsv(dates.map((date) => ['Read', date, 1]));
}

it('returns each habit with its check-ins and notes', () => {
  expect(parseHabitImport(strToU8(CLEAN_CSV)).habits).toMatchObject([
    {
      name: 'Read',
      checkIns: [
        { date: '2026-03-04', note: 'Slow, but done' },
        { date: '2026-03-25', note: null },
      ],
    },
    { name: 'Читать 📚', checkIns: [{ date: '2026-03-04', note: null }] },
  ]);
});

it('merges the rows of one date', () => {
  const bytes = buildHabitBullCsv([
    ['Read', '2026-03-04', 1, 'Morning'],
    ['Read', '2026-03-04', 0, 'Evening'],
    ['Read', '2026-03-04', 1, 'Morning'],
  ]);

  expect(parseHabitImport(bytes).habits[0].checkIns).toEqual([
    { date: '2026-03-04', note: 'Morning\nEvening' },
  ]);
});

it('treats two spellings of an accent as one habit', () => {
  const bytes = buildHabitBullCsv([
    ['Caf\u00e9', '2026-03-04', 1],
    ['Cafe\u0301 ', '2026-03-05', 1],
  ]);

  expect(parseHabitImport(bytes).habits).toHaveLength(1);
});

it.each(['30', '0.5', '1,5', '1.0E+00', '１'])('counts the value %s as a check-in', (value) => {
  expect(listCheckInDates(buildHabitBullCsv([['Read', '2026-03-04', value]]))).toHaveLength(1);
});

it.each(['0', '', '-2150000000', '-2,15E+09', '−2.150.000.000'])(
  'counts the value "%s" as not done',
  (value) => {
    expect(listCheckInDates(buildHabitBullCsv([['Read', '2026-03-04', value]]))).toEqual([]);
  },
);

describe('a file saved by a spreadsheet', () => {
  const replaceDelimiter = (delimiter: string) => CLEAN_CSV.replace(/,(?! )/g, delimiter);

  it.each([
    ['semicolons', replaceDelimiter(';')],
    ['tabs', replaceDelimiter('\t')],
    ['a space after each comma', replaceDelimiter(', ')],
    ['a byte-order mark', `\ufeff${CLEAN_CSV}`],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line ends', CLEAN_CSV.replace('\n', '\r\n')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n\n,,,,,\n  \n')],
    ['title rows', `sep=,\nMy habits, 2026\n\n${CLEAN_CSV}`],
    ['another letter case', CLEAN_CSV.replace(HABIT_BULL_HEADER, HABIT_BULL_HEADER.toUpperCase())],
  ])('reads the same with %s', (_, text) => {
    expect(parseHabitImport(strToU8(text))).toEqual(parseHabitImport(strToU8(CLEAN_CSV)));
  });
});

describe('dates', () => {
  it.each([
    '2026/3/4',
    '2026-03-04 00:00:00',
    '20260304',
    '04.03.2026',
    '4 Mar 2026',
    '04-Mar-26',
    'March 4, 2026',
    '46085',
  ])('reads %s as 4 March 2026', (text) => {
    expect(listCheckInDates(buildCsvWithDates(text))).toEqual(['2026-03-04']);
  });

  it('puts the month first when a later row requires it', () => {
    const bytes = buildCsvWithDates('3/4/2026', '3/25/2026');

    expect(listCheckInDates(bytes)).toEqual(['2026-03-04', '2026-03-25']);
  });

  it('puts the day first when a later row requires it', () => {
    const bytes = buildCsvWithDates('4/3/26', '25/3/26');

    expect(listCheckInDates(bytes)).toEqual(['2026-03-04', '2026-03-25']);
  });

  it('refuses a file in which no row decides the order', () => {
    expect(getProblem(buildCsvWithDates('3/3/2026', '3/4/2026'))).toEqual({
      code: 'ambiguousDate',
      line: 3,
      value: '3/4/2026',
      readings: { dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
    });
  });

  it('applies the chosen order to an ambiguous file', () => {
    const { habits } = parseHabitImport(buildCsvWithDates('3/4/2026'), { dateOrder: 'dayFirst' });

    expect(habits[0].checkIns[0].date).toBe('2026-04-03');
  });

  it('refuses a file that uses both orders', () => {
    expect(getProblem(buildCsvWithDates('25/3/2026', '3/26/2026'))).toMatchObject({
      code: 'mixedDateOrder',
      line: 3,
    });
  });

  it.each(['2026-02-30', '1899-12-31', '16-03-18', 'yesterday'])('refuses %s', (value) => {
    expect(getProblem(buildCsvWithDates(value))).toEqual({ code: 'invalidDate', line: 2, value });
  });
});

describe('a malformed file', () => {
  it.each([
    ['Read,,Mind,2026-04-01,n/a,', { code: 'invalidCell', column: 'Value', value: 'n/a' }],
    [',,Mind,2026-04-01,1,', { code: 'emptyCell', column: 'HabitName' }],
    ['Read,,Mind,2026-04-01,1,"open', { code: 'unbalancedQuotes' }],
    ['Read,,Mind,2026-04-01,1,one, two', { code: 'extraCells' }],
  ])('names the line of %s', (row, problem) => {
    expect(getProblem(strToU8(CLEAN_CSV + row))).toEqual({ ...problem, line: 6 });
  });

  it('counts the lines inside a quoted note', () => {
    const bytes = buildHabitBullCsv([
      ['Read', '2026-03-04', 1, 'One\nTwo'],
      ['Read', 'soon', 1],
    ]);

    expect(getProblem(bytes)).toMatchObject({ line: 4 });
  });

  it('names a missing column', () => {
    expect(getProblem(strToU8('HabitName,Value\nRead,1'))).toEqual({
      code: 'missingColumn',
      column: 'CalendarDate',
    });
  });
});
