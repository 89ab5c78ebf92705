import { sumBy } from '../arithmetic';
import type { MovementTotals } from '../balance';
import { type Customer, type CustomerType, isOnRoute } from '../customer';
import type { DateRange } from '../dates';
import type { RouteFilter } from '../route';
import type { BillFigures, BillSummary } from './bill';

/** One customer's records in a date range, summed. */
export type PeriodTotals = MovementTotals & {
  purchasedCentilitres: number;
  /** Milk entries and adjustments. Payments alone make no bill. */
  billableRecordCount: number;
};

export type BillTarget = { customer: Customer; period: DateRange };

/** A bill as it would be issued now. */
export type BillDraft = BillTarget & { totals: PeriodTotals; figures: BillFigures };

/** The customers and dates that are billed together. */
export type BatchFilter = {
  period: DateRange;
  customerType: CustomerType | 'all';
  routeFilter: RouteFilter;
};

type ExclusionReason = 'alreadyBilled' | 'noRecords' | 'archived';
export type BatchExclusion = { customer: Customer; reason: ExclusionReason };

export type BatchPreview = {
  drafts: BillDraft[];
  exclusions: BatchExclusion[];
  issuedCount: number;
  sentCount: number;
};

export function isBillable({ totals }: BillDraft): boolean {
  return totals.billableRecordCount > 0;
}

export function matchesBatchFilter(customer: Customer, filter: BatchFilter): boolean {
  const hasType = filter.customerType === 'all' || filter.customerType === customer.type;
  return hasType && isOnRoute(customer, filter.routeFilter);
}

export type DueTotals = Record<CustomerType, number>;

/** One customer's advance does not lower what the others owe. */
function sumDues(dues: { customerType: CustomerType; duePaise: number }[]): DueTotals {
  function sumDuesOfType(customerType: CustomerType): number {
    const matchingDues = dues.filter(due => due.customerType === customerType);
    return sumBy(matchingDues, due => Math.max(due.duePaise, 0));
  }
  return { buyer: sumDuesOfType('buyer'), seller: sumDuesOfType('seller') };
}

/** Counts each customer's last draft only, because its due includes the earlier ones. */
export function sumDraftDues(drafts: BillDraft[]): DueTotals {
  const lastDrafts = new Map(drafts.map(draft => [draft.customer.id, draft]));
  return sumDues(
    Array.from(lastDrafts.values(), ({ customer, figures }) => ({
      customerType: customer.type,
      duePaise: figures.duePaise,
    })),
  );
}

/** As `sumDraftDues`. Each customer's bills must be in chronological order. */
export function sumCurrentDues(bills: BillSummary[]): DueTotals {
  const lastBills = new Map(bills.map(bill => [bill.customerId, bill]));
  return sumDues(
    Array.from(lastBills.values(), bill => ({ ...bill, duePaise: bill.currentDuePaise })),
  );
}
