import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import {
  addDays,
  countDaysBetween,
  getLocalDate,
  getLocalInstant,
  type LocalDate,
} from '../common';
import type { WeightPoint, WeightSeries } from './series';

const WEIGHT_STEPS_KG = [0.5, 1, 2, 5, 10, 20, 50, 100];
const MIN_SECTION_COUNT = 2;
const MAX_SECTION_COUNT = 4;
/** The fraction of a section that stays free below the lowest point. */
const BASELINE_MARGIN = 0.25;
const DAY_STEPS = [1, 2, 3, 7, 14, 21, 28];
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240, 600];
const MAX_DAY_COUNT_FOR_DAY_TICKS = 62;
const MONTHS_PER_YEAR = 12;

export interface WeightScale {
  minKg: number;
  stepKg: number;
  sectionCount: number;
}

/** Returns a vertical axis of round numbers that holds every point, with two to four sections. */
export function getWeightScale(points: readonly WeightPoint[]): WeightScale {
  const weights = points.map(({ kg }) => kg);
  const scales = WEIGHT_STEPS_KG.map((stepKg) => {
    const lowestStep = Math.max(0, Math.floor(Math.min(...weights) / stepKg - BASELINE_MARGIN));
    const highestStep = Math.ceil(Math.max(...weights) / stepKg);
    return {
      minKg: lowestStep * stepKg,
      stepKg,
      sectionCount: Math.max(MIN_SECTION_COUNT, highestStep - lowestStep),
    };
  });
  return scales.find(({ sectionCount }) => sectionCount <= MAX_SECTION_COUNT)!;
}

export type TimeAxis = Pick<WeightSeries, 'startDate' | 'endDate'>;

/** Returns the position of `date` on the axis, from 0 to 1. */
export function getDatePosition({ startDate, endDate }: TimeAxis, date: LocalDate): number {
  return countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
}

/** An average stands in the middle of its dates. */
export function getPointPosition(axis: TimeAxis, point: WeightPoint): number {
  return (getDatePosition(axis, point.startDate) + getDatePosition(axis, point.endDate)) / 2;
}

export interface TimeTick {
  date: LocalDate;
  /** What the label names. On an axis of more than a year, January is labelled with its year. */
  unit: 'day' | 'month' | 'year';
}

function listDayTicks({ startDate, endDate }: TimeAxis, maxTickCount: number): TimeTick[] {
  const dayCount = countDaysBetween(startDate, endDate);
  const countTicks = (step: number): number => Math.floor(dayCount / step) + 1;
  const step = DAY_STEPS.find((candidate) => countTicks(candidate) <= maxTickCount) ?? dayCount;
  const ticks = Array.from({ length: countTicks(step) }, (_, index): TimeTick => ({
    date: addDays(endDate, -index * step),
    unit: 'day',
  }));
  return ticks.reverse();
}

function listMonthTicks({ startDate, endDate }: TimeAxis, maxTickCount: number): TimeTick[] {
  const start = getLocalInstant(startDate, '00:00');
  const months = eachMonthOfInterval({ start, end: getLocalInstant(endDate) }).filter(
    (month) => month >= start,
  );
  const candidates = MONTH_STEPS.map((step) =>
    months.filter(
      (month) => (month.getFullYear() * MONTHS_PER_YEAR + month.getMonth()) % step === 0,
    ),
  );
  const tickMonths = candidates.find(({ length }) => length <= maxTickCount) ?? [];
  const showsYears = months.length > MONTHS_PER_YEAR;
  return tickMonths.map((month) => ({
    date: getLocalDate(month),
    unit: showsYears && month.getMonth() === 0 ? 'year' : 'month',
  }));
}

/** Returns at most `maxTickCount` (2 or more) evenly spaced dates to label, oldest first. */
export function listTimeTicks(axis: TimeAxis, maxTickCount: number): TimeTick[] {
  return countDaysBetween(axis.startDate, axis.endDate) <= MAX_DAY_COUNT_FOR_DAY_TICKS
    ? listDayTicks(axis, maxTickCount)
    : listMonthTicks(axis, maxTickCount);
}
