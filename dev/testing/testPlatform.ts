import { randomUUID } from 'node:crypto';

import { openSqliteConnection } from '../../src/platform/native/sqliteConnection';
import { createMemoryPlatform } from '../standIns/memoryPlatform';
import { databaseFiles, statementListeners } from './sqliteNativeModule';

/** The phone's SQLite adapter over the stand-in native module, with files of its own. */
function createTestDatabaseDriver() {
  const prefix = `${randomUUID()}/`;
  let pendingFailure = null;

  function throwPendingFailure(sql) {
    if (!pendingFailure?.pattern.test(sql)) {
      return;
    }
    const { message, skipCount } = pendingFailure;
    pendingFailure = skipCount > 0 ? { ...pendingFailure, skipCount: skipCount - 1 } : null;
    if (skipCount === 0) {
      throw new Error(message);
    }
  }

  return {
    openDatabase(fileName) {
      statementListeners.set(prefix + fileName, throwPendingFailure);
      return openSqliteConnection(prefix + fileName);
    },

    async renameDatabase(fileName, newFileName) {
      if (databaseFiles.has(prefix + fileName)) {
        databaseFiles.set(prefix + newFileName, databaseFiles.get(prefix + fileName));
        databaseFiles.delete(prefix + fileName);
      }
    },

    async deleteDatabase(fileName) {
      databaseFiles.delete(prefix + fileName);
    },

    async listDatabases() {
      const names = [...databaseFiles.keys()].filter(name => name.startsWith(prefix));
      return names.map(name => name.slice(prefix.length));
    },

    /** Fails, once, the statement that matches `pattern` after `skipCount` earlier matches. */
    failStatement(pattern, { skipCount = 0, message = 'database or disk is full' } = {}) {
      pendingFailure = { pattern, skipCount, message };
    },

    /** Returns the content of a database as of its last close. */
    readDatabaseFile(fileName) {
      return databaseFiles.get(prefix + fileName);
    },

    /** Sets the content of a closed database, for example to bytes that are not SQLite. */
    writeDatabaseFile(fileName, bytes) {
      databaseFiles.set(prefix + fileName, bytes);
    },
  };
}

/** A new, empty phone. Assign to a property to replace its stand-in. */
export function createTestPlatform() {
  const database = createTestDatabaseDriver();
  return { ...createMemoryPlatform(database), database };
}
