import { selectDraftShifts } from '../../database/rounds';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { getRouteId } from '../../domain/customer';
import { addDays, type LedgerDate } from '../../domain/dates';
import type { RoundKey } from '../../domain/rounds/round';
import { ALL_ROUTES, NO_ROUTE } from '../../domain/route';
import { loadBulkRound } from './bulkRound';

/** Limits the work, because a shift must be loaded to tell whether its drafts still apply. */
const LOOKBACK_DAY_COUNT = 7;

export type UnsavedRound = { round: RoundKey; draftCount: number };

/** Finds the newest round with typed rows that were never saved. */
export async function findUnsavedRound(
  sql: SqlExecutor,
  today: LedgerDate,
): Promise<UnsavedRound | null> {
  const range = { fromDate: addDays(today, -LOOKBACK_DAY_COUNT), toDate: today };
  for (const { date, shift } of await selectDraftShifts(sql, range)) {
    const { rows } = await loadBulkRound(sql, { date, shift, routeFilter: ALL_ROUTES });
    const routeFilters = rows
      .filter(row => row.draft !== null)
      .map(row => getRouteId(row.customer, shift) ?? NO_ROUTE);
    if (routeFilters.length > 0) {
      // With ALL_ROUTES, Save all would also record the prefilled rows of the other routes.
      const [routeFilter] = routeFilters;
      const draftCount = routeFilters.filter(filter => filter === routeFilter).length;
      return { round: { date, shift, routeFilter }, draftCount };
    }
  }
  return null;
}
