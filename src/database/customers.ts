import { groupBy } from '../domain/collections';
import type { Customer, CustomerMilk } from '../domain/customer';
import { LedgerError } from '../domain/errors';
import type { SqlExecutor } from './sqlExecutor';

type CustomerRow = Omit<Customer, 'milks'>;
type CustomerMilkRow = CustomerMilk & { customerId: string };
/** `receivablePaise` is excluded because triggers maintain it. */
type WritableCustomer = Omit<Customer, 'receivablePaise'>;

function attachMilks(row: CustomerRow, milkRows: CustomerMilkRow[] = []): Customer {
  const milks = milkRows.map(({ milkType, customRatePaise }) => ({ milkType, customRatePaise }));
  return { ...row, milks };
}

function toMilkRows(customerId: string, milks: CustomerMilk[]): CustomerMilkRow[] {
  return milks.map(milk => ({ customerId, ...milk }));
}

/** Selects active and archived customers, ordered by name. */
export async function selectCustomers(sql: SqlExecutor): Promise<Customer[]> {
  const rows = await sql.selectRows<CustomerRow>(
    'SELECT * FROM customers ORDER BY name COLLATE NOCASE, number',
  );
  const milkRows = await sql.selectRows<CustomerMilkRow>(
    'SELECT * FROM customer_milks ORDER BY milk_type DESC',
  );
  const milkRowsByCustomerId = groupBy(milkRows, milkRow => milkRow.customerId);
  return rows.map(row => attachMilks(row, milkRowsByCustomerId.get(row.id)));
}

export async function selectCustomer(sql: SqlExecutor, customerId: string): Promise<Customer> {
  const statement = 'SELECT * FROM customers WHERE id = ?';
  const row = await sql.selectFirstRow<CustomerRow>(statement, [customerId]);
  if (!row) {
    throw new LedgerError('notFound', `customer ${customerId} is missing`);
  }
  const milkRows = await sql.selectRows<CustomerMilkRow>(
    'SELECT * FROM customer_milks WHERE customer_id = ? ORDER BY milk_type DESC',
    [customerId],
  );
  return attachMilks(row, milkRows);
}

export function selectCustomerNumbers(
  sql: SqlExecutor,
): Promise<Pick<Customer, 'number' | 'name'>[]> {
  return sql.selectRows('SELECT number, name FROM customers');
}

/** Selects a position that sorts after every customer, on any route. */
export async function selectEndPosition(sql: SqlExecutor): Promise<number> {
  const [{ position }] = await sql.selectRows<{ position: number }>(
    'SELECT IFNULL(MAX(MAX(morning_position, evening_position)) + 1, 0) AS position FROM customers',
  );
  return position;
}

export async function insertCustomers(
  sql: SqlExecutor,
  customers: WritableCustomer[],
): Promise<void> {
  const rowPairs = customers.map(({ milks, ...row }) => ({
    row,
    milkRows: toMilkRows(row.id, milks),
  }));
  await sql.insertRows(
    'customers',
    rowPairs.map(pair => pair.row),
  );
  await sql.insertRows(
    'customer_milks',
    rowPairs.flatMap(pair => pair.milkRows),
  );
}

export async function updateCustomerRow(
  sql: SqlExecutor,
  customerId: string,
  { milks, ...changes }: Partial<WritableCustomer> & Pick<Customer, 'updatedAt'>,
): Promise<void> {
  await sql.updateRows('customers', { id: customerId }, changes);
  if (milks) {
    await sql.runStatement('DELETE FROM customer_milks WHERE customer_id = ?', [customerId]);
    await sql.insertRows('customer_milks', toMilkRows(customerId, milks));
  }
}

export function deleteCustomerRow(sql: SqlExecutor, customerId: string): Promise<void> {
  return sql.runStatement('DELETE FROM customers WHERE id = ?', [customerId]);
}
