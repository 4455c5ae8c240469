import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateAccounts1799500000000 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE users (
        id uuid PRIMARY KEY,
        email text NOT NULL UNIQUE,
        premium_until timestamptz,
        plan_id text,
        sync_version bigint NOT NULL DEFAULT '0',
        created_at timestamptz NOT NULL
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (user_id);
      CREATE INDEX ON sessions (expires_at);

      CREATE TABLE sign_in_codes (
        email text PRIMARY KEY,
        code_hash text NOT NULL,
        failed_attempt_count integer NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE passkeys (
        id uuid PRIMARY KEY,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        credential_id text NOT NULL UNIQUE,
        public_key bytea NOT NULL,
        signature_count bigint NOT NULL,
        name text NOT NULL,
        created_at timestamptz NOT NULL,
        last_used_at timestamptz
      );
      CREATE INDEX ON passkeys (user_id);

      CREATE TABLE passkey_ceremonies (
        id uuid PRIMARY KEY,
        user_id uuid REFERENCES users ON DELETE CASCADE,
        challenge text NOT NULL,
        expires_at timestamptz NOT NULL
      );

      CREATE TABLE premium_periods (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        starts_at timestamptz NOT NULL,
        ends_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, starts_at)
      );

      CREATE TABLE feedback (
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        id uuid NOT NULL,
        message text NOT NULL,
        sent_at timestamptz NOT NULL,
        PRIMARY KEY (user_id, id)
      );

      CREATE TABLE rate_limits (
        key varchar(255) PRIMARY KEY,
        points integer NOT NULL DEFAULT 0,
        expire bigint
      );
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      DROP TABLE rate_limits, feedback, premium_periods, passkey_ceremonies, passkeys,
        sign_in_codes, sessions, users
    `);
  }
}
