import type { MovementKind, MovementTotals } from '../domain/balance';
import type { PeriodTotals } from '../domain/bills/billDraft';
import type { LaterPayment } from '../domain/bills/payout';
import type { DateRange, LedgerDate } from '../domain/dates';
import { selectByIds } from './selectByIds';
import { createPlaceholders, type SqlExecutor } from './sqlExecutor';

type KindTotalRow = {
  customerId: string;
  kind: MovementKind;
  totalPaise: number;
  purchasedCentilitres: number;
  billableRecordCount: number;
};

const ZERO_TOTALS: PeriodTotals = {
  sale: 0,
  purchase: 0,
  received: 0,
  paid: 0,
  charge: 0,
  credit: 0,
  purchasedCentilitres: 0,
  billableRecordCount: 0,
};

/** The result has a key for each of `customerIds`. */
export async function selectTotalsByCustomer(
  sql: SqlExecutor,
  customerIds: string[],
  { fromDate, toDate }: DateRange,
): Promise<Record<string, PeriodTotals>> {
  const rows = await selectByIds(customerIds, ids => {
    const condition = `customer_id IN (${createPlaceholders(ids.length)})
      AND date BETWEEN ? AND ? AND is_deleted = 0`;
    const parameters = [...ids, fromDate, toDate];
    return sql.selectRows<KindTotalRow>(
      `SELECT customer_id, kind, SUM(amount_paise) AS total_paise,
        SUM(quantity_centilitres * (kind = 'purchase')) AS purchased_centilitres,
        COUNT(*) AS billable_record_count
      FROM milk_entries WHERE ${condition} GROUP BY customer_id, kind
      UNION ALL SELECT customer_id, kind, SUM(amount_paise), 0, COUNT(*)
      FROM adjustments WHERE ${condition} GROUP BY customer_id, kind
      UNION ALL SELECT customer_id, direction, SUM(amount_paise), 0, 0
      FROM payments WHERE ${condition} GROUP BY customer_id, direction`,
      [...parameters, ...parameters, ...parameters],
    );
  });
  const totalsByCustomer = Object.fromEntries(customerIds.map(id => [id, { ...ZERO_TOTALS }]));
  for (const row of rows) {
    const totals = totalsByCustomer[row.customerId];
    totals[row.kind] = row.totalPaise;
    totals.purchasedCentilitres += row.purchasedCentilitres;
    totals.billableRecordCount += row.billableRecordCount;
  }
  return totalsByCustomer;
}

export async function selectMovementTotals(
  sql: SqlExecutor,
  customerId: string,
  range: DateRange,
): Promise<MovementTotals> {
  const totalsByCustomer = await selectTotalsByCustomer(sql, [customerId], range);
  return totalsByCustomer[customerId];
}

/** The current values outside a bill's own row that its status depends on. */
export type BillReferences = {
  billId: string;
  customerName: string;
  receivablePaise: number;
  payoutPaymentPaise: number;
};

export async function selectReferencesByBill(
  sql: SqlExecutor,
  billIds: string[],
): Promise<Record<string, BillReferences>> {
  const rows = await selectByIds(billIds, ids =>
    sql.selectRows<BillReferences>(
      `SELECT bills.id AS bill_id, name AS customer_name, receivable_paise,
        IFNULL(amount_paise, 0) AS payout_payment_paise
      FROM bills
      JOIN customers ON customers.id = bills.customer_id
      LEFT JOIN payments
        ON payments.id = payout_payment_id AND direction = 'paid' AND is_deleted = 0
      WHERE bills.id IN (${createPlaceholders(ids.length)})`,
      ids,
    ),
  );
  return Object.fromEntries(rows.map(row => [row.billId, row]));
}

export function selectPaymentsAfter(
  sql: SqlExecutor,
  customerIds: string[],
  date: LedgerDate,
): Promise<LaterPayment[]> {
  return selectByIds(customerIds, ids =>
    sql.selectRows<LaterPayment>(
      `SELECT id, customer_id, direction, amount_paise, EXISTS (
        SELECT 1 FROM bills
        WHERE customer_id = payments.customer_id AND to_date < ?
          AND payout_payment_id = payments.id AND is_cancelled = 0
      ) AS is_earlier_payout
      FROM payments
      WHERE customer_id IN (${createPlaceholders(ids.length)}) AND date > ? AND is_deleted = 0`,
      [date, ...ids, date],
    ),
  );
}
