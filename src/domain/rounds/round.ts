import { groupBy } from '../collections';
import { type Customer, getDefaultEntryKind, listCustomerMilkTypes } from '../customer';
import type { LedgerDate } from '../dates';
import type { EntryText } from '../entryInput';
import type { NullableReading } from '../entryPricing';
import type { MilkType, Shift } from '../milk';
import type { MilkEntry } from '../records';
import type { RouteFilter } from '../route';
import { type AwayPeriod, isDeliveryDay, type UsualQuantity } from './schedule';

// A round is one route in one shift of one date. It has a row for each customer and milk type.

export type DatedShift = { date: LedgerDate; shift: Shift };
export type RoundKey = DatedShift & { routeFilter: RouteFilter };
export type CustomerMilkKey = { customerId: string; milkType: MilkType };

export type LastEntry = CustomerMilkKey &
  NullableReading &
  Pick<MilkEntry, 'shift' | 'quantityCentilitres'>;

/** The fields of a row that the owner has typed and not saved. */
export type RowDraft = {
  fields: Partial<EntryText>;
  /** The `version` of the row that was typed over. */
  rowVersion: string;
};

export type RoundRowStatus = 'pending' | 'saved' | 'skipped' | 'away' | 'notScheduled';

export type RoundRow = {
  /** Unique in the round. */
  key: string;
  customer: Customer;
  milkType: MilkType;
  status: RoundRowStatus;
  entries: MilkEntry[];
  usualCentilitres: number | null;
  lastEntry: LastEntry | null;
  awayToDate: LedgerDate | null;
  /** Changes with the status and the entries, so that an older draft never overwrites them. */
  version: string;
  draft: RowDraft | null;
};

/** What is stored about one shift of one date, for all customers. */
export type ShiftRecords = DatedShift & {
  entries: MilkEntry[];
  skippedRows: CustomerMilkKey[];
  drafts: (CustomerMilkKey & RowDraft)[];
  usualQuantities: (CustomerMilkKey & UsualQuantity)[];
  awayPeriods: AwayPeriod[];
  /** Newest first. */
  lastEntries: LastEntry[];
};

export function getRowKey(customer: Customer, milkType: MilkType): string {
  return `${customer.number}-${milkType}`;
}

/**
 * Finds the item for one of a customer's `milkTypes`. When no item has any of those types, as after
 * a change from mixed to cow milk, the first type takes the first item.
 */
export function findByMilkType<Item extends { milkType: MilkType }>(
  items: Item[],
  milkType: MilkType,
  milkTypes: MilkType[],
): Item | null {
  if (items.some(item => milkTypes.includes(item.milkType))) {
    return items.find(item => item.milkType === milkType) ?? null;
  }
  return milkType === milkTypes[0] ? (items[0] ?? null) : null;
}

/** While milk types are off, one of a customer's several milks is not the quantity of their row. */
export function excludeHiddenMilks<Item extends { milkType: MilkType }>(
  items: Item[],
  customer: Customer,
  hasMilkTypes: boolean,
): Item[] {
  const hasHiddenMilks = !hasMilkTypes && customer.milks.length > 1;
  return hasHiddenMilks ? items.filter(item => item.milkType === 'mixed') : items;
}

/** An entry of another milk type replaces the customer's usual rows, so that nothing is doubled. */
function listRowMilkTypes(usualMilkTypes: MilkType[], entries: MilkEntry[]): MilkType[] {
  const savedMilkTypes = [...new Set(entries.map(entry => entry.milkType))];
  const isUsual = savedMilkTypes.every(milkType => usualMilkTypes.includes(milkType));
  return isUsual ? usualMilkTypes : savedMilkTypes;
}

function preferShift(lastEntries: LastEntry[], shift: Shift): LastEntry[] {
  const sameShiftEntries = lastEntries.filter(entry => entry.shift === shift);
  return sameShiftEntries.length > 0 ? sameShiftEntries : lastEntries;
}

