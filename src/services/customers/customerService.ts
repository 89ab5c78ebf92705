import { hasCustomerBills } from '../../database/bills';
import { selectMovementTotals } from '../../database/billTotals';
import {
  deleteCustomerRow,
  selectCustomer,
  selectCustomers,
  updateCustomerRow,
} from '../../database/customers';
import {
  hasCustomerRecords,
  purgeDeletedRecords,
  selectCustomerRecords,
} from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { sumReceivableChangePaise } from '../../domain/balance';
import type { Customer, CustomerDraft, CustomerStatus } from '../../domain/customer';
import { buildCustomerMonth, type CustomerMonth } from '../../domain/customers/customerMonth';
import { getMonthRange, getRangeAfter, type LedgerMonth } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';
import type { BillChangeOptions } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { writeCustomerChanges, writeNewCustomers } from './customerWrites';

async function isCustomerDeletable(sql: SqlExecutor, customerId: string): Promise<boolean> {
  const { receivablePaise } = await selectCustomer(sql, customerId);
  const hasRecords = await hasCustomerRecords(sql, customerId);
  const hasBills = await hasCustomerBills(sql, customerId);
  return receivablePaise === 0 && !hasRecords && !hasBills;
}

/** Starts from the stored balance, so that no record before `month` is read. */
async function loadCustomerMonth(
  sql: SqlExecutor,
  customerId: string,
  month: LedgerMonth,
): Promise<CustomerMonth> {
  const range = getMonthRange(month);
  const { type, receivablePaise } = await selectCustomer(sql, customerId);
  const records = await selectCustomerRecords(sql, customerId, range);
  const laterTotals = await selectMovementTotals(sql, customerId, getRangeAfter(range.toDate));
  const closingReceivablePaise = receivablePaise - sumReceivableChangePaise(laterTotals);
  return buildCustomerMonth(type, month, records, closingReceivablePaise);
}

export function createCustomerService(context: ServiceContext) {
  const { database } = context;
  return {
    /** Lists active and archived customers by name. */
    listCustomers(): Promise<Customer[]> {
      return database.runQuery(selectCustomers);
    },

    getCustomer(customerId: string): Promise<Customer> {
      return database.runQuery(sql => selectCustomer(sql, customerId));
    },

    getCustomerMonth(customerId: string, month: LedgerMonth): Promise<CustomerMonth> {
      return database.runQuery(sql => loadCustomerMonth(sql, customerId, month));
    },

    addCustomer(draft: CustomerDraft): Promise<Customer> {
      return runLedgerTransaction(context, async transaction => {
        const [customerId] = await writeNewCustomers(transaction, [draft]);
        return selectCustomer(transaction.sql, customerId);
      });
    },

    updateCustomer(
      customerId: string,
      changes: Partial<CustomerDraft>,
      options: BillChangeOptions = {},
    ): Promise<void> {
      return runLedgerTransaction(context, transaction =>
        writeCustomerChanges(transaction, customerId, changes, options),
      );
    },

    /** An archived customer keeps their routes, and returns to them when made active. */
    setCustomerStatus(customerId: string, status: CustomerStatus): Promise<void> {
      return runLedgerTransaction(context, ({ sql, timestamp }) =>
        updateCustomerRow(sql, customerId, { status, updatedAt: timestamp }),
      );
    },

    canDeleteCustomer(customerId: string): Promise<boolean> {
      return database.runQuery(sql => isCustomerDeletable(sql, customerId));
    },

    deleteCustomer(customerId: string): Promise<void> {
      return database.runTransaction(async sql => {
        if (!(await isCustomerDeletable(sql, customerId))) {
          throw new LedgerError(
            'customerHasRecords',
            `customer ${customerId} has records, bills or a balance`,
          );
        }
        await purgeDeletedRecords(sql, customerId);
        await deleteCustomerRow(sql, customerId);
      });
    },
  };
}
