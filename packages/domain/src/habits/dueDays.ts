import { getDateOfEpochDay, getEpochDay, type EpochDay, type LocalDate } from '../common';
import { mergePauses } from './pauses';
import { getScheduleCycle, listSchedules, type HabitTimeline } from './schedules';

/** Consecutive days under one schedule, without a pause. Both ends are included. */
interface ScheduleSpan {
  firstDay: EpochDay;
  lastDay: EpochDay;
  cycleStartDay: EpochDay;
  cycle: boolean[];
}

function getEndDay(endDate: LocalDate | null): EpochDay {
  return endDate === null ? Infinity : getEpochDay(endDate);
}

/** Returns the spans of `habit`, oldest first. The last one may be unbounded. */
function listScheduleSpans(habit: HabitTimeline): ScheduleSpan[] {
  const pauses = mergePauses(habit.pauseDateRanges).map((pause) => ({
    firstDay: getEpochDay(pause.startDate),
    lastDay: getEndDay(pause.endDate),
  }));
  const schedules = listSchedules(habit);
  const spans: ScheduleSpan[] = [];
  schedules.forEach((schedule, index) => {
    const cycle = getScheduleCycle(schedule);
    const cycleStartDay = getEpochDay(schedule.startDate);
    const nextStartDay = getEndDay(schedules[index + 1]?.startDate ?? null);
    const lastDay = Math.min(nextStartDay - 1, getEndDay(habit.endDate));
    let firstDay = cycleStartDay;
    for (const pause of pauses) {
      if (pause.lastDay >= firstDay && pause.firstDay <= lastDay) {
        spans.push({ firstDay, lastDay: pause.firstDay - 1, cycleStartDay, cycle });
        firstDay = pause.lastDay + 1;
      }
    }
    spans.push({ firstDay, lastDay, cycleStartDay, cycle });
  });
  return spans.filter((span) => span.firstDay <= span.lastDay && span.firstDay !== Infinity);
}

/**
 * Calls `visitDay` for each due day from `lastDay` back to `firstDay`, until it returns false.
 * Visits the days for which `isHabitDue` holds, without parsing a date for each.
 */
export function visitDueDaysBackwards(
  habit: HabitTimeline,
  firstDay: EpochDay,
  lastDay: EpochDay,
  visitDay: (day: EpochDay) => boolean,
): void {
  for (const span of listScheduleSpans(habit).reverse()) {
    const { cycle, cycleStartDay } = span;
    const stopDay = Math.max(firstDay, span.firstDay);
    for (let day = Math.min(lastDay, span.lastDay); day >= stopDay; day -= 1) {
      if (cycle[(day - cycleStartDay) % cycle.length] && !visitDay(day)) {
        return;
      }
    }
  }
}

/** Returns the first due date on or after `date`, or null when the habit is never due again. */
export function getNextDueDate(habit: HabitTimeline, date: LocalDate): LocalDate | null {
  const searchStartDay = getEpochDay(date);
  for (const { cycle, cycleStartDay, firstDay, lastDay } of listScheduleSpans(habit)) {
    const startDay = Math.max(searchStartDay, firstDay);
    const stopDay = Math.min(lastDay, startDay + cycle.length - 1);
    for (let day = startDay; day <= stopDay; day += 1) {
      if (cycle[(day - cycleStartDay) % cycle.length]) {
        return getDateOfEpochDay(day);
      }
    }
  }
  return null;
}
