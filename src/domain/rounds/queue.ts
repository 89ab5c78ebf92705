import { sumBy } from '../arithmetic';
import { type Customer, isOnRoute, listCustomerMilkTypes } from '../customer';
import type { MilkType } from '../milk';
import type { PriceBook } from '../prices';
import type { MilkEntry } from '../records';
import { calculateEntryAverageTenths, sumCentilitres } from '../reports/totals';
import type { RoundKey } from './round';

export type QueueTotals = {
  farmerCount: number;
  quantityCentilitres: number;
  amountPaise: number;
  /** Weighted by litres, over the entries that have a fat reading. */
  averageFatTenths: number | null;
};

/** One shift at a collection centre. */
export type FarmerQueue = RoundKey & {
  priceBook: PriceBook;
  /** Every active seller, by number: a farmer of another route or shift can come too. */
  farmers: Customer[];
  /** The farmers of the route and shift who have no entry yet. */
  pendingFarmers: Customer[];
  /** All of the shift's purchases, newest first. */
  entries: MilkEntry[];
  totals: QueueTotals;
};

function calculateQueueTotals(entries: MilkEntry[]): QueueTotals {
  return {
    farmerCount: new Set(entries.map(entry => entry.customerId)).size,
    quantityCentilitres: sumCentilitres(entries),
    amountPaise: sumBy(entries, entry => entry.amountPaise),
    averageFatTenths: calculateEntryAverageTenths(entries, 'fatTenths'),
  };
}

export function buildFarmerQueue(
  key: RoundKey,
  priceBook: PriceBook,
  customers: Customer[],
  entries: MilkEntry[],
): FarmerQueue {
  const farmers = customers
    .filter(customer => customer.type === 'seller' && customer.status === 'active')
    .sort((first, second) => first.number - second.number);
  const recordedIds = new Set(entries.map(entry => entry.customerId));
  const pendingFarmers = farmers.filter(
    farmer => isOnRoute(farmer, key.routeFilter, key.shift) && !recordedIds.has(farmer.id),
  );
  const totals = calculateQueueTotals(entries);
  return { ...key, priceBook, farmers, pendingFarmers, entries, totals };
}

/** Sums what `farmer` has brought this shift: of `milkType`, or else of every type. */
export function sumRecordedCentilitres(
  { entries }: FarmerQueue,
  farmer: Customer,
  milkType?: MilkType,
): number {
  const farmerEntries = entries.filter(entry => entry.customerId === farmer.id);
  return sumCentilitres(farmerEntries.filter(entry => !milkType || entry.milkType === milkType));
}

/** Returns the first of the farmer's milk types that has no entry yet, or else their first. */
export function getNextMilkType(queue: FarmerQueue, farmer: Customer): MilkType {
  const milkTypes = listCustomerMilkTypes(farmer, queue.priceBook.hasMilkTypes);
  const pendingType = milkTypes.find(type => sumRecordedCentilitres(queue, farmer, type) === 0);
  return pendingType ?? milkTypes[0];
}
