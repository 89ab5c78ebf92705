import { updatePriceDefaults } from '../../database/prices';
import {
  findRateChartByKey,
  insertRateChart,
  markRateChartDeleted,
  selectRateCharts,
} from '../../database/rateCharts';
import type { SqlExecutor } from '../../database/sqlExecutor';
import type { LedgerDate } from '../../domain/dates';
import { LedgerError } from '../../domain/errors';
import { createId } from '../../domain/ids';
import type { PriceSettings } from '../../domain/prices';
import type { ChartCell, RateChart, RateChartKey, StoredRateChart } from '../../domain/rateChart';
import { parseRateChartRows } from '../../domain/rateChartImport';
import { offsetChartRates, replaceChartRate } from '../../domain/rateCharts/rateChartEdits';
import { hasValidRates } from '../../domain/rateCharts/rateChartReview';
import { ledgerDateSchema, validateInput } from '../../domain/schemas';
import {
  type LedgerTransaction,
  runLedgerTransaction,
  type ServiceContext,
} from '../serviceContext';
import { pickSpreadsheet } from '../spreadsheets/pickSpreadsheet';

async function loadChart(sql: SqlExecutor, key: RateChartKey): Promise<StoredRateChart> {
  const chart = await findRateChartByKey(sql, key);
  if (!chart) {
    throw new LedgerError('notFound', `no ${key.milkType} rate chart starts on ${key.startDate}`);
  }
  return chart;
}

/** Inserts a new row, and soft-deletes the chart with the same key, which entries may refer to. */
async function writeChart(
  { sql, timestamp }: LedgerTransaction,
  chart: RateChart,
  startDate: LedgerDate,
): Promise<void> {
  if (!hasValidRates(chart)) {
    throw new LedgerError('invalidValue', 'ratesPaise is blank or has a rate out of range');
  }
  const storedChart = {
    ...chart,
    id: createId(),
    startDate: validateInput(ledgerDateSchema, startDate),
  };
  await markRateChartDeleted(sql, storedChart, timestamp);
  await insertRateChart(sql, storedChart, timestamp);
}

export function createRateChartService(context: ServiceContext) {
  const { database, platform } = context;
  return {
    listCharts(): Promise<StoredRateChart[]> {
      return database.runQuery(selectRateCharts);
    },

    findChart(key: RateChartKey): Promise<StoredRateChart | null> {
      return database.runQuery(sql => findRateChartByKey(sql, key));
    },

    /** Reads a CSV or Excel file without saving it. Resolves null when the owner cancels. */
    async pickChartFile(): Promise<RateChart[] | null> {
      const spreadsheet = await pickSpreadsheet(platform);
      return spreadsheet && parseRateChartRows(spreadsheet.rows, 'mixed');
    },

    /** `settings` are the price settings that put the charts to use, saved together with them. */
    saveCharts(
      charts: RateChart[],
      startDate: LedgerDate,
      settings: Partial<Pick<PriceSettings, 'buyPricingMode' | 'hasMilkTypes'>> = {},
    ): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        for (const chart of charts) {
          await writeChart(transaction, chart, startDate);
        }
        await updatePriceDefaults(transaction.sql, settings, transaction.timestamp);
      });
    },

    /** A null `ratePaise` makes the cell blank. */
    saveCellRate(key: RateChartKey, cell: ChartCell, ratePaise: number | null): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        const chart = await loadChart(transaction.sql, key);
        await writeChart(transaction, replaceChartRate(chart, cell, ratePaise), key.startDate);
      });
    },

    /** Saves a copy with `changePaise` added to every rate. The original applies until `startDate`. */
    reviseChart(key: RateChartKey, changePaise: number, startDate: LedgerDate): Promise<void> {
      return runLedgerTransaction(context, async transaction => {
        const chart = await loadChart(transaction.sql, key);
        await writeChart(transaction, offsetChartRates(chart, changePaise), startDate);
      });
    },

    deleteChart(key: RateChartKey): Promise<void> {
      return runLedgerTransaction(context, ({ sql, timestamp }) =>
        markRateChartDeleted(sql, key, timestamp),
      );
    },
  };
}
