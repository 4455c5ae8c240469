import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { UserEntity } from './user.entity.js';

@Entity('passkeys')
export class PasskeyEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey(() => UserEntity, { onDelete: 'CASCADE' })
  @Index()
  userId!: string;

  /** The authenticator's id for the credential, in base64url. */
  @Column('text', { unique: true })
  credentialId!: string;

  @Column('bytea')
  publicKey!: Buffer;

  @Column('bigint')
  signatureCount!: number;

  @Column('text')
  name!: string;

  @Column('timestamptz')
  createdAt!: Date;

  @Column('timestamptz', { nullable: true })
  lastUsedAt!: Date | null;
}
