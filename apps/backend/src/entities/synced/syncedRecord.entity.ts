import { Column, ForeignKey, Index, PrimaryColumn, type ColumnType } from 'typeorm';
import { UserEntity } from '../user.entity.js';

/** Declares a column for a field of a record. Every such column is NULL in a tombstone. */
export function RecordField(
  type: ColumnType,
  options: { array?: boolean } = {},
): PropertyDecorator {
  return Column({ type, nullable: true, ...options });
}

/**
 * The columns that every synced table has.
 *
 * Every row meets the index's condition. It keeps the planner from using this index for a lookup
 * by id, which it does for an account that has grown since the table's statistics were collected.
 */
@Index(['userId', 'syncVersion'], { where: 'sync_version > 0' })
export abstract class SyncedRecordEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string;

  /** The C collation lets the primary key serve prefix matches, such as `habitId:%`. */
  @PrimaryColumn('text', { collation: 'C' })
  id!: string;

  @Column('bigint')
  syncVersion!: number;

  @Column('timestamptz')
  updatedAt!: Date;

  @Column('timestamptz', { nullable: true })
  deletedAt!: Date | null;

  /** The `updatedAt` of a change that was stored with another one. It identifies a retry. */
  @Column('timestamptz', { nullable: true })
  sentUpdatedAt!: Date | null;

  /** The code that was reported for that change, and is reported again for its retry. */
  @Column('text', { nullable: true })
  adjustmentCode!: string | null;
}
