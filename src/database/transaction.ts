import type { SqlExecutor } from './sqlExecutor';

/** Ignores failure: SQLite may have rolled back already, as it does when the disk is full. */
export async function rollBackTransaction(sql: SqlExecutor): Promise<void> {
  await sql.runStatement('ROLLBACK').catch(() => undefined);
}

export async function runInTransaction<T>(
  sql: SqlExecutor,
  operation: (sql: SqlExecutor) => Promise<T>,
): Promise<T> {
  await sql.runStatement('BEGIN');
  try {
    const result = await operation(sql);
    await sql.runStatement('COMMIT');
    return result;
  } catch (error) {
    await rollBackTransaction(sql);
    throw error;
  }
}
