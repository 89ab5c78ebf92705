import { selectCustomers } from '../../database/customers';
import { selectCustomerPurchases, selectShiftPurchases } from '../../database/milkEntries';
import { selectPriceBook } from '../../database/prices';
import { addDays, type LedgerDate } from '../../domain/dates';
import type { MilkEntry } from '../../domain/records';
import { buildFarmerQueue, type FarmerQueue } from '../../domain/rounds/queue';
import type { RoundKey } from '../../domain/rounds/round';
import type { ServiceContext } from '../serviceContext';

const RECENT_DAY_COUNT = 10;

export function createQueueService({ database }: ServiceContext) {
  return {
    getQueue(key: RoundKey): Promise<FarmerQueue> {
      return database.runQuery(async sql => {
        const priceBook = await selectPriceBook(sql, key.date);
        const customers = await selectCustomers(sql);
        const entries = await selectShiftPurchases(sql, key.date, key.shift);
        return buildFarmerQueue(key, priceBook, customers, entries);
      });
    },

    /** Lists the farmer's purchases of the ten days before `date`. */
    listRecentPurchases(customerId: string, date: LedgerDate): Promise<MilkEntry[]> {
      const range = { fromDate: addDays(date, -RECENT_DAY_COUNT), toDate: addDays(date, -1) };
      return database.runQuery(sql => selectCustomerPurchases(sql, customerId, range));
    },
  };
}
