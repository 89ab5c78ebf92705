import { StorageError } from '../domain/errors';
import { CHANGE_TRACKING_STATEMENTS } from './schema/changeTracking';
import { DERIVED_VALUE_STATEMENTS } from './schema/derivedValues';
import { DEVICE_TABLE_STATEMENTS } from './schema/deviceTables';
import { MASTER_TABLE_STATEMENTS } from './schema/masterTables';
import { RECORD_TABLE_STATEMENTS } from './schema/recordTables';
import type { SqlExecutor } from './sqlExecutor';
import { runInTransaction } from './transaction';

/** The statements at index N upgrade `user_version` N to N + 1. All must run on SQLite 3.9. */
export const MIGRATIONS: readonly string[][] = [
  [
    ...MASTER_TABLE_STATEMENTS,
    ...RECORD_TABLE_STATEMENTS,
    ...DEVICE_TABLE_STATEMENTS,
    ...DERIVED_VALUE_STATEMENTS,
    ...CHANGE_TRACKING_STATEMENTS,
  ],
];

export async function readDatabaseVersion(sql: SqlExecutor): Promise<number> {
  const [{ userVersion }] = await sql.selectRows<{ userVersion: number }>('PRAGMA user_version');
  return userVersion;
}

export async function migrateDatabase(sql: SqlExecutor, storedVersion: number): Promise<void> {
  if (storedVersion > MIGRATIONS.length) {
    throw new StorageError(
      'schemaTooNew',
      `user_version ${storedVersion} exceeds ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version += 1) {
    await runInTransaction(sql, async () => {
      for (const statement of MIGRATIONS[version]) {
        await sql.runStatement(statement);
      }
      await sql.runStatement(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
