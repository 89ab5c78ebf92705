import { hasUnpaidSellers } from '../../database/bills';
import { selectCustomer } from '../../database/customers';
import { findDeviceValue, saveDeviceValue } from '../../database/deviceState';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { BillError, type BillPayout } from '../../domain/bills/bill';
import type { BillTarget } from '../../domain/bills/billDraft';
import {
  assertValidPeriod,
  CYCLE_LENGTHS,
  type CycleLength,
  getLastCompleteCycle,
} from '../../domain/bills/billPeriods';
import {
  calculateAmountsForRecovery,
  type PayoutAmounts,
  type PayoutLine,
  type PayoutSheet,
  type PendingPayout,
  toBillPayout,
} from '../../domain/bills/payout';
import type { DateRange, LedgerDate } from '../../domain/dates';
import { createId } from '../../domain/ids';
import { paymentDraftSchema, type PaymentMode } from '../../domain/records';
import { validateInput } from '../../domain/schemas';
import { insertNewRecords } from '../records/recordWrites';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { loadBillDrafts } from './billDrafts';
import { applyNewPaymentToBills } from './billInvalidation';
import { regenerateBill, writeNewBills } from './billWrites';
import { loadPayoutSheet } from './payoutSheet';

const CYCLE_LENGTH_KEY = 'payoutCycleLength';

export type PayoutRequest = {
  cycleLength: CycleLength;
  cycle: DateRange;
  mode: PaymentMode;
  /** The amounts that the owner confirmed. */
  lines: PayoutLine[];
};

type VerifiedPayout = PendingPayout & { amounts: PayoutAmounts; paymentId: string };

/** Refuses amounts that the ledger no longer gives, as when a farmer has been paid already. */
function verifyPayout(sheet: PayoutSheet, line: PayoutLine): VerifiedPayout {
  const customerId = line.customer.id;
  const { recoveredPaise, paidPaise } = line.amounts;
  const payout = sheet.pendingPayouts.find(({ customer }) => customer.id === customerId);
  const amounts = payout && calculateAmountsForRecovery(payout.basis, recoveredPaise);
  if (!payout || amounts?.paidPaise !== paidPaise || amounts.recoveredPaise !== recoveredPaise) {
    throw new BillError(
      'payoutChanged',
      `customer ${customerId} has no pending payout with paidPaise ${paidPaise} and recoveredPaise ${recoveredPaise}`,
    );
  }
  return { ...payout, amounts, paymentId: createId() };
}

async function writePayments(
  transaction: LedgerTransaction,
  payouts: VerifiedPayout[],
  mode: PaymentMode,
): Promise<void> {
  const date = transaction.today;
  const payments = payouts
    .filter(payout => payout.amounts.paidPaise > 0)
    .map(({ paymentId, customer, amounts }) =>
      validateInput(paymentDraftSchema, {
        id: paymentId,
        customerId: customer.id,
        date,
        direction: 'paid',
        amountPaise: amounts.paidPaise,
        mode,
      }),
    );
  await insertNewRecords(transaction, 'payment', payments);
  const customerIds = payments.map(payment => payment.customerId);
  await applyNewPaymentToBills(transaction, { customerIds, date }, {});
}

async function writeStatements(
  transaction: LedgerTransaction,
  payouts: VerifiedPayout[],
): Promise<void> {
  const unbilledTargets: (BillTarget & { payout: BillPayout })[] = [];
  for (const { customer, period, bill, amounts, paymentId } of payouts) {
    const payout = toBillPayout(amounts, paymentId);
    if (bill) {
      await regenerateBill(transaction, bill, payout);
    } else {
      // The payment has changed the balance that the figures are calculated from.
      const paidCustomer = await selectCustomer(transaction.sql, customer.id);
      unbilledTargets.push({ customer: paidCustomer, period, payout });
    }
  }
  await writeNewBills(transaction, await loadBillDrafts(transaction.sql, unbilledTargets));
}

async function loadLastCycleLength(sql: SqlExecutor): Promise<CycleLength> {
  const storedValue = await findDeviceValue(sql, CYCLE_LENGTH_KEY);
  return CYCLE_LENGTHS.find(cycleLength => cycleLength === storedValue) ?? 'tenDays';
}

export function createPayoutService(context: ServiceContext) {
  const { database } = context;
  return {
    getLastCycleLength(): Promise<CycleLength> {
      return database.runQuery(loadLastCycleLength);
    },

    /** Resolves the last cycle while a farmer awaits its payout, from the day after its end. */
    findUnpaidCycle(today: LedgerDate): Promise<DateRange | null> {
      return database.runQuery(async sql => {
        const cycle = getLastCompleteCycle(await loadLastCycleLength(sql), today);
        return cycle.toDate < today && (await hasUnpaidSellers(sql, cycle)) ? cycle : null;
      });
    },

    getSheet(cycle: DateRange): Promise<PayoutSheet> {
      return database.runQuery(sql => loadPayoutSheet(sql, cycle));
    },

    /** Records every payment, dated today, and every statement, or none of them. */
    recordPayout({ cycleLength, cycle, mode, lines }: PayoutRequest): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        assertValidPeriod(cycle, transaction.today);
        const sheet = await loadPayoutSheet(transaction.sql, cycle);
        const verifiedPayouts = lines.map(line => verifyPayout(sheet, line));
        await writePayments(transaction, verifiedPayouts, mode);
        await writeStatements(transaction, verifiedPayouts);
        await saveDeviceValue(transaction.sql, CYCLE_LENGTH_KEY, cycleLength);
      });
    },
  };
}
