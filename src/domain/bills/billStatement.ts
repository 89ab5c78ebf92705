import { sumBy } from '../arithmetic';
import type { Business, LanguageCode } from '../business';
import type { Customer } from '../customer';
import type { DateRange } from '../dates';
import { type EntryKind, MILK_TYPES, type MilkType } from '../milk';
import { type CustomerRecords, mergeRecords, type MilkEntry, type TypedRecord } from '../records';
import { calculateEntryAverageTenths, sumCentilitres } from '../reports/totals';
import { type BillFigures, type BillSummary, formatBillNumber } from './bill';
import type { UpiRequest } from './upi';

/** The one source of a bill's screen, PDF and message. Its figures are calculated on loading. */
export type BillStatement = {
  business: Business;
  /** `type` is the bill's direction, even if the customer's type has changed since. */
  customer: Customer;
  period: DateRange;
  figures: BillFigures;
  records: CustomerRecords;
  /** Null for a draft. */
  bill: BillSummary | null;
};

export type IssuedStatement = BillStatement & { bill: BillSummary };

export type MilkGroup = {
  kind: EntryKind;
  milkType: MilkType;
  entries: MilkEntry[];
  centilitres: number;
  amountPaise: number;
  averageFatTenths: number | null;
  averageSnfTenths: number | null;
};

/** Groups by kind and milk type, with the customer's usual kind first. */
export function listMilkGroups({ customer, records }: BillStatement): MilkGroup[] {
  const kinds: EntryKind[] =
    customer.type === 'buyer' ? ['sale', 'purchase'] : ['purchase', 'sale'];
  const groups = kinds.flatMap(kind =>
    MILK_TYPES.map(milkType => {
      const entries = records.entries.filter(
        entry => entry.kind === kind && entry.milkType === milkType,
      );
      return {
        kind,
        milkType,
        entries,
        centilitres: sumCentilitres(entries),
        amountPaise: sumBy(entries, entry => entry.amountPaise),
        averageFatTenths: calculateEntryAverageTenths(entries, 'fatTenths'),
        averageSnfTenths: calculateEntryAverageTenths(entries, 'snfTenths'),
      };
    }),
  );
  return groups.filter(group => group.entries.length > 0);
}

/** The period's payments and adjustments, by date. */
export function listMoneyRecords({ records }: BillStatement): TypedRecord[] {
  return mergeRecords({ ...records, entries: [] });
}

/** Null unless a buyer has something to pay and the business has a UPI ID. */
export function findUpiRequest({
  business,
  customer,
  figures,
  bill,
}: BillStatement): UpiRequest | null {
  if (business.upiId === null || customer.type !== 'buyer' || figures.duePaise <= 0) {
    return null;
  }
  return {
    upiId: business.upiId,
    payeeName: business.name,
    amountPaise: figures.duePaise,
    note: bill ? formatBillNumber(bill) : undefined,
  };
}

export function getCustomerLanguage({
  business,
  customer,
}: Pick<BillStatement, 'business' | 'customer'>): LanguageCode {
  return customer.language ?? business.language;
}
