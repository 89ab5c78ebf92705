import { selectCustomers } from '../../database/customers';
import { findDeviceValue, saveDeviceValue } from '../../database/deviceState';
import { selectPriceDefaults } from '../../database/prices';
import { hasRateCharts } from '../../database/rateCharts';
import { selectDayTotals, selectShiftRecords } from '../../database/rounds';
import { selectRoutes } from '../../database/routes';
import type { SqlExecutor } from '../../database/sqlExecutor';
import { hasFarmers } from '../../domain/businessProfile';
import type { LedgerDate } from '../../domain/dates';
import type { Shift } from '../../domain/milk';
import { buildRoundRows, type RoundKey } from '../../domain/rounds/round';
import {
  calculateProgress,
  type DayTotals,
  listVisits,
  type RoundProgress,
  type RoundVisit,
} from '../../domain/rounds/roundProgress';
import {
  chooseOpeningShift,
  chooseRouteFilter,
  listRoundCustomers,
} from '../../domain/rounds/roundSelection';
import type { RouteFilter, RouteSummary } from '../../domain/route';
import type { ServiceContext } from '../serviceContext';

export type TodaySelection = {
  date: LedgerDate;
  clockShift: Shift;
  /** Absent until the owner chooses a shift. */
  shift?: Shift;
  /** A shift without a filter here opens on the route last used for it. */
  routeFilters?: Partial<Record<Shift, RouteFilter>>;
};

export type TodayOverview = {
  hasCustomers: boolean;
  round: RoundKey;
  shiftRoutes: RouteSummary[];
  hasFarmers: boolean;
  /** Whether milk is bought by a rate chart that the owner has yet to add. */
  isRateChartMissing: boolean;
  visits: RoundVisit[];
  progress: RoundProgress;
  totals: DayTotals;
};

function getLastRouteKey(shift: Shift): string {
  return `lastRouteFilter.${shift}`;
}

async function loadOverview(sql: SqlExecutor, selection: TodaySelection): Promise<TodayOverview> {
  const customers = await selectCustomers(sql);
  const shift = selection.shift ?? chooseOpeningShift(customers, selection.clockShift);
  const shiftRoutes = (await selectRoutes(sql)).filter(route => route.shift === shift);
  const lastRouteFilter =
    selection.routeFilters?.[shift] ?? (await findDeviceValue(sql, getLastRouteKey(shift)));
  const routeFilter = chooseRouteFilter(shiftRoutes, lastRouteFilter);
  const round = { date: selection.date, shift, routeFilter };

  const { buyPricingMode, hasMilkTypes } = await selectPriceDefaults(sql);
  const records = await selectShiftRecords(sql, round);
  const roundCustomers = listRoundCustomers(customers, shiftRoutes, round);
  const visits = listVisits(buildRoundRows(roundCustomers, records, hasMilkTypes));
  return {
    hasCustomers: customers.length > 0,
    round,
    shiftRoutes,
    hasFarmers: hasFarmers(customers),
    isRateChartMissing: buyPricingMode === 'chart' && !(await hasRateCharts(sql)),
    visits,
    progress: calculateProgress(visits),
    totals: await selectDayTotals(sql, round.date),
  };
}

export function createTodayService({ database }: ServiceContext) {
  return {
    getOverview(selection: TodaySelection): Promise<TodayOverview> {
      return database.runQuery(sql => loadOverview(sql, selection));
    },

    saveLastRoute(shift: Shift, routeFilter: RouteFilter): Promise<void> {
      return database.runTransaction(sql =>
        saveDeviceValue(sql, getLastRouteKey(shift), routeFilter),
      );
    },
  };
}
