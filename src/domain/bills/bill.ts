import { clampValue } from '../arithmetic';
import { type MovementTotals, sumReceivableChangePaise, toBalancePaise } from '../balance';
import type { Customer, CustomerType } from '../customer';
import { type DateRange, type LedgerDate, type Timestamp, toLedgerDate } from '../dates';
import { CodedError } from '../errors';

export type BillErrorCode = 'emptyPeriod' | 'periodOverlap' | 'cancelled' | 'payoutChanged';

export class BillError extends CodedError<BillErrorCode> {
  readonly scope = 'bills';
}

/**
 * In the customer's direction: closingBalance = previousBalance + milkTotal + adjustmentsTotal −
 * paymentsTotal, and due = closingBalance − postPeriodCredit.
 */
export type BillFigures = {
  previousBalancePaise: number;
  milkTotalPaise: number;
  adjustmentsTotalPaise: number;
  paymentsTotalPaise: number;
  closingBalancePaise: number;
  postPeriodCreditPaise: number;
  duePaise: number;
};

export type BillNumber = { numberYear: number; numberSequence: number };

/** All null, except on a statement issued by a payout. */
export type BillPayout = {
  payoutRecoveredPaise: number | null;
  payoutPaidPaise: number | null;
  payoutRemainingAdvancePaise: number | null;
  /** No payment has this id when `payoutPaidPaise` is 0. */
  payoutPaymentId: string | null;
};

export const NO_PAYOUT: BillPayout = {
  payoutRecoveredPaise: null,
  payoutPaidPaise: null,
  payoutRemainingAdvancePaise: null,
  payoutPaymentId: null,
};

/** The figures are those of the last issue or regeneration. Paid is calculated, never stored. */
export type Bill = BillFigures &
  BillNumber &
  BillPayout &
  DateRange & {
    id: string;
    customerId: string;
    /** The direction of the figures, which stays when the customer's type changes. */
    customerType: CustomerType;
    issueDate: LedgerDate;
    isOutdated: boolean;
    isCancelled: boolean;
    /** When the owner last opened the share sheet or a message for this bill. */
    sentAt: Timestamp | null;
    /** Relative to the documents directory. Null until a PDF of these figures exists. */
    pdfPath: string | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };

export type BillStatus = 'unpaid' | 'paid' | 'outdated' | 'cancelled';

export type BillSummary = Bill & {
  status: BillStatus;
  /** The due calculated now, whereas `duePaise` is the due at issue. */
  currentDuePaise: number;
  customerName: string;
  /** The payout's payment as it stands now: 0 if there is none or it was deleted. */
  payoutPaymentPaise: number;
};

export function getBillStatus(
  { isCancelled, isOutdated }: Pick<Bill, 'isCancelled' | 'isOutdated'>,
  currentDuePaise: number,
): BillStatus {
  if (isCancelled) {
    return 'cancelled';
  }
  if (isOutdated) {
    return 'outdated';
  }
  return currentDuePaise > 0 ? 'unpaid' : 'paid';
}

/** What a list shows for a bill: its open due, the balance settled, or a prepaid period's total. */
export function getListedAmountPaise(bill: BillSummary): number {
  if (bill.currentDuePaise > 0) {
    return bill.currentDuePaise;
  }
  if (bill.payoutPaidPaise !== null) {
    return bill.payoutPaidPaise;
  }
  return bill.closingBalancePaise > 0
    ? bill.closingBalancePaise
    : bill.milkTotalPaise + bill.adjustmentsTotalPaise;
}

export type SendProgress = { billCount: number; sentCount: number; lastSentAt: Timestamp | null };

/** Expires after the day of the last send, because some bills are never sent from the phone. */
export function isSendingInProgress(
  { billCount, sentCount, lastSentAt }: SendProgress,
  today: LedgerDate,
): boolean {
  return (
    sentCount < billCount && lastSentAt !== null && toLedgerDate(new Date(lastSentAt)) === today
  );
}

/** Continues after the bill sent last, and returns to skipped bills at the end of the list. */
export function findNextUnsentBill(bills: BillSummary[]): BillSummary | undefined {
  const sentTimes = bills.flatMap(bill => bill.sentAt ?? []).sort();
  const lastSentIndex = bills.findIndex(bill => bill.sentAt === sentTimes.at(-1));
  return [...bills.slice(lastSentIndex + 1), ...bills].find(bill => bill.sentAt === null);
}

export function formatBillNumber({ numberYear, numberSequence }: BillNumber): string {
  return `B-${numberYear}-${String(numberSequence).padStart(4, '0')}`;
}

/** `laterTotals` covers the records dated after the bill's `toDate`. */
function calculatePostPeriodCreditPaise(
  customerType: CustomerType,
  closingBalancePaise: number,
  laterTotals: MovementTotals,
): number {
  const { sale, purchase, charge, credit, received, paid } = laterTotals;
  const creditPaise =
    customerType === 'buyer'
      ? received + purchase + credit - paid
      : paid + sale + charge - received;
  return clampValue(creditPaise, 0, Math.max(closingBalancePaise, 0));
}

type CustomerBalance = Pick<Customer, 'type' | 'receivablePaise'>;

/** Works back from the current balance, so that the cost does not grow with the ledger's age. */
export function calculateDueFigures(
  { type, receivablePaise }: CustomerBalance,
  laterTotals: MovementTotals,
): Pick<BillFigures, 'closingBalancePaise' | 'postPeriodCreditPaise' | 'duePaise'> {
  const closingReceivablePaise = receivablePaise - sumReceivableChangePaise(laterTotals);
  const closingBalancePaise = toBalancePaise(type, closingReceivablePaise);
  const creditPaise = calculatePostPeriodCreditPaise(type, closingBalancePaise, laterTotals);
  return {
    closingBalancePaise,
    postPeriodCreditPaise: creditPaise,
    duePaise: closingBalancePaise - creditPaise,
  };
}

export function calculateBillFigures(
  customer: CustomerBalance,
  periodTotals: MovementTotals,
  laterTotals: MovementTotals,
): BillFigures {
  const { type } = customer;
  const dueFigures = calculateDueFigures(customer, laterTotals);
  const periodChangePaise = toBalancePaise(type, sumReceivableChangePaise(periodTotals));
  return {
    ...dueFigures,
    previousBalancePaise: dueFigures.closingBalancePaise - periodChangePaise,
    milkTotalPaise: toBalancePaise(type, periodTotals.sale - periodTotals.purchase),
    adjustmentsTotalPaise: toBalancePaise(type, periodTotals.charge - periodTotals.credit),
    paymentsTotalPaise: toBalancePaise(type, periodTotals.received - periodTotals.paid),
  };
}
