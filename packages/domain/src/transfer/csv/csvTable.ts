import Papa from 'papaparse';
import { ImportError, type SourceLocation } from '../importError';
import { parseCsvNumber } from './csvNumbers';

const DELIMITERS = [',', ';', '\t'];
const HEADER_SEARCH_LENGTH = 16_384;
const MIN_HEADER_MATCH_COUNT = 2;
const MAX_REPORTED_VALUE_LENGTH = 40;

/** The names that each column has had, the current one first. */
export type ColumnNames<Column extends string> = Record<Column, readonly string[]>;

interface CsvLayout {
  delimiter: string;
  header: string[];
  /** Rows before it are the header and the titles above it. */
  firstRowIndex: number;
}

/** Ignores letter case, spaces and punctuation. */
function normaliseColumnName(name: string): string {
  return name.toLowerCase().replace(/[^a-z]/g, '');
}

function findColumnIndex(header: readonly string[], names: readonly string[]): number {
  const normalisedNames = names.map(normaliseColumnName);
  return header.findIndex((cell) => normalisedNames.includes(normaliseColumnName(cell)));
}

function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function parseRows(text: string, delimiter: string): Papa.ParseResult<string[]> {
  return Papa.parse<string[]>(text.replace(/\r\n?/g, '\n'), { delimiter, newline: '\n' });
}

/** A quote opens a cell only directly after the delimiter, so a file with `a, "b"` needs this. */
function removePaddingBeforeQuotes(text: string, { delimiter, header }: CsvLayout): string {
  const isPadded = header.slice(1).every((name) => name.startsWith(' '));
  return isPadded ? text.replace(new RegExp(`${delimiter} +"(?!")`, 'g'), `${delimiter}"`) : text;
}

/** Finds the header below any title rows, and the delimiter that divides it into known columns. */
export function findHeaderLayout(text: string, columns: ColumnNames<string>): CsvLayout | null {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text.slice(0, HEADER_SEARCH_LENGTH), delimiter).data;
    const headerIndex = rows.findIndex(
      (row) =>
        Object.values(columns).filter((names) => findColumnIndex(row, names) !== -1).length >=
        MIN_HEADER_MATCH_COUNT,
    );
    if (headerIndex !== -1) {
      return { delimiter, header: rows[headerIndex]!, firstRowIndex: headerIndex + 1 };
    }
  }
  return null;
}

/** Returns the layout of a file without a header, whose first column holds no delimiter. */
export function getHeaderlessLayout(text: string, header: string[]): CsvLayout {
  return { delimiter: /[,;\t]/.exec(text)?.[0] ?? ',', header, firstRowIndex: 0 };
}

/** The rows of one CSV file. Its methods throw an `ImportError` that names the file and line. */
export class CsvTable<Column extends string> {
  /** The indexes of the rows that hold data. */
  readonly rowIndexes: number[] = [];
  private readonly rows: string[][];
  private readonly columns: ColumnNames<Column>;
  private readonly columnIndexes = new Map<string, number>();
  private readonly path: string | undefined;

  constructor(text: string, layout: CsvLayout, columns: ColumnNames<Column>, path?: string) {
    const { data, errors } = parseRows(removePaddingBeforeQuotes(text, layout), layout.delimiter);
    this.rows = data;
    this.columns = columns;
    this.path = path;
    for (const [column, names] of Object.entries<readonly string[]>(columns)) {
      this.columnIndexes.set(column, findColumnIndex(layout.header, names));
    }
    if (errors[0]) {
      throw new ImportError({ code: 'unbalancedQuotes', ...this.getLocation(errors[0].row ?? 0) });
    }
    const columnCount = layout.header.length;
    for (let rowIndex = layout.firstRowIndex; rowIndex < data.length; rowIndex += 1) {
      const row = data[rowIndex]!;
      if (row.length > columnCount && row.slice(columnCount).some(hasText)) {
        throw new ImportError({ code: 'extraCells', ...this.getLocation(rowIndex) });
      }
      if (row.some(hasText)) {
        this.rowIndexes.push(rowIndex);
      }
    }
  }

  assertColumns(...requiredColumns: Column[]): void {
    const missingColumn = requiredColumns.find((column) => this.columnIndexes.get(column) === -1);
    if (missingColumn) {
      const column = this.getColumnName(missingColumn);
      throw new ImportError({ code: 'missingColumn', column, path: this.path });
    }
  }

  /** Returns the trimmed cell, or an empty string when the file has no such column. */
  getText(rowIndex: number, column: Column): string {
    return this.rows[rowIndex]![this.columnIndexes.get(column)!]?.trim() ?? '';
  }

  getNumber(rowIndex: number, column: Column): number {
    return parseCsvNumber(this.getText(rowIndex, column)) ?? this.rejectCell(rowIndex, column);
  }

  getReportedValue(rowIndex: number, column: Column): string {
    return this.getText(rowIndex, column).slice(0, MAX_REPORTED_VALUE_LENGTH);
  }

  rejectCell(rowIndex: number, column: Column): never {
    const value = this.getReportedValue(rowIndex, column);
    const cell = { column: this.getColumnName(column), ...this.getLocation(rowIndex) };
    throw new ImportError(
      value === '' ? { code: 'emptyCell', ...cell } : { code: 'invalidCell', value, ...cell },
    );
  }

  /** Reads every earlier row, because a quoted cell can span lines. */
  getLocation(rowIndex: number): SourceLocation {
    const line = this.rows
      .slice(0, rowIndex)
      .reduce((lineCount, row) => lineCount + row.join().split('\n').length, 1);
    return { path: this.path, line };
  }

  private getColumnName(column: Column): string {
    return this.columns[column][0]!;
  }
}
