import { hasCustomerBills } from '../../database/bills';
import {
  deleteCustomerRow,
  selectCustomer,
  selectCustomers,
  updateCustomerRow,
} from '../../database/customers';
import { hasCustomerRecords, purgeDeletedRecords } from '../../database/records';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { Customer, CustomerDraft, CustomerStatus } from '../../domain/customer';
import { LedgerError } from '../../domain/errors';
import type { BillChangeOptions } from '../bills/billInvalidation';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { writeCustomerChanges, writeNewCustomer } from './customerWrites';

async function isCustomerDeletable(sql: SqlExecutor, customerId: string): Promise<boolean> {
  const { receivablePaise } = await selectCustomer(sql, customerId);
  const hasRecords = await hasCustomerRecords(sql, customerId);
  const hasBills = await hasCustomerBills(sql, customerId);
  return receivablePaise === 0 && !hasRecords && !hasBills;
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

    addCustomer(draft: CustomerDraft): Promise<Customer> {
      return runLedgerTransaction(context, async transaction => {
        const customerId = await writeNewCustomer(transaction, draft);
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
