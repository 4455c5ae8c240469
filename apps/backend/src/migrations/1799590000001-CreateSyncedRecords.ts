import type { MigrationInterface, QueryRunner } from 'typeorm';

const COLUMNS_BY_TABLE = {
  habits: [
    'name text',
    'icon text',
    'colour text',
    'schedule_type text',
    'weekdays smallint[]',
    'interval_days smallint',
    'start_date date',
    'end_date date',
    'previous_schedules jsonb',
    'pause_date_ranges jsonb',
    'reminder_time text',
    'sphere text',
    'challenge_id uuid',
    'archived boolean',
    'imported_through_date date',
    'created_at timestamptz',
    'is_created_by_join boolean NOT NULL DEFAULT false',
  ],
  check_ins: ['habit_id uuid', 'date date', 'backdated boolean', 'created_at timestamptz'],
  check_in_notes: ['habit_id uuid', 'date date', 'text text'],
  habit_orders: ['habit_ids uuid[]'],
  sprints: [
    'start_date date',
    'plan_drive smallint',
    'plan_foundation smallint',
    'plan_joy smallint',
    'reward text',
    'penalty text',
    'status text',
    'ended_at timestamptz',
    'created_at timestamptz',
  ],
  energy_logs: [
    'sprint_id uuid',
    'sphere text',
    'minutes smallint',
    'date date',
    'created_at timestamptz',
  ],
  reflections: ['done text', 'not_done text', 'why text', 'change text'],
  reflection_exports: ['pdf_created_at timestamptz'],
  water_days: ['date date', 'glasses smallint', 'goal smallint'],
  water_settings: [
    'goal smallint',
    'reminders_enabled boolean',
    'interval_hours smallint',
    'quiet_start text',
    'quiet_end text',
  ],
  weight_entries: ['date date', 'kg double precision'],
  nutrition_targets: [
    'sex text',
    'age smallint',
    'height_cm smallint',
    'weight_kg double precision',
    'activity double precision',
    'goal text',
    'kcal integer',
    'protein_g integer',
    'fat_g integer',
    'carbs_g integer',
  ],
  food_entries: [
    'date date',
    'source text',
    'name text',
    'kcal integer',
    'protein double precision',
    'fat double precision',
    'carbs double precision',
    'weight_grams double precision',
    'created_at timestamptz',
  ],
  theme_choices: ['theme_id text'],
};

export class CreateSyncedRecords1799590000001 implements MigrationInterface {
  async up(queryRunner: QueryRunner): Promise<void> {
    for (const [table, columns] of Object.entries(COLUMNS_BY_TABLE)) {
      await queryRunner.query(`
        CREATE TABLE ${table} (
          user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
          id text COLLATE "C" NOT NULL,
          sync_version bigint NOT NULL,
          updated_at timestamptz NOT NULL,
          deleted_at timestamptz,
          sent_updated_at timestamptz,
          adjustment_code text,
          ${columns.join(', ')},
          PRIMARY KEY (user_id, id)
        );
        CREATE INDEX ON ${table} (user_id, sync_version) WHERE sync_version > 0;
      `);
    }
  }

  async down(queryRunner: QueryRunner): Promise<void> {
    await queryRunner.query(`DROP TABLE ${Object.keys(COLUMNS_BY_TABLE).join(', ')}`);
  }
}
