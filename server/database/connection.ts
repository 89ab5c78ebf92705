import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import { Pool } from 'pg';

import { CommandError } from '../commandLine';
import { SECOND_MS } from '../time';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10 * SECOND_MS;

export type Database = Kysely<Tables>;

export class DatabaseConnectionError extends CommandError {
  constructor(databaseUrl: string, cause: NodeJS.ErrnoException) {
    const { host, pathname } = new URL(databaseUrl);
    // The AggregateError of a host with several addresses has a code and an empty message.
    super(`Cannot connect to PostgreSQL at ${host}${pathname}: ${cause.message || cause.code}`);
  }
}

// A lost connection rejects its query and leaves the pool. It also emits `error`, which would end
// the process without a listener.
function ignoreConnectionError(): void {}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`SELECT 1`.execute(database);
}

export async function connectToDatabase(databaseUrl: string): Promise<Database> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', client => client.on('error', ignoreConnectionError));
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  await pingDatabase(database).catch(error => {
    throw new DatabaseConnectionError(databaseUrl, error);
  });
  return database;
}