function getUnsavedStatus(
  records: ShiftRecords,
  isSkipped: boolean,
  usualQuantity: UsualQuantity | null,
): RoundRowStatus {
  if (isSkipped) {
    return 'skipped';
  }
  if (records.awayPeriods.length > 0) {
    return 'away';
  }
  return usualQuantity && !isDeliveryDay(usualQuantity, records.date) ? 'notScheduled' : 'pending';
}

/** `records` are those of `customer` alone. */
function buildCustomerRows(
  customer: Customer,
  records: ShiftRecords,
  hasMilkTypes: boolean,
): RoundRow[] {
  const kind = getDefaultEntryKind(customer.type);
  const customerEntries = records.entries.filter(entry => entry.kind === kind);
  const usualMilkTypes = listCustomerMilkTypes(customer, hasMilkTypes);
  const milkTypes = listRowMilkTypes(usualMilkTypes, customerEntries);
  const usualQuantities = excludeHiddenMilks(records.usualQuantities, customer, hasMilkTypes);
  const lastEntries = preferShift(
    excludeHiddenMilks(records.lastEntries, customer, hasMilkTypes),
    records.shift,
  );

  return milkTypes.map(milkType => {
    const entries = customerEntries.filter(entry => entry.milkType === milkType);
    const usualQuantity = findByMilkType(usualQuantities, milkType, milkTypes);
    const isSkipped = findByMilkType(records.skippedRows, milkType, milkTypes) !== null;
    const status =
      entries.length > 0 ? 'saved' : getUnsavedStatus(records, isSkipped, usualQuantity);
    const version = [status, ...entries.flatMap(entry => [entry.id, entry.updatedAt])].join();
    const draft = records.drafts.find(candidate => candidate.milkType === milkType);
    return {
      key: getRowKey(customer, milkType),
      customer,
      milkType,
      status,
      entries,
      usualCentilitres: usualQuantity?.quantityCentilitres ?? null,
      lastEntry: findByMilkType(lastEntries, milkType, milkTypes),
      awayToDate: records.awayPeriods[0]?.toDate ?? null,
      version,
      draft: draft?.rowVersion === version ? draft : null,
    };
  });
}

function groupByCustomer<Item extends { customerId: string }>(items: Item[]): Map<string, Item[]> {
  return groupBy(items, item => item.customerId);
}

export function buildRoundRows(
  customers: Customer[],
  records: ShiftRecords,
  hasMilkTypes: boolean,
): RoundRow[] {
  const entries = groupByCustomer(records.entries);
  const skippedRows = groupByCustomer(records.skippedRows);
  const drafts = groupByCustomer(records.drafts);
  const usualQuantities = groupByCustomer(records.usualQuantities);
  const awayPeriods = groupByCustomer(records.awayPeriods);
  const lastEntries = groupByCustomer(records.lastEntries);

  return customers.flatMap(customer => {
    const customerRecords = {
      ...records,
      entries: entries.get(customer.id) ?? [],
      skippedRows: skippedRows.get(customer.id) ?? [],
      drafts: drafts.get(customer.id) ?? [],
      usualQuantities: usualQuantities.get(customer.id) ?? [],
      awayPeriods: awayPeriods.get(customer.id) ?? [],
      lastEntries: lastEntries.get(customer.id) ?? [],
    };
    return buildCustomerRows(customer, customerRecords, hasMilkTypes);
  });
}

/** The usual quantity if one is set, or else that of the last entry. */
export function getExpectedCentilitres(row: RoundRow): number | null {
  return row.usualCentilitres ?? row.lastEntry?.quantityCentilitres ?? null;
}

export function isRowDone({ status }: Pick<RoundRow, 'status'>): boolean {
  return status === 'saved' || status === 'skipped';
}

/** Whether more rows are done than still expect milk, as in a round reopened for a correction. */
export function isRoundRecorded(rows: RoundRow[]): boolean {
  const pendingRows = rows.filter(
    row => row.status === 'pending' && getExpectedCentilitres(row) !== null,
  );
  return rows.filter(isRowDone).length > pendingRows.length;
}
