import type { CollectionName, RecordOf } from '@moonlap/api-client';
import { z } from 'zod';
import { sortHabits } from '../../habits';
import {
  buildRecordLists,
  EXPORT_FORMAT_VERSION,
  EXPORTED_COLLECTIONS,
  groupByHabitId,
  type ExportManifest,
  type RecordLists,
} from '../exportFormat';
import { ImportError } from '../importError';
import type { ImportedHabit, MoonlapFile } from '../importFile';
import { mapInSteps, mapSubtasks, runSubtask, type Task } from '../task';
import { buildRecordSchemas } from './recordSchemas';
import { getDirectory, type ZipArchive } from './zipArchive';

type AnyRecord = RecordOf<CollectionName>;

function readJson(archive: ZipArchive, path: string): unknown {
  const text = archive.readText(path);
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError({ code: 'invalidJson', path });
  }
}

function readManifestFiles(archive: ZipArchive, path: string): ExportManifest['files'] {
  const json = readJson(archive, path);
  // The version is read alone, because a newer format may have changed everything else.
  if (z.object({ formatVersion: z.number().gt(EXPORT_FORMAT_VERSION) }).safeParse(json).success) {
    throw new ImportError({ code: 'newerFormat' });
  }
  const manifest = z
    .object({
      formatVersion: z.literal(EXPORT_FORMAT_VERSION),
      files: z.partialRecord(z.enum(EXPORTED_COLLECTIONS), z.array(z.string())),
    })
    .safeParse(json);
  if (!manifest.success) {
    throw new ImportError({ code: 'invalidJson', path });
  }
  return manifest.data.files;
}

/** Validates the records of one file, and adds them to those of its collection. */
function* readRecordFile(
  archive: ZipArchive,
  path: string,
  schema: z.ZodType<AnyRecord>,
  recordsById: Map<string, AnyRecord>,
): Task<void> {
  const json = readJson(archive, path);
  if (!Array.isArray(json)) {
    throw new ImportError({ code: 'invalidJson', path });
  }
  yield* mapInSteps<unknown, void>(json, (value, index) => {
    const { data: record, error } = schema.safeParse(value);
    const location = { path, recordNumber: index + 1 };
    if (error) {
      const field = error.issues[0]?.path.join('.') || null;
      throw new ImportError({ code: 'invalidRecord', field, ...location });
    }
    if (recordsById.has(record.id)) {
      throw new ImportError({ code: 'duplicateRecord', ...location });
    }
    recordsById.set(record.id, record);
  });
}

function* listHabits(records: RecordLists): Task<ImportedHabit[]> {
  const checkInsByHabitId = groupByHabitId(records.checkIns);
  const notesById = new Map(records.checkInNotes.map(({ id, text }) => [id, text]));
  const habits: ImportedHabit[] = [];
  for (const habit of sortHabits(records.habits, records.habitOrders[0])) {
    yield habits.length / records.habits.length;
    const checkIns = (checkInsByHabitId.get(habit.id) ?? [])
      .map(({ id, date }) => ({ date, note: notesById.get(id) ?? null }))
      .sort((first, second) => (first.date < second.date ? -1 : 1));
    habits.push({ name: habit.name, checkIns });
  }
  return habits;
}

/** Reads the JSON files only. The CSV files of an export are for spreadsheets. */
export function* parseMoonlap(archive: ZipArchive, manifestPath: string): Task<MoonlapFile> {
  const pathsByCollection = readManifestFiles(archive, manifestPath);
  const schemas = buildRecordSchemas();
  const recordsByCollection = new Map(
    EXPORTED_COLLECTIONS.map((collection) => [collection, new Map<string, AnyRecord>()]),
  );
  const files = EXPORTED_COLLECTIONS.flatMap((collection) =>
    (pathsByCollection[collection] ?? []).map((path) => ({
      collection,
      path: getDirectory(manifestPath) + path,
    })),
  );
  const readFiles = mapSubtasks(files, ({ collection, path }) =>
    readRecordFile(archive, path, schemas[collection], recordsByCollection.get(collection)!),
  );
  yield* runSubtask(readFiles, 0, 0.95);

  const records = buildRecordLists((name) => [...recordsByCollection.get(name)!.values()]);
  return { source: 'moonlap', habits: yield* runSubtask(listHabits(records), 0.95, 1), records };
}
