import type { CollectionName } from '@moonlap/api-client';
import {
  DAYS_PER_WEEK,
  FREE_HABIT_LIMIT,
  INPUT_LIMITS,
  sumNumbers,
  type Adaptation,
  type Frequency,
  type ImportPlan,
  type ImportSource,
  type PlannedHabit,
} from '@moonlap/domain';
import type { Formatter } from './formatter';
import { describeSchedule } from './habitText';

export const IMPORT_SOURCE_NAMES: Record<ImportSource, string> = {
  moonlap: 'Moonlap',
  loop: 'Loop Habit Tracker',
  habitBull: 'HabitBull',
};

const PERIOD_NAMES: Record<number, string> = {
  [DAYS_PER_WEEK]: 'a week',
  30: 'a month',
  31: 'a month',
};

/** Every kind of record except habits and check-ins, which lead the summary. */
const OTHER_RECORD_KINDS: { collections: CollectionName[]; singular: string; plural?: string }[] = [
  { collections: ['checkInNotes'], singular: 'note' },
  { collections: ['sprints'], singular: 'sprint' },
  { collections: ['energyLogs'], singular: 'time entry', plural: 'time entries' },
  { collections: ['reflections'], singular: 'reflection' },
  { collections: ['waterDays'], singular: 'day of water', plural: 'days of water' },
  { collections: ['weightEntries'], singular: 'weigh-in' },
  { collections: ['foodEntries'], singular: 'food entry', plural: 'food entries' },
  {
    collections: ['habitOrders', 'waterSettings', 'nutritionTargets', 'themeChoices'],
    singular: 'setting',
  },
];

/** Returns texts such as "12 notes" for what `plan` adds besides habits and check-ins. */
export function listOtherRecordCounts({ counts }: ImportPlan, formatter: Formatter): string[] {
  return OTHER_RECORD_KINDS.flatMap(({ collections, singular, plural }) => {
    const count = sumNumbers(collections.map((collection) => counts[collection]));
    return count > 0 ? [formatter.formatCount(count, singular, plural)] : [];
  });
}

/** Returns "2 habits, 140 check-ins and 3 notes". */
export function describePlanCounts(plan: ImportPlan, formatter: Formatter): string {
  const { habits, checkIns } = plan.counts;
  const parts = [
    ...(habits > 0 ? [formatter.formatCount(habits, 'habit')] : []),
    ...(checkIns > 0 ? [formatter.formatCount(checkIns, 'check-in')] : []),
    ...listOtherRecordCounts(plan, formatter),
  ];
  const lastPart = parts.pop() ?? 'nothing new';
  return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
}

export function describePlannedHabit(
  { status, habit, checkIns, notes }: PlannedHabit,
  formatter: Formatter,
): string {
  if (status === 'existing') {
    return 'Already in Moonlap';
  }
  const parts = [
    status === 'unfinished' ? 'Finishing its import' : describeSchedule(habit, formatter),
    checkIns.length > 0 ? formatter.formatCount(checkIns.length, 'check-in') : 'No check-ins',
    ...(notes.length > 0 ? [formatter.formatCount(notes.length, 'note')] : []),
  ];
  return parts.join(' · ');
}

function describeFrequency({ count, periodDays }: Frequency): string {
  const times = ['Once', 'Twice'][count - 1] ?? `${count} times`;
  return `${times} ${PERIOD_NAMES[periodDays] ?? `in ${periodDays} days`}`;
}

export function describeAdaptation(adaptation: Adaptation, { formatCount }: Formatter): string {
  switch (adaptation.code) {
    case 'nameShortened':
      return `The name is cut to ${INPUT_LIMITS.habitName.max} characters.`;
    case 'notesShortened':
      return `${formatCount(adaptation.count, 'note is', 'notes are')} cut to ${INPUT_LIMITS.noteText.max} characters.`;
    case 'nameInUse':
      return 'You already have a habit with this name. You’ll have both.';
    case 'deletedBefore':
      return 'You deleted this habit earlier. Importing brings it back.';
    case 'archivedByLimit':
      return `The free plan has room for ${FREE_HABIT_LIMIT} active habits.`;
    case 'scheduleChanged':
      return `“${describeFrequency(adaptation.frequency)}” becomes fixed days from now on. Past streaks stay whole.`;
    case 'amountsConverted': {
      if (!adaptation.hasTarget) {
        return 'The file has no target, so every day with an amount becomes a check-in.';
      }
      const missedText = formatCount(
        adaptation.missedTargetCount,
        'other day is',
        'other days are',
      );
      return `Days that met the target become check-ins.${adaptation.missedTargetCount > 0 ? ` ${missedText} left out.` : ''}`;
    }
    case 'skipsConverted':
      return `${formatCount(adaptation.count, 'skipped day becomes a break', 'skipped days become breaks')}.`;
    case 'oldHistoryUnscheduled':
      return 'The oldest check-ins are kept, but count in no streak.';
    case 'futureDatesDropped':
      return `${formatCount(adaptation.count, 'entry with a future date is', 'entries with future dates are')} left out.`;
    case 'historyDropped':
      return `${formatCount(adaptation.count, 'entry is', 'entries are')} left out, because history only arrives with a new habit. To use the file’s history instead, delete the habit first.`;
    case 'schedulesMissing':
      return 'HabitBull doesn’t export schedules, so habits arrive as daily. You can change that afterwards.';
    case 'descriptionsDropped':
      return 'Habit descriptions and questions aren’t kept.';
    case 'sprintSuperseded':
      return 'Only one sprint can run at a time, so the one in this file joins your past sprints.';
    case 'existingRecordsKept':
      return `${formatCount(adaptation.count, 'entry that you already have or deleted stays as it is', 'entries that you already have or deleted stay as they are')}.`;
    case 'orphansDropped':
      return `${formatCount(adaptation.count, 'entry is', 'entries are')} left out, because the habit or sprint is gone.`;
  }
}
