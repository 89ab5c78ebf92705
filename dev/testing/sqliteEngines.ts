import type { SqlRow, SqlValue } from '../../src/platform/database';

export type SqliteEngine = {
  execute(sql: string, parameters: SqlValue[]): SqlRow[];
  /** Closes the database and returns its file. */
  close(): Uint8Array;
};

/** A current SQLite with iOS's binding: numbers are REAL. */
export function openIosEngine(fileBytes?: Uint8Array): SqliteEngine {
  const Database = require('better-sqlite3');
  const { executeStatement } = require('../standIns/nodeDatabaseDriver');
  const database = new Database(fileBytes?.length ? Buffer.from(fileBytes) : ':memory:');
  return {
    // The addon's arrays belong to another realm than Jest's, as does any array mapped from them,
    // and react-native-sqlite-storage drops parameters whose constructor is not its own `Array`.
    execute: (sql, parameters) => Array.from(executeStatement(database, sql, parameters)),
    close() {
      const bytes = database.serialize();
      database.close();
      return bytes;
    },
  };
}

/** SQLite 3.11 with Android's binding: outside INSERT, UPDATE and DELETE, every value is TEXT. */
export function openAndroidEngine(fileBytes?: Uint8Array): SqliteEngine {
  // Node's own loader compiles the engine once for each process. Jest's would compile it for each
  // test file, in a sandbox where it runs several times slower.
  const requireOutsideJest = process.getBuiltinModule('node:module').createRequire(__filename);
  const { Database } = requireOutsideJest('sql.js-sqlite-3.11');
  const database = new Database(fileBytes);
  return {
    execute(sql, parameters) {
      const isWrite = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
      const statement = database.prepare(sql);
      try {
        statement.bind(isWrite ? parameters : parameters.map(value => String(value ?? '')));
        const rows = [];
        while (statement.step()) {
          rows.push(statement.getAsObject());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
    close() {
      const bytes = database.export();
      database.close();
      return bytes;
    },
  };
}
