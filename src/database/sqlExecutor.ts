import { splitIntoChunks } from '../domain/collections';
import { StorageError } from '../domain/errors';
import type { SqlConnection, SqlRow, SqlValue } from '../platform/database';

/** SQLite before 3.32 binds at most 999 parameters in one statement. */
const MAX_PARAMETER_COUNT = 999;
/** For a statement with one `IN` list, which leaves room for its other parameters. */
export const MAX_IN_LIST_LENGTH = 900;

/** A row with camelCase keys. Columns named `is_*` or `has_*` are booleans. */
export type Row = Record<string, SqlValue | boolean>;

export interface SqlExecutor {
  runStatement(statement: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<T>(statement: string, parameters?: readonly SqlValue[]): Promise<T[]>;
  selectFirstRow<T>(statement: string, parameters?: readonly SqlValue[]): Promise<T | null>;
  /** Every row must have the keys of the first. */
  insertRows(tableName: string, rows: readonly Row[]): Promise<void>;
  /** Applies `changes` to the rows whose columns equal the non-null values of `filter`. */
  updateRows(tableName: string, filter: Row, changes: Partial<Row>): Promise<void>;
}

export function createPlaceholders(parameterCount: number): string {
  return Array(parameterCount).fill('?').join(', ');
}

function toColumnName(key: string): string {
  return key.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

function toKey(columnName: string): string {
  return columnName.replace(/_([a-z])/g, (_, letter: string) => letter.toUpperCase());
}

function toSqlValue(value: Row[string] | undefined): SqlValue {
  return typeof value === 'boolean' ? Number(value) : (value ?? null);
}

function convertRows(sqlRows: SqlRow[]): Row[] {
  const columns = Object.keys(sqlRows[0] ?? {}).map(name => ({
    name,
    key: toKey(name),
    isBoolean: /^(is|has)_/.test(name),
  }));
  return sqlRows.map(sqlRow => {
    const row: Row = {};
    for (const { name, key, isBoolean } of columns) {
      row[key] = isBoolean ? sqlRow[name] === 1 : sqlRow[name];
    }
    return row;
  });
}

export function createSqlExecutor(connection: SqlConnection): SqlExecutor {
  async function executeStatement(
    statement: string,
    parameters: readonly SqlValue[] = [],
  ): Promise<SqlRow[]> {
    try {
      return await connection.execute(statement, parameters);
    } catch (error) {
      // Android reports every failure with code 0, so only the message identifies a full disk.
      const code = /disk is full/i.test(String(error)) ? 'diskFull' : 'statementFailed';
      throw new StorageError(code, `${String(error)} in: ${statement.slice(0, 200)}`);
    }
  }

  async function selectRows<T>(statement: string, parameters?: readonly SqlValue[]): Promise<T[]> {
    return convertRows(await executeStatement(statement, parameters)) as T[];
  }

  return {
    selectRows,

    async selectFirstRow<T>(statement: string, parameters?: readonly SqlValue[]) {
      const rows = await selectRows<T>(statement, parameters);
      return rows[0] ?? null;
    },

    async runStatement(statement, parameters) {
      await executeStatement(statement, parameters);
    },

    async insertRows(tableName, rows) {
      if (rows.length === 0) {
        return;
      }
      const keys = Object.keys(rows[0]);
      const columnList = keys.map(toColumnName).join(', ');
      const rowPlaceholders = `(${createPlaceholders(keys.length)})`;
      for (const chunk of splitIntoChunks(rows, Math.floor(MAX_PARAMETER_COUNT / keys.length))) {
        const valueList = chunk.map(() => rowPlaceholders).join(', ');
        await executeStatement(
          `INSERT INTO ${tableName} (${columnList}) VALUES ${valueList}`,
          chunk.flatMap(row => keys.map(key => toSqlValue(row[key]))),
        );
      }
    },

    async updateRows(tableName, filter, changes) {
      const changedKeys = Object.keys(changes).filter(key => changes[key] !== undefined);
      const assignments = changedKeys.map(key => `${toColumnName(key)} = ?`);
      const conditions = Object.keys(filter).map(key => `${toColumnName(key)} = ?`);
      await executeStatement(
        `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE ${conditions.join(' AND ')}`,
        [...changedKeys.map(key => changes[key]), ...Object.values(filter)].map(toSqlValue),
      );
    },
  };
}
