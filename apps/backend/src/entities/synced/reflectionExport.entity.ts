import { Entity } from 'typeorm';
import { RecordField, SyncedRecordEntity } from './syncedRecord.entity.js';

@Entity('reflection_exports')
export class ReflectionExportEntity extends SyncedRecordEntity {
  @RecordField('timestamptz')
  pdfCreatedAt!: Date | null;
}
