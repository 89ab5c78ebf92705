import type { Bill, BillFigures } from './bill';
import {
  findPayoutAmounts,
  getCarryOverPaise,
  getMaxRecoveryPaise,
  type PayoutBasis,
} from './payout';

/** The advance that the owner left outstanding before a cycle, and its last instalment. */
type StandingAdvance = { advancePaise: number; instalmentPaise: number };

function getStandingAdvance(figures: BillFigures, bills: Bill[]): StandingAdvance {
  const lastStatement = bills.filter(bill => bill.payoutPaymentId !== null).at(-1);
  const amounts = lastStatement && findPayoutAmounts(lastStatement);
  if (!amounts) {
    return { advancePaise: Math.max(-figures.previousBalancePaise, 0), instalmentPaise: 0 };
  }
  const { recoveredPaise, remainingAdvancePaise } = amounts;
  // Excess deductions and overpayments are due in the next cycle.
  const carriedForwardPaise = Math.max(getCarryOverPaise(lastStatement, amounts), 0);
  return {
    advancePaise: Math.max(remainingAdvancePaise - carriedForwardPaise, 0),
    instalmentPaise: remainingAdvancePaise > 0 ? recoveredPaise : 0,
  };
}

/**
 * Suggests the growth of the advance, so that cash paid within the cycle is not paid twice, or the
 * last instalment if that is larger. `bills` are the farmer's latest, in chronological order.
 */
export function suggestRecoveryPaise(
  figures: BillFigures,
  basis: PayoutBasis,
  bills: Bill[],
): number {
  const { advancePaise, instalmentPaise } = getStandingAdvance(figures, bills);
  const growthPaise = basis.advancePaise - advancePaise;
  return Math.min(Math.max(growthPaise, instalmentPaise), getMaxRecoveryPaise(basis));
}
