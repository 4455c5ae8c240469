import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('nutrition_targets')
export class NutritionTargetEntity extends SyncedRecordEntity {
  @RecordField('text')
  sex!: string | null;

  @RecordField('smallint')
  age!: number | null;

  @RecordField('smallint')
  heightCm!: number | null;

  @RecordField('double precision')
  weightKg!: number | null;

  @RecordField('double precision')
  activity!: number | null;

  @RecordField('text')
  goal!: string | null;

  @RecordField('integer')
  kcal!: number | null;

  @RecordField('integer')
  proteinG!: number | null;

  @RecordField('integer')
  fatG!: number | null;

  @RecordField('integer')
  carbsG!: number | null;
}
