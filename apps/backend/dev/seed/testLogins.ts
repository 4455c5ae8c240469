import { addYears } from 'date-fns/addYears';
import type { Dependencies } from '../../src/dependencies.js';
import { setSubscription } from '../../src/services/premium.service.js';
import { pushChanges } from '../../src/services/sync/push.service.js';
import { findOrCreateUser } from '../../src/services/user.service.js';
import { MAX_PUSH_CHANGE_COUNT } from '../../src/validators/sync.validator.js';
import { getSampleDay, HISTORY_DAY_COUNT } from './sampleCalendar.js';
import { buildHabitChanges } from './sampleHabits.js';
import { buildSprintChanges } from './sampleSprints.js';
import { buildWellbeingChanges } from './sampleWellbeing.js';

export const FREE_TEST_EMAIL = 'free@moonlap.test';
export const PREMIUM_TEST_EMAIL = 'premium@moonlap.test';

async function pushSampleYear(dependencies: Dependencies, userId: string): Promise<void> {
  const now = dependencies.clock.getNow();
  const today = getSampleDay(now, 0).date;
  const allChanges = [
    ...buildHabitChanges(now),
    ...buildSprintChanges(now),
    ...buildWellbeingChanges(now),
  ];
  for (let start = 0; start < allChanges.length; start += MAX_PUSH_CHANGE_COUNT) {
    const changes = allChanges.slice(start, start + MAX_PUSH_CHANGE_COUNT);
    const { results } = await pushChanges(dependencies, { id: userId }, { today, changes });
    if (results.length > 0) {
      throw new Error(`A sample change was not stored as sent: ${JSON.stringify(results[0])}`);
    }
  }
}

/** Creates the two test accounts. An account that already holds records is left as it is. */
export async function seedTestLogins(dependencies: Dependencies): Promise<void> {
  const { clock, dataSource } = dependencies;
  const now = clock.getNow();
  await findOrCreateUser(dataSource.manager, FREE_TEST_EMAIL, now);

  const createdAt = new Date(getSampleDay(now, HISTORY_DAY_COUNT).getTimestamp(0));
  const premiumUser = await findOrCreateUser(dataSource.manager, PREMIUM_TEST_EMAIL, createdAt);
  if (premiumUser.syncVersion === 0) {
    const subscription = { premiumUntil: addYears(now, 1), planId: 'yearly' };
    await setSubscription(dataSource, premiumUser.id, subscription, createdAt);
    await pushSampleYear(dependencies, premiumUser.id);
  }
}
