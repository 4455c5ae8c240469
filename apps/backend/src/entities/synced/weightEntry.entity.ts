import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('weight_entries')
export class WeightEntryEntity extends SyncedRecordEntity {
  @RecordField('date')
  date!: string | null;

  @RecordField('double precision')
  kg!: number | null;
}
