// The package ships no types, and the community ones misdeclare executeSql's success callback.
declare module 'react-native-sqlite-storage' {
  type SQLValue = string | number | null;

  export type SQLError = { message: string; code: number };

  export interface SQLiteDatabase {
    executeSql(
      sql: string,
      parameters: readonly SQLValue[],
      onSuccess: (result: { rows: { raw(): Record<string, SQLValue>[] } }) => void,
      onError: (error: SQLError) => void,
    ): void;
    readTransaction(
      addStatements: () => void,
      onError: (error: SQLError) => void,
      onSuccess: () => void,
    ): void;
    close(onSuccess: () => void, onError: (error: SQLError) => void): void;
  }

  const SQLite: {
    openDatabase(
      options: { name: string; location: 'default' | 'Library' | 'Documents' },
      onSuccess: (database: SQLiteDatabase) => void,
      onError: (error: SQLError) => void,
    ): void;
  };
  export default SQLite;
}
