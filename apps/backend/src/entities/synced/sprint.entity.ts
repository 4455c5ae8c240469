import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('sprints')
export class SprintEntity extends SyncedRecordEntity {
  @RecordField('date')
  startDate!: string | null;

  @RecordField('smallint')
  planDrive!: number | null;

  @RecordField('smallint')
  planFoundation!: number | null;

  @RecordField('smallint')
  planJoy!: number | null;

  @RecordField('text')
  reward!: string | null;

  @RecordField('text')
  penalty!: string | null;

  @RecordField('text')
  status!: string | null;

  @RecordField('timestamptz')
  endedAt!: Date | null;

  @RecordField('timestamptz')
  createdAt!: Date | null;
}
