import type { EnergyLog, Sphere, Sprint } from '@moonlap/api-client';
import { MINUTES_PER_HOUR, roundToDecimals, sumNumbers, type LocalDate } from '../common';
import { getSprintDayNumber, getSprintPhase, SPRINT_ACTION_DAYS } from './phases';
import { getSprintPlan } from './setup';
import { SPHERES } from './spheres';

const PACE_ROUNDING_MINUTES = 5;
const MIN_ROUNDED_PACE_MINUTES = 20;

export interface SphereEnergy {
  sphere: Sphere;
  plannedMinutes: number;
  loggedMinutes: number;
  /** Zero once the plan is met. */
  remainingMinutes: number;
  /** Logged over planned; above 1 beyond the plan. */
  fraction: number;
}

export interface SprintPace {
  sphere: Sphere;
  remainingMinutes: number;
  /** The action days left, today included. */
  remainingDayCount: number;
  minutesPerDay: number;
}

/** Returns the entries of one sprint, the latest day first and within it the latest entry first. */
export function listSprintLogs(logs: readonly EnergyLog[], sprintId: string): EnergyLog[] {
  return logs
    .filter((log) => log.sprintId === sprintId)
    .sort(
      (first, second) =>
        Date.parse(second.date) - Date.parse(first.date) ||
        Date.parse(second.createdAt) - Date.parse(first.createdAt),
    );
}

export function sumLogMinutes(logs: readonly EnergyLog[]): number {
  return sumNumbers(logs.map((log) => log.minutes));
}

/** `logs` may hold the entries of other sprints. */
export function listSphereEnergies(sprint: Sprint, logs: readonly EnergyLog[]): SphereEnergy[] {
  const plan = getSprintPlan(sprint);
  return SPHERES.map((sphere) => {
    const plannedMinutes = plan[sphere] * MINUTES_PER_HOUR;
    const loggedMinutes = sumLogMinutes(
      logs.filter((log) => log.sprintId === sprint.id && log.sphere === sphere),
    );
    return {
      sphere,
      plannedMinutes,
      loggedMinutes,
      remainingMinutes: Math.max(0, plannedMinutes - loggedMinutes),
      fraction: loggedMinutes / plannedMinutes,
    };
  });
}

export function sumLoggedMinutes(energies: readonly SphereEnergy[]): number {
  return sumNumbers(energies.map((energy) => energy.loggedMinutes));
}

/** Returns quarter hours exactly, and any other duration to one decimal. */
export function convertToHours(minutes: number): number {
  return roundToDecimals(
    minutes / MINUTES_PER_HOUR,
    minutes % (MINUTES_PER_HOUR / 4) === 0 ? 2 : 1,
  );
}

/** Returns the sphere with the smallest share of its plan logged, or undefined if all are met. */
export function findSphereFurthestBehind(
  energies: readonly SphereEnergy[],
): SphereEnergy | undefined {
  return energies
    .filter((energy) => energy.remainingMinutes > 0)
    .sort(
      (first, second) =>
        first.fraction - second.fraction || second.remainingMinutes - first.remainingMinutes,
    )[0];
}

function roundPace(minutesPerDay: number): number {
  return minutesPerDay < MIN_ROUNDED_PACE_MINUTES
    ? Math.ceil(minutesPerDay)
    : Math.round(minutesPerDay / PACE_ROUNDING_MINUTES) * PACE_ROUNDING_MINUTES;
}

/** Returns null outside the action days and once every sphere has met its plan. */
export function getSprintPace(
  sprint: Sprint,
  energies: readonly SphereEnergy[],
  today: LocalDate,
): SprintPace | null {
  const energy = findSphereFurthestBehind(energies);
  if (!energy || getSprintPhase(sprint, today) !== 'action') {
    return null;
  }
  const { sphere, remainingMinutes } = energy;
  const remainingDayCount = SPRINT_ACTION_DAYS - getSprintDayNumber(sprint.startDate, today) + 1;
  return {
    sphere,
    remainingMinutes,
    remainingDayCount,
    minutesPerDay: roundPace(remainingMinutes / remainingDayCount),
  };
}
