import type { MigrationInterface, QueryRunner } from 'typeorm';

export class CreateChallenges1799590000002 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`
      CREATE TABLE challenges (
        id uuid PRIMARY KEY,
        creator_id uuid REFERENCES users ON DELETE CASCADE,
        title text NOT NULL,
        search_text text NOT NULL,
        icon text NOT NULL,
        days smallint NOT NULL,
        shared boolean NOT NULL,
        created_at timestamptz NOT NULL
      );
      CREATE INDEX ON challenges (created_at, id);
      CREATE INDEX ON challenges (creator_id);

      CREATE TABLE challenge_participants (
        challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (challenge_id, user_id)
      );
      CREATE INDEX ON challenge_participants (user_id);

      CREATE TABLE challenge_reports (
        challenge_id uuid NOT NULL REFERENCES challenges ON DELETE CASCADE,
        user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
        created_at timestamptz NOT NULL,
        PRIMARY KEY (challenge_id, user_id)
      );
      CREATE INDEX ON challenge_reports (user_id);
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DROP TABLE challenge_reports, challenge_participants, challenges');
  }
}
