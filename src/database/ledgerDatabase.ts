import { Mutex } from 'async-mutex';

import { StorageError } from '../domain/errors';
import type { DatabaseDriver, SqlConnection } from '../platform/database';
import { migrateDatabase, readDatabaseVersion } from './migrations';
import { createSqlExecutor, type SqlExecutor } from './sqlExecutor';
import { rollBackTransaction, runInTransaction } from './transaction';

export const DATABASE_FILE_NAME = 'ledger.db';

const SYNCHRONOUS_FULL = 2;

/** Await each statement before the next: one queued after a failure would commit on its own. */
type Operation<T> = (sql: SqlExecutor) => Promise<T>;

/** The app's one connection. Operations run one at a time, so none may start another. */
export interface LedgerDatabase {
  /** Opens and migrates, unless open. `onCreate` runs before a new database gets its tables. */
  openConnection(onCreate?: () => Promise<void>): Promise<void>;
  closeConnection(): Promise<void>;
  /** Closes, lets `changeFile` rename or delete the file, and opens again with no query between. */
  replaceFile(changeFile: () => Promise<void>): Promise<void>;
  runQuery<T>(operation: Operation<T>): Promise<T>;
  runTransaction<T>(operation: Operation<T>): Promise<T>;
}

async function configureConnection(sql: SqlExecutor): Promise<void> {
  // Android's connection survives a JavaScript reload, possibly inside a transaction.
  await rollBackTransaction(sql);
  await sql.runStatement('PRAGMA foreign_keys = ON');
  await sql.runStatement('PRAGMA synchronous = FULL');
  const [{ foreignKeys }] = await sql.selectRows<{ foreignKeys: number }>('PRAGMA foreign_keys');
  const [{ synchronous }] = await sql.selectRows<{ synchronous: number }>('PRAGMA synchronous');
  if (foreignKeys !== 1 || synchronous !== SYNCHRONOUS_FULL) {
    throw new Error(`PRAGMA not applied: foreign_keys ${foreignKeys}, synchronous ${synchronous}`);
  }
}

/** A migration sets the version in its transaction, so tables without a version mean damage. */
async function assertHasNoTables(sql: SqlExecutor): Promise<void> {
  // Android adds android_metadata to every database that it opens.
  const table = await sql.selectFirstRow<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name <> 'android_metadata'",
  );
  if (table) {
    throw new Error(`user_version is 0, but table ${table.name} exists`);
  }
}

function toOpenError(error: unknown): StorageError {
  const isSpecific = error instanceof StorageError && error.code !== 'statementFailed';
  return isSpecific ? error : new StorageError('openFailed', String(error));
}

export function createLedgerDatabase(
  driver: DatabaseDriver,
  fileName = DATABASE_FILE_NAME,
): LedgerDatabase {
  const mutex = new Mutex();
  let connection: SqlConnection | null = null;

  function getExecutor(): SqlExecutor {
    if (!connection) {
      throw new StorageError('openFailed', `${fileName} is not open`);
    }
    return createSqlExecutor(connection);
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.close();
  }

  async function openConnection(onCreate?: () => Promise<void>): Promise<void> {
    if (connection) {
      return;
    }
    try {
      connection = await driver.openDatabase(fileName);
      const sql = getExecutor();
      await configureConnection(sql);
      const storedVersion = await readDatabaseVersion(sql);
      if (storedVersion === 0) {
        await assertHasNoTables(sql);
        await onCreate?.();
      }
      await migrateDatabase(sql, storedVersion);
    } catch (error) {
      await closeConnection().catch(() => undefined);
      throw toOpenError(error);
    }
  }

  return {
    openConnection: onCreate => mutex.runExclusive(() => openConnection(onCreate)),
    closeConnection: () => mutex.runExclusive(closeConnection),
    replaceFile: changeFile =>
      mutex.runExclusive(async () => {
        await closeConnection();
        await changeFile().finally(() => openConnection());
      }),
    runQuery: operation => mutex.runExclusive(() => operation(getExecutor())),
    runTransaction: operation =>
      mutex.runExclusive(() => runInTransaction(getExecutor(), operation)),
  };
}
