import { sumBy } from '../arithmetic';
import { findRateFormula } from '../entryPricing';
import type { BulkRow, BulkRowState } from './bulkRow';

/** What Save all would write. */
export type BulkSummary = {
  entryCount: number;
  quantityCentilitres: number;
  /** Null when the entries mix sales and purchases, whose amounts go in opposite directions. */
  amountPaise: number | null;
  /** The rows that become zero. */
  zeroedCount: number;
  carriedCount: number;
  invalidStates: BulkRowState[];
};

export function isEntryWritten({ change }: BulkRowState): boolean {
  return change === 'add' || change === 'update';
}

export function isRowZeroed({ change }: BulkRowState): boolean {
  return change === 'skip' || change === 'delete';
}

export function isCarriedOver(state: BulkRowState): boolean {
  return isEntryWritten(state) && state.carriedFields.length > 0;
}

export function isPriceMissing({ status, rules: { basis } }: BulkRow): boolean {
  return status === 'pending' && basis.rateChart === null && findRateFormula(basis) === null;
}

export function summarizeBulkRows(states: BulkRowState[]): BulkSummary {
  const entryStates = states.filter(isEntryWritten);
  const customerTypes = new Set(entryStates.map(({ row }) => row.customer.type));
  const amountPaise = sumBy(entryStates, ({ input }) => input.amountPaise ?? 0);
  return {
    entryCount: entryStates.length,
    quantityCentilitres: sumBy(entryStates, ({ input }) => input.quantityCentilitres ?? 0),
    amountPaise: customerTypes.size > 1 ? null : amountPaise,
    zeroedCount: states.filter(isRowZeroed).length,
    carriedCount: states.filter(isCarriedOver).length,
    invalidStates: states.filter(({ change }) => change === 'invalid'),
  };
}
