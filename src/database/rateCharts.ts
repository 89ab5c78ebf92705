import type { LedgerDate, Timestamp } from '../domain/dates';
import { LedgerError } from '../domain/errors';
import { MILK_TYPES } from '../domain/milk';
import type { PriceBook } from '../domain/prices';
import type { RateChartKey, StoredRateChart } from '../domain/rateChart';
import type { SqlExecutor } from './sqlExecutor';

type ChartGrid = Pick<StoredRateChart, 'fatStepsTenths' | 'columnStepsTenths' | 'ratesPaise'>;
type RateChartRow = Omit<StoredRateChart, keyof ChartGrid> & { gridJson: string };

const SELECT_CHARTS = 'SELECT id, milk_type, start_date, axes, grid_json FROM rate_charts';

function toStoredRateChart({ gridJson, ...chart }: RateChartRow): StoredRateChart {
  const grid: ChartGrid = JSON.parse(gridJson);
  return { ...chart, ...grid };
}

/** Also selects a deleted chart, which saved entries may still refer to. */
export async function selectRateChart(sql: SqlExecutor, chartId: string): Promise<StoredRateChart> {
  const row = await sql.selectFirstRow<RateChartRow>(`${SELECT_CHARTS} WHERE id = ?`, [chartId]);
  if (!row) {
    throw new LedgerError('notFound', `rate chart ${chartId} is missing`);
  }
  return toStoredRateChart(row);
}

/** Selects, for each milk type, the chart with the latest start on or before `date`. */
export async function selectEffectiveRateCharts(
  sql: SqlExecutor,
  date: LedgerDate,
): Promise<PriceBook['rateCharts']> {
  const charts: PriceBook['rateCharts'] = {};
  for (const milkType of MILK_TYPES) {
    const row = await sql.selectFirstRow<RateChartRow>(
      `${SELECT_CHARTS} WHERE milk_type = ? AND start_date <= ? AND is_deleted = 0
      ORDER BY start_date DESC, id DESC LIMIT 1`,
      [milkType, date],
    );
    if (row) {
      charts[milkType] = toStoredRateChart(row);
    }
  }
  return charts;
}

/** Selects the charts that are not deleted, latest start first. */
export async function selectRateCharts(sql: SqlExecutor): Promise<StoredRateChart[]> {
  const rows = await sql.selectRows<RateChartRow>(
    `${SELECT_CHARTS} WHERE is_deleted = 0 ORDER BY start_date DESC, id DESC`,
  );
  return rows.map(toStoredRateChart);
}

export async function hasRateCharts(sql: SqlExecutor): Promise<boolean> {
  const statement = 'SELECT id FROM rate_charts WHERE is_deleted = 0 LIMIT 1';
  return (await sql.selectFirstRow(statement)) !== null;
}

export async function findRateChartByKey(
  sql: SqlExecutor,
  { milkType, startDate }: RateChartKey,
): Promise<StoredRateChart | null> {
  const row = await sql.selectFirstRow<RateChartRow>(
    `${SELECT_CHARTS} WHERE milk_type = ? AND start_date = ? AND is_deleted = 0 ORDER BY id DESC`,
    [milkType, startDate],
  );
  return row && toStoredRateChart(row);
}

export function insertRateChart(
  sql: SqlExecutor,
  chart: StoredRateChart,
  timestamp: Timestamp,
): Promise<void> {
  const { id, milkType, startDate, axes, fatStepsTenths, columnStepsTenths, ratesPaise } = chart;
  const grid: ChartGrid = { fatStepsTenths, columnStepsTenths, ratesPaise };
  return sql.insertRows('rate_charts', [
    {
      id,
      milkType,
      startDate,
      axes,
      gridJson: JSON.stringify(grid),
      isDeleted: false,
      createdAt: timestamp,
      updatedAt: timestamp,
    },
  ]);
}

export function markRateChartDeleted(
  sql: SqlExecutor,
  { milkType, startDate }: RateChartKey,
  updatedAt: Timestamp,
): Promise<void> {
  const filter = { milkType, startDate, isDeleted: false };
  return sql.updateRows('rate_charts', filter, { isDeleted: true, updatedAt });
}
