import type { Dependencies } from '../../dependencies.js';
import type { UserEntity } from '../../entities/user.entity.js';
import type { Change, PullResponse } from '../../validators/sync.validator.js';
import { getStatements } from './statements.js';

const MAX_PAGE_CHANGE_COUNT = 2000;
const MAX_PAGE_BYTES = 4 * 1024 * 1024;

interface ChangeRow {
  syncVersion: number;
  change: Change;
  /** The size of this change and of those before it. */
  totalBytes: number;
}

/**
 * Returns the page of changes after `sentCursor`.
 *
 * A page is read as a range of versions, so its cost does not depend on the size of the account.
 * Edits and deletions leave gaps in the versions, so ranges are added until the page is half full.
 */
export async function pullChanges(
  { dataSource }: Dependencies,
  { id: userId, syncVersion: latestCursor }: Pick<UserEntity, 'id' | 'syncVersion'>,
  sentCursor: number,
): Promise<PullResponse> {
  const sql = getStatements(dataSource).findChanges;
  const changes: Change[] = [];
  let remainingBytes = MAX_PAGE_BYTES;
  // A cursor ahead of the account means that the database was restored from a backup.
  let cursor = sentCursor <= latestCursor ? sentCursor : 0;

  while (cursor < latestCursor && changes.length < MAX_PAGE_CHANGE_COUNT / 2) {
    const endVersion = Math.min(cursor + MAX_PAGE_CHANGE_COUNT - changes.length, latestCursor);
    const parameters = [userId, cursor, endVersion, remainingBytes];
    const rows: ChangeRow[] = await dataSource.query(sql, parameters);
    changes.push(...rows.map(({ change }) => change));

    const lastRow = rows.at(-1);
    remainingBytes -= lastRow?.totalBytes ?? 0;
    if (lastRow && remainingBytes <= 0) {
      return { changes, cursor: lastRow.syncVersion, latestCursor };
    }
    cursor = endVersion;
  }
  return { changes, cursor, latestCursor };
}
