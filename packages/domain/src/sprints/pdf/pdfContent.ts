import type { Sphere } from '@moonlap/api-client';
import type { SprintFact } from '../facts';
import type { ReflectionAnswers } from '../reflection';
import type { SprintReport } from '../report';

export interface SprintPdfColours extends Record<Sphere, string> {
  text: string;
  textSecondary: string;
  primary: string;
  primaryMuted: string;
  border: string;
}

export interface SprintPdfContent {
  report: SprintReport;
  facts: readonly SprintFact[];
  answers: ReflectionAnswers;
  /** The sprint's dates, in the user's locale. */
  dateRangeText: string;
  statusText: string;
  colours: SprintPdfColours;
  /** Returns the hours in `minutes` as a number in the user's locale, without a unit. */
  formatHours(minutes: number): string;
}
