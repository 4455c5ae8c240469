import type { CheckInNote, Reflection, Sprint } from '@moonlap/api-client';
import { normaliseText, type LocalDate } from '../common';
import { listEndedSprints } from './lookup';
import { getLatestActionDate } from './phases';

export type AnswerKey = 'done' | 'notDone' | 'why' | 'change';
export type ReflectionAnswers = Pick<Reflection, AnswerKey>;

export const REFLECTION_QUESTIONS: readonly { key: AnswerKey; question: string }[] = [
  { key: 'done', question: 'What did you do?' },
  { key: 'notDone', question: 'What did you not do?' },
  { key: 'why', question: 'Why?' },
  { key: 'change', question: 'What will you change?' },
];

export const EMPTY_ANSWERS: ReflectionAnswers = { done: '', notDone: '', why: '', change: '' };

export function countMissingAnswers(answers: ReflectionAnswers): number {
  return REFLECTION_QUESTIONS.filter(({ key }) => normaliseText(answers[key]) === '').length;
}

/** Returns the most recent answer to "What will you change?" among the ended sprints. */
export function getLastDecision(
  sprints: readonly Sprint[],
  reflections: readonly Reflection[],
): string | undefined {
  const changesBySprintId = new Map(reflections.map(({ id, change }) => [id, change]));
  return listEndedSprints(sprints)
    .map(({ id }) => changesBySprintId.get(id))
    .find(Boolean);
}

/** Returns the check-in notes of the action days, oldest first. */
export function listSprintNotes(
  sprint: Sprint,
  notes: readonly CheckInNote[],
  today: LocalDate,
): CheckInNote[] {
  const endDate = getLatestActionDate(sprint, today);
  return notes
    .filter(({ date }) => date >= sprint.startDate && date <= endDate)
    .sort((first, second) => Date.parse(first.date) - Date.parse(second.date));
}
