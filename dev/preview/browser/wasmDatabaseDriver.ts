import initSqlJs, { type Database } from 'sql.js';

import type {
  DatabaseDriver,
  SqlConnection,
  SqlRow,
  SqlValue,
} from '../../../src/platform/database';
import { indexedDbStorage } from './indexedDbStorage';
import { applyStorageFault } from './storageFault';

const PATH_PREFIX = 'databases/';

let isPersistent = true;

/** Until the page reloads, commits stay in memory. Storing a large file would distort timings. */
export function disablePersistence(): void {
  isPersistent = false;
}

export function saveDatabaseFile(fileName: string, file: Blob): Promise<void> {
  return indexedDbStorage.setBlob(PATH_PREFIX + fileName, file);
}

function executeStatement(
  database: Database,
  sql: string,
  parameters: readonly SqlValue[],
): SqlRow[] {
  const statement = database.prepare(sql, [...parameters]);
  try {
    const rows: SqlRow[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as SqlRow);
    }
    return rows;
  } finally {
    statement.free();
  }
}

async function openDatabase(fileName: string): Promise<SqlConnection> {
  const sqlJs = await initSqlJs({ locateFile: () => '/sqlite.wasm' });
  const file = await indexedDbStorage.getBlob(PATH_PREFIX + fileName);
  const database = new sqlJs.Database(file && new Uint8Array(await file.arrayBuffer()));
  return {
    async execute(sql, parameters = []) {
      await applyStorageFault(sql);
      const rows = executeStatement(database, sql, parameters);
      if (sql === 'COMMIT' && isPersistent) {
        await saveDatabaseFile(fileName, new Blob([new Uint8Array(database.export())]));
        // export() reopens the connection, which resets its PRAGMAs.
        database.run('PRAGMA foreign_keys = ON');
      }
      return rows;
    },
    close: async () => database.close(),
  };
}

/** SQLite as WebAssembly. Each commit stores the file in IndexedDB, so it survives a reload. */
export const wasmDatabaseDriver: DatabaseDriver = {
  openDatabase,

  async renameDatabase(fileName, newFileName) {
    const file = await indexedDbStorage.getBlob(PATH_PREFIX + fileName);
    if (file) {
      await saveDatabaseFile(newFileName, file);
      await indexedDbStorage.deleteBlob(PATH_PREFIX + fileName);
    }
  },

  deleteDatabase: fileName => indexedDbStorage.deleteBlob(PATH_PREFIX + fileName),

  async listDatabases() {
    const paths = await indexedDbStorage.listPaths();
    return paths
      .filter(path => path.startsWith(PATH_PREFIX))
      .map(path => path.slice(PATH_PREFIX.length));
  },
};
