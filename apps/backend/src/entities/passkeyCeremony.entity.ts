import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.js';

/** A WebAuthn challenge that has been issued and not yet answered. */
@Entity('passkey_ceremonies')
export class PasskeyCeremonyEntity {
  @PrimaryColumn('uuid')
  id!: string;

  /** The user who registers a passkey. Null for a sign-in. */
  @Column('uuid', { nullable: true })
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  userId!: string | null;

  @Column('text')
  challenge!: string;

  @Column('timestamptz')
  expiresAt!: Date;
}
