import type { DataSource, EntityMetadata } from 'typeorm';
import { recordSchemas, type CollectionName } from '../../validators/sync.validator.js';
import { collections } from './collections.js';
import type { Collection } from './types.js';

type ColumnMetadata = EntityMetadata['columns'][number];

interface Table {
  name: string;
  /** The columns that hold the fields of the collection's record, in the record's order. */
  recordColumns: ColumnMetadata[];
}

/**
 * The SQL of sync, derived once from the entities. Records travel to and from PostgreSQL as JSON,
 * so a statement is the same for one row and for thousands, and no entity is instantiated.
 */
export interface Statements {
  /** $1: user id, $2: ids and, if the collection has a parent, $3: the parents' ids. */
  findRows: Record<CollectionName, string>;
  /** $1: user id, $2: the rows as a JSON array, $3: now, $4: the account's new version. */
  saveRows: Record<CollectionName, string>;
  /** $1: user id, $2: version to start after, $3: last version, $4: byte limit. */
  findChanges: string;
}

function getTable(dataSource: DataSource, { name, entity }: Collection): Table {
  const metadata = dataSource.getMetadata(entity);
  const recordColumns = Object.keys(recordSchemas[name].shape).map((field) => {
    const column = metadata.findColumnWithPropertyName(field);
    if (!column) {
      throw new Error(`${entity.name} has no column for the field "${field}".`);
    }
    return column;
  });
  return { name: metadata.tableName, recordColumns };
}

function formatTimestamp(columnName: string): string {
  return `to_char(${columnName} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildRecordJson({ recordColumns }: Table): string {
  const pairs = recordColumns.map(({ propertyName, databaseName, type }) => {
    const value = type === 'timestamptz' ? formatTimestamp(databaseName) : databaseName;
    return `'${propertyName}', ${value}`;
  });
  return `json_build_object(${pairs.join(', ')})`;
}

/**
 * Looks up each id on its own; the LIMIT keeps the planner from merging the lookups. For
 * `id = ANY(...)` it reads all rows of the account whenever its statistics take that to be small.
 */
function buildRowArray(table: Table, idsParameter: string): string {
  return `
    SELECT coalesce(json_agg(json_build_object(
      'id', id,
      'updatedAt', ${formatTimestamp('updated_at')},
      'sentUpdatedAt', ${formatTimestamp('sent_updated_at')},
      'adjustmentCode', adjustment_code,
      'record', CASE WHEN deleted_at IS NULL THEN ${buildRecordJson(table)} END
    )), '[]')
    FROM unnest(${idsParameter}::text[]) AS sent_id,
      LATERAL (SELECT * FROM ${table.name} WHERE user_id = $1 AND id = sent_id LIMIT 1) AS found`;
}

function buildFindRows(table: Table, parentTable: Table | undefined): string {
  const parentRowArray = parentTable ? buildRowArray(parentTable, '$3') : `'[]'::json`;
  return `SELECT (${buildRowArray(table, '$2')}) AS rows, (${parentRowArray}) AS "parentRows"`;
}

function buildSaveRows({ name, recordColumns }: Table): string {
  const fields = recordColumns.map(({ propertyName }) => `"${propertyName}"`);
  const fieldTypes = recordColumns.map(
    ({ propertyName, type, isArray }) => `"${propertyName}" ${String(type)}${isArray ? '[]' : ''}`,
  );
  const columnNames = [
    ...['sync_version', 'sent_updated_at', 'adjustment_code', 'deleted_at'],
    ...recordColumns.map(({ databaseName }) => databaseName),
  ];
  const assignments = columnNames
    .filter((columnName) => columnName !== 'id')
    .map((columnName) => `${columnName} = excluded.${columnName}`);
  return `
    WITH account AS (UPDATE users SET sync_version = $4 WHERE id = $1)
    INSERT INTO ${name} (user_id, ${columnNames.join(', ')})
    SELECT $1, "syncVersion", "sentUpdatedAt", "adjustmentCode",
      CASE WHEN "isDeleted" THEN $3::timestamptz END, ${fields.join(', ')}
    FROM json_to_recordset($2) AS sent (
      "syncVersion" bigint, "sentUpdatedAt" timestamptz, "adjustmentCode" text,
      "isDeleted" boolean, ${fieldTypes.join(', ')}
    )
    ON CONFLICT (user_id, id) DO UPDATE SET ${assignments.join(', ')}`;
}

function buildTableChanges(collectionName: CollectionName, table: Table): string {
  const tombstoneJson = `json_build_object('id', id, 'updatedAt', ${formatTimestamp('updated_at')})`;
  return `
    SELECT sync_version, CASE WHEN deleted_at IS NULL
      THEN json_build_object('collection', '${collectionName}', 'record', ${buildRecordJson(table)})
      ELSE json_build_object('collection', '${collectionName}', 'tombstone', ${tombstoneJson})
    END AS change
    FROM ${table.name} WHERE user_id = $1 AND sync_version > $2 AND sync_version <= $3`;
}

/** One statement reads all tables in one snapshot. The row that passes the byte limit is the last. */
function buildFindChanges(tableChanges: string[]): string {
  return `
    SELECT sync_version AS "syncVersion", change, total_bytes AS "totalBytes" FROM (
      SELECT *, sum(octet_length(change::text)) OVER (ORDER BY sync_version) AS total_bytes
      FROM (${tableChanges.join(' UNION ALL ')}) AS changes
    ) AS measured
    WHERE total_bytes - octet_length(change::text) < $4
    ORDER BY sync_version`;
}

function mapCollections<Value>(
  getValue: (collection: Collection) => Value,
): Record<CollectionName, Value> {
  const entries = collections.map((collection) => [collection.name, getValue(collection)]);
  return Object.fromEntries(entries);
}

function buildStatements(dataSource: DataSource): Statements {
  const tables = mapCollections((collection) => getTable(dataSource, collection));
  return {
    findRows: mapCollections(({ name, parent }) =>
      buildFindRows(tables[name], parent && tables[parent.name]),
    ),
    saveRows: mapCollections(({ name }) => buildSaveRows(tables[name])),
    findChanges: buildFindChanges(
      collections.map(({ name }) => buildTableChanges(name, tables[name])),
    ),
  };
}

let statements: Statements | undefined;

/** Every data source has the same entities, so the first one serves for all. */
export function getStatements(dataSource: DataSource): Statements {
  statements ??= buildStatements(dataSource);
  return statements;
}
