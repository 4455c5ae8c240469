import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../errors/httpError.js';
import { lockAccount } from './account.js';
import { getTodayRange } from './dates.js';
import type { SyncContext } from './types.js';

/** Runs `operation` in a transaction that holds the lock on the user's account. */
export async function runSyncTransaction<Result>(
  { clock, config, dataSource }: Dependencies,
  { userId, today }: { userId: string; today: string },
  operation: (context: SyncContext) => Promise<Result>,
): Promise<Result> {
  const now = clock.getNow().toISOString();
  const { minDate, maxDate } = getTodayRange(now);
  if (today < minDate || today > maxDate) {
    throw new HttpError(
      'clock_mismatch',
      `today must be between ${minDate} and ${maxDate}, received ${today}.`,
    );
  }

  return dataSource.transaction(async (manager) => {
    const account = await lockAccount(manager, userId);
    const { freeChallengesUntil } = config;
    return operation({ manager, account, now, today, freeChallengesUntil });
  });
}
