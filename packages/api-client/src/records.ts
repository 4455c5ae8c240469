import type { Change, CollectionName } from './schema';

export type RecordChange = Extract<Change, { record: unknown }>;

/** The record type of a collection: `RecordOf<'habits'>` is `Habit`. */
export type RecordOf<Name extends CollectionName> = {
  [Entry in RecordChange as Entry['collection']]: Entry['record'];
}[Name];
