import type { SqlExecutor } from './sqlExecutor';

export async function findDeviceValue(sql: SqlExecutor, key: string): Promise<string | null> {
  const statement = 'SELECT value FROM device_state WHERE key = ?';
  const row = await sql.selectFirstRow<{ value: string }>(statement, [key]);
  return row?.value ?? null;
}

export function saveDeviceValue(sql: SqlExecutor, key: string, value: string): Promise<void> {
  const statement = 'INSERT OR REPLACE INTO device_state (key, value) VALUES (?, ?)';
  return sql.runStatement(statement, [key, value]);
}
