import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('habit_orders')
export class HabitOrderEntity extends SyncedRecordEntity {
  @RecordField('uuid', { array: true })
  habitIds!: string[] | null;
}
