import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('energy_logs')
export class EnergyLogEntity extends SyncedRecordEntity {
  @RecordField('uuid')
  sprintId!: string | null;

  @RecordField('text')
  sphere!: string | null;

  @RecordField('smallint')
  minutes!: number | null;

  @RecordField('date')
  date!: string | null;

  @RecordField('timestamptz')
  createdAt!: Date | null;
}
