import { randomUUID } from 'node:crypto';
import type { CheckIn, Habit } from '../../src/validators/habit.validator.js';
import type { Change } from '../../src/validators/sync.validator.js';
import {
  getPseudoRandom,
  getSampleDay,
  HISTORY_DAY_COUNT,
  listSampleDays,
  type SampleDay,
} from './sampleCalendar.js';

interface HabitPlan {
  fields: Pick<Habit, 'name' | 'icon' | 'colour' | 'sphere'> & Partial<Habit>;
  startedDaysAgo: number;
  /** Every due day within this many days before today is checked. */
  unbrokenDayCount: number;
  completionRate: number;
  checkInHour: number;
  isDoneToday: boolean;
}

const HABIT_PLANS: HabitPlan[] = [
  {
    fields: { name: 'Read 20 pages', icon: '📚', colour: '#6C63FF', sphere: 'joy' },
    startedDaysAgo: HISTORY_DAY_COUNT,
    unbrokenDayCount: 46,
    completionRate: 0.88,
    checkInHour: 8,
    isDoneToday: true,
  },
  {
    fields: {
      name: 'Morning run',
      icon: '🏃',
      colour: '#F2557A',
      sphere: 'drive',
      weekdays: [1, 3, 5],
      reminderTime: '07:00',
    },
    startedDaysAgo: 340,
    unbrokenDayCount: 28,
    completionRate: 0.8,
    checkInHour: 7,
    isDoneToday: true,
  },
  {
    fields: { name: 'Stretch', icon: '🧘', colour: '#14A89A', sphere: 'foundation' },
    startedDaysAgo: 290,
    unbrokenDayCount: 17,
    completionRate: 0.82,
    checkInHour: 9,
    isDoneToday: true,
  },
  {
    fields: {
      name: 'Practise Spanish',
      icon: '💬',
      colour: '#F2820C',
      sphere: 'drive',
      reminderTime: '19:30',
    },
    startedDaysAgo: 200,
    unbrokenDayCount: 6,
    completionRate: 0.74,
    checkInHour: 20,
    isDoneToday: false,
  },
  {
    fields: {
      name: 'Water the plants',
      icon: '🌱',
      colour: '#22A565',
      sphere: 'foundation',
      scheduleType: 'interval',
      intervalDays: 3,
    },
    startedDaysAgo: 150,
    unbrokenDayCount: 24,
    completionRate: 0.9,
    checkInHour: 18,
    isDoneToday: false,
  },
];

/** A week of illness, so that the statistics have a dip. */
const MISSED_WEEK = { firstDaysAgo: 118, lastDaysAgo: 112 };

function buildHabit(now: Date, plan: HabitPlan): Habit {
  const firstDay = getSampleDay(now, plan.startedDaysAgo);
  return {
    id: randomUUID(),
    scheduleType: 'weekdays',
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    intervalDays: 1,
    startDate: firstDay.date,
    endDate: null,
    previousSchedules: [],
    pauseDateRanges: [],
    reminderTime: null,
    challengeId: null,
    archived: false,
    importedThroughDate: null,
    createdAt: firstDay.getTimestamp(6),
    updatedAt: firstDay.getTimestamp(6),
    ...plan.fields,
  };
}

function isDue(habit: Habit, plan: HabitPlan, day: SampleDay): boolean {
  return habit.scheduleType === 'interval'
    ? (plan.startedDaysAgo - day.daysAgo) % habit.intervalDays === 0
    : habit.weekdays.includes(day.weekday);
}

function isDone(plan: HabitPlan, day: SampleDay): boolean {
  if (day.daysAgo === 0) {
    return plan.isDoneToday;
  }
  if (day.daysAgo <= MISSED_WEEK.firstDaysAgo && day.daysAgo >= MISSED_WEEK.lastDaysAgo) {
    return false;
  }
  return (
    day.daysAgo <= plan.unbrokenDayCount ||
    getPseudoRandom(plan.fields.name, day) < plan.completionRate
  );
}

function buildCheckIn(habit: Habit, plan: HabitPlan, day: SampleDay): CheckIn {
  const createdAt = day.getTimestamp(plan.checkInHour);
  return {
    id: `${habit.id}:${day.date}`,
    habitId: habit.id,
    date: day.date,
    backdated: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export function buildHabitChanges(now: Date): Change[] {
  return HABIT_PLANS.flatMap((plan) => {
    const habit = buildHabit(now, plan);
    const checkInChanges = listSampleDays(now, plan.startedDaysAgo)
      .filter((day) => isDue(habit, plan, day) && isDone(plan, day))
      .map((day) => ({ collection: 'checkIns', record: buildCheckIn(habit, plan, day) }));
    return [{ collection: 'habits', record: habit }, ...checkInChanges];
  });
}
