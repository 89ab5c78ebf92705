import {
  countUnbilledCustomers,
  selectPeriodBills,
  selectSendProgress,
} from '../../database/bills';
import { selectCustomers } from '../../database/customers';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { Bill, BillSummary, SendProgress } from '../../domain/bills/bill';
import {
  type BatchExclusion,
  type BatchFilter,
  type BatchPreview,
  type BillDraft,
  isBillable,
  matchesBatchFilter,
} from '../../domain/bills/billDraft';
import { assertValidPeriod, listUnbilledPeriods } from '../../domain/bills/billPeriods';
import { groupBy } from '../../domain/collections';
import type { Customer } from '../../domain/customer';
import type { DateRange } from '../../domain/dates';
import { runLedgerTransaction, type ServiceContext } from '../serviceContext';
import { loadBillDrafts } from './billDrafts';
import { loadBillSummaries } from './billStatuses';
import { writeNewBills } from './billWrites';

type Batch = { customers: Customer[]; bills: Bill[] };

/** Loads the customers that match `filter`, and their bills that overlap its period. */
export async function loadBatch(sql: SqlExecutor, filter: BatchFilter): Promise<Batch> {
  const allCustomers = await selectCustomers(sql);
  const customers = allCustomers.filter(customer => matchesBatchFilter(customer, filter));
  const customerIds = new Set(customers.map(customer => customer.id));
  const periodBills = await selectPeriodBills(sql, filter.period);
  return { customers, bills: periodBills.filter(bill => customerIds.has(bill.customerId)) };
}

/** An archived customer is billed only while their balance is open. */
function isClosedAccount(customer: Customer): boolean {
  return customer.status === 'archived' && customer.receivablePaise === 0;
}

/** Archived customers with nothing in the period are omitted, so that the list does not grow. */
function listExclusions(
  { customers, bills }: Batch,
  billableDrafts: BillDraft[],
): BatchExclusion[] {
  const billableIds = new Set(billableDrafts.map(draft => draft.customer.id));
  const billedIds = new Set(bills.map(bill => bill.customerId));
  return customers.flatMap((customer): BatchExclusion[] => {
    if (billableIds.has(customer.id)) {
      return isClosedAccount(customer) ? [{ customer, reason: 'archived' }] : [];
    }
    if (billedIds.has(customer.id)) {
      return [{ customer, reason: 'alreadyBilled' }];
    }
    return customer.status === 'active' ? [{ customer, reason: 'noRecords' }] : [];
  });
}

/** A customer who is billed for part of the period gets a draft for each run of unbilled days. */
async function loadBatchPreview(sql: SqlExecutor, filter: BatchFilter): Promise<BatchPreview> {
  const batch = await loadBatch(sql, filter);
  const billsByCustomer = groupBy(batch.bills, bill => bill.customerId);
  const targets = batch.customers.flatMap(customer => {
    const periods = listUnbilledPeriods(filter.period, billsByCustomer.get(customer.id) ?? []);
    return periods.map(period => ({ customer, period }));
  });
  const billableDrafts = (await loadBillDrafts(sql, targets)).filter(isBillable);
  return {
    drafts: billableDrafts.filter(draft => !isClosedAccount(draft.customer)),
    exclusions: listExclusions(batch, billableDrafts),
    issuedCount: batch.bills.length,
    sentCount: batch.bills.filter(bill => bill.sentAt !== null).length,
  };
}

export function createBillBatchService(context: ServiceContext) {
  const { database } = context;
  return {
    previewBatch(filter: BatchFilter): Promise<BatchPreview> {
      return database.runQuery(sql => loadBatchPreview(sql, filter));
    },

    issueBatch(filter: BatchFilter): Promise<Bill[]> {
      return runLedgerTransaction(context, async transaction => {
        assertValidPeriod(filter.period, transaction.today);
        const { drafts } = await loadBatchPreview(transaction.sql, filter);
        return writeNewBills(transaction, drafts);
      });
    },

    listBatchBills(filter: BatchFilter): Promise<BillSummary[]> {
      return database.runQuery(async sql => {
        const { bills } = await loadBatch(sql, filter);
        return loadBillSummaries(sql, bills);
      });
    },

    getSendProgress(period: DateRange): Promise<SendProgress> {
      return database.runQuery(sql => selectSendProgress(sql, period));
    },

    countUnbilledCustomers(
      period: DateRange,
      customerType: BatchFilter['customerType'] = 'all',
    ): Promise<number> {
      return database.runQuery(sql => countUnbilledCustomers(sql, period, customerType));
    },
  };
}
