import { selectCustomers } from '../../database/customers';
import { selectPriceBook } from '../../database/prices';
import { selectShiftRecords } from '../../database/rounds';
import { selectRoutes } from '../../database/routes';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { getDefaultEntryKind } from '../../domain/customer';
import { type PriceBasis, resolvePriceBasis } from '../../domain/entryPricing';
import type { PriceBook } from '../../domain/prices';
import type { MilkEntry } from '../../domain/records';
import type { BulkRow } from '../../domain/rounds/bulkRow';
import {
  buildRoundRows,
  isRoundRecorded,
  type RoundKey,
  type RoundRow,
} from '../../domain/rounds/round';
import { listRoundCustomers } from '../../domain/rounds/roundSelection';
import type { Route } from '../../domain/route';
import { loadStoredPriceBasis } from '../records/priceBasis';

export type BulkRound = { shiftRoutes: Route[]; rows: BulkRow[] };

async function attachRules(
  sql: SqlExecutor,
  rows: RoundRow[],
  priceBook: PriceBook,
): Promise<BulkRow[]> {
  const basesByChartId = new Map<string, PriceBasis>();

  // Entries priced by one chart have equal bases, so each chart is read once.
  async function loadSavedBasis(entry: MilkEntry): Promise<PriceBasis> {
    if (entry.rateChartId === null) {
      return loadStoredPriceBasis(sql, entry);
    }
    const basis = basesByChartId.get(entry.rateChartId) ?? (await loadStoredPriceBasis(sql, entry));
    basesByChartId.set(entry.rateChartId, basis);
    return basis;
  }

  const isInRecordedRound = isRoundRecorded(rows);
  const bulkRows: BulkRow[] = [];
  for (const row of rows) {
    const { customer, milkType } = row;
    const savedEntry = row.entries.at(0);
    const kind = getDefaultEntryKind(customer.type);
    const basis = savedEntry
      ? await loadSavedBasis(savedEntry)
      : resolvePriceBasis(priceBook, customer, { kind, milkType });
    const rules = { basis, settings: priceBook, savedReading: savedEntry };
    bulkRows.push({ ...row, rules, isInRecordedRound });
  }
  return bulkRows;
}

export async function loadBulkRound(sql: SqlExecutor, round: RoundKey): Promise<BulkRound> {
  const shiftRoutes = (await selectRoutes(sql)).filter(route => route.shift === round.shift);
  const customers = listRoundCustomers(await selectCustomers(sql), shiftRoutes, round);
  const priceBook = await selectPriceBook(sql, round.date);
  const records = await selectShiftRecords(sql, round);
  const rows = buildRoundRows(customers, records, priceBook.hasMilkTypes);
  return { shiftRoutes, rows: await attachRules(sql, rows, priceBook) };
}
