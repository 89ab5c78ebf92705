import { existsSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import {
  DATABASE_FILE_SUFFIXES,
  type DatabaseDriver,
  type SqlRow,
  type SqlValue,
} from '../../src/platform/database';

/** better-sqlite3 binds every number as REAL, as the iOS native module does. */
export function executeStatement(
  database: Database.Database,
  sql: string,
  parameters: readonly SqlValue[],
): SqlRow[] {
  const statement = database.prepare<SqlValue[], SqlRow>(sql);
  if (statement.reader) {
    return statement.all(...parameters);
  }
  statement.run(...parameters);
  return [];
}

/** SQLite files in `directory`, in WAL mode as on iOS and recent Android. */
export function createNodeDatabaseDriver(directory: string): DatabaseDriver {
  return {
    async openDatabase(fileName) {
      const database = new Database(path.join(directory, fileName));
      database.pragma('journal_mode = WAL');
      return {
        execute: async (sql, parameters = []) => executeStatement(database, sql, parameters),
        async close() {
          database.close();
        },
      };
    },

    async renameDatabase(fileName, newFileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const sourcePath = path.join(directory, fileName + suffix);
        if (existsSync(sourcePath)) {
          renameSync(sourcePath, path.join(directory, newFileName + suffix));
        }
      }
    },

    async deleteDatabase(fileName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        rmSync(path.join(directory, fileName + suffix), { force: true });
      }
    },

    listDatabases: async () => readdirSync(directory).filter(fileName => fileName.endsWith('.db')),
  };
}
