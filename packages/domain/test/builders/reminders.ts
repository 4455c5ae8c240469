import type { CheckIn, Habit, Sprint, WaterDay, WaterSettings } from '@moonlap/api-client';
import { getLocalDate } from '../../src/common';
import { DEFAULT_FREE_CHALLENGES_UNTIL } from '../../src/habits';
import type { ReminderRecords } from '../../src/reminders';
import { buildWaterSettings } from './water';

export interface ReminderRecordsOptions {
  habits?: Habit[];
  checkIns?: CheckIn[];
  sprints?: Sprint[];
  waterSettings?: Partial<WaterSettings>;
  waterDays?: WaterDay[];
  isPremium?: boolean;
}

/** Returns the records of a premium account at `now`, with water reminders off. */
export function buildReminderRecords(
  now: Date,
  {
    habits = [],
    checkIns = [],
    sprints = [],
    waterSettings,
    waterDays = [],
    isPremium = true,
  }: ReminderRecordsOptions,
): ReminderRecords {
  return {
    habits,
    sprints,
    waterSettings: buildWaterSettings(waterSettings),
    plan: {
      isPremium,
      today: getLocalDate(now),
      freeChallengesUntil: DEFAULT_FREE_CHALLENGES_UNTIL,
    },
    hasCheckIn: (habitId, date) =>
      checkIns.some((checkIn) => checkIn.habitId === habitId && checkIn.date === date),
    getWaterDay: (date) => waterDays.find((waterDay) => waterDay.date === date),
  };
}
