import { getWeekday, listWeekdays, sumNumbers } from '../common';
import { getCompletionPercent, type DailyCount } from '../statistics';
import { findSphereFurthestBehind } from './energy';
import type { SprintHabitResult, SprintReport } from './report';
import { SPHERE_NAMES } from './spheres';

/** A habit that was due on fewer days is not ranked. */
const MIN_RANKED_DUE_COUNT = 3;
/** Percentage points by which a habit or weekday must differ before it is singled out. */
const MIN_PERCENT_GAP = 15;
/** One bad Friday says nothing about Fridays. */
const MIN_MISSED_DATE_COUNT = 2;

export interface SprintFact {
  kind:
    'completion' | 'hardestWeekday' | 'hours' | 'perfectDays' | 'strongestHabit' | 'weakestHabit';
  text: string;
}

function getPercentDone(counts: readonly DailyCount[]): number | null {
  return getCompletionPercent(
    sumNumbers(counts.map((count) => count.doneCount)),
    sumNumbers(counts.map((count) => count.dueCount)),
  );
}

/** Returns the weekday that was missed repeatedly and clearly more than every other one. */
function findHardestWeekday(dailyCounts: readonly DailyCount[]): number | undefined {
  const [hardest, runnerUp] = listWeekdays(0)
    .flatMap((weekday) => {
      const counts = dailyCounts.filter(({ date }) => getWeekday(date) === weekday);
      const percent = getPercentDone(counts);
      const missedDateCount = counts.filter((count) => count.doneCount < count.dueCount).length;
      return percent === null ? [] : [{ weekday, percent, missedDateCount }];
    })
    .sort((first, second) => first.percent - second.percent);

  if (!hardest || !runnerUp) {
    return undefined;
  }
  const standsOut =
    hardest.missedDateCount >= MIN_MISSED_DATE_COUNT &&
    runnerUp.percent - hardest.percent >= MIN_PERCENT_GAP;
  return standsOut ? hardest.weekday : undefined;
}

/** Leaves out an end of the ranking that two habits share. `habitResults` is sorted best first. */
function findHabitExtremes(habitResults: readonly SprintHabitResult[]): {
  strongest?: SprintHabitResult;
  weakest?: SprintHabitResult;
} {
  const ranked = habitResults.filter(({ dueCount }) => dueCount >= MIN_RANKED_DUE_COUNT);
  const strongest = ranked[0];
  const weakest = ranked[ranked.length - 1];
  if (!strongest || !weakest || strongest.percent - weakest.percent < MIN_PERCENT_GAP) {
    return {};
  }
  const isUnique = ({ percent }: SprintHabitResult): boolean =>
    ranked.filter((result) => result.percent === percent).length === 1;
  return {
    strongest: isUnique(strongest) ? strongest : undefined,
    weakest: isUnique(weakest) ? weakest : undefined,
  };
}

function describeHours({ energies, loggedMinutes }: SprintReport): string | undefined {
  if (loggedMinutes === 0) {
    return undefined;
  }
  const behind = findSphereFurthestBehind(energies);
  if (!behind) {
    return 'Every sphere got its hours.';
  }
  const percent = getCompletionPercent(behind.loggedMinutes, behind.plannedMinutes);
  const share =
    behind.loggedMinutes === 0 ? 'none' : percent === 50 ? 'half' : `${Math.max(1, percent ?? 0)}%`;
  return `${SPHERE_NAMES[behind.sphere]} got ${share} of its hours.`;
}

function describeHabit({ habit, doneCount, dueCount }: SprintHabitResult, verdict: string): string {
  return `“${habit.name}” ${verdict}: ${doneCount} of ${dueCount} done.`;
}

/** Returns the facts that the data supports, the most telling first. */
export function listSprintFacts(
  report: SprintReport,
  getWeekdayName: (weekday: number) => string,
): SprintFact[] {
  const { completion, perfectDayCount } = report;
  const hardestWeekday = findHardestWeekday(report.dailyCounts);
  const { strongest, weakest } = findHabitExtremes(report.habitResults);
  const candidates: { kind: SprintFact['kind']; text: string | false | undefined }[] = [
    {
      kind: 'completion',
      text: completion.percent !== null && `${completion.percent}% of habits done.`,
    },
    {
      kind: 'hardestWeekday',
      text: hardestWeekday !== undefined && `${getWeekdayName(hardestWeekday)}s were hardest.`,
    },
    { kind: 'hours', text: describeHours(report) },
    {
      kind: 'perfectDays',
      text:
        perfectDayCount > 0 &&
        `${perfectDayCount} perfect ${perfectDayCount === 1 ? 'day' : 'days'}.`,
    },
    { kind: 'strongestHabit', text: strongest && describeHabit(strongest, 'held best') },
    { kind: 'weakestHabit', text: weakest && describeHabit(weakest, 'slipped most') },
  ];
  return candidates.flatMap(({ kind, text }) => (text ? [{ kind, text }] : []));
}
