import { randomBytes } from 'node:crypto';

import { type RawBuilder, sql } from 'kysely';

import { connectToDatabase } from '../../server/database/connection';

const DEV_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432';
const DEFAULT_DATABASE_NAME = 'doodh_bahi';

export type TemporaryDatabase = { databaseUrl: string; dropDatabase(): Promise<void> };

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `statement` in the maintenance database, and resolves its rows. */
async function executeAdminStatement(statement: RawBuilder<unknown>): Promise<unknown[]> {
  const database = await connectToDatabase(getDatabaseUrl('postgres'));
  try {
    return (await statement.execute(database.withoutPlugins())).rows;
  } finally {
    await database.destroy();
  }
}

/** Rejects with a `DatabaseConnectionError` if the server that `DATABASE_URL` names is down. */
export async function pingPostgres(): Promise<void> {
  await executeAdminStatement(sql`SELECT 1`);
}

/** Resolves the URL of the database that `DATABASE_URL` names. */
export async function createDevDatabaseIfMissing(): Promise<string> {
  const databaseName = new URL(DEV_DATABASE_URL).pathname.slice(1) || DEFAULT_DATABASE_NAME;
  const rows = await executeAdminStatement(
    sql`SELECT 1 FROM pg_database WHERE datname = ${databaseName}`,
  );
  if (rows.length === 0) {
    await executeAdminStatement(sql`CREATE DATABASE ${sql.id(databaseName)}`);
  }
  return getDatabaseUrl(databaseName);
}

/** Creates an empty database with a unique name on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `doodh_bahi_test_${randomBytes(8).toString('hex')}`;
  await executeAdminStatement(sql`CREATE DATABASE ${sql.id(databaseName)}`);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    async dropDatabase() {
      await executeAdminStatement(sql`DROP DATABASE ${sql.id(databaseName)} WITH (FORCE)`);
    },
  };
}
