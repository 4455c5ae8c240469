import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.js';

@Entity('challenges')
@Index(['createdAt', 'id'])
export class ChallengeEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** Null for a starter challenge. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  creatorId!: string | null;

  @Column('text')
  title!: string;

  /** The title in lower case. PostgreSQL's own case folding depends on the database's locale. */
  @Column('text')
  searchText!: string;

  @Column('text')
  icon!: string;

  @Column('smallint')
  days!: number;

  @Column('boolean')
  shared!: boolean;

  @Column('timestamptz')
  createdAt!: Date;
}
