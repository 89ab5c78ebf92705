import type { DateRange } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import type {
  CustomerRecords,
  RecordContent,
  RecordsByType,
  RecordState,
  RecordType,
} from '../domain/records';
import type { Row, SqlExecutor } from './sqlExecutor';

export type RecordTable = { tableName: string; kindColumn: string; chronologicalOrder: string };

export const RECORD_TABLES: Record<RecordType, RecordTable> = {
  // 'morning' sorts after 'evening', so shifts are chronological in descending order.
  milkEntry: {
    tableName: 'milk_entries',
    kindColumn: 'kind',
    chronologicalOrder: 'date, shift DESC, id',
  },
  payment: { tableName: 'payments', kindColumn: 'direction', chronologicalOrder: 'date, id' },
  adjustment: { tableName: 'adjustments', kindColumn: 'kind', chronologicalOrder: 'date, id' },
};

/** Also finds a soft-deleted record. */
export function findRecord<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  recordId: string,
): Promise<RecordsByType[Type] | null> {
  const { tableName } = RECORD_TABLES[recordType];
  return sql.selectFirstRow(`SELECT * FROM ${tableName} WHERE id = ?`, [recordId]);
}

export async function selectRecord<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  recordId: string,
): Promise<RecordsByType[Type]> {
  const record = await findRecord(sql, recordType, recordId);
  if (!record || record.isDeleted) {
    throw new LedgerError('notFound', `${recordType} ${recordId} is missing or deleted`);
  }
  return record;
}

export function insertRecords(
  sql: SqlExecutor,
  recordType: RecordType,
  records: (RecordContent<RecordType> & RecordState)[],
): Promise<void> {
  return sql.insertRows(RECORD_TABLES[recordType].tableName, records);
}

export function updateRecord(
  sql: SqlExecutor,
  recordType: RecordType,
  { id, ...changes }: Partial<Row> & Pick<RecordState, 'updatedAt'> & { id: string },
): Promise<void> {
  return sql.updateRows(RECORD_TABLES[recordType].tableName, { id }, changes);
}

export async function selectCustomerRecords(
  sql: SqlExecutor,
  customerId: string,
  { fromDate, toDate }: DateRange,
): Promise<CustomerRecords> {
  function selectRange<Type extends RecordType>(recordType: Type): Promise<RecordsByType[Type][]> {
    const { tableName, chronologicalOrder } = RECORD_TABLES[recordType];
    return sql.selectRows(
      `SELECT * FROM ${tableName}
       WHERE customer_id = ? AND date BETWEEN ? AND ? AND is_deleted = 0
       ORDER BY ${chronologicalOrder}`,
      [customerId, fromDate, toDate],
    );
  }

  return {
    entries: await selectRange('milkEntry'),
    payments: await selectRange('payment'),
    adjustments: await selectRange('adjustment'),
  };
}

export async function hasCustomerRecords(sql: SqlExecutor, customerId: string): Promise<boolean> {
  const statements = Object.values(RECORD_TABLES).map(
    ({ tableName }) => `SELECT id FROM ${tableName} WHERE customer_id = ? AND is_deleted = 0`,
  );
  const record = await sql.selectFirstRow(
    `${statements.join(' UNION ALL ')} LIMIT 1`,
    statements.map(() => customerId),
  );
  return record !== null;
}

export async function purgeDeletedRecords(sql: SqlExecutor, customerId: string): Promise<void> {
  for (const { tableName } of Object.values(RECORD_TABLES)) {
    await sql.runStatement(`DELETE FROM ${tableName} WHERE customer_id = ? AND is_deleted = 1`, [
      customerId,
    ]);
  }
}
