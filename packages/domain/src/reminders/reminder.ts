import type { Habit, Sprint, WaterDay } from '@moonlap/api-client';
import type { LocalDate } from '../common';
import type { PlanContext } from '../habits';
import type { WaterPreferences } from '../water';

/** What a reminder is about. `date` is the day that its action applies to. */
export type ReminderSubject =
  | { kind: 'habit'; habitId: string; date: LocalDate }
  | { kind: 'water'; date: LocalDate }
  | { kind: 'sprint'; sprintId: string; date: LocalDate };

export interface Reminder {
  id: string;
  subject: ReminderSubject;
  /** Milliseconds since the epoch. */
  triggerAt: number;
}

/** History is read by key, so the cost of planning does not depend on its length. */
export interface ReminderRecords {
  habits: readonly Habit[];
  sprints: readonly Sprint[];
  waterSettings: WaterPreferences;
  plan: PlanContext;
  hasCheckIn(habitId: string, date: LocalDate): boolean;
  getWaterDay(date: LocalDate): WaterDay | undefined;
}
