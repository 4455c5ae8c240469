import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import { listDates } from '../../src/common';
import { buildRecordLists, parseHabitImport, type RecordLists } from '../../src/transfer';
import { EXPORTED_COLLECTIONS } from '../../src/transfer/exportFormat';
import { buildCheckInNote, buildCheckIns, buildHabit } from '../builders/habits';
import { buildReflection, buildSprint } from '../builders/sprints';
import { buildZip } from '../builders/transfer';
import { accountArbitrary } from './accountArbitrary';
import { exportRecords, getAddedRecords, getProblem, planFile, TODAY, unzipTexts } from './support';

// The generated cases can outlast the default on a busy machine.
vi.setConfig({ testTimeout: 60_000 });

const HABIT = buildHabit();
const RECORDS = { habits: [HABIT], checkIns: buildCheckIns(HABIT, ['2026-11-01', '2026-11-02']) };

/** Sorts by id, and drops `importedThroughDate`, which an import sets. */
function normaliseRecords(records: RecordLists) {
  return buildRecordLists((collection) =>
    records[collection]
      .map((record) => ({ ...record, importedThroughDate: undefined }))
      .sort((first, second) => first.id.localeCompare(second.id)),
  );
}

function readCsvRows(records: Partial<RecordLists>, name: string) {
  const text = unzipTexts(exportRecords(records))[`csv/${name}.csv`];
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

function editExport(path: string, editText: (text: string) => string) {
  const files = unzipTexts(exportRecords(RECORDS));
  return buildZip({ ...files, [path]: editText(files[path]) });
}

describe('export followed by import', () => {
  it('gives an empty account the same records', () => {
    const property = fc.property(accountArbitrary, (records) => {
      const importedRecords = getAddedRecords(planFile(exportRecords(records)));

      expect(normaliseRecords(importedRecords)).toEqual(normaliseRecords(records));
    });
    fc.assert(property, { seed: 8, numRuns: 60 });
  });

  it('adds nothing to the account that was exported', () => {
    const property = fc.property(accountArbitrary, (records) => {
      expect(planFile(exportRecords(records), records).changes).toEqual([]);
    });
    fc.assert(property, { seed: 8, numRuns: 20 });
  });

  it('keeps a history that spans several JSON files', () => {
    const dates = listDates('2020-01-01', TODAY);
    const bytes = exportRecords({ habits: [HABIT], checkIns: buildCheckIns(HABIT, dates) });

    expect(parseHabitImport(bytes).habits[0].checkIns.map(({ date }) => date)).toEqual(dates);
  });

  it('reads an export that was zipped again inside a directory', () => {
    const files = Object.entries(unzipTexts(exportRecords(RECORDS)));
    const bytes = buildZip(Object.fromEntries(files.map(([path, text]) => [`copy/${path}`, text])));

    expect(parseHabitImport(bytes).habits[0].checkIns).toHaveLength(2);
  });
});

it('opens an export of format version 1 whole', () => {
  const plan = planFile(readFileSync(`${__dirname}/fixtures/exportFormat1.zip`));

  expect(plan.counts).toEqual({
    ...Object.fromEntries(EXPORTED_COLLECTIONS.map((collection) => [collection, 1])),
    checkIns: 2,
  });
  expect(plan.habits[0].habit.name).toBe('Читать 📚');
});

describe('the CSV files', () => {
  it('include one for each collection', () => {
    expect(Object.keys(unzipSync(exportRecords({})))).toEqual(
      expect.arrayContaining(EXPORTED_COLLECTIONS.map((collection) => `csv/${collection}.csv`)),
    );
  });

  it('start with a byte-order mark', () => {
    const content = unzipSync(exportRecords(RECORDS))['csv/habits.csv'];

    expect([...content.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  it('list every check-in in date order, with the name of its habit', () => {
    const dates = listDates('2025-01-01', TODAY);
    const checkIns = buildCheckIns(HABIT, dates).reverse();

    expect(readCsvRows({ habits: [HABIT], checkIns }, 'checkIns')).toMatchObject(
      dates.map((date) => ({ habitName: 'Read', date })),
    );
  });

  it.each([
    ['Читать 📚', 'Читать 📚'],
    ['<b>', '<b>'],
    ['=1+1', "'=1+1"],
  ])('scenario 18: hold the name or answer %s as plain text', (text, expected) => {
    const records = {
      habits: [buildHabit({ name: text })],
      reflections: [{ ...buildReflection(buildSprint()), why: text }],
    };

    expect(readCsvRows(records, 'habits')).toMatchObject([{ name: expected }]);
    expect(readCsvRows(records, 'reflections')).toMatchObject([{ why: expected }]);
  });

  it.each(['+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '＝1+1'])(
    'escape the formula %j',
    (text) => {
      const records = { checkInNotes: [buildCheckInNote({ text })] };

      expect(readCsvRows(records, 'checkInNotes')).toMatchObject([{ text: `'${text}` }]);
    },
  );
});

describe('an edited export', () => {
  const path = 'json/checkIns-1.json';

  it('is refused when its format is newer', () => {
    const bytes = editExport('moonlap.json', () => '{ "formatVersion": 2 }');

    expect(getProblem(bytes)).toEqual({ code: 'newerFormat' });
  });

  it('is refused with the record and field that are invalid', () => {
    const bytes = editExport(path, (text) => text.replace('"date":"2026-11-02"', '"date":"soon"'));

    expect(getProblem(bytes)).toEqual({
      code: 'invalidRecord',
      path,
      recordNumber: 2,
      field: 'date',
    });
  });

  it('is refused when two records have one id', () => {
    const bytes = editExport(path, (text) => text.replaceAll('2026-11-02', '2026-11-01'));

    expect(getProblem(bytes)).toEqual({ code: 'duplicateRecord', path, recordNumber: 2 });
  });

  it('is refused when a file is not JSON', () => {
    const bytes = editExport(path, (text) => text.slice(0, -5));

    expect(getProblem(bytes)).toEqual({ code: 'invalidJson', path });
  });

  it('is refused when a file of the manifest is missing', () => {
    const { [path]: _removedFile, ...files } = unzipTexts(exportRecords(RECORDS));

    expect(getProblem(buildZip(files))).toEqual({ code: 'missingFile', path });
  });
});
