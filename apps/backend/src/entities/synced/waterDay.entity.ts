import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('water_days')
export class WaterDayEntity extends SyncedRecordEntity {
  @RecordField('date')
  date!: string | null;

  @RecordField('smallint')
  glasses!: number | null;

  @RecordField('smallint')
  goal!: number | null;
}
