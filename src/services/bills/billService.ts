import {
  selectBill,
  selectCustomerBills,
  unlinkBillEntries,
  updateBill,
} from '../../database/bills';
import { selectBusiness } from '../../database/business';
import { selectCustomer } from '../../database/customers';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { type Bill, BillError, type BillSummary } from '../../domain/bills/bill';
import { type BillTarget, isBillable } from '../../domain/bills/billDraft';
import {
  assertValidPeriod,
  getPeriodKey,
  isSamePeriod,
  listUnbilledPeriods,
} from '../../domain/bills/billPeriods';
import type { BillStatement, IssuedStatement } from '../../domain/bills/billStatement';
import { type DateRange, getMonthRange, type LedgerMonth } from '../../domain/dates';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { loadBillDrafts } from './billDrafts';
import {
  loadDraftStatement,
  loadIssuedStatements,
  prepareOutgoingStatements,
} from './billStatements';
import { loadBillSummaries } from './billStatuses';
import { regenerateBill, writeNewBills } from './billWrites';

export type BillOverlap = { bills: BillSummary[]; unbilledPeriods: DateRange[] };

/** `statement` is a draft, or the existing bill for exactly these dates. */
type BillPreview =
  | { type: 'statement'; statement: BillStatement }
  | { type: 'overlap'; overlap: BillOverlap }
  | { type: 'empty' };

async function loadOverlappingBills(
  sql: SqlExecutor,
  { customer, period }: BillTarget,
): Promise<Bill[]> {
  const bills = await selectCustomerBills(sql, customer.id, period);
  return bills.filter(bill => !bill.isCancelled);
}

async function loadBillPreview(sql: SqlExecutor, target: BillTarget): Promise<BillPreview> {
  const bills = await loadOverlappingBills(sql, target);
  if (bills.some(bill => isSamePeriod(bill, target.period))) {
    const [statement] = await loadIssuedStatements(sql, bills);
    return { type: 'statement', statement };
  }
  const unbilledTargets = listUnbilledPeriods(target.period, bills).map(period => ({
    ...target,
    period,
  }));
  const drafts = (await loadBillDrafts(sql, unbilledTargets)).filter(isBillable);
  if (bills.length > 0) {
    const unbilledPeriods = drafts.map(draft => draft.period);
    return {
      type: 'overlap',
      overlap: { bills: await loadBillSummaries(sql, bills), unbilledPeriods },
    };
  }
  if (drafts.length === 0) {
    return { type: 'empty' };
  }
  return { type: 'statement', statement: await loadDraftStatement(sql, drafts[0]) };
}

async function writeBillOnce(transaction: LedgerTransaction, target: BillTarget): Promise<Bill> {
  const { sql, today } = transaction;
  const periodKey = getPeriodKey(target.period);
  assertValidPeriod(target.period, today);
  const [existingBill] = await loadOverlappingBills(sql, target);
  if (existingBill && isSamePeriod(existingBill, target.period)) {
    return existingBill;
  }
  if (existingBill) {
    throw new BillError('periodOverlap', `period ${periodKey} overlaps bill ${existingBill.id}`);
  }
  const [draft] = await loadBillDrafts(sql, [target]);
  if (!isBillable(draft)) {
    throw new BillError('emptyPeriod', `period ${periodKey} has no entries or adjustments`);
  }
  const [bill] = await writeNewBills(transaction, [draft]);
  return bill;
}

export function createBillService(context: ServiceContext) {
  const { database } = context;
  return {
    previewBill(customerId: string, period: DateRange): Promise<BillPreview> {
      return database.runQuery(async sql =>
        loadBillPreview(sql, { customer: await selectCustomer(sql, customerId), period }),
      );
    },

    /** Resolves the existing bill if there is one for exactly these dates. */
    issueBill(customerId: string, period: DateRange): Promise<Bill> {
      return runLedgerTransaction(context, async transaction => {
        const customer = await selectCustomer(transaction.sql, customerId);
        return writeBillOnce(transaction, { customer, period });
      });
    },

    getStatement(billId: string): Promise<IssuedStatement> {
      return database.runQuery(async sql => {
        const [statement] = await loadIssuedStatements(sql, [await selectBill(sql, billId)]);
        return statement;
      });
    },

    /** As `getStatement`, but regenerates an outdated bill first. */
    prepareOutgoingStatement(billId: string): Promise<IssuedStatement> {
      return runLedgerTransaction(context, async transaction => {
        const bill = await selectBill(transaction.sql, billId);
        const [statement] = await prepareOutgoingStatements(transaction, [bill]);
        return statement;
      });
    },

    /** Lists the bills that cover any day of `month`, latest first. */
    listCustomerBills(customerId: string, month: LedgerMonth): Promise<BillSummary[]> {
      return database.runQuery(async sql => {
        const bills = await selectCustomerBills(sql, customerId, getMonthRange(month));
        return loadBillSummaries(sql, bills.reverse());
      });
    },

    getReminderParties(customerId: string): Promise<Pick<BillStatement, 'business' | 'customer'>> {
      return database.runQuery(async sql => ({
        business: await selectBusiness(sql),
        customer: await selectCustomer(sql, customerId),
      }));
    },

    regenerateBill(billId: string): Promise<Bill> {
      return runLedgerTransaction(context, async transaction =>
        regenerateBill(transaction, await selectBill(transaction.sql, billId)),
      );
    },

    cancelBill(billId: string): Promise<void> {
      return runLedgerTransaction(context, async ({ sql, timestamp }) => {
        await unlinkBillEntries(sql, await selectBill(sql, billId), timestamp);
        await updateBill(sql, billId, { isCancelled: true, pdfPath: null, updatedAt: timestamp });
      });
    },

    markBillSent(billId: string): Promise<void> {
      return runLedgerTransaction(context, ({ sql, timestamp }) =>
        updateBill(sql, billId, { sentAt: timestamp, updatedAt: timestamp }),
      );
    },
  };
}

export type BillService = ReturnType<typeof createBillService>;
