import { Column, Entity, PrimaryColumn } from 'typeorm';

@Entity('users')
export class UserEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('text', { unique: true })
  email!: string;

  @Column('timestamptz', { nullable: true })
  premiumUntil!: Date | null;

  @Column('text', { nullable: true })
  planId!: string | null;

  /** The highest `sync_version` among the user's synced records. */
  @Column('bigint', { default: 0 })
  syncVersion!: number;

  @Column('timestamptz')
  createdAt!: Date;
}
