import { describe, expect, it } from 'vitest';
import { parseHabitImport } from '../../src/transfer';
import { buildLoopFiles, buildLoopZip, buildZip } from '../builders/transfer';
import { getProblem, listCheckInDates } from './support';

const MARKS = [
  ['2026-03-06', 'YES_MANUAL', 'Easy'],
  ['2026-03-05', 'SKIP'],
  ['2026-03-04', 'NO', 'Ill'],
  ['2026-03-03', 'UNKNOWN'],
  ['2026-03-02', 'YES_AUTO'],
  ['2026-03-01', 'YES_MANUAL'],
];
const OLD_HABITS_CSV =
  'Position,Name,Description,NumRepetitions,Interval,Color\n001,Run,,3,7,#FF8F00';

it('keeps the name, colour, archive state, notes and skips', () => {
  const bytes = buildLoopZip([{ name: 'Run', colour: '#FF8F00', isArchived: true, marks: MARKS }]);

  expect(parseHabitImport(bytes).habits).toMatchObject([
    {
      name: 'Run',
      colour: '#FF8F00',
      isArchived: true,
      checkIns: [
        { date: '2026-03-01', note: null },
        { date: '2026-03-06', note: 'Easy' },
      ],
      otherNotes: [{ date: '2026-03-04', note: 'Ill' }],
      skippedDates: ['2026-03-05'],
      restDates: ['2026-03-02'],
    },
  ]);
});

it.each([
  ['1.7', OLD_HABITS_CSV],
  ['2.0', 'Position,Name,Question,Description,NumRepetitions,Interval,Color\n001,Run,Ran?,,3,7,'],
])('reads the format of version %s', (_, habitsCsv) => {
  const bytes = buildZip({
    'Habits.csv': habitsCsv,
    '001 Run/Checkmarks.csv': '2026-03-03,0\n2026-03-02,1\n2026-03-01,2\n',
  });

  expect(parseHabitImport(bytes).habits).toMatchObject([
    { name: 'Run', frequency: { count: 3, periodDays: 7 }, checkIns: [{ date: '2026-03-01' }] },
  ]);
});

it('matches a directory by its number when the name was stripped from it', () => {
  const bytes = buildLoopZip([{ name: 'Читать' }, { name: '跑步', marks: MARKS }]);

  expect(parseHabitImport(bytes).habits.map(({ checkIns }) => checkIns.length)).toEqual([0, 2]);
});

it('keeps a habit that has no directory', () => {
  const { habits } = parseHabitImport(buildZip({ 'Habits.csv': OLD_HABITS_CSV }));

  expect(habits).toMatchObject([{ name: 'Run', checkIns: [] }]);
});

it.each([
  ['a wrapping directory', (path: string) => `2026 Loop/${path}`],
  ['backslashes', (path: string) => path.replace('/', '\\')],
])('reads a zip with %s and macOS metadata', (_, convertPath) => {
  const files = Object.entries(buildLoopFiles([{ name: 'Run', marks: MARKS }]));
  const bytes = buildZip({
    '__MACOSX/Habits.csv': 'metadata',
    [convertPath('Checkmarks.csv')]: 'Date,Run,\n2026-03-09,YES_MANUAL,',
    ...Object.fromEntries(files.map(([path, text]) => [convertPath(path), text])),
  });

  expect(listCheckInDates(bytes)).toEqual(['2026-03-01', '2026-03-06']);
});

it('lets the dates of one habit decide the order for the others', () => {
  const bytes = buildLoopZip([
    { name: 'Run', marks: [['4/3/2026', 'YES_MANUAL']] },
    { name: 'Read', marks: [['25/3/2026', 'YES_MANUAL']] },
  ]);

  expect(listCheckInDates(bytes)).toEqual(['2026-03-04']);
});

it.each(['MAYBE', '5,000'])('names the file and line of the value %s', (value) => {
  const bytes = buildLoopZip([{ name: 'Run', marks: [['2026-03-01', value]] }]);

  expect(getProblem(bytes)).toEqual({
    code: 'invalidCell',
    path: '001 Run/Checkmarks.csv',
    line: 2,
    column: 'Value',
    value,
  });
});

describe('a numerical habit', () => {
  const marks = [
    ['2026-03-01', '2499'],
    ['2026-03-02', '2500'],
    ['2026-03-03', '9000'],
    ['2026-03-04', 'NO'],
    ['2026-03-05', 'UNKNOWN'],
    ['2026-03-06', 'SKIP'],
  ];

  it('has a check-in where the amount reaches an AT_LEAST target', () => {
    const bytes = buildLoopZip([{ name: 'Run', target: ['AT_LEAST', 2.5], marks }]);

    expect(listCheckInDates(bytes)).toEqual(['2026-03-02', '2026-03-03']);
  });

  it('has a check-in where a known amount stays within an AT_MOST target', () => {
    const bytes = buildLoopZip([{ name: 'Coffee', target: ['AT_MOST', 2.5], marks }]);

    expect(listCheckInDates(bytes)).toEqual(['2026-03-01', '2026-03-02', '2026-03-04']);
  });

  it('has a check-in for every amount when the version exported no target', () => {
    const bytes = buildZip({
      'Habits.csv': OLD_HABITS_CSV,
      '001 Run/Checkmarks.csv': '2026-03-02,0\n2026-03-01,500\n',
    });

    expect(listCheckInDates(bytes)).toEqual(['2026-03-01']);
  });
});
