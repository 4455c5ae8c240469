import { Column, Entity, PrimaryColumn } from 'typeorm';

/** The newest code mailed to an address. The address need not have an account yet. */
@Entity('sign_in_codes')
export class SignInCodeEntity {
  @PrimaryColumn('text')
  email!: string;

  @Column('text')
  codeHash!: string;

  @Column('integer')
  failedAttemptCount!: number;

  @Column('timestamptz')
  expiresAt!: Date;
}
