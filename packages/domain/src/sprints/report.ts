import type { EnergyLog, Habit, Sprint } from '@moonlap/api-client';
import {
  getCompletion,
  isPerfectDay,
  listDailyCounts,
  type Completion,
  type DailyCount,
  type HabitHistory,
} from '../statistics';
import { listSphereEnergies, sumLoggedMinutes, type SphereEnergy } from './energy';
import { getLatestActionDate, getSprintCutoffDate } from './phases';

export interface SprintHabitResult extends Completion {
  habit: Habit;
  percent: number;
}

export interface SprintReport {
  sprint: Sprint;
  energies: SphereEnergy[];
  loggedMinutes: number;
  completion: Completion;
  /** The habits that were due at least once, best first. */
  habitResults: SprintHabitResult[];
  dailyCounts: DailyCount[];
  perfectDayCount: number;
}

/** Covers the due days among days 1 to 21. A sprint that ended earlier is covered up to its end. */
export function buildSprintReport(
  sprint: Sprint,
  logs: readonly EnergyLog[],
  history: HabitHistory,
): SprintReport {
  const { startDate } = sprint;
  const endDate = getLatestActionDate(sprint, history.today);
  const sprintHistory = { ...history, today: getSprintCutoffDate(sprint, history.today) };
  const energies = listSphereEnergies(sprint, logs);
  const dailyCounts = listDailyCounts(sprintHistory, startDate, endDate);
  const habitResults = history.habits
    .map((habit) => ({
      habit,
      ...getCompletion({ ...sprintHistory, habits: [habit] }, startDate, endDate),
    }))
    .filter((result): result is SprintHabitResult => result.percent !== null)
    .sort((first, second) => second.percent - first.percent);

  return {
    sprint,
    energies,
    loggedMinutes: sumLoggedMinutes(energies),
    completion: getCompletion(sprintHistory, startDate, endDate),
    habitResults,
    dailyCounts,
    perfectDayCount: dailyCounts.filter(isPerfectDay).length,
  };
}
