import type { CheckIn, CheckInNote, Habit } from '@moonlap/api-client';
import { addDays, INPUT_LIMITS, truncateText, type LocalDate, type Range } from '../../common';
import { getCheckInId } from '../../habits';
import type { ExternalHabit } from '../importFile';
import { MAX_CODE_UNITS_PER_GRAPHEME } from '../recordLimits';
import { suggestHabitIcon } from './habitIcons';
import { listCountedAdaptation, type Adaptation, type HabitCandidate } from './importPlan';
import { chooseRecurrence, isFrequencySupported } from './recurrence';
import { buildImportedTimeline, type HabitPast } from './timeline';

/**
 * Earlier than any edit. The latest edit wins a sync, so a device that imports the file again
 * before it has pulled cannot replace what the user has since changed or undone.
 */
const IMPORTED_UPDATED_AT = '2000-01-01T00:00:00.000Z';

export interface ExternalHabitSettings {
  id: string;
  defaultColour: string;
  createdAt: string;
  today: LocalDate;
}

function fitText(text: string, { max }: Range): string {
  return text.length <= max
    ? text
    : truncateText(text.slice(0, max * MAX_CODE_UNITS_PER_GRAPHEME), max);
}

function getPast(source: ExternalHabit, today: LocalDate): HabitPast {
  const isPast = (date: LocalDate): boolean => date <= today;
  return {
    checkInDates: source.checkIns.map(({ date }) => date).filter(isPast),
    skippedDates: source.skippedDates.filter(isPast),
    restDates: source.restDates.filter(isPast),
  };
}

function listNotes(source: ExternalHabit): { date: LocalDate; note: string }[] {
  const checkInNotes = source.checkIns.flatMap(({ date, note }) => (note ? [{ date, note }] : []));
  return [...checkInNotes, ...source.otherNotes];
}

/** Converts a habit of another app to valid records. Those with a future date are kept. */
export function convertExternalHabit(
  source: ExternalHabit,
  { id, defaultColour, createdAt, today }: ExternalHabitSettings,
): HabitCandidate {
  const updatedAt = IMPORTED_UPDATED_AT;
  const past = getPast(source, today);
  const recurrence = chooseRecurrence(source.frequency, past.checkInDates);
  const { timeline, isTruncated } = buildImportedTimeline(past, recurrence, today);
  // The file does not say when the habit was archived. No day after its last check-in is missed.
  const lastDate = past.checkInDates.at(-1);
  const archivePause = { startDate: lastDate ? addDays(lastDate, 1) : today, endDate: null };
  const name = fitText(source.name, INPUT_LIMITS.habitName);
  const habit: Habit = {
    id,
    name,
    icon: suggestHabitIcon(name),
    colour: source.colour ?? defaultColour,
    ...timeline,
    pauseDateRanges: [...timeline.pauseDateRanges, ...(source.isArchived ? [archivePause] : [])],
    reminderTime: null,
    sphere: null,
    challengeId: null,
    archived: source.isArchived,
    importedThroughDate: null,
    createdAt,
    updatedAt,
  };

  const checkIns = source.checkIns.map(({ date }): CheckIn => {
    return {
      id: getCheckInId(id, date),
      habitId: id,
      date,
      backdated: false,
      createdAt,
      updatedAt,
    };
  });
  const sourceNotes = listNotes(source);
  const notes = sourceNotes.map(({ date, note }): CheckInNote => {
    const text = fitText(note, INPUT_LIMITS.noteText);
    return { id: getCheckInId(id, date), habitId: id, date, text, updatedAt };
  });
  const shortenedNotes = notes.filter(({ text }, index) => text !== sourceNotes[index]!.note);

  const adaptations: Adaptation[] = [];
  if (name !== source.name) {
    adaptations.push({ code: 'nameShortened' });
  }
  if (!isFrequencySupported(source.frequency)) {
    adaptations.push({ code: 'scheduleChanged', frequency: source.frequency });
  }
  if (source.amounts) {
    adaptations.push({ code: 'amountsConverted', ...source.amounts });
  }
  if (isTruncated) {
    adaptations.push({ code: 'oldHistoryUnscheduled' });
  }
  adaptations.push(
    ...listCountedAdaptation('skipsConverted', past.skippedDates.length),
    ...listCountedAdaptation('notesShortened', shortenedNotes.length),
  );
  return { habit, checkIns, notes, adaptations };
}
