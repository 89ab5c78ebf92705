import { groupBy, splitIntoChunks } from '../domain/collections';
import type { CustomRateChange } from '../domain/customRates';
import type { LedgerDate, Timestamp } from '../domain/dates';
import { MILK_TYPES, type MilkType } from '../domain/milk';
import type {
  MilkPrices,
  PriceBook,
  PriceDefaults,
  PriceDefaultsChange,
  PriceSettings,
} from '../domain/prices';
import { selectEffectiveRateCharts } from './rateCharts';
import { createPlaceholders, MAX_IN_LIST_LENGTH, type SqlExecutor } from './sqlExecutor';

const PRICE_SETTINGS_ID = 1;

export async function insertEmptyPrices(sql: SqlExecutor, updatedAt: Timestamp): Promise<void> {
  await sql.insertRows('price_settings', [{ id: PRICE_SETTINGS_ID, updatedAt }]);
  await sql.insertRows(
    'milk_prices',
    MILK_TYPES.map(milkType => ({ milkType, updatedAt })),
  );
}

export async function updatePriceDefaults(
  sql: SqlExecutor,
  { milkPrices = {}, ...settings }: PriceDefaultsChange,
  updatedAt: Timestamp,
): Promise<void> {
  await sql.updateRows('price_settings', { id: PRICE_SETTINGS_ID }, { ...settings, updatedAt });
  for (const [milkType, prices] of Object.entries(milkPrices)) {
    await sql.updateRows('milk_prices', { milkType }, { ...prices, updatedAt });
  }
}

export async function selectPriceDefaults(sql: SqlExecutor): Promise<PriceDefaults> {
  async function selectMilkPrices(milkType: MilkType): Promise<MilkPrices> {
    const [prices] = await sql.selectRows<MilkPrices>(
      `SELECT buy_rate_paise, sell_rate_paise, fat_rate_ten_thousandths, snf_rate_ten_thousandths
      FROM milk_prices WHERE milk_type = ?`,
      [milkType],
    );
    return prices;
  }

  const [settings] = await sql.selectRows<PriceSettings>(
    `SELECT buy_pricing_mode, sell_pricing_mode, has_milk_types, is_snf_from_clr,
      fat_coefficient_hundredths, snf_offset_hundredths
    FROM price_settings`,
  );
  const milkPrices = {
    mixed: await selectMilkPrices('mixed'),
    cow: await selectMilkPrices('cow'),
    buffalo: await selectMilkPrices('buffalo'),
  };
  return { ...settings, milkPrices };
}

export async function selectPriceBook(sql: SqlExecutor, date: LedgerDate): Promise<PriceBook> {
  const defaults = await selectPriceDefaults(sql);
  return { ...defaults, rateCharts: await selectEffectiveRateCharts(sql, date) };
}

/** Runs one statement for all the customers who get the same rate for the same milk type. */
export async function updateCustomRates(
  sql: SqlExecutor,
  changes: CustomRateChange[],
): Promise<void> {
  const groups = groupBy(changes, ({ milkType, newRatePaise }) => `${milkType}:${newRatePaise}`);
  for (const group of groups.values()) {
    for (const chunk of splitIntoChunks(group, MAX_IN_LIST_LENGTH)) {
      await sql.runStatement(
        `UPDATE customer_milks SET custom_rate_paise = ?
        WHERE milk_type = ? AND customer_id IN (${createPlaceholders(chunk.length)})`,
        [chunk[0].newRatePaise, chunk[0].milkType, ...chunk.map(change => change.customerId)],
      );
    }
  }
}
