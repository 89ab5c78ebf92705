import { clampValue } from './arithmetic';
import { type MovementTotals, sumReceivableChangePaise, toBalancePaise } from './balance';
import type { Customer, CustomerType } from './customer';
import type { DateRange, LedgerDate, Timestamp } from './dates';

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

/** The figures are those of the last issue or regeneration. Paid is calculated, never stored. */
export type Bill = BillFigures &
  BillNumber &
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
    /** The three payout figures are set only on a statement issued by a payout. */
    payoutRecoveredPaise: number | null;
    payoutPaidPaise: number | null;
    payoutRemainingAdvancePaise: number | null;
    createdAt: Timestamp;
    updatedAt: Timestamp;
  };

export function formatBillNumber({ numberYear, numberSequence }: BillNumber): string {
  return `B-${numberYear}-${String(numberSequence).padStart(4, '0')}`;
}

/** `laterTotals` covers the records dated after the bill's `toDate`. */
export function calculatePostPeriodCreditPaise(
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

/** Works back from the current balance, so that the cost does not grow with the ledger's age. */
export function calculateBillFigures(
  { type, receivablePaise }: Pick<Customer, 'type' | 'receivablePaise'>,
  periodTotals: MovementTotals,
  laterTotals: MovementTotals,
): BillFigures {
  const closingReceivablePaise = receivablePaise - sumReceivableChangePaise(laterTotals);
  const previousReceivablePaise = closingReceivablePaise - sumReceivableChangePaise(periodTotals);
  const closingBalancePaise = toBalancePaise(type, closingReceivablePaise);
  const creditPaise = calculatePostPeriodCreditPaise(type, closingBalancePaise, laterTotals);
  return {
    previousBalancePaise: toBalancePaise(type, previousReceivablePaise),
    milkTotalPaise: toBalancePaise(type, periodTotals.sale - periodTotals.purchase),
    adjustmentsTotalPaise: toBalancePaise(type, periodTotals.charge - periodTotals.credit),
    paymentsTotalPaise: toBalancePaise(type, periodTotals.received - periodTotals.paid),
    closingBalancePaise,
    postPeriodCreditPaise: creditPaise,
    duePaise: closingBalancePaise - creditPaise,
  };
}
