import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ChallengeEntity } from './challenge.entity.js';
import { UserEntity } from './user.entity.js';

/** A user's report of a challenge, which also hides the challenge from that user. */
@Entity('challenge_reports')
export class ChallengeReportEntity {
  @PrimaryColumn('uuid')
  @ForeignKey(() => ChallengeEntity, { onDelete: 'CASCADE' })
  challengeId!: string;

  @PrimaryColumn('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  @Column('timestamptz')
  createdAt!: Date;
}
