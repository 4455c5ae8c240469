import { Column, Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('habits')
export class HabitEntity extends SyncedRecordEntity {
  @RecordField('text')
  name!: string | null;

  @RecordField('text')
  icon!: string | null;

  @RecordField('text')
  colour!: string | null;

  @RecordField('text')
  scheduleType!: string | null;

  @RecordField('smallint', { array: true })
  weekdays!: number[] | null;

  @RecordField('smallint')
  intervalDays!: number | null;

  @RecordField('date')
  startDate!: string | null;

  @RecordField('date')
  endDate!: string | null;

  @RecordField('jsonb')
  previousSchedules!: object[] | null;

  @RecordField('jsonb')
  pauseDateRanges!: object[] | null;

  @RecordField('text')
  reminderTime!: string | null;

  @RecordField('text')
  sphere!: string | null;

  @RecordField('uuid')
  challengeId!: string | null;

  @RecordField('boolean')
  archived!: boolean | null;

  @RecordField('date')
  importedThroughDate!: string | null;

  @RecordField('timestamptz')
  createdAt!: Date | null;

  /** Not part of the record: a client can send any `challengeId`, but cannot set this. */
  @Column('boolean', { default: false })
  isCreatedByJoin!: boolean;
}
