import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('water_settings')
export class WaterSettingsEntity extends SyncedRecordEntity {
  @RecordField('smallint')
  goal!: number | null;

  @RecordField('boolean')
  remindersEnabled!: boolean | null;

  @RecordField('smallint')
  intervalHours!: number | null;

  @RecordField('text')
  quietStart!: string | null;

  @RecordField('text')
  quietEnd!: string | null;
}
