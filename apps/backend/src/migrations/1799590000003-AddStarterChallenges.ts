import type { MigrationInterface, QueryRunner } from 'typeorm';

export class AddStarterChallenges1799590000003 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    // The list is sorted by creation time and then by id, both descending.
    await queryRunner.query(`
      INSERT INTO challenges (id, title, search_text, icon, days, shared, created_at)
      SELECT id::uuid, title, lower(title), icon, days, true, '2026-01-01T00:00:00Z'
      FROM (VALUES
        ('e3b1c7a4-52d9-4f06-9a38-6c1f0d7e2b95', 'Walk 10,000 steps', '🚶', 21),
        ('c58f2e10-9b47-4a3d-8e61-f04a7d93c2b8', 'Read 20 pages', '📚', 30),
        ('a94d6b73-1e08-47c5-b2f9-58e3c60a1d47', 'No added sugar', '🍎', 14),
        ('7f20c9e5-d6a1-4b84-a573-2b9e81f4c036', 'Phone away by 10 pm', '🌙', 7),
        ('4c6a81d2-37fe-4e59-9d10-a7b5f2c8e364', 'Morning stretch', '🧘', 21),
        ('18e7f4b9-a03c-4d72-86ab-d9c4305e7f21', 'Write three good things', '📝', 10)
      ) AS starters (id, title, icon, days)
    `);
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query('DELETE FROM challenges WHERE creator_id IS NULL');
  }
}
