import type { LocalDate } from '../../common';
import { ImportError, type DateOrder } from '../importError';
import { mapInSteps, mapSubtasks, type Task } from '../task';
import type { CsvTable } from './csvTable';
import { getDateReadings, type DateReadings } from './dateReadings';

type DatedTable = Pick<
  CsvTable<'date'>,
  'rowIndexes' | 'getText' | 'getReportedValue' | 'getLocation' | 'rejectCell'
>;

/** Converts the text of a date cell in one of the tables that it was created from. */
export type DateConverter = (text: string) => LocalDate;

/**
 * Validates the date column of every table, and decides from all of them together whether 3/4/2024
 * has its day or its month first. `fallbackOrder` applies only when no date in them decides it.
 */
export function* createDateConverter(
  tables: readonly DatedTable[],
  fallbackOrder: DateOrder | undefined,
): Task<DateConverter> {
  const readingsByText = new Map<string, DateReadings>();
  let provenOrder: DateOrder | undefined;
  let ambiguityError: ImportError | undefined;

  function inspectDate(table: DatedTable, rowIndex: number, text: string): DateReadings {
    const describeCell = (): { value: string } => ({
      value: table.getReportedValue(rowIndex, 'date'),
      ...table.getLocation(rowIndex),
    });
    const { dayFirst, monthFirst } = getDateReadings(text);
    if (dayFirst === null && monthFirst === null) {
      throw new ImportError({ code: 'invalidDate', ...describeCell() });
    }
    if (dayFirst === null || monthFirst === null) {
      const order = dayFirst === null ? 'monthFirst' : 'dayFirst';
      provenOrder ??= order;
      if (order !== provenOrder) {
        throw new ImportError({ code: 'mixedDateOrder', ...describeCell() });
      }
    } else if (dayFirst !== monthFirst) {
      const readings = { dayFirst, monthFirst };
      ambiguityError ??= new ImportError({ code: 'ambiguousDate', readings, ...describeCell() });
    }
    return { dayFirst, monthFirst };
  }

  yield* mapSubtasks(tables, (table) =>
    mapInSteps(table.rowIndexes, (rowIndex) => {
      const text = table.getText(rowIndex, 'date') || table.rejectCell(rowIndex, 'date');
      if (!readingsByText.has(text)) {
        readingsByText.set(text, inspectDate(table, rowIndex, text));
      }
    }),
  );

  const order = provenOrder ?? fallbackOrder;
  if (order === undefined && ambiguityError) {
    throw ambiguityError;
  }
  return (text) => readingsByText.get(text)![order ?? 'dayFirst']!;
}
