export type SqlValue = string | number | null;
export type SqlRow = Record<string, SqlValue>;

/** Appended to a database's file name, these give the file itself and its journals. */
export const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export interface SqlConnection {
  /** Runs one statement. Rejects with an Error that carries SQLite's message. */
  execute(sql: string, parameters?: readonly SqlValue[]): Promise<SqlRow[]>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  /** Creates the file if it is missing. Rejects, and keeps the file, if it cannot be opened. */
  openDatabase(fileName: string): Promise<SqlConnection>;
  /** Renames a closed database together with its journal files. A missing file is no error. */
  renameDatabase(fileName: string, newFileName: string): Promise<void>;
  /** Deletes a closed database together with its journal files. A missing file is no error. */
  deleteDatabase(fileName: string): Promise<void>;
  /** Lists the stored databases, whose file names end in `.db`. */
  listDatabases(): Promise<string[]>;
}
