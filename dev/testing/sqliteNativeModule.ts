import { Platform } from 'react-native';

import { openAndroidEngine, openIosEngine, type SqliteEngine } from './sqliteEngines';

type StatementListener = (sql: string) => void;

const engines = new Map<string, SqliteEngine>();

/** The content of each database as of its last close, by name. */
export const databaseFiles = new Map<string, Uint8Array>();

/** Called before each statement of the named database. A listener that throws fails the statement. */
export const statementListeners = new Map<string, StatementListener>();

function closeDatabase(databaseName) {
  try {
    databaseFiles.set(databaseName, engines.get(databaseName).close());
  } catch {
    // A damaged file cannot be serialized, and keeps its bytes.
  }
  engines.delete(databaseName);
}

function executeStatement(databaseName, { sql, params }) {
  try {
    statementListeners.get(databaseName)?.(sql);
    return { type: 'success', result: { rows: engines.get(databaseName).execute(sql, params) } };
  } catch (error) {
    return { type: 'error', result: { message: error.message ?? String(error), code: 0 } };
  }
}

export function closeAllDatabases() {
  [...engines.keys()].forEach(closeDatabase);
  databaseFiles.clear();
}

/** Stands in for `NativeModules.SQLite` under react-native-sqlite-storage's own JavaScript. */
export const sqliteNativeModule = {
  open({ name }, onSuccess) {
    const openEngine = Platform.OS === 'android' ? openAndroidEngine : openIosEngine;
    engines.set(name, openEngine(databaseFiles.get(name)));
    databaseFiles.set(name, databaseFiles.get(name) ?? new Uint8Array());
    setImmediate(onSuccess);
  },

  close({ path }, onSuccess) {
    closeDatabase(path);
    setImmediate(onSuccess);
  },

  // Both platforms continue with the batch after a failed statement.
  backgroundExecuteSqlBatch({ dbargs, executes }, onSuccess) {
    const results = executes.map(statement => executeStatement(dbargs.dbname, statement));
    queueMicrotask(() => onSuccess(results));
  },
};
