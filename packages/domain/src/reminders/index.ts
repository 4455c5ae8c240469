export { getNextHabitReminder, listRemindedHabits, type RemindedHabit } from './habitReminders';
export * from './planReminders';
export * from './relevance';
export type * from './reminder';
export { SPRINT_REMINDER_TIME, getNextSprintReminder } from './sprintReminders';
export { getNextWaterReminder } from './waterReminders';
