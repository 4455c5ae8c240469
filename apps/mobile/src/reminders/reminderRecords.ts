import { getCheckInId, type PlanContext, type ReminderRecords } from '@moonlap/domain';
import type { CollectionName } from '@moonlap/api-client';
import type { Account } from '../session/account';
import type { SessionManager } from '../session/sessionManager';
import { isPremiumAt } from '../session/user';
import type { RecordStore } from '../store/recordStore';
import { readWaterSettings } from '../store/waterLog';

/** The collections that `readReminderRecords` reads. */
export const REMINDER_COLLECTIONS: readonly CollectionName[] = [
  'habits',
  'checkIns',
  'sprints',
  'waterDays',
  'waterSettings',
];

export function readPlanContext(manager: SessionManager, account: Account, now: Date): PlanContext {
  return {
    isPremium: isPremiumAt(account.user.getState(), now),
    today: manager.device.getToday(),
    freeChallengesUntil: manager.state.getState().remoteConfig.freeChallengesUntil,
  };
}

export function readReminderRecords(store: RecordStore, plan: PlanContext): ReminderRecords {
  return {
    plan,
    habits: store.getRecords('habits'),
    sprints: store.getRecords('sprints'),
    waterSettings: readWaterSettings(store),
    hasCheckIn: (habitId, date) =>
      store.getRecord('checkIns', getCheckInId(habitId, date)) !== undefined,
    getWaterDay: (date) => store.getRecord('waterDays', date),
  };
}
