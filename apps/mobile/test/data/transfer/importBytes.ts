import { parseHabitImport, type ImportContext } from '@moonlap/domain';
import { planAccountImport, writeImport } from '../../../src/hooks/transfer/accountTransfer';
import type { TaskOptions } from '../../../src/hooks/transfer/runTask';
import type { Account } from '../../../src/session/account';

/** Imports `bytes` as the screen does once the user has agreed. The plan is the free one. */
export async function importBytes(
  account: Account,
  bytes: Uint8Array,
  { today, now }: Pick<ImportContext, 'today' | 'now'>,
  options?: TaskOptions,
) {
  const plan = await planAccountImport(account, parseHabitImport(bytes), {
    today,
    now,
    isPremium: false,
    freeChallengesUntil: '2026-12-01',
    defaultColours: ['#6C63FF'],
  });
  await writeImport(account, plan, options);
  return plan;
}
