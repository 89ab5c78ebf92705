import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './connection';

const INITIAL_SCHEMA = sql`
  CREATE TABLE accounts (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    phone text NOT NULL UNIQUE CHECK (phone ~ '^[0-9]{10}$'),
    password_hash text,
    premium_expires_at timestamptz,
    is_phone_check_enabled boolean NOT NULL DEFAULT true,
    last_cloud_backup_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
  );

  CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    is_phone_confirmed boolean NOT NULL,
    expires_at timestamptz NOT NULL
  );
  CREATE INDEX ON sessions (account_id);

  CREATE TABLE otp_codes (
    phone text PRIMARY KEY,
    code_hash bytea NOT NULL,
    expires_at timestamptz NOT NULL
  );

  CREATE TABLE rate_limits (
    name text NOT NULL,
    subject text NOT NULL,
    use_count integer NOT NULL,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (name, subject)
  );

  CREATE TABLE purchases (
    id text PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE
  );
  CREATE INDEX ON purchases (account_id);

  CREATE TABLE backup_revisions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    saved_at timestamptz NOT NULL,
    -- Not jsonb, which rejects a string that contains U+0000.
    header json NOT NULL,
    part_ids text[] NOT NULL,
    gzipped_json bytea NOT NULL,
    storage_byte_count integer NOT NULL
  );
  CREATE INDEX ON backup_revisions (account_id, sequence_number);

  CREATE TABLE backup_parts (
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    part_id text NOT NULL,
    last_used_at timestamptz NOT NULL,
    gzipped_json bytea NOT NULL,
    storage_byte_count integer NOT NULL,
    PRIMARY KEY (account_id, part_id)
  );
`;

/** Migrations run in the alphabetical order of their keys. */
const MIGRATIONS: Record<string, Migration> = {
  '001_initial_schema': {
    async up(database) {
      await INITIAL_SCHEMA.execute(database);
    },
  },
};

/** Kysely runs the migrations in one transaction under an advisory lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
}
