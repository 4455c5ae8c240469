import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('check_ins')
export class CheckInEntity extends SyncedRecordEntity {
  @RecordField('uuid')
  habitId!: string | null;

  @RecordField('date')
  date!: string | null;

  @RecordField('boolean')
  backdated!: boolean | null;

  @RecordField('timestamptz')
  createdAt!: Date | null;
}
