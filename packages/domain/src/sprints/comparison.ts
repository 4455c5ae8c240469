import type { Sphere } from '@moonlap/api-client';
import { roundToDecimals } from '../common';
import { convertToHours } from './energy';
import type { SprintReport } from './report';

export interface ComparisonRow {
  /** The total and the spheres are in hours, and completion is in percent. */
  measure: 'total' | Sphere | 'completion' | 'perfectDays';
  previous: number;
  current: number;
  difference: number;
}

function buildRow(
  measure: ComparisonRow['measure'],
  previous: number,
  current: number,
): ComparisonRow {
  return { measure, previous, current, difference: roundToDecimals(current - previous, 2) };
}

/** Habits are compared only when both sprints had some that were due. */
export function compareSprints(previous: SprintReport, current: SprintReport): ComparisonRow[] {
  const hourRows = [
    buildRow(
      'total',
      convertToHours(previous.loggedMinutes),
      convertToHours(current.loggedMinutes),
    ),
    ...current.energies.map(({ sphere, loggedMinutes }, index) =>
      buildRow(
        sphere,
        convertToHours(previous.energies[index]!.loggedMinutes),
        convertToHours(loggedMinutes),
      ),
    ),
  ];
  if (previous.completion.percent === null || current.completion.percent === null) {
    return hourRows;
  }
  return [
    ...hourRows,
    buildRow('completion', previous.completion.percent, current.completion.percent),
    buildRow('perfectDays', previous.perfectDayCount, current.perfectDayCount),
  ];
}
