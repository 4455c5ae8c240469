import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { sumNumbers, type LocalDate } from '../../common';
import {
  buildRecordLists,
  EXPORT_FORMAT_VERSION,
  EXPORTED_COLLECTIONS,
  MANIFEST_PATH,
  type ExportManifest,
  type RecordLists,
} from '../exportFormat';
import { splitIntoChunks, STEP_SIZE, type Task } from '../task';
import { listCsvFiles } from './csvFiles';
import type { ExportFile } from './exportFile';

/** An import inflates and parses one file in one step, so this bounds how long the UI waits. */
const MAX_RECORDS_PER_FILE = 1000;
const COMPRESSION_LEVEL = 2;

type AnyRecord = RecordOf<CollectionName>;

export function getExportFileName(today: LocalDate): string {
  return `moonlap-${today}.zip`;
}

function getSortDate(record: AnyRecord): LocalDate {
  if ('date' in record) {
    return record.date;
  }
  return 'startDate' in record ? record.startDate : '';
}

/** Sorts the few distinct dates instead of the many records. */
function sortByDate(records: readonly AnyRecord[]): AnyRecord[] {
  const recordsByDate = new Map<LocalDate, AnyRecord[]>();
  for (const record of records) {
    const date = getSortDate(record);
    const group = recordsByDate.get(date) ?? [];
    group.push(record);
    recordsByDate.set(date, group);
  }
  return [...recordsByDate.keys()].sort().flatMap((date) => recordsByDate.get(date)!);
}

/** Each file is an array with one record on each line. */
function listJsonFiles(collection: CollectionName, records: readonly AnyRecord[]): ExportFile[] {
  return splitIntoChunks(records, MAX_RECORDS_PER_FILE).map((chunk, index) => ({
    path: `json/${collection}-${index + 1}.json`,
    rowCount: chunk.length,
    formatRows(startIndex, endIndex) {
      const lines = chunk.slice(startIndex, endIndex).map((record) => JSON.stringify(record));
      const prefix = startIndex === 0 ? '[\n' : ',\n';
      return prefix + lines.join(',\n') + (endIndex >= chunk.length ? '\n]\n' : '');
    },
  }));
}

function listFiles(records: RecordLists, now: Date): ExportFile[] {
  const manifest: ExportManifest = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    files: {},
  };
  const jsonFiles: ExportFile[] = [];
  for (const collection of EXPORTED_COLLECTIONS) {
    const files = listJsonFiles(collection, records[collection]);
    manifest.files[collection] = files.map(({ path }) => path);
    jsonFiles.push(...files);
  }
  const formatManifest = (): string => `${JSON.stringify(manifest, null, 2)}\n`;
  return [
    { path: MANIFEST_PATH, rowCount: 1, formatRows: formatManifest },
    ...jsonFiles,
    ...listCsvFiles(records),
  ];
}

function joinChunks(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumNumbers(chunks.map((chunk) => chunk.length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns a zip with every record as JSON, and a CSV file for each kind of record. */
export function* buildExport(records: RecordLists, now: Date): Task<Uint8Array> {
  const sortedRecords = buildRecordLists((collection) => sortByDate(records[collection]));
  const files = listFiles(sortedRecords, now);
  const totalRowCount = sumNumbers(files.map(({ rowCount }) => rowCount));
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });

  let writtenRowCount = 0;
  for (const { path, rowCount, formatRows } of files) {
    const entry = new ZipDeflate(path, { level: COMPRESSION_LEVEL });
    entry.mtime = now;
    zip.add(entry);
    let startIndex = 0;
    do {
      yield (writtenRowCount + startIndex) / totalRowCount;
      const endIndex = startIndex + STEP_SIZE;
      entry.push(strToU8(formatRows(startIndex, endIndex)), endIndex >= rowCount);
      startIndex = endIndex;
    } while (startIndex < rowCount);
    writtenRowCount += rowCount;
  }
  zip.end();
  return joinChunks(chunks);
}
