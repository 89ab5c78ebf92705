import { selectRateChart } from '../../database/rateCharts';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { PriceBasis } from '../../domain/entryPricing';
import type { MilkEntry } from '../../domain/records';

/** Loads the prices that `entry` was calculated from, against which it is corrected. */
export async function loadStoredPriceBasis(
  sql: SqlExecutor,
  entry: MilkEntry,
): Promise<PriceBasis> {
  return {
    pricingMode: entry.pricingMode,
    flatRatePaise: entry.flatRatePaise,
    fatRateTenThousandths: entry.fatRateTenThousandths,
    snfRateTenThousandths: entry.snfRateTenThousandths,
    rateChart: entry.rateChartId ? await selectRateChart(sql, entry.rateChartId) : null,
  };
}
