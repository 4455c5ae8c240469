import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('reflections')
export class ReflectionEntity extends SyncedRecordEntity {
  @RecordField('text')
  done!: string | null;

  @RecordField('text')
  notDone!: string | null;

  @RecordField('text')
  why!: string | null;

  @RecordField('text')
  change!: string | null;
}
