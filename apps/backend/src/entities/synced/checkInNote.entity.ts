import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('check_in_notes')
export class CheckInNoteEntity extends SyncedRecordEntity {
  @RecordField('uuid')
  habitId!: string | null;

  @RecordField('date')
  date!: string | null;

  @RecordField('text')
  text!: string | null;
}
