import { Like } from 'typeorm';
import { collections } from './collections.js';
import { getStatements } from './statements.js';
import type { Collection, Row, SyncContext } from './types.js';

/** Returns the account's rows among `ids`, and the parent collection's among `parentIds`. */
export async function findRows(
  { manager, account }: SyncContext,
  { name, parent }: Collection,
  ids: string[],
  parentIds: string[] = [],
): Promise<{ rows: Row[]; parentRows: Row[] }> {
  const sql = getStatements(manager.dataSource).findRows[name];
  const [found] = await manager.query(
    sql,
    parent ? [account.id, ids, parentIds] : [account.id, ids],
  );
  return found;
}

/** Inserts or replaces `rows`, whose ids must differ, and gives each the account's next version. */
export async function saveRows(
  { manager, account, now }: SyncContext,
  { name }: Collection,
  rows: Row[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const values = rows.map(({ record, ...columns }, index) => ({
    ...record,
    ...columns,
    isDeleted: record === null,
    syncVersion: account.syncVersion + index + 1,
  }));
  account.syncVersion += rows.length;
  const sql = getStatements(manager.dataSource).saveRows[name];
  await manager.query(sql, [account.id, JSON.stringify(values), now, account.syncVersion]);
}

/** Leaves no tombstones for the children: a client drops them when it pulls the parent's. */
export async function deleteChildRows(
  { manager, account }: SyncContext,
  parentCollection: Collection,
  parentId: string,
): Promise<void> {
  const children = collections.filter(({ parent }) => parent?.name === parentCollection.name);
  for (const { entity } of children) {
    await manager.delete(entity, { userId: account.id, id: Like(`${parentId}:%`) });
  }
}

/** Returns how many of `newRowCount` further rows the collection's quota admits. */
export async function countAdmissibleRows(
  { manager, account }: SyncContext,
  { entity, quota }: Collection,
  newRowCount: number,
): Promise<number> {
  // Each row took a version, so an account with few versions needs no count.
  if (newRowCount === 0 || account.syncVersion + newRowCount <= quota) {
    return newRowCount;
  }
  const { tableName } = manager.dataSource.getMetadata(entity);
  const [{ rowCount }]: [{ rowCount: number }] = await manager.query(
    `SELECT count(*) AS "rowCount" FROM ${tableName} WHERE user_id = $1`,
    [account.id],
  );
  return Math.min(newRowCount, quota - rowCount);
}
