import type {
  CheckIn,
  CheckInNote,
  CollectionName,
  Habit,
  RecordChange,
  Sprint,
} from '@moonlap/api-client';
import type { PlanContext } from '../../habits';
import type { Frequency, ImportSource } from '../importFile';

/** The account that receives an import. Its whole history must be loaded. */
export interface ImportAccount {
  habits: readonly Habit[];
  sprints: readonly Sprint[];
  /** Habits that an import on this device created, and whose history it did not finish writing. */
  unfinishedHabitIds: readonly string[];
  hasRecord(collection: CollectionName, id: string): boolean;
  isDeleted(collection: CollectionName, id: string): boolean;
}

export interface ImportContext extends PlanContext {
  now: Date;
  /** Given in turn to habits that have no colour. */
  defaultColours: readonly string[];
}

/** Something that an import changes or leaves out. */
export type Adaptation =
  | { code: 'nameShortened' | 'nameInUse' | 'deletedBefore' | 'archivedByLimit' }
  | { code: 'scheduleChanged'; frequency: Frequency }
  | { code: 'amountsConverted'; hasTarget: boolean; missedTargetCount: number }
  | { code: 'oldHistoryUnscheduled' | 'schedulesMissing' | 'descriptionsDropped' }
  | { code: 'sprintSuperseded' }
  | { code: CountedAdaptationCode; count: number };

type CountedAdaptationCode =
  | 'notesShortened'
  | 'skipsConverted'
  | 'futureDatesDropped'
  | 'historyDropped'
  | 'existingRecordsKept'
  | 'orphansDropped';

/** Returns the adaptation in a list, which is empty when `count` is 0. */
export function listCountedAdaptation(code: CountedAdaptationCode, count: number): Adaptation[] {
  return count > 0 ? [{ code, count }] : [];
}

/** A habit of the file as valid records, before it is compared with the account. */
export interface HabitCandidate {
  habit: Habit;
  checkIns: readonly CheckIn[];
  notes: readonly CheckInNote[];
  adaptations: Adaptation[];
}

/** A habit as it will be stored, with the check-ins and notes that the import adds to it. */
export interface PlannedHabit extends HabitCandidate {
  status: 'new' | 'unfinished' | 'existing';
}

export interface ImportPlan {
  source: ImportSource;
  habits: PlannedHabit[];
  /** Those that concern no single habit. */
  adaptations: Adaptation[];
  /** Every record to add, parents before their children. */
  changes: RecordChange[];
  counts: Record<CollectionName, number>;
}
