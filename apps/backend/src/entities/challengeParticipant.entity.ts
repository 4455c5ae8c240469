import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { ChallengeEntity } from './challenge.entity.js';
import { UserEntity } from './user.entity.js';

/** A user who has joined a challenge at least once. */
@Entity('challenge_participants')
export class ChallengeParticipantEntity {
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
