export * from './activityLevels';
export {
  getCompletion,
  getCompletionPercent,
  getHabitCompletion,
  getRecentHabitCompletion,
  type Completion,
} from './completion';
export * from './dailyCounts';
export * from './perfectDays';
export * from './streakRanking';
export * from './weeklyTrend';
