import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('food_entries')
export class FoodEntryEntity extends SyncedRecordEntity {
  @RecordField('date')
  date!: string | null;

  @RecordField('text')
  source!: string | null;

  @RecordField('text')
  name!: string | null;

  @RecordField('integer')
  kcal!: number | null;

  @RecordField('double precision')
  protein!: number | null;

  @RecordField('double precision')
  fat!: number | null;

  @RecordField('double precision')
  carbs!: number | null;

  @RecordField('double precision')
  weightGrams!: number | null;

  @RecordField('timestamptz')
  createdAt!: Date | null;
}
