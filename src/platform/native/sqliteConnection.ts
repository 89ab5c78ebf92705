import SQLite, { type SQLError, type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { SqlConnection, SqlRow } from '../database';
import { rejectAfterTimeout } from './timeout';

const OPEN_TIMEOUT_MS = 30_000;
// Long enough for the slowest statement, a restore's DELETE of ten years of entries.
const STATEMENT_TIMEOUT_MS = 300_000;

/** The library invokes neither callback when a whole native call fails, hence the timeout. */
function callNative<T>(
  timeoutMs: number,
  startCall: (onSuccess: (result: T) => void, onError: (error: SQLError) => void) => void,
): Promise<T> {
  const nativeCall = new Promise<T>((resolve, reject) =>
    startCall(resolve, error => reject(new Error(error.message))),
  );
  return rejectAfterTimeout(nativeCall, timeoutMs);
}

/** Uses the callback API: in promise mode, a failed open resolves and later calls never settle. */
export async function openSqliteConnection(fileName: string): Promise<SqlConnection> {
  const database = await callNative<SQLiteDatabase>(OPEN_TIMEOUT_MS, (onSuccess, onError) =>
    // On iOS the default location is excluded from the device backup; Library is not.
    SQLite.openDatabase({ name: fileName, location: 'Library' }, onSuccess, onError),
  );
  const connection: SqlConnection = {
    execute: (sql, parameters = []) =>
      callNative<SqlRow[]>(STATEMENT_TIMEOUT_MS, (onSuccess, onError) =>
        database.executeSql(sql, parameters, result => onSuccess(result.rows.raw()), onError),
      ),
    close: () =>
      callNative<void>(OPEN_TIMEOUT_MS, (onSuccess, onError) => database.close(onSuccess, onError)),
  };
  try {
    // executeSql prepends a statement, and invokes no callback if a damaged file fails that one.
    await callNative<void>(OPEN_TIMEOUT_MS, (onSuccess, onError) =>
      database.readTransaction(() => undefined, onError, onSuccess),
    );
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}
