import { clampValue, sumBy } from '../arithmetic';
import { getReceivableChangePaise } from '../balance';
import type { Customer } from '../customer';
import type { Payment } from '../records';
import type { Bill, BillFigures, BillPayout, BillSummary } from './bill';
import type { BillDraft } from './billDraft';

/** A payment dated after a cycle. `isEarlierPayout` marks the late payout of an earlier cycle. */
export type LaterPayment = Pick<Payment, 'id' | 'customerId' | 'direction' | 'amountPaise'> & {
  isEarlierPayout: boolean;
};

export type PayoutBasis = {
  advancePaise: number;
  arrearsPaise: number;
  paidSincePaise: number;
  /** The amount to pay if nothing is recovered. Negative when deductions exceed the milk. */
  availablePaise: number;
};

export type PayoutAmounts = {
  recoveredPaise: number;
  paidPaise: number;
  remainingAdvancePaise: number;
};

/** `bill` is the farmer's existing bill for the period, which becomes the statement. */
export type PendingPayout = BillDraft & {
  bill: Bill | null;
  basis: PayoutBasis;
  suggestedRecoveryPaise: number;
};

export type RecordedPayout = BillDraft & { bill: BillSummary; amounts: PayoutAmounts };

export type PayoutSheet = {
  pendingPayouts: PendingPayout[];
  recordedPayouts: RecordedPayout[];
  /** Farmers whose bill runs past the end of the cycle, or who were paid for a later cycle. */
  excludedCustomers: Customer[];
};

/** The amount of advance to recover, by customer id. */
export type Recoveries = Record<string, number>;

/** The period's milk less its deductions. */
function getNetEarningsPaise(figures: BillFigures): number {
  return figures.milkTotalPaise + figures.adjustmentsTotalPaise;
}

/** Feed, other charges and milk sold to the farmer, less bonuses. Negative for a net bonus. */
export function getDeductionsPaise({ totals }: BillDraft): number {
  return totals.charge + totals.sale - totals.credit;
}

function sumNetPaidPaise(payments: LaterPayment[]): number {
  return sumBy(payments, payment =>
    getReceivableChangePaise(payment.direction, payment.amountPaise),
  );
}

export function calculatePayoutBasis(
  figures: BillFigures,
  laterPayments: LaterPayment[],
): PayoutBasis {
  const netPaise = getNetEarningsPaise(figures);
  // An earlier cycle's payout settles that cycle's milk, however late it was paid.
  const earlierPayouts = laterPayments.filter(payment => payment.isEarlierPayout);
  const closingPaise = figures.closingBalancePaise - sumNetPaidPaise(earlierPayouts);
  const arrearsPaise = Math.max(closingPaise - netPaise, 0);
  // Unlike postPeriodCredit, this omits later charges: the next cycle deducts them.
  const netPaidPaise = sumNetPaidPaise(laterPayments.filter(payment => !payment.isEarlierPayout));
  const paidSincePaise = clampValue(netPaidPaise, 0, Math.max(netPaise + arrearsPaise, 0));
  const repaidSincePaise = Math.max(-netPaidPaise, 0);
  return {
    advancePaise: Math.max(netPaise - closingPaise - repaidSincePaise, 0),
    arrearsPaise,
    paidSincePaise,
    availablePaise: netPaise + arrearsPaise - paidSincePaise,
  };
}

export function getMaxRecoveryPaise({ advancePaise, availablePaise }: PayoutBasis): number {
  return clampValue(availablePaise, 0, advancePaise);
}

/** What is withheld recovers the advance, and what is paid beyond the milk adds to it. */
export function calculateAmountsForPayment(basis: PayoutBasis, paidPaise: number): PayoutAmounts {
  const withheldPaise = basis.availablePaise - paidPaise;
  return {
    recoveredPaise: clampValue(withheldPaise, 0, basis.advancePaise),
    paidPaise,
    remainingAdvancePaise: Math.max(basis.advancePaise - withheldPaise, 0),
  };
}

export function calculateAmountsForRecovery(
  basis: PayoutBasis,
  recoveryPaise: number,
): PayoutAmounts {
  return calculateAmountsForPayment(basis, Math.max(basis.availablePaise - recoveryPaise, 0));
}

export function toBillPayout(amounts: PayoutAmounts, payoutPaymentId: string): BillPayout {
  return {
    payoutRecoveredPaise: amounts.recoveredPaise,
    payoutPaidPaise: amounts.paidPaise,
    payoutRemainingAdvancePaise: amounts.remainingAdvancePaise,
    payoutPaymentId,
  };
}

export function findPayoutAmounts(bill: BillPayout): PayoutAmounts | null {
  if (bill.payoutPaidPaise === null) {
    return null;
  }
  return {
    recoveredPaise: bill.payoutRecoveredPaise ?? 0,
    paidPaise: bill.payoutPaidPaise,
    remainingAdvancePaise: bill.payoutRemainingAdvancePaise ?? 0,
  };
}

/** What the payout paid beyond the period's own milk: arrears, less anything paid separately. */
export function getCarryOverPaise(figures: BillFigures, amounts: PayoutAmounts): number {
  return amounts.paidPaise + amounts.recoveredPaise - getNetEarningsPaise(figures);
}

export type PayoutLine = BillDraft & { amounts: PayoutAmounts };

export function applyRecoveries(payouts: PendingPayout[], recoveries: Recoveries): PayoutLine[] {
  return payouts.map(payout => ({
    ...payout,
    amounts: calculateAmountsForRecovery(payout.basis, recoveries[payout.customer.id] ?? 0),
  }));
}

type PayoutTotals = PayoutAmounts & {
  farmerCount: number;
  centilitres: number;
  milkPaise: number;
  deductionsPaise: number;
  carryOverPaise: number;
};

export function sumPayoutLines(lines: PayoutLine[]): PayoutTotals {
  return {
    farmerCount: new Set(lines.map(line => line.customer.id)).size,
    centilitres: sumBy(lines, line => line.totals.purchasedCentilitres),
    milkPaise: sumBy(lines, line => line.totals.purchase),
    deductionsPaise: sumBy(lines, getDeductionsPaise),
    carryOverPaise: sumBy(lines, line => getCarryOverPaise(line.figures, line.amounts)),
    recoveredPaise: sumBy(lines, line => line.amounts.recoveredPaise),
    paidPaise: sumBy(lines, line => line.amounts.paidPaise),
    remainingAdvancePaise: sumBy(lines, line => line.amounts.remainingAdvancePaise),
  };
}
