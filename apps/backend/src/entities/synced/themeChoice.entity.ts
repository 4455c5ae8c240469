import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('theme_choices')
export class ThemeChoiceEntity extends SyncedRecordEntity {
  @RecordField('text')
  themeId!: string | null;
}
